import { DAY, MAX_STATEMENT_LINES } from '@kinkeli/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { putPosting } from '../bank/postings';
import { resolveTransfer } from '../transfers/resolve';
import { readStatement } from './read';

const bank = setUpBank();
const read = ({ accounts }, from, to) => readStatement(bank.context.db, accounts[0].id, { from, to, country: 'SN' });
const ask = (phone, from, to = from, { id } = phone.accounts[0]) =>
  phone.call('getStatement', { id, input: { from, to } });
const TODAY = '2027-01-12';

const postSalaries = ({ accounts: [{ iban }] }, length) =>
  Promise.all(
    Array.from({ length }, () =>
      putPosting(bank.context, { id: crypto.randomUUID(), iban, amount: 1, label: 'Salary' }, 'payroll'),
    ),
  );

test('a statement has each booked line with its fee, and no transfer that is pending or failed', async () => {
  const phone = await bank.customer();
  const paid = await phone.send(bank.outsider('Koffi Yao'), 10_000, { reason: 'Rent' });
  const { reference } = paid.transfer;
  await bank.end(paid);
  await bank.end(await phone.send(bank.outsider(), 700), 'PAYEE_BLOCKED');
  await phone.send(bank.outsider(), 800);
  await resolveTransfer(bank.context, {
    reference,
    outcome: 'rejected',
    reason: 'Report',
    actor: 'ops',
    overturn: true,
  });
  await postSalaries(phone, 1);

  expect(await ask(phone, TODAY)).toMatchObject({
    openingBalance: 0,
    lines: [
      { kind: 'opening', label: null, amount: 50_000, fee: 0, balanceAfter: 50_000 },
      {
        kind: 'payment',
        reference,
        label: 'Koffi Yao',
        reason: 'Rent',
        amount: -10_000,
        fee: 50,
        balanceAfter: 39_950,
      },
      { kind: 'correction', reference, amount: 10_000, fee: -50, balanceAfter: 50_000 },
      { kind: 'posting', label: 'Salary', amount: 1, fee: 0, balanceAfter: 50_001 },
    ],
    closingBalance: 50_001,
  });
});

test("days are those of the holder's country, and a period with no line keeps its balance", async () => {
  bank.setTime('2027-01-12T22:59:59.999Z');
  const [senegal, benin] = await Promise.all([bank.customer(), bank.customer({ country: 'BJ' })]);
  await senegal.send(benin, 100);
  bank.advance(1);
  await senegal.send(benin, 200);
  expect(await ask(senegal, '2027-01-13')).toMatchObject({ openingBalance: 49_700, lines: [], closingBalance: 49_700 });
  expect(await ask(benin, '2027-01-13')).toMatchObject({ openingBalance: 50_100, lines: [{ amount: 200 }] });
  expect((await ask(benin, '1900-01-01', '2999-12-31')).lines).toHaveLength(3);
});

test('a transfer is on the statement of the day when it settled', async () => {
  const phone = await bank.customer();
  const paid = await phone.send(bank.outsider(), 500);
  await bank.idle();
  bank.advance(DAY);
  await bank.end(paid);
  expect(await read(phone, '2027-01-13', '2027-01-13')).toMatchObject({
    openingBalance: 50_000,
    closingBalance: 49_500,
  });
});

test("another customer's account, a period that ends before it starts and one line too many are refused", async () => {
  const [phone, other] = await Promise.all([bank.customer(), bank.customer()]);
  expect(await ask(phone, TODAY, TODAY, other.accounts[0])).toEqual({ errorCode: 'NOT_FOUND' });
  expect(await ask(phone, TODAY, '2027-01-11')).toEqual({ errorCode: 'INVALID_REQUEST', field: 'to' });
  await postSalaries(phone, MAX_STATEMENT_LINES - 1);
  expect((await ask(phone, TODAY)).lines).toHaveLength(MAX_STATEMENT_LINES);
  await postSalaries(phone, 1);
  expect(await ask(phone, TODAY)).toEqual({ errorCode: 'STATEMENT_TOO_LONG' });
});

test('consecutive statements join up, and stay as they were, when clocks disagree around midnight', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: -3, max: 2 }), { minLength: 3, maxLength: 8 }), async (offsets) => {
      const midnight = Date.parse('2027-01-13');
      bank.setTime(midnight - 9000);
      const [payer, payee] = await Promise.all([bank.customer(), bank.customer()]);
      for (const [index, seconds] of offsets.entries()) {
        bank.setTime(midnight + seconds * 1000);
        await payer.send(payee, 100 + index);
      }
      const first = await read(payee, '2027-01-12', '2027-01-12');
      bank.setTime(midnight + 9000);
      for (const index of [0, 1, 2]) await payer.send(payee, 100 + offsets.length + index);
      const second = await read(payee, '2027-01-13', '2027-01-13');

      expect(await read(payee, '2027-01-12', '2027-01-12')).toEqual(first);
      expect(second.openingBalance).toBe(first.closingBalance);
      expect([...first.lines, ...second.lines].map(({ amount }) => amount)).toEqual([
        50_000,
        ...Array.from({ length: offsets.length + 3 }, (_, index) => 100 + index),
      ]);
      expect(second.closingBalance).toBe((await payee.balances())[0][0]);
    }),
    { numRuns: 5 },
  ));
