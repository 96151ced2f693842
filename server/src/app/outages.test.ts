import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { foreignEndToEndId, networkId, setUpBankOnWire } from '../../test/callbacks';
import { openPool } from '../database/connect';
import { isOutage } from '../database/failures';
import { transact } from '../store/transact';

const SHARE = 4;
const bank = setUpBankOnWire({ maxCallsInFlight: 6 * SHARE });

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const customers = (count) => Promise.all(times(count, () => bank.customer()));
const statusOf = (answer) => answer.errorCode ?? answer.transfer?.status ?? 'ok';

/** Its sends hang until the returned function is called. */
function hang(gateway) {
  const send = gateway.send;
  let resume;
  const hung = new Promise((resolve) => (resume = resolve));
  const spy = vi.spyOn(gateway, 'send').mockImplementation((...args) => hung.then(() => send(...args)));
  onTestFinished(() => spy.mockRestore());
  return Object.assign(resume, { waiting: (count) => vi.waitUntil(() => spy.mock.calls.length >= count, 20_000) });
}

async function lock(statement, values?) {
  const client = await bank.context.pool.connect();
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('commit').finally(() => client.release());
}

test('lookups on a hung network get their share, and payments inside the bank go on', async () => {
  const [payer, payee] = await customers(2);
  const lookUp = () => payer.call('lookUp', { input: bank.outsider() });
  const resume = hang(bank.network);
  const waiting = times(SHARE, lookUp);
  await resume.waiting(SHARE);

  expect(await lookUp()).toEqual({ errorCode: 'NETWORK_UNAVAILABLE' });
  expect(statusOf(await payer.send(payee, 100))).toBe('settled');
  resume();
  await Promise.all(waiting);
  expect(await lookUp()).toHaveProperty('payee');
});

test.each(['phone', 'email'])('codes to a %s on a hung gateway get their share, and payments go on', async (kind) => {
  const [payer, payee] = await customers(2);
  const records = await Promise.all(times(SHARE + 1, () => bank.register()));
  const ask = (index) => bank.call('sendCode', { contact: records[index][kind], language: 'fr' });
  const resume = hang(bank.sender);
  const waiting = times(SHARE, ask);
  await resume.waiting(SHARE);

  expect(await ask(SHARE)).toEqual({ errorCode: 'CODE_NOT_SENT' });
  expect(statusOf(await payer.send(payee, 100))).toBe('settled');
  resume();
  await Promise.all(waiting);
  expect(statusOf(await ask(SHARE))).toBe('ok');
});

test('a confirmed payment, and the question of its outcome, get in when nothing else does', async () => {
  const [payer, payee] = await customers(2);
  const [quote, key] = [await payer.quote(payee, 100), crypto.randomUUID()];
  const unlock = await lock('lock table lookups');
  const stuck = times(6 * SHARE + 1, () =>
    payer.call('lookUp', { input: { by: 'iban', iban: payee.accounts[0].iban } }),
  );

  expect(statusOf(await Promise.race(stuck))).toBe('SERVICE_UNAVAILABLE');
  const answers = [await payer.confirm(quote, { key }), await payer.call('findOutcome', { key })];
  await unlock();
  await Promise.all(stuck);
  expect(answers.map(statusOf)).toEqual(['settled', 'settled']);
});

describe.each([
  ['customer', 'select from users where id = $1 for update'],
  ['account', 'select from accounts where user_id = $1 for update'],
])('while an import keeps a %s locked', (_, statement) => {
  test('their calls take no connection and no more than a share, and everybody else is served', async () => {
    const [locked, payer, payee] = await customers(3);
    const unlock = await lock(statement, [locked.userId]);
    const outcomes = [];
    const tries = times(12, () => locked.send(payee, 100).then((answer) => outcomes.push(statusOf(answer))));
    await vi.waitUntil(() => outcomes.length === 12 - SHARE, 20_000);
    // More than the pool has connections.
    const changes = times(10, () => locked.call('setLanguage', { input: { language: 'pt' } }));

    const others = [];
    for (let count = 0; count < 3; count++) others.push(statusOf(await payer.send(payee, 100)));
    await unlock();
    await Promise.all([...tries, ...changes]);
    expect(others).toEqual(['settled', 'settled', 'settled']);
    expect(new Set(outcomes.slice(0, 12 - SHARE))).toEqual(new Set(['SERVICE_UNAVAILABLE']));
    const left = 50_000 - 100 * outcomes.filter((outcome) => outcome === 'settled').length;
    expect(await locked.balances()).toEqual([[left, left]]);
  });
});

test('a connection that has turned read-only counts as an outage, and is replaced', async () => {
  const pool = openPool(bank.context.pool.options.connectionString, 1);
  onTestFinished(() => pool.end());
  await pool.query('set default_transaction_read_only = on');
  const write = () => transact({ ...bank.context, pool }, {}, (work) => work.audit({ action: 'failover' }));
  await expect(write()).rejects.toSatisfy(isOutage);
  await write();
  expect(await bank.query("select from audit_events where action = 'failover'")).toHaveLength(1);
});

test.each([
  ['0000-01-01T00:00:00Z', 'expired', '2027-01-12'],
  ['0001-01-01T00:00:00+14:00', 'expired', '2027-01-12'],
  ['0020-01-01T00:00:00Z', 'expired', '2027-01-12'],
  ['9999-12-31T23:59:59-12:00', 'pending', '2027-04-12'],
])('a request with the deadline %s is stored and reported', async (dateHeureLimiteAction, status, day) => {
  const payer = await bank.customer();
  const endToEndId = foreignEndToEndId();
  const request = {
    ...{ msgId: networkId(), endToEndId, identifiantDemandePaiement: 'F1', canalCommunication: '401', montant: '900' },
    ...{ nomClientPaye: 'Eaux du Sahel', paysClientPaye: 'SN', typeClientPaye: 'B', typeCompteClientPaye: 'CACC' },
    ...{ ibanClientPaye: bank.outsider().party.account, ibanClientPayeur: payer.accounts[0].iban },
  };
  expect(await bank.post('/demandes-paiements', { ...request, dateHeureLimiteAction })).toBe(202);
  expect((await payer.call('listRequests', { input: { direction: 'received' } })).items).toMatchObject([
    { status, expiresAt: `${day}T10:00:00.000Z` },
  ]);
  expect(await bank.query('select kind from notices where reference = $1', [endToEndId])).toEqual([
    { kind: 'warning' },
  ]);
});

test.each([
  ['0000-01-01', '2027-01-11'],
  ['2027-01-11', '9999-12-31'],
])('a report from %s to %s is stored, as one with no period', async (dateDebutCompense, dateFinCompense) => {
  const page = { identifiantReleve: networkId(), codeMembreParticipant: 'SNB700', dateDebutCompense, dateFinCompense };
  expect(await bank.post('/rapports/telechargements/reponses', page)).toBe(202);
  expect(
    await bank.query('select kind, period_to from notices where reference = $1', [page.identifiantReleve]),
  ).toEqual([{ kind: 'report', period_to: null }]);
});
