import { and, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const CLAIM_SIZE = 200;

/**
 * The condition of an UPDATE that claims some due rows by moving their due time on.
 * Other processes skip those rows, and if this one dies they fall due again.
 */
export const someDue = (id: PgColumn, dueAt: PgColumn, now: Date, condition?: SQL): SQL =>
  sql`${id} = any(array(
    select ${id} from ${id.table} where ${and(lte(dueAt, now), condition)}
    order by ${dueAt} limit ${CLAIM_SIZE} for no key update skip locked))`;

/** Claims rows and works on them until none is due. One that fails stops no other, and its error is thrown last. */
export async function workThrough<Row>(
  stopping: AbortSignal,
  claim: () => Promise<Row[]>,
  work: (row: Row) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  let rows: Row[];
  do {
    rows = await claim();
    await Promise.all(rows.map((row) => work(row).catch((error: unknown) => failures.push(error))));
  } while (rows.length === CLAIM_SIZE && !stopping.aborted);
  if (failures.length > 0) throw failures[0];
}
