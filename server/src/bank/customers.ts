import { putCustomer as putRecord } from '../accounts/records/put';
import type { Store } from '../context';
import type { BankInput, BankOutput } from './contract';
import type { BankRefusal } from './refusals';

const SECONDS_FOR_AN_IMPORT = 30;

export async function putCustomer(
  store: Store,
  { reason, ...fields }: BankInput<'putCustomer'>,
  actor: string,
): Promise<BankOutput<'putCustomer'> | BankRefusal> {
  const put = await putRecord(store, fields, { actor, reason });
  if ('faults' in put)
    return { errorCode: put.outcome === 'conflict' ? 'RECORD_CONFLICT' : 'RECORD_INVALID', faults: put.faults };
  if (put.outcome === 'busy') return { errorCode: 'SERVICE_UNAVAILABLE', retryAfter: SECONDS_FOR_AN_IMPORT };
  const { customerNo, outcome, changedFields, openedIbans } = put;
  return { customerNo, outcome, changedFields, openedIbans };
}
