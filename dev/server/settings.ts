import { COUNTRIES, SECOND } from '@kinkeli/core';
import { DEFAULT_LIMITS, DEFAULT_QUOTAS, type Rate, type Settings } from '@kinkeli/server/settings';
import { BANK_NAME, INSTITUTIONS, ownInstitution } from '../network/directory';
import { CUSTOMERS } from './customers';

const OUTSIDE_RATE: Rate = { freeUpTo: 8000, basisPoints: 50, cap: 5000 };
export const TARIFF = { domestic: OUTSIDE_RATE, crossBorder: OUTSIDE_RATE };

export const devSettings = (publicUrl: string): Settings => ({
  bank: { name: BANK_NAME, supportPhone: '+221338000000', supportEmail: 'aide@kinkeli.example' },
  publicUrl,
  secrets: {
    pinPepper: 'a pepper for development, and no secret',
    masterKey: 'a master key for development, and no secret',
  },
  memberCodes: Object.fromEntries(COUNTRIES.map((country) => [country, ownInstitution(country).code])),
  availabilityAccounts: COUNTRIES.flatMap(
    (country) => Object.values(CUSTOMERS).find((one) => one.country === country)?.accounts[0].iban ?? [],
  ),
  participants: new Map(INSTITUTIONS.map(({ code, name }) => [code, name])),
  tariff: TARIFF,
  limits: DEFAULT_LIMITS,
  // A developer signs in far more often than a customer does.
  quotas: { ...DEFAULT_QUOTAS, codesPerContact: { ...DEFAULT_QUOTAS.codesPerContact, count: 200 } },
  lookupTimeout: 4 * SECOND,
  maxCallsInFlight: 1000,
  trustedProxies: [],
});
