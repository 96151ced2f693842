import { amountReturned, hasSettled, RECALL_LAPSES_AFTER } from '@kinkeli/core';
import { v7 as timeOrderedId } from 'uuid';
import type { RecallRefusal } from '../gateways/messages/recalls';
import type { RecallExchange, RecallRow } from '../store/tables/recalls';
import type { TransferRow } from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import type { UnitOfWork } from '../store/unit-of-work';
import { after } from '../support/time';
import { recallsOf, rowsForStory, updateStory } from '../transfers/story';

export type Parties = Pick<RecallRow, 'endToEndId' | 'payerUserId' | 'payeeUserId' | 'payeeAccountId'>;

export const rowsForRecall = ({ endToEndId, payerUserId, payeeUserId, payeeAccountId }: Parties): RowsToLock => ({
  users: [payerUserId, payeeUserId],
  accounts: [payeeAccountId],
  ...rowsForStory(endToEndId),
});

/** Tells the payee of a recall, and the payer of each other step, if they are customers and the payment still stands. */
export function tell(
  work: UnitOfWork,
  { endToEndId }: RecallRow,
  type: 'recall_sent' | 'recall_received' | 'recall_refused' | 'recall_unanswered',
): void {
  const payment = work.transfer(type === 'recall_received' ? 'in' : 'out', endToEndId);
  if (!payment || !hasSettled(payment)) return;
  const { id, userId, accountId, amount, counterpartyName: name } = payment;
  work.notify(userId, { type, payloadId: id, name, amount, accountId, read: type === 'recall_sent' });
}

export function addRecall(
  work: UnitOfWork,
  payment: TransferRow,
  facts: Parties & Pick<RecallRow, 'reason' | 'exchange' | 'payerKey' | 'unseen'>,
): RecallRow {
  const recall = work.recalls.add({
    ...facts,
    id: timeOrderedId(),
    number: recallsOf(work, payment.endToEndId).length + 1,
    status: 'open',
    returnedBefore: amountReturned(payment.story ?? {}),
    refusal: null,
    createdAt: work.now,
    lapsedAt: null,
    refusedAt: null,
    dueAt: facts.exchange?.unsent ? work.now : after(work.now, RECALL_LAPSES_AFTER),
  });
  updateStory(work, payment.endToEndId);
  return recall;
}

export function changeExchange(work: UnitOfWork, recall: RecallRow, change: Partial<RecallExchange>): void {
  if (!recall.exchange) return;
  work.recalls.change(recall, {
    exchange: { ...recall.exchange, ...change },
    ...(change.unsent && { dueAt: work.now }),
  });
}

export const hasMessage = ({ exchange }: RecallRow, messageId: string | undefined): boolean =>
  !!messageId && !!exchange?.messageIds.includes(messageId);

export const noteMessage = (work: UnitOfWork, recall: RecallRow, messageId: string): void =>
  changeExchange(work, recall, { messageIds: [...new Set(recall.exchange?.messageIds).add(messageId)] });

/** Whichever side refuses, the other is told: a customer at once, and another institution by the worker. */
export function markRefused(work: UnitOfWork, recall: RecallRow, refusal: RecallRefusal): void {
  work.recalls.change(recall, { status: 'refused', refusal, refusedAt: work.now });
  changeExchange(work, recall, { unsent: recall.payerUserId === null });
  updateStory(work, recall.endToEndId);
  tell(work, recall, 'recall_refused');
}

export const lapseTime = ({ createdAt }: RecallRow): Date => after(createdAt, RECALL_LAPSES_AFTER);

/** The worker does this on time. Whoever is about to decide on a recall does too, in case the worker is behind. */
export function lapseIfDue(work: UnitOfWork, recall: RecallRow | undefined): void {
  if (recall?.status !== 'open' || lapseTime(recall) > work.now) return;
  work.recalls.change(recall, { status: 'unanswered', lapsedAt: lapseTime(recall) });
  updateStory(work, recall.endToEndId);
  tell(work, recall, 'recall_unanswered');
}

export const isPayeeClosed = (work: UnitOfWork, { payeeAccountId }: Parties): boolean =>
  work.accounts.find(payeeAccountId)?.status === 'closed';
