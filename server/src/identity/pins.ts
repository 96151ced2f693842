import { DAY, PIN_TRIES, SECOND } from '@kinkeli/core';
import type { LockedUser, UnitOfWork } from '../store/unit-of-work';
import { refuse, refuseUntil, type Refused } from '../support/refusal';
import { after } from '../support/time';

const FIRST_DELAY = 30 * SECOND;
const DELAY_GROWTH = 4;

/** While this refuses, no PIN is checked. */
export const pinDelay = ({ pinRetryAt }: Pick<LockedUser, 'pinRetryAt'>, now: Date): Refused | null =>
  pinRetryAt && pinRetryAt > now ? refuseUntil('PIN_DELAYED', pinRetryAt, now) : null;

export function clearWrongPins(work: UnitOfWork, user: LockedUser): void {
  if (user.wrongPins > 0) work.users.change(user, { wrongPins: 0, pinRetryAt: null });
}

/** From the fifth on, each wrong PIN revokes the device that sent it and lengthens the wait for the next try. */
export function countWrongPin(work: UnitOfWork, user: LockedUser, deviceId: string | null): Refused {
  const wrongPins = user.wrongPins + 1;
  work.users.change(user, { wrongPins });
  work.audit({ userId: user.id, deviceId, action: 'wrongPin' });
  if (wrongPins < PIN_TRIES) return refuse('PIN_WRONG', { triesLeft: PIN_TRIES - wrongPins });

  const delay = Math.min(FIRST_DELAY * DELAY_GROWTH ** (wrongPins - PIN_TRIES), DAY);
  work.users.change(user, { pinRetryAt: after(work.now, delay) });
  if (deviceId) work.revoke(user.id, deviceId, 'PIN_TRIES_EXHAUSTED');
  return refuse('PIN_TRIES_EXHAUSTED');
}
