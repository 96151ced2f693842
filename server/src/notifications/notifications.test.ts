import { DAY } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { block } from '../admin/blocking';
import { auditLedger } from '../ledger/audit';
import { transact } from '../store/transact';

const bank = setUpBank();
const next = (phone, after) => phone.call('awaitNotifications', { input: { after, wait: 30 } });

test('a waiting read returns with the next notification, also if the database connection for signals was lost', async () => {
  const [payer, payee] = await Promise.all([bank.customer(), bank.customer()]);
  const waiting = next(payee, 0);
  const quote = await payer.quote(payee, 500);
  // That connection's last statement is its LISTEN until its first heartbeat.
  const cut = await bank.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query in ('listen kinkeli', 'show transaction_read_only')`,
  );
  expect(cut).toHaveLength(1);
  await payer.confirm(quote);
  expect(await waiting).toMatchObject({ unread: 1, items: [{ sequence: 1, type: 'transfer_in', amount: 500 }] });
});

test('payments at once are numbered without a gap, paged, and marked read by range', async () => {
  const [payee, ...payers] = await Promise.all(Array.from({ length: 5 }, () => bank.customer()));
  await Promise.all(Array.from({ length: 32 }, (_, index) => payers[index % 4].send(payee, 100)));

  expect((await next(payee, 0)).items.map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: 30 }, (_, index) => index + 1),
  );
  expect(await payee.call('markNotificationsRead', { input: { from: 2, to: 32 } })).toEqual({ unread: 1 });
  expect(await payee.call('markNotificationsRead', { input: { from: 30, to: 99 } })).toEqual({ unread: 1 });
  expect((await payee.call('listNotifications')).more).toBe(true);
  expect(await payee.call('listNotifications', { input: { before: 3 } })).toMatchObject({
    more: false,
    items: [{ read: true }, { read: false }],
  });
});

test("a push goes to the device's token, with a type and an id and nothing else", async () => {
  bank.context.push = { send: vi.fn(async () => {}) };
  const [payer, payee] = await Promise.all([bank.customer(), bank.customer()]);
  await payee.call('setPushToken', { input: { pushToken: 'token-1' } });
  await payer.send(payee, 500);
  await bank.idle();
  const [{ payloadId }] = await payee.notifications();
  expect(bank.context.push.send.mock.calls).toEqual([['token-1', { type: 'transfer_in', payloadId }]]);
});

const unread = async (phone) => (await phone.overview()).unread;

test("the bell counts one's own payment only if it ended late or badly, and until the app has shown it", async () => {
  const payer = await bank.customer();
  await payer.send(await bank.register(), 100);
  await bank.end(await payer.send(bank.outsider(), 200));
  expect(await unread(payer)).toBe(0);

  const [late, rejected] = [await payer.send(bank.outsider(), 300), await payer.send(bank.outsider(), 400)];
  await bank.end(rejected, 'PAYEE_LIMIT');
  bank.advance(30_000);
  await bank.end(late);
  expect(await unread(payer)).toBe(2);
  await payer.call('markNotificationsRead', { input: { from: 1, to: 99, transferId: late.transfer.id } });
  expect((await payer.notifications()).filter(({ read }) => !read)).toMatchObject([{ amount: 400 }]);
});

test('a sign-in counts on the other phones, and not on the new one', async () => {
  const first = await bank.customer();
  bank.advance(61_000);
  const second = await bank.signIn(first.record);
  expect([await unread(first), await unread(second)]).toEqual([1, 0]);
  expect(await second.notifications()).toMatchObject([{ event: 'new_device', read: true }]);
});

test('a paid request is one notification, and a cancelled one reaches its payer', async () => {
  const [requester, payer] = await Promise.all([bank.customer(), bank.customer()]);
  await bank.addAlias(payer, 'custom', 'le.payeur');
  const input = { payer: { by: 'alias', alias: 'le.payeur' }, toAccountId: requester.accounts[0].id, amount: 700 };
  const paid = await requester.call('createRequest', { key: randomUUID(), input });
  await payer.send(requester, 700);
  expect(await requester.notifications()).toMatchObject([{ type: 'request_accepted', payloadId: paid.id }]);

  const { id } = await requester.call('createRequest', { key: randomUUID(), input });
  await requester.call('cancelRequest', { id });
  expect((await payer.notifications())[0]).toMatchObject({ type: 'request_cancelled', payloadId: id, amount: 700 });

  const last = await requester.call('createRequest', { key: randomUUID(), input });
  await block(bank.context, requester.record.customerNo, { actor: 'test', reason: 'Fraud' });
  expect((await payer.notifications())[0]).toMatchObject({ type: 'request_cancelled', payloadId: last.id });
});

test('old notifications go, read or not, and numbers, counts, pages and waits stay right', async () => {
  const phone = await bank.customer();
  const { userId } = phone;
  const notify = (count) =>
    transact(bank.context, { users: [userId] }, (work) => {
      for (let made = 0; made < count; made++) work.notify(userId, { type: 'request_declined', payloadId: userId });
    });
  await notify(120);
  await phone.call('markNotificationsRead', { input: { from: 1, to: 70 } });
  bank.advance(2 * DAY);
  await notify(2);
  bank.advance(179 * DAY);
  await Promise.all([bank.runDue(), bank.runDue()]);
  await phone.unlock();

  const kept = [{ sequence: 121 }, { sequence: 122 }];
  expect(await phone.call('listNotifications')).toMatchObject({ items: kept.toReversed(), unread: 2, more: false });
  expect(await next(phone, 5)).toMatchObject({ items: kept, unread: 2 });
  const waiting = next(phone, 122);
  await notify(1);
  expect(await waiting).toMatchObject({ items: [{ sequence: 123 }], unread: 3 });

  // The audit still tells a lost one from a removed one.
  const miscount = (by) =>
    bank.query('update removed_notifications set total = total + $1 where user_id = $2', [by, userId]);
  await miscount(-1);
  expect((await auditLedger(bank.context.pool)).flatMap(({ examples }) => examples)).toEqual([userId]);
  await miscount(1);
});
