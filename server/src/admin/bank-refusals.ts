import { formatXof } from '@kinkeli/core';
import { isRefusal, type BankRefusal } from '../bank/refusals';
import { OperatorError, quoted } from '../production/operator-error';

const TO_FORCE = 'To debit it all the same, give --force and a new --id';

function causeOf({ errorCode, limit = 0 }: BankRefusal, iban: string): string {
  switch (errorCode) {
    case 'NOT_FOUND':
      return `the bank has no account ${quoted(iban)}`;
    case 'INSUFFICIENT_FUNDS':
      return `the account has ${formatXof(limit)} available. ${TO_FORCE}`;
    case 'ACCOUNT_FROZEN':
      return `the account is frozen. ${TO_FORCE}`;
    case 'ACCOUNT_CLOSED':
      return 'the account is closed';
    case 'AMOUNT_ABOVE_LIMIT':
      return `the balance would pass ${formatXof(limit)}`;
    case 'KEY_REUSED':
      return 'this id has been given to another posting, made or refused';
    case 'ACCOUNT_NOT_EMPTY':
      return `the account has a balance of ${formatXof(limit)}. Bring it to zero first`;
    case 'PAYMENT_PENDING':
      return 'a transfer or a return of this account is still pending';
    default:
      return `${quoted(iban)} is not an IBAN. Check each character`;
  }
}

/** For the commands that do what the bank's API does. `iban` is as the operator typed it. */
export function unlessRefused<Result extends object>(outcome: Result | BankRefusal, iban: string): Result {
  if (isRefusal(outcome)) throw new OperatorError(`Nothing was changed: ${causeOf(outcome, iban)}.`);
  return outcome;
}
