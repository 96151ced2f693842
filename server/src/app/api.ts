import { endpoints, type Endpoint, type EndpointName } from '@kinkeli/core';
import { sql } from 'drizzle-orm';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { accountRoutes } from '../accounts/routes';
import { aliasRoutes } from '../aliases/routes';
import type { Context } from '../context';
import type { Connection, Handlers } from '../http/handlers';
import { answerErrors, logRequests, sendRefusal, UNAVAILABLE } from '../http/replies';
import { identityRoutes } from '../identity/routes';
import { notificationRoutes } from '../notifications/routes';
import { recipientRoutes } from '../recipients/routes';
import { SHARE_PATH } from '../requests/present';
import { requestRoutes } from '../requests/routes';
import { serveSharePage } from '../requests/share-page';
import { scheduleRoutes } from '../schedules/routes';
import { signInRoutes } from '../sign-in/routes';
import { isRefused, refuse } from '../support/refusal';
import { transferRoutes } from '../transfers/routes';
import { readCall, type AnyCall } from './calls';
import { getOverview } from './overview';

const BODY_LIMIT = '16kb';
/** A call that waits costs a socket and little else. */
const WAITS_PER_CALL = 20;

const handlers: Handlers = {
  getOverview,
  ...signInRoutes,
  ...identityRoutes,
  ...accountRoutes,
  ...recipientRoutes,
  ...transferRoutes,
  ...requestRoutes,
  ...scheduleRoutes,
  ...aliasRoutes,
  ...notificationRoutes,
};

function serve(context: Context, name: EndpointName, room: { left: number }): RequestHandler {
  // `readCall` has checked the call against this endpoint's schemas.
  const handle = handlers[name] as (context: Context, call: AnyCall, connection: Connection) => Promise<unknown>;
  return async (request, response) => {
    if (room.left === 0) return sendRefusal(response, UNAVAILABLE);
    room.left -= 1;
    try {
      const call = await readCall(context, name, request);
      const connection = { address: () => request.ip ?? '', events: response };
      const outcome = isRefused(call) ? call : await handle(context, call, connection);
      if (isRefused(outcome)) sendRefusal(response, outcome);
      else response.json(outcome);
    } finally {
      room.left += 1;
    }
  };
}

/** What customers reach: the contract's calls, the share page and the health checks. */
export function createApi(context: Context): Express {
  const { settings, log, db } = context;
  const app = express().set('etag', false).set('x-powered-by', false).set('trust proxy', settings.trustedProxies);
  app.use(logRequests(log), helmet(), (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  const readJson = express.json({ limit: BODY_LIMIT });
  const working = { left: settings.maxCallsInFlight };
  const waiting = { left: settings.maxCallsInFlight * WAITS_PER_CALL };
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const { method, path, waits }: Endpoint = endpoints[name];
    app[method](path, readJson, serve(context, name, waits ? waiting : working));
  }

  app.get(`${SHARE_PATH}:token`, serveSharePage(context));
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.get('/ready', async (_request, response) => {
    await db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
  app.use((_request, response) => sendRefusal(response, refuse('NOT_FOUND')));
  return app.use(answerErrors(log));
}
