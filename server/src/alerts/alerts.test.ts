import { DAY, HOUR, SECOND, VERSION_HEADER } from '@kinkeli/core';
import { afterEach, expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { transact } from '../store/transact';
import { queueAlerts } from './due';

const bank = setUpBank();
const GRACE = 30 * SECOND;

/** Moves the clock, and gives the SMS that a customer has had since the last call. */
async function smsAfter(milliseconds, { record }) {
  await bank.runDue();
  bank.advance(milliseconds);
  await bank.runDue();
  const theirs = bank.messages.filter(({ to, text }) => to === record.phone && !/^\d{6}/.test(text));
  bank.messages = bank.messages.filter((message) => !theirs.includes(message));
  return theirs.map(({ text }) => text);
}

async function customers(...fields) {
  const phones = await Promise.all(fields.map((one) => bank.customer(one)));
  for (const phone of phones) await smsAfter(0, phone);
  return phones;
}

const poll = (phone, after, headers?) => phone.call('awaitNotifications', { input: { after }, headers });
const notify = ({ userId }, news, times = 1) =>
  transact(bank.context, { users: [userId] }, (work) => {
    for (let time = 0; time < times; time++) work.notify(userId, { payloadId: userId, ...news });
  });

afterEach(() => delete bank.context.push);

test("money in goes out after 30 seconds, once, in the payee's language and time, with no words of the payer's", async () => {
  const [payer, payee] = await customers({ name: 'See www.prize.example' }, { country: 'BJ' });
  await payee.call('setLanguage', { input: { language: 'fr' } });
  await payer.send(payee, 12_500, { reason: 'Call 123456' });
  expect(await smsAfter(GRACE - 1, payee)).toEqual([]);
  expect(await smsAfter(1, payee)).toEqual(["Kinkeli 12/01 11:00 - Vous avez recu 12 500 XOF. Détails dans l'appli."]);
  expect(await smsAfter(GRACE, payee)).toEqual([]);
  expect(await smsAfter(0, payer)).toEqual([]);
});

test('a request and a payment that failed go out, and a paid request makes one SMS', async () => {
  const [asker, payer] = await customers({}, {});
  await bank.addAlias(payer, 'email', payer.record.email);
  expect(await smsAfter(0, payer)).toEqual([expect.stringContaining('An alias was added')]);
  const request = await asker.call('createRequest', {
    key: crypto.randomUUID(),
    input: {
      payer: { by: 'alias', alias: payer.record.email },
      toAccountId: asker.accounts[0].id,
      amount: 3000,
      expiresInDays: 1,
    },
  });
  expect(await smsAfter(GRACE, payer)).toEqual([expect.stringContaining('asks you to pay 3 000 XOF')]);

  await payer.confirm(
    await payer.call('acceptRequest', { id: request.id, input: { fromAccountId: payer.accounts[0].id } }),
  );
  await bank.end(await payer.send(bank.outsider(), 700), 'PAYEE_BLOCKED');
  expect(await smsAfter(GRACE, asker)).toEqual([expect.stringContaining('You received 3 000 XOF')]);
  expect(await smsAfter(0, payer)).toEqual([expect.stringContaining('700 XOF did not go through')]);
});

test('an app takes a notification by asking for the next, since a reply may never arrive', async () => {
  const [payer, payee] = await customers({}, {});
  for (const amount of [100, 200]) await payer.send(payee, amount);
  expect((await poll(payee, 1)).items).toMatchObject([{ amount: 200 }]);
  expect(await smsAfter(GRACE, payee)).toEqual([expect.stringContaining('200 XOF')]);
});

test('a cursor beyond the last notification takes none', async () => {
  const [payer, payee] = await customers({}, {});
  await poll(payee, 99);
  await payer.send(payee, 100);
  expect(await smsAfter(GRACE, payee)).toHaveLength(1);
});

test('an app has not taken what its version cannot read', async () => {
  const [old, current] = await customers({}, {});
  for (const phone of [old, current]) {
    await notify(phone, { type: 'recall_received', amount: 250_000 });
    await notify(phone, { type: 'transfer_in', event: 'settled', amount: 100 });
  }
  await poll(old, 2, { [VERSION_HEADER]: '1.0.0' });
  await poll(current, 2);
  expect(await smsAfter(GRACE, old)).toEqual([expect.stringContaining('asks for 250 000 XOF back')]);
  expect(await smsAfter(0, current)).toEqual([]);
});

test('a push takes a notification, unless its provider refuses it', async () => {
  const [payer, reached, lost] = await customers({}, {}, {});
  bank.context.push = { send: (token) => (token === 'good' ? Promise.resolve() : Promise.reject(new Error('Gone'))) };
  await reached.call('setPushToken', { input: { pushToken: 'good' } });
  await lost.call('setPushToken', { input: { pushToken: 'stale' } });
  for (const payee of [reached, lost]) await payer.send(payee, 100);
  expect(await smsAfter(GRACE, reached)).toEqual([]);
  expect(await smsAfter(0, lost)).toHaveLength(1);
});

test('after ten in a day one more says that there is news, however many workers decide', async () => {
  const [payee] = await customers({});
  const moneyIn = { type: 'transfer_in', event: 'settled', amount: 100 };
  await notify(payee, moneyIn, 4);
  expect(await smsAfter(GRACE, payee)).toHaveLength(4);

  for (let commit = 0; commit < 60; commit++) await notify(payee, moneyIn);
  bank.advance(GRACE);
  await Promise.all([queueAlerts(bank.context), queueAlerts({ ...bank.context })]);
  const texts = await smsAfter(0, payee);
  expect(texts).toHaveLength(7);
  expect(texts.filter((text) => text.includes('more news in the app'))).toHaveLength(1);

  await notify(payee, moneyIn);
  await notify(payee, { type: 'security', event: 'pin_changed' });
  expect(await smsAfter(GRACE, payee)).toEqual([expect.stringContaining('PIN was changed')]);
  bank.advance(DAY);
  await notify(payee, moneyIn);
  expect(await smsAfter(GRACE, payee)).toEqual([expect.stringContaining('You received')]);
});

test('the switch turns alerts off, while a security notice goes at once, even if an app took it', async () => {
  const [payer, payee] = await customers({}, {});
  expect((await payee.overview()).user.smsAlerts).toBe(true);
  await payee.call('setSmsAlerts', { input: { smsAlerts: false } });
  expect((await payee.overview()).user.smsAlerts).toBe(false);
  await payer.send(payee, 100);
  expect(await smsAfter(GRACE, payee)).toEqual([]);

  await bank.signIn(payee.record);
  await poll(payee, 2);
  expect(await smsAfter(0, payee)).toEqual([
    'Kinkeli 12/01 10:00 - A new device signed in to your accounts. If this is unexpected, call the bank on +221338000000.',
  ]);

  await payee.call('setSmsAlerts', { input: { smsAlerts: true } });
  await payer.send(payee, 200);
  expect(await smsAfter(GRACE, payee)).toHaveLength(1);
});

test('a first sign-in and a PIN reset each make one SMS', async () => {
  const phone = await bank.customer();
  expect(await smsAfter(GRACE, phone)).toEqual([expect.stringContaining('was set up')]);
  await bank.resetPin(phone.record, '902741');
  expect(await smsAfter(GRACE, phone)).toEqual([expect.stringContaining('PIN was reset')]);
});

test('a flood of one kind of security notice is cut short for the hour, and hides no other kind', async () => {
  const [phone] = await customers({});
  await notify(phone, { type: 'security', event: 'pin_changed' }, 70);
  expect(await smsAfter(0, phone)).toHaveLength(60);
  await notify(phone, { type: 'security', event: 'new_device' });
  expect(await smsAfter(HOUR, phone)).toHaveLength(1);
  await notify(phone, { type: 'security', event: 'pin_changed' });
  expect(await smsAfter(0, phone)).toHaveLength(1);
});

test("near the bank's ceiling a security notice goes, and an alert does not", async () => {
  const [phone] = await customers({});
  bank.advance(9 * DAY);
  bank.settings.quotas = { ...bank.settings.quotas, sms: { count: 5, seconds: 3600 } };
  await notify(phone, { type: 'request_received', amount: 100 }, 6);
  expect(await smsAfter(GRACE, phone)).toHaveLength(4);
  await notify(phone, { type: 'security', event: 'new_device' });
  expect(await smsAfter(0, phone)).toHaveLength(1);
});

test('nothing goes to a customer who has never signed in, or about what is over an hour old', async () => {
  const [payer, payee] = await customers({}, {});
  const record = await bank.register();
  await payer.send(record, 100);
  expect(await smsAfter(GRACE, { record })).toEqual([]);

  await payer.send(payee, 100);
  expect(await smsAfter(HOUR + 1, payee)).toEqual([]);
  expect(await bank.query('select from pending_alerts')).toEqual([]);
});
