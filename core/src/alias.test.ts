import { assert, constantFrom, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { CALLING_CODES, formatPhone, parseAlias, parseContact, phoneTakenFrom } from '.';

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
  ['@Chez.Fanta', 'custom', 'chez.fanta'],
  ['fanta.775223344', 'custom', 'fanta.775223344'],
  ['ci2250705223344', 'custom', 'ci2250705223344'],
  ['+221775223344@mail.example', 'email', '+221775223344@mail.example'],
  ['+٢٢١ ٧٧ ٥٢٢ ۳۳ ۴۴', 'phone', '+221775223344'],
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
  ['TG53TG0090604310346500400070', 'ALIAS_IS_IBAN'],
  ['TG54 TG00 9060 4310 3465 0040 0070', 'ALIAS_IS_IBAN'],
  ['Mon RIB : TG009 06043 103465004000 70', 'ALIAS_IS_IBAN'],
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

test.each([
  ['Salut, mon numéro est le 77 522 33 44. Merci !', 'SN', '77 522 33 44'],
  ['Fanta (77.522.33.44)', 'SN', '77.522.33.44'],
  ['77 522 33 44 Félicité', 'SN', '77 522 33 44'],
  ['+221 77 522 33 44 Fanta', 'SN', '+221 77 522 33 44'],
  ['Tél (+221) 77 522 33 44, fanta@mail.example', 'SN', '(+221) 77 522 33 44'],
  ['77 522 33 44, ou +221775223344 de l’étranger', 'SN', '+221775223344'],
  ['Envoie 15 000 F au 775223344 avant le 12/03/27 à 14h30', 'SN', '775223344'],
  ['[12/03/2027 14:30] 77 522 33 44 5000 FCFA', 'SN', '77 522 33 44'],
  ['Loyer\n77 522 33 44\n25000', 'SN', '77 522 33 44'],
  ['Loyer 25000 - 77 522 33 44', 'SN', '77 522 33 44'],
  ['25000 77 522 33 44', 'SN', '77 522 33 44'],
  ['Envoie 12 500 70 22 33 44', 'BF', '70 22 33 44'],
  ['+221 77 522 33 44 25 000', 'SN', '+221 77 522 33 44'],
  ['77 522 33 44 500', 'SN', '77 522 33 44'],
  ['رقمي ٧٧٥٢٢٣٣٤٤', 'SN', '775223344'],
  ['Le 05.03.2027 70 22 33 44 attend 60 000 000', 'BF', '70 22 33 44'],
  ['TG53 TG00 9060 4310 3465 0040 0070 ou 91 22 33 44', 'TG', '91 22 33 44'],
  ['celui-ci 07 05 22 3344 pour la facture 12', 'CI', '07 05 22 3344'],
])('the message %j gives its one number', (message, country, written) => {
  const read = { ok: true, value: { type: 'phone', value: `+${CALLING_CODES[country]}${MOBILES[country]}` } };
  expect([parseAlias(message, country), parseContact(message, country)]).toEqual([read, read]);
  expect(phoneTakenFrom(message)).toBe(written);
});

test.each([
  ['70 22 33 44 / 76 22 33 45', 'PHONE_SEVERAL'],
  ['70 22 33 44\n76 22 33 45', 'PHONE_SEVERAL'],
  ['70 22 33 44 ou +33 6 11 22 33 44', 'PHONE_SEVERAL'],
  ['Indicatif +223, puis 76 22 33 44', 'PHONE_SEVERAL'],
  ['Appelle le 70 22 33 4', 'PHONE_INVALID'],
  ['70 22 33 44 55 66', 'PHONE_INVALID'],
  ['2260 70 22 33 44', 'PHONE_INVALID'],
  ['Rendez-vous le 05.03.2027', 'ALIAS_CHARACTERS'],
  ['Rendez-vous le 05 03 2027', 'PHONE_INVALID'],
  ['Il reste 70 250 000', 'PHONE_INVALID'],
  ['Il reste 70250000 F CFA', 'PHONE_INVALID'],
  ['Montant : 70250000', 'PHONE_INVALID'],
  ['Facture FA-70223344', 'PHONE_INVALID'],
])('no number is guessed from %j', (message, error) => {
  expect(parseAlias(message, 'BF')).toEqual({ ok: false, error });
  expect(phoneTakenFrom(message)).toBe(message);
});

test('what a field shows of a message reads as the message does', () => {
  const parts = constantFrom('77 522 33 44', '70223344', '+221', '5000', ' F', 'au', '@', ' ', ', ', '.', '-', '\n');
  assert(
    property(string({ unit: parts, maxLength: 6 }), constantFrom('SN', 'BF'), (message, country) => {
      const read = parseAlias(message, country);
      if (read.ok) expect(parseAlias(phoneTakenFrom(message), country)).toEqual(read);
    }),
    { numRuns: 1000 },
  );
});
