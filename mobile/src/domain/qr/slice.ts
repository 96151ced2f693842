import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recoveryStarted, unlocked } from '../session/slice';

interface MyQr {
  /** What My QR displays, while it is the screen in front. */
  displayed: { accountId: string; amount?: number } | null;
  /** The user has left the locked code for Forgot PIN, whose Back leads to Unlock. */
  putAway: boolean;
}

declare module '../store/state' {
  interface State {
    myQr: MyQr;
  }
}

const initialState: MyQr = { displayed: null, putAway: false };

export const myQrSlice = createSlice({
  name: 'myQr',
  initialState,
  reducers: {
    codeDisplayed(state, { payload }: PayloadAction<MyQr['displayed']>) {
      state.displayed = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recoveryStarted, (state) => {
        state.putAway = true;
      })
      .addCase(unlocked, (state) => {
        state.putAway = false;
      }),
});

export const { codeDisplayed } = myQrSlice.actions;
