import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { systemClock, type Clock } from '@kinkeli/server/gateways/clock';
import { aliasHandlers } from './aliases';
import { createAvailability } from './availability';
import { openBooks, type Platform } from './books';
import { createClaims } from './claims';
import { createClearing } from './clearing';
import { createCourier, type Mishandling, type WireMessage } from './courier';
import { createFailures, type Mishap } from './failures';
import { createIncoming } from './incoming';
import { listen } from './listen';
import { lookupHandlers } from './lookups';
import { createMembers } from './members';
import type { Handler } from './messages';
import { createNotices } from './notices';
import { outgoingHandlers } from './outgoing';
import { createRecalls } from './recalls';
import { createReports } from './reports';
import { createRequests } from './requests';
import { createReturns } from './returns';
import { memoryStore, type Store } from './store';

export interface NetworkOptions {
  clock?: Clock;
  /** How long a transfer from the bank takes to end, in milliseconds. At zero, the default, it is answered at once. */
  delay?: number;
  /** Without one, the books end with the process. */
  store?: Store;
  /** Sees each message from the bank before the network does. */
  onMessage?: (message: WireMessage) => void;
  /** Sees each callback once, as it sets out. */
  onCallback?: (callback: WireMessage) => void;
  mishandle?: Mishandling;
  /** What goes wrong with a message from the bank, however well formed it is. */
  mishap?: (message: WireMessage) => Mishap | undefined;
}

const TICK = 50;

/** A stand-in for PI-SPI and the institutions behind it, on a free loopback port. Tell it where to `deliverTo`. */
export async function startNetwork(options: NetworkOptions = {}) {
  const { clock = systemClock, delay = 0, store = memoryStore, onMessage, onCallback, mishandle, mishap } = options;
  const courier = createCourier(store, mishandle, onCallback);
  const platform: Platform = { books: openBooks(store), clock, post: courier.post };
  const clearing = createClearing(platform, delay);
  const failures = createFailures(platform);
  const members = createMembers(platform);
  const returns = createReturns(platform, clearing);
  const recalls = createRecalls(platform, returns);
  const availability = createAvailability(platform);
  const incoming = createIncoming(platform, clearing, [returns.takeAnswer, availability.takeAnswer]);
  const requests = createRequests(platform, incoming);
  const claims = createClaims(platform);
  const reports = createReports(platform);
  const handlers = new Map<string, Handler>(
    Object.entries({
      ...aliasHandlers(platform),
      ...lookupHandlers(platform),
      ...outgoingHandlers(platform, clearing, availability),
      ...members.handlers,
      ...incoming.handlers,
      ...requests.handlers,
      ...returns.handlers,
      ...recalls.handlers,
      ...claims.handlers,
      ...reports.handlers,
    }),
  );

  async function take(request: IncomingMessage): Promise<number> {
    const message = { path: request.url ?? '', body: (await json(request)) as WireMessage['body'] };
    onMessage?.(message);
    const handle = handlers.get(message.path);
    if (!handle) return 404;
    const acknowledged = failures.handle(message, handle, mishap?.(message));
    await store.save();
    return acknowledged ? 200 : 400;
  }

  async function runDue() {
    await Promise.all([clearing.runDue(), claims.runDue(), returns.runDue()]);
  }

  const listener = await listen(async (request, response) => {
    response.statusCode = await take(request).catch((error) => (error instanceof SyntaxError ? 400 : 500));
    response.end();
  });
  const ticker = setInterval(runDue, TICK);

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
    runDue,
    moneyIn: incoming.moneyIn,
    returnMoney: returns.returnMoney,
    returnable: returns.returnable,
    recallIn: recalls.recallIn,
    answerRecall: recalls.answerRecall,
    requestIn: requests.requestIn,
    answerRequest: requests.answerRequest,
    claimIn: claims.claimIn,
    answerClaim: claims.answerClaim,
    members: members.list,
    setMember: members.set,
    announceMembers: members.announce,
    availability: availability.report,
    testAvailability: availability.test,
    plantDifference: reports.plantDifference,
    notify: createNotices(platform),
    async stop() {
      clearInterval(ticker);
      await Promise.all([listener.close(), courier.stop()]);
      clearing.stop();
      returns.stop();
      await store.save();
    },
  };
}

export type Network = Awaited<ReturnType<typeof startNetwork>>;
