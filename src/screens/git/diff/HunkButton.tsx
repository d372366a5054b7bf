import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { BAR_FONT_SCALE_LIMIT, TOUCH_TARGET } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';

type HunkButtonProps = { label: string; hunkIndex: number; isDisabled: boolean; onPress(): void };

/** A small pill inside a full-size touch target. */
export function HunkButton({ label, hunkIndex, isDisabled, onPress }: HunkButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label} ${hunkIndex + 1}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <AppText variant="label" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: 16,
    backgroundColor: palette.surface,
  },
}));
