import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { EmptyState } from './components/EmptyState';
import type { Services } from './platform/services';
import { ServicesContext } from './platform/ServicesContext';
import { SessionManagerContext } from './session/SessionContext';
import type { SessionManager } from './session/SessionManager';
import { SessionRoot } from './SessionRoot';
import { createStyleHook, useIsDark } from './theme/useTheme';

type AppProps = { services: Services; sessionManager: SessionManager };

/** The entry point renders it inside a safe-area provider. */
export function App({ services, sessionManager }: AppProps) {
  const styles = useStyles();
  const session = useSyncExternalStore(sessionManager.subscribe, sessionManager.getSession);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const loadSession = useCallback(() => {
    sessionManager.load().catch(() => setHasLoadFailed(true));
  }, [sessionManager]);
  useEffect(loadSession, [loadSession]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <KeyboardProvider>
        <ServicesContext.Provider value={services}>
          <SessionManagerContext.Provider value={sessionManager}>
            {session && <SessionRoot key={session.id} session={session} />}
            {!session && hasLoadFailed && (
              <EmptyState
                icon="lock-closed-outline"
                title="Can’t open your pairing"
                message="This device’s secure storage didn’t answer. Unlock it and try again."
                action={{ label: 'Try again', onPress: loadSession }}
              />
            )}
          </SessionManagerContext.Provider>
        </ServicesContext.Provider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook(palette => ({
  root: { flex: 1, backgroundColor: palette.canvas },
}));
