import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { AssistantSettings } from '../../assistant/AssistantSettings';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { NotificationSettingsGroup } from '../../notifications/NotificationSettingsGroup';
import { useSession, useSessionManager } from '../../session/SessionContext';
import { ComputerSettings } from './ComputerSettings';

export function SettingsScreen() {
  const sessionManager = useSessionManager();
  const { mode, pairing } = useSession();
  return (
    <Screen title="Settings" footer={<ScreenFooter />}>
      <ScrollContent>
        <ComputerSettings />
        <NotificationSettingsGroup />
        <AssistantSettings />
        <SectionLabel label="Explore" />
        <Group>
          <SwitchRow
            icon="flask-outline"
            title="Demo"
            subtitle={
              pairing ? 'Sample data. Your pairing is kept.' : 'Sample data, no connection.'
            }
            value={mode === 'demo'}
            onChange={isOn => (isOn ? sessionManager.enterDemo() : sessionManager.exitDemo())}
          />
        </Group>
        <AppText variant="metadata" color="mutedText" style={styles.footnote}>
          Moggy {version}
          {'\n'}No account, no relay and no tracking.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: 28, textAlign: 'center' } });
