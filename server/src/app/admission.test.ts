import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { withinShare } from '../support/shares';
import { createAdmission } from './admission';

afterEach(() => vi.restoreAllMocks());

async function serverAt(utilization) {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization });
  const context = { settings: { maxCallsInFlight: 1000 } };
  const admit = createAdmission(context);
  await sleep(110);
  const fillWith = (name) => Array.from({ length: 3000 }, () => admit(name)).filter(Boolean);
  return { context, fillWith };
}

test.each([
  [0.5, [1000, 0, 500, 500]],
  [1, [200, 800, 500, 500]],
])('with its loop %s busy, a process refuses lookups first and confirmed payments last', async (busy, admitted) => {
  const { fillWith } = await serverAt(busy);
  const calls = ['lookUp', 'getOverview', 'createQuote', 'submitTransfer'];
  expect(calls.map((name) => fillWith(name).length)).toEqual(admitted);
});

test('a call that has ended, or that only waits for the network, leaves its place to a lookup', async () => {
  const { context, fillWith } = await serverAt(1);
  const [leave] = fillWith('lookUp');
  leave();
  expect(await withinShare(context, 'network', async () => fillWith('lookUp'))).toHaveLength(2);
});
