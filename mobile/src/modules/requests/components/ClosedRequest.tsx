import type { PaymentRequest } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import { Button } from '../../../shared/components/Button';
import { Summary } from '../../../shared/components/Summary';
import { requestFacts } from '../../common/requestFacts';
import { useAppNavigation } from '../../routes';

/** All that a closed request's row has no room for. */
export function ClosedRequest({ request, expired }: { request: PaymentRequest; expired: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const { declineReason, transferId } = request;
  const why = declineReason && t(`requests.decline.reasons.${declineReason}`, { defaultValue: '' });

  return (
    <>
      <Summary
        facts={[
          [t('facts.reason'), request.reason],
          [t('requests.declinedBecause'), why && t('requests.reason', { reason: why })],
          ...requestFacts(t, request.details),
          [t('facts.institution'), request.institution],
          [t('facts.date'), dates.moment(request.createdAt)],
          [t('requests.lapsed'), expired && dates.moment(request.expiresAt)],
        ]}
      />
      {!!transferId && (
        <Button
          kind="secondary"
          label={t('requests.seeTransfer')}
          onPress={() => navigation.navigate('Transaction', { id: transferId })}
        />
      )}
    </>
  );
}
