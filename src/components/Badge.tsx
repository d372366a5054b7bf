import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/measures';
import { applyOpacity, type ColorName, TINT_OPACITY } from '../theme/palette';
import { usePalette } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Badge({
  label,
  color,
  icon,
}: {
  label: string;
  color: ColorName;
  icon?: IconName;
}) {
  const backgroundColor = applyOpacity(usePalette()[color], TINT_OPACITY);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="metadata" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
