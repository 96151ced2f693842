import { DAY, MINUTE } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { isReserved } from './rules';

const bank = setUpBank();
const listed = async (phone) => (await phone.call('listAliases')).items;
const holderOf = async (phone, alias) => (await phone.call('lookUp', { input: { by: 'alias', alias } })).payee?.name;
const addPending = (phone, type, value) =>
  phone.authorised('addAlias', { input: { accountId: phone.accounts[0].id, type, value } });

test('an alias can be paid only once its code is verified, and not after its removal', async () => {
  const [owner, payer] = await Promise.all([bank.customer({ name: 'Modou Fall' }), bank.customer()]);
  const { alias, challenge } = await addPending(owner, 'email', ' Modou@Shop.example');
  expect(challenge.sentTo).toBe('modou@shop.example');
  expect(await holderOf(payer, alias.value)).toBeUndefined();

  const verified = await owner.call('verifyAlias', { id: alias.id, input: { code: bank.codeFor(alias.value) } });
  expect(verified.status).toBe('active');
  expect(await holderOf(payer, 'MODOU@shop.example')).toBe('Modou Fall');

  await owner.authorised('removeAlias', alias);
  expect(await holderOf(payer, alias.value)).toBeUndefined();
  expect(JSON.stringify(bank.network.sent)).not.toContain(alias.value);
});

test('a pending alias blocks no one, and expires', async () => {
  const [squatter, owner] = await Promise.all([bank.customer(), bank.customer()]);
  const { alias } = await addPending(squatter, 'custom', 'chez.fanta');
  await addPending(squatter, 'custom', 'chez.binta');
  expect((await bank.addAlias(owner, 'custom', 'chez.fanta')).status).toBe('active');

  bank.advance(MINUTE);
  await squatter.call('resendAliasCode', alias);
  expect(
    await squatter.call('verifyAlias', { id: alias.id, input: { code: bank.codeFor(squatter.record.phone) } }),
  ).toEqual({ errorCode: 'ALIAS_TAKEN' });
  bank.advance(30 * MINUTE);
  await squatter.unlock();
  expect(await listed(squatter)).toEqual([]);
});

test('a removed custom alias is held for 90 days', async () => {
  const [owner, other] = await Promise.all([bank.customer(), bank.customer()]);
  await owner.authorised('removeAlias', await bank.addAlias(owner, 'custom', 'tailleur'));
  expect(await bank.addAlias(other, 'custom', 'tailleur')).toEqual({ errorCode: 'ALIAS_TAKEN' });
  bank.advance(90 * DAY);
  await other.unlock();
  expect((await bank.addAlias(other, 'custom', 'tailleur')).status).toBe('active');
  expect(await bank.addAlias(other, 'custom', 'Support')).toEqual({ errorCode: 'ALIAS_RESERVED' });
});

test.each([
  ['support_24', true],
  ['service.client', true],
  ['kinkeli-aide', true],
  ['banque.du.fleuve', true],
  ['aida', false],
  ['info.couture', false],
])('%s is reserved: %s', (alias, reserved) => {
  expect(isReserved(alias, 'Banque du Fleuve')).toBe(reserved);
});

test('the network may refuse a number that nobody is found at, and a repeat is told so too', async () => {
  const owner = await bank.customer();
  bank.network.directory.set(owner.record.phone, undefined);
  const { alias } = await addPending(owner, 'phone', owner.record.phone);
  const verify = () => owner.call('verifyAlias', { id: alias.id, input: { code: bank.codeFor(alias.value) } });
  expect([await verify(), await verify()]).toEqual([{ errorCode: 'ALIAS_REFUSED' }, { errorCode: 'ALIAS_REFUSED' }]);
  expect(await listed(owner)).toEqual([]);
});

test('a number that is removed and added again during an outage ends up registered', async () => {
  const owner = await bank.customer();
  const { phone } = owner.record;
  const first = await bank.addAlias(owner, 'phone', phone);
  bank.network.delivery.removeAlias = 'unreachable';
  await owner.authorised('removeAlias', first);
  expect(await bank.addAlias(owner, 'phone', phone)).toMatchObject({ status: 'pending', registering: true });

  bank.network.delivery = {};
  bank.advance(MINUTE);
  await bank.runDue();
  await bank.runDue();
  expect(await listed(owner)).toMatchObject([{ status: 'active' }]);
  expect(bank.network.sent.findLast((message) => [message.alias, message.phone].includes(phone)).type).toBe(
    'createAlias',
  );
});
