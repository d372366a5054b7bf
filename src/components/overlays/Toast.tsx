import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 60;

type ToastProps = { toast: { message: string }; onExpire(): void };

/** It appears at the top, where neither the keyboard nor a footer covers it. */
export function Toast({ toast, onExpire }: ToastProps) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + 10;
  const handleExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => handleExpiry(), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View style={[styles.container, { top }]}>
      <Animated.View entering={FadeInUp.duration(160)} style={styles.toast}>
        <AppText role="alert" variant="bodyStrong" color="onPrimary" numberOfLines={6}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: RADII.window,
    backgroundColor: palette.primary,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
}));
