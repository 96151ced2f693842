/** Causes for which typed or scanned input is refused. The app shows them under the field. */
export const INPUT_ERRORS = [
  'AMOUNT_REQUIRED',
  'AMOUNT_INVALID',
  'AMOUNT_NOT_WHOLE',
  'IBAN_REQUIRED',
  'IBAN_CHARACTERS',
  'IBAN_COUNTRY',
  'IBAN_LENGTH',
  'IBAN_CHECK_DIGITS',
  'IBAN_SEVERAL',
  'RIB_KEY',
  'ACCOUNT_NUMBER_INVALID',
  'ALIAS_REQUIRED',
  'ALIAS_IS_IBAN',
  'ALIAS_LENGTH',
  'ALIAS_CHARACTERS',
  'ALIAS_NEEDS_LETTER',
  'CONTACT_INVALID',
  'EMAIL_INVALID',
  'PHONE_INVALID',
  'PHONE_SEVERAL',
  'PHONE_NEEDS_COUNTRY',
  'PHONE_OUTSIDE_ZONE',
  'PHONE_OLD_BENIN',
  'PHONE_OLD_IVORIAN',
  'REASON_TOO_LONG',
  'DATE_INVALID',
  'DATE_SHORT_YEAR',
  'DATE_TOO_EARLY',
  'DATE_TOO_LATE',
  'STATEMENT_TOO_LONG',
  'PIN_FORMAT',
  'PIN_REPEATED',
  'PIN_RUN',
  'PIN_BIRTH_DATE',
  'QR_UNSUPPORTED',
] as const;

/** Why a transfer ended as `rejected` or `failed`. In each case the hold is released and no money left. */
export const TRANSFER_ERRORS = [
  'PAYEE_NOT_FOUND',
  'PAYEE_BLOCKED',
  'PAYEE_LIMIT',
  'INSTITUTION_UNAVAILABLE',
  'NETWORK_UNAVAILABLE',
  'TRANSFER_DECLINED',
  'RECORD_INCOMPLETE',
] as const;

/** Any call may get one of these. */
export const GENERAL_ERRORS = [
  'INVALID_REQUEST',
  'BODY_TOO_LARGE',
  'NOT_FOUND',
  'RATE_LIMITED',
  'SERVICE_UNAVAILABLE',
  'INTERNAL_ERROR',
  'UPDATE_REQUIRED',
] as const;

export const ERROR_CODES = [
  ...INPUT_ERRORS,
  ...TRANSFER_ERRORS,
  ...GENERAL_ERRORS,

  // Sign-in and sessions. The first three are the only ones sent as a 401.
  'SESSION_REVOKED',
  'PIN_TRIES_EXHAUSTED',
  'CUSTOMER_BLOCKED',
  'SESSION_EXPIRED',
  'SIGN_IN_EXPIRED',
  'CODE_WRONG',
  'CODE_EXPIRED',
  'CODE_NOT_SENT',
  'MATCH_FAILED',
  'PIN_WRONG',
  'PIN_DELAYED',
  'PIN_REQUIRED',
  'PROOF_USED',
  'RECOVERY_RESTRICTED',

  // Payments
  'AMOUNT_BELOW_MINIMUM',
  'AMOUNT_ABOVE_LIMIT',
  'DAILY_LIMIT_EXCEEDED',
  'RECOVERY_LIMIT_EXCEEDED',
  'INSUFFICIENT_FUNDS',
  'AMOUNT_LOCKED',
  'SAME_ACCOUNT',
  'ACCOUNT_FROZEN',
  'ACCOUNT_CLOSED',
  'ALIAS_NOT_FOUND',
  'CONTACT_NOT_FOUND',
  'LOOKUP_EXPIRED',
  'QUOTE_EXPIRED',
  'QUOTE_USED',
  'QR_ALREADY_PAID',
  'KEY_REQUIRED',
  'KEY_REUSED',
  'KEY_CLOSED',

  // Returns and recalls
  'NOT_RETURNABLE',
  'PAYMENT_TOO_OLD',
  'ALREADY_RETURNED',
  'RETURN_PENDING',
  'RECALL_OPEN',
  'RECALL_LIMIT',
  'NOT_RECALLED',

  // Requests, schedules and aliases
  'REQUEST_TO_SELF',
  'REQUEST_LIMIT',
  'REQUESTER_BLOCKED',
  'REQUEST_CLOSED',
  'REQUEST_BEING_PAID',
  'REQUEST_NOT_PAYABLE',
  'LOCATION_REQUIRED',
  'NOT_SCHEDULABLE',
  'SCHEDULE_ENDED',
  'SCHEDULE_CHANGED',
  'SCHEDULE_MISSED',
  'HOLDER_CHANGED',
  'FEE_CHANGED',
  'ALIAS_TAKEN',
  'ALIAS_RESERVED',
  'ALIAS_LIMIT',
  'ALIAS_REFUSED',
  'ALIAS_OFFER_EXPIRED',
  'CLAIM_LIMIT',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
export type TransferError = (typeof TRANSFER_ERRORS)[number];

/** The body of every answer that is not a success. */
export interface Refusal {
  errorCode: ErrorCode;
  /** The part of a malformed request that is at fault. */
  field?: string;
  /** In francs: the bound that was passed, or what is left of an allowance or a balance. */
  limit?: number;
  /** With `INSUFFICIENT_FUNDS` at a quote: the fee of the amount asked, and the largest amount that can be sent instead. */
  fee?: number;
  sendable?: number;
  triesLeft?: number;
  /** In seconds. */
  retryAfter?: number;
  /** The earlier payment that is the cause of the refusal. */
  transferId?: string;
  /** Whether that payment has yet to settle. */
  pending?: boolean;
  /** The name of the institution that the network has switched off. */
  institution?: string;
}
