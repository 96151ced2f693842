import type { Transfer, TransferState } from '@kinkeli/core/api';
import { presentAccount } from '../accounts/present';
import type { AccountRow } from '../accounts/tables';
import type { Standing } from '../ledger/books';
import type { Settings } from '../settings';
import { limitsOf } from './allowance';
import type { TransferRow } from './tables';

export const isInFlight = ({ status }: Pick<Transfer, 'status'>): boolean =>
  status === 'initiated' || status === 'pending';

export const presentTransfer = (row: TransferRow): Transfer => ({
  id: row.id,
  fromAccountId: row.accountId,
  direction: row.direction,
  kind: row.kind,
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
});

export const presentState = (
  settings: Settings,
  now: Date,
  { transfer, account, user }: { transfer: TransferRow; account: AccountRow; user: Standing },
): TransferState => ({
  transfer: presentTransfer(transfer),
  account: presentAccount(account),
  limits: limitsOf(settings, user, now),
});
