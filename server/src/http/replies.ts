import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { describeFailure, isOutage } from '../database/failures';
import { refuse, type Refused } from '../support/refusal';
import { HTTP_STATUS } from './statuses';

const REQUEST_ID = 'Request-Id';

export const UNAVAILABLE = refuse('SERVICE_UNAVAILABLE', { retryAfter: 1 });

export function sendError(response: Response, status: number, body: { errorCode: string; retryAfter?: number }): void {
  response.locals.errorCode = body.errorCode;
  if (body.retryAfter !== undefined) response.set('Retry-After', String(body.retryAfter));
  response.status(status).json(body);
}

export const sendRefusal = (response: Response, { body }: Refused): void =>
  sendError(response, HTTP_STATUS[body.errorCode], body);

/** Logs one line a request, with the route's pattern. The URL is left out, since its ids and query are personal data. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID, requestId);
    response.on('close', () =>
      log.info(
        {
          requestId,
          method: request.method,
          route: request.route?.path,
          status: response.writableEnded ? response.statusCode : null,
          errorCode: response.locals.errorCode,
          ms: Math.round(performance.now() - started),
        },
        'request',
      ),
    );
    next();
  };

/** Express and its body parser mark what is the client's fault with a 4xx `status`. */
const statusOf = (error: unknown): number => (error instanceof Error && 'status' in error ? Number(error.status) : 500);

/** Logs the server's own failure, and gives what the caller is told of it. */
export function refusalFor(error: unknown, log: Logger, response: Response): Refused {
  log.error({ requestId: response.getHeader(REQUEST_ID), failure: describeFailure(error) }, 'request failed');
  return isOutage(error) ? UNAVAILABLE : refuse('INTERNAL_ERROR');
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const status = statusOf(error);
    if (status < 500) return sendRefusal(response, refuse(status === 413 ? 'BODY_TOO_LARGE' : 'INVALID_REQUEST'));
    sendRefusal(response, refusalFor(error, log, response));
  };
