import { countryOf } from '@kinkeli/core';
import type { AccountRow } from '../store/tables/accounts';
import type { EntryRow } from '../store/tables/ledger';
import type { TransferRow } from '../store/tables/transfers';
import type { UnitOfWork } from '../store/unit-of-work';

// Each function here adds entries that sum to zero within each country, so no caller can unbalance the journal.

export type OwnBook = Exclude<EntryRow['book'], 'customer'>;

/** What the entries of one movement have in common. */
type Movement = Pick<EntryRow, 'movementId' | 'reference' | 'kind'>;

/** Only an operator's correction meets it: every other movement is refused before it comes to the journal. */
export class ClosedAccountError extends Error {}

function postToAccount(
  work: UnitOfWork,
  { movementId, reference, kind }: Movement,
  account: AccountRow,
  amount: number,
  transferId: string | null,
): void {
  if (account.status === 'closed') throw new ClosedAccountError(`${account.iban} is closed`);
  const { balance, lastSequence } = work.accounts.change(account, {
    balance: account.balance + amount,
    lastSequence: account.lastSequence + 1,
    version: account.version + 1,
    updatedAt: work.now,
  });
  work.entries.add({
    movementId,
    reference,
    kind,
    book: 'customer',
    country: countryOf(account.iban),
    amount,
    createdAt: work.now,
    accountId: account.id,
    sequence: lastSequence,
    balanceAfter: balance,
    transferId,
  });
}

/** The book is that of the member code under which `account` is held. */
function postToBook(
  work: UnitOfWork,
  { movementId, reference, kind }: Movement,
  book: OwnBook,
  account: AccountRow,
  amount: number,
): void {
  work.entries.add({
    movementId,
    reference: book === 'intercompany' ? '' : reference,
    kind,
    book,
    country: countryOf(account.iban),
    amount,
    createdAt: work.now,
    accountId: null,
    sequence: null,
    balanceAfter: null,
    transferId: null,
  });
}

const movementOf = ({ id, endToEndId, kind }: TransferRow): Movement => ({
  movementId: id,
  reference: endToEndId,
  kind,
});

function postSide(work: UnitOfWork, movement: Movement, transfer: TransferRow, against: OwnBook | null): void {
  const { id, direction, fee } = transfer;
  const account = work.accounts.get(transfer.accountId);
  const amount = direction === 'in' ? transfer.amount : -transfer.amount;
  postToAccount(work, movement, account, amount, id);
  if (against) postToBook(work, movement, against, account, -amount);
  if (fee === 0) return;
  postToAccount(work, { ...movement, kind: 'fee' }, account, -fee, id);
  postToBook(work, { ...movement, kind: 'fee' }, 'fees', account, fee);
}

/** Posts a history row's amount against one of the bank's books, and its fee as a line of its own. */
export const post = (work: UnitOfWork, transfer: TransferRow, against: OwnBook): void =>
  postSide(work, movementOf(transfer), transfer, against);

/** Posts the two sides of a transfer inside the bank. Between two countries, each member code's books balance too. */
export function postInBank(work: UnitOfWork, debit: TransferRow, credit: TransferRow): void {
  if (debit.amount !== credit.amount || debit.direction === credit.direction)
    throw new Error('A movement does not balance');
  const [from, to] = [debit, credit].map(({ accountId }) => countryOf(work.accounts.get(accountId).iban));
  for (const side of [debit, credit]) postSide(work, movementOf(debit), side, from === to ? null : 'intercompany');
}

/** Posts a correction that undoes a transfer. Its history row has the amount and the fee as one sum. */
export function postReversal(work: UnitOfWork, correction: TransferRow, { amount, fee }: TransferRow): void {
  postSide(work, movementOf(correction), { ...correction, amount, fee: -fee }, 'settlement');
}

export function postOpeningBalance(work: UnitOfWork, account: AccountRow, amount: number): void {
  if (amount === 0) return;
  const movement: Movement = { movementId: account.id, reference: account.iban, kind: 'opening' };
  postToAccount(work, movement, account, amount, null);
  postToBook(work, movement, 'opening', account, -amount);
}

/** Takes what a transfer left in the `receivable` book out of it. */
export function clearReceivable(work: UnitOfWork, transfer: TransferRow, amount: number): void {
  const movement: Movement = { ...movementOf(transfer), kind: 'debt' };
  const account = work.accounts.get(transfer.accountId);
  postToBook(work, movement, 'receivable', account, amount);
  postToBook(work, movement, 'cleared_debts', account, -amount);
}

const changeHeld = (work: UnitOfWork, account: AccountRow, amount: number): void =>
  void work.accounts.change(account, {
    held: account.held + amount,
    version: account.version + 1,
    updatedAt: work.now,
  });

/** Sets a pending transfer's amount and fee aside. */
export const hold = (work: UnitOfWork, { accountId, amount, fee }: TransferRow): void =>
  changeHeld(work, work.accounts.get(accountId), amount + fee);

export const releaseHold = (work: UnitOfWork, { accountId, amount, fee }: TransferRow): void =>
  changeHeld(work, work.accounts.get(accountId), -amount - fee);
