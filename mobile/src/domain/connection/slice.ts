import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '../../shared/problem';
import { overviewRead } from '../accounts/slice';

interface Connection {
  connected: boolean;
  /** Whether the last call got an answer from the API. */
  reachable: boolean;
  outages: number;
  foreground: boolean;
  /** Why the last read of the overview failed. */
  syncProblem: Problem | null;
}

const initialState: Connection = { connected: true, reachable: true, outages: 0, foreground: true, syncProblem: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.connected = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      if (state.reachable && !payload) state.outages++;
      state.reachable = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.foreground = payload;
    },
    syncFailed(state, { payload }: PayloadAction<Problem>) {
      state.syncProblem = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(overviewRead, (state) => {
      state.syncProblem = null;
    }),
});

export const { connectivityChanged, reachabilityChanged, foregroundChanged, syncFailed } = connectionSlice.actions;
