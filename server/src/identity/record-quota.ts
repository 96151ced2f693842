import type { Context } from '../context';
import type { Caller } from '../http/handlers';
import { refuse, type Outcome, type Refused } from '../support/refusal';
import { spendQuota } from './quotas';

// Some calls move no money and still leave a lasting row: a closed key, a stored refusal, a used nonce. Each kind is
// counted apart, and for each device, so that a thief's flood of one keeps the customer from nothing.

export const countRecord = (context: Context, { deviceId }: Caller, kind: string): Promise<Refused | null> =>
  spendQuota(context, 'recordsPerDevice', `${kind} ${deviceId}`);

/** What a transaction returns, with nothing stored, in place of leaving a row that has not been counted. */
export const UNCOUNTED = refuse('RATE_LIMITED');

/** Runs a transaction and, if it stops at `UNCOUNTED`, counts it and runs it again. Any other costs no quota or write. */
export async function withinRecordQuota<Result>(
  context: Context,
  caller: Caller,
  kind: string,
  transaction: (counted: boolean) => Promise<Outcome<Result>>,
  whenSpent = (refused: Refused) => refused,
): Promise<Outcome<Result>> {
  const outcome = await transaction(false);
  if (outcome !== UNCOUNTED) return outcome;
  const spent = await countRecord(context, caller, kind);
  return spent ? whenSpent(spent) : transaction(true);
}
