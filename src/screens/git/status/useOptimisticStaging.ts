import { useMemo, useRef, useState } from 'react';

import type { GitStatusEntry } from '../../../api/generated';
import { applyMove, type PendingMove } from './statusEntries';
import { useIndexUpdate } from './useIndexUpdate';

/**
 * Shows files in their new group before the host answers. Pending moves are laid over the host's
 * entries, never written into them, so a failure rolls back only its own files.
 */
export function useOptimisticStaging(projectId: string, hostEntries: GitStatusEntry[]) {
  const { stageFiles, unstageFiles, confirmResolution } = useIndexUpdate(projectId);
  const [pendingMoves, setPendingMoves] = useState<PendingMove[]>([]);
  // Requests go out one at a time, so that two quick taps on one file apply in their order.
  const lastRequestRef = useRef<Promise<unknown>>(Promise.resolve());

  /** Moves `groupEntries`, which are all of one group, to the other side of the index. */
  async function toggleEntries(groupEntries: GitStatusEntry[]) {
    const [entry] = groupEntries;
    if (!entry || (entry.change === 'conflicted' && !(await confirmResolution(entry.path)))) {
      return;
    }
    const paths = groupEntries.map(({ path }) => path);
    const move = { paths: new Set(paths), staged: !entry.staged };
    setPendingMoves(moves => [...moves, move]);
    lastRequestRef.current = lastRequestRef.current.then(async () => {
      await (move.staged ? stageFiles(paths) : unstageFiles(paths));
      setPendingMoves(moves => moves.filter(otherMove => otherMove !== move));
    });
  }

  const entries = useMemo(
    () => pendingMoves.reduce(applyMove, hostEntries),
    [pendingMoves, hostEntries],
  );
  return { entries, isPending: pendingMoves.length > 0, toggleEntries };
}
