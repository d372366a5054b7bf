import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { RADII, TEXT_STYLES } from '../theme/measures';
import { createStyleHook, usePalette } from '../theme/useTheme';
import { countCharacters } from '../utils/text';
import { AppText } from './AppText';

type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
};

export function TextField({ label, error, characterLimit, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(props.value);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="mutedText">
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="metadata"
            color={characterCount > characterLimit ? 'danger' : 'mutedText'}
          >
            {characterCount.toLocaleString('en-US')} / {characterLimit.toLocaleString('en-US')}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.mutedText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="danger" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 4 },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.group,
    backgroundColor: palette.surface,
    color: palette.text,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 140, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger },
  error: { paddingHorizontal: 4 },
}));
