import { DAY, HOUR } from '@kinkeli/core';
import fc from 'fast-check';
import { account, limits, NOW, overview, transfer } from '../../../test/samples';
import { reducer } from '../root/reducer';
import { selectLimits, selectRecentTransfers, selectToday } from './selectors';
import { overviewRead, transferRead } from './slice';
import { CACHED_PER_ACCOUNT } from './transfers';
import { historyListed, pageRead } from './transfersSlice';

const after = (...actions) => actions.reduce(reducer, undefined);
const readOverview = (changes) => overviewRead({ ...overview(changes), receivedAt: Date.now() });
const ids = (transfers) => transfers.map(({ id }) => id);

const readHistory = (transfers) => [pageRead(transfers), historyListed(ids(transfers))];

/** Newest first, one a minute. */
const history = (count) =>
  Array.from({ length: count }, (_, age) =>
    transfer({ id: `t${age}`, createdAt: new Date(Date.parse(NOW) - age * 60_000).toISOString() }),
  );

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

test('in whatever order the replies arrive, the latest balance, limits and status stand', () => {
  const replies = ['initiated', 'pending', 'rejected'].flatMap((status, step) => {
    const moment = { account: account({ version: step + 2, balance: step }), limits: limits({ usedToday: step }) };
    return [
      transferRead({ ...moment, transfer: transfer({ status }) }),
      readOverview({ ...moment, accounts: [moment.account], transfers: [transfer({ status })] }),
    ];
  });
  fc.assert(
    fc.property(fc.shuffledSubarray(replies, { minLength: replies.length }), (shuffled) => {
      expect(after(readOverview(), ...shuffled)).toMatchObject({
        accounts: { items: [{ balance: 2 }], limits: { usedToday: 2 } },
        transfers: { timeline: ['transfer'], entities: { transfer: { status: 'rejected' } } },
      });
    }),
  );
});

test('the cached history is bounded and has no hole, however much happened between two reads', () => {
  const all = history(300);
  fc.assert(
    fc.property(fc.nat(25), fc.nat(200), (missed, known) => {
      const { transfers } = after(
        ...readHistory(all.slice(missed, missed + known)),
        readOverview({ transfers: all.slice(0, 10) }),
      );
      const kept = missed < 10 ? Math.max(10, Math.min(missed + known, CACHED_PER_ACCOUNT)) : 10;
      expect(transfers.timeline).toEqual(ids(all.slice(0, kept)));
    }),
  );
});

test('a pending transfer stays cached and on top of Home, however old', () => {
  const stuck = transfer({ id: 'stuck', status: 'pending', createdAt: '2026-01-01T00:00:00.000Z' });
  const state = after(readOverview({ transfers: [stuck] }), ...readHistory(history(200)));
  expect(ids(selectRecentTransfers(state))).toEqual(['stuck', ...ids(history(10))]);
});

test("today is the server's, and the limits move on with it", () => {
  jest.setSystemTime(new Date('2020-01-01T00:00:00Z'));
  const recovering = limits({ usedToday: 60_000, recoveryLeft: 40_000, recoveryEndsAt: '2027-03-11T08:00:00.000Z' });
  const state = after(readOverview({ serverTime: NOW, limits: recovering }));
  expect(selectToday(state)).toBe('2027-03-10');
  expect(selectLimits(state)).toEqual(recovering);

  jest.advanceTimersByTime(15 * HOUR);
  expect(selectLimits({ ...state })).toMatchObject({ usedToday: 0, recoveryLeft: 40_000 });
  jest.advanceTimersByTime(DAY);
  expect(selectLimits({ ...state })).toMatchObject({ usedToday: 0, recoveryLeft: null });
});
