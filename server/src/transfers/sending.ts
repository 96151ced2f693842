import { SECOND } from '@kinkeli/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { asParty, holderOf, memberCodeOf, partyColumns, type PartyRows } from '../accounts/holders';
import { answeringCode } from '../accounts/member-codes';
import type { Context } from '../context';
import { someDue, workThrough } from '../database/claims';
import { columnsOf } from '../database/columns';
import type { Database } from '../database/connect';
import { batchedRead } from '../database/loaders';
import { isAnyOf } from '../database/statements';
import { SEND_TIMEOUT, type Outbound } from '../gateways/network';
import { notHeldAfterRestore } from '../store/restores';
import { accounts } from '../store/tables/accounts';
import { users } from '../store/tables/identity';
import { incomingTransfers, transfers, type TransferRow } from '../store/tables/transfers';
import { transactBatched } from '../store/transact';
import { oncePer } from '../support/once-per';
import { after } from '../support/time';
import { chooseChannel } from './channel';
import { failUnsent, LINKS, release, rowsForTransfer } from './conclude';
import { returnMessage } from './sending-back';

/** A send is over within `SEND_TIMEOUT` of its claim, so a question this much later cannot overtake it. */
export const FIRST_QUESTION_AFTER = 60 * SECOND;

const SENT = ['id', 'amount', 'reason', 'method', 'routing', 'createdAt', 'dueAt', ...LINKS] as const;
type Claimed = PartyRows & { transfer: Pick<TransferRow, (typeof SENT)[number]> };

const unclaimed = sql`${transfers.status} = 'initiated'`;

/** Only the process whose UPDATE moves a transfer out of `initiated` sends it, so it is never sent twice. */
const claim = (db: Database, which: SQL) =>
  db
    .update(transfers)
    .set({ status: 'pending', sentAt: sql`${sql.placeholder('sentAt')}`, dueAt: sql`${sql.placeholder('dueAt')}` })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .where(and(which, eq(accounts.id, transfers.accountId), notHeldAfterRestore))
    .returning({ transfer: columnsOf(transfers, SENT), ...partyColumns });

const claimTimes = (now: Date) => ({ sentAt: now, dueAt: after(now, FIRST_QUESTION_AFTER) });

function transferMessage({ settings }: Context, { transfer, ...holder }: Claimed): Outbound<'transfer'> {
  const { endToEndId, amount, reason, routing } = transfer;
  if (!routing) throw new Error('A claimed transfer has no routing');
  const payer = asParty(settings, holder);

  const { party: payee, position } = routing;
  const scheduled = transfer.method === 'scheduled';
  return {
    type: 'transfer',
    endToEndId,
    amount,
    payer,
    payee,
    // A transfer that an earlier release stored has its natural channel and no position.
    ...chooseChannel(routing, payee, position),
    reason,
    scheduled,
    acceptedAt: transfer.createdAt,
  };
}

async function sendClaimed(context: Context, claimed: Claimed): Promise<void> {
  const { db, clock, network } = context;
  const { transfer } = claimed;
  const { id, kind, endToEndId, dueAt } = transfer;
  if (!dueAt) throw new Error('A claimed transfer has no due time');

  const message = kind === 'return' ? await returnMessage(db, transfer) : transferMessage(context, claimed);
  const timeLeft = dueAt.getTime() - FIRST_QUESTION_AFTER + SEND_TIMEOUT - clock.now().getTime();
  const delivery = timeLeft > 0 ? await network.send(message, timeLeft) : 'unreachable';
  if (delivery === 'taken' || delivery === 'unknown') return;

  await transactBatched(context, rowsForTransfer(transfer), (work) => {
    const unsent = kind === 'return' ? work.transfers.find(id) : work.transfer('out', endToEndId);
    if (unsent?.status !== 'pending') return;
    // The network refuses an id that it was asked about before it arrived. A question takes no customer's lock, so
    // one that is nearly due may yet leave before this commits.
    const request = work.requests.find(unsent.requestId);
    if (request?.endToEndId === endToEndId && after(work.now, FIRST_QUESTION_AFTER / 2) > dueAt)
      work.requests.change(request, { requester: null });
    if (delivery === 'unsendable') release(work, unsent, 'failed', 'PAYEE_NOT_FOUND');
    else failUnsent(work, unsent);
  });
}

const claimer = oncePer(({ db, clock }: Context) => {
  const named = sql`select id from ${transfers} where ${and(isAnyOf(transfers.id, 'ids'), unclaimed)} for no key update skip locked`;
  const statement = claim(db, sql`${transfers.id} = any(array(${named}))`).prepare('claim_transfers');
  return batchedRead(
    (ids) => statement.execute({ ids, ...claimTimes(clock.now()) }),
    ({ transfer }) => transfer.id,
  );
});

/** Sends a transfer that this process has just committed, without waiting for the worker. Call it once. */
export function sendSoon(context: Context, { id, status }: Pick<TransferRow, 'id' | 'status'>): void {
  if (status !== 'initiated') return;
  context.tasks.run(
    'send',
    claimer(context)(id).then((claimed) => claimed && sendClaimed(context, claimed)),
  );
}

export const sendUnclaimed = (context: Context): Promise<void> =>
  workThrough(
    context.stopping,
    () => {
      const now = context.clock.now();
      return claim(context.db, someDue(transfers.id, transfers.dueAt, now, unclaimed)).execute(claimTimes(now));
    },
    (transfer) => sendClaimed(context, transfer),
  );

/** The wait between questions is a quarter of the transfer's age, from 15 seconds up to 10 minutes. */
const nextQuestion = (createdAt: PgColumn, now: Date): SQL =>
  sql`${now}::timestamptz + least(greatest((${now}::timestamptz - ${createdAt}) / 4, '15 seconds'), '10 minutes')`;

/** A question names only the end-to-end id, so the answer to one about a return would describe its payment. */
const askable = sql`${transfers.status} = 'pending' and ${transfers.kind} = 'payment'`;

export const askAboutTransfers = ({ db, clock, settings, network, stopping }: Context): Promise<void> =>
  workThrough(
    stopping,
    () =>
      db
        .update(transfers)
        .set({ dueAt: nextQuestion(transfers.createdAt, clock.now()) })
        .where(someDue(transfers.id, transfers.dueAt, clock.now(), askable))
        .returning(),
    async ({ endToEndId, accountId }) =>
      network.send(
        { type: 'askStatus', endToEndId, from: memberCodeOf(settings, await holderOf(db, accountId)) },
        SEND_TIMEOUT,
      ),
  );

export const askAboutIncoming = ({ db, clock, settings, network, stopping }: Context): Promise<void> =>
  workThrough(
    stopping,
    () =>
      db
        .update(incomingTransfers)
        .set({ dueAt: nextQuestion(incomingTransfers.createdAt, clock.now()) })
        .where(someDue(incomingTransfers.id, incomingTransfers.dueAt, clock.now()))
        .returning(),
    ({ id, message }) =>
      network.send(
        { type: 'askStatus', endToEndId: id, from: answeringCode(settings, message.payeeIban) },
        SEND_TIMEOUT,
      ),
  );
