import { assert, constantFrom, integer, property, stringMatching, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { COUNTRIES, formatIban, ibanOf, maskIban, parseIban } from '.';

const ibans = tuple(constantFrom(...COUNTRIES), stringMatching(/^\d{22}$/)).map(([country, digits]) =>
  ibanOf(country, country + digits),
);

test('check digits leave a remainder of 1, as ISO 13616 defines them', () => {
  assert(
    property(ibans, (iban) => {
      const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, (letter) => parseInt(letter, 36));
      expect(BigInt(digits) % 97n).toBe(1n);
    }),
  );
});

test('an IBAN reads the same however it is pasted', () => {
  assert(
    property(
      ibans,
      constantFrom(' ', '\u00a0', '-', '.', '\n', '\u200f'),
      constantFrom('', 'IBAN ', 'iban : '),
      (iban, gap, label) => {
        expect(parseIban(label + formatIban(iban).toLowerCase().replaceAll(' ', gap))).toEqual({
          ok: true,
          value: iban,
        });
      },
    ),
  );
});

test('one wrong digit is always caught', () => {
  assert(
    property(ibans, integer({ min: 6, max: 27 }), integer({ min: 1, max: 9 }), (iban, at, shift) => {
      expect(parseIban(iban.slice(0, at) + ((Number(iban[at]) + shift) % 10) + iban.slice(at + 1)).error).toBe(
        'IBAN_CHECK_DIGITS',
      );
    }),
  );
});

test.each([
  ['IBAN', 'IBAN_REQUIRED'],
  ['TG12 TG00 é', 'IBAN_CHARACTERS'],
  [ibanOf('PL', '1'.repeat(24)), 'IBAN_COUNTRY'],
  [ibanOf('TG', `TG${'1'.repeat(21)}`), 'IBAN_LENGTH'],
])('%s is refused as %s', (typed, error) => {
  expect(parseIban(typed)).toEqual({ ok: false, error });
});

test('a masked IBAN keeps only its ends', () => {
  expect(maskIban('TG00TG1112223334445556667890')).toBe('TG00 •••• 7890');
});
