import type { ConnectionStatus } from '../api/HostConnection';
import { DEMO_HOST_NAME } from '../demo/demoIds';
import { useSession } from '../session/SessionContext';
import { useAppSelector } from '../store/hooks';
import type { ColorName } from '../theme/palette';

const STATUS_APPEARANCE: Record<ConnectionStatus, { statusLabel: string; statusColor: ColorName }> =
  {
    connecting: { statusLabel: 'Connecting', statusColor: 'waiting' },
    online: { statusLabel: 'Connected', statusColor: 'success' },
    offline: { statusLabel: 'Unreachable', statusColor: 'danger' },
    revoked: { statusLabel: 'Not trusted', statusColor: 'danger' },
  };

export function useHostSummary() {
  const { mode, pairing } = useSession();
  const status = useAppSelector(state => state.connection.status);
  const hostName = mode === 'paired' && pairing ? pairing.hostName : DEMO_HOST_NAME;
  return { hostName, ...STATUS_APPEARANCE[status] };
}
