import type { Action } from '@kinkeli/core';
import type { Position, Proof } from '@kinkeli/core/api';
import type { Context } from '../context';
import type { Caller } from '../http/handlers';
import { UNAVAILABLE } from '../http/replies';
import { prepareProofCheck } from '../identity/proofs';
import { UNCOUNTED, withinRecordQuota } from '../identity/record-quota';
import { Replay, replay, spendKey } from '../store/idempotency';
import { isHeldAfterRestore } from '../store/restores';
import type { QuoteRow } from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse, type Outcome, type Refused } from '../support/refusal';
import { rowsForOrder } from './pay';
import { withoutPosition } from './plain-orders';
import { findQuote } from './quotes';

interface Confirmed {
  caller: Caller;
  key: string;
  input: { quoteId: string; proof: Proof; position?: Position };
}

/**
 * Looks the key up first, then checks the proof, then acts on the quote and stores the outcome under the key.
 * A proof that fails does not use the key up. `act` must change nothing when it refuses.
 */
type Decide = <Made extends { id: string }>(
  work: UnitOfWork,
  act: (quote: QuoteRow) => Outcome<Made>,
) => Outcome<Made | Replay>;

interface Confirmation {
  quote: QuoteRow | undefined;
  toLock: RowsToLock;
  /** Runs the transaction that decides, which must return any refusal as it is. It may run it twice. */
  commit<Result>(transaction: (decide: Decide) => Promise<Outcome<Result>>): Promise<Outcome<Result>>;
}

const paymentOf = ({ id, schedule, order: { amount, fee, recipient } }: QuoteRow): Action => ({
  type: 'pay',
  quote: { id, amount, fee, payee: recipient.known.payee, schedule },
});

/** What a submitted transfer and a new schedule have in common. */
export async function readConfirmation(
  context: Context,
  { caller, key, input: { quoteId, proof, position } }: Confirmed,
  purpose: 'transfer' | 'schedule',
): Promise<Confirmation> {
  const { userId, deviceId } = caller;
  const quote = await findQuote(context.db, userId, quoteId);
  const order = !quote ? refuse('NOT_FOUND') : position ? quote.order : await withoutPosition(context, quote.order);
  // It may repeat a submit that a restore has lost, with its quote, so it must not be told that nothing was paid.
  const mayBeLost = !quote && (await isHeldAfterRestore(context.db));
  const content = `${purpose} ${quoteId}`;
  const checkProof = quote && prepareProofCheck(context.settings, caller, paymentOf(quote), key, proof);
  let mayYetPass = false;

  const decider =
    (counted: boolean): Decide =>
    (work, act) => {
      const earlier = work.usedKey(userId, key);
      if (earlier) return replay(earlier, content);
      if (mayBeLost) return UNAVAILABLE;
      const denied = checkProof?.(work);
      if (denied) return denied;

      const live = quote && quote.expiresAt > work.now;
      const outcome = !live
        ? refuse(quote ? 'QUOTE_EXPIRED' : 'NOT_FOUND')
        : isRefused(order)
          ? order
          : act({ ...quote, order });
      if (isRefused(outcome) && !counted) {
        mayYetPass = quote !== undefined && outcome.body.errorCode !== 'QUOTE_USED';
        return UNCOUNTED;
      }
      spendKey(work, { userId, key, content }, outcome);
      return outcome;
    };

  // Past the quota the key stays open. If a late copy of the call could still pay, the app must go on checking.
  const whenSpent = (spent: Refused) =>
    mayYetPass ? refuse('SERVICE_UNAVAILABLE', { retryAfter: spent.body.retryAfter }) : spent;

  return {
    quote,
    toLock: { ...(isRefused(order) ? { users: [userId] } : rowsForOrder(order)), devices: [deviceId], keys: [key] },
    commit: (transaction) =>
      withinRecordQuota(context, caller, `refused ${purpose}`, (counted) => transaction(decider(counted)), whenSpent),
  };
}
