import { MINUTE } from '@kinkeli/core';
import { afterEach, expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { listed, scheduling } from '../../test/schedules';
import { runSchedules } from './runs';

const bank = setUpBank();
const scheduled = scheduling(bank);
afterEach(async () => {
  vi.restoreAllMocks();
  await bank.query('delete from schedules');
});

async function rent(repeat = 'weekly', payee = bank.outsider()) {
  const schedule = await scheduled('2027-01-13', repeat, { payee, amount: 5000 });
  const { payer } = schedule;
  return {
    ...schedule,
    payee,
    history: async () => (await payer.call('listTransfers', { id: payer.accounts[0].id })).items,
    told: async () => (await payer.notifications()).flatMap(({ type, event }) => (type === 'security' ? [] : event)),
  };
}

/** Holds back the network's answer to some messages, until the returned function gives their delivery. */
function holdBack(isHeld) {
  const { send } = bank.network;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  vi.spyOn(bank.network, 'send').mockImplementation((message) => (isHeld(message) ? released : send(message)));
  return release;
}

test.each([
  ['findAlias', 'weekly', { status: 'active', nextRunAt: '2027-01-20' }],
  ['transfer', 'monthly', { status: 'active', nextRunAt: '2027-02-13' }],
  ['transfer', 'none', { status: 'completed' }],
])('while no %s gets out, a run that repeats %s waits, and is then made once', async (type, repeat, afterwards) => {
  const { payer, payee, at, history, told } = await rent(repeat);
  bank.network.delivery[type] = 'unreachable';
  expect(await at('2027-01-13T08:00:00Z')).toMatchObject({ status: 'active', delayed: true, nextRunAt: '2027-01-13' });
  await at('2027-01-13T08:00:05Z');
  expect(await payer.overview()).toMatchObject({
    transfers: [],
    accounts: [{ availableBalance: 50_000 }],
    limits: { usedToday: 0 },
  });

  bank.network.delivery = {};
  expect((await payer.quote(payee, 5000)).warnings).toContain('possible_duplicate');
  expect((await payer.quote(payee, 5001)).warnings).not.toContain('possible_duplicate');
  expect(await at('2027-01-13T08:00:15Z')).toMatchObject({ ...afterwards, delayed: false });
  await bank.end({ transfer: (await history())[0] });
  await at('2027-01-13T09:00:00Z');
  expect(await history()).toMatchObject([{ status: 'settled', amount: 5000 }]);
  expect(await told()).toEqual(['settled']);
});

test("a run whose payee's bank is down all day is tried less and less often, told of once, and fails with the day", async () => {
  const { payee, at, history, told } = await rent();
  bank.network.directory.set(payee.alias, 'unavailable');
  for (let minute = 0; minute <= 30; minute++) {
    bank.setTime(Date.parse('2027-01-13T08:00:00Z') + minute * MINUTE);
    await runSchedules(bank.context);
  }
  // One at its creation, then at 0, 1, 2, 3, 4, 6, 9, 14, 19, 24 and 29 minutes.
  expect(bank.network.sentOf('findAlias').filter(({ alias }) => alias === payee.alias)).toHaveLength(12);
  expect(await at('2027-01-13T23:50:00Z')).toMatchObject({ status: 'active', delayed: true });
  expect(await at('2027-01-14T00:00:00Z')).toMatchObject({
    status: 'failed',
    errorCode: 'SCHEDULE_MISSED',
    delayed: false,
  });
  expect([await history(), await told()]).toEqual([[], ['failed', 'delayed']]);
});

test('a transfer that may have left is never made again, even if the network then rejects it for an outage', async () => {
  const { at, history } = await rent();
  bank.network.delivery.transfer = 'unknown';
  await at('2027-01-13T08:00:00Z');
  await at('2027-01-13T09:00:00Z');
  await bank.end({ transfer: (await history())[0] }, 'INSTITUTION_UNAVAILABLE');
  expect(await at('2027-01-13T10:00:00Z')).toMatchObject({ status: 'failed' });
  expect(await history()).toMatchObject([{ status: 'rejected' }]);
});

test.each([
  ['paused', 'weekly', ({ payer, id }) => payer.call('pauseSchedule', { id })],
  [
    'given a new amount',
    'weekly',
    ({ payer, id }) => payer.authorised('editSchedule', { id, input: { amount: 7000, fee: 0, date: '2027-01-20' } }),
  ],
  ['suspected', 'none', ({ payer }) => payer.authorised('revokeDevice', { id: payer.deviceId })],
])('a schedule that is %s while its transfer fails to leave does not try again', async (_, repeat, interfere) => {
  const schedule = await rent(repeat);
  const release = holdBack(({ type }) => type === 'transfer');
  bank.setTime('2027-01-13T08:00:00Z');
  await runSchedules(bank.context);
  await schedule.payer.unlock();
  expect((await interfere(schedule)).http).toBe(200);
  release('unreachable');
  await bank.idle();
  expect(await bank.query('select status from schedules')).toEqual([{ status: 'failed' }]);
});

test('hundreds of runs to a bank that does not answer delay no other, also one that falls due meanwhile', async () => {
  const slow = await rent('none', bank.outsider('Adjoua Koné', 'CIB820'));
  await bank.query(`insert into schedules select copy.* from schedules, generate_series(1, 450) place,
    jsonb_populate_record(schedules, jsonb_build_object('id', md5(place::text)::uuid)) copy`);
  await bank.query(`update schedules set due_at = '2027-01-13T06:00Z'`);
  const inBenin = await scheduled('2027-01-13', 'none', { country: 'BJ' });
  const later = await rent('none');
  const statusOf = async ({ payer }) => payer.unlock().then(async () => (await listed(payer))[0].status);

  const release = holdBack(({ alias }) => alias === slow.payee.alias);
  bank.setTime('2027-01-13T07:00:00Z');
  const round = runSchedules(bank.context);
  try {
    await expect.poll(() => statusOf(inBenin), { timeout: 5000 }).toBe('completed');
    bank.setTime('2027-01-13T08:00:00Z');
    await expect.poll(() => statusOf(later), { timeout: 5000 }).toBe('completed');
  } finally {
    release('unreachable');
    await round;
  }
});
