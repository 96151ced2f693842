import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { COUNTRIES } from '@kinkeli/core';
import { BANK_NAME, INSTITUTIONS, ownInstitution } from '@kinkeli/dev/network/directory';
import { listen, LOOPBACK } from '@kinkeli/dev/network/listen';
import { startNetwork } from '@kinkeli/dev/network/network';
import { createInbox, startMailServer } from '@kinkeli/dev/server/inbox';
import { openPool } from '@kinkeli/server/database/connect';
import { migrateDatabase } from '@kinkeli/server/database/migrate';
import { systemClock } from '@kinkeli/server/gateways/clock';
import { readDeployment } from '@kinkeli/server/production/deployment';
import { temporaryDatabase } from '@kinkeli/server/test/database';
import { Agent, setGlobalDispatcher } from 'undici';
import { CERTIFICATES } from './certificates';
import { startRelay } from './relay';

export const ROOT = join(import.meta.dirname, '../..');

const { networkAuthority, publicAuthority } = CERTIFICATES;
const AS_NETWORK = { ...CERTIFICATES.network, ca: networkAuthority.cert };

const built = (program: string) => ['--enable-source-maps', join(ROOT, `server/dist/${program}.js`)];
const addressOf = (url: string) => ({ host: LOOPBACK, port: Number(new URL(url).port) });
const randomSecret = () => randomBytes(32).toString('base64');

function startSmsGateway(inbox, token: string) {
  return listen(async (request, response) => {
    if (request.headers.authorization === `Bearer ${token}`) await inbox.sms.send(await json(request));
    else response.statusCode = 401;
    response.end();
  });
}

/** The log goes to a file, so that reading it costs the caller nothing while the server works. */
async function spawnServer(env, cwd: string, logFile: string) {
  const output = openSync(logFile, 'w');
  const child = spawn(process.execPath, built('main'), { env, cwd, stdio: ['ignore', output, 'pipe'] });
  closeSync(output);
  const complaints = text(child.stderr);
  const exited = once(child, 'exit').then(([status]) => status);
  const logs = () =>
    readFileSync(logFile, 'utf8')
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));

  let ports;
  while (!(ports = logs().find(({ msg }) => msg === 'listening'))) {
    if (child.exitCode !== null || child.signalCode) throw new Error(`The server did not start. ${await complaints}`);
    await sleep(20);
  }
  return {
    url: `${env.API_CERT_FILE ? 'https' : 'http'}://${LOOPBACK}:${ports.apiPort}`,
    callbackUrl: `https://${LOOPBACK}:${ports.callbackPort}`,
    metricsUrl: `http://${LOOPBACK}:${ports.metricsPort}/metrics`,
    bankUrl: ports.bankApiPort && `https://${LOOPBACK}:${ports.bankApiPort}`,
    pid: child.pid,
    logs,
    exited,
    /** Resolves to the exit status. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/**
 * Builds the server as for production, and sets up all that it needs on loopback: a migrated database, certificates,
 * mail and SMS servers, and the stand-in network behind mutual TLS. `settings` are environment variables.
 * From then on, undici trusts the API's certificate.
 */
export async function openSite(settings = {}, networkOptions = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'kinkeli-'));
  function write(name: string, content: string | Buffer) {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  }

  const inbox = createInbox();
  const smsToken = randomSecret();
  const [database, network, mail, sms] = await Promise.all([
    temporaryDatabase(),
    startNetwork(networkOptions),
    startMailServer(inbox),
    startSmsGateway(inbox, smsToken),
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/build.ts'], { cwd: ROOT }),
  ]);
  const front = await startRelay(addressOf(network.url), { accept: { ...AS_NETWORK, requestCert: true } });
  const smsFront = await startRelay(addressOf(sms.url));
  const pool = openPool(database.url, 4);
  await migrateDatabase(pool);
  setGlobalDispatcher(new Agent({ connect: { ca: publicAuthority.cert } }));

  const participants = ['Code,Name', ...INSTITUTIONS.map(({ code, name }) => `${code},${name}`)];
  const env = {
    DATABASE_URL: database.url,
    PIN_PEPPER: randomSecret(),
    MASTER_KEY: randomSecret(),
    BANK_NAME,
    SUPPORT_PHONE: '+221338000000',
    SUPPORT_EMAIL: 'aide@bank.example',
    MEMBER_CODES: COUNTRIES.map((country) => ownInstitution(country).code).join(),
    PARTICIPANTS_FILE: write('participants.csv', participants.join('\n')),
    PUBLIC_URL: 'https://bank.example',
    API_HOST: LOOPBACK,
    API_PORT: '0',
    API_CERT_FILE: write('api.crt', CERTIFICATES.api.cert),
    API_KEY_FILE: write('api.key', CERTIFICATES.api.key),
    NETWORK_URL: `https://${front.host}`,
    NETWORK_CA_FILE: write('authority.crt', networkAuthority.cert),
    NETWORK_CERT_FILE: write('network.crt', CERTIFICATES.network.cert),
    BANK_CERT_FILE: write('bank.crt', CERTIFICATES.bank.cert),
    BANK_KEY_FILE: write('bank.key', CERTIFICATES.bank.key),
    CALLBACK_HOST: LOOPBACK,
    CALLBACK_PORT: '0',
    SMTP_URL: mail.url,
    MAIL_FROM: 'Kinkeli <codes@bank.example>',
    SMS_URL: `http://${smsFront.host}`,
    SMS_TOKEN: smsToken,
    ...settings,
  };
  // The address of the database may leave its user or password to these.
  const forDriver = Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG')));
  const envWith = (more) => ({ ...forDriver, ...env, ...more });

  /** Each running server, with the relay that takes the network's callbacks to it. */
  const running = new Map();
  const callBack = () => network.deliverTo([...running.values()].map(({ host }) => `http://${host}`));
  let started = 0;

  return {
    ...{ env, folder, write, inbox, network, pool },
    /** For the server's own functions, such as `registerCustomers`. */
    store: { pool, clock: systemClock, settings: readDeployment(env).settings },

    /** The service answers nothing until the returned function is called. */
    hang: (service: 'network' | 'sms') => (service === 'sms' ? smsFront : front).hang(),

    /** The settings that open the bank's API to `CERTIFICATES.core`. */
    withBankApi: {
      BANK_API_HOST: LOOPBACK,
      BANK_API_PORT: '0',
      BANK_API_CLIENTS_FILE: write('clients.crt', CERTIFICATES.core.cert),
    },

    /** Runs `main` or `admin` to its end. */
    run: (program: 'main' | 'admin', args: string[], more = {}) =>
      new Promise((resolve) =>
        execFile(
          process.execPath,
          [...built(program), ...args],
          { env: envWith(more), cwd: folder },
          (error, stdout, stderr) => resolve({ status: error ? error.code : 0, stdout, stderr }),
        ),
      ),

    /** Starts one more server process. The network calls back each in turn. */
    async start(more = {}) {
      const server = await spawnServer(envWith(more), folder, join(folder, `server-${++started}.log`));
      const relay = await startRelay(addressOf(server.callbackUrl), { dial: AS_NETWORK });
      running.set(server, relay);
      callBack();
      server.exited.then(() => {
        running.delete(server);
        callBack();
        relay.close();
      });
      return server;
    },

    async close() {
      await Promise.all([...running.keys()].map((server) => server.stop('SIGKILL')));
      front.close();
      smsFront.close();
      await Promise.all([network.stop(), mail.stop(), sms.close(), pool.end()]);
      await database.drop();
      rmSync(folder, { recursive: true });
    },
  };
}
