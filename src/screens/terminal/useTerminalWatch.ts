import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { TerminalOutputFrame, TerminalSize } from '../../api/generated';
import { useServerFrame } from '../../hooks/useServerFrame';
import { useSession } from '../../session/SessionContext';
import { useIsOnline } from '../../store/hooks';

// Longer than the connection's ping timeout, which each check restarts.
const LINK_CHECK_INTERVAL_MS = 5_000;

export type TerminalWatch = ReturnType<typeof useTerminalWatch>;

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Watches `tabId` while it is on screen. Each new watch starts with a snapshot. */
export function useTerminalWatch(
  tabId: string,
  size: TerminalSize | undefined,
  onOutput: (frame: TerminalOutputFrame) => void,
) {
  const { connection } = useSession();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const [loadedTabId, setLoadedTabId] = useState<string>();
  const [detachedMessage, setDetachedMessage] = useState<string>();
  const [attemptCount, setAttemptCount] = useState(0);
  const linkCheckTimeRef = useRef(0);
  const isWatching = isOnline && isFocused && appState !== 'background' && size !== undefined;
  const isInputEnabled = isWatching && detachedMessage === undefined;

  const sendSize = useEffectEvent((type: 'terminal.watch' | 'terminal.resize') => {
    if (size !== undefined) {
      connection.send({ type, tabId, size });
    }
  });
  useEffect(() => sendSize('terminal.resize'), [size]);
  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    sendSize('terminal.watch');
    return () => {
      connection.send({ type: 'terminal.unwatch', tabId });
      setDetachedMessage(undefined);
    };
  }, [connection, tabId, isWatching, attemptCount]);

  useServerFrame('terminal.output', frame => {
    if (isWatching && frame.tabId === tabId) {
      setLoadedTabId(tabId);
      onOutput(frame);
    }
  });
  useServerFrame('terminal.detached', frame => {
    if (isWatching && frame.tabId === tabId) {
      setDetachedMessage(frame.message);
    }
  });

  function sendInput(data: string, isPaste = false) {
    if (!isInputEnabled) {
      return;
    }
    connection.send({ type: 'terminal.input', tabId, data, isPaste });
    // Otherwise a silent drop would accept typing until a heartbeat is missed.
    if (Date.now() - linkCheckTimeRef.current > LINK_CHECK_INTERVAL_MS) {
      linkCheckTimeRef.current = Date.now();
      connection.checkNow();
    }
  }

  return {
    isLoading: isOnline && loadedTabId !== tabId,
    isInputEnabled,
    detachedMessage,
    sendInput,
    retryWatch: () => setAttemptCount(attemptCount + 1),
    acknowledgeOutput: (sequence: number) =>
      connection.send({ type: 'terminal.acknowledge', sequence }),
  };
}
