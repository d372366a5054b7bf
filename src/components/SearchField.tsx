import { TextInput, type TextInputProps, View } from 'react-native';

import { GUTTER, TEXT_STYLES, TOUCH_TARGET } from '../theme/measures';
import { createCardSurface } from '../theme/surfaces';
import { createStyleHook, usePalette } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type SearchFieldProps = TextInputProps & {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
};

/** A search input, with the margins of a `Screen` toolbar. */
export function SearchField({ label, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="mutedText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.mutedText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        >
          <Icon name="close-circle" size={18} color="mutedText" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  field: {
    ...createCardSurface(palette, TOUCH_TARGET / 2),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: GUTTER,
    marginTop: 8,
    marginBottom: 4,
    paddingLeft: 14,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: palette.text,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  clear: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
