import { formatXof, parseAmount, parseDate } from '@kinkeli/core';
import fc from 'fast-check';
import { carryCaret, groupAsTyped, isPaste, slashAsTyped } from './typing';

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

test.each(['05031999', '05/03/1999', '5/3/1999', '05.03.1999', '1999-03-05', '٠٥٠٣١٩٩٩'])(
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

test('whatever is typed or erased in the middle, an amount has the digits that a plain field would have', () => {
  const press = ({ text, caret }, key) =>
    key === '<'
      ? { text: text.slice(0, Math.max(0, caret - 1)) + text.slice(caret), caret: Math.max(0, caret - 1) }
      : { text: text.slice(0, caret) + key + text.slice(caret), caret: caret + 1 };
  const regroup = (typed, before) => {
    const text = groupAsTyped(typed.text, before);
    return { text, caret: carryCaret(typed.text, typed.caret, text) };
  };
  const keys = fc.array(fc.constantFrom(...'<<007'), { maxLength: 6 });
  fc.assert(
    fc.property(fc.integer({ min: 10_000, max: 9_999_999 }), fc.nat(5), keys, (francs, caret, pressed) => {
      const start = { text: String(francs), caret };
      const grouped = pressed.reduce((field, key) => regroup(press(field, key), field.text), regroup(start, ''));
      expect(grouped.text.replace(/\s/g, '')).toBe(pressed.reduce(press, start).text);
    }),
  );
});

test.each([
  ['Tel 77', '', true],
  ['Tel 77', 'a longer text that was selected', true],
  ['77 55', '77 5', false],
  ['717 5', '77 5', false],
  ['7 5', '77 5', false],
  ['', '77 5', false],
])('%j after %j is a paste: %s', (typed, before, pasted) => expect(isPaste(typed, before)).toBe(pasted));
