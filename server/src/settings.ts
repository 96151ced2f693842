import type { Country } from '@kinkeli/core';
import type { Bank } from '@kinkeli/core/api';

export type Corridor = 'inBank' | 'domestic' | 'crossBorder';

/** Free up to an amount. Above it, a rate on the whole amount, rounded down, with a cap. */
export interface Rate {
  freeUpTo: number;
  basisPoints: number;
  cap: number;
}

/** So many in so many seconds. */
export interface Quota {
  count: number;
  seconds: number;
}

export const DEFAULT_LIMITS = { minimum: 100, perTransfer: 2_000_000, daily: 5_000_000, afterRecovery: 100_000 };

/** Mobile carriers put many customers behind one address, so the quotas per address are generous. */
export const DEFAULT_QUOTAS = {
  codesPerContact: { count: 10, seconds: 86_400 },
  codesPerAddress: { count: 500, seconds: 300 },
  aliasCodesPerUser: { count: 20, seconds: 86_400 },
  matchesPerContact: { count: 5, seconds: 86_400 },
  lookupsPerUser: { count: 100, seconds: 3600 },
  quotesPerUser: { count: 500, seconds: 3600 },
  /** Calls that move no money and still leave a lasting row, each kind apart. */
  recordsPerDevice: { count: 500, seconds: 3600 },
  requestsPerUser: { count: 30, seconds: 86_400 },
  /** The whole bank's ceiling, which bounds its bill. */
  sms: { count: 20_000, seconds: 3600 },
} satisfies Record<string, Quota>;

export const DEFAULT_NOTIFICATION_DAYS = 180;

export interface Settings {
  bank: Bank;
  /** Where customers reach the server, without a trailing slash. Share links start with it. */
  publicUrl: string;
  secrets: {
    /** Mixed into each PIN's hash. */
    pinPepper: string;
    /** The keys that hash one-time codes and encrypt the devices' keys are derived from it. */
    masterKey: string;
  };
  memberCodes: Partial<Record<Country, string>>;
  /** The IBANs in whose holders' names the availability test goes out, at most one for each member code. */
  availabilityAccounts: string[];
  /** The names of the network's institutions, by member code, until the network sends its own list. */
  participants: ReadonlyMap<string, string>;
  /** A corridor with no rate is free. */
  tariff: Partial<Record<Corridor, Rate>>;
  /** An older app, or one that states no version, is told to update. */
  minAppVersion?: string;
  limits: typeof DEFAULT_LIMITS;
  quotas: typeof DEFAULT_QUOTAS;
  /** How long notifications are kept, if not for the default. */
  notificationDays?: number;
  /** How long a lookup waits for the network's answer, in milliseconds. */
  lookupTimeout: number;
  /** Calls being worked on at once. Further ones get a 503. */
  maxCallsInFlight: number;
  /** The addresses or subnets of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
}
