import { compact, MINUTE, parseContact } from '@kinkeli/core';
import type { Input } from '@kinkeli/core/api';
import type { Context } from '../context';
import { inTransaction, type Database } from '../database/connect';
import type { Handlers } from '../http/handlers';
import { contactChallenged, maskContact, redeemCode, sendCode } from '../identity/codes';
import { customerWith } from '../identity/customers';
import { contactsOf } from '../identity/messages';
import { countUse, refundQuota } from '../identity/quotas';
import { signIns, type SignInRow, type UserRow } from '../store/tables/identity';
import { keyedHash, randomToken, sha256 } from '../support/crypto';
import { isRefused, refuse, refuseUntil, type Outcome } from '../support/refusal';
import { after } from '../support/time';
import { advanceSignIn, findSignIn, signInAt } from './tickets';

const SIGN_IN_LIFETIME = 15 * MINUTE;

/** Number and birth date are not secrets: they count only along with the verified contact on the same record. */
async function match(
  context: Context,
  claim: { ticket: string; customerNo: string; birthDate: string },
  stages: SignInRow['stage'][],
): Promise<Outcome<{ signIn: SignInRow; user: UserRow }>> {
  const signIn = await signInAt(context.db, claim.ticket, stages, context.clock.now());
  if (isRefused(signIn)) return signIn;
  const { left, renewsAt, refusal } = await countUse(context, 'matchesPerContact', signIn.contact);
  if (refusal) return refusal;

  const user = await customerWith(context.db, signIn.contact);
  const matches = user?.customerNo === compact(claim.customerNo) && user.birthDate === claim.birthDate;
  if (!matches)
    return left > 0
      ? refuse('MATCH_FAILED', { triesLeft: left })
      : refuseUntil('MATCH_FAILED', renewsAt, context.clock.now());
  await refundQuota(context, 'matchesPerContact', signIn.contact);
  return { signIn, user };
}

export const sendSignInCode: Handlers['sendCode'] = async (context, { input }, connection) => {
  const contact = parseContact(input.contact);
  if (!contact.ok) return refuse(contact.error);
  const to = contact.value.value;
  return sendCode(context, {
    purpose: 'sign_in',
    subject: to,
    to,
    userId: (await customerWith(context.db, to))?.id,
    language: input.language,
    clientAddress: connection.address(),
  });
};

async function contactVerified(db: Database, { contact, challengeId }: Input<'verifyCode'>): Promise<Outcome<string>> {
  if (contact === undefined)
    return (challengeId && (await contactChallenged(db, challengeId))) || refuse('CODE_EXPIRED');
  const parsed = parseContact(contact);
  return parsed.ok ? parsed.value.value : refuse(parsed.error);
}

export const verifyCode: Handlers['verifyCode'] = async ({ db, pool, clock, settings }, { input }) => {
  // Derived from the call, so that a repeat finds the sign-in that the first one started.
  const { nonce = randomToken(), code } = input;
  const ticket = keyedHash(settings.secrets, `ticket:${nonce}:${input.contact ?? input.challengeId}:${code}`);
  const started = await findSignIn(db, ticket, clock.now());
  if (started) return { ticket, next: started.stage === 'match' || started.stage === 'first_pin' ? 'match' : 'pin' };

  const contact = await contactVerified(db, input);
  if (isRefused(contact)) return contact;
  return inTransaction(pool, async (tx) => {
    const refused = await redeemCode({ db: tx, clock, settings }, { purpose: 'sign_in', subject: contact }, code);
    if (refused) return refused;
    const user = await customerWith(tx, contact);
    const stage = user?.pinHash ? 'pin' : 'match';
    const expiresAt = after(clock.now(), SIGN_IN_LIFETIME);
    await tx.insert(signIns).values({ ticketHash: sha256(ticket), contact, stage, userId: user?.id, expiresAt });
    return { ticket, next: stage };
  });
};

export const matchCustomer: Handlers['matchCustomer'] = async (context, { input }) => {
  const matched = await match(context, input, ['match', 'first_pin']);
  if (isRefused(matched)) return matched;
  await advanceSignIn(context.db, matched.signIn, { stage: 'first_pin', userId: matched.user.id });
  return {};
};

export const startRecovery: Handlers['startRecovery'] = async (context, { input }, connection) => {
  const matched = await match(context, input, ['pin', 'recovery', 'new_pin']);
  if (isRefused(matched)) return matched;

  const { signIn, user } = matched;
  const to = contactsOf(user).find((contact) => contact !== signIn.contact);
  await advanceSignIn(context.db, signIn, { stage: to ? 'recovery' : 'new_pin', userId: user.id });
  if (!to) return { challenge: null };

  const sent = await sendCode(context, {
    purpose: 'recovery',
    subject: signIn.ticketHash,
    to,
    userId: user.id,
    language: input.language ?? user.language,
    clientAddress: connection.address(),
  });
  return isRefused(sent) ? sent : { challenge: { ...sent, sentTo: maskContact(to) } };
};

export const verifyRecovery: Handlers['verifyRecovery'] = async (context, { input }) => {
  const signIn = await signInAt(context.db, input.ticket, ['recovery', 'new_pin'], context.clock.now());
  if (isRefused(signIn)) return signIn;
  if (signIn.stage === 'new_pin') return {};

  const redeemed = await redeemCode(context, { purpose: 'recovery', subject: signIn.ticketHash }, input.code);
  if (isRefused(redeemed)) return redeemed;
  await advanceSignIn(context.db, signIn, { stage: 'new_pin', userId: signIn.userId });
  return {};
};
