import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryDatabase } from '../../../test/database';
import { openPool } from '../../database/connect';
import { migrationsFolder } from '../../database/migrate';

const FIRST_RELEASE = 3;

/** Customer 1 is registered, 2 was renamed afterwards, 3 awaits the network, and 4 has never signed in. */
const STORED = `
  create function pg_temp.id(text, int) returns uuid as 'select md5($1 || $2)::uuid' language sql;
  insert into users (id, customer_no, name, birth_date, phone, country, city, id_kind, id_number, language, pin_hash,
      wrong_pins, limit_used, sequence, unread, created_at)
    select pg_temp.id('user', n), n, 'Awa Sy', '1990-01-02', '+22177000000' || n, 'SN', 'Mbour', 'passport', 'A' || n,
      'fr', case when n < 4 then 'hash' end, 0, 0, 0, 0, now() from generate_series(1, 4) n;
  insert into devices (id, user_id, token_hash, session_hash, pin_key, platform, model, last_seen_at, created_at)
    select id, id, id, '', '', 'android', '', now(), '2026-06-01' from users where pin_hash is not null;
  insert into audit_events (created_at, user_id, action, note) values
    ('2026-05-01', pg_temp.id('user', 1), 'updateRecord', 'name'),
    ('2026-07-01', pg_temp.id('user', 1), 'updateRecord', 'email'),
    ('2026-07-01', pg_temp.id('user', 2), 'updateRecord', 'name city');
  insert into accounts (id, user_id, label, iban, type, is_default, opened_on, balance, held, version, updated_at,
      payment_address, address_due_at)
    select pg_temp.id('account', n), pg_temp.id('user', n), '', 'SN' || n, 'current', true, '2020-01-01', 0, 0, 0, now(),
      case when n < 3 then 'address' || n end, case when n = 3 then now() end from generate_series(1, 4) n;
  insert into aliases (id, user_id, account_id, type, value, status, verified_at, network_step, due_at, created_at)
    select pg_temp.id(value, 1), pg_temp.id('user', 1), pg_temp.id('account', 1), type::alias_type, value,
      status::alias_status, now(), step::alias_step, case when step is not null then now() end, now()
    from (values ('phone', 'kept', 'active', null), ('phone', 'new', 'pending', 'create'),
      ('phone', 'old', 'removed', 'remove'), ('phone', 'gone', 'removed', null), ('custom', 'awa', 'active', null)
    ) as given (type, value, status, step)`;

test('the addresses and phone aliases of the first release become entries, with the work that they awaited', async () => {
  const database = await temporaryDatabase();
  const pool = openPool(database.url, 1);
  onTestFinished(() => pool.end().then(database.drop));
  const scripts = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join('\n'));
  await pool.query([...scripts.slice(0, FIRST_RELEASE), STORED].join(';\n'));
  await pool.query(scripts.slice(FIRST_RELEASE).join(';\n'));

  const { rows } = await pool.query({
    text: `select value, wanted, holds ->> 'name', holds ->> 'city', holds ->> 'birthDate', change, change_id = id,
      due_at is not null from directory_entries order by value`,
    rowMode: 'array',
  });
  expect(rows).toEqual([
    ['address1', true, 'Awa Sy', 'Mbour', '1990-01-02', null, null, false],
    ['address2', true, null, null, '1990-01-02', null, null, true],
    ['kept', true, 'Awa Sy', 'Mbour', '1990-01-02', null, null, false],
    ['new', true, null, null, null, 'create', true, true],
    ['old', false, 'Awa Sy', 'Mbour', '1990-01-02', 'remove', true, true],
    [null, true, null, null, null, 'create', true, true],
  ]);
});
