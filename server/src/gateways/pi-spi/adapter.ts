import { Pool } from 'undici';
import type { Delivery, PaymentNetwork } from '../network';
import { movesMoney } from '../priority';
import { readCallback } from './read';
import { writeMessage } from './write';

export interface PiSpiOptions {
  /** The address of the participant interface. Message paths are added to its own. */
  url: string;
  /** In PEM: the authority that signed the network's certificate, then the bank's certificate and key. */
  tls?: Record<'ca' | 'cert' | 'key', string | Buffer>;
}

export interface PiSpi extends PaymentNetwork {
  /** Lets the sends in flight finish. Later ones are `unreachable`. */
  close(): Promise<unknown>;
}

const CONNECTIONS = 64;
const HEADERS = { 'content-type': 'application/json' };

/** Only `dispatch` tells when a request is about to be written, which is what parts `unreachable` from `unknown`. */
function post(pool: Pool, path: string, body: string, timeout: number): Promise<Delivery> {
  const deadline = performance.now() + timeout;
  return new Promise((resolve) => {
    let abortStarted: (() => void) | undefined;
    let ended = false;
    let status = 0;

    const end = (taken: boolean) => {
      ended = true;
      clearTimeout(timer);
      if (taken) resolve('taken');
      else resolve(abortStarted ? 'unknown' : 'unreachable');
    };
    const timer = setTimeout(() => {
      end(false);
      abortStarted?.();
    }, timeout);

    pool.dispatch(
      { path, method: 'POST', headers: HEADERS, body },
      {
        onConnect(abort) {
          // After a stall of the process, a connection can come free before the overdue timer fires.
          if (ended || performance.now() >= deadline) abort();
          else abortStarted = abort;
        },
        onHeaders(statusCode) {
          status = statusCode;
          return true;
        },
        onData: () => true,
        onComplete: () => end(status >= 200 && status < 300),
        onError: () => end(false),
      },
    );
  });
}

export function createPiSpi({ url, tls }: PiSpiOptions): PiSpi {
  const { origin, pathname } = new URL(url);
  const prefix = pathname.replace(/\/$/, '');
  const openPool = () => new Pool(origin, { connections: CONNECTIONS, connect: tls });
  const [forMoney, forTheRest] = [openPool(), openPool()];
  return {
    async send(message, timeout) {
      const written = writeMessage(message);
      const pool = movesMoney(message) ? forMoney : forTheRest;
      return written ? post(pool, prefix + written.path, JSON.stringify(written.body), timeout) : 'unsendable';
    },
    read: readCallback,
    close: () => Promise.all([forMoney.close(), forTheRest.close()]),
  };
}
