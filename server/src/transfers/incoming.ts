import { maskIban } from '@kinkeli/core';
import { answeringCode } from '../accounts/member-codes';
import type { Context } from '../context';
import type { Payer } from '../gateways/messages/settlement';
import { SEND_TIMEOUT, type Inbound, type Outbound } from '../gateways/network';
import { institutionName, readParticipants } from '../membership/participants';
import { accountKeyOf } from '../recipients/directory';
import type { Needs } from '../store/load';
import type { RequestRow } from '../store/tables/requests';
import type { OfferRow } from '../store/tables/transfers';
import { enter } from '../store/transact';
import type { Books } from '../store/unit-of-work';
import { after } from '../support/time';
import { addLine, announce } from './history-rows';
import { findNamedRequest, markAccepted, matchingRequest, whyNotOpen } from './linked-requests';
import { findPayee } from './payee';
import { FIRST_QUESTION_AFTER } from './sending';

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

type Offer = Inbound<'transferOffered'>;

const isSameOffer = (first: Offer, again: Offer): boolean =>
  first.amount === again.amount &&
  first.reference === again.reference &&
  accountKeyOf(first.payer) === accountKeyOf(again.payer) &&
  (again.payeeIban
    ? first.payeeIban === again.payeeIban
    : first.payeeNumber === again.payeeNumber && first.payeeAlias === again.payeeAlias);

const describe = ({ amount, payeeIban, payeeNumber, payeeAlias }: Offer): string =>
  `${amount} to ${payeeIban ?? payeeNumber ?? payeeAlias ?? 'nobody'}`;

/** The same content gets the same answer. Other content is refused and reported, and the first offer stands. */
function answerAgain(books: Books, offer: OfferRow, message: Offer): Outbound<'answerTransfer'>['refusal'] {
  if (isSameOffer(offer.message, message)) return offer.refusal;
  books.contradict(offer.id, describe(offer.message), `another transfer, ${describe(message)}`);
  if (message.messageId !== offer.message.messageId)
    books.offers.change(offer, { refusedIds: [...new Set(offer.refusedIds).add(message.messageId)] });
  return 'duplicate';
}

/** Accepts or refuses a transfer from another institution. No money moves until the network's final word. */
export async function transferOffered(context: Context, message: Offer): Promise<void> {
  const { endToEndId: id, messageId, amount } = message;
  const [holder, participants] = await Promise.all([findPayee(context.db, message), readParticipants(context)]);
  const payeeIban = message.payeeIban ?? holder?.account.iban ?? null;
  const owner = { id, userId: holder?.user.id ?? null, accountId: holder?.account.id ?? null };
  const requestId = await findNamedRequest(context, owner.accountId, message);

  const refusal = await enter(context, needsOfOffer({ ...owner, requestId }), (books) => {
    const repeated = books.offers.find(id);
    if (repeated) return answerAgain(books, repeated, message);
    const sent = books.transfer('out', id);
    if (sent) {
      books.contradict(id, `sent ${sent.amount}`, `another transfer, ${describe(message)}`);
      return 'duplicate';
    }

    const request = books.requests.find(requestId);
    const refusal = !holder ? 'no_account' : request && whyNotOpen(request, books.now) ? 'request_closed' : null;
    const paysRequest = !refusal && request?.amount === amount;
    if (paysRequest) books.requests.change(request, { beingPaid: true });
    books.offers.add({
      ...owner,
      message: { ...message, payeeIban },
      refusedIds: null,
      institution: institutionName(participants, message.payer.participant),
      requestId: paysRequest ? requestId : null,
      refusal,
      status: refusal ? 'rejected' : 'pending',
      createdAt: books.now,
      dueAt: refusal ? null : after(books.now, FIRST_QUESTION_AFTER),
    });
    return refusal;
  });

  const from = answeringCode(context.settings, payeeIban);
  context.tasks.run(
    'answerTransfer',
    context.network.send({ type: 'answerTransfer', from, inReplyTo: messageId, endToEndId: id, refusal }, SEND_TIMEOUT),
  );
}

const isAskedOf = (payer: Payer) => (request: RequestRow) =>
  request.payerUserId === null &&
  (request.payerKey === accountKeyOf(payer) || [payer.alias, payer.account].includes(request.payerAlias));

export function creditOffer(books: Books, offer: OfferRow, accountId: string): void {
  const { endToEndId, method, amount, reason, payer } = offer.message;
  const account = books.accounts.get(accountId);
  const institution = offer.institution ?? books.settings.participants.get(payer.participant) ?? payer.participant;
  const credit = addLine(books, account, {
    direction: 'in',
    method,
    endToEndId,
    overNetwork: true,
    amount,
    reason,
    counterpartyName: payer.name || institution || endToEndId,
    counterpartyId: payer.account && maskIban(payer.account),
    institution,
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
