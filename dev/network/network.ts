import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { systemClock, type Clock } from '@kinkeli/server/gateways/clock';
import { aliasHandlers } from './aliases';
import { openBooks, type Platform } from './books';
import { createClearing } from './clearing';
import { createCourier, type Mishandling, type WireMessage } from './courier';
import { createIncoming } from './incoming';
import { listen } from './listen';
import type { Handler } from './messages';
import { outgoingHandlers } from './outgoing';
import { createRequests } from './requests';
import { memoryStore, type Store } from './store';

export interface NetworkOptions {
  clock?: Clock;
  /** How long a transfer from the bank takes to end, in milliseconds. At zero, the default, it is answered at once. */
  delay?: number;
  /** Without one, the books end with the process. */
  store?: Store;
  /** Sees each message from the bank before the network does. */
  onMessage?: (message: WireMessage) => void;
  mishandle?: Mishandling;
}

const TICK = 50;

/** A stand-in for PI-SPI and the institutions behind it, on a free loopback port. Tell it where to `deliverTo`. */
export async function startNetwork(options: NetworkOptions = {}) {
  const { clock = systemClock, delay = 0, store = memoryStore, onMessage, mishandle } = options;
  const courier = createCourier(store, mishandle);
  const platform: Platform = { books: openBooks(store), clock, post: courier.post };
  const clearing = createClearing(platform, delay);
  const incoming = createIncoming(platform, clearing);
  const requests = createRequests(platform, incoming);
  const handlers = new Map<string, Handler>(
    Object.entries({
      ...aliasHandlers(platform),
      ...outgoingHandlers(platform, clearing),
      ...incoming.handlers,
      ...requests.handlers,
    }),
  );

  async function take(request: IncomingMessage): Promise<number> {
    const message = { path: request.url ?? '', body: (await json(request)) as WireMessage['body'] };
    onMessage?.(message);
    const handle = handlers.get(message.path);
    if (!handle) return 404;
    if (!handle(message.body)) return 400;
    await store.save();
    return 200;
  }

  const listener = await listen(async (request, response) => {
    response.statusCode = await take(request).catch((error) => (error instanceof SyntaxError ? 400 : 500));
    response.end();
  });
  const ticker = setInterval(clearing.runDue, TICK);

  return {
    url: listener.url,
    books: platform.books,
    /** Callbacks that the bank answered with 400 or 404. */
    unreadable: courier.unreadable,
    deliverTo: courier.deliverTo,
    /** Sends any callback, such as one that contradicts the books. It is never mishandled. */
    postIntact: courier.postIntact,
    /** Resolves when no callback is on its way, and says whether any was. */
    idle: courier.idle,
    mode: clearing.mode,
    setMode: clearing.setMode,
    runDue: clearing.runDue,
    moneyIn: incoming.moneyIn,
    returnMoney: incoming.returnMoney,
    requestIn: requests.requestIn,
    answerRequest: requests.answerRequest,
    async stop() {
      clearInterval(ticker);
      await Promise.all([listener.close(), courier.stop()]);
      clearing.stop();
      await store.save();
    },
  };
}

export type Network = Awaited<ReturnType<typeof startNetwork>>;
