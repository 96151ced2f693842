import type { DeclineReason } from '@kinkeli/core';
import type { Input } from '@kinkeli/core/api';
import type { Call } from '../http';

export const requestsApi = (call: Call) => ({
  create: (key: string, input: Input<'createRequest'>) => call('createRequest', { key, input }),
  list: (input: Input<'listRequests'>) => call('listRequests', { input }),
  read: (id: string) => call('getRequest', { id }),
  accept: (id: string, fromAccountId: string) => call('acceptRequest', { id, input: { fromAccountId } }),
  decline: (id: string, reason?: DeclineReason) => call('declineRequest', { id, input: { reason } }),
  cancel: (id: string) => call('cancelRequest', { id }),
  identifyPayment: (id: string, input: Input<'identifyPayment'>) => call('identifyPayment', { id, input }),
  block: (id: string) => call('blockRequester', { id }),
  blocked: () => call('listBlockedRequesters', {}),
  unblock: (id: string) => call('unblockRequester', { id }),
});
