import { isFinal } from '@kinkeli/core';
import { hasCode, problemOf } from '../../shared/problem';
import { syncFailed } from '../connection/slice';
import type { Thunk } from '../store/reducer';
import { overviewRead, transferRead } from './slice';

export const refreshOverview =
  (signal?: AbortSignal): Thunk =>
  async (dispatch, getState, { api }) => {
    const pending = getState().accounts.transfers.filter((transfer) => !isFinal(transfer));
    try {
      const overview = await api.accounts.overview(signal);
      dispatch(overviewRead({ ...overview, receivedAt: Date.now() }));

      // An overview lists every pending transfer, so one that it leaves out has ended, too long ago to be listed.
      const ended = pending.filter(({ id }) => !overview.transfers.some((listed) => listed.id === id));
      for (const { id } of ended) dispatch(transferRead(await api.transfers.read(id, 0, signal)));
    } catch (error) {
      if (!hasCode(error, 'DROPPED')) dispatch(syncFailed(problemOf(error)));
      throw error;
    }
  };
