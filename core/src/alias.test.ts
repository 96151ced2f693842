import { assert, constantFrom, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { CALLING_CODES, formatPhone, parseAlias, parseContact } from '.';

const MOBILES = {
  BJ: '0197223344',
  BF: '70223344',
  CI: '0705223344',
  GW: '955223344',
  ML: '76223344',
  NE: '96223344',
  SN: '775223344',
  TG: '91223344',
};

test('a mobile number of each country reads the same however it is written', () => {
  const prefixes = constantFrom('', '+%', '00%', '(+%)', '%', '\u202a+ %');
  assert(
    property(
      constantFrom(...Object.entries(MOBILES)),
      prefixes,
      constantFrom('', ' ', '.', '-', '\u2011', '\u00a0'),
      ([country, digits], prefix, gap) => {
        const value = `+${CALLING_CODES[country]}${digits}`;
        const typed = prefix.replace('%', CALLING_CODES[country]) + digits.replace(/../g, `${gap}$&`);
        expect(parseAlias(typed, prefix ? 'ML' : country)).toEqual({ ok: true, value: { type: 'phone', value } });
        expect(parseAlias(formatPhone(value)).value.value).toBe(value);
      },
    ),
  );
});

test('an old Benin number is not corrected in silence: the new form is offered', () => {
  expect(parseAlias('97 22 33 44', 'BJ')).toEqual({
    ok: false,
    error: 'PHONE_OLD_BENIN',
    suggestion: '+2290197223344',
  });
});

test.each([
  ['Chez_Fanta-2', 'custom', 'chez_fanta-2'],
  [' Fanta.Sy+shop@Mail.Example\u200b', 'email', 'fanta.sy+shop@mail.example'],
  ['5B2E8F10-77C4-4D9A-9E35-0A1B2C3D4E5F', 'address', '5b2e8f10-77c4-4d9a-9e35-0a1b2c3d4e5f'],
])('%j is a %s alias', (typed, type, value) => {
  expect(parseAlias(typed)).toEqual({ ok: true, value: { type, value } });
});

test.each([
  ['', 'ALIAS_REQUIRED'],
  ['76223344', 'PHONE_NEEDS_COUNTRY'],
  ['+225 07 22 33 44', 'PHONE_OLD_IVORIAN'],
  ['+33 6 11 22 33 44', 'PHONE_OUTSIDE_ZONE'],
  ['+221 33 822 33 44', 'PHONE_INVALID'],
  ['+221 77 522 33 4O', 'PHONE_INVALID'],
  ['fanta@mail', 'EMAIL_INVALID'],
  ['a@mail.example\r\nBcc: b@mail.example', 'EMAIL_INVALID'],
  ['chez fanta', 'ALIAS_CHARACTERS'],
  ['f'.repeat(31), 'ALIAS_LENGTH'],
  ['77_52', 'ALIAS_NEEDS_LETTER'],
])('%j is refused as %s', (typed, error) => {
  expect(parseAlias(typed)).toEqual({ ok: false, error });
});

test('a code cannot go to a custom alias', () => {
  expect(parseContact('fanta').error).toBe('CONTACT_INVALID');
});

test('no text makes the reader throw, and what it gives reads as itself', () => {
  assert(
    property(string(), string({ unit: 'binary' }), (plain, wild) => {
      for (const parsed of [parseAlias(plain, 'SN'), parseAlias(wild, 'SN')])
        if (parsed.ok) expect(parseAlias(parsed.value.value)).toEqual(parsed);
    }),
  );
});
