import type { RecallReason } from '@kinkeli/core';
import type { Recall } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { francs, identifier, instant } from '../../database/columns';
import type { RecallRefusal } from '../../gateways/messages/recalls';
import { accounts } from './accounts';
import { users } from './identity';

/** How a recall stands with the network. The bank's message is the recall if its customer paid, and else the refusal. */
export interface RecallExchange {
  /** This bank's member code, and the other institution's. */
  memberCode: string;
  participant: string;
  /** Of every message about it, sent or received, so that a repeat or a reply finds it. */
  messageIds: string[];
  /** The received recall that a refusal is to name. */
  inReplyTo?: string;
  /** The network is not known to have taken the bank's message. */
  unsent: boolean;
  /** The bank's messages that the network took, and then reported as failed. */
  failedIds: string[];
}

/** Payer and payee are each a customer or someone outside. A change takes the locks of those who are customers. */
export const recalls = pgTable(
  'recalls',
  {
    id: uuid().primaryKey(),
    endToEndId: identifier().notNull(),
    /** Counts the payment's recalls from 1. */
    number: integer().notNull(),
    reason: text().$type<RecallReason>(),
    status: text().$type<Recall['status']>().notNull(),
    payerUserId: uuid().references(() => users.id),
    payeeUserId: uuid().references(() => users.id),
    payeeAccountId: uuid().references(() => accounts.id),
    /** The fingerprint of an outside payer's account. */
    payerKey: text(),
    /** How much of the payment had come back when it was made. Any more answers it. */
    returnedBefore: francs().notNull(),
    refusal: text().$type<RecallRefusal>(),
    /** The bank refused it on arrival, and the payee is never told of it. */
    unseen: boolean().notNull(),
    /** Null inside the bank. */
    exchange: jsonb().$type<RecallExchange>(),
    createdAt: instant().notNull(),
    lapsedAt: instant(),
    refusedAt: instant(),
    /** When the worker is to send its message, or to let it lapse. */
    dueAt: instant(),
  },
  (table) => [
    unique('recalls_in_order').on(table.endToEndId, table.number),
    check('recalls_never_stranded', sql`${table.status} <> 'open' or ${table.dueAt} is not null`),
    index('recalls_awaited')
      .on(table.payeeUserId)
      .where(sql`${table.status} in ('open', 'unanswered')`),
    index('recalls_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    index('recalls_for_fraud')
      .on(table.createdAt)
      .where(sql`${table.reason} = 'fraud'`),
  ],
);

/** `awaitsAnswer`, in SQL. */
export const recallAwaitsAnswer = sql`${recalls.status} in ('open', 'unanswered')`;

export type RecallRow = typeof recalls.$inferSelect;
