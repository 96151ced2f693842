import type { Transfer } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../../domain/connection/useOffline';
import { draftFrom } from '../../../domain/payments/payAgain';
import { Button } from '../../../shared/components/Button';
import { useAppNavigation } from '../../routes';

export function PayAgainButton({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useOffline();
  // The user has said that this is someone whom they should not have paid.
  const regretted = transfer.recall?.reason === 'fraud' || transfer.recall?.reason === 'wrong_payee';
  const draft = !regretted && draftFrom(transfer);
  return (
    draft && (
      <Button
        small
        kind="secondary"
        icon="repeat"
        label={t('recipient.payAgain')}
        disabled={offline}
        onPress={() => navigation.navigate('Recipient', { draft })}
      />
    )
  );
}
