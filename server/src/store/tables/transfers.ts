import { TRANSFER_ERRORS } from '@kinkeli/core';
import { entities, type Quote, type Timing, type Transfer } from '@kinkeli/core/api';
import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  json,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { francs, identifier, instant, valuesOf } from '../../database/columns';
import type { ChannelDetails, ForeignParty, Inbound } from '../../gateways/network';
import { accounts } from './accounts';
import { users } from './identity';
import type { KnownPayee, Recipient, Terms } from './recipients';

const { shape } = entities.transfer;
export const transferDirection = pgEnum('transfer_direction', valuesOf(shape.direction));
export const transferKind = pgEnum('transfer_kind', valuesOf(shape.kind));
export const transferMethod = pgEnum('transfer_method', valuesOf(shape.method));
export const transferStatus = pgEnum('transfer_status', valuesOf(shape.status));
export const transferError = pgEnum('transfer_error', TRANSFER_ERRORS);
export const settlementStatus = pgEnum('settlement_status', ['pending', 'settled', 'rejected']);

/** A payment with everything fixed: what a quote holds, and what the ledger is asked to pay. */
export interface Order {
  userId: string;
  accountId: string;
  recipient: Recipient;
  terms: Terms;
  amount: number;
  fee: number;
  reason: string | null;
}

export const quotes = pgTable(
  'quotes',
  {
    id: uuid().primaryKey(),
    lookupId: uuid().notNull(),
    order: json().$type<Order>().notNull(),
    schedule: jsonb().$type<Timing>(),
    warnings: jsonb().$type<Quote['warnings']>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('quotes_expiry').on(table.expiresAt)],
);

/** Stands for a payer and a payee in an index, at a fifth of their size. Pairs may share one, so compare them too. */
export const pairHash = (userId: SQLWrapper, payeeKey: SQLWrapper) =>
  sql`left(md5(${userId}::text || (${payeeKey} collate "C")), 7)`;

/** Each character of a text and each two in a row, which trigrams cannot find: "ab" is split from "a a ab b b". */
export const shortWordsOf = (text: SQLWrapper) =>
  sql`string_to_array(regexp_replace(${text}, '.', '\\& \\& \\&', 'g'), ' ')`;

/** A row of an account's history. A transfer inside the bank makes two, with one end-to-end id. */
export const transfers = pgTable(
  'transfers',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    direction: transferDirection().notNull(),
    kind: transferKind().notNull(),
    method: transferMethod().notNull(),
    status: transferStatus().notNull(),
    errorCode: transferError(),
    endToEndId: identifier().notNull(),
    overNetwork: boolean().notNull(),
    amount: francs().notNull(),
    fee: francs().notNull(),
    reason: text(),
    counterpartyName: text().notNull(),
    counterpartyId: text().notNull(),
    institution: text().notNull(),
    searchName: text().notNull(),
    /** False for an account's first rows, which are few enough to search without an index. */
    searchIndexed: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    settledAt: instant(),
    /** For a return or a correction, the row that it is about. */
    originalId: uuid(),
    /** The correction that has overturned its status. */
    correctionId: uuid(),
    /** A copy of a payment's recalls and returns, so that History is read with no join. `updateStory` writes it. */
    story: jsonb().$type<Pick<Transfer, 'recall' | 'returns'>>(),
    betweenOwnAccounts: boolean().$type<true>(),

    // The rest is for outgoing transfers.
    payeeKey: identifier(),
    /** The day that it counts against, and the limit then in force. */
    limitDay: date(),
    dailyLimit: francs(),
    /** Cleared if it does not settle, so that the code can be paid again. */
    saleKey: text(),
    requestId: uuid(),
    scheduleId: uuid(),
    /** A scheduled run's try that never left, after which the run went on waiting. History leaves it out. */
    superseded: boolean().notNull().default(false),
    /** The channel and payee needed to send and settle it. Cleared once it is final. */
    routing: json().$type<ChannelDetails & { party: ForeignParty; known: KnownPayee }>(),
    /** When the worker is to send it or, unless it is a return, to ask about it. */
    dueAt: instant(),

    // For the operator, of transfers sent over the network. Database format 1 kept none of these.
    /** An IBAN or a wallet's number. It is in `routing` until the transfer is final. */
    payeeAccount: text(),
    /** The member code of the payee's institution, which a recall must name. */
    payeeParticipant: text(),
    sentAt: instant(),
    /** When it was rejected or failed. */
    releasedAt: instant(),
    /** The network's own code for a rejection. */
    reasonCode: text(),
  },
  (table) => [
    check('transfers_amounts', sql`${table.amount} > 0 and ${table.fee} >= 0`),
    check('transfers_settled_at', sql`(${table.status} = 'settled') = (${table.settledAt} is not null)`),
    check(
      'transfers_never_stranded',
      sql`(${table.status} in ('initiated', 'pending')) = (${table.dueAt} is not null)`,
    ),
    // Nulls never collide, so each return and correction of a transfer can have a row, and this index still finds them all.
    uniqueIndex('transfers_one_payment').on(
      table.endToEndId,
      sql`(case when ${table.kind} = 'payment' then ${table.direction} end)`,
    ),
    uniqueIndex('transfers_one_per_sale')
      .on(table.saleKey)
      .where(sql`${table.saleKey} is not null`),
    uniqueIndex('transfers_one_per_run')
      .on(table.scheduleId, table.limitDay)
      .where(sql`${table.scheduleId} is not null`),
    index('transfers_history').on(table.accountId, table.direction, table.searchIndexed, table.createdAt),
    index('transfers_unsettled')
      .on(table.accountId, table.status, table.createdAt, table.id)
      .where(sql`${table.status} <> 'settled'`),
    index('transfers_to_payee')
      .on(pairHash(table.userId, table.payeeKey), table.createdAt)
      .where(sql`${table.payeeKey} is not null`),
    index('transfers_search')
      .using('gin', table.accountId, table.searchName.op('gin_trgm_ops'), shortWordsOf(table.searchName))
      .with({ gin_pending_list_limit: 1024 })
      .where(sql`${table.searchIndexed}`),
    index('transfers_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);

/** `hasSettled`, in SQL. */
export const transferHasSettled = sql`(${transfers.status} = 'settled') = (${transfers.correctionId} is null)`;

/** A transfer from another institution. It enters an account's history only when the network says that it settled. */
export const incomingTransfers = pgTable(
  'incoming_transfers',
  {
    /** The end-to-end id. */
    id: identifier().primaryKey(),
    message: jsonb().$type<Inbound<'transferReceived'>>().notNull(),
    userId: uuid().references(() => users.id),
    accountId: uuid().references(() => accounts.id),
    /** The name of the payer's institution. */
    institution: text(),
    /** The request that it names, and has locked. */
    requestId: uuid(),
    /** This bank's answer. A repeated message gets the same one. */
    refusal: text({ enum: ['no_account', 'account_closed', 'request_closed'] }),
    /** Later messages that had this end-to-end id and other content. A final status of one of them ends nothing. */
    refusedIds: jsonb().$type<string[]>(),
    status: settlementStatus().notNull(),
    createdAt: instant().notNull(),
    dueAt: instant(),
    /** When and why the network rejected one that the bank had accepted. */
    rejectedAt: instant(),
    reasonCode: text(),
  },
  (table) => [
    check('incoming_transfers_never_stranded', sql`(${table.status} = 'pending') = (${table.dueAt} is not null)`),
    index('incoming_transfers_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);

/** All or part of a transfer's money, on its way back. It settles like a transfer, under that transfer's end-to-end id. */
export const returns = pgTable(
  'returns',
  {
    /** Its message's id. */
    id: identifier().primaryKey(),
    /** False if `id` is made up: database format 1 kept no message id, and a restore may lose one. */
    idKnown: boolean().notNull(),
    direction: transferDirection().notNull(),
    endToEndId: identifier().notNull(),
    amount: francs().notNull(),
    reasonCode: text(),
    /** This bank's answer. Refused or not, a return is pending until the network or the operator ends it. */
    refusal: text({ enum: ['no_account', 'too_much'] }),
    status: settlementStatus().notNull(),
    /** The bank sent it and holds it as rejected, and the network has since called it settled. */
    inDoubt: boolean().notNull().default(false),
    /** Its row in the account's history. */
    transferId: uuid().references(() => transfers.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('returns_amount', sql`${table.amount} > 0`),
    index('returns_of_transfer').on(table.endToEndId),
    index('returns_pending')
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type FinalStatus = Inbound<'transferEnded'>;

/** Final statuses that cannot be applied yet: one before its transfer or return, or a return's before its transfer's. */
export const earlyCallbacks = pgTable(
  'early_callbacks',
  {
    id: uuid().primaryKey(),
    endToEndId: identifier().notNull(),
    message: jsonb().$type<FinalStatus>().notNull(),
    /** It needs nobody, and is kept only in case the message that it names turns out to be a return. */
    endedTransfer: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [unique('early_callbacks_once').on(table.endToEndId, table.message)],
);

/** A message of the network's that disagrees with the bank's records. No money moves until an operator decides. */
export const contradictions = pgTable(
  'contradictions',
  {
    id: uuid().primaryKey(),
    endToEndId: identifier().notNull(),
    recorded: text().notNull(),
    claimed: text().notNull(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
    reason: text(),
  },
  (table) => [
    unique('contradictions_once').on(table.endToEndId, table.recorded, table.claimed),
    index('contradictions_open')
      .on(table.createdAt)
      .where(sql`${table.resolvedAt} is null`),
  ],
);

export type QuoteRow = typeof quotes.$inferSelect;
export type TransferRow = typeof transfers.$inferSelect;
export type IncomingTransferRow = typeof incomingTransfers.$inferSelect;
export type ReturnRow = typeof returns.$inferSelect;
