import { checkRunDate, dayOfMonth, localDay, runInstant } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Handlers } from '../http/handlers';
import { recoveryRestriction } from '../identity/recovery';
import { beneficiaryIdFor } from '../recipients/beneficiaries';
import { spendKey } from '../store/idempotency';
import { schedules, type ScheduleRow } from '../store/tables/schedules';
import type { QuoteRow } from '../store/tables/transfers';
import { transact } from '../store/transact';
import type { Books } from '../store/unit-of-work';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { readConfirmation } from '../transfers/confirm';
import { corridorOf } from '../transfers/fees';
import { presentSchedule } from './rules';

function addSchedule(
  books: Books,
  { lookupId, order, schedule: timing }: QuoteRow,
  beneficiaryId?: string,
): Outcome<ScheduleRow> {
  if (!timing || !beneficiaryId) return refuse('NOT_FOUND');
  const { userId, accountId, recipient, terms, amount, fee, reason } = order;
  const user = books.users.get(userId);
  const fault = books.usedKey(userId, lookupId)
    ? 'QUOTE_USED'
    : checkRunDate(timing.date, localDay(books.now, user.country));
  const refused = fault ? refuse(fault) : recoveryRestriction(user, books.now);
  if (refused) return refused;

  // No transfer marks this lookup as used, so its id is spent like a key.
  spendKey(books, { userId, key: lookupId, content: 'lookup' }, null);
  return books.schedules.add({
    id: timeOrderedId(),
    userId,
    accountId,
    beneficiaryId,
    known: recipient.known,
    terms,
    corridor: corridorOf(books.accounts.get(accountId), recipient),
    amount,
    fee,
    reason,
    repeat: timing.repeat,
    anchorDay: dayOfMonth(timing.date),
    country: user.country,
    nextRunOn: timing.date,
    lastRunOn: null,
    status: 'active',
    errorCode: null,
    lastTransferId: null,
    dueAt: runInstant(timing.date, user.country),
    createdAt: books.now,
  });
}

export const createSchedule: Handlers['createSchedule'] = async (context, call) => {
  const { userId, deviceId } = call.caller;
  const { quote, needs, decide } = await readConfirmation(context, call, 'schedule');

  return transact(context, [needs, { keys: [quote?.lookupId] }], async (books, tx) => {
    const beneficiaryId = quote && (await beneficiaryIdFor(tx, userId, quote.order.recipient.known));
    const made = decide(books, (confirmed) => addSchedule(books, confirmed, beneficiaryId));
    if (isRefused(made)) return made;
    if (typeof made === 'string') {
      const [earlier] = await tx.select().from(schedules).where(eq(schedules.id, made));
      return earlier ? presentSchedule(earlier, books.now) : refuse('NOT_FOUND');
    }
    books.audit({ userId, deviceId, action: 'createSchedule', subjectId: made.id, note: call.input.proof.method });
    return presentSchedule(made, books.now);
  });
};
