import type { Account } from './api';
import type { Refusal } from './errors';

export interface Bounds {
  minimum: number;
  perTransfer: number;
}

export interface Allowance extends Bounds {
  daily: number;
  usedToday: number;
  /** What can still be sent in the 24 hours after a PIN reset; null at any other time. */
  recoveryLeft: number | null;
}

export const REQUEST_EXPIRY_DAYS = { minimum: 1, maximum: 7, usual: 2 } as const;
export const PAGE_SIZE = 30;
/** A phone has to download and print them all at once. */
export const MAX_STATEMENT_LINES = 2000;

export function checkBounds(amount: number, { minimum, perTransfer }: Bounds): Refusal | null {
  if (amount < minimum) return { errorCode: 'AMOUNT_BELOW_MINIMUM', limit: minimum };
  return amount > perTransfer ? { errorCode: 'AMOUNT_ABOVE_LIMIT', limit: perTransfer } : null;
}

/** A rest under the minimum cannot be sent, so it counts as nothing. */
export function leftToday({ minimum, daily, usedToday, recoveryLeft }: Allowance): number {
  const left = Math.min(daily - usedToday, recoveryLeft ?? Infinity);
  return left < minimum ? 0 : left;
}

/** Fees do not count against limits. */
export function checkLimits(amount: number, allowance: Allowance): Refusal | null {
  const outOfBounds = checkBounds(amount, allowance);
  const limit = leftToday(allowance);
  if (outOfBounds || amount <= limit) return outOfBounds;
  const { daily, usedToday, recoveryLeft } = allowance;
  const recovering = recoveryLeft !== null && recoveryLeft <= Math.max(0, daily - usedToday);
  return { errorCode: recovering ? 'RECOVERY_LIMIT_EXCEEDED' : 'DAILY_LIMIT_EXCEEDED', limit };
}

export const checkFunds = (total: number, availableBalance: number): Refusal | null =>
  total > availableBalance ? { errorCode: 'INSUFFICIENT_FUNDS', limit: availableBalance } : null;

export const checkNotClosed = ({ status }: Pick<Account, 'status'>): Refusal | null =>
  status === 'closed' ? { errorCode: 'ACCOUNT_CLOSED' } : null;

export const checkDebitable = (account: Pick<Account, 'status'>): Refusal | null =>
  account.status === 'frozen' ? { errorCode: 'ACCOUNT_FROZEN' } : checkNotClosed(account);
