import { invalid, valid, type Parsed } from './result';
import { compact } from './text';

/** The letter in a member code gives the kind of institution, and E is an issuer of electronic money. */
export const issuesWallets = (memberCode: string): boolean => memberCode[2] === 'E';

/** The number of an account or wallet that has no IBAN. Each institution has a format of its own. */
export function parseAccountNumber(text: string): Parsed<string> {
  const number = compact(text);
  return /^\+?[A-Z\d/_]{1,34}$/.test(number) && /\d/.test(number) ? valid(number) : invalid('ACCOUNT_NUMBER_INVALID');
}
