import { expect, test } from 'vitest';
import { endToEndId, msgId, onWire } from '../../../test/wire';
import { messageIdAbout } from './identifiers';
import { readCallback } from './read';

const messageId = messageIdAbout('recall', 'SNB001', endToEndId);

test.each([
  ['wrong_payee', 'AC03'],
  ['wrong_amount', 'AM09'],
  ['duplicate', 'DUPL'],
  ['not_delivered', 'SVNR'],
  ['fraud', 'FRAD'],
])('a recall for %s has the code %s, either way', (reason, raison) => {
  expect(onWire({ type: 'recall', messageId, participant: 'TGE010', reason })).toEqual({
    path: '/retour-fonds/demande',
    body: { msgId: messageId, endToEndId, codeMembreParticipantPaye: 'TGE010', raison },
  });
  expect(readCallback('/retour-fonds/demande', { msgId, endToEndId, raison })).toMatchObject({ reason });
});

test.each([
  ['kept', 'CUST'],
  ['already_returned', 'ARDT'],
  ['account_closed', 'AC04'],
])('a refusal as %s has the code %s, either way', (refusal, raison) => {
  const { path, body } = onWire({ type: 'refuseRecall', messageId, inReplyTo: msgId, participant: 'TGE010', refusal });
  expect(body).toMatchObject({ msgIdDemande: msgId, codeMembreParticipantPayeur: 'TGE010', statut: 'RJCR', raison });
  expect(readCallback(path, body)).toMatchObject({ type: 'recallRefused', refusal });
});

test('an answer that is no refusal refuses nothing, and is kept for the operator', () => {
  expect(readCallback('/retour-fonds/reponses', { msgId, endToEndId, statut: 'PDCR' })).toMatchObject({
    type: 'notice',
    kind: 'recall',
  });
});
