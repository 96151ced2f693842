import { openPool } from '@kinkeli/server/database/connect';
import { migrateDatabase } from '@kinkeli/server/database/migrate';
import { temporaryDatabase } from '@kinkeli/server/test/database';
import { expect, onTestFinished, test } from 'vitest';
import { restoreFormat1 } from './restore';

/** Turns one stored payment into a scheduled run to someone whose name has an apostrophe. */
const AS_A_RUN = `
  with run as (
    update transfers set search_name = 'aya n''guessan', counterparty_id = '+2250701020304', schedule_id = gen_random_uuid()
    where id = (select id from transfers where direction = 'out' and status = 'settled' and amount = 40000 limit 1)
    returning id, schedule_id
  )
  update notifications set type = 'scheduled_run', payload_id = run.schedule_id
  from run where type = 'transfer_out' and payload_id = run.id returning run.id`;

/** Gives both sides of one stored payment to its payer. */
const AS_AN_OWN_MOVE = `
  update transfers set user_id = (select user_id from transfers where amount = 25000 and direction = 'out')
  where amount = 25000`;

test("a stored transfer is searched and marked like a new one, and a stored run's notification names its payment", async () => {
  const database = await temporaryDatabase();
  await restoreFormat1(database.url);
  const pool = openPool(database.url);
  onTestFinished(() => pool.end().then(database.drop));
  const [{ id }] = (await pool.query(AS_A_RUN)).rows;
  await pool.query(AS_AN_OWN_MOVE);
  await migrateDatabase(pool);

  const { rows } = await pool.query('select id, search_name from notifications join transfers on id = transfer_id');
  expect(rows).toEqual([{ id, search_name: 'aya nguessan +2250701020304' }]);
  const moves = await pool.query('select amount::int from transfers where between_own_accounts');
  expect(moves.rows).toEqual(Array(2).fill({ amount: 25_000 }));
});
