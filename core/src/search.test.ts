import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchText, searchWords } from './search';

const finds = (search, counterpartyName, counterpartyId = '') =>
  searchWords(search).every((word) => searchText({ counterpartyName, counterpartyId }).includes(word));

test.each([
  ['nguessan', 'Aya N’Guessan', '', true],
  ["n'guessan", 'Aya NGUESSAN', '', true],
  ['marie-claire', 'Marie Claire Sow', '', true],
  ['marie claire', 'Marie-Claire Sow', '', true],
  ['77 555 02 01', 'Cheikh Fall', '+221775550201', true],
  ['(00221) 77.555.02.01', 'Cheikh Fall', '+221775550201', true],
  ['77 02 555 01', 'Cheikh Fall', '+221775550201', false],
  ['@atelier.ndiaye', 'Moussa Sy', 'atelier.ndiaye', true],
  ['ba', 'Cheikh Fall', '3f6cba52-8d47-4b0e-9a31-5c2e7d90b101', false],
  ['sn', 'Cheikh Fall', 'SN08SN0100152000048500003035', false],
])('%s in %s %s: %s', (search, name, identifier, found) => expect(finds(search, name, identifier)).toBe(found));

test('a name is found by itself', () => {
  fc.assert(fc.property(fc.stringMatching(/^[A-Z][a-zéï'’ .-]{0,20}$/), (name) => finds(name, name)));
});
