import type { Database } from './database/connect';
import type { Signals } from './database/signals';
import type { Outside } from './outside';
import type { Tasks } from './support/tasks';

/** All that work on the database alone needs, such as an operator's command. */
export type Store = Pick<Outside, 'pool' | 'clock' | 'settings'>;

/** The first argument of the server's functions. */
export interface Context extends Outside {
  db: Database;
  signals: Signals;
  tasks: Tasks;
  /** Aborted when the process begins to shut down. */
  stopping: AbortSignal;
}
