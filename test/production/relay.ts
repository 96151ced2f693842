import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { connect as connectTls, createServer as createTlsServer } from 'node:tls';
import { LOOPBACK } from '@kinkeli/dev/network/listen';

/** Passes bytes from a free loopback port to an address. `accept` and `dial` are the TLS options of each side, if any. */
export async function startRelay(to: { host: string; port: number }, { accept, dial } = {}) {
  const sockets = new Set<Socket>();
  let open = true;
  let hung = false;
  let watch;

  function join(near: Socket) {
    if (!open) return near.destroy();
    if (hung) return sockets.add(near.on('error', () => {}));
    const far = dial ? connectTls({ ...to, ...dial }) : connect(to);
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(socket);
      socket.setNoDelay().pipe(other);
      socket.on('error', () => other.destroy()).on('close', () => sockets.delete(socket));
    }
    near.on('data', (bytes) => watch?.(bytes, [near, far]));
  }

  const server = (accept ? createTlsServer(accept, join) : createServer(join)).listen(0, LOOPBACK);
  await once(server, 'listening');

  function cut() {
    open = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    host: `${LOOPBACK}:${server.address().port}`,
    /** Ends every connection, and each new one until `mend`. */
    cut,
    mend: () => void (open = true),
    /** The open connections fall silent, as when a machine loses power. Returns a reader of what new ones send. */
    freeze() {
      let sent = '';
      sockets.forEach((socket) => socket.unpipe());
      server.on('connection', (socket) => socket.on('data', (bytes) => (sent += bytes)));
      return () => sent;
    },
    /** Every connection, open or new, gets no answer until the returned function is called. */
    hang() {
      hung = true;
      sockets.forEach((socket) => socket.unpipe());
      return () => {
        hung = false;
        sockets.forEach((socket) => socket.destroy());
      };
    },
    /** The next connection to send this text then falls silent. */
    silenceAfter: (text: string) =>
      new Promise<void>((resolve) => {
        watch = (bytes, ends) => {
          if (!bytes.includes(text)) return;
          ends.forEach((socket) => socket.unpipe());
          watch = undefined;
          resolve();
        };
      }),
    close() {
      cut();
      server.close();
    },
  };
}
