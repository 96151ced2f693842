import { checkFunds, checkLimits, maskIban, type Refusal } from '@kinkeli/core';
import type { Limits, Position } from '@kinkeli/core/api';
import { available } from '../accounts/present';
import { rememberPayee } from '../recipients/beneficiaries';
import { saleAlreadyPaid } from '../recipients/targets';
import type { Needs } from '../store/load';
import type { AccountRow } from '../store/tables/accounts';
import type { Order, TransferRow } from '../store/tables/transfers';
import type { Books } from '../store/unit-of-work';
import { refuse, Refused, type Outcome } from '../support/refusal';
import { countAgainstLimits, limitsOf } from './allowance';
import { carriageFor } from './channel';
import { addLine, announce } from './history-rows';
import { markAccepted, markBeingPaid, matchingRequest, whyNotPayable } from './linked-requests';

export function needsOf({ userId, accountId, recipient: { route, endToEndId }, terms }: Order): Needs {
  const payee = route.via === 'bank' ? route : undefined;
  return {
    users: [userId, payee?.userId],
    accounts: [accountId, payee?.accountId],
    endToEndIds: [endToEndId],
    sales: [terms.saleKey],
    requests: [terms.requestId],
    openRequestsTo: [payee?.accountId],
  };
}

export const isToSameAccount = ({ accountId, recipient: { route } }: Order): boolean =>
  route.via === 'bank' && route.accountId === accountId;

/** A limit comes before funds. The allowance after a PIN reset does not apply to schedules made before it. */
export function checkAffordable({ amount, fee, terms }: Order, limits: Limits, account: AccountRow): Refusal | null {
  const allowance = terms.method === 'scheduled' ? { ...limits, recoveryLeft: null } : limits;
  return checkLimits(amount, allowance) ?? checkFunds(amount + fee, available(account));
}

/** A lookup, a single-use code and a request are each paid once. */
function checkUnpaid(
  books: Books,
  { recipient, terms: { saleKey, requestId, earlierAttempts } }: Order,
): Refused | null {
  // Its quotes may share one end-to-end id, or change it at submit, so the count tells whether one has served.
  if (requestId && earlierAttempts !== undefined) {
    const request = books.requests.get(requestId);
    return whyNotPayable(request, books.now) ?? (request.attempts > earlierAttempts ? refuse('QUOTE_USED') : null);
  }
  const earlier = books.transfer('out', recipient.endToEndId);
  if (earlier) return refuse('QUOTE_USED', { transferId: earlier.id });
  const sale = saleKey && books.transfers.all().find((transfer) => transfer.saleKey === saleKey);
  if (sale) return saleAlreadyPaid(sale);
  return requestId ? whyNotPayable(books.requests.get(requestId), books.now) : null;
}

/** A request's end-to-end id serves again after a transfer that never left. That one takes a numbered reference. */
function freeEndToEndId(books: Books, { recipient: { endToEndId }, terms }: Order): void {
  const unsent = books.transfer('out', endToEndId);
  if (unsent?.status === 'failed')
    books.transfers.change(unsent, { endToEndId: `${endToEndId}-${terms.earlierAttempts}` });
}

function settleInBank(books: Books, debit: TransferRow, from: AccountRow, to: AccountRow): void {
  const { method, endToEndId, amount, fee, reason } = debit;
  const credit = addLine(books, to, {
    direction: 'in',
    method,
    endToEndId,
    overNetwork: false,
    amount,
    reason,
    counterpartyName: books.users.get(from.userId).name,
    counterpartyId: maskIban(from.iban),
    institution: books.settings.bank.name,
  });
  books.post(debit.id, [from, -amount - fee], [to, amount], ['fees', fee]);
  announce(books, debit, 'settled');
  announce(books, credit, 'settled');

  const request =
    books.requests.find(debit.requestId) ??
    matchingRequest(books, credit, ({ payerUserId, payerKey }) => (payerUserId ?? payerKey) === from.userId);
  if (request) markAccepted(books, request, { credit, debit });
}

/** Makes the transfer: settled if the payee is in the bank, and otherwise held until the network's word. */
export function pay(
  books: Books,
  order: Order,
  { scheduleId, position }: { scheduleId?: string; position?: Position },
): Outcome<TransferRow> {
  const { recipient, terms, amount, fee, reason } = order;
  const { endToEndId, known, route } = recipient;
  const user = books.users.get(order.userId);
  const account = books.accounts.get(order.accountId);
  const limits = limitsOf(books.settings, user, books.now);

  if (user.blockedAt) return refuse('CUSTOMER_BLOCKED');
  if (isToSameAccount(order)) return refuse('SAME_ACCOUNT');
  const paid = checkUnpaid(books, order);
  if (paid) return paid;
  const unaffordable = checkAffordable(order, limits, account);
  if (unaffordable) return new Refused(unaffordable);

  freeEndToEndId(books, order);
  const debit = addLine(
    books,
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
      limitDay: limits.day,
      dailyLimit: limits.daily,
      saleKey: terms.saleKey ?? null,
      requestId: terms.requestId ?? null,
      scheduleId: scheduleId ?? null,
      ...(route.via === 'network' && {
        status: 'initiated',
        settledAt: null,
        dueAt: books.now,
        routing: { party: route.party, known, ...carriageFor(terms, route.party, position) },
      }),
    },
  );
  countAgainstLimits(books, debit, 1);

  if (route.via === 'bank') {
    settleInBank(books, debit, account, books.accounts.get(route.accountId));
    rememberPayee(books, user.id, known);
  } else {
    books.hold(account, amount + fee);
    if (terms.requestId) markBeingPaid(books, books.requests.get(terms.requestId), debit);
  }
  return debit;
}
