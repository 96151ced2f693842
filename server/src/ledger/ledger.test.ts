import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { describeFailure } from '../database/failures';
import { transact, transactBatched } from '../store/transact';
import { auditLedger } from './audit';
import { postInBank, releaseHold } from './post';

const bank = setUpBank();

test('items that wait together share a transaction, and a bad one fails alone', async () => {
  const {
    userId,
    accounts: [{ id }],
  } = await bank.customer();
  const toLock = { users: [userId], accounts: [id] };
  const notify = (work) => {
    work.notify(userId, { type: 'security', payloadId: id });
    return work;
  };
  const [one, other] = await Promise.all(
    [notify, notify].map((decide) => transactBatched(bank.context, toLock, decide)),
  );
  expect(one).toBe(other);

  const transfer = { accountId: id, direction: 'out', amount: 1, fee: 0 };
  const releaseTooMuch = (work) => releaseHold(work, transfer);
  const unbalanced = (work) => postInBank(work, transfer, { ...transfer, direction: 'in', amount: 2 });
  const results = await Promise.allSettled(
    [notify, releaseTooMuch, notify, unbalanced, notify].map((decide) => transactBatched(bank.context, toLock, decide)),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'rejected', 'fulfilled']);
  expect(await bank.query('select sequence from users where id = $1', [userId])).toEqual([{ sequence: 5 }]);

  const logged = describeFailure(results[1].reason);
  expect(logged.constraint).toBe('accounts_held');
  expect(JSON.stringify(logged)).not.toContain(id);
});

test.each([
  'update entries set amount = 1',
  'delete from entries',
  'delete from audit_events',
  'truncate entries',
  'truncate audit_events',
])('the database refuses to %s', async (statement) => {
  await expect(bank.query(statement)).rejects.toThrow('append only');
});

test('the audit names an account whose balance or hold was changed behind the ledger', async () => {
  const [{ id }] = (await bank.customer()).accounts;
  const shift = (by) =>
    bank.query('update accounts set balance = balance + $2, held = held + $2 where id = $1', [id, by]);
  await shift(1);
  const broken = (await auditLedger(bank.context.pool)).filter(({ violations }) => violations > 0);
  await shift(-1);
  expect(broken).toEqual(
    [
      'a balance equals its entries',
      'a balance equals its opening balance and its history',
      'a hold equals its pending transfers',
    ].map((rule) => ({ rule, violations: 1, examples: [id] })),
  );
});

test("a customer who stays locked holds up their own payments, and nobody else's", async () => {
  const [locked, payer, other] = await Promise.all([bank.customer(), bank.customer(), bank.customer()]);
  const quotes = await Promise.all([100, 200, 300].map((amount) => payer.quote(locked, amount)));
  const held = await transact(bank.context, { users: [locked.userId] }, async () => {
    const waiting = [];
    for (const quote of quotes) {
      waiting.push(payer.confirm(quote));
      expect((await other.send(payer, 1000)).transfer.status).toBe('settled');
    }
    return waiting;
  });
  await Promise.all(held);
  expect(await locked.balances()).toEqual([[50_600, 50_600]]);
});

test('a write that fails before it reaches the database commits none of the others', async () => {
  const { userId } = await bank.customer();
  const unwritable = transactBatched(bank.context, { users: [userId] }, (work) => {
    work.notify(userId, { type: 'security', payloadId: userId, amount: 1n });
  });
  await expect(unwritable).rejects.toThrow('BigInt');
  expect(await bank.query('select sequence from users where id = $1', [userId])).toEqual([{ sequence: 0 }]);
});

test('a failed statement that the work ignores is not reported as committed', async () => {
  await expect(
    transact(bank.context, {}, (_work, tx) => tx.execute(sql`select 1 / 0`).catch(() => {})),
  ).rejects.toThrow('rolled back');
});

test('no setting outlives its transaction', async () => {
  await transact(bank.context, {}, () => {});
  expect(
    await bank.query(
      "select name from pg_settings where source in ('client', 'session') and name <> 'client_encoding'",
    ),
  ).toEqual([]);
});

const linesOf = ({ accounts }) =>
  bank.query(
    'select sequence, kind, reference, amount::int, balance_after::int as balance from entries where account_id = $1 order by 1',
    [accounts[0].id],
  );

test('each line on an account has its number, kind, reference and the balance after it, and a fee is a line of its own', async () => {
  const payer = await bank.customer();
  const state = await payer.send(bank.outsider(), 10_000);
  await bank.end(state);
  const { reference } = state.transfer;
  expect(await linesOf(payer)).toEqual([
    { sequence: 1, kind: 'opening', reference: payer.accounts[0].iban, amount: 50_000, balance: 50_000 },
    { sequence: 2, kind: 'payment', reference, amount: -10_000, balance: 40_000 },
    { sequence: 3, kind: 'fee', reference, amount: -50, balance: 39_950 },
  ]);
});

test('payments that race, in both directions, leave lines that follow on from each other', async () => {
  const pair = [await bank.customer(), await bank.customer()];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(1), fc.integer({ min: 100, max: 40_000 })), { maxLength: 6 }),
      async (payments) => {
        await Promise.all(payments.map(([from, amount]) => pair[from].send(pair[1 - from], amount)));
        let balance = 0;
        for (const [index, line] of (await linesOf(pair[0])).entries())
          expect(line).toMatchObject({ sequence: index + 1, balance: (balance += line.amount) });
        expect(await pair[0].balances()).toEqual([[balance, balance]]);
      },
    ),
    { numRuns: 8 },
  );
});

test("a transfer between two countries leaves each member code's books in balance", async () => {
  const { transfer } = await (await bank.customer()).send(await bank.register({ country: 'BJ' }), 700);
  expect(
    await bank.query('select country, book, amount::int from entries where movement_id = $1 order by 1, 2', [
      transfer.id,
    ]),
  ).toEqual([
    { country: 'BJ', book: 'customer', amount: 700 },
    { country: 'BJ', book: 'intercompany', amount: -700 },
    { country: 'SN', book: 'customer', amount: -700 },
    { country: 'SN', book: 'intercompany', amount: 700 },
  ]);
});
