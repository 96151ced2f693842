import { assert, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, checkRunDate, dayOfMonth, localDay, nextRunDate, parseDate, runInstant } from '.';

test('a monthly series visits each month once, on its day or else on the last', () => {
  assert(
    property(integer({ min: 0, max: 3000 }), (offset) => {
      let date = addDays('2027-01-01', offset);
      const anchor = dayOfMonth(date);
      for (let run = 0; run < 14; run++) {
        const next = nextRunDate(date, 'monthly', anchor);
        expect(Number(next.slice(5, 7))).toBe((Number(date.slice(5, 7)) % 12) + 1);
        expect(dayOfMonth(next) === anchor || (dayOfMonth(next) < anchor && dayOfMonth(addDays(next, 1)) === 1)).toBe(
          true,
        );
        date = next;
      }
    }),
  );
});

test('leap years, weeks and single payments', () => {
  expect(nextRunDate('2028-01-30', 'monthly', 30)).toBe('2028-02-29');
  expect(nextRunDate('2028-02-26', 'weekly', 26)).toBe('2028-03-04');
  expect(nextRunDate('2028-02-26', 'none', 26)).toBeNull();
});

test('Niger is an hour ahead of Mali, in summer too', () => {
  expect(['NE', 'ML'].map((country) => localDay('2027-06-30T23:00:00Z', country))).toEqual([
    '2027-07-01',
    '2027-06-30',
  ]);
  expect(['NE', 'ML'].map((country) => runInstant('2027-07-01', country).getUTCHours())).toEqual([7, 8]);
});

test('a first run lies between tomorrow and two years ahead', () => {
  expect(['2027-05-10', '2027-05-11', '2029-05-11'].map((date) => checkRunDate(date, '2027-05-10'))).toEqual([
    'DATE_TOO_EARLY',
    null,
    'DATE_TOO_LATE',
  ]);
});

test.each(['5/3/1988', '05.03.1988', '05 - 03 - 1988', '05 03 1988', '05031988', '0503/1988', '1988-03-05'])(
  '%s is the fifth of March',
  (typed) => {
    expect(parseDate(typed)).toEqual({ ok: true, value: '1988-03-05' });
  },
);

test.each([
  ['05/03/88', 'DATE_SHORT_YEAR'],
  ['29/02/1989', 'DATE_INVALID'],
  ['03/25/1988', 'DATE_INVALID'],
  ['531988', 'DATE_INVALID'],
])('%s is refused as %s', (typed, error) => {
  expect(parseDate(typed)).toEqual({ ok: false, error });
});
