import { z } from 'zod';
import { REQUEST_EXPIRY_DAYS } from '../limits';
import { DECLINE_REASONS, DEFAULT_DECLINE_REASON } from '../requests';
import { RECALL_REASONS } from '../returns';
import { done, listOf, pageOf, type Calls } from './call';
import {
  account,
  institution,
  limits,
  lookup,
  paymentRequest,
  quote,
  scheduledPayment,
  timing,
  transfer,
} from './entities';
import {
  authorisation,
  bytes32,
  country,
  cursor,
  day,
  francs,
  id,
  instant,
  position,
  proof,
  refusal,
  text,
  wait,
} from './values';

const byAlias = z.object({ by: z.literal('alias'), alias: text(300), country: country.optional() });
const byContact = z.object({ by: z.literal('contact'), hash: bytes32 });
const reason = text(1000).optional();

/** A transfer with the balances and limits as they stood when it was read. */
const transferState = z.object({ transfer, account, limits });
export type TransferState = z.infer<typeof transferState>;

const blockedRequester = z.object({ id, name: z.string(), institution: z.string(), createdAt: instant });
export type BlockedRequester = z.infer<typeof blockedRequester>;

const editOutlook = z.object({
  willRun: z.boolean().describe('False if the schedule would stay paused or failed.'),
  thenThisTime: day.nullable().describe('The run after `date`, with `thisTimeOnly`.'),
  thenForGood: day.nullable().describe('The run after `date`, without it.'),
});

export const paymentCalls = {
  listInstitutions: { summary: 'The other institutions that can be paid now, by name.', output: listOf(institution) },
  lookUp: {
    summary: 'Find a payee. A lookup serves one transfer.',
    input: z.discriminatedUnion('by', [
      byAlias,
      byContact,
      z.object({ by: z.literal('iban'), iban: text(100) }),
      z.object({ by: z.literal('qr'), raw: text(2000) }),
      z.object({ by: z.literal('beneficiary'), id }),
      z.object({ by: z.literal('account'), institution: text(20).describe('A member code.'), number: text(100) }),
      z.object({ by: z.literal('transfer'), id: id.describe('An outgoing payment, whose payee is to be paid again.') }),
    ]),
    output: lookup,
  },
  removeBeneficiary: { summary: 'Remove a beneficiary.', output: done },
  createQuote: {
    summary: 'Fix account, payee, amount and fee for five minutes.',
    input: z.object({ lookupId: id, fromAccountId: id, amount: francs, reason, schedule: timing.optional() }),
    output: quote,
  },
  submitTransfer: {
    summary: 'Pay a quote. Answers once the transfer, or its refusal, is committed.',
    input: z.object({ quoteId: id, proof, position: position.optional() }),
    output: transferState,
  },
  findOutcome: {
    summary: 'Say what became of a submit. A key never seen is closed, so that `not_sent` is final.',
    output: z.discriminatedUnion('outcome', [
      transferState.extend({ outcome: z.literal('sent') }),
      z.object({ outcome: z.literal('refused'), refusal }),
      z.object({ outcome: z.literal('not_sent') }),
    ]),
  },
  getTransfer: {
    summary: 'Read a transfer, waiting for its outcome if asked to.',
    input: z.object({ wait: wait.optional() }),
    output: transferState,
  },
  listTransfers: {
    summary: "An account's transfers, newest first, 30 a page. `from` and `to` are local days, both included.",
    input: z.object({
      cursor: cursor.optional(),
      direction: transfer.shape.direction.optional(),
      status: z
        .enum(['pending', 'settled', 'rejected', 'failed'])
        .optional()
        .describe('`pending` includes `initiated`.'),
      from: day.optional(),
      to: day.optional(),
      search: text(100).optional(),
    }),
    output: pageOf(transfer),
  },

  quoteReturn: {
    summary:
      'Quote the return of a payment received: whole, free, and to the account that paid. Submit it like any quote.',
    output: quote,
  },
  recallTransfer: {
    summary: 'Ask for a settled payment back. The payee decides, and nothing is held meanwhile.',
    input: z.object({ reason: z.enum(RECALL_REASONS) }),
    output: transferState,
  },
  refuseRecall: { summary: 'Keep a payment that its payer has asked back. It can be repeated.', output: transferState },

  createRequest: {
    summary: 'Ask someone for money.',
    input: z.object({
      payer: z.discriminatedUnion('by', [byAlias, byContact]),
      toAccountId: id,
      amount: francs,
      reason,
      expiresInDays: z.int().min(REQUEST_EXPIRY_DAYS.minimum).max(REQUEST_EXPIRY_DAYS.maximum).optional(),
    }),
    output: paymentRequest,
  },
  listRequests: {
    summary: 'Sent or received requests, newest first, 30 a page.',
    input: z.object({ direction: paymentRequest.shape.direction, cursor: cursor.optional() }),
    output: pageOf(paymentRequest),
  },
  getRequest: { summary: 'Read a request.', output: paymentRequest },
  acceptRequest: {
    summary: 'Quote the payment. Submitting that quote pays the request. One with cash back needs a `position` then.',
    input: z.object({ fromAccountId: id }),
    output: quote,
  },
  declineRequest: {
    summary: `Decline a received request. With no reason given, it is \`${DEFAULT_DECLINE_REASON}\`.`,
    input: z.object({ reason: z.enum(DECLINE_REASONS).optional() }).optional(),
    output: paymentRequest,
  },
  cancelRequest: { summary: 'Cancel a sent request.', output: paymentRequest },
  identifyPayment: {
    summary: "Say whether a sent request's `possiblePayment` paid it. If not, its code returns to the share page.",
    input: z.object({ transferId: id, paid: z.boolean() }),
    output: paymentRequest,
  },
  blockRequester: {
    summary: 'Decline every open request from the sender of a received one, and refuse their later ones.',
    output: paymentRequest,
  },
  listBlockedRequesters: { summary: 'Blocked requesters, the latest first.', output: listOf(blockedRequester) },
  unblockRequester: { summary: 'Take requests from a blocked requester again.', output: done },

  createSchedule: {
    summary: 'Schedule a quote that was made with a date.',
    input: z.object({ quoteId: id, proof }),
    output: scheduledPayment,
  },
  listSchedules: { summary: 'Scheduled payments, the next to run first.', output: listOf(scheduledPayment) },
  getScheduleFee: {
    summary: 'The fee that a schedule would have with another amount and, given a date, when it would run.',
    input: z.object({ amount: z.coerce.number().int(), date: day.optional() }),
    output: z.object({ fee: francs, outlook: editOutlook.optional() }),
  },
  editSchedule: {
    summary:
      'Change amount and date. A new date restarts a failed schedule, or a paused one that has no date left. Nothing else does.',
    input: z.object({
      amount: francs,
      fee: francs,
      date: day,
      thisTimeOnly: z
        .boolean()
        .optional()
        .describe('The series returns to its own days after `date`. The proof covers it.'),
      seenWillRun: z
        .boolean()
        .optional()
        .describe('The `willRun` that the user saw. The edit is refused if it no longer holds.'),
      seenNextRunAt: day
        .optional()
        .describe('The `nextRunAt` that the user saw. The edit is refused if it has moved since.'),
      authorisation,
    }),
    output: scheduledPayment,
  },
  pauseSchedule: { summary: 'Pause a schedule.', output: scheduledPayment },
  resumeSchedule: {
    summary: 'Resume a paused or failed schedule from its next date.',
    input: z.object({ authorisation }),
    output: scheduledPayment,
  },
  deleteSchedule: { summary: 'Delete a schedule.', output: done },
} satisfies Calls;
