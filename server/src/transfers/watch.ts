import { MINUTE, SECOND } from '@kinkeli/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { every } from '../membership/periodic';

/** The network ends a transfer in about 20 seconds. */
export const OVERDUE_AFTER = 5 * MINUTE;
const EXAMPLES = 5;

/** Logs one line for all the rows of `open`, as (id, reference), that no process has logged yet. */
async function warnOnce({ db, log }: Context, message: string, open: SQL): Promise<void> {
  const { rows } = await db.execute<{ reference: string; total: string }>(sql`
    with open (id, reference) as (${open}),
    logged as (select id from logged_warnings where message = ${message}),
    closed as (delete from logged_warnings where id = any(array(table logged except select id from open))),
    fresh as (
      insert into logged_warnings select id, ${message} from (select id from open except table logged) unlogged
      order by id on conflict do nothing returning id
    )
    select reference, (select count(*) from fresh) as total from open
    where id in (table fresh limit ${EXAMPLES})`);
  if (rows[0]) log.warn({ count: Number(rows[0].total), examples: rows.map(({ reference }) => reference) }, message);
}

export const warnOfContradictions = (context: Context): Promise<void> =>
  warnOnce(
    context,
    'contradiction',
    sql`select id::text collate "C", end_to_end_id from contradictions where resolved_at is null`,
  );

export const warnOfOverdue = every(10 * SECOND, 'overdue transfers', (context) => {
  const overdue = sql`created_at <= ${new Date(context.clock.now().getTime() - OVERDUE_AFTER)}`;
  return warnOnce(
    context,
    'transfer long pending',
    sql`select end_to_end_id, end_to_end_id from transfers where due_at is not null and kind = 'payment' and ${overdue}
      union all select id, id from incoming_transfers where due_at is not null and ${overdue}
      union all select id, id from returns where status = 'pending' and ${overdue}`,
  );
});
