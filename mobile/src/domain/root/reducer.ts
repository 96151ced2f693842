import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { accountsSlice } from '../accounts/slice';
import { transfersSlice } from '../accounts/transfersSlice';
import { connectionSlice } from '../connection/slice';
import { newsSlice } from '../notifications/slice';
import { paymentsSlice } from '../payments/slice';
import { myQrSlice } from '../qr/slice';
import { sessionSlice, wiped } from '../session/slice';
import { reads } from '../store/reads';
import { savedListsSlice } from '../store/savedLists';
import type { State } from '../store/state';

const slices = combineSlices(
  sessionSlice,
  connectionSlice,
  accountsSlice,
  transfersSlice,
  paymentsSlice,
  newsSlice,
  myQrSlice,
  savedListsSlice,
  reads,
);

/** A wipe keeps only the two slices that say nothing about a customer. */
export const reducer = (state: State | undefined, action: UnknownAction): State =>
  slices(state && wiped.match(action) ? { session: state.session, connection: state.connection } : state, action);
