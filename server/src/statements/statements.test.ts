import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { readStatement } from './read';

const bank = setUpBank();
const read = ({ accounts }, from, to, maxLines?) =>
  readStatement(bank.context.db, accounts[0].id, { from, to, country: 'SN' }, maxLines);

test('consecutive statements join up, and stay as they were, when clocks disagree around midnight', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: -3, max: 2 }), { minLength: 3, maxLength: 8 }), async (offsets) => {
      const midnight = Date.parse('2027-01-13');
      bank.setTime(midnight - 9000);
      const [payer, payee] = await Promise.all([bank.customer(), bank.customer()]);
      for (const [index, seconds] of offsets.entries()) {
        bank.setTime(midnight + seconds * 1000);
        await payer.send(payee, 100 + index);
      }
      const first = await read(payee, '2027-01-12', '2027-01-12');
      bank.setTime(midnight + 9000);
      for (const index of [0, 1, 2]) await payer.send(payee, 100 + offsets.length + index);
      const second = await read(payee, '2027-01-13', '2027-01-13');

      expect(await read(payee, '2027-01-12', '2027-01-12')).toEqual(first);
      expect(second.openingBalance).toBe(first.closingBalance);
      expect([...first.lines, ...second.lines].map(({ amount }) => amount)).toEqual([
        50_000,
        ...Array.from({ length: offsets.length + 3 }, (_, index) => 100 + index),
      ]);
      expect(second.closingBalance).toBe((await payee.balances())[0][0]);
    }),
    { numRuns: 5 },
  ));
