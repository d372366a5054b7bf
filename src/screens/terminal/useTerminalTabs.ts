import { useEffect, useState } from 'react';

import {
  type TerminalTab,
  useListTerminalTabsQuery,
  useReopenMainTerminalMutation,
} from '../../api/generated';
import { describeError } from '../../api/HostError';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useServerFrame } from '../../hooks/useServerFrame';
import { useSession } from '../../session/SessionContext';
import { useIsOnline } from '../../store/hooks';

export function useTerminalTabs(projectId: string) {
  const { connection } = useSession();
  const { showToast, askConfirmation } = useOverlays();
  const isOnline = useIsOnline();
  const { data, error, refetch, fulfilledTimeStamp } = useListTerminalTabsQuery({ projectId });
  const [requestReopen] = useReopenMainTerminalMutation();
  // A response can arrive after a newer frame, so frames win until the connection drops.
  const [published, setPublished] = useState<{ tabs: TerminalTab[]; isCurrent: boolean }>();

  useServerFrame('terminal.tabs', frame => {
    if (frame.projectId === projectId) {
      setPublished({ tabs: frame.tabs, isCurrent: true });
    }
  });
  const expirePublished = () => setPublished(value => value && { ...value, isCurrent: false });
  useEffect(expirePublished, [isOnline]);
  // A card's runs are deleted with it, without a frame of their own.
  useServerFrame('card.deleted', () => {
    expirePublished();
    refetch();
  });
  useEffect(
    () => setPublished(value => (value?.isCurrent ? value : undefined)),
    [fulfilledTimeStamp],
  );
  useServerFrame('error', frame => showToast(describeError(frame)));

  /** Resolves to whether the host was asked to close `tab`. */
  async function closeTab(tab: TerminalTab): Promise<boolean> {
    const isBusy = tab.status === 'working' || tab.status === 'waiting';
    const isConfirmed = await askConfirmation({
      title: 'Close this tab? The process will end.',
      message: isBusy ? `${tab.title} hasn’t finished, so its card will be blocked.` : undefined,
      confirmLabel: 'Close tab',
    });
    if (!isConfirmed) {
      return false;
    }
    if (connection.status !== 'online') {
      showToast('You’re offline, so the tab is still open.');
      return false;
    }
    connection.send({ type: 'terminal.close', tabId: tab.id });
    return true;
  }

  function reopenMainTab() {
    requestReopen({ projectId })
      .unwrap()
      .catch(reopenError => showToast(describeError(reopenError)));
  }

  const openTabs = (published ?? data)?.tabs.filter(tab => tab.open);
  return { openTabs, error, refetch, closeTab, reopenMainTab };
}
