import type { Express } from 'express';
import type { Context } from '../context';
import { openDatabase } from '../database/connect';
import { listenForSignals } from '../database/signals';
import { warnOfUntestedCodes } from '../membership/availability';
import { pushNotifications } from '../notifications/push';
import type { Outside } from '../outside';
import { createApi } from './api';
import { createCallbacks } from './callbacks';
import { guardGateways } from './gateways';
import { createTasks } from './tasks';
import { runDue, startWorker } from './worker';

export interface Server {
  api: Express;
  callbacks: Express;
  context: Context;
  runDue(): Promise<void>;
  startWorker(): void;
  /** Stops the worker and answers the waiting reads. Calls in flight go on, so the listeners can then close. */
  drain(): void;
  /** Drains, finishes the background tasks and gives the pool its connection back. */
  stop(): Promise<void>;
}

export async function startServer(outside: Outside): Promise<Server> {
  const shutdown = new AbortController();
  const context: Context = {
    ...outside,
    ...guardGateways(outside),
    db: openDatabase(outside.pool),
    signals: await listenForSignals(outside.pool, shutdown.signal),
    tasks: createTasks(outside.log),
    onNotified: (notifications) => pushNotifications(context, notifications),
    stopping: shutdown.signal,
  };
  return {
    api: createApi(context),
    callbacks: createCallbacks(context),
    context,
    runDue: () => runDue(context),
    startWorker() {
      warnOfUntestedCodes(context);
      startWorker(context);
    },
    drain: () => shutdown.abort(),
    async stop() {
      shutdown.abort();
      await context.tasks.finished();
      await context.signals.close();
    },
  };
}
