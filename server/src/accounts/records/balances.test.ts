import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBalance } from './balances';

const DEBITS = [
  '-#',
  '− #',
  '#-',
  '(#)',
  '# DB',
  '#db',
  'DR #',
  '# D',
  '-# F CFA',
  'XOF -#',
  '(#) XOF',
  '(# FCFA)',
  '# F CFA débiteur',
];
const CREDITS = ['#', '+#', '# CR', '# C', '# F CFA', '# XOF Cr.'];

test('a balance keeps its sign, however a bank marks it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2e9 }),
      fc.constantFrom('fr', 'en', 'de'),
      fc.constantFrom(0, 2),
      (francs, locale, minimumFractionDigits) => {
        for (const form of [...DEBITS, ...CREDITS]) {
          const text = form.replace('#', francs.toLocaleString(locale, { minimumFractionDigits }));
          expect([text, parseBalance(text).value]).toEqual([text, DEBITS.includes(form) ? -francs : francs]);
        }
      },
    ),
    { numRuns: 30 },
  );
  expect(parseBalance('-0').value).toBe(0);
});

test.each(['-5 000 CR', '-5 000 DB', '(-5 000)', '(5 000', '5-000', '-', 'DB', '5 (000)', '5 000 EUR'])(
  '%s is not guessed',
  (text) => expect(parseBalance(text)).toEqual({ ok: false, error: 'AMOUNT_INVALID' }),
);
