import { MINUTE } from '@kinkeli/core';
import type { Quote } from '@kinkeli/core/api';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { isOwnAccount } from '../recipients/recipient';
import { schedules } from '../store/tables/schedules';
import type { Order } from '../store/tables/transfers';
import type { Payer } from './payer';

const DUPLICATE_WINDOW = 10 * MINUTE;
/** A little under ten, so that one zero too many is caught on an amount that is itself a little below the usual. */
const UNUSUAL_FACTOR = 8;

/** Signs of a mistake, from the customer's due, pending and settled payments to the same account. */
export function warningsFor({ payments }: Payer, { userId, recipient, amount }: Order, now: Date): Quote['warnings'] {
  if (isOwnAccount(recipient.known, userId)) return [];
  const since = now.getTime() - DUPLICATE_WINDOW;
  const warnings: Quote['warnings'] = [];
  if (payments.some((payment) => payment.amount === amount && (payment.awaited || Date.parse(payment.at) >= since)))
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
  payer: Payer,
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
  const warnings = warningsFor(payer, order, now).filter((warning) => warning !== 'possible_duplicate');
  const repeats = alike.some(({ known }) => known.accountKey === order.recipient.known.accountKey);
  return repeats ? ['duplicate_schedule', ...warnings] : warnings;
}
