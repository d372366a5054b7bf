import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { BAR_FONT_SCALE_LIMIT, RADII, TOUCH_TARGET } from '../theme/measures';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'selected', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onPrimary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** "large" is the pill of a footer or a form. */
  size?: 'regular' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor: palette[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[foreground]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} color={foreground} />}
          <AppText
            variant="bodyStrong"
            color={foreground}
            maxFontSizeMultiplier={size === 'large' ? BAR_FONT_SCALE_LIMIT : undefined}
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  regular: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  large: { minHeight: 52, paddingHorizontal: 12, borderRadius: 26 },
  label: { flexShrink: 1, textAlign: 'center' },
});
