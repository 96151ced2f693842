import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { describeFailure } from '../database/failures';
import { enter, transact } from '../store/transact';
import { auditLedger } from './audit';

const bank = setUpBank();

test('instructions that wait together share a transaction, and a bad one fails alone', async () => {
  const {
    userId,
    accounts: [{ id }],
  } = await bank.customer();
  const needs = { users: [userId], accounts: [id] };
  const notify = (books) => {
    books.notify(userId, { type: 'security', payloadId: id });
    return books;
  };
  const [one, other] = await Promise.all([notify, notify].map((decide) => enter(bank.context, needs, decide)));
  expect(one).toBe(other);

  const overdraw = (books) => books.post(id, [books.accounts.get(id), -50_001], ['fees', 50_001]);
  const unbalanced = (books) => books.post(id, [books.accounts.get(id), 1]);
  const results = await Promise.allSettled(
    [notify, overdraw, notify, unbalanced, notify].map((decide) => enter(bank.context, needs, decide)),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'rejected', 'fulfilled']);
  expect(await bank.query('select sequence from users where id = $1', [userId])).toEqual([{ sequence: 5 }]);

  const logged = describeFailure(results[1].reason);
  expect(logged.constraint).toBe('accounts_no_overdraft');
  expect(JSON.stringify(logged)).not.toContain(id);
});

test.each(['update entries set amount = 1', 'delete from entries', 'delete from audit_events'])(
  'the database refuses to %s',
  async (statement) => {
    await expect(bank.query(statement)).rejects.toThrow('append only');
  },
);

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
  const unwritable = enter(bank.context, { users: [userId] }, (books) => {
    books.notify(userId, { type: 'security', payloadId: userId, amount: 1n });
  });
  await expect(unwritable).rejects.toThrow('BigInt');
  expect(await bank.query('select sequence from users where id = $1', [userId])).toEqual([{ sequence: 0 }]);
});
