import type { WatchBridge } from '../platform/watchServices';
import type { Session } from '../session/SessionManager';
import type { BoardState } from '../store/boardSlice';
import { createSnapshot } from './createPayloads';
import type { Snapshot } from './messages';

// Well below the 30 minutes after which a complication counts as stale.
const REPUBLISH_INTERVAL_MS = 10 * 60_000;

/** Heartbeats advance `updatedAt` every 25 s, and each context uses the watch's refresh budget. */
function shouldPublish(snapshot: Snapshot, published: Snapshot): boolean {
  return (
    JSON.stringify(snapshot.projects) !== JSON.stringify(published.projects) ||
    (snapshot.updatedAt ?? 0) - (published.updatedAt ?? 0) >= REPUBLISH_INTERVAL_MS
  );
}

/** Keeps the watch's context equal to the session's projects. Returns a function that stops. */
export function publishSnapshots(bridge: WatchBridge, session: Session): () => void {
  let published: Snapshot | undefined;
  let checkedBoard: BoardState | undefined;

  function publishChanges(): void {
    const { board } = session.store.getState();
    if (board === checkedBoard) {
      return;
    }
    checkedBoard = board;
    const snapshot = createSnapshot(session);
    if (published === undefined || shouldPublish(snapshot, published)) {
      published = snapshot;
      bridge.updateContext(JSON.stringify(snapshot));
    }
  }

  publishChanges();
  return session.store.subscribe(publishChanges);
}
