import { useSendTestNotificationMutation } from '../api/generated';
import { describeError } from '../api/HostError';
import { useOverlays } from '../components/overlays/OverlayContext';
import { Row } from '../components/Row';
import { createSampleNotification } from '../demo/notifications/createSampleNotification';
import { useSession } from '../session/SessionContext';
import { useIsOnline } from '../store/hooks';
import { storedBanners } from './storedValues';

export function TestNotificationRow() {
  const { mode, store } = useSession();
  const isOnline = useIsOnline();
  const { showToast } = useOverlays();
  const [sendTestNotification, { isLoading }] = useSendTestNotificationMutation();

  async function sendTest() {
    if (mode === 'demo') {
      // The demo has no keys, and asks for no permission.
      storedBanners.set(store, [createSampleNotification()]);
      return;
    }
    const { error } = await sendTestNotification();
    if (error) {
      showToast(describeError(error));
    }
  }

  return (
    <Row
      icon="paper-plane-outline"
      title="Send a test notification"
      titleColor="link"
      accessory={null}
      isDisabled={!isOnline || isLoading}
      onPress={sendTest}
    />
  );
}
