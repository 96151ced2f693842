import type { Transfer } from '@kinkeli/core/api';
import type { IconName } from '../../shared/components/Icon';
import { isPaid } from '../accounts/transfers';

interface Kind {
  /** Of a settled row. With none, an arrow shows the direction. */
  icon?: IconName;
  receipt: boolean;
}

/** The kinds of row in History. Their words are under `transfer.kinds`, and `unknown` stands for a newer server's. */
export const KINDS: Record<Transfer['kind'] | 'unknown', Kind> = {
  payment: { receipt: true },
  return: { icon: 'arrow-undo-outline', receipt: true },
  correction: { icon: 'construct-outline', receipt: false },
  posting: { icon: 'business-outline', receipt: false },
  unknown: { icon: 'swap-vertical', receipt: false },
};

export const kindOf = ({ kind }: Pick<Transfer, 'kind'>): keyof typeof KINDS => (kind in KINDS ? kind : 'unknown');

export const hasReceipt = (transfer: Transfer) => isPaid(transfer) && KINDS[kindOf(transfer)].receipt;
