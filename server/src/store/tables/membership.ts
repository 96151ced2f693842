import { boolean, date, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { identifier, instant } from '../../database/columns';
import type { Participant } from '../../gateways/messages/membership';

/** Periodic jobs that only one of the processes is to run each time. */
export const periodicTasks = pgTable('periodic_tasks', {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
});

/** The network's latest list, in one row. */
export const participantList = pgTable('participant_list', {
  id: boolean().primaryKey(),
  /** Changes with each list, so that a process reads the list itself only once. */
  version: uuid().notNull(),
  participants: json().$type<Participant[]>().notNull(),
});

/** Recent availability tests, the bank's and others'. They are kept to tell their statuses from those of payments. */
export const availabilityTests = pgTable(
  'availability_tests',
  {
    endToEndId: identifier().primaryKey(),
    /** Null for another participant's test. */
    memberCode: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('availability_tests_age').on(table.createdAt)],
);

/** The days whose report and balance are asked of the network. One is due until both have come. */
export const reportRequests = pgTable(
  'report_requests',
  {
    /** The member code and the day. */
    id: identifier().primaryKey(),
    memberCode: text().notNull(),
    day: date().notNull(),
    wantedAt: instant().notNull(),
    tries: integer().notNull(),
    dueAt: instant(),
  },
  (table) => [index('report_requests_due').on(table.dueAt)],
);
