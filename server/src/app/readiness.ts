import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import type { Context } from '../context';
import { demandWritable, PING_TIMEOUT } from '../database/connect';
import { sendRefusal, UNAVAILABLE } from '../http/replies';
import { within } from '../support/time';

async function checkPool(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await demandWritable(client);
  } catch (error) {
    client.release(true);
    throw error;
  }
  client.release();
}

/** Whether this process could take a payment and report its outcome. It answers in good time, whatever the database does. */
export function serveReadiness({ pool, signals, stopping }: Context): RequestHandler {
  // Anyone can ask, so those who ask together share one check, and one connection.
  let check: Promise<boolean> | undefined;
  return async (_request, response) => {
    check ??= within(PING_TIMEOUT, Promise.all([checkPool(pool), signals.connected(PING_TIMEOUT)]))
      .then(() => !stopping.aborted)
      .catch(() => false)
      .finally(() => (check = undefined));
    if (await check) response.json({ status: 'ok' });
    else sendRefusal(response, UNAVAILABLE);
  };
}
