import { TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TEXT_STYLES } from '../../theme/measures';
import { createStyleHook, usePalette } from '../../theme/useTheme';

const MAX_LINE_COUNT = 5;
const MAX_FONT_SCALE = 1.6;

/** A multiline input as tall as its text, up to MAX_LINE_COUNT lines, beyond which it scrolls. */
export function GrowingTextInput(props: TextInputProps & { value: string }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      {/* A hidden copy of the text sets the height, also when code replaces the value. */}
      <AppText
        aria-hidden
        numberOfLines={MAX_LINE_COUNT}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.sizer}
      >
        {`${props.value}\u200b`}
      </AppText>
      <TextInput
        multiline
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.mutedText}
        style={styles.input}
        {...props}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: { flex: 1, paddingVertical: 14 },
  sizer: { opacity: 0 },
  input: {
    ...TEXT_STYLES.body,
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: 0,
    paddingTop: 14,
    paddingBottom: 14,
    color: palette.text,
    textAlignVertical: 'top',
  },
}));
