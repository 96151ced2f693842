import { MINUTE } from '@kinkeli/core';
import fc from 'fast-check';
import { pino } from 'pino';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { countRepeats } from './repeats';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openLog() {
  const lines = [];
  const options = { hooks: countRepeats().hooks, base: null, timestamp: false };
  return { lines, log: pino(options, { write: (line) => lines.push(JSON.parse(line)) }) };
}

test('a warning is written at once, its repeats as one count, and it is written again the next minute', () => {
  const { log, lines } = openLog();
  for (let requestId = 0; requestId < 43_000; requestId++) log.warn({ requestId, cause: 'EPIPE' }, 'failed');
  vi.advanceTimersByTime(MINUTE);
  log.warn({ cause: 'EPIPE' }, 'failed');
  vi.advanceTimersByTime(MINUTE);
  const line = { level: 40, cause: 'EPIPE', msg: 'failed' };
  expect(lines).toEqual([{ ...line, requestId: 0 }, { ...line, repeats: 42_999 }, line]);
});

test('every line below a warning is written', () => {
  const { log, lines } = openLog();
  for (let count = 0; count < 3; count++) log.info('request');
  expect(lines).toHaveLength(3);
});

test('however varied the warnings, few lines account for all of them', () => {
  const warning = fc.record({ msg: fc.constantFrom('one', 'other'), reference: fc.nat(200) });
  fc.assert(
    fc.property(fc.array(warning, { maxLength: 400, size: 'max' }), (warnings) => {
      const { log, lines } = openLog();
      for (const { msg, reference } of warnings) log.warn({ reference }, msg);
      vi.advanceTimersByTime(MINUTE);
      const isOne = ({ msg }) => msg === 'one';
      expect(lines.filter(isOne).reduce((sum, { repeats = 1 }) => sum + repeats, 0)).toBe(
        warnings.filter(isOne).length,
      );
      expect(lines.filter(isOne).length).toBeLessThanOrEqual(41);
    }),
    { numRuns: 30 },
  );
});
