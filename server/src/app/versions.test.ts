import { VERSION, VERSION_HEADER } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { transact } from '../store/transact';
import { fitTo } from './versions';

const bank = setUpBank();

/** From now on the phone states this version. With an empty one it is the first app. */
function runs(phone, version) {
  phone.plainCall ??= phone.call;
  phone.call = (name, args) => phone.plainCall(name, { ...args, headers: { [VERSION_HEADER]: version } });
  return phone;
}

const notify = ({ userId }, events) =>
  transact(bank.context, { users: [userId] }, (work) => {
    for (const event of events) work.notify(userId, { type: 'security', event, payloadId: userId });
  });
const sequences = ({ items }) => items.map(({ sequence }) => sequence);

test('below the minimum an app can only unlock and ask about payments, and a repeated submit gets its first answer', async () => {
  const [phone, payee] = [runs(await bank.customer(), ''), await bank.register()];
  const [quote, unpaid, key] = [await phone.quote(payee, 500), await phone.quote(payee, 600), randomUUID()];
  const { transfer } = await phone.confirm(quote, { key });

  bank.settings.minAppVersion = '1.10.0';
  try {
    for (const version of ['', '1.9.0']) {
      const refusal = await runs(phone, version).overview();
      expect([refusal.http, refusal.errorCode]).toEqual([403, 'UPDATE_REQUIRED']);
      expect((await phone.unlock()).http).toBe(200);
      expect(await phone.confirm(unpaid)).toEqual({ errorCode: 'UPDATE_REQUIRED' });
      expect(await phone.confirm(quote, { key })).toMatchObject({ transfer });
      expect(await phone.call('findOutcome', { key })).toMatchObject({ outcome: 'sent', transfer });
      expect(await phone.call('getTransfer', { id: transfer.id })).toMatchObject({ transfer });
    }
    expect(await runs(phone, '1.10.0').balances()).toEqual([[49_500, 49_500]]);
  } finally {
    delete bank.settings.minAppVersion;
  }
});

test('notices that an app cannot read are in none of its pages, waits and counts, and are there once it updates', async () => {
  const phone = runs(await bank.customer(), '');
  const unreadable = Array(35).fill('address_changed');
  await notify(phone, ['alias_added', ...unreadable]);
  const waiting = phone.call('awaitNotifications', { input: { after: 1, wait: 30 } });
  expect(await phone.call('listNotifications')).toMatchObject({ items: [{ sequence: 1 }], unread: 1, more: false });

  await notify(phone, ['alias_removed', ...unreadable]);
  expect(sequences(await waiting)).toEqual([37]);
  expect((await phone.overview()).unread).toBe(2);
  expect(await phone.call('markNotificationsRead', { input: { from: 1, to: 37 } })).toEqual({ unread: 0 });
  expect((await runs(phone, VERSION).overview()).unread).toBe(70);
});

test('a push goes only to an app that can read its notice', async () => {
  bank.context.push = { send: vi.fn(async () => {}) };
  const phone = await bank.customer();
  for (const [version, pushToken] of [
    ['', 'old'],
    [VERSION, 'new'],
  ]) {
    await runs(phone, version).call('setPushToken', { input: { pushToken } });
    await notify(phone, ['alias_added', 'record_incomplete']);
    await bank.idle();
  }
  expect(bank.context.push.send.mock.calls.map(([token]) => token)).toEqual(['old', 'new', 'new']);
});

test('the first app is given the nearest kind and error code that it has words for', async () => {
  const phone = await bank.customer({ birthplace: null });
  await bank.end(await phone.send(bank.outsider(), 500), 'TRANSFER_DECLINED');
  expect((await phone.overview()).transfers).toMatchObject([{ errorCode: 'RECORD_INCOMPLETE' }]);
  expect((await runs(phone, '').overview()).transfers).toMatchObject([{ errorCode: 'TRANSFER_DECLINED' }]);

  const row = { direction: 'in', kind: 'correction', reason: 'posting' };
  expect(fitTo('1.0.0', { items: [row] })).toEqual({ items: [{ ...row, kind: 'return' }] });
});
