import type { Notification } from '@kinkeli/core/api';
import type { Database } from './database/connect';
import type { Signals } from './database/signals';
import type { Outside } from './outside';

/** Work that goes on after a call is answered. Whatever must not be lost is also a row that the worker picks up. */
export interface Tasks {
  run(name: string, task: Promise<unknown>): void;
  finished(): Promise<void>;
}

/** All that work on the database alone needs, such as an operator's command. */
export type Store = Pick<Outside, 'pool' | 'clock' | 'settings'>;

/** The first argument of the server's functions. */
export interface Context extends Outside {
  db: Database;
  signals: Signals;
  tasks: Tasks;
  /** Called with the notifications of each commit, to tell their customers' phones. */
  onNotified(notifications: Pick<Notification, 'userId' | 'sequence' | 'type' | 'event' | 'payloadId'>[]): void;
  /** Aborted when the process begins to shut down. */
  stopping: AbortSignal;
}
