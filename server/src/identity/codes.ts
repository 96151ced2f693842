import { CODE_LENGTH, MINUTE, SECOND, type Language } from '@kinkeli/core';
import type { Challenge } from '@kinkeli/core/api';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { codes } from '../store/tables/identity';
import { equalDigests, keyedHash } from '../support/crypto';
import { refuse, refuseUntil, type Outcome } from '../support/refusal';
import { after, before } from '../support/time';
import { recordCodeDelivery } from './code-deliveries';
import { codeMessage, deliver, logUndelivered, type CodePurpose } from './messages';
import { refundQuota, spendQuota } from './quotas';

export const CODE_LIFETIME = 5 * MINUTE;
const RESEND_AFTER = 60 * SECOND;
const TRIES = 5;

interface CodeOrder {
  purpose: CodePurpose;
  subject: string;
  to: string;
  userId: string | undefined;
  language: Language;
  clientAddress: string;
}

export function maskContact(contact: string): string {
  const at = contact.indexOf('@');
  return at < 0 ? `${contact.slice(0, 4)} ••• ${contact.slice(-2)}` : `${contact[0]}•••${contact.slice(at)}`;
}

/** Sends a new code, which replaces any earlier one for the same purpose and subject. */
export async function sendCode(
  context: Context,
  { purpose, subject, to, userId, language, clientAddress }: CodeOrder,
): Promise<Outcome<Challenge>> {
  const { db, clock, settings } = context;
  const now = clock.now();
  const resendable = before(now, RESEND_AFTER);
  const [earlier] = await db
    .select()
    .from(codes)
    .where(and(eq(codes.purpose, purpose), eq(codes.subject, subject)));
  if (earlier && earlier.createdAt > resendable)
    return refuseUntil('RATE_LIMITED', after(earlier.createdAt, RESEND_AFTER), now);

  const spent =
    (await spendQuota(context, 'codesPerAddress', clientAddress)) ?? (await spendQuota(context, 'codesPerContact', to));
  if (spent) return spent;

  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = { id, hash: keyedHash(settings.secrets, id + code), triesLeft: TRIES, createdAt: now };
  const stored = await db
    .insert(codes)
    .values({ ...fresh, purpose, subject })
    .onConflictDoUpdate({
      target: [codes.purpose, codes.subject],
      set: fresh,
      setWhere: lte(codes.createdAt, resendable),
    });
  if (stored.rowCount === 0) return refuse('RATE_LIMITED', { retryAfter: RESEND_AFTER / SECOND });

  const channel = to.includes('@') ? 'email' : 'sms';
  const record = (outcome: 'taken' | 'refused') =>
    userId && recordCodeDelivery(db, { userId, purpose, channel, outcome, createdAt: now });
  try {
    await deliver(context, to, codeMessage(language, purpose, code));
  } catch (error) {
    logUndelivered(context, error);
    await record('refused');
    // An outage of the gateway costs the customer neither the code that they already have nor their quota.
    await (earlier ? db.update(codes).set(earlier) : db.delete(codes)).where(eq(codes.id, id));
    await refundQuota(context, 'codesPerContact', to);
    return refuse('CODE_NOT_SENT');
  }
  await record('taken');
  return { id, sentTo: to, resendAfter: RESEND_AFTER / SECOND };
}

/** Uses a code up, and returns its subject. The try is counted first, so guesses sent together gain nothing. */
export async function redeemCode(
  { db, clock, settings }: Context,
  which: { purpose: CodePurpose } & ({ id: string; subject?: string } | { id?: string; subject: string }),
  code: string,
): Promise<Outcome<string>> {
  const [issued] = await db
    .update(codes)
    .set({ triesLeft: sql`${codes.triesLeft} - 1` })
    .where(
      and(
        eq(codes.purpose, which.purpose),
        which.id === undefined ? undefined : eq(codes.id, which.id),
        which.subject === undefined ? undefined : eq(codes.subject, which.subject),
        gt(codes.triesLeft, 0),
        gt(codes.createdAt, before(clock.now(), CODE_LIFETIME)),
      ),
    )
    .returning();
  if (!issued) return refuse('CODE_EXPIRED');
  if (!equalDigests(issued.hash, keyedHash(settings.secrets, issued.id + code))) {
    return issued.triesLeft > 0 ? refuse('CODE_WRONG', { triesLeft: issued.triesLeft }) : refuse('CODE_EXPIRED');
  }
  const { rowCount } = await db.delete(codes).where(eq(codes.id, issued.id));
  return rowCount === 1 ? issued.subject : refuse('CODE_EXPIRED');
}
