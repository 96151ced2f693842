import { openPool } from '@kinkeli/server/database/connect';
import { createPiSpi } from '@kinkeli/server/gateways/pi-spi/adapter';
import type { Outside } from '@kinkeli/server/outside';
import { startServer } from '@kinkeli/server/app/server';
import { pino } from 'pino';
import { listen } from '../network/listen';
import { startNetwork } from '../network/network';
import { openStore } from '../network/store';
import { createClock } from './clock';

export type Surroundings = Pick<Outside, 'settings' | 'mail' | 'sms' | 'push'> & { databaseUrl: string };

/** The real server and adapter, joined to the stand-in network. All three take up where the database left off. */
export async function startStack({ databaseUrl, ...surroundings }: Surroundings, networkDelay: number) {
  const pool = openPool(databaseUrl);
  const log = pino({ level: 'error' });
  const store = await openStore(pool);
  const clock = createClock(store);
  const network = await startNetwork({ clock, store, delay: networkDelay });
  const adapter = createPiSpi({ url: network.url });
  const server = await startServer({ ...surroundings, pool, log, clock, network: adapter });
  const callbacks = await listen(server.callbacks);
  network.deliverTo([callbacks.url]);

  return {
    store,
    clock,
    network,
    server,
    /** Does all that is due by the clock, on both sides, and all that follows from it. */
    async catchUp() {
      await network.runDue();
      await server.runDue();
      do await server.context.tasks.finished();
      while (await network.idle());
    },
    async stop() {
      await server.stop();
      await network.stop();
      // Ending the pool fails the calls still being served, which must not write into a reset.
      log.level = 'silent';
      await Promise.all([callbacks.close(), adapter.close(), pool.end()]);
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
