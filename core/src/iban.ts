import { isCountry, type Country } from './countries';
import { invalid, valid, type Parsed } from './result';
import { compact } from './text';

export const IBAN_LENGTH = 28;

function mod97(characters: string): number {
  let rest = 0;
  for (const character of characters) {
    const value = parseInt(character, 36);
    rest = (rest * (value > 9 ? 100 : 10) + value) % 97;
  }
  return rest;
}

/** The IBAN of a 24-character account number. */
export const ibanOf = (country: Country, account: string): string =>
  country + String(98 - mod97(`${account}${country}00`)).padStart(2, '0') + account;

export function parseIban(text: string): Parsed<string> {
  const iban = compact(text).replace(/^IBAN:?/, '');
  const country = iban.slice(0, 2);
  if (iban === '') return invalid('IBAN_REQUIRED');
  if (!/^[A-Z0-9]+$/.test(iban)) return invalid('IBAN_CHARACTERS');
  if (!isCountry(country)) return invalid('IBAN_COUNTRY');
  if (iban.length !== IBAN_LENGTH) return invalid('IBAN_LENGTH');
  return ibanOf(country, iban.slice(4)) === iban ? valid(iban) : invalid('IBAN_CHECK_DIGITS');
}

export const formatIban = (iban: string): string => iban.replace(/.{4}(?=.)/g, '$& ');

export const maskIban = (iban: string): string => `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;
