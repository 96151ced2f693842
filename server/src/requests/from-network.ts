import { DAY, tidy } from '@kinkeli/core';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Holder } from '../accounts/holders';
import { answeringCode, isOwnCode } from '../accounts/member-codes';
import type { Context } from '../context';
import type { RefusalReason } from '../gateways/messages/requests';
import type { Inbound } from '../gateways/network';
import { limitsFor } from '../identity/limits';
import { institutionName, readParticipants } from '../membership/participants';
import type { Handle } from '../store/tables/recipients';
import { requests } from '../store/tables/requests';
import { transact } from '../store/transact';
import { after } from '../support/time';
import { tellRequester, whyNotOpen } from '../transfers/linked-requests';
import { findPayee } from '../transfers/payee';
import { accountKeysOf } from '../transfers/plain-orders';
import { sendRefusals } from './refusals';
import { markDeclined, openRequest, rowsForRequest } from './rules';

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
    received: { channel, request, memberCode, accountKeys: accountKeysOf(requester) },
    expiresAt: expiryOf(expiresAt, clock.now()),
  };
}

/** Someone at another institution asks a customer for money. A repeated message changes nothing. */
export async function paymentRequested(context: Context, message: Requested): Promise<void> {
  const { db, clock, tasks } = context;
  const { iban = null, other, alias } = message.payer;
  const holder = await findPayee(db, { payeeIban: iban, payeeNumber: other, payeeAlias: alias });
  const particulars = await particularsOf(context, message, holder);
  const refusalReason = whyRefused(context, holder, message.amount);

  if (!holder || refusalReason) {
    const now = clock.now();
    await db
      .insert(requests)
      .values({
        ...particulars,
        status: 'declined',
        beingPaid: false,
        refusalReason,
        refusalDueAt: now,
        createdAt: now,
      })
      .onConflictDoNothing();
    return tasks.run('sendRefusals', sendRefusals(context));
  }

  const { id: payerUserId, name: payerName } = holder.user;
  await transact(context, { users: [payerUserId] }, async (work, tx) => {
    if (await tx.$count(requests, eq(requests.endToEndId, message.endToEndId))) return;
    openRequest(work, { ...particulars, payerUserId, payerName, delivered: true, requester: message.requester });
  });
}

/** The payer declined a customer's request, or their institution cannot take it to them. */
export async function requestRefused(
  context: Context,
  { endToEndId, cause }: Inbound<'requestRefused'>,
): Promise<void> {
  const sentOut = and(
    eq(requests.endToEndId, endToEndId),
    isNotNull(requests.requesterId),
    isNull(requests.payerUserId),
  );
  const [found] = await context.db.select().from(requests).where(sentOut);
  if (!found) return;

  await transact(context, rowsForRequest(found), async (work, tx) => {
    const request = work.requests.get(found.id);
    if (whyNotOpen(request, work.now)) return;
    if (cause === 'declined') return markDeclined(work, request, null);
    const { rowCount } = await tx
      .update(requests)
      .set({ delivered: false })
      .where(and(sentOut, sql`${requests.delivered} is not false`));
    if (rowCount) tellRequester(work, request, 'request_declined', 'failed');
  });
}
