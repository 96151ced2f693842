import { addDays } from '@kinkeli/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { scheduling } from '../../test/schedules';
import { planEdit, runAfter } from './dates';

const bank = setUpBank();
const scheduled = scheduling(bank);
const edit = ({ payer, id }, input) =>
  payer.authorised('editSchedule', { id, input: { amount: 500, fee: 0, ...input } });
const outlook = async ({ payer, id }, date) =>
  (await payer.call('getScheduleFee', { id, input: { amount: 500, date } })).outlook;

test('a new date restarts a paused one-off only once its own has passed, and only as the review said', async () => {
  const schedule = await scheduled('2027-01-13', 'none');
  await schedule.payer.call('pauseSchedule', schedule);
  expect(await outlook(schedule, '2027-01-14')).toMatchObject({ willRun: false });
  expect(await edit(schedule, { date: '2027-01-14' })).toMatchObject({ status: 'paused' });

  await schedule.at('2027-01-15T10:00:00Z');
  expect(await edit(schedule, { date: '2027-01-20', seenWillRun: false })).toEqual({ errorCode: 'SCHEDULE_CHANGED' });
  expect(await outlook(schedule, '2027-01-20')).toEqual({ willRun: true, thenThisTime: null, thenForGood: null });
  await edit(schedule, { date: '2027-01-20' });
  expect(await schedule.at('2027-01-20T08:00:00Z')).toMatchObject({ status: 'completed' });
  expect(await schedule.balance()).toBe(49_500);
});

async function failedOnThe31st() {
  const schedule = await scheduled('2027-01-31', 'monthly', { amount: 60_000 });
  await schedule.at('2027-01-31T08:00:00Z');
  return schedule;
}

test('the overview lists a failed schedule until it is restarted', async () => {
  const schedule = await failedOnThe31st();
  const failed = async () => (await schedule.payer.overview()).failedSchedules;
  expect(await failed()).toMatchObject([{ id: schedule.id, nextRunAt: '2027-01-31', errorCode: 'INSUFFICIENT_FUNDS' }]);
  await edit(schedule, { date: '2027-02-01' });
  expect(await failed()).toEqual([]);
});

test('a new amount leaves a failed series stopped', async () => {
  const schedule = await failedOnThe31st();
  expect(await outlook(schedule, '2027-02-28')).toMatchObject({ willRun: false });
  expect(await edit(schedule, { date: '2027-02-28' })).toMatchObject({ status: 'failed', amount: 500 });
  expect(await schedule.at('2027-02-28T08:00:00Z')).toMatchObject({ nextRunAt: '2027-01-31', resumesOn: '2027-03-31' });
  expect(await schedule.balance()).toBe(50_000);
});

test.each([
  [true, '2027-02-28', '2027-03-31'],
  [undefined, '2027-03-01', '2027-04-01'],
])('a failed run moved to the 1st with thisTimeOnly %s is followed by %s and %s', async (thisTimeOnly, then, later) => {
  const schedule = await failedOnThe31st();
  expect(await outlook(schedule, '2027-02-01')).toEqual({
    willRun: true,
    thenThisTime: '2027-02-28',
    thenForGood: '2027-03-01',
  });
  await edit(schedule, { date: '2027-02-01', thisTimeOnly });
  expect((await schedule.at('2027-02-01T08:00:00Z')).nextRunAt).toBe(then);
  expect((await schedule.at(`${then}T08:00:00Z`)).nextRunAt).toBe(later);
  expect(await schedule.balance()).toBe(49_000);
});

test('the proof covers the choice', async () => {
  const { payer, id } = await scheduled('2027-01-31', 'monthly');
  const change = { amount: 500, fee: 0, date: '2027-02-01' };
  for (const thisTimeOnly of [true, false]) {
    const authorisation = payer.authorise({ type: 'editSchedule', id, ...change, thisTimeOnly: !thisTimeOnly });
    expect(await payer.call('editSchedule', { id, input: { ...change, thisTimeOnly, authorisation } })).toMatchObject({
      errorCode: 'PIN_WRONG',
    });
  }
});

test('however often a run is moved for this time, the later runs are those of the series, and it is not paid twice', () => {
  const series = {
    weekly: Array.from({ length: 20 }, (_, week) => addDays('2027-01-31', 7 * week)),
    monthly: ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31'],
  };
  const days = fc.integer({ min: 1, max: 70 }).map((ahead) => addDays('2027-01-12', ahead));
  fc.assert(
    fc.property(
      fc.constantFrom('weekly', 'monthly'),
      fc.array(days, { minLength: 1, maxLength: 4 }),
      (repeat, moves) => {
        const schedule = {
          status: 'active',
          country: 'SN',
          repeat,
          nextRunOn: '2027-01-31',
          returnsOn: null,
          anchorDay: 31,
        };
        for (const date of moves) Object.assign(schedule, planEdit(schedule, bank.now(), date, true).run);
        const second = runAfter(schedule, repeat);
        const expected = series[repeat].slice(1).filter((date) => date > moves.at(-1));
        expect([second.nextRunOn, runAfter(second, repeat).nextRunOn]).toEqual(expected.slice(0, 2));
      },
    ),
  );
});
