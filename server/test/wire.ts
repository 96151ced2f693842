import { readCallback } from '../src/gateways/pi-spi/read';
import { writeMessage } from '../src/gateways/pi-spi/write';

export const endToEndId = 'ESNB00120270107120000ABCDEFGHJKLMNP';
export const msgId = 'MPIUMOA0123456789abcdefghijklmnopqr';
export const ADDRESS = '11111111-2222-4333-8444-555555555555';

export const customer = {
  name: 'Ndèye Faye',
  participant: 'SNB001',
  country: 'SN',
  city: 'Mbour',
  birthDate: '1988-06-01',
  phone: '+221770000001',
  idKind: 'passport',
  idNumber: 'A01234567',
  iban: 'SN08SN0010152000048500003035',
  accountType: 'savings',
  openedOn: '2020-01-31',
  paymentAddress: ADDRESS,
};
export const directoryEntry = {
  endToEndId,
  valeurAlias: '+22890000002',
  nom: 'Yao Adjo',
  participant: 'TGE010',
  iban: null,
  other: '90000002',
  typeCompte: 'TRAN',
  categorie: 'P',
  paysResidence: 'TG',
  ville: 'Kara',
  dateNaissance: '1990-02-03',
  identificationNationale: '0042',
  photo: 'not kept',
};
export const offer = {
  msgId,
  endToEndId,
  montant: '2500',
  canalCommunication: '633',
  codeMembreParticipantPayeur: 'TGE010',
  nomClientPayeur: 'Yao Adjo',
  paysClientPayeur: 'TG',
  typeClientPayeur: 'P',
  typeCompteClientPayeur: 'TRAN',
  otherClientPayeur: '90000002',
  ibanClientPaye: customer.iban,
};

export const found = (changes = {}) =>
  readCallback('/alias/recherche/reponses', { ...directoryEntry, ...changes }).answer;
export const onWire = (message) => JSON.parse(JSON.stringify(writeMessage({ endToEndId, from: 'SNB001', ...message })));
export const transfer = (changes = {}) =>
  onWire({
    type: 'transfer',
    amount: 10_000,
    payer: customer,
    payee: found(),
    channel: '633',
    position: { latitude: 14.42, longitude: -16.96 },
    reason: null,
    scheduled: false,
    acceptedAt: new Date('2027-01-07T12:00:05Z'),
    ...changes,
  });
