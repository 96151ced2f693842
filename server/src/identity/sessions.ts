import { IDLE_LIMIT, SECOND } from '@kinkeli/core';
import { eq, sql } from 'drizzle-orm';
import type { EventEmitter } from 'node:events';
import type { Context } from '../context';
import { columnsOf } from '../database/columns';
import { keyedReader } from '../database/loaders';
import { isAnyOf, withoutAwaitingDisk } from '../database/statements';
import type { Caller } from '../http/handlers';
import { devices, users } from '../store/tables/identity';
import { batched } from '../support/batched';
import { randomToken, sha256 } from '../support/crypto';
import { oncePer } from '../support/once-per';
import { isRefused, refuse, type Outcome } from '../support/refusal';

/** Activity is written down at most this often. */
const ACTIVITY_STEP = 30 * SECOND;

const sessionColumns = columnsOf(devices, [
  'id',
  'userId',
  'tokenHash',
  'sessionHash',
  'pinKey',
  'biometricKey',
  'revoked',
  'lastSeenAt',
  'createdAt',
]);

const deviceReader = keyedReader(
  (db) =>
    db
      .select({ ...sessionColumns, country: users.country })
      .from(devices)
      .innerJoin(users, eq(users.id, devices.userId))
      .where(isAnyOf(devices.tokenHash, 'keys')),
  (device) => device.tokenHash,
);

const activityWriter = oncePer(({ db, clock }: Context) => {
  const statement = db
    .update(devices)
    .set({ lastSeenAt: sql`${sql.placeholder('now')}` })
    .where(
      sql`${devices.id} = any(array(select id from ${devices} where ${isAnyOf(devices.id, 'ids')} for no key update skip locked))
        and ${withoutAwaitingDisk}`,
    )
    .prepare('note_activity');
  return batched((ids: string[]) => statement.execute({ ids, now: clock.now() }).then(() => ids), { inFlight: 1 });
});

/**
 * A session's token is its device's token, a dot and a secret of its own.
 * An old session's token thus still names its device, and is told "expired" instead of "unknown".
 */
export function newSession(bearer: string, secret = randomToken()): { sessionToken: string; sessionHash: string } {
  const sessionToken = `${deviceTokenOf(bearer)}.${secret}`;
  return { sessionToken, sessionHash: sha256(sessionToken) };
}

const deviceTokenOf = (bearer: string): string => bearer.split('.', 1).join();

/** `device` asks for no live session. `polling` asks for one and, unlike `activity`, does not prolong it. */
export async function authenticate(
  context: Context,
  bearer: string,
  use: 'device' | 'polling' | 'activity',
): Promise<Outcome<Caller>> {
  const device = await deviceReader(context.db, sha256(deviceTokenOf(bearer)));
  if (device?.revoked) return refuse(device.revoked);
  if (!device?.pinKey) return refuse('SESSION_REVOKED');

  if (use !== 'device') {
    const idle = context.clock.now().getTime() - device.lastSeenAt.getTime();
    if (idle >= IDLE_LIMIT || device.sessionHash !== sha256(bearer)) return refuse('SESSION_EXPIRED');
    if (use === 'activity' && idle >= ACTIVITY_STEP)
      context.tasks.run('noteActivity', activityWriter(context)(device.id));
  }
  const { id: deviceId, userId, country, pinKey, biometricKey, createdAt: registeredAt } = device;
  return { userId, country, deviceId, pinKey, biometricKey, registeredAt, bearer };
}

interface Awaited<T> {
  seconds?: number;
  events: EventEmitter;
  read: () => Promise<Outcome<T>>;
  until: (value: T) => boolean;
}

/** Reads again at each change of the customer's data. A device that is revoked meanwhile learns only that. */
export function awaitChange<T>(
  context: Context,
  caller: Caller,
  { seconds, events, read, until }: Awaited<T>,
): Promise<Outcome<T>> {
  if (!seconds) return read();
  return context.signals.watch<Outcome<T>>({
    topic: caller.userId,
    timeout: seconds * SECOND,
    caller: events,
    async read() {
      const [session, value] = await Promise.all([authenticate(context, caller.bearer, 'polling'), read()]);
      return isRefused(session) ? session : value;
    },
    until: (value) => isRefused(value) || until(value),
  });
}
