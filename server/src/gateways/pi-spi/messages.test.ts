import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readCallback } from './read';
import { writeMessage } from './write';

const endToEndId = 'ESNB00120270107120000ABCDEFGHJKLMNP';
const msgId = 'MPIUMOA0123456789abcdefghijklmnopqr';
const ADDRESS = '11111111-2222-4333-8444-555555555555';

const customer = {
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
const directoryEntry = {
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
const offer = {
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

const found = (changes = {}) => readCallback('/alias/recherche/reponses', { ...directoryEntry, ...changes }).answer;
const onWire = (message) => JSON.parse(JSON.stringify(writeMessage({ endToEndId, from: 'SNB001', ...message })));
const transfer = (changes = {}) =>
  onWire({
    type: 'transfer',
    amount: 10_000,
    payer: customer,
    payee: found(),
    channel: '633',
    reference: null,
    reason: null,
    scheduled: false,
    acceptedAt: new Date('2027-01-07T12:00:05Z'),
    ...changes,
  });
const request = (changes = {}) =>
  onWire({
    type: 'requestPayment',
    reference: 'R1',
    amount: 300,
    reason: 'Taxi',
    expiresAt: new Date('2027-01-09T12:00:00Z'),
    requester: customer,
    payer: found(),
    ...changes,
  });

describe('writing', () => {
  test("a transfer repeats its lookup's identity data, and holds no position", () => {
    expect(transfer()).toEqual({
      path: '/transferts',
      body: {
        msgId: 'MSNB00120270107120000ABCDEFGHJKLMNP',
        endToEndId,
        montant: '10000',
        canalCommunication: '633',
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

  test('a request needs an alias on both sides', () => {
    expect(request().body).toMatchObject({ aliasClientPaye: ADDRESS, aliasClientPayeur: '+22890000002' });
    expect(request({ requester: { ...customer, paymentAddress: null } })).toBeNull();
    expect(request({ payer: found({ valeurAlias: null }) })).toBeNull();
  });

  test('an alias with no phone number asks for a payment address', () => {
    const create = (phone) => onWire({ type: 'createAlias', id: 'a', holder: customer, phone }).body;
    expect(create(null)).toMatchObject({ typeAlias: 'SHID', numeroPasseport: 'A01234567' });
    expect(create(null)).not.toHaveProperty('valeurAlias');
    expect(create('+221780000009')).toMatchObject({ typeAlias: 'MBNO', valeurAlias: '+221780000009' });
  });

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
});

describe('reading', () => {
  const status = (statutTransaction, codeRaison) =>
    readCallback('/transferts/reponses', { endToEndId, statutTransaction, codeRaison });

  test.each([
    ['ACSC', null, null],
    ['ACCC', 'AC01', null],
    ['RJCT', 'BE01', 'PAYEE_NOT_FOUND'],
    ['RJCT', 'AC06', 'PAYEE_BLOCKED'],
    ['RJCT', 'AB08', 'INSTITUTION_UNAVAILABLE'],
    ['RJCT', 'AM21', 'PAYEE_LIMIT'],
    ['RJCT', 'AM04', 'NETWORK_UNAVAILABLE'],
    ['RJCT', 'FR01', 'TRANSFER_DECLINED'],
    ['RJCT', null, 'TRANSFER_DECLINED'],
  ])('%s with reason %s ends the transfer with error %s', (state, code, errorCode) => {
    expect(status(state, code)).toEqual({ type: 'transferEnded', endToEndId, errorCode });
  });

  test('a status that is not final ends nothing', () => {
    expect(status('ACSP')).toEqual({ type: 'noNews' });
    expect(status('PDNG')).toBeNull();
  });

  test('a malformed transfer is rejected, and a malformed question about it changes nothing', () => {
    const failureOf = ({ body }) =>
      readCallback('/transferts/echecs', { msgIdDemande: body.msgId, endToEndId, codeRaisonRejet: 'AG10' });
    expect(failureOf(transfer())).toEqual({ type: 'transferEnded', endToEndId, errorCode: 'NETWORK_UNAVAILABLE' });
    expect(failureOf(onWire({ type: 'askStatus' }))).toEqual({ type: 'noNews' });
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

  test.each([
    [{}, 'iban'],
    [{ aliasClientPaye: ADDRESS }, 'alias'],
    [{ aliasClientPaye: ADDRESS, canalCommunication: '731' }, 'qr'],
    [{ canalCommunication: '631' }, 'request'],
  ])('an incoming transfer with %o was made by %s', (changes, method) => {
    expect(readCallback('/transferts', { ...offer, ...changes })).toMatchObject({ amount: 2500, method });
  });

  test.each(['0', '-5', '12.5', '1e3', '', '99999999999999999999', null])('the amount %o is refused', (montant) => {
    expect(readCallback('/transferts', { ...offer, montant })).toBeNull();
  });

  test("a request reads as the same request at the payer's bank", () => {
    const relayed = { ...request().body, msgId, codeMembreParticipantPaye: 'SNB001' };
    expect(readCallback('/demandes-paiements', relayed)).toMatchObject({
      type: 'paymentRequested',
      reference: 'R1',
      amount: 300,
      reason: 'Taxi',
      expiresAt: new Date('2027-01-09T12:00:00Z'),
      requester: { name: 'Ndèye Faye', account: customer.iban, alias: ADDRESS },
      payerAlias: '+22890000002',
      payerIban: null,
    });
  });

  test('whatever reason a stranger writes, the transfer is read and its text can be stored', () => {
    const unit = fc.oneof(fc.constantFrom('\0', '\ud83d', '😀', '\n'), fc.string({ unit: 'binary', maxLength: 1 }));
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (motif) => {
        const reason = readCallback('/transferts', { ...offer, motif }).reason ?? '';
        expect(reason.length).toBeLessThanOrEqual(140);
        expect(reason).not.toMatch(/[\0\n\p{Surrogate}]/u);
      }),
    );
  });

  test('no path or body makes the reader throw', () => {
    const sound = { ...offer, ...directoryEntry };
    const damaged = fc
      .dictionary(fc.constantFrom(...Object.keys(sound)), fc.jsonValue())
      .map((damage) => ({ ...sound, ...damage }));
    const paths = fc.constantFrom('/transferts', '/alias/recherche/reponses', '/demandes-paiements', 'constructor');
    fc.assert(
      fc.property(paths, fc.oneof(damaged, fc.jsonValue()), (path, body) => {
        expect(readCallback(path, body)).toBeTypeOf('object');
      }),
    );
  });
});
