import { COUNTRIES, utcOffset } from '@kinkeli/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Pool } from 'pg';
import type { Context } from '../context';
import { INDEX_PLANS_ONLY, inSnapshot, inTransaction } from '../database/connect';
import type { EntryRow } from '../store/tables/ledger';
import { numberBatches } from './batches';

const TOTALS_LOCK = 970;
const BATCHES_PER_STEP = 2000;

const offsets = COUNTRIES.map((country) => `when '${country}' then interval '${utcOffset(country)} ms'`);

/** `localDay` of an entry, in SQL. */
export const entryDay = sql.raw(`((created_at at time zone 'UTC') + case country ${offsets.join(' ')} end)::date`);

export const summedUpTo = sql`(select coalesce(max(last_position), 0) from day_totals)`;

/** Rows in the shape of `day_totals`. OFFSET 0 makes it look up each batch, however stale the statistics are. */
const totalsOf = (batches: SQL) => sql`
  select ${entryDay} as day, country, book, kind, count(*) as lines,
    sum(greatest(-amount, 0)) as debits, sum(greatest(amount, 0)) as credits, max(position) as last_position
  from (${batches}) batches, lateral (select * from entries where batch = batches.batch offset 0) entries
  group by 1, 2, 3, 4`;

/** Adds the batches that have committed to the totals. It goes by position, so a late commit still reaches its day. */
export async function totalJournal({ pool, stopping }: Pick<Context, 'pool' | 'stopping'>): Promise<void> {
  const next = sql`select * from feed_batches where position > ${summedUpTo} order by position limit ${BATCHES_PER_STEP}`;
  while (!stopping.aborted) {
    await numberBatches(pool, BATCHES_PER_STEP);
    const { rowCount } = await inTransaction(
      pool,
      async (tx) => {
        await tx.execute(sql`select pg_advisory_xact_lock(${TOTALS_LOCK})`);
        return tx.execute(sql`
          insert into day_totals as totals ${totalsOf(next)}
          on conflict (day, country, book, kind) do update set lines = totals.lines + excluded.lines,
            debits = totals.debits + excluded.debits, credits = totals.credits + excluded.credits,
            last_position = excluded.last_position`);
      },
      { settings: INDEX_PLANS_ONLY },
    );
    if (!rowCount) return;
  }
}

/** One kind of entry in one book. `before` is the net of all earlier days, and the rest is of the day itself. */
export interface DayTotal extends Pick<EntryRow, 'country' | 'book' | 'kind'> {
  before: number;
  lines: number;
  debits: number;
  credits: number;
}

/** For each country's own calendar day. Of the journal, it reads only the batches that have not been summed yet. */
export async function readDayTotals(pool: Pool, day: string): Promise<DayTotal[]> {
  const unsummed = sql`select * from feed_batches where position > ${summedUpTo}
    union all select * from feed_batches where position is null`;
  // As JSON, sums arrive as numbers.
  const query = sql`
    select to_json(total) as total from (
      select country, book, kind, coalesce(sum(credits - debits) filter (where day < ${day}), 0) as before,
        coalesce(sum(lines) filter (where day = ${day}), 0) as lines,
        coalesce(sum(debits) filter (where day = ${day}), 0) as debits,
        coalesce(sum(credits) filter (where day = ${day}), 0) as credits
      from (select * from day_totals union all ${totalsOf(unsummed)}) totals
      where day <= ${day} group by 1, 2, 3
    ) total order by country, book, kind`;
  const { rows } = await inSnapshot(pool, (tx) => tx.execute<{ total: DayTotal }>(query), INDEX_PLANS_ONLY);
  return rows.map(({ total }) => total);
}
