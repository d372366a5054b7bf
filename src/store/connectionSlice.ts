import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServerFrame } from '../api/generated';
import type { ConnectionStatus } from '../api/HostConnection';

/** Dispatched for the frames that change stored state. */
export const frameReceived = createAction<ServerFrame>('connection/frameReceived');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { status: 'connecting' as ConnectionStatus },
  reducers: {
    statusChanged(state, action: PayloadAction<ConnectionStatus>) {
      state.status = action.payload;
    },
  },
});

export const { statusChanged } = connectionSlice.actions;
