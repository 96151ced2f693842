import { isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { refuse, type Refused } from '../support/refusal';
import { restores } from './tables/operations';

// A restored database has forgotten its last minutes. Until the operator has made up for them, nothing leaves the bank,
// and the lack of a row proves nothing.

export const isHeldAfterRestore = async (db: Database): Promise<boolean> =>
  (await db.$count(restores, isNull(restores.liftedAt))) > 0;

/** For ordering a payment that is made only once, and that may have left in the lost minutes. */
export const refuseWhileHeld = async (db: Database): Promise<Refused | null> =>
  (await isHeldAfterRestore(db)) ? refuse('NETWORK_UNAVAILABLE') : null;

/** A condition for the statements that claim work, so that a hold costs them no round trip. */
export const notHeldAfterRestore = sql`not exists (select from ${restores} where ${isNull(restores.liftedAt)})`;

/**
 * A phone ignores an account's version, or a notification's number, that is behind one that it has seen. So a restore
 * moves both on by more than the lost time can have used.
 */
export const RESTORE_JUMP = 1_000_000;
