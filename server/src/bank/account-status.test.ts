import { DAY, MINUTE } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { setUpCoreSystem } from '../../test/core-system';
import { registerCustomers } from '../accounts/register';
import { resolveTransfer } from '../transfers/resolve';

const bank = setUpBank();
const core = setUpCoreSystem(bank);

const FROZEN = { errorCode: 'ACCOUNT_FROZEN' };
const CLOSED = { errorCode: 'ACCOUNT_CLOSED' };
const TOMORROW = { schedule: { date: '2027-01-13', repeat: 'monthly' } };

const set = (phone, status, index = 0) => core.setStatus(phone.accounts[index].iban, status);
const accountsOf = async (phone) => (await phone.overview()).accounts;
const settle = ({ endToEndId }, about?) => bank.hear({ type: 'transferEnded', endToEndId, errorCode: null, about });
const answerTo = ({ endToEndId }) => bank.network.sentOf('answerTransfer', endToEndId).at(-1).refusal;
const statusOf = async (phone, request) => (await phone.call('getRequest', request)).status;
const ask = (phone, alias = '+221780009999', index = 0) =>
  phone.call('createRequest', {
    key: randomUUID(),
    input: { payer: { by: 'alias', alias }, toAccountId: phone.accounts[index].id, amount: 3000 },
  });

async function holderToldOf({ accounts: [{ iban }] }) {
  const endToEndId = randomUUID();
  await bank.hear({ type: 'ibanChecked', messageId: 'M', endToEndId, iban, asker: 'SNB810' });
  await bank.idle();
  return bank.network.sentOf('answerIbanCheck', endToEndId)[0].holder;
}

/** Returns a reader of the reasons with which the bank has refused it. */
async function billFromNetwork({ accounts: [{ iban }] }) {
  const endToEndId = randomUUID();
  await bank.hear({
    ...{ type: 'paymentRequested', messageId: 'M', endToEndId, channel: '401', request: { id: 'F-1' }, amount: 3000 },
    ...{ reason: null, expiresAt: null, requester: bank.outsider().party, payer: { iban } },
  });
  return () => bank.runDue().then(() => bank.network.sentOf('refuseRequest', endToEndId).map(({ reason }) => reason));
}

async function giveBack({ transfer: { reference: endToEndId, amount } }) {
  const returned = { type: 'moneyReturned', messageId: randomUUID(), endToEndId, amount, reasonCode: null };
  await bank.hear(returned);
  await bank.idle();
  return returned;
}

test.each([
  ['a debit posting', (phone) => core.post(phone.accounts[0].iban, -100)],
  ['a new status', (phone) => set(phone, 'frozen')],
])('%s wakes an app that watches its accounts', async (_name, change) => {
  const phone = await bank.customer();
  const watch = vi.spyOn(bank.context.signals, 'watch');
  const hasRead = new Promise((resolve) =>
    watch.mockImplementationOnce(({ read, ...rest }) => watch({ ...rest, read: () => read().finally(resolve) })),
  );
  const waiting = phone.call('awaitNotifications', { input: { after: 0, wait: 30, watchAccounts: true } });
  await hasRead;
  await change(phone);
  expect(await waiting).toEqual({ items: [], unread: 0, accountsVersion: phone.accounts[0].version + 1 });
});

test("a posting whose id is a transfer's reference does not wait for that transfer's return", async () => {
  const [payer, other] = await Promise.all([bank.customer(), bank.customer()]);
  const sent = await payer.send(bank.outsider(), 500);
  await bank.end(sent);
  await giveBack(sent);
  await core.post(other.accounts[0].iban, -50_000, { id: sent.transfer.reference });
  expect(await set(other, 'closed')).toMatchObject({ status: 'closed' });
});

describe('a frozen account', () => {
  test('restarts no schedule, and lets a running one be postponed', async () => {
    const phone = await bank.customer();
    const { id } = await phone.send(await bank.register(), 100, TOMORROW);
    const moveTo = (date) => phone.authorised('editSchedule', { id, input: { amount: 100, fee: 0, date } });
    await set(phone, 'frozen');
    expect(await moveTo('2027-01-14')).toMatchObject({ status: 'active', nextRunAt: '2027-01-14' });
    bank.advance(2 * DAY);
    await bank.runDue();
    await phone.unlock();
    expect([await phone.authorised('resumeSchedule', { id }), await moveTo('2027-01-20')]).toEqual([FROZEN, FROZEN]);
  });

  test('pays nothing, even on an earlier quote, until it is reopened', async () => {
    const [phone, payee] = await Promise.all([bank.customer(), bank.register()]);
    const [{ iban, version }] = phone.accounts;
    const quotes = [await phone.quote(payee, 100), await phone.quote(bank.outsider(), 100, TOMORROW)];
    const frozen = { iban, status: 'frozen', balance: 50_000, availableBalance: 50_000, sequence: 1 };
    expect([await core.setStatus(iban, 'frozen', 'Court order'), await set(phone, 'frozen')]).toEqual([frozen, frozen]);
    expect(await accountsOf(phone)).toMatchObject([{ status: 'frozen', version: version + 1 }]);

    for (const quote of quotes) expect(await phone.confirm(quote)).toEqual(FROZEN);
    expect([await phone.quote(payee, 100), await phone.quote(payee, 100, TOMORROW)]).toEqual([FROZEN, FROZEN]);
    expect(await core.post(iban, -100)).toEqual(FROZEN);
    expect(await core.post(iban, -100, { force: true })).toMatchObject({ balanceAfter: 49_900 });

    bank.advance(1);
    await set(phone, 'open');
    expect((await phone.send(payee, 900)).account).toMatchObject({ status: 'open', balance: 49_000 });
    expect(
      await bank.query(
        `select actor, note from audit_events where action = 'accountStatus' and user_id = $1 order by created_at`,
        [phone.userId],
      ),
    ).toEqual([
      { actor: 'Core', note: `${iban} frozen: Court order` },
      { actor: 'Core', note: `${iban} open` },
    ]);
  });

  test('receives in every way, and its transfer in flight still ends', async () => {
    const [phone, payer] = await Promise.all([bank.customer(), bank.customer()]);
    const sent = await phone.send(bank.outsider(), 5000);
    await set(phone, 'frozen');
    await bank.end(sent);
    await payer.send(phone, 100);
    await settle(await bank.offer(phone, { amount: 20 }));
    await core.post(phone.accounts[0].iban, 3);
    expect(await phone.balances()).toEqual([[45_123, 45_123]]);
    expect(await holderToldOf(phone)).toMatchObject({ name: 'Aïssatou Bâ' });
    expect((await ask(phone)).status).toBe('pending');
  });

  test("fails its scheduled run, and refuses the network's requests", async () => {
    const phone = await bank.customer();
    await phone.send(await bank.register(), 1000, TOMORROW);
    await set(phone, 'frozen');
    expect(await (await billFromNetwork(phone))()).toEqual(['account_blocked']);
    bank.setTime('2027-01-13T08:00:00Z');
    await bank.runDue();
    await phone.unlock();
    expect((await phone.call('listSchedules')).items).toMatchObject([{ status: 'failed', ...FROZEN }]);
    expect(await phone.balances()).toEqual([[50_000, 50_000]]);
  });
});

describe('closing', () => {
  test('waits for a balance of zero, and for each transfer or return in flight', async () => {
    const phone = await bank.customer({ balances: [5000] });
    const PENDING = { errorCode: 'PAYMENT_PENDING' };
    const reject = ({ endToEndId }, about?) =>
      bank.hear({ type: 'transferEnded', endToEndId, errorCode: 'TRANSFER_DECLINED', about });
    expect(await set(phone, 'closed')).toEqual({ errorCode: 'ACCOUNT_NOT_EMPTY', limit: 5000 });

    const sent = await phone.send(bank.outsider(), 5000);
    expect(await set(phone, 'closed')).toEqual(PENDING);
    await bank.end(sent);
    const incoming = await bank.offer(phone, { amount: 10 });
    expect(await set(phone, 'closed')).toEqual(PENDING);
    await reject(incoming);
    const returned = await giveBack(sent);
    expect(await set(phone, 'closed')).toEqual(PENDING);
    await reject(returned, returned.messageId);

    await core.post(phone.accounts[0].iban, -1, { force: true });
    expect(await set(phone, 'closed')).toEqual({ errorCode: 'ACCOUNT_NOT_EMPTY', limit: -1 });
    await core.post(phone.accounts[0].iban, 1);
    expect(await set(phone, 'closed')).toMatchObject({ status: 'closed' });
  });

  test('ends all paying in and out, and keeps the history', async () => {
    const [phone, payer] = await Promise.all([bank.customer({ balances: [5000] }), bank.customer()]);
    const [{ id, iban }] = phone.accounts;
    const sent = await phone.send(bank.outsider(), 5000);
    await bank.end(sent);
    const quote = await payer.quote(phone, 100);
    await set(phone, 'closed');

    expect(await payer.confirm(quote)).toEqual({ errorCode: 'PAYEE_BLOCKED' });
    expect(await payer.call('lookUp', { input: { by: 'iban', iban } })).toEqual({ errorCode: 'PAYEE_BLOCKED' });
    expect([
      await core.post(iban, 100),
      await core.post(iban, -100, { force: true }),
      await phone.quote(payer, 100, TOMORROW),
      await ask(phone),
      await bank.addAlias(phone, 'custom', 'couture'),
    ]).toEqual(Array(5).fill(CLOSED));
    expect(await holderToldOf(phone)).toBeNull();
    expect(await (await billFromNetwork(phone))()).toEqual(['account_closed']);
    expect(answerTo(await bank.offer(phone, { amount: 100 }))).toBe('account_closed');
    expect(answerTo(await giveBack(sent))).toBeNull();
    expect((await phone.call('listTransfers', { id, input: {} })).items).toMatchObject([{ id: sent.transfer.id }]);
  });

  test('leaves money that the network settles all the same to the operator, who reopens the account first', async () => {
    const phone = await bank.customer({ balances: [5000] });
    const sent = await phone.send(bank.outsider(), 5000);
    await bank.end(sent);
    await set(phone, 'closed');
    const [incoming, returned] = [await bank.offer(phone, { amount: 100 }), await giveBack(sent)];
    await settle(incoming);
    await settle(returned, returned.messageId);

    const references = [incoming.endToEndId, returned.messageId];
    const resolve = (reference) => resolveTransfer(bank.context, { reference, outcome: 'settled', actor: 'khady' });
    expect(await bank.query('select from contradictions where end_to_end_id = any($1)', [references])).toHaveLength(2);
    for (const reference of references) await expect(resolve(reference)).rejects.toThrow('is closed');
    await set(phone, 'open');
    for (const reference of references) await resolve(reference);
    expect(await phone.balances()).toEqual([[5100, 5100]]);
  });

  test("takes the account's aliases, address, schedules and requests, and no other's", async () => {
    const phone = await bank.customer({ balances: [0, 7000] });
    const [closing, staying] = phone.accounts;
    await bank.addAlias(phone, 'phone', phone.record.phone);
    await bank.addAlias(phone, 'custom', 'boutique');
    for (const { id } of phone.accounts) await phone.send(bank.outsider(), 100, { ...TOMORROW, fromAccountId: id });
    const requests = [await ask(phone), await ask(phone, undefined, 1)];
    const refusals = await billFromNetwork(phone);
    bank.network.sent.length = 0;
    await set(phone, 'closed');

    expect(await accountsOf(phone)).toMatchObject([
      { id: staying.id, isDefault: true, paymentAddress: staying.paymentAddress },
      { id: closing.id, isDefault: false, paymentAddress: null, status: 'closed' },
    ]);
    expect((await phone.call('listAliases')).items).toEqual([]);
    expect((await phone.call('listSchedules')).items).toMatchObject([{ fromAccountId: staying.id }]);
    expect(await Promise.all(requests.map((request) => statusOf(phone, request)))).toEqual(['cancelled', 'pending']);
    expect(await refusals()).toEqual([]);

    bank.advance(MINUTE);
    await bank.signIn(phone.record);
    await bank.runDue();
    expect(bank.network.sentOf('createAlias')).toEqual([]);
    expect(new Set(bank.network.sentOf('removeAlias'))).toEqual(
      new Set(
        [phone.record.phone, closing.paymentAddress].map((alias) => ({
          type: 'removeAlias',
          alias,
          accountClosed: true,
        })),
      ),
    );
  });

  test("the last account declines the requests received, and the customer's next one is the default", async () => {
    const [phone, requester] = await Promise.all([bank.customer({ balances: [0] }), bank.customer()]);
    const request = await ask(requester, (await bank.addAlias(phone, 'custom', 'garage')).value);
    const refusals = await billFromNetwork(phone);
    await set(phone, 'closed');
    expect([await statusOf(requester, request), await refusals()]).toEqual(['declined', ['account_closed']]);

    const opened = { ...phone.record.accounts[0], iban: 'SN00SN7008888888888888888888' };
    await registerCustomers(bank.context, [{ ...phone.record, accounts: [opened] }]);
    expect(await accountsOf(phone)).toMatchObject([{ iban: opened.iban, isDefault: true }, { isDefault: false }]);
  });

  test.each([true, false])('is undone by reopening, with the address removed already: %s', async (removed) => {
    const [phone, payer] = await Promise.all([bank.customer({ balances: [0] }), bank.customer()]);
    await set(phone, 'closed');
    if (removed) await bank.runDue();
    await set(phone, 'open');
    await bank.runDue();
    const [{ paymentAddress }] = await accountsOf(phone);
    expect(paymentAddress !== phone.accounts[0].paymentAddress).toBe(removed);
    expect((await payer.send({ by: 'alias', alias: paymentAddress }, 100)).transfer.status).toBe('settled');
  });

  test('and a credit that race never both succeed', async () => {
    for (let round = 0; round < 8; round++) {
      const record = await bank.register({ balances: [0] });
      const calls = [() => set(record, 'closed'), () => core.post(record.accounts[0].iban, 1)];
      const answers = await Promise.all((round % 2 ? calls : calls.reverse()).map((call) => call()));
      expect(answers.flatMap(({ errorCode }) => errorCode ?? [])).toEqual([expect.stringMatching(/^ACCOUNT_/)]);
    }
  });
});

test('an unknown account or status is refused', async () => {
  expect(await core.setStatus('SN08SN0100152000048500003035', 'frozen')).toEqual({ errorCode: 'NOT_FOUND' });
  expect(await set(await bank.register(), 'dormant')).toEqual({ errorCode: 'INVALID_REQUEST', field: 'status' });
});
