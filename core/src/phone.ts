import { CALLING_CODES, COUNTRIES, type Country } from './countries';
import { MOBILE_NUMBERS } from './numbering-plans';
import { invalid, valid, type Parsed } from './result';
import { compact } from './text';

/** No national number in the zone is longer, so more digits than this start with a calling code. */
const LONGEST_NATIONAL_NUMBER = 10;

export const looksLikePhone = (text: string): boolean => /^(\+.*|\d+)$/.test(compact(text));

function nationalNumber(country: Country, digits: string): Parsed<string> {
  if (digits.length === 8 && country === 'CI') return invalid('PHONE_OLD_IVORIAN');
  if (digits.length === 8 && country === 'BJ' && MOBILE_NUMBERS.BJ.test(`01${digits}`))
    return { ok: false, error: 'PHONE_OLD_BENIN', suggestion: `+22901${digits}` };
  return MOBILE_NUMBERS[country].test(digits) ? valid(`+${CALLING_CODES[country]}${digits}`) : invalid('PHONE_INVALID');
}

/** For a number that starts with its calling code. */
export const countryOfPhone = (number: string): Country | undefined =>
  COUNTRIES.find((country) => number.replace('+', '').startsWith(CALLING_CODES[country]));

/** A mobile number of the zone, in E.164. `country` says how to read one typed without its calling code. */
export function parsePhone(text: string, country?: Country): Parsed<string> {
  const [, prefix, digits] = /^(\+|00)?(\d{1,15})$/.exec(compact(text)) ?? [];
  if (digits === undefined) return invalid('PHONE_INVALID');

  if (prefix || digits.length > LONGEST_NATIONAL_NUMBER) {
    const dialled = countryOfPhone(digits);
    if (dialled) return nationalNumber(dialled, digits.slice(3));
    return invalid(prefix && digits.length > 3 ? 'PHONE_OUTSIDE_ZONE' : 'PHONE_INVALID');
  }
  return country ? nationalNumber(country, digits) : invalid('PHONE_NEEDS_COUNTRY');
}

/** `+221 77 123 45 67`. Text that is not a number in E.164 is returned as it is. */
export function formatPhone(text: string): string {
  const [, code, digits] = /^(\+\d{3})(\d{8,10})$/.exec(text) ?? [];
  if (digits === undefined) return text;
  if (digits.length % 2 === 0) return code + digits.replace(/../g, ' $&');
  return code + (code === '+221' ? digits.replace(/(..)(...)(..)/, ' $1 $2 $3 ') : digits.replace(/.../g, ' $&'));
}
