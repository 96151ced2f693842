import { formatIban, ibanOf } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { setUpCoreSystem } from '../../test/core-system';

const bank = setUpBank();
const core = setUpCoreSystem(bank);

const iban = ibanOf('SN', 'SN7000100100000000777001');
const account = { iban: formatIban(iban), type: 'current', openedOn: '2027-01-11', openingBalance: 25_000 };
const record = {
  ...{ name: 'Ndèye Sarr', birthDate: '02/03/1990', country: 'SN', phone: '77 444 00 01', city: 'Mbour' },
  ...{ idKind: 'national_id', idNumber: '2751199000431', accounts: [account] },
};
const put = (changes?, customerNo = '777') => core.call('putCustomer', customerNo, { ...record, ...changes });

test('a customer is added once and then updated, with one opening line and a trail', async () => {
  const repeats = await Promise.all([put(), put()]);
  expect(repeats.map(({ outcome }) => outcome).sort()).toEqual(['created', 'unchanged']);
  expect(repeats.flatMap(({ openedIbans }) => openedIbans)).toEqual([iban]);
  expect(await put({ city: 'Dakar', reason: 'Moved', accounts: [{ ...account, openingBalance: 1 }] })).toEqual({
    ...{ customerNo: '777', outcome: 'updated' },
    ...{ changedFields: ['city'], openedIbans: [] },
  });

  const phone = await bank.signIn({ customerNo: '777', birthDate: '1990-03-02', phone: '+221774440001' });
  expect(phone.accounts).toMatchObject([{ iban, balance: 25_000, status: 'open' }]);
  expect((await core.movements()).items).toMatchObject([{ iban, kind: 'opening', amount: 25_000 }]);
  expect(await bank.query(`select actor, note from audit_events where action = 'updateRecord'`)).toEqual([
    { actor: 'Core', note: 'city: Moved' },
  ]);
});

test("a wrong value, another customer's, and a misspelt field are each named", async () => {
  expect(await put({ phone: '12', accounts: [{ ...account, type: 'loan' }] })).toMatchObject({
    errorCode: 'RECORD_INVALID',
    faults: [{ field: 'phone' }, { field: 'accounts.0.type' }],
  });
  const { phone } = await bank.register();
  expect(await put({ phone })).toMatchObject({ errorCode: 'RECORD_CONFLICT', faults: [{ field: 'phone' }] });
  expect(await put({ mail: 'ndeye@mail.example' })).toEqual({ errorCode: 'INVALID_REQUEST', field: 'mail' });
});
