import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useServices } from '../platform/ServicesContext';
import { BAR_FONT_SCALE_LIMIT, RADII, TOUCH_TARGET } from '../theme/measures';
import { applyOpacity, TINT_OPACITY } from '../theme/palette';
import { createStyleHook, usePalette } from '../theme/useTheme';
import { joinMetadata } from '../utils/text';
import type { AppNotification } from './appNotification';
import { KIND_APPEARANCE } from './notificationAppearance';

export const BANNER_DURATION_MS = 6_000;

type NotificationBannerProps = {
  notification: AppNotification;
  /** How many other notifications this banner stands for. */
  otherCount: number;
  onOpen(): void;
  onDismiss(): void;
};

export function NotificationBanner({
  notification: { kind, title, subtitle, body },
  otherCount,
  onOpen,
  onDismiss,
}: NotificationBannerProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const top = useSafeAreaInsets().top + 6;
  const { icon, color } = KIND_APPEARANCE[kind];
  const backgroundColor = applyOpacity(usePalette()[color], TINT_OPACITY);
  const metadata = joinMetadata(subtitle, otherCount > 0 && `+${otherCount} more`);
  // A new pairing may need revoking, so its banner stays, unclamped, until it is dismissed.
  const isPersistent = kind === 'pairing';
  const textProps = {
    numberOfLines: isPersistent ? undefined : 2,
    maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
  };

  const handleExpiry = useEffectEvent(onDismiss);
  useEffect(() => {
    haptics.playLightImpact();
    AccessibilityInfo.announceForAccessibility(title);
    const timer = isPersistent ? undefined : setTimeout(() => handleExpiry(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, title, isPersistent]);

  return (
    <View style={[styles.container, { top }]}>
      <Animated.View
        testID="notification-banner"
        entering={FadeInUp.duration(180)}
        style={styles.banner}
      >
        <Touchable onPress={onOpen} style={styles.content}>
          <View style={[styles.iconCircle, { backgroundColor }]}>
            <Icon name={icon} color={color} />
          </View>
          <View style={styles.texts}>
            {metadata ? (
              <AppText variant="metadata" color="mutedText" {...textProps}>
                {metadata}
              </AppText>
            ) : null}
            <AppText variant="bodyStrong" {...textProps}>
              {title}
            </AppText>
            {body ? (
              <AppText variant="detail" color="mutedText" {...textProps}>
                {body}
              </AppText>
            ) : null}
          </View>
        </Touchable>
        <Touchable aria-label="Dismiss notification" onPress={onDismiss} style={styles.dismiss}>
          <Icon name="close" size={18} color="mutedText" />
        </Touchable>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: {
    position: 'absolute',
    left: 10,
    right: 10,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 460,
    flexDirection: 'row',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    borderRadius: RADII.window,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 6px ${palette.shadow}, 0 12px 32px ${palette.shadow}`,
  },
  content: { flex: 1, flexDirection: 'row', gap: 12, padding: 14, paddingRight: 0 },
  iconCircle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 1 },
  dismiss: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
