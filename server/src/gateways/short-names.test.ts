import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cutToFit, shortName } from './short-names';

test.each([
  ['Maria da Conceição Nhaga Lopes Correia', 'Maria da C. Nhaga Lopes Correia'],
  ['Serigne Mouhamadou Moustapha Bassirou Mbacké', 'Serigne M. M. Bassirou Mbacké'],
  ['Marie-Bernadette-Joséphine Ouédraogo-Compaoré', 'M. Ouédraogo-Compaoré'],
])('%s is shortened to %s', (name, short) => expect(shortName(name)).toBe(short));

test('a long name keeps its first and last words whole', () => {
  const word = fc.stringMatching(/^[A-Z][a-zéï]{1,15}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 2, maxLength: 14, size: 'max' }), (words) => {
      const short = shortName(words.join(' ')).split(' ');
      expect([short[0], short.at(-1)]).toEqual([words[0], words.at(-1)]);
    }),
  );
});

test.each([shortName, cutToFit])('%o gives up to 35 units of whole characters, and leaves what fits', (shorten) => {
  const word = fc.string({ unit: fc.constantFrom(...'aÉɗ-’𞤀'), minLength: 1, maxLength: 45, size: 'max' });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 5 }), (words) => {
      const name = words.join(' ');
      const short = shorten(name);
      expect(short).toMatch(/^\S(.{0,33}\S)?$/);
      expect(short).not.toMatch(/\p{Surrogate}/u);
      expect(shorten(short)).toBe(name.length <= 35 ? name : short);
    }),
  );
});
