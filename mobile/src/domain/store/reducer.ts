import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../../services/createServices';
import { accountsSlice } from '../accounts/slice';
import { connectionSlice } from '../connection/slice';
import { newsSlice } from '../notifications/slice';
import { paymentsSlice } from '../payments/slice';
import { sessionSlice, wiped } from '../session/slice';
import { reads } from './reads';
import { savedListsSlice } from './savedLists';

const slices = combineSlices(
  sessionSlice,
  connectionSlice,
  accountsSlice,
  paymentsSlice,
  newsSlice,
  savedListsSlice,
  reads,
);

export type State = ReturnType<typeof slices>;
export type Thunk<Result = Promise<void>> = ThunkAction<Result, State, Services, UnknownAction>;

/** A wipe keeps only the two slices that say nothing about a customer. */
export const reducer = (state: State | undefined, action: UnknownAction): State =>
  slices(state && wiped.match(action) ? { session: state.session, connection: state.connection } : state, action);
