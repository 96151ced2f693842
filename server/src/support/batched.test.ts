import { array, assert, asyncProperty, integer } from 'fast-check';
import { expect, test } from 'vitest';
import { batched } from './batched';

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
