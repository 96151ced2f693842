import type { Settings } from '../settings';
import { oncePer } from './once-per';

/**
 * How many calls may wait for one thing: the network, SMS, mail, locked customers or argon2. If all five are full,
 * there is still room for the calls that need none of them.
 */
export const shareOf = ({ maxCallsInFlight }: Settings): number => Math.ceil(maxCallsInFlight / 6);

const waitingFor = oncePer((_server: object) => ({ network: 0, sms: 0, mail: 0, argon2: 0 }));

type Service = keyof ReturnType<typeof waitingFor>;

export const waitingInShares = (server: object): number =>
  Object.values(waitingFor(server)).reduce((total, calls) => total + calls);

export const isShareFull = (server: { settings: Settings }, service: Service): boolean =>
  waitingFor(server)[service] >= shareOf(server.settings);

/** A bulkhead around a call's wait for an outside service. Background work keeps no call waiting, and needs none. */
export async function withinShare<T>(
  server: { settings: Settings },
  service: Service,
  wait: () => Promise<T>,
  whenFull: () => T | Promise<T>,
): Promise<T> {
  if (isShareFull(server, service)) return whenFull();
  const waiting = waitingFor(server);
  waiting[service] += 1;
  try {
    return await wait();
  } finally {
    waiting[service] -= 1;
  }
}
