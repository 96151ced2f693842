import type { Recall, Transfer } from './api';
import { DAY } from './calendar';
import type { Refusal } from './errors';
import { hasSettled } from './status';

/** Why a payer asks for a payment back, in the order offered. */
export const RECALL_REASONS = ['wrong_payee', 'wrong_amount', 'duplicate', 'not_delivered', 'fraud'] as const;
export type RecallReason = (typeof RECALL_REASONS)[number];

const RETURN_WINDOW = 90 * DAY;
export const RECALL_LAPSES_AFTER = 10 * DAY;
export const RECALLS_PER_PAYMENT = 3;

/** A late answer still counts, so one that has lapsed awaits it too. */
export const awaitsAnswer = (recall: Pick<Recall, 'status'> | undefined): boolean =>
  recall?.status === 'open' || recall?.status === 'unanswered';

export const amountReturned = ({ returns = [] }: Pick<Transfer, 'returns'>): number =>
  returns.reduce((sum, { amount, settledAt }) => sum + (settledAt ? amount : 0), 0);

function checkUnreturned(payment: Transfer, direction: Transfer['direction']): Refusal | null {
  const { kind, betweenOwnAccounts, returns = [] } = payment;
  if (kind !== 'payment' || payment.direction !== direction || betweenOwnAccounts || !hasSettled(payment))
    return { errorCode: 'NOT_RETURNABLE' };
  const pending = returns.find(({ settledAt }) => !settledAt);
  if (pending) return { errorCode: 'RETURN_PENDING', transferId: pending.id };
  return amountReturned(payment) < payment.amount
    ? null
    : { errorCode: 'ALREADY_RETURNED', transferId: returns.at(-1)?.id };
}

const checkRecent = ({ settledAt, createdAt }: Transfer, now: Date): Refusal | null =>
  now.getTime() - Date.parse(settledAt ?? createdAt) > RETURN_WINDOW ? { errorCode: 'PAYMENT_TOO_OLD' } : null;

export function checkRecallable(payment: Transfer, now: Date): Refusal | null {
  const { recall } = payment;
  const refusal = checkUnreturned(payment, 'out') ?? checkRecent(payment, now);
  if (refusal || !recall) return refusal;
  if (recall.status === 'open') return { errorCode: 'RECALL_OPEN' };
  return recall.earlier.length + 1 < RECALLS_PER_PAYMENT ? null : { errorCode: 'RECALL_LIMIT' };
}

/** An open recall can always be granted, even one that was made on the window's last day. */
export const checkReturnable = (payment: Transfer, now: Date): Refusal | null =>
  checkUnreturned(payment, 'in') ?? (payment.recall?.status === 'open' ? null : checkRecent(payment, now));

/** A payment received whose payer is waiting to hear Return or Keep. */
export const isAskedBack = (payment: Transfer, now: Date): boolean =>
  awaitsAnswer(payment.recall) && !checkReturnable(payment, now);
