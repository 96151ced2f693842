import { CODE_LENGTH, CODE_LIFETIME, SECOND, type Language } from '@kinkeli/core';
import type { Challenge } from '@kinkeli/core/api';
import { and, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { codes, type CodeRow } from '../store/tables/identity';
import { equalDigests, keyedHash } from '../support/crypto';
import { refuse, refuseUntil, type Outcome } from '../support/refusal';
import { isShareFull, withinShare } from '../support/shares';
import { before } from '../support/time';
import { channelOf, deliverCode, imitateDelivery, type DeliveryOutcome } from './code-deliveries';
import { contactWait, countAgainstContact, refundAskersQuota, spendAskersQuota, type CodeRequest } from './code-limits';
import { codeMessage } from './messages';

const RESEND_AFTER = 60 * SECOND;
const TRIES = 5;

type CodeSubject = Pick<CodeRow, 'purpose' | 'subject'>;

interface CodeOrder extends CodeRequest, CodeSubject {
  language: Language;
}

export function maskContact(contact: string): string {
  const at = contact.indexOf('@');
  return at < 0 ? `${contact.slice(0, 4)} ••• ${contact.slice(-2)}` : `${contact[0]}•••${contact.slice(at)}`;
}

const gatewayOf = (contact: string) => (channelOf(contact) === 'sms' ? 'sms' : 'mail');

const issuedFor = ({ purpose, subject }: CodeSubject) => and(eq(codes.purpose, purpose), eq(codes.subject, subject));

const resendTime = (latest: CodeRow | undefined, waitEnds: number) =>
  new Date(Math.max(latest ? latest.createdAt.getTime() + RESEND_AFTER : 0, waitEnds));

const challengeOf = (code: CodeRow, sentTo: string, waitEnds: number, now: Date): Challenge => ({
  id: code.id,
  sentTo,
  resendAfter: Math.max(0, Math.ceil((resendTime(code, waitEnds).getTime() - now.getTime()) / SECOND)),
});

/** Sends a code that is already stored, so that it works as soon as it arrives, whenever the gateway answers. */
async function dispatch(context: Context, order: CodeOrder, row: CodeRow, code: string): Promise<Outcome<Challenge>> {
  const { db, clock } = context;
  const { purpose, to, userId, language } = order;
  const outcome = await withinShare<DeliveryOutcome>(
    context,
    gatewayOf(to),
    () =>
      userId
        ? deliverCode(context, { userId, purpose, to }, codeMessage(language, purpose, code))
        : imitateDelivery(context, to),
    () => 'failed',
  );

  // Before sign-in, saying that the gateway refused this one address would show that it is a customer's.
  if (outcome === 'failed' || (outcome === 'refused' && purpose !== 'sign_in')) {
    // An outage costs no quota. A code that was guessed at meanwhile does, or guesses would be free.
    const { rowCount } = await db.delete(codes).where(and(eq(codes.id, row.id), eq(codes.triesLeft, TRIES)));
    await (rowCount === 1 ? refundAskersQuota(context, order) : countAgainstContact(context, order));
    return refuse('CODE_NOT_SENT');
  }
  // With no answer from the gateway, the last code to have arrived may be this one or an earlier one.
  if (outcome !== 'unanswered') await db.delete(codes).where(and(issuedFor(order), lt(codes.number, row.number)));
  return challengeOf(row, to, await countAgainstContact(context, order), clock.now());
}

/** Sends a new code in place of any earlier one. If it is too soon for that, gives the challenge of the live one. */
export async function sendCode(context: Context, order: CodeOrder): Promise<Outcome<Challenge>> {
  const { db, clock, settings } = context;
  const { purpose, subject, to } = order;
  const now = clock.now();
  const [[latest], waitEnds] = await Promise.all([
    db.select().from(codes).where(issuedFor(order)).orderBy(desc(codes.number)).limit(1),
    contactWait(context, order),
  ]);
  if (resendTime(latest, waitEnds) > now) {
    const isLive = latest && latest.triesLeft > 0 && latest.createdAt > before(now, CODE_LIFETIME);
    return isLive
      ? challengeOf(latest, to, waitEnds, now)
      : refuseUntil('RATE_LIMITED', resendTime(latest, waitEnds), now);
  }
  // Everybody asks again during an outage, so this refusal comes before any write.
  if (isShareFull(context, gatewayOf(to))) return refuse('CODE_NOT_SENT');
  const spent = await spendAskersQuota(context, order);
  if (spent) return spent;

  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hash = keyedHash(settings.secrets, id + code);
  const row = { id, purpose, subject, number: (latest?.number ?? 0) + 1, hash, triesLeft: TRIES, createdAt: now };
  const { rowCount } = await db.insert(codes).values(row).onConflictDoNothing();
  if (rowCount === 1) return dispatch(context, order, row, code);

  // Another call took that number first, and its code is now the live one.
  await refundAskersQuota(context, order);
  return sendCode(context, order);
}

/** The contact that a sign-in's challenge went to. */
export async function contactChallenged(db: Database, challengeId: string): Promise<string | undefined> {
  const [code] = await db
    .select()
    .from(codes)
    .where(and(eq(codes.id, challengeId), eq(codes.purpose, 'sign_in')));
  return code?.subject;
}

/** Uses a code up. The try is counted first, so guesses sent together gain nothing. */
export async function redeemCode(
  { db, clock, settings }: Pick<Context, 'db' | 'clock' | 'settings'>,
  subject: CodeSubject,
  code: string,
): Promise<Outcome<null>> {
  const live = await db
    .update(codes)
    .set({ triesLeft: sql`${codes.triesLeft} - 1` })
    .where(and(issuedFor(subject), gt(codes.triesLeft, 0), gt(codes.createdAt, before(clock.now(), CODE_LIFETIME))))
    .returning();
  const right = live.find(({ id, hash }) => equalDigests(hash, keyedHash(settings.secrets, id + code)));
  if (!right) {
    const triesLeft = Math.max(0, ...live.map((row) => row.triesLeft));
    return triesLeft > 0 ? refuse('CODE_WRONG', { triesLeft }) : refuse('CODE_EXPIRED');
  }
  const ids = live.map(({ id }) => id);
  const used = await db.delete(codes).where(inArray(codes.id, ids)).returning();
  return used.some(({ id }) => id === right.id) ? null : refuse('CODE_EXPIRED');
}
