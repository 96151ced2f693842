import { expect, test } from 'vitest';
import { endToEndId, found, msgId, onWire } from '../../../test/wire';
import { readCallback } from './read';

test('the answer about an unknown IBAN says nothing of anyone', () => {
  expect(onWire({ type: 'answerIbanCheck', inReplyTo: msgId, asker: 'TGE010', holder: null }).body).toEqual({
    msgId: expect.stringMatching(/^MSNB001[a-zA-Z\d]{28}$/),
    msgIdDemande: msgId,
    endToEndId,
    codeMembreParticipant: 'TGE010',
    resultatVerification: 'false',
    codeRaison: 'AC01',
  });
});

test('a failed lookup tells a missing account from a silent institution', () => {
  const check = (body) => readCallback('/verifications-identites/reponses', { endToEndId, ...body }).answer;
  expect(found({ statut: 'ECHEC' })).toBe('not_found');
  expect(check({ resultatVerification: 'false' })).toBe('not_found');
  expect(check({ resultatVerification: false, codeRaison: 'AB08' })).toBe('unavailable');
});

test('a business goes by its company name and tax number', () => {
  expect(found({ categorie: 'B', denominationSociale: 'Kara Tissus', identificationFiscale: '77' })).toMatchObject({
    name: 'Kara Tissus',
    idNumber: '77',
    details: { systemeIdentificationClient: 'TXID' },
  });
});
