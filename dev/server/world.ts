import { HOUR } from '@kinkeli/core';
import { openPool } from '@kinkeli/server/database/connect';
import { migrateDatabase } from '@kinkeli/server/database/migrate';
import { createSmtpMail } from '@kinkeli/server/gateways/smtp';
import cors from 'cors';
import express from 'express';
import type { Pool } from 'pg';
import { listen, LOOPBACK } from '../network/listen';
import { createControls, type Controls } from './controls';
import {
  createDatabaseIfMissing,
  emptyTables,
  loadSnapshot,
  refuseForeignData,
  takeSnapshot,
  type Snapshot,
} from './database';
import { createInbox, startMailServer } from './inbox';
import { createLocalPush } from './push';
import { devRoutes } from './routes';
import { isSeeded, seed } from './seed';
import { devSettings } from './settings';
import { startStack, type Surroundings } from './stack';
import { stateOf } from './state';

export interface WorldOptions {
  /** The database is created, migrated and seeded as needed. */
  databaseUrl: string;
  /** The IP address to listen on. Loopback by default. */
  host?: string;
  /** 0 takes a free one. */
  port: number;
  /** The folder of the exported web app, to serve beside the API. */
  webRoot?: string;
  /** Where the web app is served from, if elsewhere. */
  appOrigin?: string;
}

/** Long enough to see the app wait. */
const NETWORK_DELAY = 600;

/** Seeding takes seconds and copying its rows back does not, so a recent seed is used again. */
function createSeeder(pool: Pool, surroundings: Surroundings) {
  let last: { at: number; rows: Snapshot } | undefined;
  return async () => {
    await emptyTables(pool);
    if (last && Date.now() - last.at < HOUR) return loadSnapshot(pool, last.rows);
    await seed(surroundings);
    last = { at: Date.now(), rows: await takeSnapshot(pool) };
  };
}

async function assemble(options: WorldOptions, onStop: (step: () => Promise<unknown>) => void) {
  const { databaseUrl, host = LOOPBACK, port, webRoot, appOrigin } = options;
  const front = express();
  const listener = await listen(front, port, host);
  const url = `http://${host}:${listener.port}`;
  onStop(listener.close);

  await createDatabaseIfMissing(databaseUrl);
  const pool = openPool(databaseUrl, 1);
  onStop(() => pool.end());
  await refuseForeignData(pool);
  await migrateDatabase(pool);

  const inbox = createInbox();
  const push = createLocalPush();
  const mailServer = await startMailServer(inbox);
  onStop(mailServer.stop);
  const surroundings: Surroundings = {
    settings: devSettings(url),
    databaseUrl,
    mail: createSmtpMail({ url: mailServer.url, from: 'Kinkeli <no-reply@kinkeli.example>' }),
    sms: inbox.sms,
    push: push.sender,
  };

  const startAfresh = createSeeder(pool, surroundings);
  if (!(await isSeeded(pool))) await startAfresh();

  async function start() {
    const started = await startStack(surroundings, NETWORK_DELAY);
    started.server.startWorker();
    return started;
  }
  let stack = await start();
  /** Calls that arrive during a reset wait for it. */
  let resetting = Promise.resolve();
  const ready = () => resetting.then(() => stack);
  onStop(async () => (await ready()).stop());

  async function reset() {
    await stack.stop();
    try {
      await startAfresh();
      inbox.clear();
      push.clear();
    } finally {
      stack = await start();
    }
  }

  const controls: Controls = {
    ...createControls(ready),
    reset() {
      const done = resetting.then(reset);
      resetting = done.catch(() => {});
      return done;
    },
  };
  const state = () => stateOf(stack, inbox);
  const routes = devRoutes(controls, state, push);

  if (appOrigin) front.use(cors({ origin: [appOrigin], exposedHeaders: '*', maxAge: 3600 }));
  front.use('/dev', routes);
  if (webRoot) front.use(express.static(webRoot));
  front.use(async (request, response) => (await ready()).server.api(request, response));

  return {
    url,
    ...controls,
    inbox,
    state,
    /** For the console to mount under its own `/dev`. */
    routes,
    /** The server's time. */
    now: () => stack.clock.now(),
    /** The pushes that apps have received, oldest first. */
    pushes: push.delivered,
  };
}

/** The real server with every stand-in around it, and the test customers in it. */
export async function startWorld(options: WorldOptions) {
  const steps: (() => Promise<unknown>)[] = [];
  async function stop() {
    for (const step of steps.splice(0).reverse()) await step();
  }
  try {
    return { ...(await assemble(options, (step) => steps.push(step))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export type World = Awaited<ReturnType<typeof startWorld>>;
