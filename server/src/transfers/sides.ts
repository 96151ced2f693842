import { and, eq, ne, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect';
import { keyedReader } from '../database/loaders';
import { isAnyOf } from '../database/statements';
import { transfers, type TransferRow } from '../store/tables/transfers';

export interface Sides {
  own: TransferRow;
  /** The other holder, for a payment inside the bank. */
  other: Pick<TransferRow, 'userId' | 'accountId'> | null;
}

const other = alias(transfers, 'other');

const readSides = keyedReader(
  (db) =>
    db
      .select({ own: transfers, other: { userId: other.userId, accountId: other.accountId } })
      .from(transfers)
      .leftJoin(
        other,
        and(
          not(transfers.overNetwork),
          eq(other.endToEndId, transfers.endToEndId),
          eq(other.kind, transfers.kind),
          ne(other.direction, transfers.direction),
        ),
      )
      .where(isAnyOf(transfers.id, 'keys')),
  ({ own }) => own.id,
);

/** Another customer's transfer is not found. */
export async function findSides(db: Database, userId: string, id: string): Promise<Sides | undefined> {
  const sides = await readSides(db, id);
  return sides?.own.userId === userId ? sides : undefined;
}
