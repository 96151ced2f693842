import { MINUTE } from '@kinkeli/core';
import type { Quote } from '@kinkeli/core/api';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect';
import { prepared } from '../database/statements';
import { isOwnAccount } from '../recipients/recipient';
import { accounts } from '../store/tables/accounts';
import { schedules } from '../store/tables/schedules';
import { transfers, type Order } from '../store/tables/transfers';
import { before } from '../support/time';

const DUPLICATE_WINDOW = 10 * MINUTE;
const PAYMENTS_COMPARED = 20;
/** A little under ten, so that one zero too many is caught on an amount that is itself a little below the usual. */
const UNUSUAL_FACTOR = 8;

/** The latest payments to an account and, in the same read, all that it still awaits: due runs and pending transfers. */
const latestPayments = prepared((db) =>
  unionAll(
    db
      .select({ amount: transfers.amount, createdAt: transfers.createdAt, awaited: sql<boolean>`false` })
      .from(transfers)
      .where(
        and(
          eq(transfers.userId, sql.placeholder('userId')),
          eq(transfers.payeeKey, sql.placeholder('payeeKey')),
          sql`(${transfers.errorCode} is null) = (${transfers.correctionId} is null)`,
        ),
      )
      .orderBy(desc(transfers.createdAt))
      .limit(PAYMENTS_COMPARED),
    db
      .select({ amount: schedules.amount, createdAt: schedules.createdAt, awaited: sql<boolean>`true` })
      .from(schedules)
      .where(
        and(
          eq(schedules.userId, sql.placeholder('userId')),
          eq(schedules.status, 'active'),
          lte(schedules.nextRunOn, sql.placeholder('today')),
          sql`${schedules.known} ->> 'accountKey' = ${sql.placeholder('payeeKey')}`,
        ),
      ),
    db
      .select({ amount: transfers.amount, createdAt: transfers.createdAt, awaited: sql<boolean>`true` })
      .from(accounts)
      .innerJoin(transfers, eq(transfers.accountId, accounts.id))
      .where(
        and(
          eq(accounts.userId, sql.placeholder('userId')),
          sql`${transfers.status} in ('initiated', 'pending')`,
          eq(transfers.payeeKey, sql.placeholder('payeeKey')),
        ),
      ),
  ).prepare('latest_payments'),
);

/** Signs of a mistake, from the customer's due, pending and settled payments to the same account. */
export async function warningsFor(
  db: Database,
  { userId, recipient, amount }: Order,
  now: Date,
): Promise<Quote['warnings']> {
  if (isOwnAccount(recipient.known, userId)) return [];
  // From the hour at which schedules run, every country of the zone has UTC's date or a later one.
  const today = now.toISOString().slice(0, 10);
  const payments = await latestPayments(db).execute({ userId, payeeKey: recipient.known.accountKey, today });
  const since = before(now, DUPLICATE_WINDOW);
  const warnings: Quote['warnings'] = [];
  if (payments.some((payment) => payment.amount === amount && (payment.awaited || payment.createdAt >= since)))
    warnings.push('possible_duplicate');

  const earlier = payments.filter(({ awaited }) => !awaited);
  const usual = earlier.map((payment) => payment.amount).sort((one, other) => one - other)[(earlier.length - 1) >> 1];
  if (usual === undefined) return [...warnings, 'first_payment'];
  if (amount >= usual * UNUSUAL_FACTOR) warnings.push('unusual_amount');
  return warnings;
}

/** A new schedule is checked for duplicates against the other schedules, and not against recent payments. */
export async function warningsForSchedule(
  db: Database,
  order: Order,
  date: string,
  now: Date,
): Promise<Quote['warnings']> {
  if (isOwnAccount(order.recipient.known, order.userId)) return [];
  const alike = await db
    .select({ known: schedules.known })
    .from(schedules)
    .where(
      and(
        eq(schedules.userId, order.userId),
        eq(schedules.status, 'active'),
        eq(schedules.amount, order.amount),
        eq(schedules.nextRunOn, date),
      ),
    );
  const warnings = (await warningsFor(db, order, now)).filter((warning) => warning !== 'possible_duplicate');
  const repeats = alike.some(({ known }) => known.accountKey === order.recipient.known.accountKey);
  return repeats ? ['duplicate_schedule', ...warnings] : warnings;
}
