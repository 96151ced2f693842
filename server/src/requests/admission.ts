import { MAX_OPEN_REQUESTS } from '@kinkeli/core';
import type { RequestRow } from '../store/tables/requests';
import type { RowsToLock } from '../store/tracked-tables';
import type { UnitOfWork } from '../store/unit-of-work';
import { fingerprint } from '../support/crypto';
import { hasLapsed } from '../transfers/linked-requests';

// Whether one more request may reach a payer. It is decided under the locks of both sides, so no race gets past it.

type Requester = Pick<RequestRow, 'requesterId' | 'requesterHandle'> & Partial<Pick<RequestRow, 'received'>>;
type Payer = Pick<RequestRow, 'payerUserId' | 'payerKey' | 'payerAlias'>;

/** Someone outside the bank is known by alias, account and identity, so that changing one makes no new requester. */
export const requesterKeysOf = ({ requesterId, requesterHandle, received }: Requester): string[] =>
  requesterId
    ? [requesterId]
    : [fingerprint(requesterHandle.value), received?.accountKeys ?? [], received?.holderKey ?? []].flat();

const payerKeysOf = ({ payerUserId, payerKey, payerAlias }: Payer): string[] =>
  payerUserId ? [payerUserId] : [payerAlias, payerKey ?? []].flat();

const overlap = (keys: string[], others: string[]) => keys.some((key) => others.includes(key));

export const haveOneRequester = (request: Requester, other: Requester): boolean =>
  overlap(requesterKeysOf(request), requesterKeysOf(other));

export const isBlocked = (work: UnitOfWork, request: Requester & Payer): boolean =>
  work.blockedRequesters
    .all()
    .some(({ userId, keys }) => userId === request.payerUserId && overlap(keys, requesterKeysOf(request)));

export const rowsForAdmission = (requesterId: string | null, payerUserId: string | null): RowsToLock => ({
  users: [requesterId, payerUserId],
  blockedBy: [payerUserId],
  ...(requesterId ? { openRequestsSentBy: [requesterId] } : { openRequestsReceivedBy: [payerUserId] }),
});

export function whyNotAdmitted(work: UnitOfWork, request: Requester & Payer) {
  if (isBlocked(work, request)) return 'REQUESTER_BLOCKED';
  const open = work.requests
    .all()
    .filter((other) => other.status === 'pending' && !hasLapsed(other, work.now))
    .filter((other) => overlap(payerKeysOf(request), payerKeysOf(other)) && haveOneRequester(request, other));
  return open.length >= MAX_OPEN_REQUESTS ? 'REQUEST_LIMIT' : null;
}
