import { fold } from '@kinkeli/core';
import { v7 as timeOrderedId } from 'uuid';
import type { AccountRow } from '../store/tables/accounts';
import type { NotificationRow } from '../store/tables/notifications';
import type { TransferRow } from '../store/tables/transfers';
import type { Books } from '../store/unit-of-work';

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

/** Adds a line to an account's history: a settled payment with no fee, unless `rest` says otherwise. */
export const addLine = (
  books: Books,
  account: AccountRow,
  particulars: Particulars,
  rest?: Partial<TransferRow>,
): TransferRow =>
  books.transfers.add({
    id: timeOrderedId(),
    userId: account.userId,
    accountId: account.id,
    kind: 'payment',
    status: 'settled',
    errorCode: null,
    fee: 0,
    searchName: fold(particulars.counterpartyName),
    createdAt: books.now,
    settledAt: books.now,
    payeeKey: null,
    limitDay: null,
    dailyLimit: null,
    saleKey: null,
    requestId: null,
    scheduleId: null,
    routing: null,
    dueAt: null,
    ...particulars,
    ...rest,
  });

/** Tells a line's owner what became of it. */
export function announce(books: Books, line: TransferRow, event: NotificationRow['event']): void {
  books.notify(line.userId, {
    type: line.scheduleId ? 'scheduled_run' : `transfer_${line.direction}`,
    payloadId: line.scheduleId ?? line.id,
    event,
    name: line.counterpartyName,
    amount: line.amount,
    accountId: line.accountId,
  });
}
