import { assert, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { feeFor, mostSendable } from './fees';

const tariff = { domestic: { freeUpTo: 8000, basisPoints: 50, cap: 5000 } };

test.each([
  [8000, 0],
  [8001, 40],
  [10_199, 50],
  [1_000_000, 5000],
  [2_000_000, 5000],
])('%i costs %i', (amount, fee) => {
  expect(feeFor(tariff, 'domestic', amount)).toBe(fee);
});

test('a corridor with no rate is free', () => {
  expect(feeFor(tariff, 'inBank', 2_000_000)).toBe(0);
});

test('a fee is whole, and never falls as the amount grows', () => {
  const amounts = integer({ min: 100, max: 2_000_000 });
  assert(
    property(amounts, amounts, (amount, more) => {
      const fee = feeFor(tariff, 'domestic', amount);
      expect(Number.isInteger(fee)).toBe(true);
      expect(feeFor(tariff, 'domestic', amount + more)).toBeGreaterThanOrEqual(fee);
    }),
  );
});

test('the most that can be sent is covered with its fee, and one franc more is not', () => {
  const total = (amount) => amount + feeFor(tariff, 'domestic', amount);
  const isLargest = (funds) => {
    const most = mostSendable(tariff, 'domestic', funds);
    return total(most) <= funds && total(most + 1) > funds;
  };
  assert(property(integer({ min: 0, max: 2_100_000 }), isLargest), { examples: [[8040], [8041], [1_005_000]] });
});
