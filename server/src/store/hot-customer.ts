import { sql } from 'drizzle-orm';
import type { Store } from '../context';
import type { Database } from '../database/connect';
import { prepared } from '../database/statements';
import { groupBy } from '../support/group-by';
import { oncePer } from '../support/once-per';
import { isSkipping } from './locks';
import type { RowsToLock } from './tracked-tables';

// Batches that pay one hot customer, such as a large shop, run one at a time in all processes together. Each has a fixed
// cost, so they should be few and large. A batch therefore waits for its turn before it takes its items, and not after.
// This decides only the size of batches: the row locks still guard the money.

/** A customer who is in a batch this often is expected in the next. */
const HOT_FROM = 4;

const stateOf = oncePer((_store: Store): { hotCustomer?: string } => ({}));

export function noteHotCustomer(store: Store, batch: RowsToLock[]): void {
  const userIds = batch.flatMap(({ users = [] }) => users.flatMap((id) => id ?? []));
  stateOf(store).hotCustomer = [...groupBy(userIds, (id) => id)].find(([, uses]) => uses.length >= HOT_FROM)?.[0];
}

const takeTurn = prepared((db) =>
  db
    .select({ taken: sql`1` })
    .from(sql`pg_advisory_xact_lock(hashtext('hot customer'), hashtext(${sql.placeholder('hotCustomer')}))`)
    .prepare('take_turn'),
);

/** Call it before any other lock is taken, so that it can be part of no deadlock. */
export async function awaitTurn(store: Store, tx: Database): Promise<void> {
  const { hotCustomer } = stateOf(store);
  if (hotCustomer && !isSkipping(store)) await takeTurn(tx).execute({ hotCustomer });
}
