import { sql } from 'drizzle-orm';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import { demandWritable, ping } from './connect';

const CHANNEL = 'kinkeli';
/** A NOTIFY payload holds 8,000 bytes, and a topic is a UUID or an end-to-end id. */
const TOPICS_PER_NOTIFY = 200;
const HEARTBEAT = 500;
const RECONNECT_DELAY = 250;

/** Selecting from this wakes whoever waits on the topics in `payloads`, in any process, once the transaction commits. */
export const SIGNALS = sql`unnest(${sql.placeholder('payloads')}::text[]) payload, pg_notify(${CHANNEL}, payload)`;

export const payloadsOf = (topics: string[]): string[] =>
  Array.from({ length: Math.ceil(topics.length / TOPICS_PER_NOTIFY) }, (_, index) =>
    topics.slice(index * TOPICS_PER_NOTIFY, (index + 1) * TOPICS_PER_NOTIFY).join(),
  );

interface Watch<T> {
  topic: string;
  /** In milliseconds. */
  timeout: number;
  read: () => Promise<T>;
  until: (value: T) => boolean;
  /** The client that waits, and can ask again. It emits `close` when it has gone, and is answered at once at shutdown. */
  caller?: EventEmitter;
}

export interface Signals {
  /** Reads now and at each signal, until the value is the awaited one or time is up. Returns the last value read. */
  watch<T>(watch: Watch<T>): Promise<T>;
  /** Resolves once signals are being received, and rejects if that takes more than `timeout` milliseconds. */
  connected(timeout: number): Promise<unknown>;
  close(): Promise<void>;
}

export async function listenForSignals(pool: Pool, stopping: AbortSignal): Promise<Signals> {
  const topics = new EventEmitter().setMaxListeners(0);
  const connection = Object.assign(new EventEmitter(), { live: false });
  const closing = new AbortController();
  const wakeEveryone = () => topics.eventNames().forEach((topic) => topics.emit(topic));
  stopping.addEventListener('abort', wakeEveryone);

  async function listenUntilLost(): Promise<void> {
    const client = await pool.connect();
    try {
      client.on('notification', ({ payload }) => payload?.split(',').forEach((topic) => topics.emit(topic)));
      await client.query(ping(`listen ${CHANNEL}`));
      connection.live = true;
      connection.emit('live');
      // PostgreSQL keeps no NOTIFY for a listener that was disconnected, so every waiter reads again.
      wakeEveryone();
      // A connection that nothing is written on can fall silent, or stay with a former primary, unnoticed.
      for (;;) await sleep(HEARTBEAT, null, { signal: closing.signal }).then(() => demandWritable(client));
    } finally {
      connection.live = false;
      client.release(true);
    }
  }

  const listening = (async () => {
    while (!closing.signal.aborted) {
      await listenUntilLost().catch(() => sleep(closing.signal.aborted ? 0 : RECONNECT_DELAY));
    }
  })();

  return {
    async watch({ topic, timeout, read, until, caller }) {
      let over = timeout <= 0;
      let signalled = false;
      let resume = () => {};
      const wake = () => {
        signalled = true;
        resume();
      };
      const giveUp = () => {
        over = true;
        resume();
      };
      const timer = setTimeout(giveUp, timeout);
      topics.on(topic, wake);
      caller?.on('close', giveUp);
      try {
        for (;;) {
          signalled = false;
          const value = await read();
          if (until(value) || over || (caller && stopping.aborted)) return value;
          if (!signalled) await new Promise<void>((resolve) => (resume = resolve));
          // At the timeout a client will poll again. Any other waiter reads once more, in case a signal was lost.
          if (!signalled && caller) return value;
        }
      } finally {
        clearTimeout(timer);
        topics.off(topic, wake);
        caller?.off('close', giveUp);
      }
    },
    connected: async (timeout) => connection.live || once(connection, 'live', { signal: AbortSignal.timeout(timeout) }),
    async close() {
      closing.abort();
      await listening;
    },
  };
}
