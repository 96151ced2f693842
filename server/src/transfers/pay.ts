import { checkDebitable, checkFunds, checkLimits, maskIban, type Refusal } from '@kinkeli/core';
import type { Limits, Position } from '@kinkeli/core/api';
import { available } from '../accounts/present';
import { hold, postInBank } from '../ledger/post';
import { rememberPayee } from '../recipients/beneficiaries';
import { saleAlreadyPaid } from '../recipients/targets';
import type { AccountRow } from '../store/tables/accounts';
import type { Order, TransferRow } from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import type { UnitOfWork } from '../store/unit-of-work';
import { refuse, Refused, type Outcome } from '../support/refusal';
import { countAgainstLimits, limitsOf } from './allowance';
import { chooseChannel } from './channel';
import { addHistoryRow, notifyOwner } from './history-rows';
import { announceCredit, markBeingPaid, whyNotPayable } from './linked-requests';
import { recordedStatus } from './sent';
import { rowsForStory } from './story';

export function rowsForOrder({ userId, accountId, recipient: { route, endToEndId }, terms }: Order): RowsToLock {
  const payee = route.via === 'bank' ? route : undefined;
  return {
    users: [userId, payee?.userId],
    accounts: [accountId, payee?.accountId],
    endToEndIds: [endToEndId],
    sales: [terms.saleKey],
    requests: [terms.requestId],
    openRequestsTo: [payee?.accountId],
    ...(terms.request && { incomingTransfers: [endToEndId] }),
    ...(terms.returnOf && rowsForStory(endToEndId)),
  };
}

export const isToSameAccount = ({ accountId, recipient: { route } }: Order): boolean =>
  route.via === 'bank' && route.accountId === accountId;

/** The account's status is checked first, then the limits, then the funds. */
export function checkAffordable(
  { amount, fee }: Order,
  limits: Limits,
  account: Pick<AccountRow, 'status' | 'balance' | 'held'>,
): Refusal | null {
  return checkDebitable(account) ?? checkLimits(amount, limits) ?? checkFunds(amount + fee, available(account));
}

/** Another institution chose a request's end-to-end id. Two payments under one would get each other's status or return. */
function isIdTaken(work: UnitOfWork, endToEndId: string, requestId: string): boolean {
  const earlier = work.transfer('out', endToEndId);
  if (!earlier) return work.incomingTransfers.find(endToEndId) !== undefined;
  return earlier.requestId !== requestId || recordedStatus(earlier) !== 'failed';
}

/** A lookup, a single-use code and a request are each paid once. */
function checkUnpaid(
  work: UnitOfWork,
  { recipient, terms: { saleKey, requestId, earlierAttempts } }: Order,
): Refused | null {
  // A network request's quotes have no end-to-end id of their own, so the count of attempts shows if one was used.
  if (requestId && earlierAttempts !== undefined) {
    const request = work.requests.get(requestId);
    const closed = whyNotPayable(request, work.now);
    if (closed) return closed;
    if (request.attempts > earlierAttempts) return refuse('QUOTE_USED');
    return isIdTaken(work, recipient.endToEndId, requestId) ? refuse('REQUEST_NOT_PAYABLE') : null;
  }
  const earlier = work.transfer('out', recipient.endToEndId);
  if (earlier) return refuse('QUOTE_USED', { transferId: earlier.id });
  const sale = saleKey && work.transfers.all().find((transfer) => transfer.saleKey === saleKey);
  if (sale) return saleAlreadyPaid(sale);
  return requestId ? whyNotPayable(work.requests.get(requestId), work.now) : null;
}

/** A request's end-to-end id can be used again if its transfer never left. That transfer's reference gets a suffix. */
function freeEndToEndId(work: UnitOfWork, { recipient: { endToEndId }, terms }: Order): void {
  const unsent = work.transfer('out', endToEndId);
  if (unsent?.status === 'failed')
    work.transfers.change(unsent, { endToEndId: `${endToEndId}-${terms.earlierAttempts}` });
}

function settleInBank(work: UnitOfWork, debit: TransferRow, from: AccountRow, to: AccountRow): void {
  const { method, endToEndId, amount, reason } = debit;
  const credit = addHistoryRow(
    work,
    to,
    {
      direction: 'in',
      method,
      endToEndId,
      overNetwork: false,
      amount,
      reason,
      counterpartyName: work.users.get(from.userId).name,
      counterpartyId: maskIban(from.iban),
      institution: work.settings.bank.name,
    },
    { betweenOwnAccounts: debit.betweenOwnAccounts },
  );
  postInBank(work, debit, credit);
  notifyOwner(work, debit, 'settled');

  announceCredit(work, {
    credit,
    debit,
    requestId: debit.requestId,
    isFromPayerOf: ({ payerUserId, payerKey }) => (payerUserId ?? payerKey) === from.userId,
  });
}

/** Makes the transfer: settled if the payee is in the bank, and otherwise held until its final status. */
export function pay(
  work: UnitOfWork,
  order: Order,
  { scheduleId, position }: { scheduleId?: string; position?: Position },
): Outcome<TransferRow> {
  const { recipient, terms, amount, fee, reason } = order;
  const { endToEndId, known, route } = recipient;
  const user = work.users.get(order.userId);
  const account = work.accounts.get(order.accountId);
  const limits = limitsOf(work.settings, user, work.now);

  if (user.blockedAt) return refuse('CUSTOMER_BLOCKED');
  if (isToSameAccount(order)) return refuse('SAME_ACCOUNT');
  const paid = checkUnpaid(work, order);
  if (paid) return paid;
  if (route.via === 'bank' && work.accounts.get(route.accountId).status === 'closed') return refuse('PAYEE_BLOCKED');
  const unaffordable = checkAffordable(order, limits, account);
  if (unaffordable) return new Refused(unaffordable);

  freeEndToEndId(work, order);
  const debit = addHistoryRow(
    work,
    account,
    {
      direction: 'out',
      method: terms.method,
      endToEndId,
      overNetwork: route.via === 'network',
      amount,
      reason,
      counterpartyName: known.payee.name,
      counterpartyId: known.shownAs,
      institution: known.payee.institution,
    },
    {
      fee,
      payeeKey: known.accountKey,
      betweenOwnAccounts: (route.via === 'bank' && route.userId === user.id) || null,
      limitDay: limits.day,
      dailyLimit: limits.daily,
      saleKey: terms.saleKey ?? null,
      requestId: terms.requestId ?? null,
      scheduleId: scheduleId ?? null,
      ...(route.via === 'network' && {
        status: 'initiated',
        settledAt: null,
        dueAt: work.now,
        routing: { party: route.party, known, ...chooseChannel(terms, route.party, position) },
      }),
    },
  );
  countAgainstLimits(work, debit, 1);

  if (route.via === 'bank') {
    settleInBank(work, debit, account, work.accounts.get(route.accountId));
    rememberPayee(work, user.id, known);
  } else {
    hold(work, debit);
    if (terms.requestId) markBeingPaid(work, work.requests.get(terms.requestId), debit);
  }
  return debit;
}
