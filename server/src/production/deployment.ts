import { SECOND } from '@kinkeli/core';
import { z } from 'zod';
import { faultOfIdentity, whyIssuerLapsed, type Identity } from './certificates';
import { group, variable } from './environment';
import { SETTINGS } from './settings';
import { certificatesFile, databaseUrl, httpsUrl, keyFile, smsUrl, smtpUrl, text, whole } from './values';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const address = (listener: string, port: number) =>
  group({
    host: variable(`${listener}_HOST`, text.optional()),
    port: variable(`${listener}_PORT`, whole(0, 65_535).default(port)),
  });

export const readDatabaseUrl = variable('DATABASE_URL', databaseUrl);

/** The server's settings, and how it is joined to the outside. */
export const readDeployment = group({
  database: group({
    url: readDatabaseUrl,
    // One connection only listens.
    poolSize: variable('DATABASE_POOL_SIZE', whole(2, 1000).default(10)),
    timeout: variable('DATABASE_TIMEOUT_MS', whole(100, 600 * SECOND).default(30 * SECOND)),
  }),
  settings: group(SETTINGS),
  api: group(
    {
      address: address('API', 8443),
      chain: variable('API_CERT_FILE', certificatesFile.optional()),
      key: variable('API_KEY_FILE', keyFile.optional()),
      proxies: SETTINGS.trustedProxies,
    },
    (api) =>
      faultOfIdentity('API', api) ??
      (!api.chain && api.proxies.length === 0 && 'API_CERT_FILE and API_KEY_FILE, or TRUSTED_PROXIES: not set'),
  ),
  network: group(
    {
      url: variable('NETWORK_URL', httpsUrl),
      authorities: variable('NETWORK_CA_FILE', certificatesFile),
      pinned: variable('NETWORK_CERT_FILE', certificatesFile),
      bank: group<Identity>(
        { chain: variable('BANK_CERT_FILE', certificatesFile), key: variable('BANK_KEY_FILE', keyFile) },
        (bank) => faultOfIdentity('BANK', bank),
      ),
      callbackAddress: address('CALLBACK', 9443),
    },
    ({ pinned, authorities }) => {
      const lapse = whyIssuerLapsed(pinned, authorities);
      return lapse && `NETWORK_CA_FILE: the authority of NETWORK_CERT_FILE ${lapse}`;
    },
  ),
  bankApi: group({
    address: address('BANK_API', 7443),
    clients: variable('BANK_API_CLIENTS_FILE', certificatesFile.optional()),
  }),
  mail: group({
    url: variable('SMTP_URL', smtpUrl),
    from: variable('MAIL_FROM', text.regex(/\S@\S/, 'must hold an e-mail address')),
  }),
  sms: group({
    url: variable('SMS_URL', smsUrl),
    token: variable('SMS_TOKEN', text.regex(/^[!-~]+$/, 'must be ASCII with no space')),
  }),
  metrics: group({
    host: variable('METRICS_HOST', text.default('127.0.0.1')),
    port: variable('METRICS_PORT', whole(0, 65_535).optional()),
  }),
  logLevel: variable(
    'LOG_LEVEL',
    text
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
      .default('info'),
  ),
});

export type Deployment = ReturnType<typeof readDeployment>;
