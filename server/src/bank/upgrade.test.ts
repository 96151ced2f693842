import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { movementReader } from '../../test/bank-api';
import { temporaryDatabase } from '../../test/database';
import { openPool } from '../database/connect';
import { migrationsFolder } from '../database/migrate';
import { systemClock } from '../gateways/clock';
import { listMovements } from './movements';
import { putPosting } from './postings';

const MIGRATIONS_OF_FORMAT_1 = 3;
const ID = '00000000-0000-4000-8000-000000000001';

/** Enough lines to fill more than one batch of the new journal. */
const FORMAT_1_ROWS = `
  insert into users (id, customer_no, name, birth_date, phone, country, city, id_kind, id_number, language, wrong_pins,
    limit_used, sequence, unread, created_at)
  values ('${ID}', 'C1', 'Awa Sy', '1990-01-01', '+221770000001', 'SN', 'Dakar', 'passport', 'P1', 'fr', 0, 0, 0, 0, now());
  insert into accounts (id, user_id, label, iban, type, is_default, opened_on, balance, held, version, updated_at)
  select gen_random_uuid(), '${ID}', '', case n when 1 then 'SN08SN0100152000048500003035' else 'SN' || n end, 'current',
    n = 1, '2020-01-01', n, 0, 1, now() from generate_series(1, 600) n;
  insert into entries (movement_id, book, account_id, amount, created_at)
  select id, 'customer'::book, id, balance, now() from accounts
  union all select id, 'opening', null, -balance, now() from accounts`;

test('the lines of database format 1 are movements too, before any new one', async () => {
  const database = await temporaryDatabase();
  const pool = openPool(database.url, 1);
  onTestFinished(() => pool.end().then(database.drop));
  const steps = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql);
  const statements = steps.toSpliced(MIGRATIONS_OF_FORMAT_1, 0, [FORMAT_1_ROWS, 'begin']).flat();
  for (const statement of [...statements, 'commit']) await pool.query(statement);

  const store = { pool, clock: systemClock, settings: { bank: { name: 'B' }, memberCodes: { SN: 'SNB010' } } };
  const reader = movementReader({ movements: (after, limit) => listMovements(store, { after, limit }) });
  await putPosting(store, { id: '1', iban: 'SN08SN0100152000048500003035', amount: -1, label: 'Frais' }, 'Core');
  const lines = await reader.catchUp(250);
  expect(lines).toHaveLength(601);
  expect(lines.at(-1)).toMatchObject({ kind: 'posting', sequence: 2, balanceAfter: 0 });
});
