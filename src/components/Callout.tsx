import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/measures';
import { applyOpacity, type ColorName, TINT_OPACITY } from '../theme/palette';
import { usePalette } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type CalloutProps = {
  color: ColorName;
  icon: IconName;
  title: string;
  message?: string | null;
  children?: ReactNode;
};

/** A tinted box for a state or an error that the user should read. */
export function Callout({ color, icon, title, message, children }: CalloutProps) {
  const backgroundColor = applyOpacity(usePalette()[color], TINT_OPACITY);
  return (
    <View aria-live="polite" style={[styles.callout, { backgroundColor }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="bodyStrong" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      {message ? (
        <AppText selectable style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: 6, padding: 14, borderRadius: RADII.group },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  message: { fontSize: 15, lineHeight: 21 },
});
