import { COUNTRIES } from '@kinkeli/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { messageIdAbout, newMessageId, subjectOf, transferMessageId } from './identifiers';

const endToEndIds = fc.stringMatching(new RegExp(`^E(${COUNTRIES.join('|')})[B-F][0-9]{17}[a-zA-Z0-9]{14}$`));
const kinds = fc.constantFrom('statusQuestion', 'transferAnswer', 'accountCheck', 'request', 'availabilityTest');

test('a message id fits the network’s pattern and gives back its kind and subject', () => {
  fc.assert(
    fc.property(kinds, endToEndIds, (kind, endToEndId) => {
      const id = messageIdAbout(kind, 'SNB001', endToEndId);
      expect(id).toMatch(/^MSNB001[a-zA-Z0-9]{28}$/);
      expect(subjectOf(id)).toEqual({ kind, endToEndId });
      expect(subjectOf(transferMessageId(endToEndId))).toEqual({ kind: 'transfer', endToEndId });
      expect(transferMessageId(endToEndId, 'SNB001')).toMatch(/^MSNB001/);
      expect(subjectOf(transferMessageId(endToEndId, 'SNB001'))).toEqual({ kind: 'transfer', endToEndId });
    }),
    { seed: 11, examples: [['request', 'ETGF99999999999999999zzzzzzzzzzzzzz']] },
  );
});

test('a question that is asked again has an id of its own', () => {
  const ask = () => messageIdAbout('statusQuestion', 'SNB001', 'ETGF99999999999999999zzzzzzzzzzzzzz');
  expect(new Set(Array.from({ length: 2000 }, ask)).size).toBe(2000);
});

test.each([newMessageId('SNB001'), `MPIUMOA${'1'.repeat(28)}`, 'MSNB001S', ''])('other ids name nothing (%#)', (id) => {
  expect(subjectOf(id)).toBeNull();
});
