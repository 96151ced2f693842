import type { PaymentRequest } from '@kinkeli/core/api';
import type { Settings } from '../settings';
import type { RequestRow } from './tables';

export const SHARE_PATH = '/r/';

/** Each side sees its own ids only. */
export function presentRequest({ bank, publicUrl }: Settings, row: RequestRow, userId: string): PaymentRequest {
  const sent = row.requesterId === userId;
  const counterpartyName = sent ? row.payerName : row.requesterName;
  return {
    id: row.id,
    direction: sent ? 'sent' : 'received',
    requesterId: sent ? userId : null,
    toAccountId: sent ? row.toAccountId : null,
    payerUserId: sent ? null : userId,
    payerAlias: row.payerAlias,
    counterpartyName,
    institution: counterpartyName && (row.institution ?? bank.name),
    amount: row.amount,
    reason: row.reason,
    status: row.status,
    beingPaid: row.beingPaid,
    shareUrl:
      row.shareToken && !row.delivered && row.status === 'pending' ? publicUrl + SHARE_PATH + row.shareToken : null,
    expiresAt: row.expiresAt.toISOString(),
    transferId: sent ? row.creditId : row.debitId,
    createdAt: row.createdAt.toISOString(),
  };
}
