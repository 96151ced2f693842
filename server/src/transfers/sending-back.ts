import { checkDebitable, checkFunds, checkReturnable, type Refusal } from '@kinkeli/core';
import type { Limits } from '@kinkeli/core/api';
import { and, eq } from 'drizzle-orm';
import { memberCodeOf } from '../accounts/holders';
import { available } from '../accounts/present';
import type { Database } from '../database/connect';
import { RETURN_CODES } from '../gateways/messages/recalls';
import type { Outbound } from '../gateways/network';
import { messageIdAbout } from '../gateways/pi-spi/identifiers';
import { hold, postInBank } from '../ledger/post';
import type { AccountRow } from '../store/tables/accounts';
import { returns, type FinalStatus, type Order, type ReturnRow, type TransferRow } from '../store/tables/transfers';
import type { UnitOfWork } from '../store/unit-of-work';
import { refuse, Refused, type Outcome } from '../support/refusal';
import { countAgainstLimits, limitsOf } from './allowance';
import { release, settle } from './conclude';
import { addRowAbout, notifyOwner } from './history-rows';
import { presentTransfer } from './present';
import { updateStory } from './story';

// The returns that the bank's own customers make. Those that other institutions send are in returns.ts.

export interface ReturnFacts {
  payment: TransferRow;
  /** Every earlier return of it that was meant for the network, however it ended. */
  attempts: ReturnRow[];
  account: AccountRow;
  limits: Limits;
  /** The account that paid, if it is in the bank. */
  payerAccount?: AccountRow;
}

/** A return knows no minimum, daily or per-transfer limit. After a PIN reset it may be a thief's, so that allowance holds. */
export function checkReturn(
  { payment, attempts, account, limits, payerAccount }: ReturnFacts,
  now: Date,
): Refusal | null {
  const { amount } = payment;
  const refusal = checkReturnable(presentTransfer(payment), now) ?? checkDebitable(account);
  if (refusal) return refusal;
  if (attempts.some(({ inDoubt }) => inDoubt)) return { errorCode: 'RETURN_PENDING' };
  if (payerAccount?.status === 'closed') return { errorCode: 'PAYEE_BLOCKED' };
  if (limits.recoveryLeft !== null && amount > limits.recoveryLeft)
    return { errorCode: 'RECOVERY_LIMIT_EXCEEDED', limit: limits.recoveryLeft };
  return checkFunds(amount, available(account));
}

function returnInBank(work: UnitOfWork, received: TransferRow, sent: TransferRow): TransferRow {
  const { amount } = received;
  const debit = addRowAbout(work, received, { kind: 'return', direction: 'out', amount });
  const credit = addRowAbout(work, sent, { kind: 'return', direction: 'in', amount });
  postInBank(work, debit, credit);
  notifyOwner(work, debit, 'settled');
  notifyOwner(work, credit, 'returned');
  return debit;
}

function returnOverNetwork(work: UnitOfWork, { payment, account }: ReturnFacts): TransferRow {
  const { endToEndId, amount, story } = payment;
  const debit = addRowAbout(work, payment, { kind: 'return', direction: 'out', amount });
  work.transfers.change(debit, { status: 'initiated', settledAt: null, dueAt: work.now });
  hold(work, debit);
  work.returns.add({
    id: messageIdAbout('return', memberCodeOf(work.settings, { account }), endToEndId),
    idKnown: true,
    direction: 'out',
    endToEndId,
    amount,
    reasonCode: RETURN_CODES[!story?.recall ? 'unasked' : story.recall.reason === 'fraud' ? 'fraud' : 'recalled'],
    refusal: null,
    status: 'pending',
    inDoubt: false,
    transferId: debit.id,
    createdAt: work.now,
  });
  return debit;
}

/** Makes a quoted return: settled if the payer is in the bank, and otherwise held until its own final status. */
export function sendBack(work: UnitOfWork, { userId, accountId, recipient, terms }: Order): Outcome<TransferRow> {
  const { endToEndId } = recipient;
  const [payment, sent] = [work.transfer('in', endToEndId), work.transfer('out', endToEndId)];
  const user = work.users.get(userId);
  if (user.blockedAt) return refuse('CUSTOMER_BLOCKED');
  if (!payment) return refuse('NOT_FOUND');

  const facts: ReturnFacts = {
    payment,
    attempts: work.returns.all().filter((one) => one.direction === 'out' && one.endToEndId === endToEndId),
    account: work.accounts.get(accountId),
    limits: limitsOf(work.settings, user, work.now),
    payerAccount: sent && work.accounts.get(sent.accountId),
  };
  const refusal = checkReturn(facts, work.now);
  if (refusal) return new Refused(refusal);
  if (facts.attempts.length !== terms.earlierAttempts) return refuse('QUOTE_USED');

  const debit = sent ? returnInBank(work, payment, sent) : returnOverNetwork(work, facts);
  countAgainstLimits(work, debit, 1);
  updateStory(work, endToEndId);
  return debit;
}

export const findAttempts = (db: Database, endToEndId: string): Promise<ReturnRow[]> =>
  db
    .select()
    .from(returns)
    .where(and(eq(returns.endToEndId, endToEndId), eq(returns.direction, 'out')));

export async function returnMessage(
  db: Database,
  { id, endToEndId, amount }: Pick<TransferRow, 'id' | 'endToEndId' | 'amount'>,
): Promise<Outbound<'returnMoney'>> {
  const returned = (await findAttempts(db, endToEndId)).find(({ transferId }) => transferId === id);
  if (!returned?.reasonCode) throw new Error('A claimed return has no record');
  return { type: 'returnMoney', messageId: returned.id, endToEndId, amount, reasonCode: returned.reasonCode };
}

/** Applies the network's final status of a return that the bank sent. */
export function endSentReturn(work: UnitOfWork, returned: ReturnRow, { errorCode, reasonCode }: FinalStatus): void {
  const row = work.transfers.get(returned.transferId ?? '');
  if (row.status === 'pending')
    return errorCode ? release(work, row, 'rejected', errorCode, reasonCode) : settle(work, row);
  const outcome = errorCode ? 'rejected' : 'settled';
  if (returned.status === outcome) return;
  work.contradict(returned.id, returned.status, outcome);
  // The money may have gone after all, so it must not go again until the operator has decided.
  if (returned.status === 'rejected') work.returns.change(returned, { inDoubt: true });
}
