import type { Refusal } from '@kinkeli/core';
import { HTTP_STATUS } from '../http/statuses';

/** The app API's codes, and those that only the bank's systems can meet. */
export const BANK_HTTP_STATUS = {
  ...HTTP_STATUS,
  ACCOUNT_NOT_EMPTY: 409,
  PAYMENT_PENDING: 409,
  RECORD_CONFLICT: 409,
  CURSOR_LOST: 410,
  RECORD_INVALID: 422,
};

export interface BankRefusal extends Omit<Refusal, 'errorCode'> {
  errorCode: keyof typeof BANK_HTTP_STATUS;
  faults?: { field: string; cause: string }[];
}

export const isRefusal = (outcome: object): outcome is BankRefusal => 'errorCode' in outcome;
