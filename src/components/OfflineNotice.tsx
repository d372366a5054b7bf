import { View } from 'react-native';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { useSession } from '../session/SessionContext';
import { useAppSelector } from '../store/hooks';
import { GUTTER, RADII, TOUCH_TARGET } from '../theme/measures';
import { createStyleHook } from '../theme/useTheme';
import { joinMetadata } from '../utils/text';
import { formatTime } from '../utils/time';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

export function OfflineNotice() {
  const isOffline = useAppSelector(state => state.connection.status === 'offline');
  return isOffline ? <OfflineNoticeContent /> : null;
}

function OfflineNoticeContent() {
  const styles = useStyles();
  const { connection } = useSession();
  const now = useCurrentTime();
  const lastUpdatedAt = useAppSelector(state => state.board.lastUpdatedAt);
  const freshness = lastUpdatedAt !== null && `Last updated ${formatTime(lastUpdatedAt, now)}`;
  return (
    <View style={styles.notice}>
      <Icon name="cloud-offline-outline" size={18} />
      <AppText role="status" variant="label" style={styles.text}>
        {joinMetadata('Offline', freshness)}
      </AppText>
      <TextButton label="Retry" color="text" onPress={() => connection.checkNow()} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: GUTTER,
    marginTop: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: palette.selected,
  },
  text: { flex: 1, fontWeight: '400' },
}));
