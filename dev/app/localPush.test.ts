import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocalPush } from './localPush';

const message = { type: 'request_accepted', payloadId: 'a' };
let waits;

beforeEach(() => {
  waits = [];
  vi.useFakeTimers();
  vi.stubGlobal(
    'fetch',
    (url, { signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        waits.push({ url, reject, answer: (ok, messages) => resolve({ ok, json: async () => ({ messages }) }) });
      }),
  );
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('delivers across an outage, on one wait at a time, until it is unregistered', async () => {
  const push = createLocalPush('', () => 'token');
  const handler = vi.fn();
  push.onMessage(handler);
  expect([await push.register(), await push.register()]).toEqual(['token', 'token']);

  waits[0].reject(new Error('offline'));
  await vi.runAllTimersAsync();
  waits[1].answer(false);
  await vi.runAllTimersAsync();
  waits[2].answer(true, [message]);
  await vi.runAllTimersAsync();
  await push.unregister();
  await vi.runAllTimersAsync();

  expect(handler.mock.calls).toEqual([[message]]);
  expect(waits.map(({ url }) => url)).toEqual(Array(4).fill('/dev/push/token'));
});

test('a refused registration waits for nothing', async () => {
  expect(await createLocalPush('', () => null).register()).toBeNull();
  expect(waits).toEqual([]);
});
