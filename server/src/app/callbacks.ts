import express, { type Express, type Request, type Response } from 'express';
import { answerIbanCheck } from '../accounts/iban-checks';
import { claimRefused, claimReported, claimUnknown } from '../aliases/claims/answers';
import { aliasChanged, aliasChangeRefused, aliasCreated } from '../aliases/directory/answers';
import { settleAliasesSoon } from '../aliases/directory/sending';
import type { Context } from '../context';
import { describeFailure, isOutage } from '../database/failures';
import type { InboundMessage } from '../gateways/network';
import { answerErrors, logRequests } from '../http/replies';
import { availabilityTested } from '../membership/availability';
import { participantsListed } from '../membership/participants';
import { reportReady } from '../membership/reports';
import { keepNotice, type Callback } from '../notices/keep';
import { recallMessageFailed, recallReceived, recallRefused } from '../recalls/from-network';
import { lookupAnswered } from '../recipients/directory';
import { hasOddDeadline, paymentRequested, requestRefused } from '../requests/from-network';
import { finalStatusReceived } from '../transfers/final-status';
import { transferReceived } from '../transfers/incoming';
import { moneyReturned } from '../transfers/returns';

type CallbackHandlers = {
  [Type in InboundMessage['type']]: (
    context: Context,
    message: InboundMessage & { type: Type },
    callback: Callback,
  ) => unknown;
};

const HANDLERS: CallbackHandlers = {
  lookupAnswered,
  ibanChecked: answerIbanCheck,
  transferReceived,
  moneyReturned,
  async recallReceived(context, message, callback) {
    if (await recallReceived(context, message)) return;
    const summary = `Recall of a transfer that the bank has not credited: ${message.reason ?? 'no known reason'}`;
    await keepNotice(context, callback, { kind: 'recall', reference: message.endToEndId, summary });
  },
  async recallRefused(context, message, callback) {
    if (await recallRefused(context, message)) return;
    const summary = 'Refusal of a recall that the bank has not made';
    await keepNotice(context, callback, { kind: 'recall', reference: message.endToEndId, summary });
  },
  recallMessageFailed,
  aliasCreated,
  aliasModified: aliasChanged,
  aliasRemoved: aliasChanged,
  aliasChangeRefused,
  claimReported: (context, message) => claimReported(context, message).then(() => settleAliasesSoon(context)),
  claimRefused: (context, message) => claimRefused(context, message).then(() => settleAliasesSoon(context)),
  claimUnknown,
  async paymentRequested(context, message, callback) {
    await paymentRequested(context, message);
    if (!hasOddDeadline(message)) return;
    const summary = `A request has the deadline ${message.expiresAt?.slice(0, 10)}`;
    await keepNotice(context, callback, { kind: 'warning', reference: message.endToEndId, summary });
  },
  async requestRefused(context, message, callback) {
    if (await requestRefused(context, message)) return;
    const summary = 'Refusal of a request that the bank has not made';
    await keepNotice(context, callback, { kind: 'unapplied', reference: message.endToEndId, summary });
  },
  availabilityTested,
  participantsListed,
  reportReady,
  async transferEnded(context, status, { path }) {
    if (!(await finalStatusReceived(context, status))) context.log.warn({ path }, 'callback unmatched');
  },
  async notice(context, notice, callback) {
    for (const outcome of notice.outcomes ?? []) await handle(context, outcome, callback);
    await keepNotice(context, callback, notice);
  },
  noEffect: () => {},
};

const handle = <Type extends InboundMessage['type']>(
  context: Context,
  message: InboundMessage & { type: Type },
  callback: Callback,
) => HANDLERS[message.type as Type](context, message, callback);

/** A page of a report is the largest. */
const readBytes = express.raw({ type: () => true, limit: '64mb' });
const MAX_PATH_LENGTH = 200;

const receive = (request: Request, response: Response): Promise<Callback> =>
  new Promise((resolve) => {
    readBytes(request, response, (error?: unknown) =>
      resolve({
        path: request.path.slice(0, MAX_PATH_LENGTH),
        body: error ? null : new TextDecoder().decode(request.body as Buffer | undefined),
      }),
    );
  });

/** What is not JSON stays text. */
function parsed(body: string | null): unknown {
  try {
    return JSON.parse(body ?? '');
  } catch {
    return body;
  }
}

async function applyOrKeep(context: Context, callback: Callback): Promise<unknown> {
  const message = context.network.read(callback.path, parsed(callback.body));
  if (!message) {
    const summary = callback.body === null ? 'The body was too large, or broken off' : 'Unknown path or content';
    return keepNotice(context, callback, { kind: 'unreadable', summary });
  }
  try {
    return await handle(context, message, callback);
  } catch (error) {
    if (isOutage(error)) throw error;
    context.log.error({ path: callback.path, failure: describeFailure(error) }, 'callback failed');
    return keepNotice(context, callback, {
      kind: 'unapplied',
      summary: 'The server failed to apply it',
      reference: 'endToEndId' in message ? message.endToEndId : undefined,
      confidential: message.type === 'lookupAnswered' || (message.type === 'notice' && message.confidential),
    });
  }
}

/**
 * What the payment network reaches. It believes every caller, so the entry point must give it a listener of its own
 * that demands the network's certificate. Whatever it is sent is applied or kept, and then acknowledged, since the
 * network would only send it again. Only while the database is out is it asked to.
 */
export function createCallbacks(context: Context): Express {
  const app = express().set('etag', false).set('x-powered-by', false);
  app.use(logRequests(context.log));
  app.use(async (request, response) => {
    await applyOrKeep(context, await receive(request, response));
    response.status(202).end();
  });
  return app.use(answerErrors(context.log));
}
