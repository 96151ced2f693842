import { and, count, desc, eq, gte, inArray, lte, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import type { NoticeKind } from '../../gateways/messages/notices';
import { notices } from '../../store/tables/notices';
import { earlyCallbacks } from '../../store/tables/transfers';
import { reportedOutcome } from '../../transfers/final-status';
import type { Line } from '../terminal';
import type { List, Window } from './list';

async function unmatchedCallbacks(db: Database, { from, until }: Window): Promise<Line[]> {
  const rows = await db
    .select()
    .from(earlyCallbacks)
    .where(
      and(gte(earlyCallbacks.createdAt, from), lte(earlyCallbacks.createdAt, until), not(earlyCallbacks.endedTransfer)),
    )
    .orderBy(earlyCallbacks.createdAt);
  return rows.map(({ createdAt, endToEndId, message }) => ({
    'Received (UTC)': createdAt,
    Reference: endToEndId,
    'The network says': reportedOutcome(message),
  }));
}

/** Those that say the same of the same thing, such as each refusal of a status question, make one line. Newest first. */
function kept(db: Database, { from }: Window, which: SQL | undefined): Promise<Line[]> {
  const { kind, path, reference, summary, receivedAt } = notices;
  const last = sql`max(${receivedAt})`.mapWith(receivedAt);
  return db
    .select({ 'Received (UTC)': last, Times: count(), Path: path, Reference: reference, Says: summary })
    .from(notices)
    .where(and(gte(receivedAt, from), which))
    .groupBy(kind, path, reference, summary)
    .orderBy(desc(last));
}

/** A message about a transfer failed, and that transfer has ended all the same. */
const overtaken = sql`(${eq(notices.kind, 'failure')} and coalesce(
  (select bool_and(due_at is null) from transfers where end_to_end_id = ${notices.reference} and over_network),
  (select due_at is null from incoming_transfers where id = ${notices.reference}), false))`;

const needsNobody = sql`(${notices.routine} or ${overtaken})`;

export async function noticeLists(db: Database, window: Window): Promise<List[]> {
  const open = async (title: string, ...kinds: NoticeKind[]): Promise<List> => ({
    title,
    lines: await kept(db, window, and(inArray(notices.kind, kinds), not(needsNobody))),
    needs: 'acknowledgement',
  });
  return [
    {
      title: 'Callbacks that match no finished transfer',
      lines: await unmatchedCallbacks(db, window),
      needs: 'acknowledgement',
    },
    await open('Callbacks that could not be read or applied', 'unreadable', 'unapplied'),
    await open('Messages that the network refused or lost', 'failure'),
    await open('Recalls and claims', 'recall', 'claim'),
    await open('Warnings and the guarantee', 'warning', 'guarantee'),
    {
      title: 'Notices, balances, reports and invoices',
      lines: await kept(db, window, needsNobody),
      needs: 'nothing',
      long: true,
    },
  ];
}
