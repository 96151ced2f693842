import { settledPromptly } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { createSelector } from '@reduxjs/toolkit';
import { ignore } from '../../shared/problem';
import { selectTransfer } from '../accounts/selectors';
import { unreadCounted } from '../accounts/slice';
import { shownStatus, type ShownStatus } from '../accounts/transfers';
import type { State, Thunk } from '../store/state';
import { recordChange } from './savedPayments';
import type { Payment } from './slice';

export type Outcome = 'checking' | 'sending' | 'refused' | 'not_sent' | ShownStatus;

export function outcomeOf(payment: Payment | undefined, transfer: Transfer | undefined): Outcome {
  if (payment?.state === 'refused' || payment?.state === 'not_sent') return payment.state;
  if (!transfer) return 'checking';
  const status = shownStatus(transfer);
  return status === 'pending' && !payment?.slow ? 'sending' : status;
}

const UNDECIDED: Outcome[] = ['checking', 'sending', 'pending', 'unknown'];

export const isKnown = (outcome: Outcome): boolean => !UNDECIDED.includes(outcome);

/** The payments that the user left before their end, oldest first. */
export const selectUnseen = createSelector(
  [(state: State) => state.payments.byKey, (state: State) => state.transfers.entities],
  (byKey, transfers) =>
    Object.values(byKey)
      .filter(({ unattended, seen }) => unattended && !seen)
      .map((payment) => ({ ...payment, outcome: outcomeOf(payment, transfers[payment.transferId ?? '']) })),
);

export const setAttended = (key: string, attended: boolean) => recordChange(key, { unattended: !attended });

/** Marks the notifications of outcomes that the user has seen as read. */
export const takeSeenOffBell =
  (): Thunk =>
  async (dispatch, getState, { api }) => {
    for (const { key, transferId, onBell } of Object.values(getState().payments.byKey)) {
      if (!onBell || !transferId) continue;
      dispatch(unreadCounted((await api.notifications.markOutcomeRead(transferId)).unread));
      dispatch(recordChange(key, { onBell: false }));
    }
  };

export const markSeen =
  (key: string): Thunk<void> =>
  (dispatch, getState) => {
    const transfer = selectTransfer(getState(), getState().payments.byKey[key]?.transferId);
    // The server writes a prompt settlement's notification as read.
    dispatch(recordChange(key, { seen: true, unattended: false, onBell: transfer && !settledPromptly(transfer) }));
    dispatch(takeSeenOffBell()).catch(ignore);
  };
