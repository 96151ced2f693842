import { FIRST_VERSION, LANGUAGES } from '@kinkeli/core';
import { entities, type Position } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { country, francs, identifier, instant, valuesOf } from '../../database/columns';

export const language = pgEnum('language', LANGUAGES);
export const idKind = pgEnum('id_kind', ['national_id', 'passport', 'consular_card', 'residence_card']);
export const sex = pgEnum('sex', ['M', 'F']);
export const platform = pgEnum('platform', valuesOf(entities.device.shape.platform));
export const revocation = pgEnum('revocation', ['SESSION_REVOKED', 'PIN_TRIES_EXHAUSTED', 'CUSTOMER_BLOCKED']);
export const codePurpose = pgEnum('code_purpose', ['sign_in', 'recovery', 'alias']);
export const signInStage = pgEnum('sign_in_stage', ['match', 'first_pin', 'pin', 'recovery', 'new_pin']);

/** The bank's record of a customer. One who has never signed in has no PIN. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    customerNo: text().notNull().unique('users_customer_no'),
    name: text().notNull(),
    birthDate: date().notNull(),
    phone: text().notNull().unique('users_phone'),
    email: text().unique('users_email'),
    country: country().notNull(),
    city: text().notNull(),
    idKind: idKind().notNull(),
    idNumber: text().notNull(),
    /** The network demands these four, and a record may lack them. The two countries are ISO 3166 alpha-2 codes. */
    sex: sex(),
    nationality: text(),
    birthplace: text(),
    birthCountry: text(),
    language: language().notNull(),
    pinHash: text(),
    wrongPins: integer().notNull(),
    pinRetryAt: instant(),
    blockedAt: instant(),
    /** The allowance after a PIN reset. Times are in milliseconds. */
    recovery: jsonb().$type<{ from: number; until: number; used: number }>(),
    /** For the daily limit: the last day on which the customer sent money, and that day's total. */
    limitDay: date(),
    limitUsed: francs().notNull(),
    /** Set by the operator, in place of the bank's. */
    ownLimits: jsonb().$type<{ perTransfer?: number; daily?: number }>(),
    lastPosition: jsonb().$type<Position & { at: number }>(),
    /** The number of the latest notification. */
    sequence: integer().notNull(),
    unread: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [check('users_counts', sql`${table.limitUsed} >= 0 and ${table.unread} >= 0`)],
);

/** A device has one session at a time. Its two keys are encrypted, and erased once it is revoked. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: identifier().notNull().unique('devices_token'),
    sessionHash: text().notNull(),
    pinKey: text(),
    biometricKey: text(),
    pushToken: text(),
    /** Of the app that gave the push token. */
    appVersion: text().notNull().default(FIRST_VERSION),
    platform: platform().notNull(),
    model: text().notNull(),
    revoked: revocation(),
    lastSeenAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('devices_user').on(table.userId),
    index('devices_to_erase')
      .on(table.id)
      .where(sql`${table.revoked} is not null and ${table.pinKey} is not null`),
  ],
);

export const codes = pgTable(
  'codes',
  {
    id: uuid().primaryKey(),
    purpose: codePurpose().notNull(),
    /** The contact, the sign-in or the alias that it is for. */
    subject: text().notNull(),
    /** One more than the subject's last, so that of two calls made together only one issues a code. */
    number: integer().notNull().default(1),
    hash: text().notNull(),
    triesLeft: smallint().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique('codes_number').on(table.purpose, table.subject, table.number)],
);

/** What became of a customer's last codes. It holds neither the code nor the address. */
export const codeDeliveries = pgTable(
  'code_deliveries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    purpose: codePurpose().notNull(),
    channel: text({ enum: ['sms', 'email'] }).notNull(),
    /** `refused` is of this one address, and `failed` of the gateway. `unanswered` may have been delivered. */
    outcome: text({ enum: ['taken', 'refused', 'failed', 'unanswered'] }).notNull(),
    milliseconds: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('code_deliveries_user').on(table.userId),
    index('code_deliveries_channel').on(table.channel, table.id),
  ],
);

/** A sign-in whose code has been verified. */
export const signIns = pgTable('sign_ins', {
  ticketHash: text().primaryKey(),
  contact: text().notNull(),
  stage: signInStage().notNull(),
  /** No foreign key: checking one would keep a connection waiting while the customer is locked. */
  userId: uuid(),
  /** The device that it registered, which may repeat that call. */
  deviceId: uuid(),
  expiresAt: instant().notNull(),
});

export const quotaUse = pgTable(
  'quota_use',
  {
    key: identifier().primaryKey(),
    used: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('quota_use_expiry').on(table.expiresAt)],
);

export type UserRow = typeof users.$inferSelect;
export type DeviceRow = typeof devices.$inferSelect;
export type Revocation = NonNullable<DeviceRow['revoked']>;
export type CodeRow = typeof codes.$inferSelect;
export type CodeDeliveryRow = typeof codeDeliveries.$inferSelect;
export type SignInRow = typeof signIns.$inferSelect;

/** The facts that the network demands and a record may lack. */
export const CIVIL_STATUS = ['sex', 'nationality', 'birthplace', 'birthCountry'] as const;

export type CivilStatus = Pick<UserRow, (typeof CIVIL_STATUS)[number]>;

/** All that decides whether the network takes a record. */
export const DEMANDED_FACTS = ['idKind', ...CIVIL_STATUS] as const;

export type DemandedFacts = Pick<UserRow, (typeof DEMANDED_FACTS)[number]>;

/** The facts of a record that can change, and that the network's directory holds. */
export const IDENTITY = ['name', 'birthDate', 'phone', 'city', 'idKind', 'idNumber', ...CIVIL_STATUS] as const;

export type Identity = Pick<UserRow, (typeof IDENTITY)[number]>;

/** An identity as the directory has it. A fact is null if it was never given, or if nobody knows what was. */
export type ListedIdentity = { [Fact in keyof Identity]: Identity[Fact] | null };
