import { compact, MINUTE, parseContact } from '@kinkeli/core';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { maskContact, redeemCode, sendCode } from '../identity/codes';
import { customerWith } from '../identity/customers';
import { contactsOf } from '../identity/messages';
import { refundQuota, spendQuota } from '../identity/quotas';
import { signIns, type SignInRow, type UserRow } from '../store/tables/identity';
import { randomToken, sha256 } from '../support/crypto';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { after } from '../support/time';
import { advanceSignIn, signInAt } from './tickets';

const SIGN_IN_LIFETIME = 15 * MINUTE;

/** Number and birth date are not secrets: they count only along with the verified contact on the same record. */
async function match(
  context: Context,
  claim: { ticket: string; customerNo: string; birthDate: string },
  stages: SignInRow['stage'][],
): Promise<Outcome<{ signIn: SignInRow; user: UserRow }>> {
  const signIn = await signInAt(context.db, claim.ticket, stages, context.clock.now());
  if (isRefused(signIn)) return signIn;
  const spent = await spendQuota(context, 'matchesPerContact', signIn.contact);
  if (spent) return spent;

  const user = await customerWith(context.db, signIn.contact);
  const matches = user?.customerNo === compact(claim.customerNo) && user.birthDate === claim.birthDate;
  if (!matches) return refuse('MATCH_FAILED');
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

export const verifyCode: Handlers['verifyCode'] = async (context, { input }) => {
  const contact = await redeemCode(context, { purpose: 'sign_in', id: input.challengeId }, input.code);
  if (isRefused(contact)) return contact;

  const user = await customerWith(context.db, contact);
  const stage = user?.pinHash ? 'pin' : 'match';
  const ticket = randomToken();
  const expiresAt = after(context.clock.now(), SIGN_IN_LIFETIME);
  await context.db.insert(signIns).values({ ticketHash: sha256(ticket), contact, stage, userId: user?.id, expiresAt });
  return { ticket, next: stage };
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
    language: user.language,
    clientAddress: connection.address(),
  });
  return isRefused(sent) ? sent : { challenge: { ...sent, sentTo: maskContact(to) } };
};

export const verifyRecovery: Handlers['verifyRecovery'] = async (context, { input }) => {
  const signIn = await signInAt(context.db, input.ticket, ['recovery', 'new_pin'], context.clock.now());
  if (isRefused(signIn)) return signIn;
  if (signIn.stage === 'new_pin') return {};

  const redeemed = await redeemCode(
    context,
    { purpose: 'recovery', id: input.challengeId, subject: signIn.ticketHash },
    input.code,
  );
  if (isRefused(redeemed)) return redeemed;
  await advanceSignIn(context.db, signIn, { stage: 'new_pin', userId: signIn.userId });
  return {};
};
