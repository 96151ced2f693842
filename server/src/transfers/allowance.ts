import { localDay } from '@kinkeli/core';
import type { Limits } from '@kinkeli/core/api';
import { limitsFor } from '../identity/limits';
import { runningRecovery } from '../identity/recovery';
import type { Settings } from '../settings';
import type { TransferRow } from '../store/tables/transfers';
import type { LockedUser, UnitOfWork } from '../store/unit-of-work';

export const SPENDING = ['country', 'limitDay', 'limitUsed', 'ownLimits', 'recovery'] as const;
export type Spending = Pick<LockedUser, (typeof SPENDING)[number]>;

export function limitsOf(settings: Settings, user: Spending, now: Date): Limits {
  const limits = limitsFor(settings, user);
  // Around midnight, a process whose clock is behind must not reopen the day that another has closed.
  const today = localDay(now, user.country);
  const day = user.limitDay && user.limitDay > today ? user.limitDay : today;
  const recovery = runningRecovery(user, now);
  return {
    minimum: limits.minimum,
    perTransfer: limits.perTransfer,
    daily: limits.daily,
    day,
    usedToday: user.limitDay === day ? user.limitUsed : 0,
    recoveryLeft: recovery && Math.max(0, limits.afterRecovery - recovery.used),
    recoveryEndsAt: recovery && new Date(recovery.until).toISOString(),
  };
}

/** Counts a transfer against its payer's limits or, with `-1`, gives that back to the period that it came from. */
export function countAgainstLimits(work: UnitOfWork, transfer: TransferRow, sign: 1 | -1): void {
  const user = work.users.get(transfer.userId);
  const amount = sign * transfer.amount;
  // A return counts against no day.
  if (transfer.limitDay) {
    if (user.limitDay === transfer.limitDay) work.users.change(user, { limitUsed: user.limitUsed + amount });
    else if (sign > 0) work.users.change(user, { limitDay: transfer.limitDay, limitUsed: amount });
  }

  const recovery = runningRecovery(user, transfer.createdAt);
  if (recovery && (sign > 0 || recovery.from <= transfer.createdAt.getTime())) {
    work.users.change(user, { recovery: { ...recovery, used: Math.max(0, recovery.used + amount) } });
  }
}
