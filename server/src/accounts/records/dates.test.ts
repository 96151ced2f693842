import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseSavedDate } from './dates';

test('a month may be named in French or English, in full or not', () => {
  const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(
      dates,
      fc.constantFrom('fr', 'en-GB', 'en-US'),
      fc.constantFrom('medium', 'long'),
      (date, locale, dateStyle) => {
        const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
        expect(parseSavedDate(text)).toEqual({ ok: true, value: date.toISOString().slice(0, 10) });
      },
    ),
  );
});

test.each(['01/08/1988 00:00', '1/8/1988 12:00:00 AM', '1988-08-01T00:00:00.000Z', '01-AUG-1988', '1er août 1988'])(
  '%s is the first of August',
  (text) => expect(parseSavedDate(text)).toEqual({ ok: true, value: '1988-08-01' }),
);

test.each([
  ['3 jui 1988', 'DATE_INVALID'],
  ['1988-07-31T23:00:00Z', 'DATE_INVALID'],
  ['23-juil.-88', 'DATE_SHORT_YEAR'],
])('%s is not guessed', (text, error) => expect(parseSavedDate(text)).toEqual({ ok: false, error }));
