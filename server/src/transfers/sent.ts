import { and, sql } from 'drizzle-orm';
import { columnsOf } from '../database/columns';
import { isAnyOf, keyedReader } from '../database/statements';
import { transfers } from '../store/tables/transfers';
import { LINKS } from './conclude';

export const sentOverNetwork = sql`${transfers.direction} = 'out' and ${transfers.overNetwork}`;

/** What a transfer to another institution is linked to, by its end-to-end id. */
export const findSent = keyedReader(
  (db) =>
    db
      .select(columnsOf(transfers, LINKS))
      .from(transfers)
      .where(and(isAnyOf(transfers.endToEndId, 'keys'), sentOverNetwork))
      .prepare('sent_transfers'),
  ({ endToEndId }) => endToEndId,
);
