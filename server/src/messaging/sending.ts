import { MINUTE } from '@kinkeli/core';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { outbox, type OutboxRow } from '../store/tables/outbox';
import { batched } from '../support/batched';
import { oncePer } from '../support/once-per';
import { after } from '../support/time';
import { CeilingReached, codeOf, wasUnanswered } from './failures';
import { MESSAGE_LIFETIME } from './outbox';
import { sendSms } from './sms';

/** Few, so that a backlog leaves the gateway free for the codes that customers are waiting for. */
const SENT_AT_ONCE = 10;
/** Longer than any try lasts, so no other process takes a message that is being sent. */
const RETRY_AFTER = MINUTE;
/** The ages at which a security notice is sent again if a try got no answer. Few, since each may be a duplicate. */
const REPEAT_AGES = [5 * MINUTE, 30 * MINUTE];

function claim({ db, clock }: Context, channel: OutboxRow['channel']): Promise<OutboxRow[]> {
  const now = clock.now();
  const due = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.channel, channel), lte(outbox.dueAt, now)))
    .orderBy(outbox.rank, outbox.dueAt)
    .limit(SENT_AT_ONCE)
    .for('update', { skipLocked: true });
  return db
    .update(outbox)
    .set({ dueAt: after(now, RETRY_AFTER) })
    .where(sql`${outbox.id} = any(array(${due}))`)
    .returning();
}

interface Attempt {
  id: string;
  outcome: 'sent' | 'dropped' | 'expired' | 'given_up' | 'refused' | 'unanswered';
  cause?: unknown;
}

const nextRepeat = ({ expiresAt }: OutboxRow, now: Date): Date | undefined =>
  REPEAT_AGES.map((age) => after(expiresAt, age - MESSAGE_LIFETIME)).find((time) => time > now);

async function attempt(context: Context, message: OutboxRow): Promise<Attempt> {
  const { id, channel, rank, to, subject, text } = message;
  if (message.expiresAt < context.clock.now()) return { id, outcome: 'expired', cause: 'EXPIRED' };
  try {
    await (channel === 'sms' ? sendSms(context, { to, text }, rank) : context.mail.send({ to, subject, text }));
    return { id, outcome: 'sent' };
  } catch (error) {
    const cause = codeOf(error);
    if (error instanceof CeilingReached && rank === 'alert') return { id, outcome: 'dropped' };
    if (!wasUnanswered(error)) return { id, outcome: 'refused', cause };
    const dueAt = rank === 'essential' && nextRepeat(message, context.clock.now());
    if (!dueAt) return { id, outcome: 'given_up', cause };
    await context.db.update(outbox).set({ dueAt }).where(eq(outbox.id, id));
    return { id, outcome: 'unanswered', cause };
  }
}

async function sendQueued(context: Context, channel: OutboxRow['channel']): Promise<void> {
  const { db, log, stopping } = context;
  for (;;) {
    const attempts = await Promise.all((await claim(context, channel)).map((message) => attempt(context, message)));
    const ended = (...outcomes: Attempt['outcome'][]) =>
      attempts.filter(({ outcome }) => outcomes.includes(outcome)).map(({ id }) => id);

    const over = ended('sent', 'dropped', 'expired', 'given_up');
    if (over.length > 0) await db.delete(outbox).where(inArray(outbox.id, over));

    const count = attempts.length - ended('sent', 'dropped').length;
    const cause = attempts.find((one) => one.cause !== undefined)?.cause;
    if (count > 0) log.warn({ channel, count, cause }, 'queued messages not delivered');
    // While the gateway refuses everything, the rest waits for the worker's next round.
    if (attempts.length < SENT_AT_ONCE || over.length === 0 || stopping.aborted) return;
  }
}

/** A process makes one pass over a channel at a time. Calls that come during a pass share the next one. */
function senderFor(channel: OutboxRow['channel']): (context: Context) => Promise<void> {
  const passes = oncePer((context: Context) =>
    batched((calls: void[]) => sendQueued(context, channel).then(() => calls), { inFlight: 1 }),
  );
  return (context) => passes(context)();
}

// Two jobs, so that one gateway's outage does not hold up the other's messages.
export const sendQueuedSms = senderFor('sms');
export const sendQueuedMail = senderFor('mail');

/** Sends what a commit has just queued, without waiting for the worker's next round. */
export function sendQueuedSoon(context: Context): void {
  context.tasks.run('sendQueuedSms', sendQueuedSms(context));
  context.tasks.run('sendQueuedMail', sendQueuedMail(context));
}
