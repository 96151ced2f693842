import { memberCodeOf } from '../accounts/holders';
import { memberCode } from '../accounts/member-codes';
import type { Context } from '../context';
import { SEND_TIMEOUT, type Inbound, type Outbound } from '../gateways/network';
import type { Needs } from '../store/load';
import type { ReturnRow, TransferRow } from '../store/tables/transfers';
import { enter } from '../store/transact';
import type { Books } from '../store/unit-of-work';
import { needsOfTransfer } from './conclude';
import { addLine, announce } from './history-rows';
import { findSent } from './sent';

/** To add to the needs of the transfer that it returns. */
export const needsOfReturn = (id: string, endToEndId: string): Needs => ({ returns: [id], returnsOf: [endToEndId] });

const returnsOf = (books: Books, endToEndId: string): ReturnRow[] =>
  books.returns.all().filter((one) => one.direction === 'in' && one.endToEndId === endToEndId);

const total = (returns: ReturnRow[]): number => returns.reduce((sum, { amount }) => sum + amount, 0);

export const amountReturned = (books: Books, { endToEndId }: TransferRow): number =>
  total(returnsOf(books, endToEndId).filter(({ status }) => status === 'settled'));

export const fits = (books: Books, { amount }: ReturnRow, sent: TransferRow): boolean =>
  amountReturned(books, sent) + amount <= sent.amount;

/** Nothing tells a second return from the repeat of an equal one whose message id was not kept. */
const mayBeRepeat = (books: Books, { endToEndId, amount }: ReturnRow): boolean =>
  returnsOf(books, endToEndId).some((one) => !one.idKnown && one.amount === amount && one.status !== 'rejected');

function refusalOf(books: Books, sent: TransferRow | undefined, amount: number): ReturnRow['refusal'] {
  if (!sent) return 'no_account';
  const awaited = returnsOf(books, sent.endToEndId).filter(({ status, refusal }) => status === 'pending' && !refusal);
  return amountReturned(books, sent) + total(awaited) + amount > sent.amount ? 'too_much' : null;
}

function receive(
  books: Books,
  sent: TransferRow | undefined,
  { messageId: id, endToEndId, amount, reasonCode }: Inbound<'moneyReturned'>,
): Outbound<'answerTransfer'>['refusal'] {
  const earlier = books.returns.find(id);
  if (earlier?.endToEndId === endToEndId && earlier.amount === amount) return earlier.refusal;
  if (earlier) {
    books.contradict(id, `returns ${earlier.amount} of ${earlier.endToEndId}`, `returns ${amount} of ${endToEndId}`);
    return 'duplicate';
  }

  if (sent?.errorCode) books.contradict(endToEndId, sent.status, `returned ${amount}`);
  return books.returns.add({
    id,
    idKnown: true,
    direction: 'in',
    endToEndId,
    amount,
    reasonCode,
    refusal: refusalOf(books, sent, amount),
    status: 'pending',
    lineId: null,
    createdAt: books.now,
  }).refusal;
}

/** Accepts or refuses money that comes back. It is credited only on the network's final word about this return. */
export async function moneyReturned(context: Context, message: Inbound<'moneyReturned'>): Promise<void> {
  const { db, settings, network } = context;
  const { messageId, endToEndId } = message;
  const links = await findSent(db, endToEndId);
  const needs = { ...(links && needsOfTransfer(links)), ...needsOfReturn(messageId, endToEndId) };
  const answer = await enter(context, needs, (books) => ({
    refusal: receive(books, links && books.transfer('out', endToEndId), message),
    from: links ? memberCodeOf(settings, { account: books.accounts.get(links.accountId) }) : memberCode(settings),
  }));
  context.tasks.run(
    'answerReturn',
    network.send({ type: 'answerTransfer', inReplyTo: messageId, endToEndId, ...answer }, SEND_TIMEOUT),
  );
}

export function creditReturn(books: Books, returned: ReturnRow, sent: TransferRow): void {
  const { amount } = returned;
  const { method, endToEndId, reason, counterpartyName, counterpartyId, institution } = sent;
  const account = books.accounts.get(sent.accountId);
  const particulars = { method, endToEndId, amount, reason, counterpartyName, counterpartyId, institution };
  const credit = addLine(books, account, { ...particulars, direction: 'in', overNetwork: true }, { kind: 'return' });
  books.post(credit.id, [account, amount], ['settlement', -amount]);
  books.returns.change(returned, { status: 'settled', lineId: credit.id });
  announce(books, credit, 'returned');
}

/** Applies the network's final word on a return. */
export function endReturn(books: Books, returned: ReturnRow, outcome: 'settled' | 'rejected'): 'applied' | 'too_early' {
  const { id, status, endToEndId } = returned;
  const sent = books.transfer('out', endToEndId);
  if (status === outcome) return 'applied';

  if (status !== 'pending') books.contradict(id, status, outcome);
  else if (mayBeRepeat(books, returned)) books.contradict(id, 'may repeat an earlier return', outcome);
  else if (outcome === 'rejected') books.returns.change(returned, { status: 'rejected' });
  else if (!sent) books.contradict(id, 'no such transfer', outcome);
  // It waits for the transfer's settlement, which for one that has ended otherwise only an operator can enter.
  else if (sent.status !== 'settled') return 'too_early';
  else if (fits(books, returned, sent)) creditReturn(books, returned, sent);
  else books.contradict(id, `only ${sent.amount - amountReturned(books, sent)} left to return`, outcome);
  return 'applied';
}
