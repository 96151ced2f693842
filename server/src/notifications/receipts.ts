import { getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { bulkWrite } from '../database/statements';
import { notificationReceipts } from '../store/tables/alerts';
import { users } from '../store/tables/identity';
import { oncePer } from '../support/once-per';

type Receipt = typeof notificationReceipts.$inferSelect;

/** Kept until the worker's next round, so that a poll writes nothing. Losing one costs a needless SMS at most. */
const unsaved = oncePer<Context, Map<string, Receipt>>(() => new Map());

/** Notes that a customer's phone has all that its app can read, up to a number. */
export function noteReceipt(context: Context, receipt: Receipt): void {
  const receipts = unsaved(context);
  const key = receipt.userId + receipt.appVersion;
  if (receipt.sequence > (receipts.get(key)?.sequence ?? 0)) receipts.set(key, receipt);
}

// A number that is known already writes nothing, nor does one that has not been given out, as after a restore.
// Rows are locked in one order, so that two processes do not deadlock.
const upsert = bulkWrite<Receipt>({
  name: 'upsert_receipts',
  columns: getTableColumns(notificationReceipts),
  query: (db, given) =>
    db
      .insert(notificationReceipts)
      .select(
        sql`select * from ${given}
        where sequence > coalesce((select sequence from ${notificationReceipts}
            where user_id = given."userId" and app_version = given."appVersion"), 0)
          and sequence <= (select sequence from ${users} where id = given."userId")
        order by 1, 2`,
      )
      .onConflictDoUpdate({
        target: [notificationReceipts.userId, notificationReceipts.appVersion],
        set: { sequence: sql`greatest(${notificationReceipts.sequence}, excluded.sequence)` },
      }),
});

export async function saveReceipts(context: Context): Promise<void> {
  const receipts = [...unsaved(context).values()];
  unsaved(context).clear();
  await upsert(context.db, receipts);
}
