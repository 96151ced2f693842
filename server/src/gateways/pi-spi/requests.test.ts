import { expect, test } from 'vitest';
import { ADDRESS, customer, found, msgId, onWire } from '../../../test/wire';
import { readCallback } from './read';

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

test('a request needs an alias on both sides', () => {
  expect(request().body).toMatchObject({ aliasClientPaye: ADDRESS, aliasClientPayeur: '+22890000002' });
  expect(request({ requester: { ...customer, paymentAddress: null } })).toBeNull();
  expect(request({ payer: found({ valeurAlias: null }) })).toBeNull();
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
