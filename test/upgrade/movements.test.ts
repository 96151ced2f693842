import { listMovements } from '@kinkeli/server/bank/movements';
import { movementReader } from '@kinkeli/server/test/bank-api';
import { expect, test } from 'vitest';
import { operatorOf } from '../production/operator';
import { KNOWN, setUpUpgradedBank } from './upgraded-bank';

const bank = setUpUpgradedBank();

test("the first release's lines are movements too, and an old debt is booked against its own book", async () => {
  const reader = movementReader({ movements: (after, limit) => listMovements(bank.context, { after, limit }) });
  await reader.catchUp(7);
  const accounts = await bank.query('select iban, balance::int from accounts');
  expect(accounts.map(({ iban }) => ({ iban, balance: reader.accounts.get(iban)?.balance ?? 0 }))).toEqual(accounts);

  const { iban, reference } = KNOWN.corrections['received, reversed, all owed'];
  await operatorOf(bank)('debt', reference, 'apply', '--reason', 'Not repaid');
  expect(await reader.catchUp()).toMatchObject([
    { iban, kind: 'correction', amount: -20_000, against: 'cleared_debts' },
  ]);
});
