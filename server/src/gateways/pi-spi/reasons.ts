import type { TransferError } from '@kinkeli/core';

const REASONS: [TransferError, string[]][] = [
  ['PAYEE_NOT_FOUND', ['AC01', 'AC03', 'BE01', 'BE17', 'RC04']],
  ['PAYEE_BLOCKED', ['AC04', 'AC06', 'AC07', 'AG01']],
  ['INSTITUTION_UNAVAILABLE', ['AB03', 'AB08', 'AB09', 'AG11']],
  ['PAYEE_LIMIT', ['AM02', 'AM21']],
  // AM04, "insufficient funds", is about the bank's guarantee and not the customer's balance.
  ['NETWORK_UNAVAILABLE', ['AM04', 'AB04', 'AG10']],
];

/** What the customer is told for one of the network's ISO 20022 reason codes. */
export const transferErrorFor = (code = ''): TransferError =>
  REASONS.find(([, codes]) => codes.includes(code))?.[0] ?? 'TRANSFER_DECLINED';

/** Whether a failed check of an IBAN speaks of the account, or only of those who should have answered. */
export function lookupFailureFor(code: string | undefined): 'not_found' | 'unavailable' {
  const error = transferErrorFor(code);
  return error === 'PAYEE_NOT_FOUND' || error === 'PAYEE_BLOCKED' ? 'not_found' : 'unavailable';
}
