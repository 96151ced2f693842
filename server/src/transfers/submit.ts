import type { Call, Handlers } from '../http/handlers';
import { UNAVAILABLE } from '../http/replies';
import { scoreFraud } from '../identity/fraud';
import { UNCOUNTED, withinRecordQuota } from '../identity/record-quota';
import { closeKey, Replay } from '../store/idempotency';
import { isHeldAfterRestore } from '../store/restores';
import type { QuoteRow, TransferRow } from '../store/tables/transfers';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse } from '../support/refusal';
import { readConfirmation } from './confirm';
import { pay } from './pay';
import { presentState } from './present';
import { sendSoon } from './sending';
import { sendBack } from './sending-back';
import { readState } from './status';

function record(
  work: UnitOfWork,
  { caller, input }: Call<'submitTransfer'>,
  { warnings }: QuoteRow,
  transfer: TransferRow,
): void {
  const { userId, deviceId, registeredAt } = caller;
  const { id, amount, accountId, counterpartyName: name } = transfer;
  const fraud = scoreFraud(work, work.users.get(userId), {
    registeredAt,
    position: input.position,
    newPayee: warnings.includes('first_payment'),
    unusualAmount:
      warnings.includes('unusual_amount') ||
      (warnings.includes('first_payment') && amount * 2 >= work.settings.limits.perTransfer),
  });
  const note = [input.proof.method, ...fraud.rules].join(' ');
  work.audit({ userId, deviceId, action: 'pay', subjectId: id, fraudScore: fraud.score, note });
  if (fraud.high)
    work.notify(userId, { type: 'security', event: 'unusual_transfer', payloadId: id, name, amount, accountId });
}

export const submitTransfer: Handlers['submitTransfer'] = async (context, call) => {
  const { userId } = call.caller;
  const confirmation = await readConfirmation(context, call, 'transfer');
  const outcome = await confirmation.commit((decide) =>
    transactBatched(context, confirmation.toLock, (work) => {
      const transfer = decide(work, (quote) => {
        const { order, schedule } = quote;
        if (schedule) return refuse('NOT_FOUND');
        const paid = order.terms.returnOf ? sendBack(work, order) : pay(work, order, { position: call.input.position });
        if (!isRefused(paid)) record(work, call, quote, paid);
        return paid;
      });
      if (isRefused(transfer) || transfer instanceof Replay) return transfer;
      return { transfer, account: work.accounts.get(transfer.accountId), user: work.users.get(userId) };
    }),
  );

  if (outcome instanceof Replay) return readState(context, userId, outcome.resultId);
  if (isRefused(outcome)) return outcome;
  sendSoon(context, outcome.transfer);
  return presentState(context.settings, outcome.transfer.createdAt, outcome);
};

export const findOutcome: Handlers['findOutcome'] = async (context, { caller, key }) => {
  const { userId } = caller;
  const held = await isHeldAfterRestore(context.db);
  const used = await withinRecordQuota(context, caller, 'closed key', (counted) =>
    transactBatched(context, { users: [userId], keys: [key] }, (work) => {
      const seen = work.usedKey(userId, key);
      if (seen) return seen;
      // Its payment may be among those that the restore lost. After a 5xx the app goes on checking.
      if (held) return UNAVAILABLE;
      return counted ? closeKey(work, userId, key) : UNCOUNTED;
    }),
  );
  if (isRefused(used)) return used;
  const { resultId, refusal } = used;
  if (refusal) return { outcome: 'refused', refusal };
  if (!resultId) return { outcome: 'not_sent' };
  const state = await readState(context, userId, resultId);
  return isRefused(state) ? state : { outcome: 'sent', ...state };
};
