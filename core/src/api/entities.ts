import { z } from 'zod';
import { TRANSFER_ERRORS } from '../errors';
import { DECLINE_REASONS } from '../requests';
import { RECALL_REASONS } from '../returns';
import { country, day, errorCode, francs, id, instant, language, repeat, sequence } from './values';

export const bank = z
  .object({ name: z.string(), supportPhone: z.string(), supportEmail: z.string() })
  .meta({ id: 'Bank' });

export const user = z
  .object({
    id,
    customerNo: z.string().describe('Masked: only its last characters show.'),
    name: z.string(),
    country,
    phone: z.string(),
    email: z.string().nullable(),
    language,
    recordIncomplete: z.boolean().describe("The bank's record lacks a fact that the network demands."),
    smsAlerts: z.boolean(),
    biometricsEnabled: z.boolean().describe('On the device that asks.'),
    createdAt: instant,
  })
  .meta({ id: 'User' });

export const device = z
  .object({
    id,
    userId: id,
    platform: z.enum(['ios', 'android']),
    model: z.string(),
    lastSeenAt: instant,
    revoked: z.boolean(),
    current: z.boolean(),
  })
  .meta({ id: 'Device' });

export const account = z
  .object({
    id,
    userId: id,
    label: z.string().describe('Empty when the bank gave none: the app then names it by its type.'),
    iban: z.string(),
    type: z.enum(['current', 'savings', 'wallet']),
    status: z
      .enum(['open', 'frozen', 'closed'])
      .describe('A frozen account receives and cannot pay. A closed one does neither, and keeps its history.'),
    currency: z.literal('XOF'),
    balance: francs,
    availableBalance: francs.describe('The balance less what pending transfers hold.'),
    updatedAt: instant.describe('When either balance last changed.'),
    version: z
      .int()
      .describe(
        'Grows with each change of a balance or of the status, so that a late reply can be told from a new one.',
      ),
    isDefault: z.boolean(),
    country,
    paymentAddress: z.string().nullable().describe('Null until the network has given one.'),
    addressRefused: z.boolean().describe('The network has refused it an address, and only the bank can change that.'),
  })
  .meta({ id: 'Account' });

export const limits = z
  .object({
    minimum: francs,
    perTransfer: francs,
    daily: francs,
    day: day.describe("The customer's calendar day that `usedToday` counts."),
    usedToday: francs,
    recoveryLeft: francs.nullable(),
    recoveryEndsAt: instant.nullable(),
  })
  .meta({ id: 'Limits' });

export const alias = z
  .object({
    id,
    userId: id,
    accountId: id,
    type: z.enum(['phone', 'email', 'custom']),
    value: z.string(),
    status: z.enum(['pending', 'active', 'removed']),
    registering: z
      .boolean()
      .describe('Pending with its code verified: the network has yet to answer, or a claim to end.'),
    claim: z
      .object({
        stage: z
          .enum(['requested', 'made', 'received', 'suspended'])
          .describe(
            "The customer's own claim is `requested` until the network takes it, and then `made`. One on their number is `received`, and `suspended` once the number has stopped receiving.",
          ),
        stopsAt: instant.describe('When the number stops receiving, unless its holder keeps it.'),
        endsAt: instant.describe('When it passes to the claimant. While `requested`, when the bank stops asking.'),
      })
      .nullable(),
    createdAt: instant,
  })
  .meta({ id: 'Alias' });

export const beneficiary = z
  .object({ id, userId: id, name: z.string(), aliasOrIban: z.string(), institution: z.string(), lastUsedAt: instant })
  .meta({ id: 'Beneficiary' });

const recallSteps = z.object({
  reason: z.enum(RECALL_REASONS).nullable().describe('Null if another institution gave none of these.'),
  askedAt: instant,
  lapsedAt: instant.nullable().describe('When it had gone ten days without an answer.'),
  refusedAt: instant.nullable(),
});

export const recall = recallSteps
  .extend({
    status: z.enum(['open', 'refused', 'returned', 'unanswered']),
    earlier: z.array(recallSteps).describe("The payment's earlier recalls, oldest first."),
  })
  .meta({ id: 'Recall', description: "The payer's latest request to have a payment back. It holds no money." });

export const transfer = z
  .object({
    id,
    fromAccountId: id.describe("The customer's own account, in either direction."),
    direction: z.enum(['out', 'in']),
    kind: z
      .enum(['payment', 'return', 'correction', 'posting'])
      .describe("A posting is the bank's own debit or credit, and has its label as `counterpartyName`."),
    originalId: id.nullable().describe('For a return or a correction, the transfer that it is about.'),
    correctionId: id
      .nullable()
      .describe(
        'The correction that has overturned `status`: a settled transfer did not go through after all, or the reverse.',
      ),
    counterpartyName: z.string(),
    counterpartyId: z.string().describe('The alias or IBAN that the customer gave, else a masked account number.'),
    institution: z.string(),
    amount: francs,
    fee: francs,
    reason: z.string().nullable(),
    method: z.enum(['alias', 'iban', 'qr', 'request', 'scheduled']),
    status: z.enum(['initiated', 'pending', 'settled', 'rejected', 'failed']),
    reference: z.string(),
    networkRef: z.string().nullable().describe('The reference, when the transfer went over the network.'),
    errorCode: z.enum(TRANSFER_ERRORS).nullable(),
    createdAt: instant,
    settledAt: instant.nullable(),
    betweenOwnAccounts: z.literal(true).optional(),
    recall: recall.optional(),
    returns: z
      .array(z.object({ id, amount: francs, settledAt: instant.nullable() }))
      .optional()
      .describe("A payment's returns that have settled or are pending, oldest first. Each is a transfer of its own."),
  })
  .meta({ id: 'Transfer' });

export const payee = z
  .object({
    name: z.string(),
    institution: z.string(),
    country,
    aliasOrIban: z.string().optional().describe('The alias, IBAN or number that the customer gave, else a masked one.'),
  })
  .meta({ id: 'Payee' });

export const institution = z
  .object({
    code: z.string().describe('Its member code on the network. The third character is `E` for an issuer of wallets.'),
    name: z.string(),
    country,
  })
  .meta({ id: 'Institution' });

export const lookup = z
  .object({
    id,
    payee,
    method: transfer.shape.method,
    lockedAmount: francs.nullable().describe('The amount that a code or a request fixes.'),
    schedulable: z.boolean(),
    formerHolder: z
      .string()
      .nullable()
      .describe(
        "The name of the beneficiary or of the earlier transfer's payee, when someone else now holds the alias.",
      ),
  })
  .meta({ id: 'Lookup' });

export const timing = z.object({ date: day, repeat });

export const requestDetails = z
  .object({
    kind: z.enum(['person', 'bill', 'shop']),
    documentNumber: z.string().nullable().describe('Of the invoice, contract or order that it is for.'),
    purchase: francs.nullable().describe('The part of the amount that is for goods.'),
    cashBack: francs.nullable().describe('The part of the amount that the shop hands over in cash.'),
    cashBackFee: francs
      .nullable()
      .describe('As the shop states it. It is not part of the amount, nor debited with it.'),
    plainOrder: z
      .boolean()
      .describe(
        'It can now be paid only as a plain order, as it is with no `position`. A bill or a shop may then still show it as unpaid.',
      ),
  })
  .meta({ id: 'RequestDetails', description: 'Given for a request that came from another institution.' });

export const quote = z
  .object({
    id,
    lookupId: id,
    fromAccountId: id,
    payee,
    amount: francs,
    fee: francs,
    reason: z.string().nullable(),
    balanceAfter: francs.describe('The available balance less amount and fee.'),
    schedule: timing.nullable(),
    warnings: z.array(
      z.enum(['first_payment', 'possible_duplicate', 'duplicate_schedule', 'unusual_amount', 'insufficient_funds']),
    ),
    request: requestDetails.optional(),
    returnOf: id.optional().describe('For a return, the payment that goes back.'),
    recalledTransferId: id
      .optional()
      .describe('A payment of this amount that this payee has asked back. Returning it as well would pay them twice.'),
    expiresAt: instant,
  })
  .meta({ id: 'Quote' });

export const paymentRequest = z
  .object({
    id,
    direction: z.enum(['sent', 'received']),
    requesterId: id.nullable().describe('Given to the requester only, like `toAccountId`.'),
    toAccountId: id.nullable(),
    payerUserId: id.nullable().describe('Given to the payer only.'),
    payerAlias: z.string(),
    counterpartyName: z.string().nullable().describe('Null when the network does not know the payer.'),
    institution: z.string().nullable(),
    amount: francs,
    reason: z.string().nullable(),
    details: requestDetails.optional(),
    status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
    beingPaid: z.boolean().describe('A transfer for it is in flight: it cannot be answered, cancelled or expire.'),
    declineReason: z.enum(DECLINE_REASONS).optional().describe('Why the payer declined, if they said.'),
    possiblePayment: z
      .object({ transferId: id, payerName: z.string(), receivedAt: instant })
      .optional()
      .describe(
        'A credit of the exact amount from someone else. The share page shows no code until the requester has answered `identifyPayment`.',
      ),
    shareUrl: z.string().nullable().describe('Set while it is pending, if the network cannot take it to the payer.'),
    expiresAt: instant,
    transferId: id.nullable(),
    createdAt: instant,
  })
  .meta({ id: 'PaymentRequest' });

export const scheduledPayment = z
  .object({
    id,
    fromAccountId: id,
    beneficiaryId: id,
    payee,
    amount: francs,
    amountLocked: z.boolean().describe('The amount came from a QR code, and cannot be edited.'),
    fee: francs.describe('The fee that was confirmed. No run costs more.'),
    reason: z.string().nullable(),
    nextRunAt: day.describe('For a failed or completed schedule, the date of its last run.'),
    resumesOn: day.nullable().describe('The date that Resume would give. Null if only a new date can restart it.'),
    repeat,
    status: z.enum(['active', 'paused', 'completed', 'failed']),
    delayed: z.boolean().describe("Today's run could not be made yet, and is tried until the day ends."),
    pausedForSafety: z
      .boolean()
      .describe('The bank paused it, since a thief may have set it. Resuming, editing or pausing it clears this.'),
    errorCode: errorCode.nullable(),
    lastTransferId: id.nullable(),
  })
  .meta({ id: 'ScheduledPayment' });

export const notification = z
  .object({
    id: z.string(),
    sequence: sequence.describe(
      "Counts the customer's notifications from 1. Those that the app's version cannot read are left out.",
    ),
    userId: id,
    type: z.enum([
      'transfer_in',
      'transfer_out',
      'request_received',
      'request_accepted',
      'request_declined',
      'request_cancelled',
      'request_maybe_paid',
      'recall_sent',
      'recall_received',
      'recall_refused',
      'recall_unanswered',
      'scheduled_run',
      'security',
    ]),
    payloadId: id.describe(
      'The transfer, request or schedule; for `security`, the device, alias, account, transfer or schedule.',
    ),
    event: z
      .enum([
        'settled',
        'rejected',
        'failed',
        'returned',
        'corrected',
        'posted',
        'new_device',
        'device_revoked',
        'pin_changed',
        'pin_reset',
        'alias_added',
        'alias_refused',
        'alias_removed',
        'unusual_sign_in',
        'unusual_transfer',
        'record_incomplete',
        'address_changed',
        'alias_moved',
        'alias_off_record',
        'alias_claimed',
        'alias_suspended',
        'alias_kept',
        'alias_lost',
        'claim_refused',
        'delayed',
        'schedule_created',
        'schedule_changed',
        'schedules_paused',
      ])
      .nullable()
      .describe(
        'How a transfer or a run ended, or the security event. On `request_declined`, `failed` means that the network could not take the request to the payer: it is still pending, and has a share link.',
      ),
    name: z.string().nullable().describe('The counterparty, device model, alias or masked IBAN.'),
    amount: francs.nullable(),
    accountId: id.nullable(),
    transferId: id.nullable().describe('For `scheduled_run`, the transfer that the run made.'),
    read: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'Notification' });

export const challenge = z
  .object({ id, sentTo: z.string().describe('The contact, masked unless the user typed it.'), resendAfter: z.int() })
  .meta({ id: 'Challenge' });

export type Bank = z.infer<typeof bank>;
export type User = z.infer<typeof user>;
export type Device = z.infer<typeof device>;
export type Account = z.infer<typeof account>;
export type Limits = z.infer<typeof limits>;
export type Alias = z.infer<typeof alias>;
export type Beneficiary = z.infer<typeof beneficiary>;
export type Transfer = z.infer<typeof transfer>;
export type Recall = z.infer<typeof recall>;
export type Payee = z.infer<typeof payee>;
export type Institution = z.infer<typeof institution>;
export type Lookup = z.infer<typeof lookup>;
export type Timing = z.infer<typeof timing>;
export type Quote = z.infer<typeof quote>;
export type RequestDetails = z.infer<typeof requestDetails>;
export type PaymentRequest = z.infer<typeof paymentRequest>;
export type ScheduledPayment = z.infer<typeof scheduledPayment>;
export type Notification = z.infer<typeof notification>;
export type Challenge = z.infer<typeof challenge>;

/** All that a push carries. The app reads the rest from the API. */
export type PushMessage = Pick<Notification, 'type' | 'payloadId'>;
