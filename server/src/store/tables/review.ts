import { pgTable } from 'drizzle-orm/pg-core';
import { identifier, instant } from '../../database/columns';

/** The lines of `review` that an operator has dealt with. The audit trail says who, and how. */
export const acknowledgements = pgTable('acknowledgements', {
  id: identifier().primaryKey(),
  createdAt: instant().notNull(),
});

/** What is still open and has been logged, so that no process logs it again. */
export const loggedWarnings = pgTable('logged_warnings', {
  id: identifier().primaryKey(),
  message: identifier().notNull(),
});
