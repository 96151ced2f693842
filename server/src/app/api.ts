import { endpoints, FIRST_VERSION, type Endpoint, type EndpointName } from '@kinkeli/core';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import { accountRoutes } from '../accounts/routes';
import { alertRoutes } from '../alerts/routes';
import { aliasRoutes } from '../aliases/routes';
import type { Context } from '../context';
import type { Connection, Handlers } from '../http/handlers';
import { callHeaders, pageHeaders } from '../http/headers';
import { answerErrors, logRequests, refusalFor, sendRefusal, UNAVAILABLE } from '../http/replies';
import { identityRoutes } from '../identity/routes';
import { notificationRoutes } from '../notifications/routes';
import { recallRoutes } from '../recalls/routes';
import { recipientRoutes } from '../recipients/routes';
import { SHARE_PATH } from '../requests/present';
import { requestRoutes } from '../requests/routes';
import { serveSharePage } from '../requests/share-page';
import { scheduleRoutes } from '../schedules/routes';
import { signInRoutes } from '../sign-in/routes';
import { statementRoutes } from '../statements/routes';
import { isRefused, refuse } from '../support/refusal';
import { transferRoutes } from '../transfers/routes';
import { createAdmission, type Admit } from './admission';
import { readCall, type AnyCall } from './calls';
import { getOverview } from './overview';
import { serveReadiness } from './readiness';
import { unlock } from './unlock';
import { fitTo, statedVersion } from './versions';

const BODY_LIMIT = '16kb';

/** Express tries the routes in this order, so the most frequent come first. */
const handlers: Handlers = {
  ...recipientRoutes,
  ...transferRoutes,
  ...notificationRoutes,
  unlock,
  getOverview,
  ...signInRoutes,
  ...identityRoutes,
  ...accountRoutes,
  ...statementRoutes,
  ...recallRoutes,
  ...requestRoutes,
  ...scheduleRoutes,
  ...aliasRoutes,
  ...alertRoutes,
};

function serve(context: Context, name: EndpointName, admit: Admit): RequestHandler {
  // `readCall` has checked the call against this endpoint's schemas.
  const handle = handlers[name] as (context: Context, call: AnyCall, connection: Connection) => Promise<unknown>;

  async function answer(request: Request, response: Response, version: string): Promise<unknown> {
    const leave = admit(name);
    if (!leave) return UNAVAILABLE;
    try {
      const call = await readCall(context, name, request);
      const connection = { version, address: () => request.ip ?? '', events: response };
      return isRefused(call) ? call : await handle(context, call, connection);
    } catch (error) {
      return refusalFor(error, context.log, response);
    } finally {
      leave();
    }
  }

  return async (request, response) => {
    const started = performance.now();
    const version = statedVersion(request) ?? FIRST_VERSION;
    const outcome = await answer(request, response, version);
    if (isRefused(outcome)) sendRefusal(response, outcome);
    else response.json(fitTo(version, outcome));
    context.meter?.callAnswered(name, isRefused(outcome) ? outcome.body.errorCode : 'ok', performance.now() - started);
  };
}

/** What customers reach: the contract's calls, the share page and the health checks. */
export function createApi(context: Context): Express {
  const { settings, log } = context;
  const app = express().set('etag', false).set('x-powered-by', false).set('trust proxy', settings.trustedProxies);
  app.use(logRequests(log), callHeaders);

  const readJson = express.json({ limit: BODY_LIMIT });
  const admit = createAdmission(context);
  for (const name of Object.keys(handlers) as EndpointName[]) {
    const { method, path }: Endpoint = endpoints[name];
    app[method](path, readJson, serve(context, name, admit));
  }

  app.get(`${SHARE_PATH}:token`, pageHeaders, serveSharePage(context));
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.get('/ready', serveReadiness(context));
  app.use((_request, response) => sendRefusal(response, refuse('NOT_FOUND')));
  return app.use(answerErrors(log));
}
