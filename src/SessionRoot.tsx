import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { AssistantProvider } from './assistant/AssistantProvider';
import { DemoBanner } from './components/DemoBanner';
import { OverlayProvider } from './components/overlays/OverlayProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { NotificationOverlay } from './notifications/NotificationOverlay';
import { SessionContext } from './session/SessionContext';
import type { Session } from './session/SessionManager';
import { refetchQueries } from './store/synchronizeStore';

/** Everything that is mounted again when the session changes. */
export function SessionRoot({ session }: { session: Session }) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        session.connection.checkNow();
        refetchQueries(session.store);
      } else {
        session.persistor?.flush();
      }
    });
    return () => subscription.remove();
  }, [session]);

  const navigator = <RootNavigator />;
  return (
    <SessionContext.Provider value={session}>
      <Provider store={session.store}>
        <OverlayProvider>
          <AssistantProvider>
            {session.mode === 'demo' ? <DemoBanner>{navigator}</DemoBanner> : navigator}
          </AssistantProvider>
          <NotificationOverlay />
        </OverlayProvider>
      </Provider>
    </SessionContext.Provider>
  );
}
