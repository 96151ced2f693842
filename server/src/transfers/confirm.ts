import type { Action } from '@kinkeli/core';
import type { Position, Proof } from '@kinkeli/core/api';
import type { Context } from '../context';
import type { Caller } from '../http/handlers';
import { UNAVAILABLE } from '../http/replies';
import { checkProof } from '../identity/proofs';
import { Replay, replay, spendKey } from '../store/idempotency';
import { isHeldAfterRestore } from '../store/restores';
import type { QuoteRow } from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import type { UnitOfWork } from '../store/unit-of-work';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { rowsForOrder } from './pay';
import { withoutPosition } from './plain-orders';
import { findQuote } from './quotes';

interface Confirmed {
  caller: Caller;
  key: string;
  input: { quoteId: string; proof: Proof; position?: Position };
}

interface Confirmation {
  quote: QuoteRow | undefined;
  toLock: RowsToLock;
  /**
   * Looks the key up first, then checks the proof, then acts on the quote and stores the outcome under the key.
   * A proof that fails does not use the key up.
   */
  decide<Made extends { id: string }>(
    work: UnitOfWork,
    act: (quote: QuoteRow) => Outcome<Made>,
  ): Outcome<Made | Replay>;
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
  return {
    quote,
    toLock: { ...(isRefused(order) ? { users: [userId] } : rowsForOrder(order)), devices: [deviceId], keys: [key] },
    decide(work, act) {
      const earlier = work.usedKey(userId, key);
      if (earlier) return replay(earlier, content);
      if (mayBeLost) return UNAVAILABLE;
      const denied = quote && checkProof(work, caller, paymentOf(quote), key, proof);
      if (denied) return denied;

      const live = quote && quote.expiresAt > work.now;
      const outcome = !live
        ? refuse(quote ? 'QUOTE_EXPIRED' : 'NOT_FOUND')
        : isRefused(order)
          ? order
          : act({ ...quote, order });
      spendKey(work, { userId, key, content }, outcome);
      return outcome;
    },
  };
}
