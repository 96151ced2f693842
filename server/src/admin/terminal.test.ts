import { tidy } from '@kinkeli/core';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCsv, xof } from './terminal';

test('in CSV, any text stays one cell that is no formula, and any amount stays a number', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@",;\t\r\n \u200baé1') });
  fc.assert(
    fc.property(text, fc.integer(), (written, francs) => {
      const safe = tidy(written).replace(/^[=+@-]/, "'$&");
      expect(parse(toCsv([[written, xof(francs)]]), { bom: true })).toEqual([[safe, String(francs)]]);
    }),
  );
});
