import type { Notification } from '@kinkeli/core/api';
import { readTransfer, refreshOverview } from '../accounts/refresh';
import { unreadCounted } from '../accounts/slice';
import { newsArrived } from '../notifications/slice';
import { isInDoubt, type Payment } from '../payments/slice';
import { readAgain, SMALL_READS } from '../store/reads';
import type { State, Thunk } from '../store/state';

/** The payment that the user is watching or has seen end, if that is all that a notification reports. */
function watchedPayment({ payments }: State, news: Notification): Payment | undefined {
  if (news.type !== 'transfer_out' || news.event === 'corrected') return undefined;
  return Object.values(payments.byKey).find((payment) => {
    const { unattended, transferId, fromAccountId, amount } = payment;
    // The notification can overtake the reply that names the transfer.
    const same = isInDoubt(payment)
      ? fromAccountId === news.accountId && amount === news.amount
      : transferId === news.payloadId;
    return same && !unattended;
  });
}

/** The earlier transfers that a notification says have changed: corrected, asked back or returned. */
function changedBy({ transfers }: State, { type, event, payloadId }: Notification): string[] {
  const originalId = transfers.entities[payloadId]?.originalId;
  return [
    ...(event === 'corrected' || type.startsWith('recall_') ? [payloadId] : []),
    ...(originalId ? [originalId] : []),
  ];
}

const versionHeld = ({ accounts }: State): number => accounts.items.reduce((sum, { version }) => sum + version, 0);

/** Reads the next notifications, waiting up to `wait` seconds for one, and then whatever they may have changed. */
export const pollNotifications =
  (wait: number, signal?: AbortSignal): Thunk =>
  async (dispatch, getState, { api }) => {
    const after = getState().news.cursor;
    if (after === null) return;
    const { items, unread, accountsVersion = 0 } = await api.notifications.after(after, wait, signal);
    dispatch(unreadCounted(unread));
    // A withdrawal, or the freezing of an account, comes with no notification.
    if (accountsVersion > versionHeld(getState())) await dispatch(refreshOverview(signal));

    // A push and the waiting read may both bring the same ones.
    const state = getState();
    const fresh = items.filter(({ sequence }) => sequence > (state.news.cursor ?? after)).reverse();
    if (!fresh[0]) return;
    dispatch(newsArrived({ cursor: fresh[0].sequence, items: fresh.filter((news) => !watchedPayment(state, news)) }));

    // Until a payment turns slow, its own waiting read brings the outcome and the balance.
    const isCovered = (payment?: Payment) => payment !== undefined && !payment.slow;
    if (fresh.every((news) => isCovered(watchedPayment(state, news)))) return;
    dispatch(readAgain(...SMALL_READS));
    await dispatch(refreshOverview(signal));
    // An overview brings only the latest transfers, and these may be older.
    for (const id of new Set(fresh.flatMap((news) => changedBy(getState(), news))))
      await dispatch(readTransfer(id, signal));
  };
