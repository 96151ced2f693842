import { expect, test } from 'vitest';
import { parseReason, sameName } from '.';

test('names are the same apart from case, accents, punctuation and word order', () => {
  expect(sameName('Marie-Thérèse N’Guessan', "N'GUESSAN  marie therese")).toBe(true);
  expect(sameName('Marie N’Guessan', 'Marie-Thérèse N’Guessan')).toBe(false);
  expect(sameName('Awa Sy', 'Awa Sow')).toBe(false);
});

test('a reason holds 140 UTF-16 units, counted after accents are composed and blanks trimmed', () => {
  expect(parseReason(` ${'e\u0301'.repeat(140)}\n`)).toEqual({ ok: true, value: 'é'.repeat(140) });
  expect(parseReason('🍵'.repeat(70)).ok).toBe(true);
  expect(parseReason(`${'🍵'.repeat(70)}!`)).toEqual({ ok: false, error: 'REASON_TOO_LONG' });
  expect(parseReason(' \u202e ')).toEqual({ ok: true, value: null });
});
