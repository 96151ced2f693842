import { assert, constantFrom, integer, property, stringMatching, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { COUNTRIES, formatIban, ibanOf, isStartOfIban, maskIban, parseIban } from '.';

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

const TOGOLESE = 'TG53TG0090604310346500400070';

test.each([
  'TG009 06043 103465004000 70',
  'rib : tg009-06043-103465004000-70',
  'TG009 06043 103465004000/70',
  'Mon RIB est TG009 / 06043 / 103465004000 / 70, merci',
  'Voici mon RIB TG009 06043 103465004000 70 pour le loyer',
  `Bonjour,\nmon IBAN : ${formatIban(TOGOLESE)} 5000 F merci`,
  `« ${TOGOLESE} »`,
  `RIB TG009 06043 103465004000 70 IBAN ${TOGOLESE} BIC BANKTGTG`,
  'TG٥٣TG٠٠٩٠٦٠٤٣١٠٣٤٦٥٠٠٤٠٠٠۷۰',
])('%j gives its IBAN', (text) => expect(parseIban(text)).toEqual({ ok: true, value: TOGOLESE }));

test.each([
  ['TG009 06043 103465004000 71', 'RIB_KEY'],
  ['TG009 06043 103465004000/71', 'RIB_KEY'],
  ['TG54 TG00 9060 4310 3465 0040 0070', 'IBAN_CHECK_DIGITS'],
  ['Mon IBAN TG54 TG00 9060 4310 3465 0040 0070', 'IBAN_CHECK_DIGITS'],
  ['TG5 TG00 9060 4310 3465 0040 0070', 'IBAN_LENGTH'],
  [`IBAN ${formatIban(TOGOLESE)} 7`, 'IBAN_LENGTH'],
  [`Mon IBAN ${TOGOLESE}7`, 'IBAN_LENGTH'],
  [`Mon IBAN ${ibanOf('PL', '1'.repeat(24))}.`, 'IBAN_COUNTRY'],
  [`${TOGOLESE} ${ibanOf('TG', `TG${'1'.repeat(22)}`)}`, 'IBAN_SEVERAL'],
  [`${TOGOLESE} ou ${ibanOf('PL', '1'.repeat(24))}`, 'IBAN_SEVERAL'],
])('no IBAN is guessed from %j', (text, error) => expect(parseIban(text)).toEqual({ ok: false, error }));

test("a RIB's key makes the whole a multiple of 97, and no other key passes", () => {
  assert(
    property(stringMatching(/^\d{20}$/), integer({ min: 1, max: 97 }), (digits, other) => {
      // M and L count for 4 and 3.
      const key = 97 - Number(BigInt(`43${digits}00`) % 97n);
      const reads = (tried) => parseIban(`ML${digits}${String(tried).padStart(2, '0')}`).ok;
      expect([reads(key), reads(other)]).toEqual([true, other === key]);
    }),
  );
});

test('an IBAN or a RIB is unfinished at each key, and a foreign or overlong one is not', () => {
  for (const text of [`IBAN: ${formatIban(TOGOLESE)}`, 'rib TG009 06043 103465004000/70'])
    for (let typed = 0; typed < text.length; typed++) expect(isStartOfIban(text.slice(0, typed))).toBe(true);
  expect(['FR', 'TG5é', `${TOGOLESE}1`, 'TG009 06043 103465004000 71'].filter(isStartOfIban)).toEqual([]);
});
