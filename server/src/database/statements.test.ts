import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { openPool } from './connect';

const bank = setUpBank();

test('of a whole payment, only the commit that moves money waits for the disk', async () => {
  const [payer, payee] = [await bank.customer(), await bank.register()];
  const [{ synchronous_commit: configured }] = await bank.query('show synchronous_commit');
  await bank.query('create table commits (name text, setting text)');
  await bank.query(`create function note_commit() returns trigger language plpgsql as $$ begin
    insert into commits select tg_table_name, case source when 'session' then 'set ' else '' end || setting
    from pg_settings where name = 'synchronous_commit'; return null; end $$`);
  for (const table of ['lookups', 'quotes', 'entries'])
    await bank.query(`create constraint trigger noted after insert on ${table} initially deferred
      for each row execute function note_commit()`);

  for (const amount of [100, 200]) await payer.send(payee, amount);
  expect(await bank.query('select distinct * from commits order by 1')).toEqual([
    { name: 'entries', setting: configured },
    { name: 'lookups', setting: 'set off' },
    { name: 'quotes', setting: 'set off' },
  ]);
});

test('a plan that was made for an empty table is dropped within seconds', async () => {
  const pool = openPool(bank.context.pool.options.connectionString, 1);
  onTestFinished(() => pool.end());
  await pool.query('create table grown (id int primary key) with (autovacuum_enabled = off); analyze grown');
  await pool.query('prepare find as select from grown where id = 1; execute find');
  await pool.query('insert into grown select generate_series(1, 5000)');
  const plan = async () => (await pool.query('explain execute find')).rows[0]['QUERY PLAN'];
  expect(await plan()).toMatch(/^Seq Scan/);

  const inFiveSeconds = performance.now() + 5000;
  const clock = vi.spyOn(performance, 'now').mockReturnValue(inFiveSeconds);
  onTestFinished(() => clock.mockRestore());
  expect(await plan()).toMatch(/^Index/);
});
