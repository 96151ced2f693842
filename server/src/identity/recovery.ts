import { DAY } from '@kinkeli/core';
import type { LockedUser, UnitOfWork } from '../store/unit-of-work';
import { refuseUntil, type Refused } from '../support/refusal';

export const runningRecovery = ({ recovery }: Pick<LockedUser, 'recovery'>, now: Date) =>
  recovery && recovery.until > now.getTime() ? recovery : null;

/** Another reset within the 24 hours prolongs them, and does not renew the allowance. */
export function restrictAfterRecovery(work: UnitOfWork, user: LockedUser): void {
  const now = work.now.getTime();
  work.users.change(user, { recovery: { from: now, used: 0, ...runningRecovery(user, work.now), until: now + DAY } });
}

/** Schedules and aliases cannot be added or edited in the 24 hours after a PIN reset. */
export function recoveryRestriction(user: Pick<LockedUser, 'recovery'>, now: Date): Refused | null {
  const recovery = runningRecovery(user, now);
  return recovery && refuseUntil('RECOVERY_RESTRICTED', new Date(recovery.until), now);
}
