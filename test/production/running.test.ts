import { DAY } from '@kinkeli/core';
import { readDeployment } from '@kinkeli/server/production/deployment';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { authority, CERTIFICATES, FOR_LOOPBACK, issue } from './certificates';
import { AISSATOU, MAHOUGNON, OUSMANE, outcomeOf, OUTSIDER, SAMPLE, signIn } from './customers';
import { startRelay } from './relay';
import { openSite } from './site';

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });
const { networkAuthority, publicAuthority } = CERTIFICATES;
const PAST = { notBeforeDate: new Date('2020-01-01Z'), notAfterDate: new Date('2021-01-01Z') };
const FUTURE = { notBeforeDate: new Date('2048-01-01Z'), notAfterDate: new Date('2049-01-01Z') };
const expired = await issue('Network', FOR_LOOPBACK, networkAuthority, PAST);

let site, relay, server, aissatou, ousmane, mahougnon;

beforeAll(async () => {
  site = await openSite();
  const url = new URL(site.env.DATABASE_URL);
  relay = await startRelay({ host: url.hostname, port: Number(url.port || 5432) });
  url.host = relay.host;
  const api = await issue('API', FOR_LOOPBACK, publicAuthority, { notAfterDate: new Date(Date.now() + 20 * DAY) });
  [server] = await Promise.all([
    site.start({
      DATABASE_URL: url.href,
      METRICS_PORT: '0',
      API_CERT_FILE: site.write('api-renewed.crt', expired.cert + api.cert),
      API_KEY_FILE: site.write('api-renewed.key', api.key),
      BANK_CERT_FILE: site.write('bank-renewed.crt', expired.cert + CERTIFICATES.bank.cert),
      NETWORK_CERT_FILE: site.write('network-renewed.crt', CERTIFICATES.network.cert + expired.cert),
    }),
    site.run('admin', ['import', SAMPLE]),
  ]);
  [aissatou, ousmane, mahougnon] = await Promise.all(
    [AISSATOU, OUSMANE, MAHOUGNON].map((customer) => signIn(site, server, customer)),
  );
});
afterAll(() => site.close().finally(relay.close));

const readiness = async () => (await fetch(`${server.url}/ready`)).status;

async function metrics() {
  const text = await (await fetch(server.metricsUrl)).text();
  return Object.fromEntries([...text.matchAll(/^kinkeli_(.+) (\S+)$/gm)].map(([, name, value]) => [name, +value]));
}

test('with expired certificates beside their renewals, it takes payments and counts them', async () => {
  await aissatou.send(ousmane, 1000);
  await outcomeOf(ousmane, await ousmane.send(OUTSIDER, 1000));
  await site.network.setMode('reject');
  await outcomeOf(ousmane, await ousmane.send(OUTSIDER, 1000));
  await site.network.setMode('silent');
  await ousmane.send(OUTSIDER, 1000);
  await ousmane.confirm(await ousmane.quote(aissatou, 1000), { signer: { key: 'ab' } });

  const read = await metrics();
  expect(read).toMatchObject({
    'payments_total{route="in_bank",outcome="settled"}': 1,
    'payments_total{route="out",outcome="settled"}': 1,
    'payments_total{route="out",outcome="rejected"}': 1,
    'calls_total{call="submitTransfer",outcome="PIN_WRONG"}': 1,
    'call_seconds_count{call="submitTransfer"}': 5,
    settlement_seconds_count: 1,
    'pending_transfers{route="out"}': 1,
    'gateway_failures_total{gateway="sms"}': 0,
    pool_wait_seconds_total: expect.any(Number),
    'certificate_days_left{setting="API_CERT_FILE",subject="CN=API"}': expect.closeTo(20, 1),
    'certificate_days_left{setting="NETWORK_CERT_FILE",subject="CN=Network"}': expect.closeTo(365, 0),
    database_up: 1,
    restore_hold: 0,
  });
  expect(read['oldest_pending_seconds{route="out"}']).toBeGreaterThan(0);
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

describe.concurrent('it does not start', () => {
  test.each(['PIN_PEPPER', 'MASTER_KEY'])('with another %s than the database was written with', async (name) => {
    expect(await site.run('main', [], { [name]: 'x'.repeat(32) })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`${name}: is not the one that this database was written with`),
    });
  });

  const reading = (settings) => () => readDeployment({ ...site.env, ...settings });

  test.each(['API_CERT_FILE', 'BANK_CERT_FILE', 'NETWORK_CERT_FILE', 'NETWORK_CA_FILE'])(
    'with no valid certificate in %s',
    async (name) => {
      const early = await issue('Early', FOR_LOOPBACK, networkAuthority, FUTURE);
      expect(reading({ [name]: site.write(name, expired.cert) })).toThrow(
        `${name}: the certificate expired at 2021-01-01`,
      );
      expect(reading({ [name]: site.write(name, expired.cert + early.cert) })).toThrow(
        `${name}: the certificate is not valid until 2048-01-01`,
      );
    },
  );

  test('with an expired certificate under a valid authority, or a valid one under an expired authority', async () => {
    const bank = ({ cert, key }, issuer) => ({
      BANK_CERT_FILE: site.write('chain.crt', cert + issuer.cert),
      BANK_KEY_FILE: site.write('chain.key', key),
    });
    const old = await authority('Old CA', PAST);
    const orphan = await issue('Orphan', FOR_LOOPBACK, old);
    expect(reading(bank(expired, networkAuthority))).toThrow('BANK_CERT_FILE: the certificate expired');
    expect(reading(bank(orphan, old))).toThrow('BANK_CERT_FILE: an authority in its chain expired');
    expect(
      reading({
        NETWORK_CERT_FILE: site.write('orphan.crt', orphan.cert),
        NETWORK_CA_FILE: site.write('authorities.crt', publicAuthority.cert + old.cert),
      }),
    ).toThrow('NETWORK_CA_FILE: the authority of NETWORK_CERT_FILE expired');
  });
});

test('a read-only database gives 503, and the server reconnects to a writable one', async () => {
  const [quote, key] = [await aissatou.quote(ousmane, 1000), crypto.randomUUID()];
  const client = await site.pool.connect();
  const readOnly = (value) =>
    client.query(`alter database ${client.database} set default_transaction_read_only = ${value}`);
  await readOnly('on');
  relay.cut();
  relay.mend();
  expect([await readiness(), await readiness()]).toEqual([503, 503]);
  for (let count = 0; count < 30; count++) expect((await aissatou.confirm(quote, { key })).http).toBe(503);
  expect((await metrics()).database_up).toBe(0);

  await readOnly('off').finally(() => client.release());
  await eventually(async () => expect(await readiness()).toBe(200));
  expect((await aissatou.confirm(quote, { key })).transfer.status).toBe('settled');
  expect(server.logs().filter(({ msg }) => msg === 'request failed').length).toBeLessThan(5);
});

test('connections that fall silent in the middle of payments hold up no other, and free their customers', async () => {
  await site.network.setMode('settle');
  const before = await aissatou.balances();
  const lost = [];
  for (const phone of [aissatou, ousmane]) {
    const silenced = relay.silenceAfter('"status":"initiated"');
    lost.push(phone.send(OUTSIDER, 700));
    await silenced;
  }
  const stillWaiting = (answer) => Promise.race([answer, ...lost]);
  expect((await stillWaiting(mahougnon.send(OUTSIDER, 100))).http).toBe(200);
  expect(await readiness()).toBe(200);
  expect((await stillWaiting(aissatou.send(ousmane, 100))).account.availableBalance).toBe(before[0][1] - 100);

  relay.freeze();
  expect(await readiness()).toBe(503);
  relay.cut();
  expect((await Promise.all(lost)).map(({ http }) => http)).toEqual([503, 503]);
});
