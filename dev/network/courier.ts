import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@kinkeli/core';
import { Agent } from 'undici';
import type { Store } from './store';

export interface WireMessage {
  path: string;
  body: Record<string, unknown>;
}

/** The delay of each copy of a callback that is delivered, in milliseconds: none loses it, and two repeat it. */
export type Mishandling = (callback: WireMessage) => number[];

const INTACT: Mishandling = () => [0];
const FIRST_RETRY = 25;
const LONGEST_RETRY = SECOND;
/** The bank could not read it, so sending it again is of no use. */
const UNREADABLE = [400, 404];

/** Delivers the network's callbacks at least once, to each of the bank's addresses in turn. */
export function createCourier(store: Store, mishandle = INTACT, onCallback?: (callback: WireMessage) => void) {
  const agent = new Agent({ connections: 64, headersTimeout: 10 * SECOND });
  const outbox = store.table<WireMessage>('outbox');
  const underway = new Set<Promise<void>>();
  const unreadable: WireMessage[] = [];
  let addresses: string[] = [];
  let turn = 0;
  let stopped = false;

  async function tryOnce(callback: WireMessage): Promise<boolean> {
    const origin = addresses[turn++ % addresses.length];
    if (!origin) return false;
    // The bank must never hear of something that a restart could make the network forget.
    await store.save();
    const { statusCode, body } = await agent.request({
      origin,
      path: callback.path,
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(callback.body),
    });
    await body.dump();
    if (!UNREADABLE.includes(statusCode)) return statusCode < 300;
    unreadable.push(callback);
    return true;
  }

  async function deliverCopy(callback: WireMessage, delay: number) {
    for (let wait = delay; !stopped; wait = Math.min(wait * 2 || FIRST_RETRY, LONGEST_RETRY)) {
      if (wait > 0) await sleep(wait);
      if (await tryOnce(callback).catch(() => false)) return;
    }
  }

  function deliver(id: string, callback: WireMessage, handling: Mishandling): Promise<void> {
    const delivery = Promise.all(handling(callback).map((delay) => deliverCopy(callback, delay))).then(() => {
      underway.delete(delivery);
      if (!stopped) outbox.delete(id);
    });
    underway.add(delivery);
    return delivery;
  }

  for (const [id, callback] of outbox) void deliver(id, callback, INTACT);

  /** What it returns resolves once the bank has acknowledged the callback, and never rejects. */
  const poster = (handling: Mishandling) => (path: string, body: WireMessage['body']) => {
    const id = randomUUID();
    onCallback?.({ path, body });
    outbox.set(id, { path, body });
    return deliver(id, { path, body }, handling);
  };

  return {
    unreadable,
    deliverTo(bankAddresses: string[]) {
      addresses = bankAddresses;
    },
    post: poster(mishandle),
    postIntact: poster(INTACT),
    async idle(): Promise<boolean> {
      const waited = underway.size > 0;
      while (underway.size > 0) await Promise.all(underway);
      return waited;
    },
    async stop() {
      stopped = true;
      addresses = [];
      await agent.destroy();
    },
  };
}

export type Courier = ReturnType<typeof createCourier>;
