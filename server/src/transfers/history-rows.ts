import { searchText, settledPromptly } from '@kinkeli/core';
import { v7 as timeOrderedId } from 'uuid';
import type { AccountRow } from '../store/tables/accounts';
import type { NotificationRow } from '../store/tables/notifications';
import type { TransferRow } from '../store/tables/transfers';
import type { UnitOfWork } from '../store/unit-of-work';

/** Each row moves its account's version on, so no account has more rows than this outside the search index. */
const ROWS_NOT_INDEXED = 500;

type Particulars = Pick<
  TransferRow,
  | 'direction'
  | 'method'
  | 'endToEndId'
  | 'overNetwork'
  | 'amount'
  | 'reason'
  | 'counterpartyName'
  | 'counterpartyId'
  | 'institution'
>;

/** Adds a row to an account's history: a settled payment with no fee, unless `rest` says otherwise. */
export const addHistoryRow = (
  work: UnitOfWork,
  account: AccountRow,
  particulars: Particulars,
  rest?: Partial<TransferRow>,
): TransferRow =>
  work.transfers.add({
    id: timeOrderedId(),
    userId: account.userId,
    accountId: account.id,
    kind: 'payment',
    status: 'settled',
    errorCode: null,
    fee: 0,
    searchName: searchText(particulars),
    searchIndexed: account.version >= ROWS_NOT_INDEXED,
    createdAt: work.now,
    settledAt: work.now,
    originalId: null,
    correctionId: null,
    story: null,
    betweenOwnAccounts: null,
    payeeKey: null,
    limitDay: null,
    dailyLimit: null,
    saleKey: null,
    requestId: null,
    scheduleId: null,
    superseded: false,
    routing: null,
    dueAt: null,
    payeeAccount: null,
    payeeParticipant: null,
    sentAt: null,
    releasedAt: null,
    reasonCode: null,
    ...particulars,
    ...rest,
  });

/** Adds a return or a correction, which has the reference and the counterparty of the transfer that it is about. */
export function addRowAbout(
  work: UnitOfWork,
  original: TransferRow,
  { kind, direction, amount, fee = 0 }: Pick<TransferRow, 'kind' | 'direction' | 'amount'> & { fee?: number },
): TransferRow {
  const { method, endToEndId, overNetwork, reason, counterpartyName, counterpartyId, institution } = original;
  return addHistoryRow(
    work,
    work.accounts.get(original.accountId),
    { direction, amount, method, endToEndId, overNetwork, reason, counterpartyName, counterpartyId, institution },
    { kind, fee, originalId: original.id },
  );
}

export function notifyOwner(work: UnitOfWork, transfer: TransferRow, event: NotificationRow['event']): void {
  work.notify(transfer.userId, {
    type: transfer.scheduleId ? 'scheduled_run' : `transfer_${transfer.direction}`,
    payloadId: transfer.scheduleId ?? transfer.id,
    event,
    name: transfer.counterpartyName,
    amount: transfer.amount,
    accountId: transfer.accountId,
    transferId: transfer.scheduleId ? transfer.id : null,
    // The payer's app shows this outcome by itself, and would otherwise spend a call on each payment to mark it read.
    read: !transfer.scheduleId && transfer.direction === 'out' && event === 'settled' && settledPromptly(transfer),
  });
}
