import { checkBounds, checkDebitable, checkFunds, checkRunDate, localDay, MINUTE, parseReason } from '@kinkeli/core';
import type { Input, Quote, Timing } from '@kinkeli/core/api';
import type { Pool } from 'pg';
import { v7 as timeOrderedId } from 'uuid';
import { available } from '../accounts/present';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { batchedReadById } from '../database/loaders';
import { transientInsert } from '../database/statements';
import type { Handlers } from '../http/handlers';
import { limitsFor } from '../identity/limits';
import { spendQuota } from '../identity/quotas';
import { recoveryRestriction } from '../identity/recovery';
import { findLookup, isSchedulable } from '../recipients/lookups';
import { presentPayee } from '../recipients/recipient';
import type { Settings } from '../settings';
import type { LookupRow } from '../store/tables/recipients';
import { quotes, type Order, type QuoteRow } from '../store/tables/transfers';
import { refuse, Refused, type Outcome } from '../support/refusal';
import { after } from '../support/time';
import { limitsOf } from './allowance';
import { findRecalledLike } from './asked-back';
import { corridorOf, feeFor, mostSendable } from './fees';
import { checkAffordable, isToSameAccount } from './pay';
import { readPayer, type Payer } from './payer';
import { warningsFor, warningsForSchedule } from './warnings';

const QUOTE_LIFETIME = 5 * MINUTE;

const insertQuote = transientInsert(quotes);
const readQuote = batchedReadById(quotes);

export async function findQuote(db: Database, userId: string, id: string): Promise<QuoteRow | undefined> {
  const quote = await readQuote(db, id);
  return quote?.order.userId === userId ? quote : undefined;
}

/** The app does not know the tariff, so it is told the fee and what can be sent instead. */
function shortfallOf(
  settings: Settings,
  { recipient, terms, fee }: Order,
  { user, account }: Pick<Payer, 'user' | 'account'>,
) {
  const sendable = mostSendable(settings.tariff, corridorOf(account, recipient), available(account));
  const offered = terms.lockedAmount === undefined && sendable >= limitsFor(settings, user).minimum;
  return { ...(fee > 0 && { fee }), ...(offered && { sendable }) };
}

/** Why the payment would be refused now, if it would. A schedule's funds and daily limit are checked at each run. */
function checkOrder(
  { settings }: Context,
  order: Order,
  schedule: Timing | null,
  { user, account }: Payer,
  now: Date,
): Refused | null {
  const { terms, amount } = order;
  if (isToSameAccount(order)) return refuse('SAME_ACCOUNT');
  if (amount !== (terms.lockedAmount ?? amount)) return refuse('AMOUNT_LOCKED');

  const refusal = schedule
    ? (checkDebitable(account) ?? checkBounds(amount, limitsFor(settings, user)))
    : checkAffordable(order, limitsOf(settings, user, now), account);
  if (refusal?.errorCode === 'INSUFFICIENT_FUNDS')
    return new Refused({ ...refusal, ...shortfallOf(settings, order, { user, account }) });
  if (refusal) return new Refused(refusal);
  if (!schedule) return null;
  const fault = isSchedulable(terms) ? checkRunDate(schedule.date, localDay(now, user.country)) : 'NOT_SCHEDULABLE';
  return fault ? refuse(fault) : recoveryRestriction(user, now);
}

export async function issueQuote(
  pool: Pool,
  terms: Omit<QuoteRow, 'id' | 'expiresAt'>,
  account: Payer['account'],
  now: Date,
): Promise<Quote> {
  const { lookupId, order, schedule, warnings } = terms;
  const { amount, fee, reason } = order;
  const { id, expiresAt } = await insertQuote(pool, {
    ...terms,
    id: timeOrderedId(),
    expiresAt: after(now, QUOTE_LIFETIME),
  });
  return {
    id,
    lookupId,
    fromAccountId: account.id,
    payee: presentPayee(order.recipient.known),
    amount,
    fee,
    reason,
    balanceAfter: available(account) - amount - fee,
    schedule,
    warnings,
    returnOf: order.terms.returnOf,
    expiresAt: expiresAt.toISOString(),
  };
}

export async function quote(
  context: Context,
  lookup: LookupRow,
  input: Omit<Input<'createQuote'>, 'lookupId'>,
): Promise<Outcome<Quote>> {
  const { db, pool, clock, settings } = context;
  const { userId, recipient, terms } = lookup;
  const { fromAccountId, amount, schedule = null } = input;
  const now = clock.now();
  const payer = await readPayer(db, { userId, accountId: fromAccountId, payeeKey: recipient.known.accountKey }, now);
  if (!payer) return refuse('NOT_FOUND');
  const reason = parseReason(input.reason ?? '');
  if (!reason.ok) return refuse(reason.error);

  const fee = feeFor(settings.tariff, corridorOf(payer.account, recipient), amount);
  const order: Order = { userId, accountId: fromAccountId, recipient, terms, amount, fee, reason: reason.value };
  const refused = checkOrder(context, order, schedule, payer, now);
  if (refused) return refused;

  const warnings = schedule
    ? await warningsForSchedule(db, payer, order, schedule.date, now)
    : warningsFor(payer, order, now);
  const recalledTransferId = payer.isAskedBack ? await findRecalledLike(db, order, now) : undefined;
  if (checkFunds(amount + fee, available(payer.account))) warnings.push('insufficient_funds');

  const quoted = await issueQuote(pool, { lookupId: lookup.id, order, schedule, warnings }, payer.account, now);
  return { ...quoted, recalledTransferId };
}

export const createQuote: Handlers['createQuote'] = async (context, { caller, input }) => {
  const [spent, lookup] = await Promise.all([
    spendQuota(context, 'quotesPerUser', caller.userId),
    findLookup(context.db, caller.userId, input.lookupId),
  ]);
  if (spent) return spent;
  if (!lookup) return refuse('NOT_FOUND');
  return lookup.expiresAt > context.clock.now() ? quote(context, lookup, input) : refuse('LOOKUP_EXPIRED');
};
