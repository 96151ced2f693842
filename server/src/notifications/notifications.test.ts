import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { block } from '../admin/blocking';

const bank = setUpBank();
const next = (phone, after) => phone.call('awaitNotifications', { input: { after, wait: 30 } });

test('a waiting read returns with the next notification, also if the database connection for signals was lost', async () => {
  const [payer, payee] = await Promise.all([bank.customer(), bank.customer()]);
  const waiting = next(payee, 0);
  const quote = await payer.quote(payee, 500);
  const cut = await bank.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'",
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
