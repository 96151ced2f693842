import { expect, test } from 'vitest';
import { readCallback } from './read';
import { writeMessage } from './write';

const endToEndId = 'ESNB00120270107120000ABCDEFGHJKLMNP';
const msgId = 'MPIUMOA0123456789abcdefghijklmnopqr';

test('an availability test is one franc from a holder to the same, as a plain order', () => {
  const holder = {
    name: 'Ndèye Faye',
    participant: 'SNB001',
    country: 'SN',
    birthplace: 'Fatick',
    idKind: 'national_id',
    iban: 'SN08SN0010152000048500003035',
    accountType: 'current',
  };
  const { path, body } = writeMessage({ type: 'testAvailability', endToEndId, holder, sentAt: new Date(0) });
  expect(path).toBe('/transferts');
  expect(body).toMatchObject({
    montant: '1',
    typeTransaction: 'DISP',
    canalCommunication: '999',
    codeMembreParticipantPaye: 'SNB001',
    ibanClientPayeur: holder.iban,
    ibanClientPaye: holder.iban,
    villeNaissanceClientPayeur: 'Fatick',
    villeNaissanceClientPaye: 'Fatick',
  });
  expect(readCallback(path, { ...body, msgId, codeMembreParticipantPayeur: 'SNB001' })).toEqual({
    type: 'availabilityTested',
    messageId: msgId,
    endToEndId,
    to: 'SNB001',
  });
});

test('a list of participants keeps its readable entries, and an empty one is not believed', () => {
  const read = (listeParticipant) => readCallback('/participants/liste/reponses', { msgId, listeParticipant });
  expect(
    read([
      { codeMembreParticipant: 'SNB810', codeBanque: 'SN011', nomOfficiel: ' BANQUE  DE LA COTE', statut: 'ENBL' },
      { codeMembreParticipant: 'CIE002', codeBanque: null, nomOfficiel: 'Calao', statut: 'DSBL' },
      { codeMembreParticipant: 'MLB003', statut: 'JOIN' },
      { codeMembreParticipant: 'PIUMOA' },
      null,
    ]).participants,
  ).toEqual([
    { code: 'SNB810', bankCode: 'SN011', name: 'BANQUE DE LA COTE', enabled: true },
    { code: 'CIE002', bankCode: 'CI002', name: 'Calao', enabled: false },
    { code: 'MLB003', bankCode: 'ML003', name: 'MLB003', enabled: false },
  ]);
  expect(read([])).toBeNull();
});
