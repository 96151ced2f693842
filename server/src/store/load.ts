import { and, isNotNull, sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { isAnyOf, keyedReader, prepared, preparedCall } from '../database/statements';
import { accounts } from './tables/accounts';
import { CIVIL_STATUS, devices, users } from './tables/identity';
import { usedKeys } from './tables/ledger';
import { requests } from './tables/requests';
import { schedules } from './tables/schedules';
import { offers, returns, transfers } from './tables/transfers';
import { CHANGEABLE, type Loaded } from './unit-of-work';

const standingColumns = columnsOf(users, ['id', 'name', 'country', ...CIVIL_STATUS, ...CHANGEABLE.users]);

// FOR UPDATE would deadlock with the foreign keys that point at these rows.
const reads = prepared((db) => ({
  users: db
    .select(standingColumns)
    .from(users)
    .where(isAnyOf(users.id, 'ids'))
    .orderBy(users.id)
    .for('no key update')
    .prepare('lock_users'),
  accounts: db
    .select()
    .from(accounts)
    .where(isAnyOf(accounts.id, 'ids'))
    .orderBy(accounts.id)
    .for('no key update')
    .prepare('lock_accounts'),
  devices: db
    .select({ id: devices.id, revoked: devices.revoked })
    .from(devices)
    .where(and(isAnyOf(devices.id, 'ids'), isNotNull(devices.revoked)))
    .prepare('load_devices'),
  keys: db.select().from(usedKeys).where(isAnyOf(usedKeys.key, 'ids')).prepare('load_keys'),
  endToEndIds: db.select().from(transfers).where(isAnyOf(transfers.endToEndId, 'ids')).prepare('load_transfers'),
  sales: db.select().from(transfers).where(isAnyOf(transfers.saleKey, 'ids')).prepare('load_sales'),
  offers: db.select().from(offers).where(isAnyOf(offers.id, 'ids')).prepare('load_offers'),
  returns: db.select().from(returns).where(isAnyOf(returns.id, 'ids')).prepare('load_returns'),
  returnsOf: db.select().from(returns).where(isAnyOf(returns.endToEndId, 'ids')).prepare('load_returns_of'),
  requests: db.select().from(requests).where(isAnyOf(requests.id, 'ids')).prepare('load_requests'),
  openRequestsTo: db
    .select()
    .from(requests)
    .where(and(isAnyOf(requests.toAccountId, 'ids'), sql`${requests.status} = 'pending'`))
    .prepare('load_open_requests'),
  schedules: db.select().from(schedules).where(isAnyOf(schedules.id, 'ids')).prepare('load_schedules'),
}));

const limitLockWaits = preparedCall(
  'limit_lock_waits',
  sql`set_config('lock_timeout', ${sql.placeholder('patience')}, true)`,
);

type Kind = keyof ReturnType<typeof reads>;

/** The rows that a piece of work reads or changes. It must list the customer who owns each of them. */
export type Needs = Partial<Record<Kind, (string | null | undefined)[]>>;

/**
 * Locks the customers and then the accounts, each in sorted order, so that no two transactions deadlock.
 * The statements run in the order written, so the later ones see all that the locks' last holders committed.
 */
export async function lockAndLoad(tx: Database, needs: Needs[], patience: number): Promise<Loaded> {
  const statements = reads(tx);
  function read<Row>(kind: Kind, statement: { execute(values: { ids: string[] }): Promise<Row[]> }) {
    const ids = new Set<string>();
    for (const need of needs) need[kind]?.forEach((id) => id && ids.add(id));
    return ids.size > 0 ? statement.execute({ ids: [...ids] }) : [];
  }

  const [
    ,
    users,
    accounts,
    revokedDevices,
    keys,
    transfers,
    sales,
    offers,
    returns,
    returnsOf,
    requests,
    openRequests,
    schedules,
  ] = await Promise.all([
    limitLockWaits(tx).execute({ patience }),
    read('users', statements.users),
    read('accounts', statements.accounts),
    read('devices', statements.devices),
    read('keys', statements.keys),
    read('endToEndIds', statements.endToEndIds),
    read('sales', statements.sales),
    read('offers', statements.offers),
    read('returns', statements.returns),
    read('returnsOf', statements.returnsOf),
    read('requests', statements.requests),
    read('openRequestsTo', statements.openRequestsTo),
    read('schedules', statements.schedules),
  ]);
  return {
    users,
    accounts,
    revokedDevices,
    keys,
    transfers: [...transfers, ...sales],
    offers,
    returns: [...returns, ...returnsOf],
    requests: [...requests, ...openRequests],
    schedules,
  };
}

const PROBE_EVERY = 100;

const freeUser = keyedReader(
  (db) =>
    db
      .select({ id: users.id })
      .from(users)
      .where(isAnyOf(users.id, 'keys'))
      .for('no key update', { skipLocked: true })
      .prepare('free_users'),
  ({ id }) => id,
);

/** Waits, without holding a connection, until none of these customers is locked. False if the deadline comes first. */
export async function becomeFree(db: Database, { users: ids = [] }: Needs, deadline: number): Promise<boolean> {
  for (; performance.now() < deadline; await sleep(PROBE_EVERY)) {
    if ((await Promise.all(ids.map((id) => !id || freeUser(db, id)))).every(Boolean)) return true;
  }
  return false;
}
