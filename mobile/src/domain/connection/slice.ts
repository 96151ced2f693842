import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '../../shared/problem';

interface Connection {
  connected: boolean;
  /** Whether the last call got an answer from the API. */
  reachable: boolean;
  outages: number;
  foreground: boolean;
  /** The server no longer serves this version of the app. */
  outdated: boolean;
  /** Why the last read of the overview failed. */
  syncProblem: Problem | null;
}

declare module '../store/state' {
  interface State {
    connection: Connection;
  }
}

const initialState: Connection = {
  connected: true,
  reachable: true,
  outages: 0,
  foreground: true,
  outdated: false,
  syncProblem: null,
};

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
    syncEnded(state, { payload }: PayloadAction<Problem | null>) {
      state.syncProblem = payload;
      if (!payload) state.outdated = false;
    },
    updateRequired(state) {
      state.outdated = true;
    },
  },
});

export const { connectivityChanged, reachabilityChanged, foregroundChanged, syncEnded, updateRequired } =
  connectionSlice.actions;
