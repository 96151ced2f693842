import { checkNotClosed, checkRecallable, countryOf, type RecallReason } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import { memberCodeOf } from '../accounts/holders';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { UNCOUNTED, withinRecordQuota } from '../identity/record-quota';
import { readParticipants } from '../membership/participants';
import { replay, spendKey } from '../store/idempotency';
import type { RecallRow } from '../store/tables/recalls';
import { beneficiaries } from '../store/tables/recipients';
import type { TransferRow } from '../store/tables/transfers';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse, Refused, type Outcome } from '../support/refusal';
import { presentTransfer } from '../transfers/present';
import { findSides, type Sides } from '../transfers/sides';
import { readState } from '../transfers/status';
import { recallsOf } from '../transfers/story';
import { advanceSoon } from './due';
import { addRecall, isPayeeClosed, lapseIfDue, markRefused, rowsForRecall, tell, type Parties } from './rules';

/**
 * The member code of the payee's institution. Database format 1 kept only its name, which a group may use in several
 * countries, so the payee's country is taken from their beneficiary. Undefined if that leaves a doubt.
 */
async function participantOf(context: Context, payment: TransferRow): Promise<string | undefined> {
  const { payeeParticipant, institution, userId, payeeKey } = payment;
  if (payeeParticipant) return payeeParticipant;
  const saved = await context.db.select().from(beneficiaries).where(eq(beneficiaries.userId, userId));
  const country = saved.find(({ known }) => known.accountKey === payeeKey)?.known.payee.country;
  const listed = [...(await readParticipants(context)).values()].map(({ code, name }) => [code, name] as const);
  const codes = [...listed, ...context.settings.participants]
    .filter(([code, name]) => [name, code].includes(institution) && countryOf(code) === (country ?? countryOf(code)))
    .map(([code]) => code);
  return new Set(codes).size === 1 ? codes[0] : undefined;
}

const partiesOf = ({ own, other }: Sides): Parties => ({
  endToEndId: own.endToEndId,
  payerUserId: own.userId,
  payeeUserId: other?.userId ?? null,
  payeeAccountId: other?.accountId ?? null,
});

function ask(work: UnitOfWork, sides: Sides, reason: RecallReason, participant?: string): Outcome<RecallRow> {
  const parties = partiesOf(sides);
  const payment = work.transfers.all().find(({ id }) => id === sides.own.id) ?? sides.own;
  const account = work.accounts.get(payment.accountId);
  if (work.users.get(payment.userId).blockedAt) return refuse('CUSTOMER_BLOCKED');
  if (payment.story?.recall) lapseIfDue(work, recallsOf(work, payment.endToEndId).at(-1));
  const refusal = checkRecallable(presentTransfer(payment), work.now) ?? checkNotClosed(account);
  if (refusal) return new Refused(refusal);
  if (payment.overNetwork && !participant) return refuse('NOT_RETURNABLE');

  const memberCode = memberCodeOf(work.settings, { account });
  const exchange = participant ? { memberCode, participant, messageIds: [], failedIds: [], unsent: true } : null;
  const unseen = isPayeeClosed(work, parties);
  const recall = addRecall(work, payment, { ...parties, reason, exchange, payerKey: null, unseen });
  tell(work, recall, 'recall_sent');
  if (unseen) markRefused(work, recall, 'account_closed');
  else tell(work, recall, 'recall_received');
  return recall;
}

export const recallTransfer: Handlers['recallTransfer'] = async (context, { caller, id, key, input: { reason } }) => {
  const { userId, deviceId } = caller;
  const sides = await findSides(context.db, userId, id);
  if (!sides) return refuse('NOT_FOUND');
  const { own, other } = sides;
  const participant = own.overNetwork ? await participantOf(context, own) : undefined;
  const content = `recall ${id} ${reason}`;
  const toLock = { ...rowsForRecall(partiesOf(sides)), accounts: [own.accountId, other?.accountId], keys: [key] };

  const outcome = await withinRecordQuota(context, caller, 'refused recall', (counted) =>
    transactBatched(context, toLock, (work) => {
      const earlier = work.usedKey(userId, key);
      if (earlier) return replay(earlier, content);
      const recall = ask(work, sides, reason, participant);
      if (isRefused(recall) && !counted) return UNCOUNTED;
      spendKey(work, { userId, key, content }, recall);
      if (!isRefused(recall)) work.audit({ userId, deviceId, action: 'recall', subjectId: id, note: reason });
      return recall;
    }),
  );
  if (isRefused(outcome)) return outcome;
  if (own.overNetwork) advanceSoon(context);
  return readState(context, userId, id);
};
