import type { Transfer, TransferState } from '@kinkeli/core/api';
import { presentAccount } from '../accounts/present';
import { columnsOf } from '../database/columns';
import type { Settings } from '../settings';
import type { AccountRow } from '../store/tables/accounts';
import { transfers, type TransferRow } from '../store/tables/transfers';
import { limitsOf, type Spending } from './allowance';

export const shownColumns = columnsOf(transfers, [
  'id',
  'accountId',
  'direction',
  'kind',
  'originalId',
  'correctionId',
  'counterpartyName',
  'counterpartyId',
  'institution',
  'amount',
  'fee',
  'reason',
  'method',
  'status',
  'endToEndId',
  'overNetwork',
  'errorCode',
  'createdAt',
  'settledAt',
  'betweenOwnAccounts',
  'story',
]);
type Shown = Pick<TransferRow, keyof typeof shownColumns>;

export const presentTransfer = (row: Shown): Transfer => ({
  id: row.id,
  fromAccountId: row.accountId,
  direction: row.direction,
  kind: row.kind,
  originalId: row.originalId,
  correctionId: row.correctionId,
  counterpartyName: row.counterpartyName,
  counterpartyId: row.counterpartyId,
  institution: row.institution,
  amount: row.amount,
  fee: row.fee,
  reason: row.reason,
  method: row.method,
  status: row.status,
  reference: row.endToEndId,
  networkRef: row.overNetwork ? row.endToEndId : null,
  errorCode: row.errorCode,
  createdAt: row.createdAt.toISOString(),
  settledAt: row.settledAt?.toISOString() ?? null,
  betweenOwnAccounts: row.betweenOwnAccounts ?? undefined,
  recall: row.story?.recall,
  returns: row.story?.returns,
});

export const presentState = (
  settings: Settings,
  now: Date,
  { transfer, account, user }: { transfer: Shown; account: AccountRow; user: Spending },
): TransferState => ({
  transfer: presentTransfer(transfer),
  account: presentAccount(account),
  limits: limitsOf(settings, user, now),
});
