import { SECOND } from '@kinkeli/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { circuitBreaker } from './breaker';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const hangs = () => new Promise((_, reject) => setTimeout(reject, 10 * SECOND, new Error('hung')));
const answers = () => new Promise((resolve) => setTimeout(resolve, 300, 'sent'));
const refuses = () => Promise.reject(new Error('refused'));

function setUp() {
  const changes = [];
  const guarded = circuitBreaker((down) => changes.push(down));
  /** The outcomes that so many calls have after so long. */
  async function call(count, service, milliseconds) {
    const outcomes = [];
    for (let index = 0; index < count; index++) {
      guarded(service)
        .catch(({ name, message }) => (name === 'Error' ? message : name))
        .then((outcome) => outcomes.push(outcome));
    }
    await vi.advanceTimersByTimeAsync(milliseconds);
    return outcomes.sort();
  }
  return { call, changes };
}

test('after three timeouts, one call is tried and all fail within a second', async () => {
  const { call, changes } = setUp();
  expect(await call(3, hangs, 10 * SECOND)).toEqual(['hung', 'hung', 'hung']);
  const service = vi.fn(hangs);
  expect(await call(3, service, SECOND)).toEqual([...Array(2).fill('The gateway is not answering'), 'TimeoutError']);
  expect(service).toHaveBeenCalledOnce();
  expect(changes).toEqual([true]);
});

test('the first calls after a recovery all succeed, and older ones that time out do not open it again', async () => {
  const { call, changes } = setUp();
  await call(3, hangs, 10 * SECOND);
  for (let trial = 0; trial < 4; trial++) await call(1, hangs, SECOND);
  expect(await call(50, answers, 10 * SECOND)).toEqual(Array(50).fill('sent'));
  expect(changes).toEqual([true, false]);
});

test('quick refusals, and timeouts among answers, leave it closed', async () => {
  const { call, changes } = setUp();
  await call(10, refuses, 0);
  for (let round = 0; round < 3; round++) {
    await call(2, hangs, 10 * SECOND);
    await call(1, answers, SECOND);
  }
  expect(changes).toEqual([]);
});
