import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { readDeployment } from '@kinkeli/server/production/deployment';
import { feeFor } from '@kinkeli/server/transfers/fees';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openSite, ROOT } from './site';

let site;
beforeAll(async () => void (site = await openSite()));
afterAll(() => site.close());

const read = (more) => readDeployment({ ...site.env, ...more });

function faultsOf(environment) {
  try {
    readDeployment(environment);
    return [];
  } catch (error) {
    return error.points;
  }
}

describe('the example file', () => {
  const example = readFileSync(join(ROOT, 'server/.env.example'), 'utf8');
  const required = parseEnv(example);
  const all = parseEnv(example.replace(/^#(?=\w+=)/gm, ''));

  test('lists every setting that is read, and no other', () => {
    const names = new Set();
    readDeployment(new Proxy(site.env, { get: (env, name) => names.add(name) && env[name] }));
    expect([...names].sort()).toEqual(Object.keys(all).sort());
  });

  test('leaves empty exactly those that have no default', () => {
    const named = faultsOf(required).flatMap((fault) => fault.match(/[A-Z_]{2,}/g));
    expect(named.sort()).toEqual([...Object.keys(required), 'TRUSTED_PROXIES'].sort());
  });

  test('shows the true defaults', () => {
    const filled = Object.fromEntries(Object.keys(required).map((name) => [name, site.env[name]]));
    expect(readDeployment({ ...all, ...filled })).toEqual(readDeployment(filled));
  });

  test('has a list of participants beside it', () => {
    const { participants } = read({ PARTICIPANTS_FILE: join(ROOT, 'server/participants.example.csv') }).settings;
    expect(participants.get('CIE840')).toBe("A wallet in Côte d'Ivoire");
  });
});

test('values are read as people write them', () => {
  const { settings, logLevel } = read({
    MEMBER_CODES: 'snb001, CIB002',
    PUBLIC_URL: ' HTTPS://Bank.example/app/ ',
    SUPPORT_PHONE: '+221 33 800 00 00',
    LIMIT_PER_TRANSFER: '1.000.000 F CFA',
    QUOTA_LOOKUPS_PER_CUSTOMER: '20 / 60',
    TRUSTED_PROXIES: '10.0.0.0/8 ::1',
    LOG_LEVEL: 'WARN',
  });
  expect(logLevel).toBe('warn');
  expect(settings).toMatchObject({
    memberCodes: { SN: 'SNB001', CI: 'CIB002' },
    publicUrl: 'https://bank.example/app',
    bank: { supportPhone: '+221338000000' },
    limits: { perTransfer: 1_000_000, daily: 5_000_000 },
    quotas: { lookupsPerUser: { count: 20, seconds: 60 } },
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test('each corridor has its own rate, and is free without one', () => {
  const { tariff } = read({
    FEE_DOMESTIC_FREE_UP_TO: '8000',
    FEE_DOMESTIC_BASIS_POINTS: '50',
    FEE_DOMESTIC_CAP: '5000',
    FEE_CROSS_BORDER_BASIS_POINTS: '100',
  }).settings;
  const fees = (corridor) => [8000, 10_000, 2_000_000].map((amount) => feeFor(tariff, corridor, amount));
  expect(['inBank', 'domestic', 'crossBorder'].map(fees)).toEqual([
    [0, 0, 0],
    [0, 50, 5000],
    [80, 100, 20_000],
  ]);
});

test('mail to another host demands TLS', () => {
  expect(read({ SMTP_URL: 'smtp://mail.bank.example:587' }).mail.url).toBe(
    'smtp://mail.bank.example:587?requireTLS=true',
  );
});

test.each([
  [
    'DATABASE_URL',
    'mysql://root:hunter2@db.example',
    'must be an address that starts with postgres:// or postgresql://',
  ],
  ['DATABASE_POOL_SIZE', '1', 'must be a whole number from 2 to 1000'],
  ['PIN_PEPPER', 'hunter2', 'must have at least 32 characters'],
  ['PUBLIC_URL', 'http://bank.example', 'must be an address that starts with https://'],
  ['NETWORK_URL', 'http://127.0.0.1', 'must be an address that starts with https://'],
  ['SMS_URL', 'http://sms.bank.example', 'must be an address that starts with https://'],
  ['SUPPORT_EMAIL', 'aide', 'must be an e-mail address'],
  ['MEMBER_CODES', 'SN001', 'must list codes like SNB001'],
  ['MEMBER_CODES', 'SNB001,SNB002', 'must list one code a country'],
  ['FEE_DOMESTIC_BASIS_POINTS', '0.5', 'must be a whole number from 0 to 10000'],
  ['LIMIT_MINIMUM', '0', 'must be above zero'],
  ['LIMIT_DAILY', '5M', 'must be an amount in whole francs'],
  ['LIMIT_PER_TRANSFER', '6000000', 'must be from LIMIT_MINIMUM to LIMIT_DAILY'],
  ['QUOTA_CODES_PER_CONTACT', '10', 'must be a count, a slash and a number of seconds, as in 10/3600'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses or subnets'],
  ['TRUSTED_PROXIES', '0.0.0.0/0', 'must not cover every address'],
  ['NETWORK_CA_FILE', 'absent.crt', "ENOENT: no such file or directory, open 'absent.crt'"],
])('%s=%s is refused', (name, value, fault) => {
  expect(faultsOf({ ...site.env, [name]: value })).toEqual([`${name}: ${fault}`]);
});

test('files and values that do not go together are all named at once', () => {
  const { env, write } = site;
  const faults = faultsOf({
    ...env,
    MASTER_KEY: env.PIN_PEPPER,
    PARTICIPANTS_FILE: write('wrong.csv', 'Code;Nom\nSNB814;Une\nSNB814;Autre\n814;'),
    API_KEY_FILE: '',
    NETWORK_CERT_FILE: env.BANK_KEY_FILE,
    BANK_KEY_FILE: env.API_KEY_FILE,
  });
  expect(faults).toEqual([
    'MASTER_KEY: must differ from PIN_PEPPER',
    'PARTICIPANTS_FILE: row 3, column A (Code): SNB814 is listed twice',
    'PARTICIPANTS_FILE: row 4, column A (Code): "814" is not a member code',
    'PARTICIPANTS_FILE: row 4, column B (Nom): is empty',
    'API_KEY_FILE: not set, though API_CERT_FILE is',
    'NETWORK_CERT_FILE: must name a PEM file that holds a certificate',
    'BANK_KEY_FILE: is not the key of BANK_CERT_FILE',
  ]);
});

test('the quotas of quotes and records grow with that of lookups, unless they are set', () => {
  const { quotas } = read({ QUOTA_LOOKUPS_PER_CUSTOMER: '100/60', QUOTA_RECORDS_PER_DEVICE: '7/60' }).settings;
  expect(quotas).toMatchObject({
    quotesPerUser: { count: 30_000, seconds: 3600 },
    recordsPerDevice: { count: 7, seconds: 60 },
  });
});
