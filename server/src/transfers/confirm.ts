import type { Action } from '@kinkeli/core';
import type { Position, Proof } from '@kinkeli/core/api';
import type { Context } from '../context';
import type { Caller } from '../http/handlers';
import { checkProof } from '../identity/proofs';
import { replay, spendKey } from '../store/idempotency';
import type { Needs } from '../store/load';
import type { QuoteRow } from '../store/tables/transfers';
import type { Books } from '../store/unit-of-work';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { needsOf } from './pay';
import { withoutPosition } from './plain-orders';
import { findQuote } from './quotes';

interface Confirmed {
  caller: Caller;
  key: string;
  input: { quoteId: string; proof: Proof; position?: Position };
}

interface Confirmation {
  quote: QuoteRow | undefined;
  needs: Needs;
  /**
   * Looks the key up first, then checks the proof, then acts on the quote and stores the outcome under the key.
   * A key used before gives the id of what it made. A proof that fails does not use the key up.
   */
  decide<Made extends { id: string }>(books: Books, act: (quote: QuoteRow) => Outcome<Made>): Outcome<Made | string>;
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
  const content = `${purpose} ${quoteId}`;
  return {
    quote,
    needs: { ...(isRefused(order) ? { users: [userId] } : needsOf(order)), devices: [deviceId], keys: [key] },
    decide(books, act) {
      const earlier = books.usedKey(userId, key);
      if (earlier) return replay(earlier, content);
      const denied = quote && checkProof(books, caller, paymentOf(quote), key, proof);
      if (denied) return denied;

      const live = quote && quote.expiresAt > books.now;
      const outcome = !live
        ? refuse(quote ? 'QUOTE_EXPIRED' : 'NOT_FOUND')
        : isRefused(order)
          ? order
          : act({ ...quote, order });
      spendKey(books, { userId, key, content }, outcome);
      return outcome;
    },
  };
}
