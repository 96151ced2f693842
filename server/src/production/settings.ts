import { isVersion, SECOND } from '@kinkeli/core';
import { ownCodeOfIban } from '../accounts/member-codes';
import {
  DEFAULT_LIMITS,
  DEFAULT_NOTIFICATION_DAYS,
  DEFAULT_QUOTAS,
  type Quota,
  type Rate,
  type Settings,
} from '../settings';
import { group, variable, type Reader, type Readers } from './environment';
import { readParticipants } from './participants';
import {
  email,
  francs,
  httpsUrl,
  ibans,
  memberCodes,
  phone,
  quota,
  readWith,
  secret,
  subnets,
  text,
  whole,
} from './values';

const rate = (corridor: string) =>
  group<Rate>({
    freeUpTo: variable(`FEE_${corridor}_FREE_UP_TO`, francs.default(0)),
    basisPoints: variable(`FEE_${corridor}_BASIS_POINTS`, whole(0, 10_000).default(0)),
    cap: variable(`FEE_${corridor}_CAP`, francs.default(Infinity)),
  });

const availability = group(
  {
    accounts: variable('AVAILABILITY_ACCOUNTS', ibans.default([])),
    memberCodes: variable('MEMBER_CODES', memberCodes),
  },
  (read) => {
    const codes = read.accounts.map((iban) => ownCodeOfIban(read, iban));
    if (codes.includes(undefined)) return "AVAILABILITY_ACCOUNTS: must list this bank's IBANs, going by MEMBER_CODES";
    return new Set(codes).size < codes.length && 'AVAILABILITY_ACCOUNTS: must list one IBAN for a member code';
  },
);

const lookupsPerUser = variable('QUOTA_LOOKUPS_PER_CUSTOMER', quota.default(DEFAULT_QUOTAS.lookupsPerUser));

const perSecond = ({ count, seconds }: Quota) => count / seconds;

/** A quota whose default grows with that of lookups, so that raising that one still lets customers pay more often. */
const aboveLookups =
  (name: string, usual: Quota): Reader<Quota> =>
  (environment) => {
    const { given, lookups } = group({ given: variable(name, quota.optional()), lookups: lookupsPerUser })(environment);
    const growth = Math.max(1, perSecond(lookups) / perSecond(DEFAULT_QUOTAS.lookupsPerUser));
    return given ?? { ...usual, count: Math.round(usual.count * growth) };
  };

export const SETTINGS: Readers<Settings> = {
  bank: group({
    name: variable('BANK_NAME', text),
    supportPhone: variable('SUPPORT_PHONE', phone),
    supportEmail: variable('SUPPORT_EMAIL', email),
  }),
  publicUrl: variable('PUBLIC_URL', httpsUrl),
  secrets: group(
    { pinPepper: variable('PIN_PEPPER', secret), masterKey: variable('MASTER_KEY', secret) },
    ({ pinPepper, masterKey }) => pinPepper === masterKey && 'MASTER_KEY: must differ from PIN_PEPPER',
  ),
  memberCodes: variable('MEMBER_CODES', memberCodes),
  availabilityAccounts: (environment) => availability(environment).accounts,
  participants: variable('PARTICIPANTS_FILE', readWith(readParticipants)),
  tariff: group({ inBank: rate('IN_BANK'), domestic: rate('DOMESTIC'), crossBorder: rate('CROSS_BORDER') }),
  limits: group(
    {
      minimum: variable('LIMIT_MINIMUM', francs.refine(Boolean, 'must be above zero').default(DEFAULT_LIMITS.minimum)),
      perTransfer: variable('LIMIT_PER_TRANSFER', francs.default(DEFAULT_LIMITS.perTransfer)),
      daily: variable('LIMIT_DAILY', francs.default(DEFAULT_LIMITS.daily)),
      afterRecovery: variable('LIMIT_AFTER_PIN_RESET', francs.default(DEFAULT_LIMITS.afterRecovery)),
    },
    ({ minimum, perTransfer, daily }) =>
      (perTransfer < minimum || perTransfer > daily) && 'LIMIT_PER_TRANSFER: must be from LIMIT_MINIMUM to LIMIT_DAILY',
  ),
  quotas: group({
    codesPerContact: variable('QUOTA_CODES_PER_CONTACT', quota.default(DEFAULT_QUOTAS.codesPerContact)),
    codesPerAddress: variable('QUOTA_CODES_PER_ADDRESS', quota.default(DEFAULT_QUOTAS.codesPerAddress)),
    aliasCodesPerUser: variable('QUOTA_ALIAS_CODES_PER_CUSTOMER', quota.default(DEFAULT_QUOTAS.aliasCodesPerUser)),
    matchesPerContact: variable('QUOTA_MATCHES_PER_CONTACT', quota.default(DEFAULT_QUOTAS.matchesPerContact)),
    lookupsPerUser,
    quotesPerUser: aboveLookups('QUOTA_QUOTES_PER_CUSTOMER', DEFAULT_QUOTAS.quotesPerUser),
    recordsPerDevice: aboveLookups('QUOTA_RECORDS_PER_DEVICE', DEFAULT_QUOTAS.recordsPerDevice),
    requestsPerUser: variable('QUOTA_REQUESTS_PER_CUSTOMER', quota.default(DEFAULT_QUOTAS.requestsPerUser)),
    sms: variable('QUOTA_SMS', quota.default(DEFAULT_QUOTAS.sms)),
  }),
  minAppVersion: variable('MIN_APP_VERSION', text.refine(isVersion, 'must be a version such as 1.1.0').optional()),
  notificationDays: variable('NOTIFICATION_DAYS', whole(30, 36_500).default(DEFAULT_NOTIFICATION_DAYS)),
  lookupTimeout: variable('LOOKUP_TIMEOUT_MS', whole(100, 15 * SECOND).default(8 * SECOND)),
  maxCallsInFlight: variable('MAX_CALLS_IN_FLIGHT', whole(1, 100_000).default(1000)),
  trustedProxies: variable('TRUSTED_PROXIES', subnets.default([])),
};
