import { formatXof } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import type { TFunction } from 'i18next';
import { returnedShare, shownStatus, type ShownStatus } from '../../domain/accounts/transfers';
import { kindOf, KINDS } from '../../domain/history/kinds';
import { UNKNOWN_LOOK, type Look } from '../common/looks';

export const STATUS_LOOKS: Record<ShownStatus, Look> = {
  settled: { icon: 'checkmark', tone: 'success' },
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  rejected: { icon: 'close', tone: 'error' },
  failed: { icon: 'alert', tone: 'error' },
  corrected_settled: { icon: 'checkmark', tone: 'success' },
  corrected_unpaid: { icon: 'construct-outline', tone: 'warning' },
  unknown: UNKNOWN_LOOK,
};

export const RETURNED_LOOK: Look = { icon: 'arrow-undo-outline', tone: 'primary' };

const DIRECTION_LOOKS: Record<Transfer['direction'], Look> = {
  in: { icon: 'arrow-down', tone: 'success' },
  out: { icon: 'arrow-up', tone: 'primary' },
};

/** A settled row shows its kind and direction, and any other its status. */
export function rowLook(transfer: Transfer): Look {
  const status = shownStatus(transfer);
  if (status !== 'settled') return STATUS_LOOKS[status];
  const { icon, tone } = DIRECTION_LOOKS[transfer.direction];
  return { icon: KINDS[kindOf(transfer)].icon ?? icon, tone };
}

export const didNotMove = ({ status }: Transfer) => status === 'rejected' || status === 'failed';

export function signedAmount(transfer: Transfer): string {
  const sign = transfer.direction === 'in' ? '+' : '−';
  return (didNotMove(transfer) ? '' : sign) + formatXof(transfer.amount);
}

/** The status as a row's badge and the detail state it. A return outweighs the payment's own. */
export function statusBadge(t: TFunction, transfer: Transfer) {
  const returned = returnedShare(transfer);
  if (returned) return { label: t(`returns.${returned}.status`), tone: RETURNED_LOOK.tone };
  const status = shownStatus(transfer);
  return { label: t(`transfer.status.${status}`), tone: STATUS_LOOKS[status].tone };
}
