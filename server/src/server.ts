import type { Express } from 'express';
import type { Context } from './context';
import { openDatabase } from './database/connect';
import { listenForSignals } from './database/signals';
import { createApi } from './http/api';
import { createCallbacks } from './http/callbacks';
import type { Outside } from './outside';
import { createTasks } from './support/tasks';
import { runDue, startWorker } from './worker';

export interface Server {
  api: Express;
  callbacks: Express;
  context: Context;
  runDue(): Promise<void>;
  startWorker(): void;
  /**
   * Stops the worker, answers the waiting reads and finishes the background tasks.
   * Calls are still served, so an entry point calls it before closing its listeners and once more after.
   */
  stop(): Promise<void>;
}

export async function startServer(outside: Outside): Promise<Server> {
  const context: Context = {
    ...outside,
    db: openDatabase(outside.pool),
    signals: await listenForSignals(outside.pool),
    tasks: createTasks(outside.log),
  };
  let stopWorker: (() => void) | undefined;
  return {
    api: createApi(context),
    callbacks: createCallbacks(context),
    context,
    runDue: () => runDue(context),
    startWorker() {
      stopWorker ??= startWorker(context);
    },
    async stop() {
      stopWorker?.();
      await context.signals.close();
      await context.tasks.finished();
    },
  };
}
