import { formatXof } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';

export const STATUS_LOOKS = {
  settled: { icon: 'checkmark', tone: 'success' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  rejected: { icon: 'close', tone: 'error' },
  failed: { icon: 'alert', tone: 'error' },
} as const;

export const didNotMove = ({ status }: Transfer) => status === 'rejected' || status === 'failed';

export function signedAmount(transfer: Transfer): string {
  const sign = transfer.direction === 'in' ? '+' : '−';
  return (didNotMove(transfer) ? '' : sign) + formatXof(transfer.amount);
}
