import { EventEmitter, once } from 'node:events';
import type { PushMessage } from '@kinkeli/core/api';
import type { PushSender } from '@kinkeli/server/gateways/messaging';

const KEPT = 100;

/** A push provider with no third party: the dev app waits on its token's queue. */
export function createLocalPush() {
  const arrivals = new EventEmitter().setMaxListeners(0);
  const queues = new Map<string, PushMessage[]>();
  let delivered: PushMessage[] = [];

  const sender: PushSender = {
    async send(token, message) {
      queues.set(token, [...(queues.get(token) ?? []), message].slice(-KEPT));
      arrivals.emit(`for ${token}`);
    },
  };

  return {
    sender,
    /** Waits for messages. Once `signal` aborts it gives none, and leaves the queue for the next call. */
    async take(token: string, signal: AbortSignal): Promise<PushMessage[]> {
      if (!queues.has(token)) await once(arrivals, `for ${token}`, { signal }).catch(() => {});
      if (signal.aborted) return [];
      const messages = queues.get(token) ?? [];
      queues.delete(token);
      delivered = [...delivered, ...messages].slice(-KEPT);
      return messages;
    },
    /** What apps have taken, oldest first. */
    delivered: () => delivered,
    clear() {
      queues.clear();
      delivered = [];
    },
  };
}

export type LocalPush = ReturnType<typeof createLocalPush>;
