import { useState } from 'react';

import { UNREACHABLE_ERROR } from '../../api/HostError';
import { Group } from '../../components/Group';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useHostSummary } from '../../hooks/useHostSummary';
import { useSession, useSessionManager } from '../../session/SessionContext';
import { useIsOnline } from '../../store/hooks';
import { formatDate } from '../../utils/time';

/** The length of the id that `moggy device list` prints. */
const SHORT_ID_LENGTH = 8;

export function ComputerSettings() {
  const sessionManager = useSessionManager();
  const session = useSession();
  const pairing = session.mode === 'paired' ? session.pairing : undefined;
  const { hostName, statusLabel, statusColor } = useHostSummary();
  const { askConfirmation } = useOverlays();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const [isUnpairing, setIsUnpairing] = useState(false);

  async function confirmUnpair(deviceId: string) {
    const revocationAdvice = isOnline
      ? 'Your cards and agents are not affected.'
      : `Your computer is unreachable, so it will keep trusting this device. Run “moggy device revoke ${deviceId.slice(0, SHORT_ID_LENGTH)}” there.`;
    const isConfirmed = await askConfirmation({
      title: `Unpair from ${hostName}?`,
      message: `This device’s keys, drafts and saved boards are deleted. ${revocationAdvice}`,
      confirmLabel: 'Unpair',
    });
    if (isConfirmed) {
      setIsUnpairing(true);
      await sessionManager.unpair();
    }
  }

  const connectionDetail = isOnline ? pairing?.baseUrl : UNREACHABLE_ERROR.message;
  return (
    <>
      <SectionLabel label="Computer" />
      <Group>
        <Row
          icon="laptop-outline"
          title={hostName}
          subtitle={pairing ? `Paired ${formatDate(pairing.pairedAt, now)}` : 'A sample computer'}
        />
        <Row
          icon={isOnline ? 'wifi-outline' : 'cloud-offline-outline'}
          iconColor={statusColor}
          title={statusLabel}
          subtitle={pairing ? connectionDetail : 'The demo uses no network'}
        />
        {pairing && (
          <Row
            icon="unlink-outline"
            title="Unpair"
            titleColor="danger"
            accessory={null}
            isDisabled={isUnpairing}
            onPress={() => confirmUnpair(pairing.deviceId)}
          />
        )}
      </Group>
    </>
  );
}
