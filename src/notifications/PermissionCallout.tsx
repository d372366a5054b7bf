import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { useServices } from '../platform/ServicesContext';
import { usePermission } from './usePermission';

export function PermissionCallout() {
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = usePermission();
  if (permission === null || permission === 'granted') {
    return null;
  }
  // iOS lists no notification setting for an app that has never asked.
  const action =
    permission === 'denied'
      ? { label: 'Open system settings', onPress: openSystemSettings }
      : { label: 'Allow notifications', onPress: requestPermission };
  return (
    <Callout
      color="waiting"
      icon="notifications-off-outline"
      title="Notifications aren’t allowed"
      message="Until you allow them, you’ll only see banners while Moggy is open."
    >
      <Button {...action} style={styles.button} />
    </Callout>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 6 } });
