import { createPiSpi } from '@kinkeli/server/gateways/pi-spi/adapter';
import type { Outside } from '@kinkeli/server/outside';
import { startServer } from '@kinkeli/server/server';
import { listen } from '../network/listen';
import { startNetwork } from '../network/network';
import { openStore } from '../network/store';
import { createClock } from './clock';

export type Surroundings = Omit<Outside, 'clock' | 'network'>;

/** The real server and adapter, joined to the stand-in network. All three take up where the database left off. */
export async function startStack(surroundings: Surroundings, networkDelay: number) {
  const store = await openStore(surroundings.pool);
  const clock = createClock(store);
  const network = await startNetwork({ clock, store, delay: networkDelay });
  const adapter = createPiSpi({ url: network.url });
  const server = await startServer({ ...surroundings, clock, network: adapter });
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
      await Promise.all([callbacks.close(), adapter.close()]);
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
