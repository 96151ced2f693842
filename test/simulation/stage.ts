import type { WireMessage } from '@kinkeli/dev/network/courier';
import { startNetwork } from '@kinkeli/dev/network/network';
import { linkTo, Refused, type Link } from '@kinkeli/dev/server/client';
import { createClock } from '@kinkeli/dev/server/clock';
import { createInbox } from '@kinkeli/dev/server/inbox';
import { createPiSpi } from '@kinkeli/server/gateways/pi-spi/adapter';
import { Faults, Lost } from './faults';
import { TARIFF } from './model/tariff';
import { startMortalServer, type MortalServer } from './mortal-server';
import { createBankDatabase, enrol, SETTINGS, type Customer } from './population';
import { Witness } from './witness';

const SERVERS = 2;
const CUSTOMERS = 24;
const COUNTRIES = ['SN', 'BJ', 'CI'];
/** Some run out of money, and some into the daily limit. */
const BALANCES = [[40_000], [300_000, 0], [9_000_000], [60_000_000, 25_000_000]];
/** Close to a month's end, and to midnight in Benin. */
const START = Date.parse('2028-01-27T22:40:00Z');

export type LoggedMessage = WireMessage & { from?: 'network' };

/** Two servers on a new database, the stand-in network, and signed-in customers. A killed server is replaced. */
export async function buildStage(seed: number, onMessage?: (message: LoggedMessage) => void) {
  const database = await createBankDatabase();
  const clock = createClock();
  clock.advance(START - Date.now());
  const faults = new Faults(seed, clock);
  const witness = new Witness(clock);
  const inbox = createInbox();
  const network = await startNetwork({
    clock,
    onMessage,
    onCallback: (callback) => onMessage?.({ from: 'network', ...callback }),
    mishandle: (callback) => faults.onCallback(callback, network.books.returns.has(callback.body.msgIdDemande)),
    mishap: (message) => faults.onMessage(message),
  });
  const adapter = createPiSpi({ url: network.url });
  const outside = {
    settings: { ...SETTINGS, tariff: TARIFF, lookupTimeout: 1000 },
    clock,
    network: faults.onWire(adapter),
    sms: inbox.sms,
    mail: inbox.mail,
  };

  const servers: MortalServer[] = [];
  const births: Promise<MortalServer>[] = [];
  async function launch(place: number) {
    const birth = startMortalServer(outside, database.url, {
      aroundCommit: (...args) => faults.aroundCommit(...args),
      onError: (line) => witness.internalErrors.push(line.trim()),
      onDeath: () => void witness.time(witness.outages, () => launch(place)),
    });
    births.push(birth);
    servers[place] = await birth;
    network.deliverTo(servers.map(({ callbackUrl }) => callbackUrl));
  }
  for (let place = 0; place < SERVERS; place++) await launch(place);

  let calls = 0;
  const link: Link = witness.overhear((call) =>
    linkTo(servers[calls++ % SERVERS].apiUrl)(call).catch((error) => {
      throw error instanceof Refused ? error : new Lost(error.message);
    }),
  );

  const store = { pool: database.pool, clock, settings: SETTINGS };
  const customers: Customer[] = [];
  for (let index = 0; index < CUSTOMERS; index++) {
    const customer = await enrol(
      { store, link, inbox },
      index + 1,
      BALANCES[index % BALANCES.length],
      COUNTRIES[index % COUNTRIES.length],
    );
    await customer.addAlias('phone', customer.phone);
    customers.push(customer);
  }

  return {
    ...{ store, clock, faults, witness, inbox, network, link, customers },
    bankUrl: () => servers[calls++ % SERVERS].bankUrl,
    /** The transfers about which the network has said the opposite of its books. */
    contradicted: [] as string[],
    /** The transfers and returns for which the operator has entered what the network did not say. */
    overruled: new Set<string>(),
    /** The customers' returns that the operator rejected, since the network had never heard of them. */
    lostReturns: new Set<string>(),
    /** The ids of the customers whose identity or address in the directory has been changed. */
    relisted: new Set<string>(),
    /** What the servers' workers do each second. */
    runDue: () => witness.time(witness.rounds, () => Promise.all(servers.map((server) => server.runDue()))),
    async idle() {
      do await Promise.all(births.map(async (birth) => (await birth).idle()));
      while (await network.idle());
    },
    async close() {
      await network.stop();
      await Promise.all([adapter.close(), ...births.map(async (birth) => (await birth).stop())]);
      await database.drop();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof buildStage>>;
