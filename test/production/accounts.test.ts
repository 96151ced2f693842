import { randomUUID } from 'node:crypto';
import { formatIban } from '@kinkeli/core';
import { setUpBank } from '@kinkeli/server/test/bank';
import { beforeEach, expect, test } from 'vitest';
import { operatorOf } from './operator';

const bank = setUpBank();
const admin = operatorOf(bank, {
  ...{ SUDO_USER: 'khady', BANK_NAME: 'Banque du Fleuve' },
  ...{ SUPPORT_PHONE: '+221338000000', SUPPORT_EMAIL: 'help@bank.example' },
});

// The commands go by the system's clock.
beforeEach(() => bank.setTime(Date.now()));

test('post corrects a balance once, and overdraws only when forced', async () => {
  const phone = await bank.customer();
  const [{ iban }] = phone.accounts;
  const post = (side, amount, id, ...more) =>
    admin('post', formatIban(iban), side, amount, '--id', id, '--label', 'Régularisation', ...more);

  const printed = await post('Credit', '10 000 F CFA', 'V-1', '--reason', 'Wrong opening balance');
  expect(printed).toContain('a balance of 60 000 XOF');
  expect(await post('credit', '10000', 'V-1')).toBe(printed);
  await expect(post('debit', '10000', 'V-1')).rejects.toThrow('given to another posting');
  await expect(post('debit', '0', 'V-2')).rejects.toThrow('must be from 1');
  await expect(post('debit', '70000', 'V-2')).rejects.toThrow('has 60 000 XOF available');
  await post('debit', '70000', 'V-3', '--force');

  expect(await phone.balances()).toEqual([[-10_000, -10_000]]);
  expect(await bank.query(`select actor, note from audit_events where action = 'post' order by note`)).toEqual([
    { actor: 'khady', note: `V-1 ${iban} 10000: Wrong opening balance` },
    { actor: 'khady', note: `V-3 ${iban} -70000 forced` },
  ]);
});

test('account freezes, closes and reopens, and no correction reaches a closed account', async () => {
  const phone = await bank.customer({ balances: [5000] });
  const [{ iban }] = phone.accounts;
  const statusAfter = (action) =>
    admin('account', iban, action).then(async () => (await phone.overview()).accounts[0].status);
  await expect(admin('account', iban.slice(1), 'freeze')).rejects.toThrow('is not an IBAN');
  await expect(statusAfter('close')).rejects.toThrow('a balance of 5 000 XOF');
  const sent = await phone.send(bank.outsider(), 5000);
  expect(await statusAfter('Freeze')).toBe('frozen');
  await expect(statusAfter('close')).rejects.toThrow('still pending');
  await bank.end(sent);
  expect(await statusAfter('close')).toBe('closed');

  await bank.end(sent, 'TRANSFER_DECLINED');
  const resolve = () => admin('resolve', sent.transfer.reference, 'rejected', '--reason', 'Report 3');
  await expect(resolve()).rejects.toThrow(`Nothing was changed: ${iban} is closed. Reopen the account first.`);
  expect(await statusAfter('reopen')).toBe('open');
  await resolve();
  expect(await phone.balances()).toEqual([[5000, 5000]]);
});

test("block closes the customer's requests both ways, and one that is being paid if that payment fails", async () => {
  const [phone, friend] = await Promise.all([bank.customer(), bank.customer()]);
  const ask = (from, alias, amount) =>
    from.call('createRequest', {
      key: randomUUID(),
      input: { payer: { by: 'alias', alias }, toAccountId: from.accounts[0].id, amount },
    });
  await ask(phone, (await bank.addAlias(friend, 'custom', 'voisine')).value, 1000);
  await ask(phone, bank.outsider().alias, 2000);
  await ask(friend, (await bank.addAlias(phone, 'custom', 'cousine')).value, 3000);
  const [{ endToEndId }] = bank.network.sentOf('requestPayment');
  await bank.offer(phone, { endToEndId, amount: 2000 });
  const statuses = async () =>
    (await bank.query('select status from requests order by amount')).map(({ status }) => status);

  await admin('block', phone.record.customerNo);
  expect(await statuses()).toEqual(['cancelled', 'pending', 'declined']);
  await bank.hear({ type: 'transferEnded', endToEndId, errorCode: 'TRANSFER_DECLINED' });
  expect(await statuses()).toEqual(['cancelled', 'cancelled', 'declined']);
});
