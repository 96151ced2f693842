import { hasSettled } from '@kinkeli/core';
import { and, sql } from 'drizzle-orm';
import { columnsOf } from '../database/columns';
import { keyedReader } from '../database/loaders';
import { isAnyOf } from '../database/statements';
import { transfers, type TransferRow } from '../store/tables/transfers';
import { LINKS } from './conclude';

export const sentOverNetwork = sql`${transfers.direction} = 'out' and ${transfers.kind} = 'payment' and ${transfers.overNetwork}`;

/** Its status, once any correction is counted. */
export const recordedStatus = (transfer: TransferRow): TransferRow['status'] =>
  !transfer.correctionId ? transfer.status : hasSettled(transfer) ? 'settled' : 'rejected';

/** What a transfer to another institution is linked to, by its end-to-end id. */
export const findSent = keyedReader(
  (db) =>
    db
      .select(columnsOf(transfers, LINKS))
      .from(transfers)
      .where(and(isAnyOf(transfers.endToEndId, 'keys'), sentOverNetwork)),
  ({ endToEndId }) => endToEndId,
);
