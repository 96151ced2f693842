import { DAY } from '@kinkeli/core';
import { z } from 'zod';
import type { BookedRequest, Platform } from './books';
import { describeAs, holderOf, payeeOf, paymentAddressOf } from './holders';
import type { Incoming, MoneyIn } from './incoming';
import { amount, FIELDS, handler, newEndToEndId, newMessageId, randomText, reason, required } from './messages';

export type RequestIn = Pick<MoneyIn, 'from' | 'iban' | 'amount' | 'reason'> & { expiresInDays?: number };

/** Requests to pay, both ways. One that the bank sends waits until `answerRequest` acts for its payer. */
export function createRequests({ books, clock, post }: Platform, { moneyIn }: Incoming) {
  function book(entry: Omit<BookedRequest, 'status' | 'at'>): BookedRequest {
    const request: BookedRequest = { ...entry, status: 'pending', at: clock.now().getTime() };
    books.requests.set(request.reference, request);
    return request;
  }

  const markRefused = (request: BookedRequest) =>
    books.requests.set(request.reference, { ...request, status: 'refused' });

  const refuse = (endToEndId: string, reference: string, codeRaison?: string) =>
    post('/demandes-paiements/reponses', {
      msgId: newMessageId(),
      endToEndId,
      identifiantDemandePaiement: reference,
      statut: 'RJCT',
      codeRaison,
    });

  const handlers = {
    '/demandes-paiements': handler(
      {
        ...FIELDS,
        identifiantDemandePaiement: required,
        montant: amount,
        motif: reason,
        ibanClientPaye: required,
        aliasClientPaye: required,
        aliasClientPayeur: required,
      },
      (body) => {
        const { endToEndId, identifiantDemandePaiement: reference, ibanClientPaye: iban } = body;
        if (books.requests.has(reference)) return;
        const outsider = books.lookups.get(endToEndId);
        if (!outsider || body.aliasClientPaye !== paymentAddressOf(iban)) return refuse(endToEndId, reference, 'BE01');
        if (payeeOf(outsider).institution.noRequests) return refuse(endToEndId, reference, 'AG03');
        books.lookups.delete(endToEndId);
        book({ endToEndId, direction: 'out', iban, outsider, reference, amount: body.montant, reason: body.motif });
      },
    ),

    '/demandes-paiements/reponses': handler(
      { ...FIELDS, msgIdDemande: required, identifiantDemandePaiement: required, statut: z.literal('RJCT') },
      ({ identifiantDemandePaiement }) => {
        const request = books.requests.get(identifiantDemandePaiement);
        if (request?.status === 'pending') markRefused(request);
      },
    ),
  };

  return {
    handlers,

    /** Resolves once the bank has acknowledged it. */
    async requestIn({ from, expiresInDays = 2, ...asked }: RequestIn): Promise<BookedRequest> {
      const payer = books.aliases.get(paymentAddressOf(asked.iban));
      if (!payer) throw new Error('That account has no payment address yet: its holder has to sign in first.');
      const requester = holderOf(from);
      const endToEndId = newEndToEndId(requester.participant, clock.now());
      const request = book({ ...asked, endToEndId, direction: 'in', outsider: from, reference: randomText(20) });
      await post('/demandes-paiements', {
        msgId: newMessageId(),
        endToEndId,
        identifiantDemandePaiement: request.reference,
        montant: String(request.amount),
        canalCommunication: '631',
        dateHeureLimiteAction: new Date(request.at + expiresInDays * DAY).toISOString(),
        motif: request.reason,
        ...describeAs('Payeur', payer),
        ...describeAs('Paye', requester),
      });
      return request;
    },

    /** The outside payer pays or declines a request of the bank's. They cannot know that it was cancelled. */
    async answerRequest(reference: string, answer: 'pay' | 'decline') {
      const request = books.requests.get(reference);
      if (request?.direction !== 'out' || request.status !== 'pending') {
        throw new Error('No request with that reference awaits an answer.');
      }
      // It is answered either way. A payment that settles then marks it paid.
      markRefused(request);
      if (answer === 'decline') return refuse(request.endToEndId, reference);
      const { outsider: from, iban } = request;
      await moneyIn({ from, iban, amount: request.amount, reason: request.reason, method: 'request', reference });
    },
  };
}
