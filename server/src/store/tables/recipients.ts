import type { ParsedAlias } from '@kinkeli/core';
import type { Payee, Transfer } from '@kinkeli/core/api';
import { index, json, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { identifier, instant } from '../../database/columns';
import type { Channel, ForeignParty, Inbound, PaidRequest } from '../../gateways/network';
import { users } from './identity';

/** What a payee is looked up by. */
export type Handle =
  | ParsedAlias
  | { type: 'iban'; value: string }
  /** `value` joins the other two, since several institutions may have an account of one number. */
  | { type: 'account'; value: string; participant: string; number: string };

/** What is kept of a payee beyond one payment. The bank may keep no copy of the network's directory. */
export interface KnownPayee {
  handle: Handle;
  /** The handle as the customer may see it: masked, unless they gave it themselves. */
  shownAs: string;
  payee: Payee;
  /** Fingerprints of the account and of the person who holds it. */
  accountKey: string;
  holderKey: string;
}

/** The answer to one lookup, good for one transfer. */
export interface Recipient {
  endToEndId: string;
  known: KnownPayee;
  route: { via: 'bank'; userId: string; accountId: string } | { via: 'network'; party: ForeignParty };
}

/** The conditions that follow from how the payee was chosen: typed, scanned or named by a request. */
export interface Terms {
  method: Transfer['method'];
  /** The channel that fits the method. At submit the transfer may fall back to a plain order. */
  channel: Channel;
  lockedAmount?: number;
  reference?: string;
  requestId?: string;
  /** Set for a request that came from the network. */
  request?: PaidRequest;
  /** For a return, the history row of the payment that goes back. */
  returnOf?: string;
  /** How many transfers that request, or how many returns that payment, had had when this one was quoted. */
  earlierAttempts?: number;
  /** The same for each attempt of one customer to pay one single-use code. */
  saleKey?: string;
}

export const lookups = pgTable(
  'lookups',
  {
    id: uuid().primaryKey(),
    /** No foreign key: checking one would make a whole batch of lookups wait for one locked customer. */
    userId: uuid().notNull(),
    recipient: json().$type<Recipient>().notNull(),
    terms: json().$type<Terms>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('lookups_expiry').on(table.expiresAt)],
);

/** Carries the network's answer to the process that waits for it. */
export const lookupAnswers = pgTable('lookup_answers', {
  endToEndId: text().primaryKey(),
  message: json().$type<Inbound<'lookupAnswered'>>().notNull(),
  expiresAt: instant().notNull(),
});

export const beneficiaries = pgTable(
  'beneficiaries',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    aliasOrIban: identifier().notNull(),
    known: json().$type<KnownPayee>().notNull(),
    /** Null while it is not listed: removed, or named by a schedule and never paid. */
    lastUsedAt: instant(),
  },
  (table) => [unique('beneficiaries_handle').on(table.userId, table.aliasOrIban)],
);

export type LookupRow = typeof lookups.$inferSelect;
export type BeneficiaryRow = typeof beneficiaries.$inferSelect;
