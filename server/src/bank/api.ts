import express, { type Express, type Request, type RequestHandler } from 'express';
import type { Socket } from 'node:net';
import type { Context, Store } from '../context';
import { answerErrors, logRequests, sendError, sendRefusal, UNAVAILABLE } from '../http/replies';
import { refuse } from '../support/refusal';
import { putAccountStatus } from './account-status';
import { getAccount } from './accounts';
import { BANK_CALLS, type BankCall, type BankCallName, type BankInput, type BankOutput } from './contract';
import { putCustomer } from './customers';
import { listMovements } from './movements';
import { putPosting } from './postings';
import { BANK_HTTP_STATUS, isRefusal, type BankRefusal } from './refusals';

const BODY_LIMIT = '64kb';

type Handler<Input, Output> = (store: Store, input: Input, actor: string) => Promise<Output | BankRefusal>;

const HANDLERS: { [Name in BankCallName]: Handler<BankInput<Name>, BankOutput<Name>> } = {
  putPosting,
  listMovements,
  getAccount,
  putAccountStatus,
  putCustomer,
};

async function handle(store: Store, name: BankCallName, request: Request, actor: string): Promise<object> {
  const { method, params, input }: BankCall = BANK_CALLS[name];
  const path = params?.safeParse(request.params);
  const rest = input?.safeParse(method === 'get' ? request.query : request.body);
  const issue = (path?.error ?? rest?.error)?.issues[0];
  if (issue) {
    const unknownKeys = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    return { errorCode: 'INVALID_REQUEST', field: [...issue.path, ...unknownKeys].join('.') || undefined };
  }
  return (HANDLERS[name] as Handler<object, object>)(store, { ...rest?.data, ...path?.data }, actor);
}

/**
 * What the bank's other systems reach. It believes every caller, so the entry point must give it a listener of its own
 * that admits only them. `actorOf` names the one behind a connection, for the audit trail.
 */
export function createBankApi(context: Context, actorOf: (socket: Socket) => string): Express {
  const app = express().set('etag', false).set('x-powered-by', false).set('strict routing', true);
  let room = context.settings.maxCallsInFlight;

  const serve =
    (name: BankCallName): RequestHandler =>
    async (request, response) => {
      if (room === 0) return sendRefusal(response, UNAVAILABLE);
      room -= 1;
      try {
        const body = await handle(context, name, request, actorOf(request.socket));
        if (isRefusal(body)) sendError(response, BANK_HTTP_STATUS[body.errorCode], body);
        else response.json(body);
      } finally {
        room += 1;
      }
    };

  app.use(logRequests(context.log), express.json({ limit: BODY_LIMIT }));
  for (const name of Object.keys(BANK_CALLS) as BankCallName[]) {
    const { method, path } = BANK_CALLS[name];
    app[method](path, serve(name));
  }
  app.use((_request, response) => sendRefusal(response, refuse('NOT_FOUND')));
  return app.use(answerErrors(context.log));
}
