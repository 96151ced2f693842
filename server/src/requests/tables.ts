import { entities } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { francs, instant, valuesOf } from '../database/columns';
import { users } from '../identity/tables';
import type { Handle } from '../recipients/recipient';
import { transfers } from '../transfers/tables';

export const requestStatus = pgEnum('request_status', valuesOf(entities.paymentRequest.shape.status));

/** Requester and payer are each a customer or someone outside. A change takes the locks of those who are customers. */
export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    endToEndId: text().unique('requests_once'),
    /** What a transfer carries to name it. */
    reference: text().notNull(),
    amount: francs().notNull(),
    reason: text(),
    status: requestStatus().notNull(),
    beingPaid: boolean().notNull(),
    /** The other side's, when that is not this bank. */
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
    /** For one from the network: its message's id, and when to tell the network that it was declined. */
    messageId: text(),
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
    index('requests_refusal_due')
      .on(table.refusalDueAt)
      .where(sql`${table.refusalDueAt} is not null`),
  ],
);

export type RequestRow = typeof requests.$inferSelect;
