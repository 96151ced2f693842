import { MINUTE } from '@kinkeli/core';
import { and, desc, eq, ne, notInArray } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { CeilingReached, codeOf, wasUnanswered } from '../messaging/failures';
import { hasRoomForCode, sendSms } from '../messaging/sms';
import { codeDeliveries, type CodeDeliveryRow } from '../store/tables/identity';
import { before } from '../support/time';
import type { CodePurpose, Message } from './messages';

export type DeliveryOutcome = CodeDeliveryRow['outcome'];

const KEPT = 10;
/** How long a gateway's last failure is taken for an outage, if no code has been sent since. */
const OUTAGE_BELIEVED = 5 * MINUTE;
/** The SMS gateway's and nodemailer's refusals of one address, as against failures of the service. */
const ADDRESS_REFUSED: unknown[] = ['HTTP_400', 'HTTP_422', 'EENVELOPE'];

export const channelOf = (contact: string) => (contact.includes('@') ? 'email' : 'sms');

/** A customer's last codes, newest first, for the operator who is asked why one did not arrive. */
export const lastCodeDeliveries = (db: Database, userId: string): Promise<CodeDeliveryRow[]> =>
  db.select().from(codeDeliveries).where(eq(codeDeliveries.userId, userId)).orderBy(desc(codeDeliveries.id));

async function forgetOlderDeliveries(db: Database, userId: string): Promise<void> {
  const { id } = codeDeliveries;
  const theirs = eq(codeDeliveries.userId, userId);
  const latest = db.select({ id }).from(codeDeliveries).where(theirs).orderBy(desc(id)).limit(KEPT);
  await db.delete(codeDeliveries).where(and(theirs, notInArray(id, latest)));
}

async function handToGateway(context: Context, to: string, message: Message): Promise<DeliveryOutcome> {
  try {
    await (channelOf(to) === 'sms'
      ? sendSms(context, { to, text: message.text }, 'essential')
      : context.mail.send({ to, ...message }));
    return 'taken';
  } catch (error) {
    const cause = codeOf(error);
    const outcome = wasUnanswered(error) ? 'unanswered' : ADDRESS_REFUSED.includes(cause) ? 'refused' : 'failed';
    if (!(error instanceof CeilingReached)) context.log.error({ cause, outcome }, 'message not delivered');
    return outcome;
  }
}

export async function deliverCode(
  context: Context,
  { userId, purpose, to }: { userId: string; purpose: CodePurpose; to: string },
  message: Message,
): Promise<DeliveryOutcome> {
  const { db, clock, tasks } = context;
  const started = performance.now();
  const outcome = await handToGateway(context, to, message);
  const milliseconds = Math.round(performance.now() - started);
  await db
    .insert(codeDeliveries)
    .values({ userId, purpose, channel: channelOf(to), outcome, milliseconds, createdAt: clock.now() });
  tasks.run('forgetOlderDeliveries', forgetOlderDeliveries(db, userId));
  return outcome;
}

/** Sends nothing, but takes as long and ends as real deliveries now do, so that nobody learns who is a customer. */
export async function imitateDelivery(context: Context, to: string): Promise<DeliveryOutcome> {
  const channel = channelOf(to);
  const [hasRoom, recent] = await Promise.all([
    channel !== 'sms' || hasRoomForCode(context),
    context.db
      .select()
      .from(codeDeliveries)
      .where(and(eq(codeDeliveries.channel, channel), ne(codeDeliveries.outcome, 'refused')))
      .orderBy(desc(codeDeliveries.id))
      .limit(KEPT),
  ]);
  if (!hasRoom) return 'failed';

  const [last] = recent;
  const outcome = last && last.createdAt > before(context.clock.now(), OUTAGE_BELIEVED) ? last.outcome : 'taken';
  const alike = recent.filter((delivery) => delivery.outcome === outcome);
  if (alike.length > 0) await sleep(alike[randomInt(alike.length)]?.milliseconds);
  return outcome;
}
