import { COUNTRIES, isCountry, type Country } from './countries';
import { hasStrayDigits, ibansIn } from './pasted';
import { invalid, valid, type Parsed } from './result';
import { compact, tidyIdentifier } from './text';

const IBAN_LENGTH = 28;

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

const LABEL = /^(IBAN|RIB) ?:?/i;
/** The country's letters and the bank's three digits, then branch, account and key: an IBAN less its first four characters. */
const RIB = /^[A-Z]{2}\d{3}[A-Z\d]{17}\d\d$/;
/** What A to Z count for in a RIB's key. */
const RIB_LETTERS = '12345678912345678923456789';

const ribKeyHolds = (rib: string): boolean =>
  mod97(rib.replace(/[A-Z]/g, (letter) => RIB_LETTERS.charAt(parseInt(letter, 36) - 10))) === 0;

const numberIn = (text: string): string => compact(text).replace(LABEL, '').replaceAll('/', '');

function readWhole(text: string): Parsed<string> {
  const number = numberIn(text);
  const country = number.slice(0, 2);
  if (number === '') return invalid('IBAN_REQUIRED');
  if (!/^[A-Z0-9]+$/.test(number)) return invalid('IBAN_CHARACTERS');
  if (!isCountry(country)) return invalid('IBAN_COUNTRY');
  if (RIB.test(number)) return ribKeyHolds(number) ? valid(ibanOf(country, number)) : invalid('RIB_KEY');
  if (number.length !== IBAN_LENGTH) return invalid('IBAN_LENGTH');
  return ibanOf(country, number.slice(4)) === number ? valid(number) : invalid('IBAN_CHECK_DIGITS');
}

/** An IBAN, a RIB, or a message that names one account by either. */
export function parseIban(text: string): Parsed<string> {
  const whole = readWhole(text);
  if (whole.ok) return whole;
  const [first = whole, ...others] = ibansIn(text).map(readWhole);
  if (others.some((other) => !first.ok || !other.ok || other.value !== first.value)) return invalid('IBAN_SEVERAL');
  return hasStrayDigits(tidyIdentifier(text).replace(LABEL, '')) ? whole : first;
}

/** Also true of one that is foreign or mistyped. */
export const holdsIban = (text: string): boolean => readWhole(text).ok || ibansIn(text).length > 0;

/** Whether more typing could still make an IBAN or a RIB of it. */
export function isStartOfIban(text: string): boolean {
  const number = numberIn(text);
  if (['IBAN', 'RIB', ...COUNTRIES].some((start) => start.startsWith(number))) return true;
  const read = readWhole(number);
  return !read.ok && read.error === 'IBAN_LENGTH' && number.length < IBAN_LENGTH;
}

export const formatIban = (iban: string): string => iban.replace(/.{4}(?=.)/g, '$& ');

export const maskIban = (iban: string): string => `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;

/** The IBAN that a message or a RIB gives. Any other text is returned as it is. */
export function ibanTakenFrom(text: string): string {
  const iban = parseIban(text);
  return iban.ok && compact(text) !== iban.value ? formatIban(iban.value) : text;
}
