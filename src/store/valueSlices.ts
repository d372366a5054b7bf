import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * How long a stored value lasts.
 * - device: drafts and preferences. They survive a restart and a revocation, but not Unpair.
 * - cache: copies of host data for offline use. They end with the pairing.
 * - memory: until the app closes or the session changes.
 */
export type ValueScope = 'device' | 'cache' | 'memory';

function createValueSlice(scope: ValueScope) {
  return createSlice({
    name: scope,
    initialState: { values: {} as Record<string, unknown> },
    reducers: {
      /** An undefined value removes the key. */
      valueStored(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
        if (payload.value === undefined) {
          delete state.values[payload.key];
        } else {
          state.values[payload.key] = payload.value;
        }
      },
    },
  });
}

export const valueSlices = {
  device: createValueSlice('device'),
  cache: createValueSlice('cache'),
  memory: createValueSlice('memory'),
};
