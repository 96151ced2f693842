import { SECOND } from '@kinkeli/core';
import { REPLY_TIMEOUT, type Call } from '../http';

const LAST_SEQUENCE = 2 ** 31 - 1;

export const notificationsApi = (call: Call) => ({
  list: (before?: number) => call('listNotifications', { input: { before } }),
  after: (after: number, wait: number, signal?: AbortSignal) =>
    call(
      'awaitNotifications',
      { input: { after, watchAccounts: true, wait } },
      { signal, timeout: wait * SECOND + REPLY_TIMEOUT },
    ),
  markReadUpTo: (to: number) => call('markNotificationsRead', { input: { from: 1, to } }),
  markOutcomeRead: (transferId: string) =>
    call('markNotificationsRead', { input: { from: 1, to: LAST_SEQUENCE, transferId } }),
});
