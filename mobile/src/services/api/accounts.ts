import { MINUTE } from '@kinkeli/core';
import type { Input } from '@kinkeli/core/api';
import type { Call } from '../http';

/** The longest statement is half a megabyte. */
const STATEMENT_TIMEOUT = MINUTE;

export const accountsApi = (call: Call) => ({
  overview: (signal?: AbortSignal) => call('getOverview', {}, { signal }),
  list: () => call('listAccounts', {}),
  statement: (id: string, input: Input<'getStatement'>) =>
    call('getStatement', { id, input }, { timeout: STATEMENT_TIMEOUT }),
  setSmsAlerts: (smsAlerts: boolean) => call('setSmsAlerts', { input: { smsAlerts } }),
});
