import { api } from '../api/generated';
import type { HostConnection } from '../api/HostConnection';
import { freshnessConfirmed } from './boardSlice';
import { frameReceived, statusChanged } from './connectionSlice';
import type { AppStore } from './createStore';

/** Fetches every query that is in use again. */
export async function refetchQueries(store: AppStore): Promise<void> {
  // A running query may have been answered before the event that it must now reflect.
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
  store.dispatch(api.internalActions.onOnline());
}

/** Feeds the connection's status and board events into the store. */
export function synchronizeStore(store: AppStore, connection: HostConnection): void {
  connection.addStatusListener(status => {
    store.dispatch(statusChanged(status));
    if (status === 'online') {
      refetchQueries(store);
    }
  });
  connection.addFrameListener(frame => {
    switch (frame.type) {
      case 'card.updated':
      case 'card.deleted':
        store.dispatch(frameReceived(frame));
        store.dispatch(freshnessConfirmed(Date.now()));
        break;
      case 'heartbeat':
        store.dispatch(freshnessConfirmed(Date.now()));
        break;
      case 'projects.changed':
        refetchQueries(store);
        break;
    }
  });
}
