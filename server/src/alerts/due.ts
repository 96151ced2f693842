import { canRead } from '@kinkeli/core';
import { and, eq, gte, isNotNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { columnsOf } from '../database/columns';
import { INDEX_PLANS_ONLY, inTransaction, type Database } from '../database/connect';
import { MESSAGE_LIFETIME, queueMessages, type OutgoingMessage } from '../messaging/outbox';
import { sendQueuedSms } from '../messaging/sending';
import { saveReceipts } from '../notifications/receipts';
import { alertOptOuts, notificationReceipts, pendingAlerts } from '../store/tables/alerts';
import { users } from '../store/tables/identity';
import { notifications } from '../store/tables/notifications';
import { before } from '../support/time';
import { applyCaps } from './caps';
import { alertText, moreNewsText } from './wording';

/** Each row stands for a whole batch of payments. */
const ROWS_AT_ONCE = 50;

type Pending = typeof pendingAlerts.$inferSelect;

function takeDue(tx: Database, now: Date): Promise<Pending[]> {
  const { dueAt, id } = pendingAlerts;
  const due = tx
    .select({ dueAt, id })
    .from(pendingAlerts)
    .where(lte(dueAt, now))
    .orderBy(dueAt)
    .limit(ROWS_AT_ONCE)
    .for('update', { skipLocked: true });
  return tx
    .delete(pendingAlerts)
    .where(sql`(${dueAt}, ${id}) in (with due as materialized ${due} select * from due)`)
    .returning();
}

/** The notifications that are still recent, of customers who have signed in at least once. */
function readCandidates(tx: Database, pending: Pending[], now: Date) {
  const userIds = sql.param(pending.flatMap((row) => row.userIds));
  const sequences = sql.param(pending.flatMap((row) => row.sequences));
  const { userId, sequence, createdAt } = notifications;
  const receipts = tx
    .select({ appVersion: notificationReceipts.appVersion })
    .from(notificationReceipts)
    .where(and(eq(notificationReceipts.userId, userId), gte(notificationReceipts.sequence, sequence)));
  return tx
    .select({
      news: columnsOf(notifications, ['type', 'event', 'amount', 'createdAt', 'read']),
      user: columnsOf(users, ['id', 'phone', 'language', 'country', 'blockedAt']),
      optedOut: sql<boolean>`${alertOptOuts.userId} is not null`,
      takenBy: sql<string[]>`array(${receipts})`,
    })
    .from(sql`unnest(${userIds}::uuid[], ${sequences}::integer[]) as due(user_id, sequence)`)
    .innerJoin(notifications, sql`(${userId}, ${sequence}) = (due.user_id, due.sequence)`)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(alertOptOuts, eq(alertOptOuts.userId, userId))
    .where(and(gte(createdAt, before(now, MESSAGE_LIFETIME)), isNotNull(users.pinHash)))
    .orderBy(sequence);
}

function needsSms({ news, user, optedOut, takenBy }: Awaited<ReturnType<typeof readCandidates>>[number]): boolean {
  // The app that took a security notice may be a thief's.
  if (news.type === 'security') return true;
  // So may the phone of a customer who has had their access blocked.
  if (optedOut || user.blockedAt) return false;
  return !news.read && !takenBy.some((version) => canRead(version, news));
}

async function compose({ settings }: Context, tx: Database, pending: Pending[], now: Date): Promise<OutgoingMessage[]> {
  const alerts = (await readCandidates(tx, pending, now)).filter(needsSms).flatMap(({ news, user }) => {
    const text = alertText(news, user, settings.bank.supportPhone);
    return text ? { news, user, text } : [];
  });
  const verdicts = alerts.length > 0 ? await applyCaps(tx, alerts, now) : [];
  return alerts.flatMap(({ news, user, text }, index) =>
    verdicts[index] === 'drop'
      ? []
      : {
          to: user.phone,
          text: verdicts[index] === 'summarise' ? moreNewsText(news, user) : text,
          rank: news.type === 'security' ? 'essential' : 'alert',
          at: news.createdAt,
        },
  );
}

/** Decides which due notifications go by SMS. One commit takes them and fills the outbox, so each is decided once. */
export async function queueAlerts(context: Context): Promise<void> {
  const { pool, clock, tasks, stopping } = context;
  for (let more = true; more && !stopping.aborted;) {
    await saveReceipts(context);
    const now = clock.now();
    const { taken, queued } = await inTransaction(
      pool,
      async (tx) => {
        const pending = await takeDue(tx, now);
        const messages = pending.length > 0 ? await compose(context, tx, pending, now) : [];
        await queueMessages(tx, messages);
        return { taken: pending.length, queued: messages.length };
      },
      { settings: INDEX_PLANS_ONLY },
    );
    if (queued > 0) tasks.run('sendQueuedSms', sendQueuedSms(context));
    more = taken === ROWS_AT_ONCE;
  }
}
