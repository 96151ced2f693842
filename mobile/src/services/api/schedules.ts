import type { Quote } from '@kinkeli/core/api';
import type { Call } from '../http';
import type { Signer } from '../signer';

export interface ScheduleChange {
  amount: number;
  fee: number;
  date: string;
  thisTimeOnly: boolean;
  seenNextRunAt: string;
  seenWillRun?: boolean;
}

export const schedulesApi = (call: Call) => ({
  create: (key: string, quote: Quote, signer: Signer) =>
    call('createSchedule', { key, input: { quoteId: quote.id, proof: signer.prove({ type: 'pay', quote }, key) } }),
  list: () => call('listSchedules', {}),
  preview: (id: string, amount: number, date: string) => call('getScheduleFee', { id, input: { amount, date } }),
  edit: (id: string, change: ScheduleChange, signer: Signer) =>
    call('editSchedule', {
      id,
      input: { ...change, authorisation: signer.authorise({ type: 'editSchedule', id, ...change }) },
    }),
  pause: (id: string) => call('pauseSchedule', { id }),
  resume: (id: string, signer: Signer) =>
    call('resumeSchedule', { id, input: { authorisation: signer.authorise({ type: 'resumeSchedule', id }) } }),
  remove: (id: string) => call('deleteSchedule', { id }),
});
