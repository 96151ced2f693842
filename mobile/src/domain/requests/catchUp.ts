import { ignore } from '../../shared/problem';
import { refreshOverview } from '../accounts/refresh';
import { readAgain } from '../store/reads';
import type { Thunk } from '../store/reducer';

/** Reads the requests and their count again. No notification reports one that the user closed, or that lapsed. */
export const catchUpOnRequests = (): Thunk<void> => (dispatch, getState) => {
  dispatch(readAgain('requests'));
  if (getState().accounts.openRequests > 0) dispatch(refreshOverview()).catch(ignore);
};
