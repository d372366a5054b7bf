import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { NotificationSettingsScreen } from '../notifications/NotificationSettingsScreen';
import { CardDetailScreen } from '../screens/board/CardDetailScreen';
import { ClosedCardsScreen } from '../screens/board/ClosedCardsScreen';
import { NewProposalScreen } from '../screens/board/NewProposalScreen';
import { FileViewerScreen } from '../screens/files/FileViewerScreen';
import { gitScreens } from '../screens/git/gitScreens';
import { PairingScreen } from '../screens/pairing/PairingScreen';
import { WelcomeScreen } from '../screens/pairing/WelcomeScreen';
import { ProjectScreen } from '../screens/projects/ProjectScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useSession } from '../session/SessionContext';
import { useIsDark, usePalette } from '../theme/useTheme';
import { navigationRef, Stack } from './routes';

const REVOKED_STATE = { routes: [{ name: 'Welcome' }, { name: 'Pairing' }] };
// From iOS 26 a swipe from anywhere goes back, which would take sideways drags from the board,
// the diffs, the editor and the terminal.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { mode, revokedBaseUrl } = useSession();
  const palette = usePalette();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.canvas } }}
      initialState={revokedBaseUrl ? REVOKED_STATE : undefined}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {mode === 'unpaired' ? (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Pairing" component={PairingScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Projects" component={ProjectsScreen} />
            <Stack.Screen name="Project" component={ProjectScreen} />
            <Stack.Screen name="CardDetail" component={CardDetailScreen} />
            <Stack.Screen name="NewProposal" component={NewProposalScreen} />
            <Stack.Screen name="ClosedCards" component={ClosedCardsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            {gitScreens}
            <Stack.Screen name="FileViewer" component={FileViewerScreen} />
            <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
