import fc from 'fast-check';
import { exec } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { setUpBank, START } from '../../test/bank';
import { movementReader } from '../../test/bank-api';
import { setUpCoreSystem } from '../../test/core-system';
import { temporaryDatabase } from '../../test/database';
import { openPool } from '../database/connect';
import { postOpeningBalance } from '../ledger/post';
import { save } from '../store/load-and-save';
import { transact } from '../store/transact';
import { findAccount } from './accounts';
import { listMovements } from './movements';
import { putPosting } from './postings';

const bank = setUpBank();
const core = setUpCoreSystem(bank);

const newIban = async (balance = 0) => (await bank.register({ balances: [balance] })).accounts[0].iban;

async function caughtUp() {
  const reader = movementReader(core);
  await reader.catchUp();
  return reader;
}

test('an empty journal gives a cursor, from which the first line is read', async () => {
  const { items, cursor } = await core.movements();
  expect(items).toEqual([]);
  const iban = await newIban(700);
  expect((await core.movements(cursor)).items).toMatchObject([
    { iban, sequence: 1, amount: 700, balanceAfter: 700, kind: 'opening', against: 'opening', counterparty: null },
  ]);
});

test('each line has what it takes to book it', async () => {
  const [payer, payee] = [await bank.customer(), await bank.register({ country: 'BJ', name: 'Codjo Zinsou' })];
  const [from, to] = [payer.accounts[0].iban, payee.accounts[0].iban];
  const reader = await caughtUp();
  const inBank = await payer.send(payee, 1000, { reason: 'Pagne' });
  const sent = await payer.send(bank.outsider(), 10_000);
  expect(await reader.catchUp()).toMatchObject(
    [
      { iban: from, amount: -1000, memberCode: 'SNB700', counterparty: { name: 'Codjo Zinsou' } },
      { iban: to, amount: 1000, memberCode: 'BJB700', bookedAt: START },
    ].map((line) => ({
      ...line,
      kind: 'payment',
      against: 'customer',
      label: 'Pagne',
      movementId: inBank.transfer.id,
    })),
  );

  await bank.end(sent);
  bank.setTime('2027-01-12T23:30:00Z');
  await core.post(to, -400, { id: 'ATM 1' });
  const { reference } = sent.transfer;
  const counterparty = { name: 'Koffi Yao', institution: 'Banque de la Côte' };
  expect(await reader.catchUp()).toMatchObject([
    { amount: -10_000, kind: 'payment', against: 'settlement', reference, counterparty, day: '2027-01-12' },
    { amount: -50, kind: 'fee', against: 'fees', reference, balanceAfter: 38_950 },
    { kind: 'posting', against: 'postings', reference: 'ATM 1', label: 'Retrait', day: '2027-01-13' },
  ]);
});

test('a batch that commits after a later one is still read', async () => {
  const [slow, quick] = [await findAccount(bank.context, await newIban()), await newIban()];
  const reader = await caughtUp();
  await transact(bank.context, { users: [slow.userId], accounts: [slow.id] }, async (work, tx) => {
    postOpeningBalance(work, work.accounts.get(slow.id), 1);
    await save(tx, work);
    await core.post(quick, 2);
    expect(await reader.catchUp()).toMatchObject([{ iban: quick }]);
  });
  expect(await reader.catchUp()).toMatchObject([{ iban: slow.iban }]);
});

test('readers with any page size, racing writers in several processes, all read the same lines', async () => {
  const ibans = await Promise.all([0, 0, 0, 0, 0].map(newIban));
  const plans = fc.sample(fc.array(fc.tuple(fc.nat(4), fc.integer({ min: 1, max: 9 })), { minLength: 12 }), 4);
  let writing = true;
  const readers = [1, 7, 1000].map(async (limit) => {
    const reader = movementReader(core);
    while (writing) await reader.readPage(limit);
    await reader.catchUp(limit * 5);
    return reader;
  });
  await Promise.all(
    plans.map(async (plan) => {
      const process = { ...bank.context };
      const post = (iban) => putPosting(process, { id: randomUUID(), iban, amount: 1, label: 'Prime' }, 'Core');
      for (const [account, count] of plan) await Promise.all(Array(count).fill(ibans[account]).map(post));
    }),
  );
  writing = false;

  const [first, ...others] = await Promise.all(readers);
  const totals = [0, 0, 0, 0, 0];
  for (const [account, count] of plans.flat()) totals[account] += count;
  expect(ibans.map((iban) => first.accounts.get(iban).balance)).toEqual(totals);
  for (const other of others) expect(other.lines).toEqual(first.lines);
});

test('after a dump and restore, an earlier cursor reads on, and a later one is refused for good', async () => {
  const iban = await newIban();
  const reader = await caughtUp();
  const before = reader.cursor;
  await core.post(iban, 1);

  const copy = await temporaryDatabase();
  const restored = { ...bank.context, pool: openPool(copy.url, 2) };
  onTestFinished(() => restored.pool.end().then(copy.drop));
  await promisify(exec)('pg_dump --format=custom "$FROM" | pg_restore --exit-on-error --dbname "$TO"', {
    env: { ...process.env, FROM: bank.context.pool.options.connectionString, TO: copy.url },
  });

  await core.post(iban, 2);
  const [kept, lost] = await reader.catchUp();
  expect(await listMovements(restored, { after: lost.cursor })).toEqual({ errorCode: 'CURSOR_LOST' });
  for (const amount of [2, 3, 4])
    await putPosting(restored, { id: randomUUID(), iban, amount, label: 'Prime' }, 'Core');
  expect(await listMovements(restored, { after: lost.cursor })).toEqual({ errorCode: 'CURSOR_LOST' });

  const amountsAfter = async (after) => (await listMovements(restored, { after })).items.map(({ amount }) => amount);
  expect(await amountsAfter(before)).toEqual([1, 2, 3, 4]);
  expect(await amountsAfter(kept.cursor)).toEqual([2, 3, 4]);
});

test('a malformed cursor or page size is told from a lost cursor', async () => {
  expect(await core.movements('12')).toEqual({ errorCode: 'INVALID_REQUEST', field: 'after' });
  expect(await core.movements(undefined, 5001)).toEqual({ errorCode: 'INVALID_REQUEST', field: 'limit' });
  expect((await core.movements(`1-1-${'0'.repeat(32)}`)).http).toBe(410);
  expect((await core.call('listMovements', '', { after: '', limit: 1 })).items).toMatchObject([{ amount: 700 }]);
});
