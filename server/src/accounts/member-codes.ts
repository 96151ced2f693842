import type { Country } from '@kinkeli/core';
import { randomInt } from 'node:crypto';
import { bankCodeOf, bankCodeOfIban } from '../gateways/messages/membership';
import type { Settings } from '../settings';

/** This bank's member code for one of its IBANs. Undefined for another institution's. */
export const ownCodeOfIban = (settings: Pick<Settings, 'memberCodes'>, iban: string): string | undefined =>
  Object.values(settings.memberCodes).find((code) => bankCodeOf(code) === bankCodeOfIban(iban));

export const isOwnCode = (settings: Settings, code: string): boolean =>
  Object.values(settings.memberCodes).includes(code);

/** The bank's member code in that country or, where it is not a member, its first one. */
export function memberCode(settings: Settings, country?: Country): string {
  const code = (country && settings.memberCodes[country]) ?? Object.values(settings.memberCodes)[0];
  if (!code) throw new Error('The settings give no member code');
  return code;
}

/** The member code under which to answer a message about an IBAN that may not be this bank's. */
export const answeringCode = (settings: Settings, iban: string | null): string =>
  ownCodeOfIban(settings, iban ?? '') ?? memberCode(settings);

/** Customers read references out to support, so letters that look like digits are left out. */
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const randomReference = (length: number): string =>
  Array.from({ length }, () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)]).join('');

/** `mark` is its last 14 characters. */
export const newEndToEndId = (code: string, now: Date, mark = randomReference(14)): string =>
  `E${code}${now.toISOString().replace(/\D/g, '').slice(0, 14)}${mark}`;
