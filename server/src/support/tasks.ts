import type { Logger } from 'pino';
import { describeFailure } from '../database/failures';

/** Work that goes on after a call is answered. Whatever must not be lost is also a row that the worker picks up. */
export interface Tasks {
  run(name: string, task: Promise<unknown>): void;
  finished(): Promise<void>;
}

export function createTasks(log: Logger): Tasks {
  const running = new Set<Promise<unknown>>();
  return {
    run(name, task) {
      const watched: Promise<unknown> = task
        .catch((error: unknown) => log.error({ task: name, failure: describeFailure(error) }, 'task failed'))
        .then(() => running.delete(watched));
      running.add(watched);
    },
    async finished() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
