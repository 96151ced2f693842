import { sql, type SQL } from 'drizzle-orm';
import type { Pool } from 'pg';
import { inSnapshot, WHOLE_TABLE_PLANS } from '../database/connect';
import { RESTORE_JUMP } from '../store/restores';
import { transferHasSettled } from '../store/tables/transfers';
import { entryDay, summedUpTo } from './totals';

const live = sql`status in ('initiated', 'pending', 'settled')`;

/** Each query lists the ids that break its rule. */
const INVARIANTS: Record<string, SQL> = {
  'the entries of a movement sum to zero in each country': sql`
    select movement_id from entries group by movement_id, country having sum(amount) <> 0`,

  'a balance equals its entries': sql`
    select id from accounts
    left join (select account_id as id, sum(amount) as total from entries group by 1) booked using (id)
    where balance <> coalesce(total, 0)`,

  "an account's lines are numbered without a gap, and each has the balance after it": sql`
    select account_id from (
      select account_id, sequence, balance_after, row_number() over lines as place, sum(amount) over lines as total
      from entries where account_id is not null window lines as (partition by account_id order by batch, line)
    ) numbered where sequence <> place or balance_after <> total
    union select id from accounts
    left join (select account_id as id, count(*) as total from entries group by 1) counted using (id)
    where last_sequence <> coalesce(total, 0)`,
  'a balance equals its opening balance and its history': sql`
    select id from (
      select id, -balance as amount from accounts
      union all select movement_id, -amount from entries where book = 'opening'
      union all select account_id, case direction when 'in' then amount else -amount - fee end
        from transfers where status = 'settled'
      union all select transfers.account_id, -entries.amount
        from entries join transfers on transfers.id = movement_id where book = 'receivable' and entries.kind <> 'debt'
    ) lines group by 1 having sum(amount) <> 0`,

  'the totals of each day equal its entries': sql`
    select day from (
      select day, country, book, kind, -lines as lines, debits - credits as amount from day_totals
      union all select ${entryDay}, country, book, kind, 1, amount
        from entries join feed_batches using (batch) where position <= ${summedUpTo}
    ) both_sides group by day, country, book, kind having sum(lines) <> 0 or sum(amount) <> 0`,

  'a hold equals its pending transfers': sql`
    select id from accounts
    left join (
      select account_id as id, sum(amount + fee) as total from transfers where status in ('initiated', 'pending') group by 1
    ) pending using (id)
    where held <> coalesce(total, 0)`,

  'only a correction, a forced posting or an opening balance overdraws an account': sql`
    select id from accounts where balance < held
    except select account_id from entries where kind in ('correction', 'opening') and amount < 0
    except select account_id from entries join postings on postings.id = reference
      where kind = 'posting' and amount < 0 and forced`,

  'no daily limit is passed': sql`
    select user_id from transfers where limit_day is not null and ${live}
    group by user_id, limit_day having sum(amount) > max(daily_limit)`,

  "a day's used allowance equals its transfers": sql`
    select id from users
    left join (select user_id as id, limit_day, sum(amount) as total from transfers where ${live} group by 1, 2) sent
      using (id, limit_day)
    where limit_used <> coalesce(total, 0)`,

  'a submitted transfer has exactly one key': sql`
    select id from transfers left join used_keys on result_id = id
    where direction = 'out' and (kind = 'return' or (kind = 'payment' and method <> 'scheduled'))
    group by 1 having count(key) <> 1`,

  'a transfer inside the bank has two equal sides': sql`
    select end_to_end_id from transfers where not over_network and kind <> 'posting'
    group by 1, kind having count(*) <> 2 or min(amount) <> max(amount)`,

  'an incoming transfer is credited when it has settled, and only then': sql`
    select incoming.id from incoming_transfers incoming
    left join transfers on end_to_end_id = incoming.id and direction = 'in' and kind = 'payment' and ${transferHasSettled}
    where (incoming.status = 'settled') <> (transfers.id is not null)`,

  'a return over the network is booked when it has settled, and only then': sql`
    select coalesce(returns.id, line.id::text) from (select * from returns where status = 'settled') returns
    full join (select * from transfers where kind = 'return' and over_network and ${transferHasSettled}) line
      on line.id = transfer_id
    where returns.amount is distinct from line.amount`,

  'the returns of a transfer never pass its amount': sql`
    select end_to_end_id from (
      select end_to_end_id, sum(amount) as total from returns where status = 'settled' group by 1
    ) returned
    left join (select * from transfers where kind = 'payment' and ${transferHasSettled}) paid using (end_to_end_id)
    where total > coalesce(paid.amount, 0)`,

  'a payment is sent back whole and at most once, and shows each of its returns': sql`
    select id from (
      select original_id as id, count(*) as total, sum(amount) as amount from transfers
      where kind = 'return' and (${transferHasSettled} or due_at is not null) group by 1
    ) returned
    full join (select * from transfers where story ? 'returns') payment using (id)
    where total is distinct from jsonb_array_length(story -> 'returns')
      or (direction = 'in' and (total > 1 or returned.amount <> payment.amount))`,

  'a posting has one line if it was accepted, and none if it was refused': sql`
    select coalesce(accepted.id, reference) from (select id from postings where outcome ->> 'errorCode' is null) accepted
    full join (
      select reference, count(*) as total from entries where kind = 'posting' and book = 'customer' group by 1
    ) booked on reference = accepted.id
    where accepted.id is null or total is distinct from 1`,

  'a request is paid at most once': sql`
    select request_id from transfers where request_id is not null and limit_day is not null and ${live}
    group by 1 having count(*) > 1`,

  'notifications are numbered without a gap': sql`
    select id from users
    left join (
      select user_id as id, count(*) as total, count(*) filter (where not read) as fresh from notifications group by 1
    ) sent using (id)
    left join (select user_id as id, total as removed from removed_notifications) aged using (id)
    where (sequence - coalesce(total, 0) - coalesce(removed, 0)) % ${RESTORE_JUMP} <> 0 or unread <> coalesce(fresh, 0)`,
};

const EXAMPLES = 5;

export interface Finding {
  rule: string;
  /** Zero when the rule holds. */
  violations: number;
  examples: string[];
}

/** Checks every invariant against one snapshot, so it may run while the bank is at work. One finding for each rule. */
export const auditLedger = (pool: Pool): Promise<Finding[]> =>
  inSnapshot(
    pool,
    async (tx) => {
      const findings: Finding[] = [];
      for (const [rule, offenders] of Object.entries(INVARIANTS)) {
        const { rows } = await tx.execute<{ id: string; total: string }>(
          sql`select id::text, count(*) over () as total from (${offenders}) offenders(id) limit ${EXAMPLES}`,
        );
        findings.push({ rule, violations: Number(rows[0]?.total ?? 0), examples: rows.map(({ id }) => id) });
      }
      return findings;
    },
    WHOLE_TABLE_PLANS,
  );
