import { createRequire } from 'node:module';
import { isIP } from 'node:net';
import { SECOND } from '@kinkeli/core';
import express, { type RequestHandler, type Router } from 'express';
import { z } from 'zod';
import type { Controls } from './controls';
import type { LocalPush } from './push';
import type { WorldState } from './state';

const PUSH_WAIT = 25 * SECOND;

/** The very decoder that the browser's scanner was built against. It would otherwise come from a CDN. */
const DECODER = createRequire(createRequire(import.meta.url).resolve('barcode-detector')).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);

/** A web page can point a name of its own at this machine, and would then count as the same origin. */
const refuseOtherNames: RequestHandler = ({ hostname }, response, next) =>
  hostname === 'localhost' || isIP(hostname) ? next() : response.sendStatus(403);

/** The routes under `/dev`. */
export function devRoutes(controls: Controls, state: () => WorldState, push: LocalPush): Router {
  const router = express.Router().use(refuseOtherNames);

  router.get('/state', (_request, response) => response.json(state()));
  router.get('/zxing_reader.wasm', (_request, response) => response.sendFile(DECODER, { dotfiles: 'allow' }));

  router.get('/push/:token', async (request, response) => {
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), PUSH_WAIT);
    response.on('close', () => patience.abort());
    const messages = await push.take(request.params.token, patience.signal);
    clearTimeout(timer);
    response.set('Cache-Control', 'no-store').json({ messages });
  });

  for (const [name, act] of Object.entries(controls)) {
    router.post(`/${name}`, express.json(), async (request, response) => {
      // Another site's page can post a form here, but not JSON.
      if (!request.body) return response.status(415).json({ error: 'Send a JSON body, even if it is only {}.' });
      try {
        return response.json((await act(request.body)) ?? {});
      } catch (error) {
        if (!(error instanceof Error)) throw error;
        return response
          .status(400)
          .json({ error: error instanceof z.ZodError ? z.prettifyError(error) : error.message });
      }
    });
  }
  return router;
}
