import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';
import { temporaryDatabase } from '@kinkeli/server/test/database';
import { pino } from 'pino';

const MODULES = [
  ...['server', 'accounts/register', 'database/connect', 'database/migrate'].map((name) => `server/src/${name}`),
  ...['gateways/pi-spi/adapter', 'transfers/resolve'].map((name) => `server/src/${name}`),
  ...['directory', 'listen', 'network'].map((name) => `dev/network/${name}`),
  ...['clock', 'inbox', 'settings'].map((name) => `dev/server/${name}`),
  'server/test/phone',
];

/** The server of a checkout of the release, with that checkout's own adapter and stand-in network, on a new database. */
export async function startRelease(checkout: string, start: string) {
  const old = Object.assign(
    {},
    ...(await Promise.all(MODULES.map((name) => import(join(resolve(checkout), `${name}.ts`))))),
  );
  const database = await temporaryDatabase();
  const pool = old.openPool(database.url);
  await old.migrateDatabase(pool);

  const clock = old.createClock();
  const setTime = (time: string) => clock.advance(Date.parse(time) - clock.now().getTime());
  setTime(start);
  const inbox = old.createInbox();
  const settings = old.devSettings('https://bank.example');
  settings.tariff = { ...settings.tariff, inBank: { freeUpTo: 30_000, basisPoints: 10, cap: 1000 } };

  /** What goes wrong at the moment: a delivery for each type of message, and the path of the callbacks that are lost. */
  const faults = { delivery: {}, lost: '' };
  const callbacks = [];
  const network = await old.startNetwork({
    clock,
    mishandle: (callback) => (callbacks.push(callback) && callback.path === faults.lost ? [] : [0]),
  });
  const adapter = old.createPiSpi({ url: network.url });
  const send = async (message, timeout) => faults.delivery[message.type] ?? adapter.send(message, timeout);
  const server = await old.startServer({
    ...{ settings, pool, clock, sms: inbox.sms, mail: inbox.mail },
    network: { read: adapter.read, send },
    log: pino({ level: 'silent' }),
  });
  const [api, listener] = [await old.listen(server.api), await old.listen(server.callbacks)];
  network.deliverTo([listener.url]);

  async function idle() {
    do await server.context.tasks.finished();
    while (await network.idle());
  }

  async function signIn(record, pin: string, { forgotPin = false } = {}) {
    const call = (name, input) => old.call(api.url, name, { input });
    const { id } = await call('sendCode', { contact: record.phone, language: 'fr' });
    const { ticket, next } = await call('verifyCode', { challengeId: id, code: await inbox.codeFor(record.phone) });
    if (forgotPin || next === 'match') await call(forgotPin ? 'startRecovery' : 'matchCustomer', { ticket, ...record });
    const details = old.deviceDetails(pin);
    const device = { ...(await call('registerDevice', { ticket, ...details })), pinKey: details.pinKey };
    await idle();
    const phone = old.createPhone(api.url, device, device.pinKey);
    return Object.assign(phone, { record, pin, device, accounts: (await phone.call('listAccounts')).items });
  }

  async function customer(number: number, name: string, phone: string, country: string, balances: number[]) {
    const accounts = balances.map((openingBalance, index) => ({
      iban: old.ibanAt(old.ownInstitution(country), number * 100 + index),
      ...{ label: '', type: 'current', openedOn: `${2000 + index}-03-01`, openingBalance },
    }));
    const identity = {
      birthDate: '1984-09-17',
      email: null,
      city: 'Capital',
      idKind: 'passport',
      idNumber: `P${number}`,
    };
    const record = { customerNo: `C${number}`, name, phone, country, accounts, ...identity };
    await old.registerCustomers(server.context, [record]);
    return signIn(record, '402917');
  }

  return {
    ...{
      PAYEES: old.PAYEES,
      settings,
      pool,
      clock,
      setTime,
      inbox,
      network,
      faults,
      callbacks,
      idle,
      signIn,
      customer,
    },
    runDue: () => server.runDue().then(idle),
    resolve: (endToEndId, outcome) => old.resolveTransfer(server.context, { endToEndId, outcome, reason: 'Report' }),

    /** Stops everything, and returns the database as plain SQL, without the lines that only psql or one version reads. */
    async dump(): Promise<string> {
      await Promise.all([server.stop(), network.stop(), api.close(), listener.close(), adapter.close()]);
      await pool.end();
      const options = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=1000'];
      const sql = execFileSync('pg_dump', [...options, database.url], { encoding: 'utf8' });
      await database.drop();
      return sql.replace(/^(--.*|\\.*|SET .*|)\n/gm, '');
    },
  };
}
