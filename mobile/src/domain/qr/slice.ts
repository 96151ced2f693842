import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface MyQr {
  /** What My QR displays, while it is the screen in front. */
  displayed: { accountId: string; amount?: number } | null;
}

declare module '../store/state' {
  interface State {
    myQr: MyQr;
  }
}

const initialState: MyQr = { displayed: null };

export const myQrSlice = createSlice({
  name: 'myQr',
  initialState,
  reducers: {
    codeDisplayed(state, { payload }: PayloadAction<MyQr['displayed']>) {
      state.displayed = payload;
    },
  },
});

export const { codeDisplayed } = myQrSlice.actions;
