import type { ErrorCode } from '@kinkeli/core';
import { entities } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, valuesOf } from '../../database/columns';
import { accounts } from './accounts';
import { users } from './identity';

export const aliasType = pgEnum('alias_type', valuesOf(entities.alias.shape.type));
export const aliasStatus = pgEnum('alias_status', valuesOf(entities.alias.shape.status));

export const aliases = pgTable(
  'aliases',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    type: aliasType().notNull(),
    value: text().notNull(),
    /** What a picked contact is matched by. Phone aliases only. */
    contactHash: text(),
    status: aliasStatus().notNull(),
    /** Its customer has proved a number that someone else holds, and it is pending until that claim ends. */
    claiming: boolean().notNull().default(false),
    /** Its customer has left a claim unanswered, and it is pending until they prove the number again. */
    suspended: boolean().notNull().default(false),
    /** Why it was removed although its code was right. */
    refusal: text().$type<ErrorCode>(),
    verifiedAt: instant(),
    removedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // Only verified aliases are unique, so that nobody can reserve another person's number.
    uniqueIndex('aliases_one_owner')
      .on(table.value)
      .where(sql`${table.verifiedAt} is not null and ${table.status} <> 'removed' and not ${table.claiming}`),
    index('aliases_value').on(table.value),
    index('aliases_contact').on(table.contactHash),
    index('aliases_unverified')
      .on(table.createdAt)
      .where(sql`${table.verifiedAt} is null`),
    index('aliases_user').on(table.userId),
  ],
);

/** `outgoing` is made to another institution, `incoming` by one, and `internal` between two customers. */
export const claimDirection = pgEnum('claim_direction', ['internal', 'outgoing', 'incoming']);
/** An outgoing claim is `requested` until the network has given its id. */
export const claimStatus = pgEnum('claim_status', ['requested', 'open', 'kept', 'conceded', 'lapsed', 'withdrawn']);

/** A claim on a phone number. Its parties in this bank are the verified aliases of that number. */
export const aliasClaims = pgTable(
  'alias_claims',
  {
    id: uuid().primaryKey(),
    value: text().notNull(),
    direction: claimDirection().notNull(),
    status: claimStatus().notNull(),
    networkId: text().unique('alias_claims_network_id'),
    /** The customer whose limit it counts against. */
    openedBy: uuid().references(() => users.id),
    openedAt: instant().notNull(),
    endedAt: instant(),
    /** The messages sent since it was opened, or since it ended. */
    tries: integer().notNull(),
    /** Null once it has ended and the network needs to hear no more. */
    dueAt: instant(),
  },
  (table) => [
    uniqueIndex('alias_claims_one_open')
      .on(table.value)
      .where(sql`${table.endedAt} is null`),
    index('alias_claims_value').on(table.value),
    index('alias_claims_opened_by').on(table.openedBy),
    index('alias_claims_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);

/** The number that a device proved at a first sign-in. */
export const aliasOffers = pgTable('alias_offers', {
  deviceId: uuid().primaryKey(),
  value: text().notNull(),
  /** The id that the alias gets, so that the offer serves once. */
  aliasId: uuid().notNull(),
  expiresAt: instant().notNull(),
});

export type AliasRow = typeof aliases.$inferSelect;
export type ClaimRow = typeof aliasClaims.$inferSelect;
