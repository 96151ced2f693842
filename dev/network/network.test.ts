import { decodeQr, MINUTE, parseIban, parsePhone } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { ibanAt, NEW_BANK, ownInstitution, PAYEES, UNKNOWN } from './directory';
import { SAMPLE_CODES } from './sample-codes';
import { aMessageId, aTransfer, connect, CREATION, IBAN, on } from './test-bank';

const question = ({ endToEndId }) => ({ msgId: aMessageId(), endToEndId });
const acceptance = (message) => ({ ...question(message), msgIdDemande: message.msgId, statutTransaction: 'ACSP' });

test('the directory and the sample codes are well formed', () => {
  for (const { phone, iban } of [...Object.values(PAYEES), UNKNOWN]) {
    expect(parsePhone(phone)).toEqual({ ok: true, value: phone });
    if (iban) expect(parseIban(iban)).toEqual({ ok: true, value: iban });
  }
  const unsupported = Object.keys(SAMPLE_CODES).filter((name) => !decodeQr(SAMPLE_CODES[name].raw).ok);
  expect(unsupported).toEqual(['badChecksum', 'euros', 'link']);
});

test.each([
  ['cheikh', 'settle', { statutTransaction: 'ACSC' }],
  ['cheikh', 'reject', { statutTransaction: 'RJCT', codeRaison: 'AG01' }],
  ['akouvi', 'settle', { statutTransaction: 'RJCT', codeRaison: 'AM02' }],
])('paying %s in mode %s ends with %o', async (payee, mode, status) => {
  const { network, say, transferTo } = await connect();
  await network.setMode(mode);
  const transfer = await transferTo(payee);
  expect(await say('/transferts', transfer)).toMatchObject([{ ...status, msgIdDemande: transfer.msgId }]);
});

test('a lookup finds nobody, or gets no answer from an institution that is down', async () => {
  const { search } = await connect();
  expect(await search(UNKNOWN.phone)).toMatchObject({ statut: 'ECHEC' });
  expect(await search(PAYEES.hadiza.phone)).toEqual({});
});

test('an account is checked in the field that the directory holds it in', async () => {
  const { say } = await connect();
  const check = async ({ institution }, account) => {
    const asked = { ...question(aTransfer({})), codeMembreParticipant: institution.code, ...account };
    return (await say('/verifications-identites', asked))[0].nomClient;
  };
  expect(await check(PAYEES.mariama, { otherClient: '221785550202' })).toBe('Mariama Sow');
  expect(await check(PAYEES.yao, { ibanClient: PAYEES.yao.iban })).toBe('Yao Brou');
  expect(await check(PAYEES.yao, { otherClient: PAYEES.yao.iban })).toBeUndefined();
});

test('a slow transfer is in progress until the clock has moved', async () => {
  const { network, clock, news, say, transferTo } = await connect();
  await network.setMode('slow');
  const transfer = await transferTo('cheikh');
  await say('/transferts', transfer);
  expect(await say('/transferts/statut', question(transfer))).toMatchObject([{ statutTransaction: 'ACSP' }]);
  clock.advance(MINUTE);
  await network.runDue();
  expect(await news()).toMatchObject([{ statutTransaction: 'ACSC' }]);
});

test('a silent network says nothing of a transfer until its mode changes', async () => {
  const { network, clock, news, say, transferTo } = await connect();
  await network.setMode('silent');
  const transfer = await transferTo('cheikh');
  expect(await say('/transferts', transfer)).toEqual([]);
  clock.advance(7 * MINUTE);
  expect(await say('/transferts/statut', question(transfer))).toEqual([]);
  await network.setMode('settle');
  expect(await news()).toMatchObject([{ statutTransaction: 'ACSC' }]);
});

test('a transfer that arrives after the question about it stays rejected', async () => {
  const { say, transferTo } = await connect();
  const transfer = await transferTo('cheikh');
  expect(await say('/transferts/statut', question(transfer))).toMatchObject([{ codeRaison: 'AB04' }]);
  expect(await say('/transferts', transfer)).toMatchObject([{ codeRaison: 'AB04' }]);
});

test('refusals come on each failure path, with the id in each of its fields', async () => {
  const { say } = await connect();
  const forms = new Set();
  for (let turn = 0; turn < 12; turn++) {
    const msgId = aMessageId();
    const [refusal] = await say('/transferts', { msgId });
    forms.add(`${refusal.path} ${Object.keys(refusal).find((name) => refusal[name] === msgId)}`);
  }
  const paths = ['/transferts/echecs', '/transferts/rejets', '/notifications/echecs', '/messages-iso/echec-envoi'];
  expect(forms).toEqual(
    new Set(paths.flatMap((path) => ['reference', 'msgId', 'msgIdDemande'].map((id) => `${path} ${id}`))),
  );
});

test.each([
  ['dropped', 'RJCT'],
  ['doubted', 'ACSC'],
])('a broken connection is reported of a transfer that is %s, whose status is then %s', async (mishap, status) => {
  const { say, transferTo } = await connect({ mishap: ({ path }) => (path === '/transferts' ? mishap : undefined) });
  const transfer = await transferTo('cheikh');
  expect((await say('/transferts', transfer)).map(({ path }) => path)).toContain('/message-envoi/echec-http');
  expect(await say('/transferts/statut', question(transfer))).toMatchObject([{ statutTransaction: status }]);
});

test('an alias is created once and removed once', async () => {
  const { say } = await connect();
  const alias = CREATION.telephoneClient;
  const neighbour = { iban: ibanAt(ownInstitution('ML'), 2) };
  const create = async (changes) =>
    (await say('/alias/creation', { ...CREATION, typeAlias: 'MBNO', valeurAlias: alias, ...changes }))[0].statut;
  const remove = async () =>
    (await say('/alias/suppression', { alias, raisonSuppression: 'DEMANDE_CLIENT' }))[0].statut;

  expect(await create({ valeurAlias: PAYEES.oumou.phone })).toBe('ECHEC');
  expect([await create(), await create(), await create(neighbour)]).toEqual(['SUCCES', 'ECHEC', 'ECHEC']);
  expect([await remove(), await remove(), await create(neighbour)]).toEqual(['SUCCES', 'ECHEC', 'SUCCES']);
});

test('an account has one payment address, and a new one when it is registered again', async () => {
  const { register, say, search } = await connect();
  const alias = await register();
  expect(await say('/alias/creation', { ...CREATION, idCreationAlias: 'second' })).toMatchObject([
    { statut: 'ECHEC', informationsAdditionnelles: expect.stringContaining(alias) },
  ]);
  await say('/alias/suppression', { alias, raisonSuppression: 'DEMANDE_CLIENT' });
  expect(await search(await register())).toMatchObject({ iban: IBAN });
  expect(await search(alias)).toMatchObject({ statut: 'ECHEC' });
});

test('an entry can change its city, and not its name', async () => {
  const { register, say, search } = await connect();
  const alias = await register();
  const change = async (fields) => (await say('/alias/modification', { alias, ...fields }))[0].statut;
  expect(await change({ villeClient: 'Mopti' })).toBe('SUCCES');
  expect(await change({ nomClient: 'Binta Diallo' })).toBe('ECHEC');
  expect(await change({ alias: UNKNOWN.address })).toBe('ECHEC');
  expect(await search(alias)).toMatchObject({ nom: 'Binta Cissé', ville: 'Mopti' });
});

test("the bank's request is paid under its own endToEndId", async () => {
  const { network, news, register, say, requestTo } = await connect();
  const request = await requestTo('oumou', { aliasClientPaye: await register() });
  expect(await say('/demandes-paiements', request)).toEqual([]);
  void network.answerRequest('R1', 'pay');
  expect(await news()).toMatchObject([
    { path: '/transferts', endToEndId: request.endToEndId, canalCommunication: '631', identifiantTransaction: 'R1' },
  ]);
});

test('each return ends under its own msgId once the bank accepts it, and together they stay within the transfer', async () => {
  const { network, news, say, transferTo } = await connect();
  const transfer = await transferTo('cheikh');
  const { endToEndId } = transfer;
  await say('/transferts', transfer);
  for (const [terms, montantRetourne, statutTransaction] of [
    [{ amount: 10_000 }, '10000', 'ACCC'],
    [{ fate: 'rejected' }, '20000', 'RJCT'],
    [{}, '20000', 'ACCC'],
  ]) {
    void network.returnMoney(endToEndId, terms);
    const heard = await news();
    expect(heard).toMatchObject([{ path: '/retour-fonds', endToEndId, montantRetourne }]);
    expect(await say('/transferts/reponses', acceptance(heard[0]))).toMatchObject([
      { endToEndId, msgIdDemande: heard[0].msgId, statutTransaction },
    ]);
  }
  await expect(network.returnMoney(endToEndId, { amount: 1 })).rejects.toThrow('up to its amount');
});

test('a missed availability test is reported, and the bank can still pay', async () => {
  const { network, clock, say, transferTo } = await connect();
  const form = {
    typeTransaction: 'DISP',
    montant: '1',
    canalCommunication: '999',
    codeMembreParticipantPaye: 'MLB001',
  };
  const sendTest = () => say('/transferts', aTransfer({ ...form, ...on('Paye') }));
  await sendTest();
  clock.advance(5 * MINUTE);
  await sendTest();
  expect(network.availability()).toEqual([{ code: 'MLB001', tests: 2, late: 0, overdue: false }]);
  expect(network.books.transfers.size).toBe(0);

  clock.advance(10 * MINUTE);
  expect(network.availability()).toMatchObject([{ overdue: true }]);
  expect(await say('/transferts', await transferTo('cheikh'))).toMatchObject([{ statutTransaction: 'ACSC' }]);
  await sendTest();
  expect(network.availability()).toMatchObject([{ late: 1, overdue: false }]);
});

test('an institution is listed and found once it joins, and is paid only while it is enabled', async () => {
  const { network, say, search, transferTo } = await connect();
  const listed = async () => {
    const [{ listeParticipant }] = await say('/participants/listes', { msgId: aMessageId(), requete: 'ALLL' });
    return listeParticipant.find((member) => member.codeMembreParticipant === NEW_BANK.code);
  };
  expect(await listed()).toBeUndefined();
  expect(await search(PAYEES.newcomer.phone)).toMatchObject({ statut: 'ECHEC' });
  for (const [status, statutTransaction] of [
    ['ENBL', 'ACSC'],
    ['DSBL', 'RJCT'],
  ]) {
    network.setMember({ code: NEW_BANK.code, status });
    expect(await listed()).toMatchObject({ nomOfficiel: 'Banque du Mono', codeBanque: 'TG898', statut: status });
    expect(await say('/transferts', await transferTo('newcomer'))).toMatchObject([{ statutTransaction }]);
  }
});

test("a callback goes to each of the bank's addresses in turn until it is acknowledged", async () => {
  const { say } = await connect({}, (tries) => (tries < 3 ? 503 : 200));
  expect((await say('/alias/creation', CREATION)).map(({ door }) => door)).toEqual(['front', 'back', 'front']);
});

test('an incoming transfer that the bank does not accept in time is rejected', async () => {
  const { network, clock } = await connect();
  const ended = network.moneyIn({ from: 'oumou', iban: IBAN, amount: 900 });
  clock.advance(MINUTE);
  expect(await ended).toMatchObject({ status: 'rejected', reasonCode: 'AB03' });
});
