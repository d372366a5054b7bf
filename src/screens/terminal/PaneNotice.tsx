import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { RADII, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';

type PaneNoticeProps = {
  icon: IconName;
  message: string;
  edge: 'top' | 'bottom';
  action?: { label: string; onPress(): void };
};

/** Floats over the pane, so that it does not change the pane's size. */
export function PaneNotice({ icon, message, edge, action }: PaneNoticeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles[edge]]}>
      <Icon name={icon} size={18} />
      <AppText role="status" variant="detail" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  notice: {
    position: 'absolute',
    left: 8,
    right: 8,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: palette.selected,
  },
  top: { top: 8 },
  bottom: { bottom: 8 },
  message: { flex: 1, paddingVertical: 8 },
}));
