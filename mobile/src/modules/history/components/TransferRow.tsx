import type { Transfer } from '@kinkeli/core/api';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shownStatus } from '../../../domain/accounts/transfers';
import { useDates } from '../../../domain/accounts/useDates';
import { MoneyRow } from '../../common/components/MoneyRow';
import { useAppNavigation } from '../../routes';
import { didNotMove, signedAmount, STATUS_LOOKS } from '../transferLook';

const SETTLED_LOOKS = {
  in: { icon: 'arrow-down', tone: 'success', amountTone: 'success' },
  out: { icon: 'arrow-up', tone: 'primary' },
  return: { icon: 'arrow-undo-outline', tone: 'success', amountTone: 'success' },
} as const;

export const TransferRow = memo(function TransferRow({ transfer, withDay }: { transfer: Transfer; withDay?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const { id, kind, direction, createdAt, reason } = transfer;
  const status = shownStatus(transfer);
  const returned = kind === 'return' && direction === 'in';
  const about = returned ? t('transfer.kinds.return') : (reason ?? transfer.institution);

  return (
    <MoneyRow
      {...(status === 'settled' ? SETTLED_LOOKS[returned ? 'return' : direction] : STATUS_LOOKS[status])}
      name={transfer.counterpartyName}
      detail={withDay ? dates.moment(createdAt) : `${dates.time(createdAt)} · ${about}`}
      amount={signedAmount(transfer)}
      struck={didNotMove(transfer)}
      badge={{ label: t(`transfer.status.${status}`), tone: STATUS_LOOKS[status].tone }}
      onPress={() => navigation.navigate('Transaction', { id, listed: transfer })}
    />
  );
});
