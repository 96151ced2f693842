import { countryOf } from '@kinkeli/core';
import { holderOf, type Holder } from '../accounts/holders';
import type { Database } from '../database/connect';
import { originOf } from '../gateways/messages/membership';
import { PLAIN_ORDER } from '../gateways/network';
import type { Handlers } from '../http/handlers';
import { spendQuota } from '../identity/quotas';
import { refuseWhileHeld } from '../store/restores';
import type { Recipient } from '../store/tables/recipients';
import type { Order, TransferRow } from '../store/tables/transfers';
import { refuse, Refused } from '../support/refusal';
import { limitsOf } from './allowance';
import { findIncoming } from './incoming';
import { issueQuote } from './quotes';
import { checkReturn, findAttempts } from './sending-back';
import { findSides } from './sides';

async function routeTo(
  db: Database,
  { endToEndId }: TransferRow,
  payer: Holder | undefined,
): Promise<Recipient['route']> {
  if (payer) return { via: 'bank', userId: payer.user.id, accountId: payer.account.id };
  const incoming = await findIncoming(db, endToEndId);
  if (!incoming) throw new Error('A payment from another institution has no message');
  // Where the message named no institution, the one that made the end-to-end id is taken for it.
  const participant = incoming.message.payer.participant || originOf(endToEndId);
  return {
    via: 'network',
    party: { ...incoming.message.payer, participant, country: countryOf(participant), details: {} },
  };
}

/** The network finds the payer by the payment's end-to-end id, so there is no lookup, and no beneficiary comes of it. */
async function payerOf(db: Database, payment: TransferRow, payer: Holder | undefined): Promise<Recipient> {
  const { endToEndId, counterpartyName: name, counterpartyId: shownAs, institution } = payment;
  const route = await routeTo(db, payment, payer);
  const country = countryOf(route.via === 'network' ? route.party.participant : (payer?.account.iban ?? ''));
  const handle = { type: 'iban', value: shownAs } as const;
  return {
    endToEndId,
    route,
    known: { handle, shownAs, payee: { name, institution, country }, accountKey: '', holderKey: '' },
  };
}

export const quoteReturn: Handlers['quoteReturn'] = async (context, { caller: { userId }, id }) => {
  const { db, pool, clock, settings } = context;
  const [spent, sides] = await Promise.all([spendQuota(context, 'quotesPerUser', userId), findSides(db, userId, id)]);
  if (spent) return spent;
  if (!sides) return refuse('NOT_FOUND');

  const { own: payment, other } = sides;
  const { accountId, amount, reason } = payment;
  const [{ user, account }, payer, attempts, held] = await Promise.all([
    holderOf(db, accountId),
    other ? holderOf(db, other.accountId) : undefined,
    payment.overNetwork ? findAttempts(db, payment.endToEndId) : [],
    payment.overNetwork ? refuseWhileHeld(db) : null,
  ]);
  const now = clock.now();
  const limits = limitsOf(settings, user, now);
  const refusal = checkReturn({ payment, attempts, account, limits, payerAccount: payer?.account }, now);
  if (refusal) return new Refused(refusal);
  if (held) return held;

  const order: Order = {
    ...{ userId, accountId, amount, fee: 0, reason },
    recipient: await payerOf(db, payment, payer),
    terms: { method: payment.method, channel: PLAIN_ORDER, returnOf: id, earlierAttempts: attempts.length },
  };
  return issueQuote(pool, { lookupId: id, order, schedule: null, warnings: [] }, account, now);
};
