import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ADDRESS, customer, endToEndId, found, msgId, onWire, transfer } from '../../../test/wire';
import { readCallback } from './read';

test("a transfer repeats its lookup's identity data, and says where the payer is", () => {
  expect(transfer()).toEqual({
    path: '/transferts',
    body: {
      msgId: 'MSNB00120270107120000ABCDEFGHJKLMNP',
      endToEndId,
      montant: '10000',
      canalCommunication: '633',
      latitudeClientPayeur: '14.42',
      longitudeClientPayeur: '-16.96',
      dateHeureAcceptation: '2027-01-07T12:00:05.000Z',
      nomClientPayeur: 'Ndèye Faye',
      typeClientPayeur: 'P',
      paysClientPayeur: 'SN',
      villeClientPayeur: 'Mbour',
      dateNaissanceClientPayeur: '1988-06-01',
      systemeIdentificationClientPayeur: 'CCPT',
      numeroIdentificationClientPayeur: 'A01234567',
      ibanClientPayeur: customer.iban,
      typeCompteClientPayeur: 'SVGS',
      deviseCompteClientPayeur: 'XOF',
      aliasClientPayeur: ADDRESS,
      codeMembreParticipantPaye: 'TGE010',
      nomClientPaye: 'Yao Adjo',
      typeClientPaye: 'P',
      paysClientPaye: 'TG',
      villeClientPaye: 'Kara',
      dateNaissanceClientPaye: '1990-02-03',
      systemeIdentificationClientPaye: 'NIDN',
      numeroIdentificationClientPaye: '0042',
      otherClientPaye: '90000002',
      typeCompteClientPaye: 'TRAN',
      deviseCompteClientPaye: 'XOF',
      aliasClientPaye: '+22890000002',
    },
  });
});

test('a transfer carries its channel, reference, reason and schedule mark', () => {
  expect(transfer({ channel: '400', reference: 'T-17', reason: 'Pain', scheduled: true }).body).toMatchObject({
    canalCommunication: '400',
    identifiantTransaction: 'T-17',
    motif: 'Pain',
    typeTransaction: 'PRMG',
  });
});

test('a plain order holds no position, and an incomplete record goes with the facts that there are', () => {
  const payer = { ...customer, birthplace: null, birthCountry: 'FR' };
  const { body } = transfer({ channel: '999', position: undefined, payer });
  expect(body).toMatchObject({ dateNaissanceClientPayeur: '1988-06-01', paysNaissanceClientPayeur: 'FR' });
  expect(Object.keys(body).filter((name) => /itude|villeNaissance|identifiantTransaction/.test(name))).toEqual([]);
});

test("a sale with no reference takes the transfer's id as one", () => {
  expect(transfer({ channel: '500' }).body.identifiantTransaction).toBe(endToEndId);
});

const bill = { id: 'B-7', reason: 'Water', documentType: 'CINV', documentNumber: 'F 0042', batch: 'JAN' };

test("a request's payment repeats its id, document and breakdown, with no free text beside them", () => {
  const breakdown = { purchase: 8000, cashBack: 2000, cashBackFee: 0 };
  const { body } = transfer({ channel: '500', reason: 'Water', request: { ...bill, breakdown } });
  expect(body).toMatchObject({
    codeMembreParticipantPayeur: 'SNB001',
    identifiantTransaction: 'B-7',
    referenceBulk: 'JAN',
    typeDocumentReference: 'CINV',
    numeroDocumentReference: 'F 0042',
    montantAchat: '8000',
    montantRetrait: '2000',
    fraisRetrait: '0',
  });
  expect(body).not.toHaveProperty('motif');
  expect(transfer({ channel: '631', reason: 'Taxi', request: { id: 'R', reason: ' Taxi' } }).body.motif).toBe(' Taxi');
});

test("a plain order repeats only a request's id and document", () => {
  const { body } = transfer({ channel: '999', request: { ...bill, breakdown: { purchase: 10_000 } } });
  expect(body).toMatchObject({ identifiantTransaction: 'B-7', numeroDocumentReference: 'F 0042' });
  expect(Object.keys(body).filter((name) => /motif|Achat|Bulk|ParticipantPayeur/.test(name))).toEqual([]);
});

test.each([
  ['C', {}, ['NIDN', '0042', 'RC-1', 'TAX-1']],
  ['B', {}, ['TXID', 'TAX-1', undefined, undefined]],
  ['G', {}, ['TXID', 'TAX-1', undefined, undefined]],
  ['B', { identificationFiscale: null }, [undefined, undefined, 'RC-1', undefined]],
])('a holder of kind %s with %o is identified by %o', (categorie, changes, expected) => {
  const payee = found({ categorie, identificationRccm: 'RC-1', identificationFiscale: 'TAX-1', ...changes });
  const { body } = transfer({ payee });
  expect([
    body.systemeIdentificationClientPaye,
    body.numeroIdentificationClientPaye,
    body.numeroRCCMClientPaye,
    body.identificationFiscaleCommercantPaye,
  ]).toEqual(expected);
});

test('however untidy or long an entry is, a transfer repeats it exactly and the name shown is one short line', () => {
  const unit = fc.constantFrom(' ', '\u00a0', '\t', '\n', '\u200f', 'e\u0301', '😀', '’', 'a');
  const untidy = fc.string({ unit, maxLength: 150, size: 'max' }).map((text) => `${text}K${text}`);
  fc.assert(
    fc.property(untidy, untidy, untidy, (nom, adresse, other) => {
      const payee = found({ nom, adresse, ville: adresse, villeNaissance: nom, other, identificationNationale: other });
      expect(transfer({ payee }).body).toMatchObject({
        nomClientPaye: nom,
        adresseClientPaye: adresse,
        villeClientPaye: adresse,
        villeNaissanceClientPaye: nom,
        otherClientPaye: other,
        numeroIdentificationClientPaye: other,
      });
      expect(payee.name.length).toBeLessThanOrEqual(140);
      expect(payee.name).not.toMatch(/^ | {2}|[\t\n\u00a0\u200f\p{Surrogate}]/u);
    }),
  );
});

test('a party that was stored with no name, alias or identity number in its details is sent whole', () => {
  const details = { typeClient: 'P', typeCompteClient: 'TRAN', otherClient: '90000002' };
  expect(transfer({ payee: { ...found(), details } }).body).toMatchObject({
    nomClientPaye: 'Yao Adjo',
    aliasClientPaye: '+22890000002',
    numeroIdentificationClientPaye: '0042',
    otherClientPaye: '90000002',
  });
});

test("a bank that checks a customer's account learns what the customer's own transfers say", () => {
  const holder = {
    ...customer,
    name: 'Ndèye Marième Khadidiatou Madeleine Faye',
    birthplace: 'Lyon',
    birthCountry: 'FR',
    paymentAddress: null,
  };
  const answer = onWire({ type: 'answerIbanCheck', inReplyTo: msgId, asker: 'TGE010', holder });
  expect(answer.body).toMatchObject({
    nomClient: 'Ndèye M. Khadidiatou Madeleine Faye',
    dateNaissance: '1988-06-01',
    villeNaissance: 'Lyon',
    paysNaissance: 'FR',
    devise: 'XOF',
  });

  const { body } = transfer({
    position: undefined,
    payer: holder,
    payee: readCallback(answer.path, answer.body).answer,
  });
  const side = (ending) => Object.entries(body).filter(([name]) => name.endsWith(`Client${ending}`));
  expect(Object.fromEntries(side('Paye').map(([name, value]) => [`${name}ur`, value]))).toEqual(
    Object.fromEntries(side('Payeur')),
  );
});

test('a company that a check gave two identifiers is paid under one', () => {
  const { path, body } = onWire({ type: 'answerIbanCheck', inReplyTo: msgId, asker: 'TGE010', holder: customer });
  const registerNumberOf = (typeClient) =>
    transfer({ payee: readCallback(path, { ...body, typeClient, numeroRCCMClient: 'RC-1' }).answer }).body
      .numeroRCCMClientPaye;
  expect([registerNumberOf('B'), registerNumberOf('C')]).toEqual([undefined, 'RC-1']);
});
