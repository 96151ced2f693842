import { hasSettled, isFinal } from '@kinkeli/core';
import { memberCodeOf } from '../accounts/holders';
import { memberCode } from '../accounts/member-codes';
import type { Context } from '../context';
import { SEND_TIMEOUT, type Inbound, type Outbound } from '../gateways/network';
import { post } from '../ledger/post';
import type { ReturnRow, TransferRow } from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { rowsForTransfer } from './conclude';
import { addRowAbout, notifyOwner } from './history-rows';
import { findSent, recordedStatus } from './sent';
import { rowsForStory, updateStory } from './story';

// The returns that other institutions send. Those of the bank's own customers are in sending-back.ts.

/** The rows that a return needs, besides those of the transfer that it returns. */
export const rowsForReturn = (id: string, endToEndId: string): RowsToLock => ({
  returns: [id],
  ...rowsForStory(endToEndId),
});

const returnsOf = (work: UnitOfWork, endToEndId: string): ReturnRow[] =>
  work.returns.all().filter((one) => one.direction === 'in' && one.endToEndId === endToEndId);

const total = (returns: ReturnRow[]): number => returns.reduce((sum, { amount }) => sum + amount, 0);

const amountReturned = (work: UnitOfWork, { endToEndId }: TransferRow): number =>
  total(returnsOf(work, endToEndId).filter(({ status }) => status === 'settled'));

export const fits = (work: UnitOfWork, { amount }: ReturnRow, sent: TransferRow): boolean =>
  amountReturned(work, sent) + amount <= sent.amount;

/** Database format 1 kept no message ids, so a return of the same amount may be a repeat of one stored then. */
const mayBeRepeat = (work: UnitOfWork, { endToEndId, amount }: ReturnRow): boolean =>
  returnsOf(work, endToEndId).some((one) => !one.idKnown && one.amount === amount && one.status !== 'rejected');

const isFromClosedAccount = (work: UnitOfWork, { accountId }: TransferRow): boolean =>
  work.accounts.get(accountId).status === 'closed';

/** One for a closed account is accepted all the same: it is the customer's money, and the operator can reopen the account. */
function refusalOf(work: UnitOfWork, sent: TransferRow | undefined, amount: number): ReturnRow['refusal'] {
  if (!sent) return 'no_account';
  const awaited = returnsOf(work, sent.endToEndId).filter(({ status, refusal }) => status === 'pending' && !refusal);
  return amountReturned(work, sent) + total(awaited) + amount > sent.amount ? 'too_much' : null;
}

function receive(
  work: UnitOfWork,
  sent: TransferRow | undefined,
  { messageId: id, endToEndId, amount, reasonCode }: Inbound<'moneyReturned'>,
): Outbound<'answerTransfer'>['refusal'] {
  const earlier = work.returns.find(id);
  if (earlier?.endToEndId === endToEndId && earlier.amount === amount) return earlier.refusal;
  if (earlier) {
    work.contradict(id, `returns ${earlier.amount} of ${earlier.endToEndId}`, `returns ${amount} of ${endToEndId}`);
    return 'duplicate';
  }

  if (sent && isFinal(sent) && !hasSettled(sent))
    work.contradict(endToEndId, recordedStatus(sent), `returned ${amount}`);
  return work.returns.add({
    id,
    idKnown: true,
    direction: 'in',
    endToEndId,
    amount,
    reasonCode,
    refusal: refusalOf(work, sent, amount),
    status: 'pending',
    inDoubt: false,
    transferId: null,
    createdAt: work.now,
  }).refusal;
}

/** Accepts or refuses money that comes back. It is credited only on the network's final status of this return. */
export async function moneyReturned(context: Context, message: Inbound<'moneyReturned'>): Promise<void> {
  const { db, settings, network } = context;
  const { messageId, endToEndId } = message;
  const links = await findSent(db, endToEndId);
  const toLock = { ...(links && rowsForTransfer(links)), ...rowsForReturn(messageId, endToEndId) };
  const answer = await transactBatched(context, toLock, (work) => ({
    refusal: receive(work, links && work.transfer('out', endToEndId), message),
    from: links ? memberCodeOf(settings, { account: work.accounts.get(links.accountId) }) : memberCode(settings),
  }));
  context.tasks.run(
    'answerReturn',
    network.send({ type: 'answerTransfer', inReplyTo: messageId, endToEndId, ...answer }, SEND_TIMEOUT),
  );
}

export function creditReturn(work: UnitOfWork, returned: ReturnRow, sent: TransferRow): void {
  const credit = addRowAbout(work, sent, { kind: 'return', direction: 'in', amount: returned.amount });
  post(work, credit, 'settlement');
  work.returns.change(returned, { status: 'settled', transferId: credit.id });
  notifyOwner(work, credit, 'returned');
  updateStory(work, sent.endToEndId);
}

/** Applies the network's final status of a return that the bank received. */
export function endReturn(
  work: UnitOfWork,
  returned: ReturnRow,
  outcome: 'settled' | 'rejected',
): 'applied' | 'too_early' {
  const { id, status, endToEndId } = returned;
  const sent = work.transfer('out', endToEndId);
  if (status === outcome) return 'applied';

  if (status !== 'pending') work.contradict(id, status, outcome);
  else if (mayBeRepeat(work, returned)) work.contradict(id, 'may repeat an earlier return', outcome);
  else if (outcome === 'rejected') work.returns.change(returned, { status: 'rejected' });
  else if (!sent) work.contradict(id, 'no such transfer', outcome);
  // The transfer must settle first. If it is recorded as rejected or failed, an operator has to overturn that.
  else if (!hasSettled(sent)) return 'too_early';
  else if (isFromClosedAccount(work, sent)) work.contradict(id, 'the account is closed', outcome);
  else if (fits(work, returned, sent)) creditReturn(work, returned, sent);
  else work.contradict(id, `only ${sent.amount - amountReturned(work, sent)} left to return`, outcome);
  return 'applied';
}
