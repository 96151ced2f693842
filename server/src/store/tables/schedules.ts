import { REPEATS, type ErrorCode } from '@kinkeli/core';
import { entities } from '@kinkeli/core/api';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { country, francs, instant, valuesOf } from '../../database/columns';
import type { Corridor } from '../../settings';
import { accounts } from './accounts';
import { users } from './identity';
import { beneficiaries, type KnownPayee, type Terms } from './recipients';
import { transfers } from './transfers';

export const scheduleRepeat = pgEnum('schedule_repeat', REPEATS);
export const scheduleStatus = pgEnum('schedule_status', valuesOf(entities.scheduledPayment.shape.status));

export const payeeInstitution = ({ known }: { known: PgColumn }) =>
  sql<string>`(${known} -> 'payee' ->> 'institution')`;

export const schedules = pgTable(
  'schedules',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    beneficiaryId: uuid()
      .notNull()
      .references(() => beneficiaries.id),
    /** The payee as confirmed. A later payment to a new holder of the alias does not change it. */
    known: jsonb().$type<KnownPayee>().notNull(),
    terms: jsonb().$type<Terms>().notNull(),
    corridor: text().$type<Corridor>().notNull(),
    amount: francs().notNull(),
    fee: francs().notNull(),
    reason: text(),
    repeat: scheduleRepeat().notNull(),
    /** The day of the month first chosen. */
    anchorDay: smallint().notNull(),
    /** The customer's, whose clock it runs by. */
    country: country().notNull(),
    nextRunOn: date().notNull(),
    /** Set when the next run is off the series' own days: the first of those that may follow it. */
    returnsOn: date(),
    lastRunOn: date(),
    /** The latest run that had to wait, and how often it has been tried. */
    delay: jsonb().$type<{ day: string; tries: number }>(),
    /** The device on which it was last authorised, if that is known. */
    deviceId: uuid(),
    /** A thief may have set it, and the customer has not dealt with it since. */
    suspect: boolean().notNull().default(false),
    status: scheduleStatus().notNull(),
    errorCode: text().$type<ErrorCode>(),
    lastTransferId: uuid().references(() => transfers.id),
    dueAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('schedules_amounts', sql`${table.amount} > 0 and ${table.fee} >= 0`),
    check('schedules_due_while_active', sql`(${table.status} = 'active') = (${table.dueAt} is not null)`),
    index('schedules_user').on(table.userId),
    index('schedules_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    index('schedules_due_by_institution')
      .on(payeeInstitution(table), table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);

export type ScheduleRow = typeof schedules.$inferSelect;
