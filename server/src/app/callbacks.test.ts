import { DAY, SECOND } from '@kinkeli/core';
import { describe, expect, test, vi } from 'vitest';
import { foreignEndToEndId, networkId, setUpBankOnWire } from '../../test/callbacks';
import { putPosting } from '../bank/postings';
import { writeMessage } from '../gateways/pi-spi/write';

const bank = setUpBankOnWire();

/** What a callback leaves for the operator. */
async function traces(path, body, init?) {
  await bank.query('delete from notices');
  bank.logs.length = 0;
  expect(await bank.post(path, body, init)).toBe(202);
  const warnings = bank.logs.map((line) => JSON.parse(line)).filter(({ level }) => level === 40);
  return { kept: await bank.query('select * from notices'), warned: warnings.map((line) => line.path) };
}
const lastIdOf = (type) => writeMessage(bank.network.sentOf(type).at(-1)).body.msgId;

async function lookUp(input, type) {
  const customer = await bank.customer();
  // So long that only a callback can end the lookup within a test.
  bank.settings.lookupTimeout = 600 * SECOND;
  const asked = () => bank.network.sentOf(type).find(({ alias, iban }) => alias === input.alias && iban === input.iban);
  const result = customer.call('lookUp', { input });
  return { result, question: await vi.waitUntil(asked, 5000) };
}

describe('a callback that cannot be read or applied', () => {
  test.each([
    ['/new/path', { body: '{"a":1}' }, '{"a":1}'],
    ['/transferts', { body: '<Document/>', headers: { 'Content-Type': 'text/xml; charset=x' } }, '<Document/>'],
    ['/transferts/reponses', { body: '' }, ''],
    ['/retour-fonds', { body: 'a\0b' }, 'a\ufffdb'],
    ['/retour-fonds', { body: '{"msgId":"\\u0000\\ud800"}' }, '{"msgId":"\\u0000\\ud800"}'],
    ['/%ff%00', { method: 'GET' }, ''],
    ['/', { method: 'PUT', body: 'null' }, 'null'],
    ['/transferts', { body: 'not gzip', headers: { 'Content-Encoding': 'gzip' } }, null],
  ])('on %s with %j is kept, logged and listed', async (path, init, body) => {
    expect(await traces(path, undefined, init)).toMatchObject({
      kept: [{ kind: 'unreadable', path, body }],
      warned: [path],
    });
    expect(await bank.review()).toContain('Callbacks that could not be read or applied: 1');
  });

  test('is logged and listed if it is a final status of nothing known', async () => {
    const endToEndId = foreignEndToEndId();
    const { warned } = await traces('/transferts/reponses', { endToEndId, statutTransaction: 'ACSC' });
    expect(warned).toEqual(['/transferts/reponses']);
    expect(await bank.review()).toContain(endToEndId);
  });

  test('is kept once, for 90 days', async () => {
    await traces('/new/path', {});
    await bank.post('/new/path', {});
    for (const [days, left] of [
      [89, 1],
      [1, 0],
    ]) {
      bank.advance(days * DAY);
      await bank.runDue();
      expect(await bank.query('select from notices')).toHaveLength(left);
    }
  });

  test('is kept when the server fails on it, and sent again only when the database is out', async () => {
    const offer = { msgId: networkId(), endToEndId: foreignEndToEndId(), montant: '700' };
    const failWith = (code) =>
      bank.query(
        `create or replace function fail() returns trigger language plpgsql as $$ begin raise ${code}; end $$`,
      );
    await failWith('check_violation');
    await bank.query('create trigger fail before insert on incoming_transfers execute function fail()');
    expect(await traces('/transferts', offer)).toMatchObject({
      kept: [{ kind: 'unapplied', reference: offer.endToEndId, body: JSON.stringify(offer) }],
      warned: ['/transferts'],
    });
    await failWith('disk_full');
    expect(await bank.post('/transferts', offer)).toBe(503);
    await bank.query('drop function fail cascade');
  });

  test.each([
    ['lacks its account', (json) => json],
    ['is cut short', (json) => json.slice(0, -1)],
  ])('ends its lookup, and leaves nothing of the holder, if it is a search answer that %s', async (_, damage) => {
    bank.network.delivery.findAlias = 'unknown';
    const { result, question } = await lookUp(bank.outsider(), 'findAlias');
    const body = damage(JSON.stringify({ endToEndId: question.endToEndId, nom: 'Yao Adjo' }));
    const { kept } = await traces('/alias/recherche/reponses', undefined, { body });
    expect(await result).toMatchObject({ errorCode: 'INSTITUTION_UNAVAILABLE' });
    expect(kept).toMatchObject([{ kind: 'unreadable', reference: question.endToEndId }]);
    expect(JSON.stringify([kept, bank.logs])).not.toContain('Adjo');
  });
});

describe('a failure', () => {
  test.each([
    ['/transferts/echecs', 'reference'],
    ['/transferts/rejets', 'msgIdDemande'],
    ['/notifications/echecs', 'msgId'],
    ['/messages-iso/echec-envoi', 'msgId'],
  ])('on %s rejects the transfer named in %s', async (path, field) => {
    const { payer, msgId, read } = await bank.sendOut();
    await bank.post(path, { msgId: networkId(), [field]: msgId, codeRaisonRejet: 'AC06' });
    expect(await read()).toMatchObject({ status: 'rejected', errorCode: 'PAYEE_BLOCKED' });
    expect(await payer.balances()).toEqual([[50_000, 50_000]]);
  });

  test('that leaves a transfer in doubt never ends it, and its status is asked for after a minute', async () => {
    const { msgId, endToEndId, read } = await bank.sendOut();
    for (const path of [
      '/message-envoi/echec-http',
      '/messages-iso/echec-envoi/echec-http',
      '/message-traitement/echec',
    ])
      await bank.post(path, { msgId, endToEndId, detailEchec: 'Connection reset' });
    await bank.post('/transferts/echecs', { endToEndId });
    await bank.runDue();
    expect(bank.network.sentOf('askStatus', endToEndId)).toEqual([]);

    bank.advance(60 * SECOND);
    await bank.runDue();
    const reference = writeMessage(bank.network.sentOf('askStatus', endToEndId)[0]).body.msgId;
    await traces('/transferts/echecs', { reference, descriptionRaisonRejet: 'TransactionNotFound' });
    expect((await read()).status).toBe('pending');
    expect(await bank.review()).toContain(`${endToEndId}  Status question refused: TransactionNotFound`);
  });

  test.each([
    ['/verifications-identites/echecs', 'AC01', 'PAYEE_NOT_FOUND'],
    ['/verifications-identites/rejets', 'NARR', 'INSTITUTION_UNAVAILABLE'],
    ['/message-envoi/echec-http', undefined, 'INSTITUTION_UNAVAILABLE'],
  ])('on %s ends an account check', async (path, codeRaisonRejet, errorCode) => {
    bank.network.delivery.checkIban = 'unknown';
    const { result } = await lookUp({ by: 'iban', iban: bank.outsider().party.account }, 'checkIban');
    await bank.post(path, { reference: lastIdOf('checkIban'), codeRaisonRejet });
    expect(await result).toMatchObject({ errorCode });
  });

  test('ends a search, which has no message id', async () => {
    bank.network.delivery.findAlias = 'unknown';
    const { result, question } = await lookUp(bank.outsider(), 'findAlias');
    await bank.post('/message-traitement/echec', { reference: question.endToEndId });
    expect(await result).toMatchObject({ errorCode: 'INSTITUTION_UNAVAILABLE' });
  });

  test('marks a request as undelivered, unless it may have arrived', async () => {
    const requester = await bank.customer();
    await bank.runDue();
    const { id } = await bank.requestFrom(requester, 700);
    for (const [path, delivered] of [
      ['/message-envoi/echec-http', true],
      ['/notifications/echecs', false],
    ]) {
      await bank.post(path, { msgId: lastIdOf('requestPayment') });
      expect(await bank.query('select delivered from requests where id = $1', [id])).toEqual([{ delivered }]);
    }
  });

  test('ends the creation of an alias', async () => {
    const customer = await bank.customer();
    await bank.runDue();
    bank.network.delivery.createAlias = 'unknown';
    const { id } = await bank.addAlias(customer, 'phone', customer.record.phone);
    await bank.runDue();
    await bank.post('/messages-iso/echec-envoi', { msgId: bank.network.sentOf('createAlias').at(-1).id });
    expect(await bank.query('select status from aliases where id = $1', [id])).toEqual([{ status: 'removed' }]);
  });

  test('that names an alias is the refusal of its change', () => {
    expect(
      bank.network.read('/notifications/echecs', { alias: '+221770000001', detailEchec: 'Locked' }).outcomes,
    ).toEqual([{ type: 'aliasChangeRefused', alias: '+221770000001', cause: 'Locked' }]);
  });
});

describe('a notice', () => {
  test.each([
    [
      '/notifications/info-warn',
      { evenement: 'WARN', evenementDescription: 'Seuil\0atteint' },
      'warning',
      'Seuil atteint',
    ],
    ['/notifications/info-warn', { evenement: 'MAIN', evenementDate: '+275760-13-45' }, 'information', 'MAIN'],
    ['/notifications/info-warn', { evenementDescription: 'REVENDICATION-1-2-INITIEE' }, 'claim', 'INITIEE'],
    ['/notifications/garanties', { montantRestantGarantie: 120 }, 'guarantee', 'montantRestantGarantie 120'],
    ['/reglements/soldes', { soldes: [{ montant: '98', operationType: 'DBIT' }] }, 'balance', 'montant 98'],
    ['/reglements/factures/', { listeGroupeFacture: [{ groupeId: 'G7' }] }, 'invoice', 'groupeId G7'],
    ['/retour-fonds/demande', { endToEndId: foreignEndToEndId(), raison: 'DUPL' }, 'recall', 'raison DUPL'],
    ['/revendications/reponses', { statut: 'INITIEE' }, 'claim', 'statut INITIEE'],
  ])('on %s with %j is kept whole as %s', async (path, body, kind, shown) => {
    expect(await traces(path, body)).toMatchObject({
      kept: [{ kind, body: JSON.stringify(body) }],
      warned: ['information', 'balance', 'invoice'].includes(kind) ? [] : [path],
    });
    expect(await bank.review()).toContain(shown);
  });

  test('that is a long page of a report is kept whole, under the report’s id', async () => {
    const transactions = Array(60_000).fill({ endToEndId: foreignEndToEndId(), montant: '700' });
    const page = { identifiantReleve: 'RECO1', pageCourante: '1', dernierePage: true, transactions };
    await traces('/rapports/telechargements/reponses', page);
    expect(
      await bank.query("select kind, reference, json_array_length(body::json -> 'transactions') as lines from notices"),
    ).toEqual([{ kind: 'report', reference: 'RECO1', lines: 60_000 }]);
  });

  test.each([
    ['/notifications/test-connectivite', {}],
    ['/notifications/accuse-reception', { evenement: 'PING' }],
  ])('that is a ping on %s needs nobody', async (path, body) => {
    expect(await traces(path, body)).toEqual({ kept: [], warned: [] });
  });
});

test('the refusal of a request that the bank never made is kept', async () => {
  const [path, endToEndId] = ['/demandes-paiements/reponses', foreignEndToEndId()];
  expect(await traces(path, { endToEndId, statut: 'RJCT' })).toMatchObject({
    kept: [{ reference: endToEndId }],
    warned: [path],
  });
});

test("a posting under a pending transfer's reference does not hide a failure about that transfer", async () => {
  const payee = await bank.customer();
  const { endToEndId } = await bank.offer(payee, { endToEndId: foreignEndToEndId(), amount: 300 });
  await putPosting(bank.context, { id: endToEndId, iban: payee.accounts[0].iban, amount: 1, label: 'Geste' }, 'Core');
  await traces('/transferts/echecs', { reference: lastIdOf('answerTransfer'), detailEchec: 'Signature expirée' });
  expect((await bank.review()).split('Recalls and claims')[0]).toContain('Signature expirée');
});
