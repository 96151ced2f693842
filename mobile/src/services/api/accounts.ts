import type { Call } from '../http';

export const accountsApi = (call: Call) => ({
  overview: (signal?: AbortSignal) => call('getOverview', {}, { signal }),
  list: () => call('listAccounts', {}),
});
