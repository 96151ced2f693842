import { array, assert, asyncProperty, integer } from 'fast-check';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { batched, batchedWhenReady } from './batched';

test('each caller gets its own result, and only the items at fault are rejected', async () => {
  await assert(
    asyncProperty(array(integer({ min: -2, max: 30 }), { maxLength: 60, size: 'max' }), async (items) => {
      const double = batched(
        async (batch) => {
          if (batch.some((item) => item < 0)) throw new RangeError('negative');
          return batch.map((item) => item * 2);
        },
        { isItemFault: () => true },
      );
      const results = await Promise.all(items.map((item) => double(item).catch(() => 'rejected')));
      expect(results).toEqual(items.map((item) => (item < 0 ? 'rejected' : item * 2)));
    }),
  );
});

test("an error that is no item's fault fails the batch without running it again", async () => {
  let runs = 0;
  const call = batched(() => Promise.reject(new Error(`run ${++runs}`)), { isItemFault: () => false });
  expect(await Promise.all([1, 2, 3].map((item) => call(item).catch(({ message }) => message)))).toEqual([
    'run 1',
    'run 1',
    'run 1',
  ]);
});

/** Each run waits until it is let go, or made to fail. */
function heldRuns() {
  const runs = [];
  const call = batchedWhenReady(async (takeItems) => {
    await new Promise((begin, fail) => runs.push({ begin, fail }));
    return takeItems().map(() => takeItems().length);
  });
  return { runs, call: (item) => call(item).catch(({ message }) => message) };
}

test('items join a batch until it is ready, however many they are', async () => {
  const { runs, call } = heldRuns();
  const sizes = [];
  for (let item = 0; item < 40; item++) await nextTurn(sizes.push(call(item)));
  expect(runs).toHaveLength(1);
  runs[0].begin();
  expect(new Set(await Promise.all(sizes))).toEqual(new Set([40]));
});

test('a batch that cannot begin fails only the items that it started with', async () => {
  const { runs, call } = heldRuns();
  const first = call('first');
  await nextTurn();
  const later = call('later');
  runs[0].fail(new Error('no connection'));
  expect(await first).toBe('no connection');
  await vi.waitFor(() => runs[1].begin());
  expect(await later).toBe(1);
});

test('a batch that stays unready lets the next start, and takes none of its items', async () => {
  const { runs, call } = heldRuns();
  const first = call('first');
  await nextTurn();
  const later = [call('second')];
  await vi.waitFor(() => expect(runs).toHaveLength(2), 5000);
  later.push(call('third'));
  runs[0].begin();
  expect(await first).toBe(1);
  runs[1].begin();
  expect(await Promise.all(later)).toEqual([2, 2]);
});
