import type { Transfer } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useOffer } from '../../../domain/returns/useReturns';
import { Button } from '../../../shared/components/Button';
import { useAppNavigation } from '../../routes';
import { RecallCard } from './RecallCard';

/** Whichever way of getting or giving a payment back is open to the user, if any. */
export function MoneyBackOffer({ payment }: { payment: Transfer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offer = useOffer(payment);
  if (offer === 'answer') return <RecallCard toAnswer payment={payment} />;
  return (
    offer && (
      <Button
        small
        kind="secondary"
        icon="arrow-undo-outline"
        label={t(offer === 'recall' ? 'returns.ask.action' : 'returns.give.action')}
        onPress={() => navigation.navigate(offer === 'recall' ? 'Recall' : 'Return', { id: payment.id })}
      />
    )
  );
}
