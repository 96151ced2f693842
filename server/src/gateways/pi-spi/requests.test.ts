import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ADDRESS, customer, found, msgId, onWire, transfer } from '../../../test/wire';
import { readCallback } from './read';

const request = (changes = {}) =>
  onWire({
    type: 'requestPayment',
    reference: 'R1',
    amount: 300,
    reason: 'Taxi',
    requester: customer,
    payer: found(),
    ...changes,
  });

test('a request needs an alias on both sides', () => {
  expect(request().body).toMatchObject({ aliasClientPaye: ADDRESS, aliasClientPayeur: '+22890000002' });
  expect(request({ requester: { ...customer, paymentAddress: null } })).toBeNull();
  expect(request({ payer: found({ valeurAlias: null }) })).toBeNull();
});

test("a person's request has no dates, and does not ask for a deferred debit", () => {
  const { body } = request({ requester: { ...customer, birthplace: 'Fatick', birthCountry: 'SN' } });
  expect(body).toMatchObject({
    clientDemandeur: 'X',
    canalCommunication: '631',
    villeNaissanceClientPaye: 'Fatick',
    villeClientPayeur: 'Kara',
  });
  expect(Object.keys(body).filter((name) => /^(dateHeure|autorisation)/.test(name))).toEqual([]);
});

const arriving = (changes = {}) => readCallback('/demandes-paiements', { ...request().body, msgId, ...changes });

test("a request reads as the same request at the payer's bank", () => {
  expect(arriving()).toMatchObject({
    type: 'paymentRequested',
    channel: '631',
    request: { id: 'R1' },
    amount: 300,
    reason: 'Taxi',
    expiresAt: null,
    requester: { name: 'Ndèye Faye', participant: 'SNB001', account: customer.iban, alias: ADDRESS },
    payer: { alias: '+22890000002', other: '90000002', participant: 'TGE010' },
  });
});

test('the payment of a request repeats it exactly, however untidy', () => {
  const written = fc.string({ unit: fc.constantFrom(...'aÉ7 /\u00a0'), minLength: 1, maxLength: 35 });
  const francs = fc.nat(5000).map(String);
  const remittance = fc.oneof(
    fc.record({ motif: written }),
    fc.record({ typeDocumentReference: fc.constant('CINV'), numeroDocumentReference: written }),
    fc.record({ montantAchat: francs, montantRetrait: francs, fraisRetrait: francs }),
  );
  const common = fc.record({
    canalCommunication: fc.constantFrom('401', '500', '520', '521', '631'),
    nomClientPaye: written.map((name) => ` Eaux${name}`),
    villeClientPaye: written,
    referenceBulk: written,
  });
  fc.assert(
    fc.property(written, common, remittance, (id, fields, about) => {
      const { channel, request, reason, requester } = arriving({
        ...fields,
        motif: undefined,
        ...about,
        identifiantDemandePaiement: id,
      });
      expect(transfer({ channel, request, reason, payee: requester }).body).toMatchObject({
        ...fields,
        ...about,
        identifiantTransaction: id,
        codeMembreParticipantPayeur: 'SNB001',
      });
    }),
  );
});

test("the payment of another member's request has a message id under this bank's code", () => {
  const paid = transfer({ endToEndId: 'ETGE01020270107120000ABCDEFGHJKLMNP', channel: '401', request: { id: 'R1' } });
  expect(paid.body.msgId).toMatch(/^MSNB001/);
});

test.each([
  ['unknown_sender', 'BE05'],
  ['wrong_amount', 'AM09'],
  ['already_paid', 'APAR'],
  ['fraud', 'FR01'],
  ['over_limit', 'AM02'],
  ['account_closed', 'AC04'],
  ['account_blocked', 'AC06'],
])('a refusal for %s carries %s', (reason, codeRaison) => {
  const { body } = onWire({ type: 'refuseRequest', inReplyTo: msgId, request: { id: 'R1', batch: 'JAN' }, reason });
  expect(body).toMatchObject({ statut: 'RJCT', codeRaison, identifiantDemandePaiement: 'R1', referenceBulk: 'JAN' });
});

test.each([
  ['AM09', 'wrong_amount'],
  ['RR07', undefined],
])('a request declined with %s has the reason %s', (codeRaison, reason) => {
  const answer = { endToEndId: request().body.endToEndId, statut: 'RJCT', codeRaison };
  expect(readCallback('/demandes-paiements/reponses', answer)).toMatchObject({ cause: 'declined', reason });
});
