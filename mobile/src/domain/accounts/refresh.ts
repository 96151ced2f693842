import { isFinal } from '@kinkeli/core';
import { hasCode, ignore, problemOf } from '../../shared/problem';
import { syncEnded } from '../connection/slice';
import { readAgain } from '../store/reads';
import type { Thunk } from '../store/state';
import { overviewRead, transferRead } from './slice';

export const refreshOverview =
  (signal?: AbortSignal): Thunk =>
  async (dispatch, getState, { api }) => {
    const pending = getState().accounts.transfers.filter((transfer) => !isFinal(transfer));
    try {
      const overview = await api.accounts.overview(signal);
      dispatch(overviewRead({ ...overview, receivedAt: Date.now() }));
      dispatch(syncEnded(null));

      // An overview lists every pending transfer, so one that it leaves out has ended, too long ago to be listed.
      const ended = pending.filter(({ id }) => !overview.transfers.some((listed) => listed.id === id));
      for (const { id } of ended) dispatch(transferRead(await api.transfers.read(id, 0, signal)));
    } catch (error) {
      if (!hasCode(error, 'DROPPED')) dispatch(syncEnded(problemOf(error)));
      throw error;
    }
  };

/** Reads the requests and their count again. No notification reports one that the user closed, or that lapsed. */
export const catchUpOnRequests = (): Thunk<void> => (dispatch, getState) => {
  dispatch(readAgain('requests'));
  if (getState().accounts.openRequests > 0) dispatch(refreshOverview()).catch(ignore);
};
