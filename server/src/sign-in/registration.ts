import { tidy } from '@kinkeli/core';
import type { Input, Output } from '@kinkeli/core/api';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { wantAddresses } from '../accounts/directory-entries';
import { updateDirectorySoon } from '../aliases/directory/sending';
import { offerAsAlias } from '../aliases/offers';
import type { Database } from '../database/connect';
import type { Handlers } from '../http/handlers';
import { customerWith } from '../identity/customers';
import { revokeDevices } from '../identity/devices';
import { scoreFraud } from '../identity/fraud';
import { alertContacts, contactsOf } from '../identity/messages';
import { clearWrongPins, countWrongPin, pinDelay } from '../identity/pins';
import { restrictAfterRecovery } from '../identity/recovery';
import { confirmPepper } from '../identity/secrets';
import { newSession } from '../identity/sessions';
import { pauseSuspectSchedules } from '../identity/suspect-schedules';
import { sendQueuedSoon } from '../messaging/sending';
import { devices, users, type SignInRow, type UserRow } from '../store/tables/identity';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { keyedHash, sealKey, sha256 } from '../support/crypto';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { preparePinStep, type PinStep, type SignInKind } from './pin-step';
import { advanceSignIn, endSignIn, findSignIn } from './tickets';

type Registration = Input<'registerDevice'> & { deviceToken: string };
type Registered = Output<'registerDevice'>;

interface Applicant {
  signIn: SignInRow;
  user: UserRow;
}

/** A ticket registers one device, for the record as it is now. Only that device may present it again. */
async function readApplicant(
  db: Database,
  { ticket, deviceToken }: Registration,
  now: Date,
): Promise<Outcome<Applicant>> {
  const [signIn, [device]] = await Promise.all([
    findSignIn(db, ticket, now),
    db
      .select()
      .from(devices)
      .where(eq(devices.tokenHash, sha256(deviceToken))),
  ]);
  if (!signIn || signIn.deviceId !== (device?.id ?? null) || device?.revoked) return refuse('SIGN_IN_EXPIRED');
  const user = await customerWith(db, signIn.contact);
  if (!user || user.id !== signIn.userId) return refuse('SIGN_IN_EXPIRED');
  return user.blockedAt ? refuse('CUSTOMER_BLOCKED') : { signIn, user };
}

async function saveDevice(
  work: UnitOfWork,
  tx: Database,
  { signIn, user }: Applicant,
  input: Registration,
): Promise<Registered> {
  const { secrets } = work.settings;
  const { ticket, deviceToken } = input;
  const deviceId = signIn.deviceId ?? randomUUID();
  // Derived, so that a repeat gets the same session.
  const { sessionToken, sessionHash } = newSession(deviceToken, keyedHash(secrets, `session:${ticket}:${deviceToken}`));
  const pinKey = sealKey(secrets, deviceId, input.pinKey);
  await tx
    .insert(devices)
    .values({
      id: deviceId,
      userId: user.id,
      tokenHash: sha256(deviceToken),
      sessionHash,
      pinKey,
      platform: input.platform,
      model: tidy(input.model),
      lastSeenAt: work.now,
      createdAt: work.now,
    })
    .onConflictDoUpdate({ target: devices.id, set: { pinKey } });
  await advanceSignIn(tx, signIn, { deviceId });
  return { userId: user.id, deviceId, deviceToken, sessionToken };
}

function report(work: UnitOfWork, action: SignInKind, { userId, deviceId }: Registered, input: Registration): void {
  const fraud = scoreFraud(work, work.users.get(userId), { registeredAt: work.now, position: input.position });
  work.audit({ userId, deviceId, action, fraudScore: fraud.score, note: fraud.rules.join(' ') });

  const notice = { type: 'security', payloadId: deviceId, name: tidy(input.model) } as const;
  if (action === 'pinReset') work.notify(userId, { ...notice, event: 'pin_reset' });
  if (fraud.high) work.notify(userId, { ...notice, event: 'unusual_sign_in' });
  else if (action === 'signIn') work.notify(userId, { ...notice, event: 'new_device' });
}

async function register(
  work: UnitOfWork,
  tx: Database,
  applicant: Applicant,
  { kind, pinHash }: PinStep,
  input: Registration,
): Promise<Outcome<Registered>> {
  const { signIn, user } = applicant;
  const lockedUser = work.users.get(user.id);
  // A verdict is counted, and told, only here under the lock, so guesses sent together gain nothing.
  const delayed = kind === 'signIn' && pinDelay(lockedUser, work.now);
  if (delayed) return delayed;
  if (!pinHash) {
    const refused = countWrongPin(work, lockedUser, null);
    if (refused.body.errorCode === 'PIN_TRIES_EXHAUSTED') await endSignIn(tx, signIn);
    return refused;
  }

  clearWrongPins(work, lockedUser);
  await tx.update(users).set({ pinHash, language: input.language }).where(eq(users.id, user.id));
  const registered = await saveDevice(work, tx, applicant, input);
  if (signIn.deviceId) return registered;

  if (kind === 'signIn') {
    // A reset that was given up stays so: a repeat must not set a PIN without a reset's consequences.
    await advanceSignIn(tx, signIn, { stage: 'pin' });
  } else {
    await alertContacts(
      work,
      tx,
      contactsOf(user),
      input.language,
      kind === 'pinReset' ? 'pin_reset' : 'first_sign_in',
    );
  }
  if (kind === 'pinReset') {
    await revokeDevices(work, tx, user.id, 'SESSION_REVOKED', registered.deviceId);
    restrictAfterRecovery(work, lockedUser);
  }
  if (kind === 'firstSignIn' && signIn.contact === user.phone)
    await offerAsAlias(tx, registered.deviceId, user.phone, work.now);
  await wantAddresses(tx, user.id, work.now);
  report(work, kind, registered, input);
  if (kind === 'pinReset') await pauseSuspectSchedules(work, tx, user.id);
  return registered;
}

export const registerDevice: Handlers['registerDevice'] = async (context, call, connection) => {
  const { ticket, pinKey } = call.input;
  const { deviceToken = keyedHash(context.settings.secrets, `device:${ticket}:${pinKey}`) } = call.input;
  const input = { ...call.input, deviceToken };

  const seen = await readApplicant(context.db, input, context.clock.now());
  if (isRefused(seen)) return seen;
  const step = await preparePinStep(context, seen.signIn, seen.user, input);
  if (isRefused(step)) return step;

  const outcome = await transact(context, { users: [seen.user.id] }, async (work, tx) => {
    const applicant = await readApplicant(tx, input, work.now);
    if (isRefused(applicant)) return applicant;
    const stale = applicant.user.pinHash !== seen.user.pinHash || applicant.signIn.stage !== seen.signIn.stage;
    return stale ? null : register(work, tx, applicant, step, input);
  });
  if (!outcome) return registerDevice(context, call, connection);
  if (isRefused(outcome)) return outcome;

  if (step.kind === 'signIn') context.tasks.run('confirmPepper', confirmPepper(context, seen.user.id));
  else sendQueuedSoon(context);
  updateDirectorySoon(context);
  return outcome;
};
