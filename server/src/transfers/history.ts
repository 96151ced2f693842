import { addDays, searchWords, startOfLocalDay, type Country } from '@kinkeli/core';
import type { Input, Transfer } from '@kinkeli/core/api';
import { and, desc, eq, gte, like, lt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { findOwnAccount } from '../accounts/holders';
import type { Database } from '../database/connect';
import { olderThan, ROWS_PER_READ, toPage } from '../database/pages';
import { prepared } from '../database/statements';
import type { Handlers } from '../http/handlers';
import { accounts } from '../store/tables/accounts';
import { shortWordsOf, transferDirection, transfers } from '../store/tables/transfers';
import { refuse } from '../support/refusal';
import { presentTransfer, shownColumns } from './present';

const RECENT_COUNT = 10;
const inFlight = sql`${transfers.status} in ('initiated', 'pending')`;
const isListed = sql`(not ${transfers.superseded} or ${transfers.correctionId} is not null)`;

const LONGEST_SHORT_WORD = 2;

const hasWord = (word: string, indexed: boolean): SQL =>
  indexed && [...word].length <= LONGEST_SHORT_WORD
    ? sql`${shortWordsOf(transfers.searchName)} @> array[${word}]`
    : like(transfers.searchName, `%${word.replace(/[\\%_]/g, '\\$&')}%`);

/**
 * The ids of an account's newest rows. Its index keeps them in four parts, by direction and by whether they are
 * indexed for search, so each part is read and they are merged.
 */
export function newestIds(
  account: SQLWrapper | string,
  count: number,
  { direction, words = [], filter }: { direction?: Transfer['direction']; words?: string[]; filter?: SQL } = {},
): SQL {
  const reads = (direction ? [direction] : transferDirection.enumValues).flatMap((side) =>
    [true, false].map((indexed) => {
      const part = and(eq(transfers.direction, side), indexed ? transfers.searchIndexed : not(transfers.searchIndexed));
      return sql`(select id, created_at from ${transfers}
        where ${and(eq(transfers.accountId, account), part, filter, ...words.map((word) => hasWord(word, indexed)))}
        order by created_at desc fetch first ${sql.raw(String(count))} rows with ties)`;
    }),
  );
  const newest = sql.raw(`order by created_at desc, id desc limit ${count}`);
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
          ${newestIds(accounts.id, RECENT_COUNT, { filter: isListed })}
          union all select id from ${transfers} where ${eq(transfers.accountId, accounts.id)} and ${inFlight}
        ) shown where ${eq(accounts.userId, sql.placeholder('userId'))}`,
  ).prepare('recent_transfers'),
);

export const recentTransfers = async (db: Database, userId: string): Promise<Transfer[]> =>
  (await recent(db).execute({ userId })).map(presentTransfer);

function filterOf({ cursor, status, from, to }: Input<'listTransfers'>, country: Country): SQL | undefined {
  return and(
    olderThan(transfers, cursor),
    status && (status === 'pending' ? inFlight : eq(transfers.status, status)),
    from ? gte(transfers.createdAt, startOfLocalDay(from, country)) : undefined,
    to ? lt(transfers.createdAt, startOfLocalDay(addDays(to, 1), country)) : undefined,
    isListed,
  );
}

export const listTransfers: Handlers['listTransfers'] = async ({ db }, { caller, id, input }) => {
  const holder = await findOwnAccount(db, caller.userId, id);
  if (!holder) return refuse('NOT_FOUND');
  const { direction, search = '' } = input;
  const wanted = { direction, words: searchWords(search), filter: filterOf(input, holder.user.country) };
  const rows = await rowsWith(db, newestIds(id, ROWS_PER_READ, wanted));
  return toPage(rows, presentTransfer);
};
