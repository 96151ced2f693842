import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, localDay, MINUTE } from '@kinkeli/core';
import { PAYEES } from '@kinkeli/dev/network/directory';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { outcomeOf, quoteTo, startPair, tally, times } from './pair';

const PATIENCE = { timeout: 20_000 };
const OUTSIDE = PAYEES.cheikh.iban;
let pair;
let inBank;

beforeAll(async () => {
  pair = await startPair();
  inBank = (await pair.newCustomer([0])).accounts[0].iban;
});
afterEach(async () => {
  pair.callBack();
  await pair.network.setMode('settle');
  expect(await pair.violations()).toEqual([]);
});
afterAll(() => pair.stop());

const submit = (customer, quote) => customer.call('submitTransfer', customer.confirm(quote));
const balanceOf = async (customer) => (await customer.account()).balance;
const tomorrow = () => addDays(localDay(pair.clock.now(), 'SN'), 1);

async function sendIntoSilence(customer, amount) {
  await pair.network.setMode('silent');
  const { transfer } = await submit(customer, await quoteTo(customer, OUTSIDE, amount));
  await vi.waitUntil(() => pair.network.books.transfers.has(transfer.reference), PATIENCE);
  return transfer;
}

test('40 submits of one key at once give one transfer, sent once', async () => {
  const customer = await pair.newCustomer([500_000]);
  const confirmed = customer.confirm(await quoteTo(customer, OUTSIDE, 10_000));
  const answers = await times(40, () => customer.call('submitTransfer', confirmed));

  const { id, reference } = answers[0].transfer;
  expect(answers.map(({ transfer }) => transfer.id)).toEqual(Array(40).fill(id));
  const { account } = await customer.call('getTransfer', { id, input: { wait: 20 } });
  expect(account).toMatchObject({ balance: 489_950, availableBalance: 489_950 });
  expect(pair.network.books.transfers.get(reference)).toMatchObject({ status: 'settled', arrivals: 1 });
});

test('40 sends of 10,000 from 50,000 give five', async () => {
  const customer = await pair.newCustomer([50_000]);
  const quotes = await times(40, () => quoteTo(customer, inBank, 10_000));
  expect(await tally(quotes.map((quote) => submit(customer, quote)))).toEqual({ ok: 5, INSUFFICIENT_FUNDS: 35 });
  expect(await balanceOf(customer)).toBe(0);
});

test('40 sends of 1,000,000 from two accounts stop at the daily limit', async () => {
  const customer = await pair.newCustomer([30_000_000, 30_000_000]);
  const quotes = await times(40, (index) =>
    quoteTo(customer, inBank, 1_000_000, { fromAccountId: customer.accounts[index % 2].id }),
  );
  expect(await tally(quotes.map((quote) => submit(customer, quote)))).toEqual({ ok: 5, DAILY_LIMIT_EXCEEDED: 35 });
  const { accounts, limits } = await customer.call('getOverview', {});
  expect([accounts[0].balance + accounts[1].balance, limits.usedToday]).toEqual([55_000_000, 5_000_000]);
});

test('opposing transfers do not deadlock', async () => {
  const both = await times(2, () => pair.newCustomer([1_000_000]));
  const quotes = await times(100, (index) =>
    quoteTo(both[index % 2], both[1 - (index % 2)].accounts[0].iban, index % 2 ? 1000 : 3000),
  );
  expect(await tally(quotes.map((quote, index) => submit(both[index % 2], quote)))).toEqual({ ok: 100 });
  expect(await Promise.all(both.map(balanceOf))).toEqual([900_000, 1_100_000]);
});

test('of 50 wrong PINs at once, five are checked', async () => {
  const customer = await pair.newCustomer([50_000]);
  const quote = await quoteTo(customer, inBank, 1000);
  const refusals = await times(50, () => {
    const input = { quoteId: quote.id, proof: { method: 'pin', mac: randomBytes(32).toString('hex') } };
    return customer.call('submitTransfer', { key: randomUUID(), input }).catch(({ refusal }) => refusal);
  });

  const wrong = refusals.filter(({ errorCode }) => errorCode === 'PIN_WRONG');
  expect(wrong.map(({ triesLeft }) => triesLeft).sort()).toEqual([1, 2, 3, 4]);
  expect(refusals.filter(({ errorCode }) => errorCode === 'PIN_TRIES_EXHAUSTED')).toHaveLength(46);
  const { rows } = await pair.pool.query('select wrong_pins from users where id = $1', [customer.userId]);
  expect(rows).toEqual([{ wrong_pins: 5 }]);
  expect(await outcomeOf(submit(customer, quote))).toBe('PIN_TRIES_EXHAUSTED');
});

test('a proof for one quote fails for another', async () => {
  const customer = await pair.newCustomer([50_000]);
  const [confirmed, other] = await times(2, () => quoteTo(customer, inBank, 1000));
  const { key, input } = customer.confirm(confirmed);
  expect(await outcomeOf(customer.call('submitTransfer', { key, input: { ...input, quoteId: other.id } }))).toBe(
    'PIN_WRONG',
  );
  expect(await balanceOf(customer)).toBe(50_000);
  expect(await outcomeOf(customer.call('submitTransfer', { key, input }))).toBe('ok');
});

test('a refused key stays refused after funds arrive', async () => {
  const customer = await pair.newCustomer([10_000]);
  const [first, second] = await times(2, () => quoteTo(customer, inBank, 10_000));
  await submit(customer, first);
  const confirmed = customer.confirm(second);
  const again = () => customer.call('submitTransfer', confirmed);
  expect(await outcomeOf(again())).toBe('INSUFFICIENT_FUNDS');

  await pair.network.moneyIn({ from: 'oumou', iban: customer.accounts[0].iban, amount: 90_000 });
  expect(await tally([again(), again()])).toEqual({ INSUFFICIENT_FUNDS: 2 });
  expect(await balanceOf(customer)).toBe(90_000);
});

test('a submit that arrives after its key was closed is refused', async () => {
  const customer = await pair.newCustomer([50_000]);
  const confirmed = customer.confirm(await quoteTo(customer, inBank, 1000));
  expect(await customer.over(pair.to(0))('findOutcome', { key: confirmed.key })).toEqual({ outcome: 'not_sent' });
  expect(await outcomeOf(customer.over(pair.to(1))('submitTransfer', confirmed))).toBe('KEY_CLOSED');
  expect(await balanceOf(customer)).toBe(50_000);
});

test('a submit and the question about it agree, whichever comes first', async () => {
  const customer = await pair.newCustomer([50_000]);
  const stories = await times(30, async () => {
    const confirmed = customer.confirm(await quoteTo(customer, inBank, 1000));
    const [submitted, { outcome }] = await Promise.all([
      outcomeOf(customer.call('submitTransfer', confirmed)),
      customer.call('findOutcome', { key: confirmed.key }),
    ]);
    return `${submitted}, ${outcome}`;
  });
  const sent = stories.filter((story) => story !== 'KEY_CLOSED, not_sent');
  expect(sent).toEqual(sent.map(() => 'ok, sent'));
  expect(await balanceOf(customer)).toBe(50_000 - sent.length * 1000);
});

test('a callback delivered to one process wakes a read that waits in the other', async () => {
  const customer = await pair.newCustomer([50_000]);
  const { id } = await sendIntoSilence(customer, 5000);
  const waiting = customer.over(pair.to(0))('getTransfer', { id, input: { wait: 20 } });
  expect(await Promise.race([waiting, sleep(300, 'still waiting')])).toBe('still waiting');

  pair.callBack([1]);
  await pair.network.setMode('settle');
  // A wait that runs out gives what it last read, which was "pending".
  expect((await waiting).transfer.status).toBe('settled');
});

test('a rejection after midnight gives the allowance back to the day that it came from', async () => {
  const midnight = Date.parse(tomorrow());
  await pair.advanceTo(new Date(midnight - 5 * MINUTE));
  const customer = await pair.newCustomer([30_000_000]);
  const { id } = await sendIntoSilence(customer, 2_000_000);

  await pair.advanceTo(new Date(midnight + MINUTE));
  for (const amount of [2_000_000, 2_000_000, 1_000_000])
    await submit(customer, await quoteTo(customer, inBank, amount));
  await pair.network.setMode('reject');

  expect(await customer.call('getTransfer', { id, input: { wait: 20 } })).toMatchObject({
    transfer: { status: 'rejected' },
    account: { availableBalance: 25_000_000 },
    limits: { usedToday: 5_000_000 },
  });
  expect(await outcomeOf(quoteTo(customer, inBank, 100))).toBe('DAILY_LIMIT_EXCEEDED');
});

test('accepting from two devices, cancelling, declining and expiry at once have one winner', async () => {
  const [requester, payer] = await times(2, () => pair.newCustomer([100_000]));
  await payer.addAlias('custom', 'two.phones');
  await pair.advanceTo(new Date(pair.clock.now().getTime() + 2 * MINUTE));
  const devices = [payer, await payer.addDevice()];

  // Each of the five gets a head start in turn, and then none does.
  for (let round = 0; round < 12; round++) {
    const input = { payer: { by: 'alias', alias: 'two.phones' }, toAccountId: requester.accounts[0].id, amount: 3000 };
    const { id, expiresAt } = await requester.call('createRequest', { key: randomUUID(), input });
    await pair.advanceTo(new Date(Date.parse(expiresAt) - MINUTE));
    const before = await Promise.all([payer, requester].map(balanceOf));
    const quotes = await times(2, (index) =>
      devices[index].call('acceptRequest', { id, input: { fromAccountId: payer.accounts[0].id } }),
    );

    const rivals = [
      ['accepted', () => submit(devices[0], quotes[0])],
      ['accepted', () => submit(devices[1], quotes[1])],
      ['cancelled', () => requester.call('cancelRequest', { id })],
      ['declined', () => payer.call('declineRequest', { id })],
      [null, () => pair.advanceTo(new Date(expiresAt))],
    ];
    const outcomes = await times(5, (index) =>
      sleep(index === round ? 0 : index === 4 ? 15 : 5).then(() => outcomeOf(rivals[index][1]())),
    );
    const winners = rivals.flatMap(([status], index) => (status && outcomes[index] === 'ok' ? status : []));

    const { status } = await requester.call('getRequest', { id });
    expect(winners).toEqual(status === 'expired' ? [] : [status]);
    const paid = status === 'accepted' ? 3000 : 0;
    expect(await Promise.all([payer, requester].map(balanceOf))).toEqual([before[0] - paid, before[1] + paid]);
  }
});

test('two processes run each due schedule once, at 07:00 UTC for a customer in Benin', async () => {
  const customer = await pair.newCustomer([100_000], 'BJ');
  const schedule = { date: tomorrow(), repeat: 'weekly' };
  await times(20, async (index) => {
    const quote = await quoteTo(customer, index % 2 ? inBank : OUTSIDE, 1000, { schedule });
    await customer.call('createSchedule', customer.confirm(quote));
  });
  const aRoundOfBothWorkers = () => sleep(1200);

  await pair.advanceTo(new Date(`${schedule.date}T06:58:00Z`));
  await aRoundOfBothWorkers();
  expect(await balanceOf(customer)).toBe(100_000);

  await pair.advanceTo(new Date(`${schedule.date}T07:00:00Z`));
  await expect.poll(() => balanceOf(customer), PATIENCE).toBe(80_000);
  await pair.advanceTo(new Date(`${schedule.date}T09:00:00Z`));
  await aRoundOfBothWorkers();
  expect(await customer.account()).toMatchObject({ balance: 80_000, availableBalance: 80_000 });
  const { items } = await customer.call('listSchedules', {});
  expect(items.map(({ nextRunAt }) => nextRunAt)).toEqual(Array(20).fill(addDays(schedule.date, 7)));
});
