import express, { type Express } from 'express';
import { answerIbanCheck } from '../accounts/iban-checks';
import { aliasCreated, aliasRemoved } from '../aliases/registration';
import type { Context } from '../context';
import type { InboundMessage } from '../gateways/network';
import { availabilityTested } from '../membership/availability';
import { participantsListed } from '../membership/participants';
import { lookupAnswered } from '../recipients/directory';
import { paymentRequested, requestRefused } from '../requests/from-network';
import { refuse } from '../support/refusal';
import { hearFinalWord } from '../transfers/final-words';
import { transferOffered } from '../transfers/offers';
import { answerErrors, logRequests, sendRefusal } from './replies';

/** An answer to a search may carry the holder's photograph. */
const BODY_LIMIT = '2mb';

async function hear(context: Context, message: InboundMessage): Promise<unknown> {
  switch (message.type) {
    case 'lookupAnswered':
      return lookupAnswered(context, message);
    case 'ibanChecked':
      return answerIbanCheck(context, message);
    case 'transferOffered':
      return transferOffered(context, message);
    case 'transferEnded':
    case 'moneyReturned':
      return hearFinalWord(context, message);
    case 'aliasCreated':
      return aliasCreated(context, message);
    case 'aliasRemoved':
      return aliasRemoved(context, message);
    case 'paymentRequested':
      return paymentRequested(context, message);
    case 'requestRefused':
      return requestRefused(context, message);
    case 'availabilityTested':
      return availabilityTested(context, message);
    case 'participantsListed':
      return participantsListed(context, message);
    case 'noNews':
      return;
  }
}

/**
 * What the payment network reaches. It believes every caller, so the entry point must give it a listener of its own
 * that demands the network's certificate. A callback is committed before it is acknowledged.
 */
export function createCallbacks(context: Context): Express {
  const app = express().set('etag', false).set('x-powered-by', false);
  app.use(logRequests(context.log));
  app.post('/*path', express.json({ limit: BODY_LIMIT }), async (request, response) => {
    const message = context.network.read(request.path, request.body);
    if (!message) return sendRefusal(response, refuse('INVALID_REQUEST'));
    await hear(context, message);
    response.status(202).end();
  });
  return app.use(answerErrors(context.log));
}
