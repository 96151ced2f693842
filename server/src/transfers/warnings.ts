import { MINUTE } from '@kinkeli/core';
import type { Quote } from '@kinkeli/core/api';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { prepared } from '../database/statements';
import { schedules } from '../store/tables/schedules';
import { transfers, type Order } from '../store/tables/transfers';
import { before } from '../support/time';

const DUPLICATE_WINDOW = 10 * MINUTE;
const PAYMENTS_COMPARED = 20;
/** A little under ten, so that one zero too many is caught on an amount that is itself a little below the usual. */
const UNUSUAL_FACTOR = 8;

const latestPayments = prepared((db) =>
  db
    .select({ amount: transfers.amount, createdAt: transfers.createdAt })
    .from(transfers)
    .where(
      and(
        eq(transfers.userId, sql.placeholder('userId')),
        eq(transfers.payeeKey, sql.placeholder('payeeKey')),
        sql`(${transfers.errorCode} is null) = (${transfers.correctionId} is null)`,
      ),
    )
    .orderBy(desc(transfers.createdAt))
    .limit(PAYMENTS_COMPARED)
    .prepare('latest_payments'),
);

/** Signs of a mistake, from the customer's pending and settled payments to the same account. */
export async function warningsFor(
  db: Database,
  { userId, recipient, amount }: Order,
  now: Date,
): Promise<Quote['warnings']> {
  const earlier = await latestPayments(db).execute({ userId, payeeKey: recipient.known.accountKey });
  const usual = earlier.map((payment) => payment.amount).sort((one, other) => one - other)[(earlier.length - 1) >> 1];
  if (usual === undefined) return ['first_payment'];

  const warnings: Quote['warnings'] = [];
  const since = before(now, DUPLICATE_WINDOW);
  if (earlier.some((payment) => payment.amount === amount && payment.createdAt >= since))
    warnings.push('possible_duplicate');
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
