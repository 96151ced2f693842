import { assert, asyncProperty, constantFrom, nat } from 'fast-check';
import { expect, test } from 'vitest';
import { REQUEST_CHANNELS } from './books';
import { aMessageId, aTransfer, connect, CREATION, IBAN, on } from './test-bank';

const SETTLED = [{ path: '/transferts/reponses', statutTransaction: 'ACSC' }];
const NOWHERE = { latitudeClientPayeur: undefined, longitudeClientPayeur: undefined };
const naming = (words) => expect.arrayContaining([expect.stringContaining(words)]);

test.each([
  ['cheikh', ['633', '731', '999']],
  ['trader', ['000', '400', '500', '999']],
  ['company', ['000', '400', '500', '999']],
  ['water', ['000', '500', '999']],
])('unasked, %s can be paid on channels %s alone', async (payee, allowed) => {
  const { say, transferTo } = await connect();
  const settled = [];
  for (const canalCommunication of [
    '000',
    '300',
    '400',
    '401',
    '500',
    '520',
    '521',
    '631',
    '633',
    '731',
    '733',
    '999',
  ]) {
    const [answer] = await say(
      '/transferts',
      await transferTo(payee, { canalCommunication, identifiantTransaction: 'T1' }),
    );
    if (answer.statutTransaction === 'ACSC') settled.push(canalCommunication);
  }
  expect(settled).toEqual(allowed);
});

test.each([
  ['cheikh', NOWHERE, 'latitudeClientPayeur is missing'],
  ['cheikh', { villeClientPayeur: undefined }, 'villeClientPayeur is missing'],
  ['cheikh', { villeNaissanceClientPayeur: undefined }, 'villeNaissanceClientPayeur is missing'],
  ['cheikh', { nomClientPayeur: 'Binta Diallo' }, 'nomClientPayeur differs from the directory'],
  ['cheikh', { aliasClientPayeur: '+22370000009' }, 'not in the directory'],
  ['cheikh', { motif: 'Loyer', numeroDocumentReference: 'F1' }, 'motif cannot go with'],
  ['cheikh', { montant: 30_000 }, 'montant'],
  ['cheikh', { commentaire: 'Merci' }, 'commentaire'],
  ['cheikh', { endToEndId: `EMLB001${'2'.repeat(28)}` }, 'unused lookup'],
  ['astou', { nomClientPaye: 'NDEYE Astou gueye' }, 'nomClientPaye differs from the lookup'],
  ['yao', { otherClientPaye: '2250505550218' }, 'give either'],
  ['baker', { canalCommunication: '500' }, 'identifiantTransaction is missing'],
  ['baker', { canalCommunication: '400', identifiantTransaction: 'T'.repeat(36) }, 'identifiantTransaction'],
  ['company', { canalCommunication: '999', numeroRCCMClientPaye: 'CI-RCCM-2019-B-50216' }, 'numeroRCCMClientPaye'],
])('a transfer to %s with %o is refused: %s', async (payee, changes, fault) => {
  const { network, register, say, transferTo, faults } = await connect();
  await register();
  const transfer = await transferTo(payee, changes);
  expect(await say('/transferts', transfer)).toMatchObject([{ path: '/transferts/echecs', reference: transfer.msgId }]);
  expect(faults()).toEqual(naming(fault));
  expect(network.books.transfers.size).toBe(0);
});

test('a plain order needs no position, and settles only with all that its lookup gave', async () => {
  const { say, transferTo } = await connect();
  const payees = constantFrom('mariama', 'yao', 'astou', 'trader', 'baker', 'cooperative', 'water');
  await assert(
    asyncProperty(payees, nat(), async (payee, choice) => {
      const transfer = await transferTo(payee, { canalCommunication: '999', ...NOWHERE });
      const given = Object.keys(transfer).filter((name) => name.endsWith('Paye') && transfer[name]);
      const [refusal] = await say('/transferts', { ...transfer, [given[choice % given.length]]: undefined });
      expect(refusal.path).toMatch(/echec|rejets/);
      expect(await say('/transferts', transfer)).toMatchObject(SETTLED);
    }),
    { numRuns: 40 },
  );
});

test.each(REQUEST_CHANNELS)('a request on channel %s is paid only by a transfer that repeats it', async (channel) => {
  const { network, news, register, say, faults } = await connect();
  await register();
  const asked = { from: 'trader', iban: IBAN, amount: 9000, documentNumber: 'F7', cashBack: 2000, cashBackFee: 50 };
  const { reference, endToEndId } = await network.requestIn({ ...asked, channel });
  const [request] = await news();
  const terms = {
    canalCommunication: channel,
    identifiantTransaction: reference,
    codeMembreParticipantPayeur: 'MLB001',
    montant: '9000',
    typeDocumentReference: 'CINV',
    numeroDocumentReference: 'F7',
    montantAchat: '6950',
    montantRetrait: '2000',
    fraisRetrait: '50',
  };
  const payee = Object.fromEntries(Object.entries(request).filter(([name]) => name.endsWith('Paye')));
  const transfer = aTransfer({ endToEndId, ...payee, ...terms });

  const slips = {
    canalCommunication: '999',
    identifiantTransaction: 'another',
    codeMembreParticipantPayeur: undefined,
    montant: '8999',
    numeroDocumentReference: undefined,
    montantRetrait: undefined,
    numeroRCCMClientPaye: undefined,
  };
  for (const [name, value] of Object.entries(slips)) await say('/transferts', { ...transfer, [name]: value });
  expect(faults()).toEqual(Object.keys(slips).map((name) => `${name} differs from the request`));
  expect(await say('/transferts', transfer)).toMatchObject(SETTLED);
  expect(network.books.requests.get(reference).status).toBe('paid');
});

test('refusing a request takes one of the network’s reasons', async () => {
  const { network, register, say } = await connect();
  await register();
  const { msgId, endToEndId, reference } = await network.requestIn({ from: 'oumou', iban: IBAN, amount: 900 });
  const ids = { msgId: aMessageId(), msgIdDemande: msgId, endToEndId, identifiantDemandePaiement: reference };
  for (const [codeRaison, status] of [
    [undefined, 'pending'],
    ['NARR', 'pending'],
    ['AM09', 'refused'],
  ]) {
    await say('/demandes-paiements/reponses', { ...ids, statut: 'RJCT', codeRaison });
    expect(network.books.requests.get(reference).status).toBe(status);
  }
});

test.each([
  ['clientDemandeur', undefined],
  ['dateHeureLimiteAction', '2031-01-01T00:00:00.000Z'],
  ['autorisationModificationMontant', 'false'],
  ['paysNaissanceClientPaye', undefined],
  ['villeClientPayeur', 'Paris'],
])("a person's request with %s as %s is refused", async (name, value) => {
  const { network, register, say, requestTo, faults } = await connect();
  await say('/demandes-paiements', await requestTo('oumou', { aliasClientPaye: await register(), [name]: value }));
  expect(faults()).toEqual(naming(name));
  expect(network.books.requests.size).toBe(0);
});

test.each([
  ['genreClient', undefined],
  ['nationaliteClient', undefined],
  ['villeNaissanceClient', undefined],
  ['nomClient', 'N'.repeat(36)],
  ['villeClient', 'V'.repeat(36)],
])('an alias with %s as %s is refused', async (name, value) => {
  const { say } = await connect();
  expect(await say('/alias/creation', { ...CREATION, [name]: value })).toMatchObject([
    { idCreationAlias: 'first', statut: 'ECHEC', raisonRejet: expect.stringContaining(name) },
  ]);
});

test.each([
  ['montant', '2'],
  ['canalCommunication', '633'],
  ['nomClientPaye', 'Someone Else'],
])('an availability test with %s as %s does not count', async (name, value) => {
  const { network, say, faults } = await connect();
  const form = {
    typeTransaction: 'DISP',
    montant: '1',
    canalCommunication: '999',
    codeMembreParticipantPaye: 'MLB001',
  };
  await say('/transferts', aTransfer({ ...form, ...on('Paye'), [name]: value }));
  expect(faults()).toEqual(naming(name));
  expect(network.availability()).toEqual([]);
});
