import { isFinal } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { hasCode, ignore, problemOf } from '../../shared/problem';
import { syncEnded } from '../connection/slice';
import { readAgain } from '../store/reads';
import type { Thunk } from '../store/state';
import { overviewRead, transferRead } from './slice';
import { gapsBefore } from './transfers';

export const readTransfer =
  (id: string, signal?: AbortSignal): Thunk =>
  async (dispatch, _, { api }) => {
    dispatch(transferRead(await api.transfers.read(id, 0, signal)));
  };

/** Reads each transfer that is held as pending, but for those `justRead`. */
export const readPending =
  (signal?: AbortSignal, justRead: Transfer[] = []): Thunk =>
  async (dispatch, getState) => {
    for (const held of Object.values(getState().transfers.entities)) {
      if (isFinal(held) || justRead.some(({ id }) => id === held.id)) continue;
      await dispatch(readTransfer(held.id, signal));
    }
  };

export const refreshOverview =
  (signal?: AbortSignal): Thunk =>
  async (dispatch, getState, { api, session }) => {
    try {
      const overview = (await session.overviewOnItsWay()) ?? (await api.accounts.overview(signal));
      const { accounts, transfers } = getState();
      const missedSome = accounts.checkedAt && gapsBefore(overview.transfers, transfers.timeline).length > 0;
      dispatch(overviewRead({ ...overview, receivedAt: Date.now() }));
      dispatch(syncEnded(null));
      if (missedSome) dispatch(readAgain('history'));

      // An overview lists every pending transfer, so one that it leaves out has ended, too long ago to be listed.
      await dispatch(readPending(signal, overview.transfers));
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
