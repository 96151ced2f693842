import { and, eq, or } from 'drizzle-orm';
import { isOwnCode } from '../accounts/participants';
import type { Context } from '../context';
import { requests } from './tables';

/**
 * The id of the request that a transfer to this account names. Its payment comes under the request's own end-to-end
 * id or, as a plain order, with its reference.
 */
export async function findNamedRequest(
  { db, settings }: Context,
  accountId: string | null,
  { endToEndId, reference }: { endToEndId: string; reference: string | null },
): Promise<string | null> {
  // A request's end-to-end id holds this bank's member code, which spares most other transfers this read.
  if (!accountId || !(reference || isOwnCode(settings, endToEndId.slice(1, 7)))) return null;
  const named = or(eq(requests.endToEndId, endToEndId), reference ? eq(requests.reference, reference) : undefined);
  const [request] = await db
    .select({ id: requests.id })
    .from(requests)
    .where(and(named, eq(requests.toAccountId, accountId)));
  return request?.id ?? null;
}
