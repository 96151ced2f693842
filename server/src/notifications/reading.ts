import { PAGE_SIZE, unknownTo } from '@kinkeli/core';
import type { Notification } from '@kinkeli/core/api';
import { and, asc, between, count, desc, eq, not, sql, sum } from 'drizzle-orm';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { keyedReader } from '../database/loaders';
import { ROWS_PER_READ } from '../database/pages';
import { isAnyOf, prepared } from '../database/statements';
import type { Caller } from '../http/handlers';
import { accounts } from '../store/tables/accounts';
import { mayNotCount, notifications } from '../store/tables/notifications';

/** The device that asks, as the values of this file's placeholders. */
export const readerOf = ({ userId, deviceId }: Caller, version: string) => ({
  userId,
  deviceId,
  unknownTypes: unknownTo(version, 'type'),
  unknownEvents: unknownTo(version, 'event'),
});

type Reader = ReturnType<typeof readerOf>;

export const inRange = and(
  eq(notifications.userId, sql.placeholder('userId')),
  between(notifications.sequence, sql.placeholder('from'), sql.placeholder('to')),
);

export const isUnknown = sql`(${notifications.type}::text = any(${sql.placeholder('unknownTypes')})
  or coalesce(${notifications.event}::text, '') = any(${sql.placeholder('unknownEvents')}))`;

/** A device's own sign-in or change of PIN is no news to it, and stays unread for the others. */
const isOwnAct = sql`(${notifications.type} = 'security' and ${notifications.payloadId} = ${sql.placeholder('deviceId')})`;

const shownColumns = {
  ...columnsOf(notifications, [
    'userId',
    'sequence',
    'type',
    'event',
    'payloadId',
    'name',
    'amount',
    'accountId',
    'transferId',
    'createdAt',
  ]),
  read: sql<boolean>`${notifications.read} or ${isOwnAct}`,
};

function rangeReader(name: string, order: typeof asc, limit: number) {
  const statement = prepared((db) =>
    db
      .select(shownColumns)
      .from(notifications)
      .where(and(inRange, not(isUnknown)))
      .orderBy(order(notifications.sequence))
      .limit(limit)
      .prepare(name),
  );
  return async (db: Database, reader: Reader, from: number, to: number): Promise<Notification[]> => {
    const rows = from <= to ? await statement(db).execute({ ...reader, from, to }) : [];
    return rows.map((row) => ({ ...row, id: String(row.sequence), createdAt: row.createdAt.toISOString() }));
  };
}

export const readOldest = rangeReader('oldest_notifications', asc, PAGE_SIZE);
export const readNewest = rangeReader('newest_notifications', desc, ROWS_PER_READ);

const uncounted = prepared((db) =>
  db
    .select({ total: count() })
    .from(notifications)
    .where(and(inRange, mayNotCount, sql`(${isUnknown} or ${isOwnAct})`))
    .prepare('uncounted_notifications'),
);

/** The customer's unread count, less what this device could never clear or has no need to. */
export async function unreadFor(
  db: Database,
  reader: Reader,
  { sequence, unread }: { sequence: number; unread: number },
): Promise<number> {
  if (unread === 0) return 0;
  const [left] = await uncounted(db).execute({ ...reader, from: 1, to: sequence });
  return unread - (left?.total ?? 0);
}

/** The sum of a customer's accounts' versions, which grows with each change to any of them. */
export const readAccountsVersion = keyedReader(
  (db) =>
    db
      .select({ userId: accounts.userId, version: sum(accounts.version).mapWith(Number) })
      .from(accounts)
      .where(isAnyOf(accounts.userId, 'keys'))
      .groupBy(accounts.userId),
  ({ userId }) => userId,
);
