import { ibanOf, MINUTE } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { registerCustomers } from './register';

const bank = setUpBank();
const addressesOf = async (phone) =>
  (await phone.call('listAccounts')).items.map(({ paymentAddress }) => paymentAddress);

test('each account gets a payment address once the network answers, one added later too', async () => {
  bank.network.delivery.createAlias = 'unreachable';
  const owner = await bank.customer();
  expect(await addressesOf(owner)).toEqual([null]);

  const later = { ...owner.record.accounts[0], iban: ibanOf('SN', `SN700${'5'.repeat(19)}`) };
  await registerCustomers(bank.context, [{ ...owner.record, accounts: [later] }]);
  bank.network.delivery = {};
  bank.advance(MINUTE);
  await bank.runDue();
  const addresses = await addressesOf(owner);
  expect(addresses).toEqual([expect.any(String), expect.any(String)]);

  await bank.hear({
    type: 'aliasCreated',
    id: bank.network.sentOf('createAlias').at(-1).id,
    alias: crypto.randomUUID(),
  });
  expect(await addressesOf(owner)).toEqual(addresses);
});
