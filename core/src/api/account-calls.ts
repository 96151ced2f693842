import { z } from 'zod';
import { done, listOf, type Calls } from './call';
import { account, alias, bank, beneficiary, limits, notification, scheduledPayment, transfer, user } from './entities';
import { id, instant, sequence, wait } from './values';

export const overview = z.object({
  user,
  bank,
  accounts: z.array(account),
  aliases: z.array(alias),
  aliasOffer: z
    .object({ value: z.string(), expiresAt: instant })
    .nullable()
    .describe('The number that this device proved at a first sign-in, while `acceptAliasOffer` can add it.'),
  limits,
  transfers: z.array(transfer).describe("Each account's last ten, and every one still pending, newest first."),
  recalled: z.array(transfer).describe('Payments received whose recall awaits an answer, however old.'),
  beneficiaries: z.array(beneficiary),
  openRequests: z.int().describe('Received requests that await an answer.'),
  pausedSchedules: z.int().describe('Schedules that are `pausedForSafety`.'),
  failedSchedules: z.array(scheduledPayment).describe('Schedules that a failed run has stopped.'),
  unread: z.int(),
  sequence: sequence.describe('The latest notification that this overview reflects.'),
  serverTime: instant,
});
export type Overview = z.infer<typeof overview>;

const sequenceInQuery = z.coerce.number().pipe(sequence);

export const accountCalls = {
  getOverview: { summary: 'All that Home shows, in one round trip and from one snapshot.', output: overview },
  listAccounts: { summary: 'The accounts, the default one first.', output: listOf(account) },

  listNotifications: {
    summary: 'Notifications, newest first, 30 a page.',
    input: z.object({ before: sequenceInQuery.optional() }),
    output: listOf(notification).extend({ unread: z.int(), more: z.boolean() }),
  },
  awaitNotifications: {
    summary: 'Up to 30 notifications after a sequence number, oldest first. Waits while there is none.',
    input: z.object({
      after: sequenceInQuery,
      wait: wait.optional(),
      watchAccounts: z
        .stringbool()
        .optional()
        .describe('Also answer when an account changes with no notification, as for a withdrawal.'),
    }),
    output: listOf(notification).extend({
      unread: z.int(),
      accountsVersion: z
        .int()
        .optional()
        .describe("With `watchAccounts` and no item, the sum of the accounts' `version`."),
    }),
  },
  markNotificationsRead: {
    summary: 'Mark a range of sequence numbers as read, both ends included.',
    input: z.object({
      from: sequence,
      to: sequence,
      transferId: id.optional().describe("Marks only the notification of this outgoing transfer's outcome."),
    }),
    output: z.object({ unread: z.int() }),
  },
  setSmsAlerts: {
    summary: 'Whether news that no app has taken goes by SMS. Security notices always do.',
    input: z.object({ smsAlerts: z.boolean() }),
    output: done,
  },
} satisfies Calls;
