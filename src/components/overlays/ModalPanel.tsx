import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useFooterOffset, useIsWide } from '../../hooks/useLayout';
import { RADII } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';

/** A panel over a scrim: within thumb reach on a phone, centred on a wide window. */
export function ModalPanel({ onDismiss, children }: { onDismiss(): void; children: ReactNode }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const padding = { paddingTop: useSafeAreaInsets().top + 12, paddingBottom: useFooterOffset() };
  useBackButton(onDismiss);
  return (
    <View role="dialog" aria-modal style={[styles.container, isWide && styles.centered, padding]}>
      <Animated.View entering={FadeIn.duration(120)} style={styles.scrim}>
        <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <Animated.View entering={FadeInDown.duration(180)} style={styles.panel}>
        <ScrollView bounces={false}>{children}</ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
  },
  centered: { justifyContent: 'center' },
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: palette.scrim,
  },
  fill: { flex: 1 },
  panel: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
}));
