import { MAX_WAIT_SECONDS, MINUTE, SECOND, SLOW_AFTER } from '@kinkeli/core';
import { ignore } from '../../shared/problem';
import { selectTransfer } from '../accounts/selectors';
import { transferRead } from '../accounts/slice';
import { hasOutcome } from '../accounts/transfers';
import { pause } from '../store/retry';
import type { Thunk } from '../store/state';
import { paymentChanged } from './slice';

const POLL_EVERY = 10 * SECOND;
const POLL_FOR = 5 * MINUTE;

/** Waits for a transfer's outcome, then polls for it, then leaves it to notifications. It only ever reads. */
export const followTransfer =
  (key: string, id: string): Thunk =>
  async (dispatch, getState, { api }) => {
    const isPending = () => {
      const transfer = selectTransfer(getState(), id);
      return transfer !== undefined && !hasOutcome(transfer);
    };
    const read = (wait: number, signal?: AbortSignal) =>
      api.transfers.read(id, wait, signal).then((state) => dispatch(transferRead(state)), ignore);

    const timeout = new AbortController();
    const timer = setTimeout(() => {
      timeout.abort();
      dispatch(paymentChanged({ key, slow: true }));
    }, SLOW_AFTER);
    const isWaiting = () => isPending() && !timeout.signal.aborted;
    while (isWaiting()) {
      await read(MAX_WAIT_SECONDS, timeout.signal);
      if (isWaiting()) await pause(SECOND);
    }
    clearTimeout(timer);

    const until = Date.now() + POLL_FOR;
    while (isPending() && Date.now() < until) {
      await pause(POLL_EVERY);
      if (isPending()) await read(0);
    }
  };
