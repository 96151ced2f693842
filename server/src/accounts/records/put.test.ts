import { formatIban, ibanOf } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { setUpBank } from '../../../test/bank';
import { asOnlyImport } from '../record-locks';
import { putCustomer } from './put';

const bank = setUpBank();

const iban = (number) => ibanOf('SN', `SN700${String(number).padStart(19, '0')}`);
const account = (number, fields?) => ({
  iban: formatIban(iban(number)),
  type: 'current',
  openedOn: '2020-06-01',
  openingBalance: -700,
  ...fields,
});
const put = (number, fields?) =>
  putCustomer(
    bank.context,
    {
      ...{ customerNo: `p ${number}`, name: 'Omar Sy', birthDate: '3/7/1991', country: 'SN', city: 'Thiès' },
      ...{ phone: `76 000 00 0${number}`, idKind: 'residence_card', idNumber: 4417, accounts: [account(number)] },
      ...fields,
    },
    { actor: 'core system' },
  );

test('a customer is created once, then updated, and the old phone is told', async () => {
  const created = await put(1);
  expect(created).toMatchObject({ outcome: 'created', customerNo: 'P1', openedIbans: [iban(1)] });
  expect(await put(1)).toMatchObject({ outcome: 'unchanged', userId: created.userId, openedIbans: [] });
  expect(await put(1, { phone: '760000009', accounts: [] })).toMatchObject({
    outcome: 'updated',
    changedFields: ['phone'],
  });
  await bank.runDue();
  expect(bank.messages).toMatchObject([{ to: '+221760000001' }]);
  expect(await bank.query('select balance::int from accounts')).toEqual([{ balance: -700 }]);
  expect(await bank.query('select distinct actor from audit_events')).toEqual([{ actor: 'core system' }]);
});

test('each fault is named by its field, once', async () => {
  const accounts = [account(2, { openingBalance: 1.234 }), account(2, { type: null })];
  expect(await put(2, { name: 'Omar \ud800', accounts })).toEqual({
    outcome: 'invalid',
    faults: [
      { field: 'name', cause: expect.stringContaining('garbled') },
      { field: 'accounts.0.openingBalance', cause: 'is not a whole number' },
      { field: 'accounts.1.type', cause: 'is empty' },
      { field: 'accounts.1.iban', cause: `${iban(2)} is also in accounts.0` },
    ],
  });
  expect(await put(2, { accounts: [] })).toMatchObject({ outcome: 'invalid', faults: [{ field: 'accounts' }] });
  const { phone, customerNo } = await bank.register();
  expect(await put(2, { phone })).toEqual({
    outcome: 'conflict',
    faults: [{ field: 'phone', cause: `${phone} belongs to customer ${customerNo}` }],
  });
  expect(await bank.query(`select from users where customer_no = 'P2'`)).toEqual([]);
});

test('nothing is written under an import that has checked its file', () =>
  asOnlyImport(bank.context.pool, expect.unreachable, async () => expect(await put(3)).toEqual({ outcome: 'busy' })));
