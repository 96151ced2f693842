import { tidy } from '@kinkeli/core';
import type { Input, Output } from '@kinkeli/core/api';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { wantAddresses } from '../accounts/directory-entries';
import { updateDirectorySoon } from '../aliases/directory/sending';
import type { Database } from '../database/connect';
import type { Handlers } from '../http/handlers';
import { revokeDevices } from '../identity/devices';
import { scoreFraud } from '../identity/fraud';
import { alertContacts, contactsOf } from '../identity/messages';
import { clearWrongPins, countWrongPin, isRightPin, pinDelay, setPin } from '../identity/pins';
import { restrictAfterRecovery } from '../identity/recovery';
import { newSession } from '../identity/sessions';
import { devices, users, type SignInRow, type UserRow } from '../store/tables/identity';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { randomToken, sealKey, sha256 } from '../support/crypto';
import { isRefused, refuse, type Refused } from '../support/refusal';
import { endSignIn, signInAt } from './tickets';

/** At `recovery` the second code is still missing, but a PIN that came back to mind will do. */
const STAGES: SignInRow['stage'][] = ['first_pin', 'pin', 'recovery', 'new_pin'];

async function checkExistingPin(work: UnitOfWork, user: UserRow, pin: string): Promise<Refused | null> {
  const lockedUser = work.users.get(user.id);
  const delayed = pinDelay(work, lockedUser);
  if (delayed) return delayed;
  return user.pinHash && (await isRightPin(work.settings, user.pinHash, pin))
    ? null
    : countWrongPin(work, lockedUser, null);
}

async function settlePin(
  work: UnitOfWork,
  tx: Database,
  signIn: SignInRow,
  user: UserRow,
  pin: string,
): Promise<Refused | null> {
  if (signIn.stage === 'pin' || signIn.stage === 'recovery') return checkExistingPin(work, user, pin);
  // Another sign-in has set the first PIN since this one was matched.
  if (signIn.stage === 'first_pin' && user.pinHash) return refuse('SIGN_IN_EXPIRED');

  const weak = await setPin(work, tx, user.id, pin);
  if (weak) return weak;
  if (signIn.stage === 'new_pin') {
    await revokeDevices(work, tx, user.id, 'SESSION_REVOKED');
    restrictAfterRecovery(work, work.users.get(user.id));
  }
  return null;
}

async function addDevice(
  work: UnitOfWork,
  tx: Database,
  userId: string,
  input: Input<'registerDevice'>,
): Promise<Output<'registerDevice'>> {
  const deviceId = randomUUID();
  const deviceToken = randomToken();
  const { sessionToken, sessionHash } = newSession(deviceToken);
  await tx.insert(devices).values({
    id: deviceId,
    userId,
    tokenHash: sha256(deviceToken),
    sessionHash,
    pinKey: sealKey(work.settings.secrets, deviceId, input.pinKey),
    platform: input.platform,
    model: tidy(input.model),
    lastSeenAt: work.now,
    createdAt: work.now,
  });
  return { userId, deviceId, deviceToken, sessionToken };
}

function report(
  work: UnitOfWork,
  { stage }: SignInRow,
  { userId, deviceId }: Output<'registerDevice'>,
  input: Input<'registerDevice'>,
): void {
  const fraud = scoreFraud(work, work.users.get(userId), { registeredAt: work.now, position: input.position });
  const action = stage === 'first_pin' ? 'firstSignIn' : stage === 'new_pin' ? 'pinReset' : 'signIn';
  work.audit({ userId, deviceId, action, fraudScore: fraud.score, note: fraud.rules.join(' ') });

  const notice = { type: 'security', payloadId: deviceId, name: tidy(input.model) } as const;
  if (stage === 'new_pin') work.notify(userId, { ...notice, event: 'pin_reset' });
  if (fraud.high) work.notify(userId, { ...notice, event: 'unusual_sign_in' });
  else if (action === 'signIn') work.notify(userId, { ...notice, event: 'new_device' });
}

export const registerDevice: Handlers['registerDevice'] = async (context, { input }) => {
  const started = await signInAt(context.db, input.ticket, STAGES, context.clock.now());
  if (isRefused(started) || !started.userId) return refuse('SIGN_IN_EXPIRED');
  const { userId } = started;

  const outcome = await transact(context, { users: [userId] }, async (work, tx) => {
    // Read again under the lock: a ticket registers one device, for the record as it is now.
    const signIn = await signInAt(tx, input.ticket, STAGES, work.now);
    const [user] = await tx.select().from(users).where(eq(users.id, userId));
    if (isRefused(signIn) || !user || !contactsOf(user).includes(signIn.contact)) return refuse('SIGN_IN_EXPIRED');
    if (user.blockedAt) return refuse('CUSTOMER_BLOCKED');

    const refused = await settlePin(work, tx, signIn, user, input.pin);
    if (!refused || refused.body.errorCode === 'PIN_TRIES_EXHAUSTED') await endSignIn(tx, signIn);
    if (refused) return refused;

    clearWrongPins(work, work.users.get(userId));
    await tx.update(users).set({ language: input.language }).where(eq(users.id, userId));
    await wantAddresses(tx, userId, work.now);
    const registered = await addDevice(work, tx, userId, input);
    report(work, signIn, registered, input);
    return { registered, stage: signIn.stage, contacts: contactsOf(user) };
  });
  if (isRefused(outcome)) return outcome;

  if (outcome.stage === 'first_pin') alertContacts(context, outcome.contacts, input.language, 'first_sign_in');
  if (outcome.stage === 'new_pin') alertContacts(context, outcome.contacts, input.language, 'pin_reset');
  updateDirectorySoon(context);
  return outcome.registered;
};
