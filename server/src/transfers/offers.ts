import { maskIban } from '@kinkeli/core';
import { and, eq } from 'drizzle-orm';
import { findHolderOfIban } from '../accounts/holders';
import { answeringCode } from '../accounts/participants';
import type { Context } from '../context';
import { SEND_TIMEOUT, type ForeignParty, type Inbound } from '../gateways/network';
import type { Books } from '../ledger/books';
import { enter } from '../ledger/ledger';
import type { Needs } from '../ledger/load';
import { institutionName, readParticipants } from '../membership/participants';
import { accountKeyOf } from '../recipients/directory';
import { markAccepted, matchingRequest, whyNotOpen } from '../requests/rules';
import { requests, type RequestRow } from '../requests/tables';
import { after } from '../support/time';
import { addLine, announce } from './lines';
import { FIRST_QUESTION_AFTER } from './sending';
import type { OfferRow } from './tables';

export const needsOfOffer = ({
  id,
  userId,
  accountId,
  requestId,
}: Pick<OfferRow, 'id' | 'userId' | 'accountId' | 'requestId'>): Needs => ({
  users: [userId],
  accounts: [accountId],
  offers: [id],
  endToEndIds: [id],
  requests: [requestId],
  openRequestsTo: [accountId],
});

async function requestNamed(
  { db }: Context,
  accountId: string | null,
  reference: string | null,
): Promise<string | null> {
  if (!accountId || !reference) return null;
  const [request] = await db
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.reference, reference), eq(requests.toAccountId, accountId)));
  return request?.id ?? null;
}

/** Accepts or refuses a transfer from another institution. No money moves until the network's final word. */
export async function transferOffered(context: Context, message: Inbound<'transferOffered'>): Promise<void> {
  const { endToEndId: id, messageId, payeeIban, reference, amount } = message;
  const [holder, participants] = await Promise.all([
    findHolderOfIban(context.db, payeeIban),
    readParticipants(context),
  ]);
  const owner = { id, userId: holder?.user.id ?? null, accountId: holder?.account.id ?? null };
  const requestId = await requestNamed(context, owner.accountId, reference);

  const { refusal } = await enter(context, needsOfOffer({ ...owner, requestId }), (books) => {
    const repeated = books.offers.find(id);
    if (repeated) return repeated;

    const request = books.requests.find(requestId);
    const refusal = !holder ? 'no_account' : request && whyNotOpen(request, books.now) ? 'request_closed' : null;
    const paysRequest = !refusal && request?.amount === amount;
    if (paysRequest) books.requests.change(request, { beingPaid: true });
    return books.offers.add({
      ...owner,
      message,
      institution: institutionName(participants, message.payer.participant),
      requestId: paysRequest ? requestId : null,
      refusal,
      status: refusal ? 'rejected' : 'pending',
      createdAt: books.now,
      dueAt: refusal ? null : after(books.now, FIRST_QUESTION_AFTER),
    });
  });

  const from = answeringCode(context.settings, payeeIban);
  context.tasks.run(
    'answerTransfer',
    context.network.send({ type: 'answerTransfer', from, inReplyTo: messageId, endToEndId: id, refusal }, SEND_TIMEOUT),
  );
}

const isAskedOf = (payer: ForeignParty) => (request: RequestRow) =>
  request.payerUserId === null &&
  (request.payerKey === accountKeyOf(payer) || [payer.alias, payer.account].includes(request.payerAlias));

export function creditOffer(books: Books, offer: OfferRow, accountId: string): void {
  const { endToEndId, method, amount, reason, payer } = offer.message;
  const account = books.accounts.get(accountId);
  const credit = addLine(books, account, {
    direction: 'in',
    method,
    endToEndId,
    overNetwork: true,
    amount,
    reason,
    counterpartyName: payer.name,
    counterpartyId: maskIban(payer.account),
    institution: offer.institution ?? books.settings.participants.get(payer.participant) ?? payer.participant,
  });
  books.post(credit.id, [account, amount], ['settlement', -amount]);
  books.offers.change(offer, { status: 'settled', dueAt: null });
  announce(books, credit, 'settled');

  const request = books.requests.find(offer.requestId) ?? matchingRequest(books, credit, isAskedOf(payer));
  if (request) markAccepted(books, request, { credit });
}

export function dropOffer(books: Books, offer: OfferRow): void {
  if (offer.requestId) books.requests.change(books.requests.get(offer.requestId), { beingPaid: false });
  books.offers.change(offer, { status: 'rejected', requestId: null, dueAt: null });
}
