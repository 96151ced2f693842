import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { startNetwork } from '@kinkeli/dev/network/network';
import { linkTo, Refused, type Link } from '@kinkeli/dev/server/client';
import { createClock } from '@kinkeli/dev/server/clock';
import { createInbox } from '@kinkeli/dev/server/inbox';
import { auditLedger } from '@kinkeli/server/ledger/audit';
import { createBankDatabase, enrol, SETTINGS, type Customer } from '../simulation/population';

/** Two server processes on one new database, with the stand-in network. */
export async function startPair() {
  const database = await createBankDatabase();
  const clock = createClock();
  // Far from midnight, at which the daily limit starts again.
  clock.advance(Date.parse('2028-03-14T10:00:00Z') - Date.now());
  const inbox = createInbox();
  const network = await startNetwork({ clock });
  const store = { pool: database.pool, clock, settings: SETTINGS };

  async function spawnServer() {
    const child = fork(new URL('child.ts', import.meta.url), [database.url, network.url, String(clock.lead())], {
      execArgv: ['--import', 'tsx'],
    });
    child.on('message', ({ message }) => message && inbox.sms.send(message));
    const exited = once(child, 'exit');
    async function nextAnswer() {
      for await (const [{ answer }] of on(child, 'message', { close: ['exit'] })) if (answer) return answer;
      throw new Error('The server process has ended.');
    }
    return {
      ...(await nextAnswer()),
      advance: (advance: number) => child.send({ advance }) && nextAnswer(),
      kill: () => child.kill('SIGKILL') && exited,
    };
  }

  const servers = await Promise.all([spawnServer(), spawnServer()]);
  const callBack = (places = [0, 1]) => network.deliverTo(places.map((place) => servers[place].callbackUrl));
  const to =
    (place: number): Link =>
    (call) =>
      linkTo(servers[place].apiUrl)(call);
  let calls = 0;
  let customers = 0;
  callBack();

  return {
    ...{ network, clock, to, callBack, pool: database.pool },
    /** Their calls go to the two processes in turn. */
    newCustomer: (balances: number[], country?: string) =>
      enrol({ store, inbox, link: (call) => to(calls++ % 2)(call) }, ++customers, balances, country),
    async advanceTo(instant: Date) {
      const distance = instant.getTime() - clock.now().getTime();
      clock.advance(distance);
      await Promise.all(servers.map((server) => server.advance(distance)));
    },
    async killAndReplace(place: number) {
      await servers[place].kill();
      servers[place] = await spawnServer();
      callBack();
    },
    violations: async () => (await auditLedger(store.pool)).filter(({ violations }) => violations > 0),
    async stop() {
      await Promise.all([network.stop(), ...servers.map((server) => server.kill())]);
      await database.drop();
    },
  };
}

export async function quoteTo({ call, accounts }: Customer, iban: string, amount: number, more = {}) {
  const lookup = await call('lookUp', { input: { by: 'iban', iban } });
  return call('createQuote', { input: { lookupId: lookup.id, fromAccountId: accounts[0].id, amount, ...more } });
}

export const times = <Result>(count: number, make: (index: number) => Result) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** `ok`, or the code of the refusal. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (error) => (error instanceof Refused ? error.refusal.errorCode : Promise.reject(error)),
  );

/** How many of the calls had each outcome. */
export async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf))) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
