import { and, eq, or } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { requests } from './tables';

/**
 * The id of the request that a transfer to this account names. Its payment comes under the request's own end-to-end
 * id or, as a plain order, with its reference.
 */
export async function findNamedRequest(
  db: Database,
  accountId: string | null,
  { endToEndId, reference }: { endToEndId: string; reference: string | null },
): Promise<string | null> {
  // The network demands a reference on both, which spares every other transfer this read.
  if (!accountId || !reference) return null;
  const named = or(eq(requests.endToEndId, endToEndId), eq(requests.reference, reference));
  const [request] = await db
    .select({ id: requests.id })
    .from(requests)
    .where(and(named, eq(requests.toAccountId, accountId)));
  return request?.id ?? null;
}
