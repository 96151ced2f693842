import { expect, test } from 'vitest';
import { simulate } from './simulate';

test('a short run of every operation, under faults, ends with no violation', { timeout: 120_000 }, async () => {
  const { findings, operations, faults, transfers, channels } = await simulate({ seed: 1, operations: 800 });

  expect(findings.filter(({ violations }) => violations > 0)).toEqual([]);
  expect([...operations].filter(([, count]) => count === 0)).toEqual([]);
  expect([...faults.keys()]).toEqual(
    expect.arrayContaining([
      'reply lost',
      'callback repeated',
      'clock jump',
      'message refused',
      'network cut at 08:00',
    ]),
  );
  expect(transfers.get('out alias settled')).toBeGreaterThan(20);
  expect([...transfers.keys()]).toEqual(
    expect.arrayContaining([
      'in posting settled',
      'out posting settled',
      'out scheduled settled',
      'out return settled',
      'in correction settled',
      'out correction settled',
    ]),
  );
  expect([...channels.keys()]).toEqual(expect.arrayContaining(['633 to P', '999 to P', '999 to B']));
});
