import type { Logger } from 'pino';
import type { Tasks } from '../context';
import { describeFailure } from '../database/failures';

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
