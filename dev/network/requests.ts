import { DAY } from '@kinkeli/core';
import { z } from 'zod';
import type { BookedRequest, Platform, REQUEST_CHANNELS } from './books';
import { describeAs, holderOf, payeeOf, paymentAddressOf } from './holders';
import type { Incoming, MoneyIn } from './incoming';
import { amount, FIELDS, handler, newEndToEndId, newMessageId, randomText, reason, required } from './messages';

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
    async requestIn(asked: RequestIn): Promise<BookedRequest> {
      const { from, iban, amount, channel = '631', expiresInDays = 2 } = asked;
      const particulars = particularsOf(asked);
      const payer = books.aliases.get(paymentAddressOf(asked.iban));
      if (!payer) throw new Error('That account has no payment address yet: its holder has to sign in first.');
      const requester = holderOf(from);
      const endToEndId = newEndToEndId(requester.participant, clock.now());
      const request = book({
        iban,
        amount,
        reason: asked.reason,
        endToEndId,
        direction: 'in',
        outsider: from,
        reference: randomText(20),
      });
      await post('/demandes-paiements', {
        msgId: newMessageId(),
        endToEndId,
        identifiantDemandePaiement: request.reference,
        montant: String(request.amount),
        canalCommunication: channel,
        clientDemandeur: channel === '631' ? 'X' : requester.name,
        dateHeureLimiteAction:
          channel === '631' && !asked.expiresInDays
            ? undefined
            : new Date(request.at + expiresInDays * DAY).toISOString(),
        ...particulars,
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
