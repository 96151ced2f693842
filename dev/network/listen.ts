import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export interface Listener {
  port: number;
  /** On loopback. */
  url: string;
  /** Cuts the connections that are open, waiting reads included. */
  close(): Promise<void>;
}

/** Port 0 takes a free one. */
export async function listen(handler: RequestListener, port = 0, host = LOOPBACK): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: 65_000 }, handler).listen(port, host);
  await once(server, 'listening');
  const taken = (server.address() as AddressInfo).port;
  return {
    port: taken,
    url: `http://${LOOPBACK}:${taken}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
