import { checkDebitable, checkRunDate, dayOfMonth, localDay, runInstant } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Handlers } from '../http/handlers';
import { recoveryRestriction } from '../identity/recovery';
import { beneficiaryIdFor } from '../recipients/beneficiaries';
import { Replay, spendKey } from '../store/idempotency';
import { schedules, type ScheduleRow } from '../store/tables/schedules';
import type { QuoteRow } from '../store/tables/transfers';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { readConfirmation } from '../transfers/confirm';
import { corridorOf } from '../transfers/fees';
import { presentSchedule, recordAuthorisation } from './rules';

function addSchedule(
  work: UnitOfWork,
  { lookupId, order, schedule: timing }: QuoteRow,
  beneficiaryId?: string,
): Outcome<ScheduleRow> {
  if (!timing || !beneficiaryId) return refuse('NOT_FOUND');
  const { userId, accountId, recipient, terms, amount, fee, reason } = order;
  const user = work.users.get(userId);
  const account = work.accounts.get(accountId);
  const fault = work.usedKey(userId, lookupId)
    ? 'QUOTE_USED'
    : (checkDebitable(account)?.errorCode ?? checkRunDate(timing.date, localDay(work.now, user.country)));
  const refused = fault ? refuse(fault) : recoveryRestriction(user, work.now);
  if (refused) return refused;

  // No transfer marks this lookup as used, so its id is spent like a key.
  spendKey(work, { userId, key: lookupId, content: 'lookup' }, null);
  return work.schedules.add({
    id: timeOrderedId(),
    userId,
    accountId,
    beneficiaryId,
    known: recipient.known,
    terms,
    corridor: corridorOf(account, recipient),
    amount,
    fee,
    reason,
    repeat: timing.repeat,
    anchorDay: dayOfMonth(timing.date),
    country: user.country,
    nextRunOn: timing.date,
    returnsOn: null,
    lastRunOn: null,
    delay: null,
    deviceId: null,
    suspect: false,
    status: 'active',
    errorCode: null,
    lastTransferId: null,
    dueAt: runInstant(timing.date, user.country),
    createdAt: work.now,
  });
}

export const createSchedule: Handlers['createSchedule'] = async (context, call) => {
  const { userId, deviceId } = call.caller;
  const { quote, toLock, commit } = await readConfirmation(context, call, 'schedule');

  return commit((decide) =>
    transact(context, [toLock, { keys: [quote?.lookupId] }], async (work, tx) => {
      const beneficiaryId = quote && (await beneficiaryIdFor(tx, userId, quote.order.recipient.known));
      const made = decide(work, (confirmed) => addSchedule(work, confirmed, beneficiaryId));
      if (isRefused(made)) return made;
      if (made instanceof Replay) {
        const [earlier] = await tx.select().from(schedules).where(eq(schedules.id, made.resultId));
        return earlier ? presentSchedule(earlier, work.now) : refuse('NOT_FOUND');
      }
      work.audit({ userId, deviceId, action: 'createSchedule', subjectId: made.id, note: call.input.proof.method });
      return presentSchedule(recordAuthorisation(work, made, deviceId, 'schedule_created'), work.now);
    }),
  );
};
