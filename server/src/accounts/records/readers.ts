import { compact, parseAmount, type Country, type ErrorCode, type Parsed } from '@kinkeli/core';
import { vocabulary, type Qualifiers, type Term } from '../../support/vocabulary';
import { parseBalance } from './balances';
import { readWorldCountry } from './countries';

/** What is wrong with a cell, in words that follow its text. */
export class Unreadable {
  constructor(readonly cause: string) {}
}

export type Read<T> = (text: string, country?: Country) => T | Unreadable;

const CAUSES: Partial<Record<ErrorCode, string>> = {
  AMOUNT_INVALID: 'is not an amount of francs',
  AMOUNT_NOT_WHOLE: 'is not a whole number of francs',
  DATE_INVALID: 'is not a date: write the day first, as in 31/12/1990',
  DATE_SHORT_YEAR: 'needs a year of four digits',
  EMAIL_INVALID: 'is not an e-mail address',
  IBAN_COUNTRY: 'is not an IBAN of a UEMOA country',
  IBAN_LENGTH: 'does not have the 28 characters of an IBAN',
  IBAN_CHECK_DIGITS: 'has wrong check digits',
  IBAN_SEVERAL: 'holds more than one IBAN',
  RIB_KEY: 'is not an IBAN, nor a RIB with the right key',
  PHONE_INVALID: 'is not a mobile number: write it whole, as in +221 77 123 45 67',
  PHONE_NEEDS_COUNTRY: 'cannot be read without a country',
  PHONE_OUTSIDE_ZONE: 'is not a number of a UEMOA country',
  PHONE_OLD_BENIN: 'is an old Benin number: they now start with 01',
  PHONE_OLD_IVORIAN: 'is an old Ivorian number: they now have 10 digits',
};

/** Above this, a balance is more likely an account number, and sums of such would lose francs. */
const LARGEST_BALANCE = 1e12;

export const typed =
  <T>(parse: (text: string, country?: Country) => Parsed<T>): Read<T> =>
  (text, country) => {
    const parsed = parse(text, country);
    return parsed.ok ? parsed.value : new Unreadable(CAUSES[parsed.error] ?? 'holds characters that it cannot have');
  };

export const upTo = (length: number) => (text: string) =>
  text.length > length ? new Unreadable(`is longer than ${length} characters`) : text;

/** A spreadsheet may have written it as a quantity, with groups and decimals. */
export function identifier(text: string): string | Unreadable {
  if (/^[\d ]+\.0+$/.test(text)) return new Unreadable('ends in zeros that may be decimals: write it without the dot');
  const quantity = text.includes(',') && parseAmount(text);
  const number = quantity && quantity.ok && !text.startsWith('0') ? String(quantity.value) : compact(text);
  return /^(?=.*\d)[A-Z\d/_]{1,35}$/.test(number)
    ? number
    : new Unreadable('is not a number of up to 35 digits and letters');
}

export function oneOf<T extends string>(terms: Record<T, Term['spellings']>, qualifiers?: Qualifiers): Read<T> {
  const listed = Object.entries<Term['spellings']>(terms);
  const match = vocabulary(Object.fromEntries(listed.map(([value, spellings]) => [value, { spellings, qualifiers }])));
  const unknown = new Unreadable(`is not one of: ${listed.map(([, [first]]) => first).join(', ')}`);
  return (text) => (match(text)?.meaning as T | undefined) ?? unknown;
}

export function worldCountry(text: string): string | Unreadable {
  const read = readWorldCountry(text);
  return 'code' in read ? read.code : new Unreadable(read.cause);
}

export function balance(text: string): number | Unreadable {
  const francs = typed(parseBalance)(text);
  return typeof francs === 'number' && Math.abs(francs) > LARGEST_BALANCE
    ? new Unreadable('is too large a balance')
    : francs;
}
