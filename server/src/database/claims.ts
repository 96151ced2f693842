import { SECOND } from '@kinkeli/core';
import { and, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { within } from '../support/time';

const CLAIM_SIZE = 200;
const SMALLEST_CLAIM = 5;

/**
 * The condition of an UPDATE that claims some due rows by moving their due time on.
 * Other processes skip those rows, and if this one dies they fall due again.
 */
export const someDue = (id: PgColumn, dueAt: PgColumn, now: Date, condition?: SQL, size = CLAIM_SIZE): SQL =>
  sql`${id} = any(array(
    select ${id} from ${id.table} where ${and(lte(dueAt, now), condition)}
    order by ${dueAt} limit ${size} for no key update skip locked))`;

/** Claims rows and works on them until none is due. One that fails stops no other, and its error is thrown last. */
export async function workThrough<Row>(
  stopping: AbortSignal,
  claim: () => Promise<Row[]>,
  work: (row: Row) => Promise<unknown>,
  fullClaim = CLAIM_SIZE,
): Promise<void> {
  const failures: unknown[] = [];
  let rows: Row[];
  do {
    rows = await claim();
    await Promise.all(rows.map((row) => work(row).catch((error: unknown) => failures.push(error))));
  } while (rows.length >= fullClaim && !stopping.aborted);
  if (failures.length > 0) throw failures[0];
}

interface Lanes<Row> {
  due(): Promise<{ lane: string }[]>;
  claim(lane: string, size: number): Promise<Row[]>;
  work(row: Row): Promise<unknown>;
}

/**
 * Works through each lane by itself, so that a slow one holds up no other. The lanes at work share one claim's size
 * between them. While any is at work, it looks each second for others that have fallen due.
 */
export async function workInLanes<Row>(stopping: AbortSignal, { due, claim, work }: Lanes<Row>): Promise<void> {
  const busy = new Set<string>();
  const failures: unknown[] = [];
  const keepFailure = (error: unknown) => void failures.push(error);
  const share = () => Math.max(SMALLEST_CLAIM, Math.floor(CLAIM_SIZE / busy.size));
  const drain = (lane: string) =>
    workThrough(stopping, () => claim(lane, share()), work, SMALLEST_CLAIM)
      .catch(keepFailure)
      .finally(() => busy.delete(lane));

  let drained: Promise<unknown> = Promise.resolve();
  do {
    const lanes = (await due().catch(keepFailure)) ?? [];
    const idle = lanes.map(({ lane }) => lane).filter((lane) => !busy.has(lane));
    for (const lane of idle) busy.add(lane);
    drained = Promise.all([drained, ...idle.map(drain)]);
    await within(SECOND, drained).catch(() => {});
  } while (busy.size > 0 && !stopping.aborted);
  await drained;
  if (failures.length > 0) throw failures[0];
}
