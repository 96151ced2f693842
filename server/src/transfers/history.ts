import { addDays, searchWords, startOfLocalDay, type Country } from '@kinkeli/core';
import type { Input, Transfer } from '@kinkeli/core/api';
import { and, desc, eq, gte, like, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { findOwnAccount } from '../accounts/holders';
import type { Database } from '../database/connect';
import { olderThan, ROWS_PER_READ, toPage } from '../database/pages';
import { prepared } from '../database/statements';
import type { Handlers } from '../http/handlers';
import { accounts } from '../store/tables/accounts';
import { transferDirection, transfers } from '../store/tables/transfers';
import { refuse } from '../support/refusal';
import { presentTransfer, shownColumns } from './present';

const RECENT_COUNT = 10;
const inFlight = sql`${transfers.status} in ('initiated', 'pending')`;
const isListed = sql`(not ${transfers.superseded} or ${transfers.correctionId} is not null)`;

/** The ids of an account's newest rows. Its index keeps the two directions apart, so each is read and they are merged. */
function newestIds(account: SQLWrapper | string, count: number, direction?: Transfer['direction'], filter?: SQL): SQL {
  const newest = sql.raw(`order by created_at desc, id desc limit ${count}`);
  const reads = (direction ? [direction] : transferDirection.enumValues).map(
    (side) => sql`(select id, created_at from ${transfers}
      where ${and(eq(transfers.accountId, account), eq(transfers.direction, side), isListed, filter)} ${newest})`,
  );
  return sql`(select id from (${sql.join(reads, sql` union all `)}) lines ${newest})`;
}

const rowsWith = (db: Database, ids: SQL) =>
  db
    .select(shownColumns)
    .from(transfers)
    .where(sql`${transfers.id} = any(array(${ids}))`)
    .orderBy(desc(transfers.createdAt), desc(transfers.id));

const recent = prepared((db) =>
  rowsWith(
    db,
    sql`select shown.id from ${accounts}, lateral (
          ${newestIds(accounts.id, RECENT_COUNT)}
          union all select id from ${transfers} where ${eq(transfers.accountId, accounts.id)} and ${inFlight}
        ) shown where ${eq(accounts.userId, sql.placeholder('userId'))}`,
  ).prepare('recent_transfers'),
);

export const recentTransfers = async (db: Database, userId: string): Promise<Transfer[]> =>
  (await recent(db).execute({ userId })).map(presentTransfer);

function filterOf(
  { cursor, status, from, to, search = '' }: Input<'listTransfers'>,
  country: Country,
): SQL | undefined {
  return and(
    olderThan(transfers, cursor),
    status && (status === 'pending' ? inFlight : eq(transfers.status, status)),
    from ? gte(transfers.createdAt, startOfLocalDay(from, country)) : undefined,
    to ? lt(transfers.createdAt, startOfLocalDay(addDays(to, 1), country)) : undefined,
    ...searchWords(search).map((word) => like(transfers.searchName, `%${word.replace(/[\\%_]/g, '\\$&')}%`)),
  );
}

export const listTransfers: Handlers['listTransfers'] = async ({ db }, { caller, id, input }) => {
  const holder = await findOwnAccount(db, caller.userId, id);
  if (!holder) return refuse('NOT_FOUND');
  const rows = await rowsWith(db, newestIds(id, ROWS_PER_READ, input.direction, filterOf(input, holder.user.country)));
  return toPage(rows, presentTransfer);
};
