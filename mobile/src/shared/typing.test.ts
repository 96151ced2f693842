import { formatXof, parseAmount, parseDate } from '@kinkeli/core';
import fc from 'fast-check';
import { groupAsTyped, slashAsTyped } from './typing';

const keyByKey = (text, shape) => Array.from(text).reduce((field, key) => shape(field + key, field), '');

test('an amount reads the same typed key by key or pasted, in any usual spelling', () => {
  const spellings = [
    String,
    formatXof,
    (francs) => francs.toLocaleString('en'),
    (francs) => francs.toLocaleString('de'),
    (francs) => `${francs},00 F`,
    (francs) => `0${francs}`,
  ];
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), fc.constantFrom(...spellings), (francs, spell) => {
      expect(parseAmount(keyByKey(spell(francs), groupAsTyped))).toEqual({ ok: true, value: francs });
      expect(parseAmount(groupAsTyped(spell(francs), ''))).toEqual({ ok: true, value: francs });
    }),
  );
});

test('grouping never turns decimals into francs', () => {
  expect(keyByKey('1250000', groupAsTyped)).toBe('1\u00a0250\u00a0000');
  expect(parseAmount(keyByKey('1500,50', groupAsTyped))).toMatchObject({ error: 'AMOUNT_NOT_WHOLE' });
});

test.each(['05031999', '05/03/1999', '5/3/1999', '05.03.1999', '1999-03-05'])(
  'the date %s survives typing and pasting',
  (text) => {
    expect(parseDate(keyByKey(text, slashAsTyped))).toEqual({ ok: true, value: '1999-03-05' });
    expect(parseDate(slashAsTyped(text, ''))).toEqual({ ok: true, value: '1999-03-05' });
  },
);

test('an edit in the middle is left as the user made it', () => {
  expect(groupAsTyped('1000\u00a0000', '1\u00a0000\u00a0000')).toBe('1000000');
  expect(slashAsTyped('05/1999', '05//1999')).toBe('05/1999');
});
