import { formatXof } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shownStatus } from '../../../domain/accounts/transfers';
import { useDates } from '../../../domain/accounts/useDates';
import { kindOf } from '../../../domain/history/kinds';
import { MoneyRow } from '../../common/components/MoneyRow';
import { useAppNavigation } from '../../routes';
import { didNotMove, rowLook, signedAmount, statusBadge } from '../transferLook';

export const TransferRow = memo(function TransferRow({ transfer, withDay }: { transfer: Transfer; withDay?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const { id, direction, createdAt, reason, amount, fee } = transfer;
  const status = shownStatus(transfer);
  const kind = kindOf(transfer);
  const kindName = kind !== 'payment' && t(`transfer.kinds.${kind}.name`);
  // A posting's label says what it is, and the name of its kind would crowd the day out.
  const details = withDay
    ? [kind !== 'posting' && kindName, dates.moment(createdAt)]
    : [dates.time(createdAt), kindName || (reason ?? transfer.institution)];
  const charged = fee > 0 && direction === 'out' && !didNotMove(transfer);

  return (
    <MoneyRow
      {...rowLook(transfer)}
      amountTone={status === 'settled' && direction === 'in' ? 'success' : undefined}
      name={transfer.counterpartyName}
      detail={details.filter(Boolean).join(' · ')}
      note={charged ? t('transfer.withFee', { fee: formatXof(fee), total: formatXof(amount + fee) }) : undefined}
      amount={signedAmount(transfer)}
      struck={didNotMove(transfer)}
      badge={statusBadge(t, transfer)}
      onPress={() => navigation.navigate('Transaction', { id })}
    />
  );
});
