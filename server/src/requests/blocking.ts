import { and, desc, eq } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Handlers } from '../http/handlers';
import { blockedRequesters } from '../store/tables/requests';
import { transactBatched } from '../store/transact';
import { refuse } from '../support/refusal';
import { whyNotOpen } from '../transfers/linked-requests';
import { haveOneRequester, isBlocked, requesterKeysOf, rowsForAdmission } from './admission';
import { presentRequest } from './present';
import { findRequest } from './reading';
import { markDeclined } from './rules';

export const blockRequester: Handlers['blockRequester'] = async (context, { caller: { userId }, id }) => {
  const found = await findRequest(context, userId, id, 'received');
  if (!found) return refuse('NOT_FOUND');
  return transactBatched(context, { ...rowsForAdmission(found.requesterId, userId), requests: [id] }, (work) => {
    const request = work.requests.get(id);
    if (!isBlocked(work, request))
      work.blockedRequesters.add({
        id: timeOrderedId(),
        userId,
        keys: requesterKeysOf(request),
        name: request.requesterName,
        institution: request.institution,
        createdAt: work.now,
      });
    for (const other of work.requests.all())
      if (other.payerUserId === userId && haveOneRequester(request, other) && !whyNotOpen(other, work.now))
        markDeclined(work, other, null);
    return presentRequest(work.settings, request, userId);
  });
};

export const listBlockedRequesters: Handlers['listBlockedRequesters'] = async ({ db, settings }, { caller }) => {
  const rows = await db
    .select()
    .from(blockedRequesters)
    .where(eq(blockedRequesters.userId, caller.userId))
    .orderBy(desc(blockedRequesters.id));
  return {
    items: rows.map(({ id, name, institution, createdAt }) => ({
      id,
      name,
      institution: institution ?? settings.bank.name,
      createdAt: createdAt.toISOString(),
    })),
  };
};

export const unblockRequester: Handlers['unblockRequester'] = async ({ db }, { caller, id }) => {
  const { rowCount } = await db
    .delete(blockedRequesters)
    .where(and(eq(blockedRequesters.id, id), eq(blockedRequesters.userId, caller.userId)));
  return rowCount ? {} : refuse('NOT_FOUND');
};
