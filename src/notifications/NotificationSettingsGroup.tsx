import { useNavigation } from '@react-navigation/native';

import { Group } from '../components/Group';
import { Row } from '../components/Row';
import { SectionLabel } from '../components/SectionLabel';
import { useSession } from '../session/SessionContext';
import { usePermission } from './usePermission';

export function NotificationSettingsGroup() {
  const navigation = useNavigation();
  const { permission } = usePermission();
  const isOff = useSession().mode === 'paired' && permission !== null && permission !== 'granted';
  return (
    <>
      <SectionLabel label="This device" />
      <Group>
        <Row
          icon={isOff ? 'notifications-off-outline' : 'notifications-outline'}
          title="Notifications"
          subtitle={isOff ? 'Not allowed on this device' : 'Choose what you hear about'}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Group>
    </>
  );
}
