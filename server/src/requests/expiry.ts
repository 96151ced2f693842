import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { requests, type RequestRow } from '../store/tables/requests';
import { transactBatched } from '../store/transact';
import { awaitAll } from '../support/await-all';
import { hasLapsed } from '../transfers/linked-requests';
import { rowsForRequest } from './rules';

const EXPIRED_PER_ROUND = 2000;

/** The request as it is now. Expiry is committed before anyone is told of it, so that no payment can still win. */
export async function expireIfLapsed(context: Context, request: RequestRow): Promise<RequestRow> {
  if (!hasLapsed(request, context.clock.now())) return request;
  return transactBatched(context, rowsForRequest(request), (work) => {
    const locked = work.requests.get(request.id);
    return hasLapsed(locked, work.now) ? work.requests.change(locked, { status: 'expired', requester: null }) : locked;
  });
}

export async function expireRequests(context: Context): Promise<void> {
  const lapsed = await context.db
    .select()
    .from(requests)
    .where(
      and(eq(requests.status, 'pending'), eq(requests.beingPaid, false), lte(requests.expiresAt, context.clock.now())),
    )
    .limit(EXPIRED_PER_ROUND);
  await awaitAll(lapsed.map((request) => expireIfLapsed(context, request)));
}
