import type { Call, Handlers } from '../http/handlers';
import { scoreFraud } from '../identity/fraud';
import { closeKey } from '../store/idempotency';
import type { QuoteRow, TransferRow } from '../store/tables/transfers';
import { enter } from '../store/transact';
import type { Books } from '../store/unit-of-work';
import { isRefused, refuse } from '../support/refusal';
import { readConfirmation } from './confirm';
import { pay } from './pay';
import { presentState } from './present';
import { sendSoon } from './sending';
import { readState } from './status';

function record(
  books: Books,
  { caller, input }: Call<'submitTransfer'>,
  { warnings }: QuoteRow,
  transfer: TransferRow,
): void {
  const { userId, deviceId, registeredAt } = caller;
  const { id, amount, accountId, counterpartyName: name } = transfer;
  const fraud = scoreFraud(books, books.users.get(userId), {
    registeredAt,
    position: input.position,
    newPayee: warnings.includes('first_payment'),
    unusualAmount:
      warnings.includes('unusual_amount') ||
      (warnings.includes('first_payment') && amount * 2 >= books.settings.limits.perTransfer),
  });
  const note = [input.proof.method, ...fraud.rules].join(' ');
  books.audit({ userId, deviceId, action: 'pay', subjectId: id, fraudScore: fraud.score, note });
  if (fraud.high)
    books.notify(userId, { type: 'security', event: 'unusual_transfer', payloadId: id, name, amount, accountId });
}

export const submitTransfer: Handlers['submitTransfer'] = async (context, call) => {
  const { userId } = call.caller;
  const confirmation = await readConfirmation(context, call, 'transfer');
  const outcome = await enter(context, confirmation.needs, (books) => {
    const transfer = confirmation.decide(books, (quote) => {
      const paid = quote.schedule ? refuse('NOT_FOUND') : pay(books, quote.order, { position: call.input.position });
      if (!isRefused(paid)) record(books, call, quote, paid);
      return paid;
    });
    if (isRefused(transfer) || typeof transfer === 'string') return transfer;
    return presentState(books.settings, books.now, {
      transfer,
      account: books.accounts.get(transfer.accountId),
      user: books.users.get(userId),
    });
  });

  if (typeof outcome === 'string') return readState(context, userId, outcome);
  if (!isRefused(outcome)) sendSoon(context, outcome.transfer);
  return outcome;
};

export const findOutcome: Handlers['findOutcome'] = async (context, { caller: { userId }, key }) => {
  const { resultId, refusal } = await enter(
    context,
    { users: [userId], keys: [key] },
    (books) => books.usedKey(userId, key) ?? closeKey(books, userId, key),
  );
  if (refusal) return { outcome: 'refused', refusal };
  if (!resultId) return { outcome: 'not_sent' };
  const state = await readState(context, userId, resultId);
  return isRefused(state) ? state : { outcome: 'sent', ...state };
};
