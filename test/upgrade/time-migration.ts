// Times `migrate` on the first release's database, grown by SQL and left without statistics.
// Usage: npx tsx test/upgrade/time-migration.ts TRANSFERS...
import { openPool } from '@kinkeli/server/database/connect';
import { migrateDatabase } from '@kinkeli/server/database/migrate';
import { auditLedger } from '@kinkeli/server/ledger/audit';
import { temporaryDatabase } from '@kinkeli/server/test/database';
import { restoreFormat1 } from './restore';

const TRANSFERS_PER_CUSTOMER = 20;

/** Inserts a copy of one stored row for each row of `changes`, whose columns replace the stored ones. */
const copies = (table: string, which: string, changes: string) => `
  alter table ${table} set (autovacuum_enabled = false);
  insert into ${table} select copy.*
  from (select to_jsonb(${table}) as fields from ${table} where ${which} limit 1) stored, (${changes}) changes,
    jsonb_populate_record(null::${table}, stored.fields || to_jsonb(changes)) copy;`;

/** Each round is four rows of History: both sides of a payment in the bank, one sent with a fee, and one received. */
const growth = (customers: number) => `
  create function pg_temp.id(text, int) returns uuid immutable as 'select md5($1 || $2::text)::uuid' language sql;
  create temporary table made as
  select pg_temp.id(part, round) as id, pg_temp.id(movement, round) as movement_id, movement || round as end_to_end_id,
    pg_temp.id('customer', (round + shift) % ${customers}) as account_id, direction, fee, over_network,
    timestamptz '2026-01-01' + round * interval '1 second' as created_at
  from generate_series(1, ${(customers * TRANSFERS_PER_CUSTOMER) / 4}) round, (values
    ('debit', 'debit', 0, 'out', 0, false), ('credit', 'debit', 1, 'in', 0, false),
    ('sent', 'sent', 0, 'out', 50, true), ('received', 'received', 0, 'in', 0, true)
  ) parts (part, movement, shift, direction, fee, over_network);
  create temporary table people as select pg_temp.id('customer', n) as id, n from generate_series(0, ${customers - 1}) n;

  ${copies('users', 'true', `select id, 'N' || n as customer_no, '+1' || n as phone, 0 as limit_used, 0 as sequence, 0 as unread from people`)}
  ${copies('devices', 'revoked is null', `select id, id as user_id, id as token_hash from people`)}
  ${copies(
    'accounts',
    'true',
    `select id, id as user_id, id as payment_address, (array['SN', 'BJ', 'SN'])[n % 3 + 1] || n as iban, 0 as held,
       100000 - ${(50 * TRANSFERS_PER_CUSTOMER) / 4} as balance from people`,
  )}
  ${copies(
    'transfers',
    `status = 'settled' and kind = 'payment' and limit_day is null`,
    'select *, account_id as user_id, 10000 as amount from made',
  )}
  ${copies('offers', `status = 'settled'`, `select end_to_end_id as id, account_id, account_id as user_id from made where over_network and direction = 'in'`)}
  ${copies('used_keys', 'result_id is not null', `select id as key, id as result_id, account_id as user_id from made where direction = 'out'`)}
  ${copies('audit_events', `action = 'pay'`, `select id as subject_id, account_id as user_id from made where direction = 'out'`)}
  ${copies(
    'entries',
    'true',
    `select id as movement_id, 'customer' as book, id as account_id, 100000 as amount, timestamptz '2026-01-01' as created_at from people
     union all select id, 'opening', null, -100000, '2026-01-01' from people
     union all select movement_id, 'customer', account_id, case direction when 'in' then 10000 else -10000 - fee end, created_at from made
     union all select movement_id, 'settlement', null, case direction when 'in' then -10000 else 10000 end, created_at from made where over_network
     union all select movement_id, 'fees', null, fee, created_at from made where fee > 0`,
  )}`;

for (const transfers of process.argv.slice(2).map(Number)) {
  const database = await temporaryDatabase();
  const pool = openPool(database.url, 1);
  try {
    await restoreFormat1(database.url);
    await pool.query(growth(Math.ceil(transfers / TRANSFERS_PER_CUSTOMER)));
    const start = performance.now();
    await migrateDatabase(pool);
    const seconds = ((performance.now() - start) / 1000).toFixed(1);
    const broken = (await auditLedger(pool)).filter(({ violations }) => violations > 0).map(({ rule }) => rule);
    console.log(
      `${transfers} transfers: ${seconds} s. ${broken.length > 0 ? `VIOLATED: ${broken.join('; ')}` : 'The audit is sound.'}`,
    );
    if (broken.length > 0) process.exitCode = 1;
  } finally {
    await pool.end();
    await database.drop();
  }
}
