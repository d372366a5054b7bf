import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import { api } from '../api/generated';
import type { HostConnection } from '../api/HostConnection';
import type { KeyValueStore } from '../platform/services';
import { boardSlice } from './boardSlice';
import { connectionSlice } from './connectionSlice';
import { valueSlices } from './valueSlices';

/** Raise it, with a redux-persist migration, whenever a stored shape changes. */
const STORAGE_VERSION = 1;
const KEY_PREFIX = 'persist:';

type PersistedKey = 'board' | 'cache' | 'device';

function configureAppStore(connection: HostConnection, storage: KeyValueStore | undefined) {
  function persist<SliceReducer extends Reducer>(key: PersistedKey, reducer: SliceReducer) {
    if (storage === undefined) {
      return reducer;
    }
    const config = {
      key,
      storage,
      keyPrefix: KEY_PREFIX,
      version: STORAGE_VERSION,
      blacklist: ['liveIds'],
      // Drafts are written at once. Cached host data can be fetched again.
      throttle: key === 'device' ? 0 : 100,
      // With a timeout, a slow read would start empty and then overwrite the stored state.
      timeout: 0,
    };
    return persistReducer(config, reducer) as unknown as SliceReducer;
  }
  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      connection: connectionSlice.reducer,
      board: persist('board', boardSlice.reducer),
      cache: persist('cache', valueSlices.cache.reducer),
      device: persist('device', valueSlices.device.reducer),
      memory: valueSlices.memory.reducer,
    },
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole state, which holds diffs of 20,000 lines.
      getDefaultMiddleware({
        thunk: { extraArgument: connection },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // By default a response waits for the next animation frame before it renders.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof configureAppStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];

/** Resolves once the state in `storage` is loaded. Without `storage`, nothing is kept. */
export async function createStore(
  connection: HostConnection,
  storage?: KeyValueStore,
): Promise<{ store: AppStore; persistor?: Persistor }> {
  const store = configureAppStore(connection, storage);
  if (storage === undefined) {
    return { store };
  }
  return new Promise(resolve => {
    const persistor = persistStore(store, undefined, () => resolve({ store, persistor }));
  });
}

export async function deleteStoredState(
  storage: KeyValueStore,
  keys: PersistedKey[],
): Promise<void> {
  await Promise.all(keys.map(key => storage.removeItem(KEY_PREFIX + key)));
}
