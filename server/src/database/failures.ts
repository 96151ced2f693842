import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Lost connections, a read-only server, deadlocks, long locks, exhausted resources and shutdowns. */
const PASSING_STATES = /^(08|25006|25P03|40|53|55000|55P03|57)/;
/** What the driver and its pool say when they have no SQLSTATE. */
const NO_CONNECTION =
  /connection (terminated|error)|timeout exceeded when trying to connect|not queryable|query read timeout/i;

/** An outage that PostgreSQL did not report as an error. */
export class DatabaseUnavailable extends Error {}

const causeOf = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error);

/** True if the database was unavailable, and false if it refused the statement itself. */
export function isOutage(error: unknown): boolean {
  const cause = causeOf(error);
  if (cause instanceof pg.DatabaseError) return PASSING_STATES.test(cause.code ?? '');
  if (cause instanceof DatabaseUnavailable) return true;
  if (cause instanceof AggregateError) return cause.errors.some(isOutage);
  return cause instanceof Error && ('syscall' in cause || NO_CONNECTION.test(cause.message));
}

const hasState = (state: string) => (error: unknown) => {
  const cause = causeOf(error);
  return cause instanceof pg.DatabaseError && cause.code === state;
};

export const isLockTimeout = hasState('55P03');
export const isReadOnly = hasState('25006');

/** What may be logged of an error. Drizzle's and PostgreSQL's messages quote customers' data. */
export function describeFailure(error: unknown): Record<string, string | undefined> {
  const cause = causeOf(error);
  if (cause instanceof pg.DatabaseError) {
    const query = error instanceof DrizzleQueryError ? error.query.slice(0, 200) : undefined;
    return { sqlState: cause.code, table: cause.table, constraint: cause.constraint, query };
  }
  return { stack: cause instanceof Error ? cause.stack : typeof cause };
}
