import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY, HEADER_BUTTON_SIZE, SPRINGS } from '../theme/measures';
import { createFloatingSurface } from '../theme/surfaces';
import { createStyleHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

const PRESSED_SCALE = 1.12;

type CircleButtonProps = {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Drawn instead of an icon. */
  children?: ReactNode;
  size?: number;
  isPrimary?: boolean;
  isDisabled?: boolean;
};

export function CircleButton({
  label,
  onPress,
  icon,
  children,
  size = HEADER_BUTTON_SIZE,
  isPrimary = false,
  isDisabled = false,
}: CircleButtonProps) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={4}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRINGS.press))}
      onPressOut={() => scale.set(withSpring(1, SPRINGS.release))}
    >
      <Animated.View
        style={[
          styles.circle,
          isPrimary && styles.primary,
          isDisabled && styles.disabled,
          { width: size, height: size, borderRadius: size / 2 },
          scaleStyle,
        ]}
      >
        {icon ? <Icon name={icon} size={22} color={isPrimary ? 'onPrimary' : 'text'} /> : children}
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyleHook(palette => ({
  circle: { ...createFloatingSurface(palette), alignItems: 'center', justifyContent: 'center' },
  primary: { backgroundColor: palette.primary },
  disabled: { opacity: DISABLED_OPACITY },
}));
