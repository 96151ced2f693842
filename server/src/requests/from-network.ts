import { DAY, SECOND, tidy } from '@kinkeli/core';
import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Holder } from '../accounts/holders';
import { answeringCode, isOwnCode } from '../accounts/member-codes';
import type { Context } from '../context';
import { columnsOf } from '../database/columns';
import type { RefusalReason } from '../gateways/messages/requests';
import type { Inbound } from '../gateways/network';
import { limitsFor } from '../identity/limits';
import { institutionName, readParticipants } from '../membership/participants';
import { holderKeyOf } from '../recipients/directory';
import type { Handle } from '../store/tables/recipients';
import { requests } from '../store/tables/requests';
import { transact, transactBatched } from '../store/transact';
import { after, before } from '../support/time';
import { tellRequester, whyNotOpen } from '../transfers/linked-requests';
import { findPayee } from '../transfers/payee';
import { accountKeysOf } from '../transfers/plain-orders';
import { haveOneRequester, rowsForAdmission, whyNotAdmitted } from './admission';
import { sendRefusals } from './refusals';
import { markDeclined, openRequest, rowsForRequest, type Particulars } from './rules';

type Requested = Inbound<'paymentRequested'>;

const LONGEST_OPEN = 90 * DAY;

const handleOf = (alias: string): Handle => ({ type: alias.startsWith('+') ? 'phone' : 'address', value: alias });

/** Between now and the longest that a request stays open. The calendar's first years do not survive being stored. */
function expiryOf(deadline: string | null, now: Date): Date {
  const left = deadline ? Date.parse(deadline) - now.getTime() : LONGEST_OPEN;
  return after(now, Math.min(Math.max(left, 0), LONGEST_OPEN));
}

/** The first or last year of some system's calendar, which may be its way to say that there is no deadline. */
export const hasOddDeadline = ({ expiresAt }: Requested): boolean => expiresAt?.startsWith('2') === false;

function whyRefused({ settings }: Context, holder: Holder | undefined, amount: number): RefusalReason | null {
  if (!holder || holder.account.status === 'closed') return 'account_closed';
  if (holder.account.status === 'frozen') return 'account_blocked';
  // A customer who has never signed in would never see it.
  if (holder.user.blockedAt || !holder.user.pinHash) return 'account_blocked';
  const limits = limitsFor(settings, holder.user);
  if (amount > limits.perTransfer) return 'over_limit';
  return amount < limits.minimum ? 'wrong_amount' : null;
}

/** The fields of the request's row, apart from those that name the payer. */
async function particularsOf(context: Context, message: Requested, holder: Holder | undefined) {
  const { settings, clock } = context;
  const { messageId, endToEndId, channel, request, amount, reason, requester, payer, expiresAt } = message;
  const { participant = '' } = payer;
  const memberCode = isOwnCode(settings, participant)
    ? participant
    : answeringCode(settings, holder?.account.iban ?? payer.iban ?? null);
  const requesterHandle: Handle = requester.alias
    ? handleOf(requester.alias)
    : { type: 'iban', value: requester.account };
  return {
    id: timeOrderedId(),
    endToEndId,
    reference: tidy(request.id),
    amount,
    reason,
    institution: institutionName(await readParticipants(context), requester.participant),
    requesterId: null,
    requesterName: requester.name,
    requesterHandle,
    toAccountId: null,
    payerAlias: payer.alias ?? '',
    payerKey: null,
    shareToken: null,
    messageId,
    received: {
      channel,
      request,
      memberCode,
      accountKeys: accountKeysOf(requester),
      holderKey: requester.idNumber && holderKeyOf(requester),
    },
    expiresAt: expiryOf(expiresAt, clock.now()),
  };
}

const requesterColumns = columnsOf(requests, ['requesterId', 'requesterHandle', 'received']);

/** Requests that expire in seconds are never three at once, so one requester's also have a customer's own quota. */
async function hasAskedTooOften({ db, clock, settings }: Context, request: Particulars, payerUserId: string) {
  const { count, seconds } = settings.quotas.requestsPerUser;
  const recent = await db
    .select(requesterColumns)
    .from(requests)
    .where(and(eq(requests.payerUserId, payerUserId), gt(requests.createdAt, before(clock.now(), seconds * SECOND))));
  return recent.filter((other) => haveOneRequester(request, other)).length >= count;
}

const REASON_FOR = { REQUESTER_BLOCKED: 'unknown_sender', REQUEST_LIMIT: 'over_limit' } as const;

/** Shows the request to its payer, unless it is known already, or gives the reason to refuse it. */
async function deliver(
  context: Context,
  { endToEndId, requester }: Requested,
  particulars: Awaited<ReturnType<typeof particularsOf>>,
  { user }: Holder,
): Promise<RefusalReason | null> {
  const request = { ...particulars, payerUserId: user.id, payerName: user.name, delivered: true, requester };
  if (await hasAskedTooOften(context, request, user.id)) return 'over_limit';
  const toLock = { ...rowsForAdmission(null, user.id), requestsByEndToEndId: [endToEndId] };
  return transactBatched(context, toLock, (work) => {
    if (work.requests.all().some((known) => known.endToEndId === endToEndId)) return null;
    const fault = whyNotAdmitted(work, request);
    if (!fault) openRequest(work, request);
    return fault && REASON_FOR[fault];
  });
}

/** Someone at another institution asks a customer for money. A repeated message changes nothing. */
export async function paymentRequested(context: Context, message: Requested): Promise<void> {
  const { db, clock, tasks } = context;
  const { iban = null, other, alias } = message.payer;
  const holder = await findPayee(db, { payeeIban: iban, payeeNumber: other, payeeAlias: alias });
  const particulars = await particularsOf(context, message, holder);
  const refusalReason =
    whyRefused(context, holder, message.amount) ?? (holder && (await deliver(context, message, particulars, holder)));
  if (!refusalReason) return;

  const now = clock.now();
  await db
    .insert(requests)
    .values({ ...particulars, status: 'declined', beingPaid: false, refusalReason, refusalDueAt: now, createdAt: now })
    .onConflictDoNothing();
  tasks.run('sendRefusals', sendRefusals(context));
}

/** The payer declined a customer's request, or their institution cannot take it to them. False if it is unknown. */
export async function requestRefused(
  context: Context,
  { endToEndId, cause, reason }: Inbound<'requestRefused'>,
): Promise<boolean> {
  const sentOut = and(
    eq(requests.endToEndId, endToEndId),
    isNotNull(requests.requesterId),
    isNull(requests.payerUserId),
  );
  const [found] = await context.db.select().from(requests).where(sentOut);
  if (!found) return (await context.db.$count(requests, eq(requests.endToEndId, endToEndId))) > 0;

  await transact(context, rowsForRequest(found), async (work, tx) => {
    const request = work.requests.get(found.id);
    if (whyNotOpen(request, work.now)) return;
    if (cause === 'declined') return markDeclined(work, request, reason ?? null);
    const { rowCount } = await tx
      .update(requests)
      .set({ delivered: false })
      .where(and(sentOut, sql`${requests.delivered} is not false`));
    if (rowCount) tellRequester(work, request, 'request_declined', 'failed');
  });
  return true;
}
