import { MINUTE } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { registerCustomers } from '../accounts/register';

const bank = setUpBank();
const accept = (phone) => phone.call('acceptAliasOffer', { input: { accountId: phone.accounts[0].id } });

async function expectNoOffer(phone) {
  expect([(await phone.overview()).aliasOffer, await accept(phone)]).toEqual([
    null,
    { errorCode: 'ALIAS_OFFER_EXPIRED' },
  ]);
}

test('the number of a first sign-in becomes an alias with no second code, once', async () => {
  const phone = await bank.customer();
  const value = phone.record.phone;
  const code = bank.codeFor(value);
  expect((await phone.overview()).aliasOffer).toMatchObject({ value });
  const [alias, repeat] = await Promise.all([accept(phone), accept(phone)]);
  expect(alias).toMatchObject({ id: repeat.id, value, status: 'active' });
  expect(await phone.overview()).toMatchObject({ aliases: [alias], aliasOffer: null });
  expect(bank.codeFor(value)).toBe(code);

  await phone.authorised('removeAlias', alias);
  expect(await accept(phone)).toEqual({ errorCode: 'NOT_FOUND' });
});

test('it is for that device only, and for 15 minutes', async () => {
  const phone = await bank.customer();
  await expectNoOffer(await bank.signIn(phone.record));
  bank.advance(15 * MINUTE);
  await phone.unlock();
  await expectNoOffer(phone);
});

test('there is none after a sign-in by e-mail, or once the number has left the record', async () => {
  const record = await bank.register();
  const { ticket } = await bank.verify(record.email);
  await bank.call('matchCustomer', { ticket, ...record });
  await expectNoOffer(await bank.finishSignIn(record, ticket));

  const phone = await bank.customer();
  await registerCustomers(bank.context, [{ ...phone.record, phone: '+221765558888' }]);
  await expectNoOffer(phone);
});
