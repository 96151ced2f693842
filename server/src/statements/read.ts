import { addDays, startOfLocalDay, type Country } from '@kinkeli/core';
import type { Statement, StatementLine } from '@kinkeli/core/api';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { entries } from '../store/tables/ledger';
import { transfers } from '../store/tables/transfers';

/** Calendar days of a country, both ends included. `from` is not after `to`. */
export interface Period {
  from: string;
  to: string;
  country: Country;
}

/** An account's state after one of its entries. Both are zero before the first. */
type Position = { sequence: number; balance: number };

/**
 * Finds an account's last entry before an instant, by a binary search that fixes one bit of its number at each step.
 * Entries are only nearly in order of time, since processes' clocks differ. These probes do not depend on how many
 * entries there are, so an instant always gives the same cut, and consecutive statements join up whenever they are read.
 */
async function positionAt(db: Database, accountId: string, instant: Date): Promise<Position> {
  const { rows } = await db.execute<{ sequence: number; balance: string }>(sql`
    with recursive search (sequence, balance, step) as (
      select 0, 0::bigint, 1 << 30
      union all
      select coalesce(probe.sequence, search.sequence), coalesce(probe.balance_after, balance), step / 2
      from search left join lateral (
        select sequence, balance_after, created_at from ${entries}
        where account_id = ${accountId} and sequence = search.sequence + step limit 1
      ) probe on probe.created_at < ${instant.toISOString()}
      where step > 0
    )
    select sequence, balance from search where step = 0`);
  return { sequence: Number(rows[0]?.sequence), balance: Number(rows[0]?.balance) };
}

async function readLines(db: Database, accountId: string, first: number, last: number): Promise<StatementLine[]> {
  const rows = await db
    .select({
      bookedAt: entries.createdAt,
      // The journal's other kinds are in the bank's own books.
      kind: sql<StatementLine['kind'] | 'fee'>`${entries.kind}`,
      reference: entries.reference,
      label: transfers.counterpartyName,
      reason: transfers.reason,
      amount: entries.amount,
      balanceAfter: sql`${entries.balanceAfter}`.mapWith(Number),
    })
    .from(entries)
    .leftJoin(transfers, eq(transfers.id, entries.transferId))
    .where(and(eq(entries.accountId, accountId), between(entries.sequence, first, last)))
    .orderBy(entries.sequence);

  // A fee's entry comes right after the one that it is for, with the same time, so no period parts them.
  return rows.flatMap(({ kind, bookedAt, ...row }, index) => {
    if (kind === 'fee') return [];
    const next = rows[index + 1];
    const charged = next?.kind === 'fee' && { fee: -next.amount, balanceAfter: next.balanceAfter };
    return { ...row, kind, bookedAt: bookedAt.toISOString(), fee: 0, ...charged };
  });
}

/** What the journal holds for an account over a period, oldest first. With `maxLines`, null if there are more. */
export function readStatement(db: Database, accountId: string, period: Period): Promise<Statement>;
export function readStatement(
  db: Database,
  accountId: string,
  period: Period,
  maxLines: number,
): Promise<Statement | null>;
export async function readStatement(
  db: Database,
  accountId: string,
  { from, to, country }: Period,
  maxLines = Infinity,
): Promise<Statement | null> {
  // In this order, an entry that commits in between cannot put the end before the start.
  const start = await positionAt(db, accountId, startOfLocalDay(from, country));
  const end = await positionAt(db, accountId, startOfLocalDay(addDays(to, 1), country));
  // A line is one entry, or two with its fee.
  if (end.sequence - start.sequence > 2 * maxLines) return null;
  const lines = await readLines(db, accountId, start.sequence + 1, end.sequence);
  if (lines.length > maxLines) return null;
  return { from, to, openingBalance: start.balance, lines, closingBalance: end.balance };
}
