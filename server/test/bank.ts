import { ibanOf } from '@kinkeli/core';
import { once } from 'node:events';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { registerCustomers } from '../src/accounts/register';
import { startServer } from '../src/app/server';
import { openPool } from '../src/database/connect';
import { migrateDatabase } from '../src/database/migrate';
import { auditLedger } from '../src/ledger/audit';
import { DEFAULT_LIMITS, DEFAULT_QUOTAS } from '../src/settings';
import { temporaryDatabase } from './database';
import { outsider, scriptedNetwork } from './network';
import { call, createPhone, deviceDetails } from './phone';

export const PIN = '482913';
export const START = '2027-01-12T10:00:00.000Z';

const testSettings = () => ({
  bank: { name: 'Banque du Fleuve', supportPhone: '+221338000000', supportEmail: 'help@bank.example' },
  publicUrl: 'https://bank.example',
  secrets: { pinPepper: 'the pepper of these tests', masterKey: 'the master key of these tests' },
  memberCodes: { SN: 'SNB700', BJ: 'BJB700' },
  availabilityAccounts: [],
  participants: new Map([
    ['SNB810', 'Banque de la Côte'],
    ['CIB820', 'Banque des Lagunes'],
  ]),
  tariff: {
    domestic: { freeUpTo: 8000, basisPoints: 50, cap: 5000 },
    crossBorder: { freeUpTo: 0, basisPoints: 100, cap: 9000 },
  },
  limits: DEFAULT_LIMITS,
  quotas: DEFAULT_QUOTAS,
  lookupTimeout: 500,
  maxCallsInFlight: 200,
  trustedProxies: [],
});

async function listen(app) {
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { url: `http://127.0.0.1:${listener.address().port}`, close: () => listener.close().closeAllConnections() };
}

let serial = 1000;

function newRecord({ balances = [50_000], country = 'SN', ...fields }) {
  const number = ++serial;
  const accounts = balances.map((openingBalance, index) => ({
    iban: ibanOf(country, `${country}700${String(number * 10 + index).padStart(19, '0')}`),
    label: '',
    type: 'current',
    openedOn: '2020-06-01',
    openingBalance,
  }));
  return {
    customerNo: `C00${number}`,
    name: 'Aïssatou Bâ',
    birthDate: '1991-07-23',
    phone: `+22177000${number}`,
    email: `customer${number}@mail.example`,
    city: 'Thiès',
    sex: 'F',
    nationality: 'SN',
    birthplace: 'Kaolack',
    birthCountry: 'SN',
    idKind: 'national_id',
    idNumber: `N${number}`,
    country,
    accounts,
    ...fields,
  };
}

/**
 * The real server on a database of its own, for the tests of one file. Its clock moves only when it is told to.
 * After each test the ledger is audited, and clock, network and settings are put back.
 * `restore` may fill the database before it is migrated.
 */
export function setUpBank(overrides = {}, restore?: (url: string) => Promise<void>) {
  let time = new Date(START);
  let stop;
  const bank = {
    settings: { ...testSettings(), ...overrides },
    messages: [],
    logs: [],
    network: scriptedNetwork((message) => bank.hear(message)),
    sender: { send: async (message) => void bank.messages.push(message) },
    now: () => time,
    setTime: (to) => void (time = new Date(to)),
    advance: (milliseconds) => bank.setTime(time.getTime() + milliseconds),
    call: (name, input) => call(bank.url, name, { input }),
    query: async (text, values?) => (await bank.context.pool.query(text, values)).rows,
    codeFor: (contact) =>
      bank.messages.findLast(({ to, text }) => to === contact && /^\d{6}/.test(text))?.text.slice(0, 6),
    idle: () => bank.context.tasks.finished(),
    async hear(message) {
      const body = JSON.stringify(message);
      return (
        await fetch(`${bank.callbackUrl}/callback`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body,
        })
      ).status;
    },
    /** The network's final word on a transfer that was just submitted. */
    async end({ transfer }, errorCode = null) {
      await bank.idle();
      return bank.hear({ type: 'transferEnded', endToEndId: transfer.reference, errorCode });
    },
    /** Someone at another institution, and the lookup that finds them. */
    outsider(name = 'Koffi Yao', participant = 'SNB810') {
      const alias = `+22178000${++serial}`;
      const party = outsider(name, participant, serial);
      bank.network.directory.set(alias, party).set(party.account, party);
      return Object.defineProperty({ by: 'alias', alias }, 'party', { value: party });
    },
    /** Another institution offers a transfer to the customer's first account. */
    async offer({ accounts }, fields) {
      const defaults = { messageId: 'M', endToEndId: `IN${++serial}`, method: 'alias', reference: null, reason: null };
      const offer = {
        type: 'transferReceived',
        ...defaults,
        payer: bank.outsider().party,
        payeeIban: accounts[0].iban,
        ...fields,
      };
      await bank.hear(offer);
      await bank.idle();
      return offer;
    },
    async register(fields = {}) {
      const record = newRecord(fields);
      await registerCustomers(bank.context, [record]);
      return record;
    },
    async verify(contact) {
      const { id } = await bank.call('sendCode', { contact, language: 'en' });
      return bank.call('verifyCode', { challengeId: id, code: bank.codeFor(contact) });
    },
    async finishSignIn(record, ticket, pin = PIN) {
      const details = deviceDetails(pin);
      const registered = await bank.call('registerDevice', { ticket, ...details });
      if (registered.errorCode) return registered;
      await bank.idle();
      const phone = Object.assign(createPhone(bank.url, registered, details.pinKey), { record });
      return Object.assign(phone, { accounts: (await phone.call('listAccounts')).items });
    },
    async signIn(record, pin = PIN) {
      const { ticket, next } = await bank.verify(record.phone);
      if (next === 'match') await bank.call('matchCustomer', { ticket, ...record });
      return bank.finishSignIn(record, ticket, pin);
    },
    async resetPin(record, pin) {
      const { ticket } = await bank.verify(record.phone);
      const { challenge } = await bank.call('startRecovery', { ticket, ...record });
      if (challenge)
        await bank.call('verifyRecovery', { ticket, challengeId: challenge.id, code: bank.codeFor(record.email) });
      return bank.finishSignIn(record, ticket, pin);
    },
    async addAlias(phone, type, value) {
      const added = await phone.authorised('addAlias', { input: { accountId: phone.accounts[0].id, type, value } });
      if (added.errorCode) return added;
      const code = bank.codeFor(type === 'custom' ? phone.record.phone : added.alias.value);
      return phone.call('verifyAlias', { id: added.alias.id, input: { code } });
    },
    customer: async (fields?) => bank.signIn(await bank.register(fields)),
  };

  beforeAll(async () => {
    const database = await temporaryDatabase();
    await restore?.(database.url);
    const pool = openPool(database.url);
    await migrateDatabase(pool);
    const { settings, network, sender, now } = bank;
    const log = pino({}, { write: (line) => bank.logs.push(line) });
    const server = await startServer({ settings, pool, clock: { now }, log, network, mail: sender, sms: sender });
    const [api, callbacks] = await Promise.all([listen(server.api), listen(server.callbacks)]);
    Object.assign(bank, {
      url: api.url,
      callbackUrl: callbacks.url,
      context: server.context,
      runDue: () => bank.idle().then(server.runDue).then(bank.idle),
    });
    stop = async () => {
      await server.stop();
      api.close();
      callbacks.close();
      await pool.end();
      await database.drop();
    };
  });

  afterEach(async () => {
    await bank.idle();
    bank.setTime(START);
    bank.network.delivery = {};
    Object.assign(bank.settings, testSettings(), overrides);
    expect((await auditLedger(bank.context.pool)).filter(({ violations }) => violations > 0)).toEqual([]);
  });
  afterAll(() => stop());
  return bank;
}
