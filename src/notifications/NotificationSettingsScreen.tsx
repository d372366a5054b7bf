import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../components/EmptyState';
import { Group } from '../components/Group';
import { Screen } from '../components/Screen';
import { ScreenFooter } from '../components/ScreenFooter';
import { ScrollContent } from '../components/ScrollContent';
import { SectionLabel } from '../components/SectionLabel';
import { Skeleton } from '../components/Skeleton';
import { SwitchRow } from '../components/SwitchRow';
import { useSession } from '../session/SessionContext';
import { useIsOnline } from '../store/hooks';
import type { NotificationKind } from './appNotification';
import { DeliveryGroup } from './DeliveryGroup';
import { KIND_APPEARANCE } from './notificationAppearance';
import { PermissionCallout } from './PermissionCallout';
import { TestNotificationRow } from './TestNotificationRow';
import { type PreferenceName, useNotificationSettings } from './useNotificationSettings';

type Toggle = { name: PreferenceName; kind: NotificationKind; title: string; subtitle: string };

const TOGGLES: Toggle[] = [
  {
    name: 'proposals',
    kind: 'proposal',
    title: 'New proposals',
    subtitle: 'An agent suggests a card',
  },
  { name: 'blocked', kind: 'blocked', title: 'Blocked cards', subtitle: 'An agent can’t go on' },
  { name: 'finished', kind: 'finished', title: 'Finished work', subtitle: 'A card is done' },
  {
    name: 'waiting',
    kind: 'waiting',
    title: 'Waiting agents',
    subtitle: 'An agent needs your answer',
  },
];

export function NotificationSettingsScreen() {
  const { mode } = useSession();
  const isOnline = useIsOnline();
  const { settings, isLoaded, error, refetch, setPreference } = useNotificationSettings();

  function renderSettings() {
    if (settings === null) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton variant="group" itemCount={TOGGLES.length} lineWidths={['40%', '65%']} />
      );
    }
    return (
      <>
        <SectionLabel label="Notify me about" />
        <Group>
          {TOGGLES.map(({ name, kind, ...texts }) => (
            <SwitchRow
              key={name}
              {...texts}
              icon={KIND_APPEARANCE[kind].icon}
              value={settings.preferences[name]}
              isDisabled={!isOnline || !isLoaded}
              onChange={isEnabled => setPreference(name, isEnabled)}
            />
          ))}
        </Group>
        <View style={styles.testGroup}>
          <Group>
            <TestNotificationRow />
          </Group>
        </View>
        <DeliveryGroup emailStatus={settings.emailStatus} />
      </>
    );
  }

  return (
    <Screen title="Notifications" subtitle="Encrypted for this device" footer={<ScreenFooter />}>
      <ScrollContent>
        {mode === 'paired' && <PermissionCallout />}
        {renderSettings()}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ testGroup: { marginTop: 12 } });
