import { DECLINE_REASONS, tidy } from '@kinkeli/core';
import type { PaymentRequest, RequestDetails } from '@kinkeli/core/api';
import type { Settings } from '../settings';
import type { RequestRow } from '../store/tables/requests';
import { hasLink } from '../transfers/linked-requests';

export const SHARE_PATH = '/r/';

const KINDS = { 401: 'bill', 500: 'shop', 520: 'shop', 521: 'shop', 631: 'person' } as const;

export function presentDetails({ received, requester, status }: RequestRow): RequestDetails | undefined {
  if (!received) return undefined;
  const { documentNumber = '', breakdown } = received.request;
  return {
    kind: KINDS[received.channel],
    documentNumber: tidy(documentNumber) || null,
    purchase: breakdown?.purchase || null,
    cashBack: breakdown?.cashBack || null,
    cashBackFee: breakdown?.cashBackFee || null,
    plainOrder: status === 'pending' && !requester,
  };
}

/** Each side sees its own ids only. */
export function presentRequest({ bank, publicUrl }: Settings, row: RequestRow, userId: string): PaymentRequest {
  const sent = row.requesterId === userId;
  const pending = row.status === 'pending';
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
    details: presentDetails(row),
    status: row.status,
    beingPaid: row.beingPaid,
    declineReason:
      row.status === 'declined' ? DECLINE_REASONS.find((reason) => reason === row.refusalReason) : undefined,
    possiblePayment: pending ? row.possiblePayments?.[0] : undefined,
    shareUrl: pending && hasLink(row) ? publicUrl + SHARE_PATH + row.shareToken : null,
    expiresAt: row.expiresAt.toISOString(),
    transferId: sent ? row.creditId : row.debitId,
    createdAt: row.createdAt.toISOString(),
  };
}
