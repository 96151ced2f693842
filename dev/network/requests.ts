import { DAY } from '@kinkeli/core';
import { registeredHolder } from './aliases';
import { requestUnder, type BookedRequest, type Platform, type REQUEST_CHANNELS } from './books';
import { describeAs, holderOf, payeeOf } from './holders';
import type { Incoming, MoneyIn } from './incoming';
import { isEnabled } from './members';
import { handler, newEndToEndId, newMessageId, randomText } from './messages';
import { differing, requestFaults } from './rules';
import * as schema from './schema';

export interface RequestIn extends Pick<MoneyIn, 'from' | 'iban' | 'amount' | 'reason'> {
  /** A person's unless this says otherwise. */
  channel?: (typeof REQUEST_CHANNELS)[number];
  /** Without it, a bill or a shop's request lasts two days, and a person's has no date. */
  expiresInDays?: number;
  documentNumber?: string;
  /** Cash that the shop hands over, and its fee. Both are part of the amount, and the rest is the purchase. */
  cashBack?: number;
  cashBackFee?: number;
  /** Gives the purchase's amount even with no cash back. */
  breakdown?: boolean;
}

function particularsOf({ amount, reason, documentNumber, cashBack = 0, cashBackFee = 0, breakdown }: RequestIn) {
  if (cashBack + cashBackFee > amount) throw new Error('The cash back and its fee are part of the amount.');
  const structured = {
    ...(documentNumber && { typeDocumentReference: 'CINV', numeroDocumentReference: documentNumber }),
    ...(breakdown && { montantAchat: String(amount) }),
    ...(cashBack > 0 && {
      montantAchat: String(amount - cashBack - cashBackFee),
      montantRetrait: String(cashBack),
      fraisRetrait: String(cashBackFee),
    }),
  };
  return Object.keys(structured).length > 0 ? structured : { motif: reason };
}

/** Requests to pay, both ways. One that the bank sends waits until `answerRequest` acts for its payer. */
export function createRequests({ books, clock, post }: Platform, { moneyIn }: Incoming) {
  function book(entry: Omit<BookedRequest, 'status' | 'at'>): BookedRequest {
    const request: BookedRequest = { ...entry, status: 'pending', at: clock.now().getTime() };
    books.requests.set(request.reference, request);
    books.references.set(request.endToEndId, request.reference);
    return request;
  }

  const markRefused = (request: BookedRequest, reasonCode?: string) =>
    books.requests.set(request.reference, { ...request, status: 'refused', reasonCode });

  const refuse = (request: Pick<BookedRequest, 'msgId' | 'endToEndId' | 'reference'>, codeRaison: string) =>
    post('/demandes-paiements/reponses', {
      msgId: newMessageId(),
      msgIdDemande: request.msgId,
      endToEndId: request.endToEndId,
      identifiantDemandePaiement: request.reference,
      statut: 'RJCT',
      codeRaison,
    });

  const handlers = {
    '/demandes-paiements': handler(
      schema.request,
      (body) => {
        const ids = { msgId: body.msgId, endToEndId: body.endToEndId, reference: body.identifiantDemandePaiement };
        const outsider = books.lookups.get(ids.endToEndId)?.outsider;
        if (!outsider || books.requests.has(ids.reference)) return;
        const { institution } = payeeOf(outsider);
        if (institution.noRequests) return refuse(ids, 'AG03');
        if (!isEnabled(books, institution.code)) return refuse(ids, 'AG11');
        books.lookups.delete(ids.endToEndId);
        const asked = { amount: Number(body.montant), reason: body.motif, channel: body.canalCommunication };
        book({ ...ids, ...asked, direction: 'out', iban: body.ibanClientPaye ?? '', outsider });
      },
      (body) => (books.requests.has(body.identifiantDemandePaiement) ? [] : requestFaults(books, body)),
    ),

    '/demandes-paiements/reponses': handler(
      schema.requestRefusal,
      ({ endToEndId, codeRaison }) => {
        const request = requestUnder(books, endToEndId);
        if (request?.status === 'pending') markRefused(request, codeRaison);
      },
      (body) => {
        const request = requestUnder(books, body.endToEndId);
        if (!request) return [];
        return differing(
          body,
          { msgIdDemande: request.msgId, identifiantDemandePaiement: request.reference },
          'request',
        );
      },
    ),
  };

  return {
    handlers,

    /** Resolves once the bank has acknowledged it. */
    async requestIn(asked: RequestIn): Promise<BookedRequest> {
      const { from, iban, amount, channel = '631', expiresInDays = channel === '631' ? undefined : 2 } = asked;
      const payer = registeredHolder(books, iban);
      if (!payer) throw new Error('That account has no payment address yet: its holder has to sign in first.');
      const requester = holderOf(from);
      const ids = { msgId: newMessageId(), endToEndId: newEndToEndId(requester.participant, clock.now()) };
      const reference = randomText(20);
      const deadline = expiresInDays ? new Date(clock.now().getTime() + expiresInDays * DAY) : undefined;
      const message = {
        ...ids,
        identifiantDemandePaiement: reference,
        montant: String(amount),
        canalCommunication: channel,
        clientDemandeur: channel === '631' ? 'X' : requester.name,
        dateHeureLimiteAction: deadline?.toISOString(),
        ...particularsOf(asked),
        ...describeAs('Payeur', payer),
        ...describeAs('Paye', requester),
      };
      const entry = { iban, amount, reason: asked.reason, channel, reference, message };
      const request = book({ ...ids, ...entry, direction: 'in', outsider: from });
      await post('/demandes-paiements', message);
      return request;
    },

    /** The outside payer pays or declines a request of the bank's. They cannot know that it was cancelled. */
    async answerRequest(reference: string, answer: 'pay' | 'decline', reasonCode = 'BE05') {
      const request = books.requests.get(reference);
      if (request?.direction !== 'out' || request.status !== 'pending') {
        throw new Error('No request with that reference awaits an answer.');
      }
      // It is answered either way. A payment that settles then marks it paid.
      markRefused(request, answer === 'decline' ? reasonCode : undefined);
      if (answer === 'decline') return refuse(request, reasonCode);
      const { outsider: from, iban, amount, reason, endToEndId } = request;
      await moneyIn({ from, iban, amount, reason, method: 'request', reference, endToEndId });
    },
  };
}
