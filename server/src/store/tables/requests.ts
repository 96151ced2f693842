import { entities, type PaymentRequest } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { francs, instant, valuesOf } from '../../database/columns';
import type { PaidRequest, RequestChannel } from '../../gateways/messages/orders';
import type { RefusalReason } from '../../gateways/messages/requests';
import type { ForeignParty } from '../../gateways/network';
import { accounts } from './accounts';
import { users } from './identity';
import type { Handle } from './recipients';
import { transfers } from './transfers';

export const requestStatus = pgEnum('request_status', valuesOf(entities.paymentRequest.shape.status));

/** What is kept for good of a request that came from the network. */
export interface Received {
  channel: RequestChannel;
  request: PaidRequest;
  /** The member code of this bank's that it was sent to. */
  memberCode: string;
  /** Fingerprints of the account that it asks to be paid into. */
  accountKeys: string[];
  /** A fingerprint of the requester, if the network gave their identity document. */
  holderKey?: string;
}

export type PossiblePayment = NonNullable<PaymentRequest['possiblePayment']>;

/** The bank refused it on arrival, and the network has taken that. It stays until its expiry, so that a repeat is known. */
export const reachedNoCustomer = (table: Record<'requesterId' | 'payerUserId' | 'refusalDueAt', PgColumn>) =>
  sql`${table.requesterId} is null and ${table.payerUserId} is null and ${table.refusalDueAt} is null`;

/** Requester and payer are each a customer or someone outside. A change takes the locks of those who are customers. */
export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    endToEndId: text().unique('requests_once'),
    /** A transfer that pays the request carries this. */
    reference: text().notNull(),
    amount: francs().notNull(),
    reason: text(),
    status: requestStatus().notNull(),
    beingPaid: boolean().notNull(),
    refusalReason: text().$type<RefusalReason>(),
    /** The other party's institution, when that is not this bank. */
    institution: text(),

    requesterId: uuid().references(() => users.id),
    requesterName: text().notNull(),
    requesterHandle: jsonb().$type<Handle>().notNull(),
    toAccountId: uuid().references(() => accounts.id),
    creditId: uuid().references(() => transfers.id),

    payerUserId: uuid().references(() => users.id),
    payerName: text(),
    payerAlias: text().notNull(),
    payerKey: text(),
    debitId: uuid().references(() => transfers.id),

    /** Whether it reached the payer, as far as is known. If not, the requester is offered the link. */
    delivered: boolean(),
    shareToken: text().unique('requests_share_token'),
    /** Credits that may have paid it through its link, of which the requester is asked, oldest first. */
    possiblePayments: jsonb().$type<PossiblePayment[]>(),

    // The next five are set only for a request that came from the network.
    messageId: text(),
    /** Null too for one stored in database format 1, which kept too little to pay it under its own id. */
    received: json().$type<Received>(),
    /** The requester's identity, kept only while the request can be paid under its own end-to-end id. */
    requester: json().$type<ForeignParty>(),
    /** How many transfers have been made for it. */
    attempts: integer().notNull().default(0),
    /** When to tell the network of the refusal. */
    refusalDueAt: instant(),

    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('requests_amount', sql`${table.amount} > 0`),
    check('requests_locked_while_pending', sql`${table.status} = 'pending' or not ${table.beingPaid}`),
    index('requests_sent').on(table.requesterId, table.createdAt, table.id),
    index('requests_received').on(table.payerUserId, table.createdAt, table.id),
    index('requests_reference').on(table.reference),
    index('requests_open')
      .on(table.toAccountId)
      .where(sql`${table.status} = 'pending'`),
    index('requests_expiry')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'pending'`),
    index('requests_unseen').on(table.expiresAt).where(reachedNoCustomer(table)),
    index('requests_refusal_due')
      .on(table.refusalDueAt)
      .where(sql`${table.refusalDueAt} is not null`),
  ],
);

/** Those from whom a customer takes no requests. */
export const blockedRequesters = pgTable(
  'blocked_requesters',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** A requester who has any one of these is the same. */
    keys: jsonb().$type<string[]>().notNull(),
    name: text().notNull(),
    /** Null for a customer of this bank. */
    institution: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('blocked_requesters_user').on(table.userId)],
);

export type RequestRow = typeof requests.$inferSelect;
