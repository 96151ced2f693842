import { and, desc, eq, or } from 'drizzle-orm';
import type { Context } from '../context';
import { olderThan, ROWS_PER_READ, toPage } from '../database/pages';
import type { Call, Handlers } from '../http/handlers';
import { requests, type RequestRow } from '../store/tables/requests';
import { refuse } from '../support/refusal';
import { expireIfLapsed } from './expiry';
import { presentRequest } from './present';

const OWNER = { sent: requests.requesterId, received: requests.payerUserId };

export async function findRequest(
  context: Context,
  userId: string,
  id: string,
  direction?: keyof typeof OWNER,
): Promise<RequestRow | undefined> {
  const owners = direction ? [OWNER[direction]] : Object.values(OWNER);
  const [request] = await context.db
    .select()
    .from(requests)
    .where(and(eq(requests.id, id), or(...owners.map((owner) => eq(owner, userId)))));
  return request && expireIfLapsed(context, request);
}

export async function getRequest(context: Context, { caller: { userId }, id }: Call<'getRequest'>) {
  const request = await findRequest(context, userId, id);
  return request ? presentRequest(context.settings, request, userId) : refuse('NOT_FOUND');
}

export const listRequests: Handlers['listRequests'] = async (context, { caller: { userId }, input }) => {
  const rows = await context.db
    .select()
    .from(requests)
    .where(and(eq(OWNER[input.direction], userId), olderThan(requests, input.cursor)))
    .orderBy(desc(requests.createdAt), desc(requests.id))
    .limit(ROWS_PER_READ);
  const current = await Promise.all(rows.map((row) => expireIfLapsed(context, row)));
  return toPage(current, (row) => presentRequest(context.settings, row, userId));
};
