import { MINUTE } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { setUpDirectory } from '../../test/directory';

const bank = setUpBank();
const directory = setUpDirectory(bank);

async function withNumber() {
  const owner = await bank.customer({ balances: [0, 0] });
  const alias = await bank.addAlias(owner, 'phone', owner.record.phone);
  const moveTo = ({ id: accountId }, phone = owner) =>
    phone.authorised('moveAlias', { id: alias.id, input: { accountId } });
  return { owner, alias, moveTo, second: owner.accounts[1] };
}

test('a moved number pays into its new account at once, and the directory follows despite a lost answer', async () => {
  const { owner, alias, moveTo, second } = await withNumber();
  directory.next.removeAlias = 'unanswered';
  expect(await moveTo(second)).toEqual({ ...alias, accountId: second.id });
  await moveTo(second);
  await (await bank.customer()).send({ by: 'alias', alias: alias.value }, 700);
  expect((await owner.balances()).map(([balance]) => balance)).toEqual([0, 700]);

  bank.advance(MINUTE);
  await bank.runDue();
  expect(directory.held.get(alias.value).iban).toBe(second.iban);
  expect((await owner.notifications()).map(({ event }) => event)).toEqual(['settled', 'alias_moved', 'alias_added']);
});

test('adding one’s own alias again moves it once the code is verified, and a repeat is told the same', async () => {
  const { owner, alias, second } = await withNumber();
  const again = await owner.authorised('addAlias', {
    input: { accountId: second.id, type: 'phone', value: alias.value },
  });
  expect((await owner.overview()).aliases).toContainEqual(alias);
  const verify = () => owner.call('verifyAlias', { id: again.alias.id, input: { code: bank.codeFor(alias.value) } });
  const moved = { ...alias, accountId: second.id };
  expect([await verify(), await verify(), (await owner.overview()).aliases]).toEqual([moved, moved, [moved]]);
  await bank.idle();
  expect(directory.held.get(alias.value).iban).toBe(second.iban);
});

test('no alias moves to a closed account, with an incomplete record, or just after a PIN reset', async () => {
  const { owner, alias, moveTo, second } = await withNumber();
  await bank.query('update users set birthplace = null where id = $1', [owner.userId]);
  expect((await moveTo(second)).errorCode).toBe('RECORD_INCOMPLETE');
  await bank.query("update accounts set status = 'closed' where id = $1", [second.id]);
  expect((await moveTo(second)).errorCode).toBe('ACCOUNT_CLOSED');
  expect((await moveTo(second, await bank.resetPin(owner.record, '730418'))).errorCode).toBe('RECOVERY_RESTRICTED');
  expect(directory.held.get(alias.value).iban).toBe(owner.accounts[0].iban);
});
