import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { codeDeliveries, type CodeDeliveryRow } from '../store/tables/identity';

const KEPT = 10;

/** A customer's last codes, newest first, for the operator who is asked why one did not arrive. */
export const lastCodeDeliveries = (db: Database, userId: string): Promise<CodeDeliveryRow[]> =>
  db.select().from(codeDeliveries).where(eq(codeDeliveries.userId, userId)).orderBy(desc(codeDeliveries.id));

export async function recordCodeDelivery(db: Database, delivery: Omit<CodeDeliveryRow, 'id'>): Promise<void> {
  const theirs = eq(codeDeliveries.userId, delivery.userId);
  const { id } = codeDeliveries;
  const latest = db.select({ id }).from(codeDeliveries).where(theirs).orderBy(desc(id)).limit(KEPT);
  await db.insert(codeDeliveries).values(delivery);
  await db.delete(codeDeliveries).where(and(theirs, notInArray(id, latest)));
}
