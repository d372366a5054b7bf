import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InertView } from '../components/InertView';
import { useIsWide } from '../hooks/useLayout';
import { useServerFrame } from '../hooks/useServerFrame';
import { navigationRef } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { AssistantContent } from './AssistantContent';
import { AssistantContext, type AssistantControls, type AssistantFocus } from './AssistantContext';
import { AssistantPanel } from './panel/AssistantPanel';
import { storeMessages } from './thread/threadState';

/** Combines the focuses of one screen, so that a section's file wins over the bare project. */
function mergeFocuses(projectId: string, focuses: AssistantFocus[]): AssistantFocus {
  const findValue = (name: keyof AssistantFocus) =>
    focuses.find(focus => focus.projectId === projectId && focus[name])?.[name];
  return {
    projectId,
    cardId: findValue('cardId'),
    path: findValue('path'),
    commitHash: findValue('commitHash'),
  };
}

function getRouteProjectId(): string | undefined {
  const params = navigationRef.getCurrentRoute()?.params as { projectId?: string } | undefined;
  return params?.projectId;
}

/** Draws the steward over the navigator, so that it stays open from one screen to the next. */
export function AssistantProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  const [focuses, setFocuses] = useState<AssistantFocus[]>([]);
  const [routeProjectId, setRouteProjectId] = useState<string>();
  const controls = useMemo<AssistantControls>(
    () => ({
      openAssistant: () => setIsOpen(true),
      closeAssistant: () => setIsOpen(false),
      toggleAssistant: () => setIsOpen(wasOpen => !wasOpen),
      addFocus(focus) {
        setFocuses(current => [focus, ...current]);
        return () => setFocuses(current => current.filter(other => other !== focus));
      },
    }),
    [],
  );

  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        setRouteProjectId(getRouteProjectId());
        if (navigationRef.getCurrentRoute()?.name === 'Pairing') {
          setIsOpen(false);
        }
      }),
    [],
  );
  // An answer that arrives while the steward is closed must still reach the offline copy.
  useServerFrame('assistant.message', ({ message }) =>
    storeMessages(store, message.projectId, [message]),
  );

  return (
    <AssistantContext.Provider value={controls}>
      <View style={styles.fill}>
        <InertView isInert={isOpen && !isWide}>{children}</InertView>
        <AssistantPanel isOpen={isOpen}>
          <AssistantContent
            focus={routeProjectId ? mergeFocuses(routeProjectId, focuses) : undefined}
          />
        </AssistantPanel>
      </View>
    </AssistantContext.Provider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
