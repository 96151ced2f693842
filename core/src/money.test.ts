import { assert, constantFrom, integer, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { formatXof, groupDigits, parseAmount } from '.';

const francs = integer({ min: 0, max: 2_000_000_000 });

test('an amount reads the same however it is grouped and labelled', () => {
  const marks = constantFrom(
    ['', ''],
    [' ', ',00'],
    ['\u202f', ''],
    ['\u2009', '.0'],
    ['.', ',00'],
    [',', '.00'],
    ["'", ''],
  );
  const labels = constantFrom('%', '% XOF', '%F', '% fcfa', '% F\u00a0CFA', 'XOF %', '\u200e % francs ');
  assert(
    property(francs, marks, labels, (amount, [group, decimals], label) => {
      const typed = label.replace('%', groupDigits(amount).replaceAll('\u00a0', group) + decimals);
      expect(parseAmount(typed)).toEqual({ ok: true, value: amount });
    }),
  );
});

test('whatever is read has the digits that were typed', () => {
  assert(
    property(string({ unit: constantFrom(...'0015 .,') }), (typed) => {
      const { ok, value } = parseAmount(typed);
      if (ok) expect(typed.replace(/\D/g, '')).toMatch(new RegExp(`^0*${value}0{0,2}$`));
    }),
  );
});

test.each([
  ['  ', 'AMOUNT_REQUIRED'],
  ['250,75', 'AMOUNT_NOT_WHOLE'],
  ['2.5', 'AMOUNT_NOT_WHOLE'],
  ['١٢٫٥٠٠', 'AMOUNT_INVALID'],
  ['25 00', 'AMOUNT_INVALID'],
  ['2500,000', 'AMOUNT_INVALID'],
  ['2 500,000', 'AMOUNT_INVALID'],
  ['0.250', 'AMOUNT_INVALID'],
  ['2.500.00', 'AMOUNT_INVALID'],
  ['-250', 'AMOUNT_INVALID'],
  ['25k', 'AMOUNT_INVALID'],
  ['250 €', 'AMOUNT_INVALID'],
  ['9'.repeat(20), 'AMOUNT_INVALID'],
])('%j is refused as %s', (typed, error) => {
  expect(parseAmount(typed)).toEqual({ ok: false, error });
});

test('an amount is shown with spaces that do not break', () => {
  expect([0, 999, 43_210, -2_000_000].map(formatXof)).toEqual(
    ['0 XOF', '999 XOF', '43 210 XOF', '-2 000 000 XOF'].map((text) => text.replaceAll(' ', '\u00a0')),
  );
});

test.each(['١٢٧٠٠', '۱۲۷۰۰', '١٢٬٧٠٠٫٠٠'])('%s is 12 700', (typed) => {
  expect(parseAmount(typed)).toEqual({ ok: true, value: 12_700 });
});
