import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../../services/createServices';
import type { reads } from './reads';

/** Each slice adds itself here by declaration merging, so that the typed hooks need import none of them. */
export interface State {
  reads: ReturnType<typeof reads.reducer>;
}

export type Thunk<Result = Promise<void>> = ThunkAction<Result, State, Services, UnknownAction>;
