import { isFinal } from '@kinkeli/core';
import type { Quote, TransferState } from '@kinkeli/core/api';
import type { Signer } from '../../services/signer';
import { asksForPin, ignore, isRefusal, ProblemError, problemOf } from '../../shared/problem';
import { catchUpOnRequests, readTransfer } from '../accounts/refresh';
import { transferRead } from '../accounts/slice';
import { backOff } from '../store/retry';
import type { Thunk } from '../store/state';
import { followTransfer } from './follow';
import { hasLapsed, type Draft } from './order';
import { recordChange, restorePayments, savePayments } from './savedPayments';
import { paymentAdded, paymentWithdrawn } from './slice';

const recordSent =
  (key: string, { transfer, account, limits }: TransferState): Thunk<void> =>
  (dispatch) => {
    dispatch(transferRead({ transfer, account, limits }));
    dispatch(recordChange(key, { state: 'sent', transferId: transfer.id }));
    // A return changes its payment too: when it sets out, and when it ends.
    const readOriginal = () => void (transfer.originalId && dispatch(readTransfer(transfer.originalId)).catch(ignore));
    if (!isFinal(transfer)) readOriginal();
    void dispatch(followTransfer(key, transfer.id)).then(() => {
      readOriginal();
      if (transfer.method === 'request') dispatch(catchUpOnRequests());
    });
  };

/** Asks what became of a key until the server says. Nothing else may end the doubt. */
const findOutcome =
  (key: string): Thunk =>
  async (dispatch, getState, { api }) => {
    for (let failures = 0; getState().payments.byKey[key]?.state === 'checking'; failures++) {
      try {
        const found = await api.transfers.findOutcome(key);
        if (found.outcome === 'sent') dispatch(recordSent(key, found));
        else if (found.outcome === 'refused') dispatch(recordChange(key, { state: 'refused', refusal: found.refusal }));
        else dispatch(recordChange(key, { state: 'not_sent' }));
      } catch {
        await backOff(failures);
      }
    }
  };

/** Takes up the payments that were in doubt when the app last ran. */
export const resumePayments = (): Thunk => async (dispatch) => {
  for (const { key } of await dispatch(restorePayments())) void dispatch(findOutcome(key));
};

interface Options {
  draft?: Draft;
  /** The user has not agreed to pay it with no position. */
  needsPosition?: boolean;
}

/**
 * Submits a quote once, and gives the key under which the store follows it.
 * It rejects only if nothing was sent and Confirm can try again.
 */
export const pay =
  (quote: Quote, signer: Signer, { draft, needsPosition }: Options = {}): Thunk<Promise<string>> =>
  async (dispatch, _, { api, device }) => {
    const key = device.crypto.uuid();
    const { fromAccountId, payee, amount, returnOf } = quote;
    const withdraw = (error: unknown): never => {
      dispatch(paymentWithdrawn(key));
      dispatch(savePayments()).catch(ignore);
      throw error;
    };

    dispatch(paymentAdded({ key, fromAccountId, payee, amount, draft, returnOf, state: 'submitting' }));
    const [position] = await Promise.all([device.location.coarsePosition(), dispatch(savePayments())]).catch(withdraw);
    if (needsPosition && !position) withdraw(new ProblemError({ errorCode: 'LOCATION_REQUIRED' }));

    try {
      dispatch(recordSent(key, await api.transfers.submit(key, quote, signer, position ?? undefined)));
    } catch (error) {
      if (!isRefusal(error)) {
        dispatch(recordChange(key, { state: 'checking' }));
        void dispatch(findOutcome(key));
      } else if (asksForPin(error) || hasLapsed(error)) withdraw(error);
      else dispatch(recordChange(key, { state: 'refused', refusal: problemOf(error) }));
    }
    return key;
  };
