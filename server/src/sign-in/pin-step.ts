import { checkNewPin } from '@kinkeli/core';
import type { Input } from '@kinkeli/core/api';
import type { Context } from '../context';
import { hashPin, verifyPin } from '../identity/pin-hashes';
import { pinDelay } from '../identity/pins';
import type { SignInRow, UserRow } from '../store/tables/identity';
import { isRefused, refuse, type Outcome } from '../support/refusal';

/** Named as in the audit trail. */
export type SignInKind = 'firstSignIn' | 'signIn' | 'pinReset';

export interface PinStep {
  kind: SignInKind;
  /** The customer's hash once the sign-in is done. Null if the PIN is wrong. */
  pinHash: string | null;
}

/** What the PIN is meant as, if the ticket allows that. During a reset, a PIN that came back to mind will do. */
function kindOf({ stage, deviceId }: SignInRow, user: UserRow, newPin?: boolean): SignInKind | undefined {
  if (stage === 'match') return undefined;
  if (!(newPin ?? (stage === 'first_pin' || stage === 'new_pin'))) return user.pinHash ? 'signIn' : undefined;
  if (stage === 'new_pin') return 'pinReset';
  // Another sign-in may have set the first PIN since this one was matched.
  return stage === 'first_pin' && (deviceId || !user.pinHash) ? 'firstSignIn' : undefined;
}

/** The slow part of a sign-in. Its result holds only while the ticket's stage and the customer's hash stay the same. */
export async function preparePinStep(
  context: Context,
  signIn: SignInRow,
  user: UserRow,
  { pin, newPin }: Input<'registerDevice'>,
): Promise<Outcome<PinStep>> {
  const kind = kindOf(signIn, user, newPin);
  if (!kind) return refuse('SIGN_IN_EXPIRED');

  if (kind === 'signIn' && user.pinHash) {
    const right = pinDelay(user, context.clock.now()) ?? (await verifyPin(context, user.pinHash, pin));
    return isRefused(right) ? right : { kind, pinHash: right ? user.pinHash : null };
  }
  const weakness = checkNewPin(pin, user.birthDate);
  const pinHash = weakness ? refuse(weakness) : await hashPin(context, pin);
  return isRefused(pinHash) ? pinHash : { kind, pinHash };
}
