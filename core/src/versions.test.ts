import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { isAtLeast, unknownTo, VERSION } from './versions';

test('versions are compared by number, part by part', () => {
  const parts = fc.tuple(fc.nat(12), fc.nat(12), fc.nat(12));
  const weight = ([major, minor, patch]) => major * 10_000 + minor * 100 + patch;
  fc.assert(
    fc.property(parts, parts, (one, other) => {
      expect(isAtLeast(one.join('.'), other.join('.'))).toBe(weight(one) >= weight(other));
    }),
  );
});

test('the version that the app states is the one that it is built as, and reads every notification', () => {
  expect(JSON.parse(readFileSync(new URL('../../mobile/package.json', import.meta.url), 'utf8')).version).toBe(VERSION);
  expect([...unknownTo(VERSION, 'type'), ...unknownTo(VERSION, 'event')]).toEqual([]);
});
