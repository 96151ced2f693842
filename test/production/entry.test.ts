import { mkdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { SHARE_PATH } from '@kinkeli/server/requests/present';
import { call, createPhone } from '@kinkeli/server/test/phone';
import { temporaryDatabase } from '@kinkeli/server/test/database';
import { Agent, request } from 'undici';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { CERTIFICATES } from './certificates';
import { AISSATOU, OUSMANE, outcomeOf, OUTSIDER, PIN, SAMPLE, signIn } from './customers';
import { startRelay } from './relay';
import { openSite, ROOT } from './site';

const JSON_BODY = { 'content-type': 'application/json' };
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

let site, server, imported, aissatou, ousmane;

beforeAll(async () => {
  site = await openSite({ FEE_DOMESTIC_BASIS_POINTS: '50', LIMIT_DAILY: '4 000 000' });
  [imported, server] = await Promise.all([site.run('admin', ['import', SAMPLE]), site.start()]);
  aissatou = await signIn(site, server, AISSATOU);
  ousmane = await signIn(site, server, OUSMANE);
});
afterAll(() => site.close());

const through = ({ url }, phone) => createPhone(url, phone, phone.pinKey);
const messagesOf = ({ logs }) => logs().map(({ msg }) => msg);

/** Holds a lock, behind which calls stay in flight. */
async function hold(statement: string) {
  const client = await site.pool.connect();
  await client.query(`begin; ${statement}`);
  const waiters = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  return {
    awaited: () => eventually(async () => expect((await client.query(waiters)).rowCount).toBe(1)),
    release: () => client.query('commit').finally(() => client.release()),
  };
}
const holdAuditTrail = () => hold('lock table audit_events in exclusive mode');

test.each(['main', 'admin'])('the %s bundle holds the source of server and core, and nothing else', (program) => {
  const dist = join(ROOT, 'server/dist');
  const { sources } = JSON.parse(readFileSync(join(dist, `${program}.js.map`), 'utf8'));
  const paths = sources.map((source) => relative(ROOT, join(dist, source)));
  expect(paths).toContain('core/src/money.ts');
  expect(paths.filter((path) => !/^(core|server)\/src\//.test(path) || path.includes('.test.'))).toEqual([]);
});

describe('the built server', () => {
  test('signs imported customers in, by e-mail and by phone', async () => {
    expect(imported).toMatchObject({ status: 0, stdout: expect.stringMatching(/New customers +4/) });
    expect(await aissatou.overview()).toMatchObject({
      user: { name: 'Aïssatou Guèye' },
      accounts: [{ balance: 1_250_000 }, { balance: 480_000, label: 'Études, enfants' }],
      limits: { daily: 4_000_000 },
    });
    expect((await ousmane.overview()).user.name).toBe('Ousmane Bâ');
    expect(site.inbox.messages().filter(({ code }) => code)).toMatchObject([
      { channel: 'sms', to: OUSMANE.contact },
      { channel: 'mail', to: AISSATOU.contact },
    ]);
  });

  test('settles a transfer over mutual TLS, at the tariff of its settings', async () => {
    expect(await outcomeOf(ousmane, await ousmane.send(OUTSIDER, 20_000))).toMatchObject({
      transfer: { status: 'settled', fee: 100, institution: 'Banque du Fromager' },
      account: { balance: 3_055_400 },
    });
    expect([...site.network.books.transfers.values()]).toMatchObject([{ amount: 20_000, status: 'settled' }]);
  });

  test("moves money on a callback with the network's own certificate, and on no other", async () => {
    await site.network.setMode('silent');
    onTestFinished(() => site.network.setMode('settle'));
    const { transfer } = await ousmane.send(OUTSIDER, 5000);
    await eventually(() => expect(site.network.books.transfers.get(transfer.reference)).toBeDefined());
    const before = await ousmane.balances();

    const { networkAuthority, publicAuthority, stranger, participant, bank, network } = CERTIFICATES;
    const settle = (origin: string, identity?) =>
      request(`${origin}/transferts/reponses`, {
        method: 'POST',
        headers: JSON_BODY,
        body: JSON.stringify({ endToEndId: transfer.reference, statutTransaction: 'ACSC' }),
        dispatcher: new Agent({ connect: { ca: [networkAuthority.cert, publicAuthority.cert], ...identity } }),
        reset: true,
      }).then(
        ({ statusCode }) => statusCode,
        () => 'cut off',
      );

    expect(await settle(server.callbackUrl)).toBe('cut off');
    expect(await settle(server.callbackUrl, stranger)).toBe('cut off');
    expect(await settle(server.callbackUrl.replace('https', 'http'))).toBe('cut off');
    expect(await settle(server.callbackUrl, participant)).toBe(403);
    expect(await settle(server.callbackUrl, bank)).toBe(403);
    expect(await settle(server.url, network)).toBe(404);
    expect((await ousmane.call('getTransfer', transfer)).transfer.status).toBe('pending');
    expect(await ousmane.balances()).toEqual(before);

    expect(await settle(server.callbackUrl, network)).toBe(202);
    expect((await ousmane.call('getTransfer', transfer)).transfer.status).toBe('settled');
    await eventually(() => expect(messagesOf(server)).toContain('callback certificate refused'));
  });

  test('speaks only HTTPS, with security headers and a request id', async () => {
    await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow();
    const headers = Object.fromEntries((await fetch(`${server.url}/v1/bank`)).headers);
    expect(headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
    expect(Object.entries(headers).flat().join('').length).toBeLessThan(450);
    expect(Object.fromEntries((await fetch(`${server.url}${SHARE_PATH}ended`)).headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'sha256-"),
      'referrer-policy': 'no-referrer',
      'x-frame-options': 'SAMEORIGIN',
      'cache-control': 'no-store',
    });
    const line = { level: 'info', requestId: headers['request-id'], route: '/v1/bank', status: 200 };
    await eventually(() => expect(server.logs()).toContainEqual(expect.objectContaining(line)));
  });

  const askForCode = (contact: string, length = 0) =>
    fetch(`${server.url}/v1/sign-in/code`, {
      method: 'POST',
      headers: JSON_BODY,
      body: JSON.stringify({ contact, language: 'fr' }).padEnd(length),
    });

  test('takes a body of 16 kB and no more', async () => {
    expect((await askForCode('+221770000001', 16_384)).status).toBe(200);
    expect(await (await askForCode('+221770000002', 16_385)).json()).toEqual({ errorCode: 'BODY_TOO_LARGE' });
  });

  test('says when to come back after a rate limit', async () => {
    const { id } = await (await askForCode('+221770000003')).json();
    for (let count = 0; count < 5; count++)
      await call(server.url, 'verifyCode', { input: { challengeId: id, code: '000000' } });
    const refused = await askForCode('+221770000003');
    expect(refused.status).toBe(429);
    expect(refused.headers.get('retry-after')).toBe(String((await refused.json()).retryAfter));
  });

  test('on SIGTERM answers waiting reads, finishes the calls in flight and exits', async () => {
    const { sequence } = await aissatou.overview();
    const waiting = aissatou.call('awaitNotifications', { input: { after: sequence, wait: 30 } });
    const quote = await ousmane.quote(OUTSIDER, 1000);
    const locks = [await holdAuditTrail(), await hold('select from quota_use for update')];
    const submitting = ousmane.confirm(quote);
    const lookingUp = ousmane.call('lookUp', { input: OUTSIDER });
    await Promise.all(locks.map((lock) => lock.awaited()));

    const exited = server.stop();
    expect(await waiting).toMatchObject({ items: [] });
    await expect(request(server.url, { dispatcher: new Agent() })).rejects.toThrow('ECONNREFUSED');
    await Promise.all(locks.map((lock) => lock.release()));

    expect(await lookingUp).toMatchObject({ payee: { name: 'Cheikh Fall' } });
    const { transfer } = await submitting;
    expect(await exited).toBe(0);
    expect(site.network.books.transfers.get(transfer.reference)).toMatchObject({ amount: 1000, arrivals: 1 });
    expect(messagesOf(server).at(-1)).toBe('stopped');
  });

  test('has logged no error, no secret and nothing about a customer', () => {
    expect(server.logs().filter(({ level }) => level === 'error')).toEqual([]);
    const { PIN_PEPPER, MASTER_KEY, SMS_TOKEN } = site.env;
    const codes = site.inbox.messages().flatMap(({ code }) => code ?? []);
    const personal = [AISSATOU, OUSMANE].flatMap((customer) => Object.values(customer));
    // Random ids could hold any six digits.
    const log = JSON.stringify(server.logs().map((line) => ({ ...line, requestId: null, pid: null })));
    for (const text of [
      PIN_PEPPER,
      MASTER_KEY,
      SMS_TOKEN,
      PIN,
      ousmane.deviceToken,
      'Ousmane',
      ...codes,
      ...personal,
    ]) {
      expect(log).not.toContain(text);
    }
  });
});

describe('behind a proxy, with little room and a database that fails', () => {
  const PROXY = '127.0.0.1';
  let relay, strained, phone;

  beforeAll(async () => {
    const url = new URL(site.env.DATABASE_URL);
    relay = await startRelay({ host: url.hostname, port: Number(url.port || 5432) });
    url.host = relay.host;
    strained = await site.start({
      ...{ API_CERT_FILE: '', API_KEY_FILE: '', TRUSTED_PROXIES: PROXY },
      ...{ DATABASE_URL: url.href, DATABASE_TIMEOUT_MS: '2000', MAX_CALLS_IN_FLIGHT: '1' },
      QUOTA_CODES_PER_ADDRESS: '1/600',
      SMS_TOKEN: 'revoked',
      NETWORK_CERT_FILE: site.write('renewal.crt', CERTIFICATES.participant.cert + CERTIFICATES.network.cert),
    });
    phone = through(strained, aissatou);
  });

  const statusOf = async (path: string) => (await fetch(strained.url + path)).status;
  const sendCode = (contact: string, from: string) =>
    call(strained.url, 'sendCode', { input: { contact, language: 'en' }, headers: { 'X-Forwarded-For': from } });

  test('counts codes by the address that the proxy gives', async () => {
    expect((await sendCode('one@example.com', '198.51.100.1')).http).toBe(200);
    expect((await sendCode('two@example.com', '198.51.100.2')).http).toBe(200);
    expect(await sendCode('three@example.com', '198.51.100.3, 198.51.100.1')).toMatchObject({
      errorCode: 'RATE_LIMITED',
    });
  });

  test('tells the customer, and the log, when the SMS gateway refuses', async () => {
    expect(await sendCode(OUSMANE.contact, '198.51.100.4')).toEqual({ errorCode: 'CODE_NOT_SENT' });
    await eventually(() => expect(strained.logs()).toContainEqual(expect.objectContaining({ cause: 'HTTP_401' })));
  });

  test('answers 503 at once when it is full, and serves again when there is room', async () => {
    const lock = await hold('select from devices for update');
    const stuck = phone.call('disableBiometrics');
    await lock.awaited();
    const refused = await fetch(`${strained.url}/v1/bank`);
    await lock.release();
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '1']);
    expect(await stuck).toEqual({});
    expect(await statusOf('/v1/bank')).toBe(200);
  });

  test('rides out an outage, after which the same submit pays once', async () => {
    const quote = await phone.quote(OUTSIDER, 2000);
    const key = crypto.randomUUID();
    relay.cut();
    expect(await phone.confirm(quote, { key })).toEqual({ errorCode: 'SERVICE_UNAVAILABLE', retryAfter: 1 });
    expect([await statusOf('/health'), await statusOf('/ready')]).toEqual([200, 503]);

    relay.mend();
    await eventually(async () => expect(await statusOf('/ready')).toBe(200));
    expect(await outcomeOf(phone, await phone.confirm(quote, { key }))).toMatchObject({
      transfer: { status: 'settled' },
      account: { balance: 1_247_990 },
    });
  });

  test('gives up connections that fall silent', async () => {
    const sentSince = relay.freeze();
    expect(await phone.overview()).toEqual({ errorCode: 'SERVICE_UNAVAILABLE', retryAfter: 1 });
    await eventually(() => expect(sentSince().includes('listen '), 'listens on a new connection').toBe(true));
    await eventually(async () => expect(await phone.call('lookUp', { input: OUTSIDER })).toHaveProperty('payee'));
  });
});

describe.concurrent('set up wrongly', () => {
  test('it gives anyone but the named proxy only the health checks', async () => {
    const { url } = await site.start({ API_CERT_FILE: '', API_KEY_FILE: '', TRUSTED_PROXIES: '192.0.2.0/24' });
    const answers = await Promise.all(['/v1/bank', '/health', '/ready'].map((path) => fetch(url + path)));
    expect(answers.map(({ status }) => status)).toEqual([403, 200, 200]);
  });

  test('it says nothing to a network that its authority has not signed, and logs why', async () => {
    const wary = await site.start({ NETWORK_CA_FILE: site.write('other.crt', CERTIFICATES.publicAuthority.cert) });
    expect(await through(wary, ousmane).call('lookUp', { input: OUTSIDER })).toEqual({
      errorCode: 'NETWORK_UNAVAILABLE',
    });
    await wary.stop();
    expect(wary.logs().find(({ msg }) => msg === 'connection failed').cause).toMatch(/CERT|SIGNATURE/);
    expect(wary.logs()).toContainEqual(expect.objectContaining({ type: 'findAlias', delivery: 'unreachable' }));
  });
});

describe.concurrent('it does not start', () => {
  const refusal = (stderr) => ({ status: 1, stdout: '', stderr });

  test('with settings that are missing or wrong, and names them all', async () => {
    expect(await site.run('main', [], { MASTER_KEY: '', API_PORT: 'eighty', SMS_TOKEN: undefined })).toEqual(
      refusal(
        [
          'These settings are missing or wrong. server/.env.example explains each one.',
          '  MASTER_KEY: not set',
          '  API_PORT: must be a whole number from 0 to 65535',
          '  SMS_TOKEN: not set\n',
        ].join('\n'),
      ),
    );
  });

  test('on a database that is not migrated, named in the .env of the folder where the command was typed', async () => {
    const database = await temporaryDatabase();
    mkdirSync(join(site.folder, 'typed'));
    site.write('typed/.env', `DATABASE_URL=${database.url}\nAPI_PORT="the environment wins"`);
    const ran = await site.run('main', [], { INIT_CWD: join(site.folder, 'typed'), DATABASE_URL: undefined });
    await database.drop();
    expect(ran).toEqual(refusal('The database is not migrated to this version. Run: npm run admin -- migrate\n'));
  });

  test('on a port that is taken', async () => {
    expect(await site.run('main', [], { API_PORT: new URL(site.env.SMS_URL).port })).toEqual(
      refusal(expect.stringMatching(/^The server cannot listen at API_HOST and API_PORT: .*EADDRINUSE.*\n$/)),
    );
  });
});

test('the ledger is sound after all this', async () => {
  expect(await site.run('admin', ['audit'])).toMatchObject({ status: 0, stdout: expect.stringContaining('is sound') });
});
