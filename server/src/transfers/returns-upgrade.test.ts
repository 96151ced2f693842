import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryDatabase } from '../../test/database';
import { migrationsFolder } from '../database/migrate';

const MIGRATIONS_OF_FORMAT_1 = 3;
const ID = '00000000-0000-4000-8000-000000000001';

const FORMAT_1_ROWS = `
  insert into users (id, customer_no, name, birth_date, phone, country, city, id_kind, id_number, language, wrong_pins,
    limit_used, sequence, unread, created_at)
  values ('${ID}', 'C1', 'Awa Sy', '1990-01-01', '+221770000001', 'SN', 'Dakar', 'passport', 'P1', 'fr', 0, 0, 0, 0, now());
  insert into accounts (id, user_id, label, iban, type, is_default, opened_on, balance, held, version, updated_at)
  values ('${ID}', '${ID}', '', 'SN08SN0010152000048500003035', 'current', true, '2020-01-01', 400, 0, 1, now());
  insert into transfers (id, user_id, account_id, direction, kind, method, status, end_to_end_id, over_network, amount,
    fee, counterparty_name, counterparty_id, institution, search_name, created_at, settled_at)
  values ('${ID}', '${ID}', '${ID}', 'in', 'return', 'alias', 'settled', 'E1', true, 400, 0, 'Y', 'Y', 'B', 'y', now(), now());
  insert into early_callbacks (id, end_to_end_id, message, created_at)
  select gen_random_uuid(), message ->> 'endToEndId', message, now() from jsonb_array_elements('[
    {"type": "moneyReturned", "endToEndId": "E1", "amount": 400},
    {"type": "moneyReturned", "endToEndId": "E2", "amount": 900},
    {"type": "transferEnded", "endToEndId": "E3", "errorCode": null}
  ]') message`;

test('the returns of database format 1 stay credited, or wait for the operator, each once', async () => {
  const database = await temporaryDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end().then(database.drop));

  const steps = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql);
  const statements = steps.toSpliced(MIGRATIONS_OF_FORMAT_1, 0, [FORMAT_1_ROWS, 'begin']).flat();
  for (const statement of [...statements, 'commit']) await client.query(statement);

  expect((await client.query('select * from returns order by end_to_end_id')).rows).toMatchObject([
    { end_to_end_id: 'E1', amount: '400', status: 'settled', transfer_id: ID, id_known: false },
    { end_to_end_id: 'E2', amount: '900', status: 'pending', transfer_id: null, id_known: false },
  ]);
  expect((await client.query('select end_to_end_id from early_callbacks')).rows).toEqual([{ end_to_end_id: 'E3' }]);
});
