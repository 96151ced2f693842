import { SECOND } from '@kinkeli/core';
import { REPLY_TIMEOUT, type Call } from '../http';

export const notificationsApi = (call: Call) => ({
  list: (before?: number) => call('listNotifications', { input: { before } }),
  after: (after: number, wait: number, signal?: AbortSignal) =>
    call('awaitNotifications', { input: { after, wait } }, { signal, timeout: wait * SECOND + REPLY_TIMEOUT }),
  markRead: (from: number, to: number) => call('markNotificationsRead', { input: { from, to } }),
});
