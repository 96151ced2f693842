import { checkBounds, DAY, parseReason, REQUEST_EXPIRY_DAYS } from '@kinkeli/core';
import type { Input } from '@kinkeli/core/api';
import { and, eq, isNull } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import { asParty, findOwnAccount, type Holder } from '../accounts/holders';
import { randomReference } from '../accounts/member-codes';
import type { Context } from '../context';
import type { ForeignParty } from '../gateways/network';
import type { Handlers } from '../http/handlers';
import { customerWith } from '../identity/customers';
import { spendQuota } from '../identity/quotas';
import { UNCOUNTED, withinRecordQuota } from '../identity/record-quota';
import { findRecipient } from '../recipients/directory';
import { readTarget } from '../recipients/targets';
import { Replay, replay, spendKey } from '../store/idempotency';
import type { Recipient } from '../store/tables/recipients';
import { requests, type RequestRow } from '../store/tables/requests';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { fingerprint, randomToken } from '../support/crypto';
import { isRefused, refuse, Refused, type Outcome } from '../support/refusal';
import { withinShare } from '../support/shares';
import { after } from '../support/time';
import { rowsForAdmission, whyNotAdmitted } from './admission';
import { getRequest } from './reading';
import { openRequest, type Particulars } from './rules';

const REFERENCE_LENGTH = 20;

interface Draft {
  holder: Holder;
  payerAlias: string;
  /** Null when the network does not know the payer, or does not answer. The share link then has to reach them. */
  payer: Recipient | null;
  payerUserId: string | null;
  /** What a payment from them is known by: their account's fingerprint or, for a customer with no alias, their id. */
  payerKey: string | null;
  reason: string | null;
}

async function draft(context: Context, userId: string, input: Input<'createRequest'>): Promise<Outcome<Draft>> {
  const holder = await findOwnAccount(context.db, userId, input.toAccountId);
  if (!holder) return refuse('NOT_FOUND');
  const outOfBounds = checkBounds(input.amount, context.settings.limits);
  if (outOfBounds) return new Refused(outOfBounds);
  const reason = parseReason(input.reason ?? '');
  if (!reason.ok) return refuse(reason.error);

  const target =
    (await spendQuota(context, 'requestsPerUser', userId)) ?? (await readTarget(context, holder.user, input.payer));
  if (isRefused(target)) return target;
  const { type, value: payerAlias } = target.handle;
  const found = await findRecipient(context, holder.user.country, target.handle);
  // A custom alias exists in this bank or nowhere, so one that is not found is mistyped.
  if (isRefused(found) && type === 'custom') return found;

  const payer = isRefused(found) ? null : found;
  const payerUserId = payer?.route.via === 'bank' ? payer.route.userId : null;
  const payerKey = payer?.known.accountKey ?? (await customerWith(context.db, payerAlias))?.id ?? null;
  if (payerUserId === userId || payerKey === userId) return refuse('REQUEST_TO_SELF');
  return { holder, payerAlias, payer, payerUserId, payerKey, reason: reason.value };
}

function open(
  work: UnitOfWork,
  { holder: { user, account }, payerAlias, payer, payerUserId, payerKey, reason }: Draft,
  input: Input<'createRequest'>,
): Outcome<RequestRow> {
  if (work.users.get(user.id).blockedAt) return refuse('CUSTOMER_BLOCKED');
  if (work.accounts.get(account.id).status === 'closed') return refuse('ACCOUNT_CLOSED');
  const inBank = payerUserId !== null;
  const request: Particulars = {
    id: timeOrderedId(),
    endToEndId: payer?.endToEndId ?? null,
    reference: randomReference(REFERENCE_LENGTH),
    amount: input.amount,
    reason,
    institution: payer && !inBank ? payer.known.payee.institution : null,
    requesterId: user.id,
    requesterName: user.name,
    requesterHandle: { type: 'iban', value: account.iban },
    toAccountId: account.id,
    payerUserId,
    payerName: payer?.known.payee.name ?? null,
    payerAlias,
    payerKey,
    delivered: inBank || null,
    shareToken: inBank ? null : randomToken(),
    expiresAt: after(work.now, (input.expiresInDays ?? REQUEST_EXPIRY_DAYS.usual) * DAY),
  };
  const fault = whyNotAdmitted(work, request);
  return fault ? refuse(fault) : openRequest(work, request);
}

/** It is sent once. Unless the network is known to have taken it, the requester is offered the link. */
async function sendToNetwork(
  context: Context,
  request: RequestRow,
  holder: Holder,
  endToEndId: string,
  payer: ForeignParty,
): Promise<void> {
  const { db, network, settings } = context;
  const { id, reference, amount, reason } = request;
  const message = { endToEndId, reference, amount, reason, requester: asParty(settings, holder), payer };
  const send = () => network.send({ type: 'requestPayment', ...message }, settings.lookupTimeout);
  const delivery = await withinShare(context, 'network', send, () => 'unreachable');
  if (delivery === 'taken')
    await db
      .update(requests)
      .set({ delivered: true })
      .where(and(eq(requests.id, id), isNull(requests.delivered)));
}

export const createRequest: Handlers['createRequest'] = async (context, { caller, key, input }) => {
  const { userId } = caller;
  const content = `request ${fingerprint(input)}`;
  const repeat = (earlier: Outcome<Replay>) =>
    isRefused(earlier) ? earlier : getRequest(context, { caller, id: earlier.resultId });

  const earlier = await transactBatched(context, { keys: [key] }, (work) => work.usedKey(userId, key));
  if (earlier) return repeat(replay(earlier, content));

  const drafted = await draft(context, userId, input);
  const toLock = isRefused(drafted)
    ? { users: [userId] }
    : { ...rowsForAdmission(userId, drafted.payerUserId), accounts: [input.toAccountId] };
  const made = await withinRecordQuota(context, caller, 'refused request', (counted) =>
    transactBatched(context, { ...toLock, keys: [key] }, (work) => {
      const raced = work.usedKey(userId, key);
      if (raced) return replay(raced, content);
      const request = isRefused(drafted) ? drafted : open(work, drafted, input);
      if (isRefused(request) && !counted) return UNCOUNTED;
      spendKey(work, { userId, key, content }, request);
      return request;
    }),
  );
  if (isRefused(made) || made instanceof Replay) return repeat(made);

  if (!isRefused(drafted) && drafted.payer?.route.via === 'network') {
    await sendToNetwork(context, made, drafted.holder, drafted.payer.endToEndId, drafted.payer.route.party);
  }
  return getRequest(context, { caller, id: made.id });
};
