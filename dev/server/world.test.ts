import { DAY, MINUTE, PAGE_SIZE } from '@kinkeli/core';
import { openPool } from '@kinkeli/server/database/connect';
import { auditLedger } from '@kinkeli/server/ledger/audit';
import { temporaryDatabase } from '@kinkeli/server/test/database';
import { request } from 'undici';
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { PAYEES } from '../network/directory';
import { linkTo, signIn } from './client';
import { CUSTOMERS } from './customers';
import { startWorld } from './world';

const APP_ORIGIN = 'http://localhost:8081';
let database, pool, world;

const start = () => startWorld({ databaseUrl: database.url, port: 0, appOrigin: APP_ORIGIN });
const phoneOf = (who) => signIn((call) => linkTo(world.url)(call), CUSTOMERS[who], world.inbox.codeFor);
const post = (name, body, type = 'application/json') =>
  fetch(`${world.url}/dev/${name}`, { method: 'POST', headers: { 'Content-Type': type }, body: JSON.stringify(body) });

async function pay(phone, amount) {
  const lookupId = (await phone.call('lookUp', { input: { by: 'alias', alias: PAYEES.cheikh.phone } })).id;
  const quote = await phone.call('createQuote', {
    input: { lookupId, fromAccountId: (await phone.account()).id, amount },
  });
  return (await phone.call('submitTransfer', phone.confirm(quote))).transfer;
}

beforeAll(async () => {
  database = await temporaryDatabase();
  pool = openPool(database.url, 1);
  world = await start();
});
beforeEach(() => world.reset());
afterEach(async () => expect((await auditLedger(pool)).filter(({ violations }) => violations)).toEqual([]));
afterAll(async () => {
  await Promise.all([world.stop(), pool.end()]);
  await database.drop();
});

test.each(Object.keys(CUSTOMERS).filter((who) => CUSTOMERS[who].pin))(
  '%s signs in and finds what the console promises',
  async (who) => {
    const phone = await phoneOf(who);
    const { accounts, aliases } = CUSTOMERS[who];
    expect(await phone.call('getOverview', {})).toMatchObject({ accounts, limits: { usedToday: 0 } });
    expect((await phone.call('listAliases', {})).items).toMatchObject(
      aliases.map((alias) => ({ ...alias, status: 'active' })),
    );
    expect((await phone.call('listDevices', {})).items).toHaveLength(1);
  },
);

test("the network takes the bank's availability tests, and the bank answers another's without a credit", async () => {
  await world.advanceClock({ by: 5 * MINUTE });
  await vi.waitUntil(() => world.state().availability.some(({ code }) => code === 'SNB001'), 10_000);
  expect(await world.testAvailability({ to: 'awa' })).toMatchObject({ answer: 'ACSP' });
  expect(await (await phoneOf('awa')).account()).toMatchObject({ balance: 50_000 });
  expect(world.state().refusals).toEqual([]);
});

test.each(['address', 'other'])('money comes in to an account named by %s alone', async (naming) => {
  expect(await world.moneyIn({ to: 'awa', amount: 700, naming })).toMatchObject({ status: 'settled' });
  expect(await (await phoneOf('awa')).account()).toMatchObject({ balance: 50_700 });
});

test('a bank that joins can be paid, until it is disabled', async () => {
  const phone = await phoneOf('awa');
  const { iban, institution, name } = PAYEES.newcomer;
  const lookUp = () => phone.call('lookUp', { input: { by: 'iban', iban } });
  await world.setInstitution({ code: institution.code, status: 'ENBL' });
  expect(await lookUp()).toMatchObject({ payee: { name } });
  await world.setInstitution({ code: institution.code, status: 'DSBL' });
  await expect(lookUp()).rejects.toThrow('INSTITUTION_');
});

test('one customer has pages of history, and one has none', async () => {
  const firstPage = async (phone) => phone.call('listTransfers', { id: (await phone.account()).id, input: {} });
  expect(await firstPage(await phoneOf('moussa'))).toMatchObject({
    items: { length: PAGE_SIZE },
    nextCursor: expect.any(String),
  });
  expect((await firstPage(await phoneOf('idrissa'))).items).toEqual([]);
});

test('the newcomer gets her code over SMTP, and has yet to be matched', async () => {
  const call = (name, input) => linkTo(world.url)({ name, input });
  const { email } = CUSTOMERS.fatou;
  const { id } = await call('sendCode', { contact: email, language: 'fr' });
  expect(await call('verifyCode', { challengeId: id, code: await world.inbox.codeFor(email) })).toMatchObject({
    next: 'match',
  });
});

test('money comes in, is asked for and comes back, each with a push', async () => {
  const phone = await phoneOf('awa');
  const { id, reference } = await pay(phone, 10_000);
  await phone.call('getTransfer', { id, input: { wait: 20 } });
  await phone.call('setPushToken', { input: { pushToken: 'token' } });

  expect((await post('moneyIn', { to: 'awa', amount: 700 })).status).toBe(200);
  await world.requestIn({ to: 'awa', amount: 300 });
  await world.returnMoney({ endToEndId: reference });
  expect(await world.triggerPush({ to: 'awa', type: 'security' })).toEqual({ devices: 1 });

  expect(await phone.call('getOverview', {})).toMatchObject({ accounts: [{ balance: 50_650 }, {}], openRequests: 1 });
  const pushed = () =>
    world
      .pushes()
      .map(({ type }) => type)
      .filter((type) => type !== 'transfer_out');
  while (pushed().length < 4) await fetch(`${world.url}/dev/push/token`);
  expect(pushed().sort()).toEqual(['request_received', 'security', 'transfer_in', 'transfer_in']);
});

test('a reset undoes payments, sign-ins, the clock, the mode and the inbox', async () => {
  const phone = await phoneOf('awa');
  const { transfers } = world.state();
  await world.setMode({ mode: 'silent' });
  await pay(phone, 5000);
  await world.advanceClock({ by: DAY });

  await world.reset();
  expect(world.state()).toMatchObject({ clockLead: 0, mode: 'settle', messages: [], transfers });
  await expect(phone.account()).rejects.toMatchObject({ status: 401 });
  expect(await (await phoneOf('awa')).account()).toMatchObject({ availableBalance: 50_000 });
});

test('payments that are under way leave nothing behind a reset', async () => {
  const phone = await phoneOf('awa');
  const untilRefused = () => pay(phone, 100).then(untilRefused, () => {});
  const payers = Array.from({ length: 10 }, untilRefused);
  await pay(phone, 100);

  await Promise.all([world.reset(), ...payers]);
  expect(await (await phoneOf('awa')).account()).toMatchObject({ availableBalance: 50_000 });
});

test('a control says why it refuses', async () => {
  expect(await (await post('advanceClock', { by: -1 })).json()).toEqual({
    error: expect.stringContaining('only goes forward'),
  });
  expect(await (await post('moneyIn', { to: 'awa', amount: 0.5 })).json()).toEqual({
    error: expect.stringContaining('amount'),
  });
});

test("no other site's page can use the world", async () => {
  const answer = (headers) => request(`${world.url}/dev/zxing_reader.wasm`, { method: 'HEAD', headers });
  expect(await answer({ origin: APP_ORIGIN })).toMatchObject({
    statusCode: 200,
    headers: { 'access-control-allow-origin': APP_ORIGIN },
  });
  expect((await answer({ origin: 'https://site.example' })).headers).not.toHaveProperty('access-control-allow-origin');
  expect((await answer({ host: 'site.example' })).statusCode).toBe(403);
  expect((await post('reset', {}, 'text/plain')).status).toBe(415);
});

test("a database that holds someone else's rows is left alone", async () => {
  const other = await temporaryDatabase();
  const theirs = openPool(other.url, 1);
  onTestFinished(() => theirs.end().then(other.drop));
  await theirs.query('create table invoices as select 1 as number');

  await expect(startWorld({ databaseUrl: other.url, port: 0 })).rejects.toThrow('public.invoices');
  expect((await theirs.query('select * from invoices')).rows).toEqual([{ number: 1 }]);
});

// Last, since the first reset after a restart seeds anew.
test('a transfer that is pending across a restart still settles', async () => {
  const phone = await phoneOf('awa');
  await world.setMode({ mode: 'silent' });
  const { id, reference } = await pay(phone, 10_000);
  await vi.waitUntil(() => world.state().transfers[0].endToEndId === reference, 10_000);
  await world.advanceClock({ by: 7 * MINUTE });

  await world.stop();
  world = await start();
  expect(world.state()).toMatchObject({ mode: 'silent', clockLead: 7 * MINUTE });
  await world.setMode({ mode: 'settle' });
  expect(await phone.call('getTransfer', { id, input: {} })).toMatchObject({
    transfer: { status: 'settled' },
    account: { balance: 39_950 },
  });
});
