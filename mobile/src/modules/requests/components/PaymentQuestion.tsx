import { formatXof } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import { useOffline } from '../../../domain/connection/useOffline';
import type { RequestAnswer } from '../../../domain/requests/useRequests';
import { Button, ButtonRow } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';

/** Asks the requester whether a stranger's credit was the payment of a request that they shared by link. */
export function PaymentQuestion({ answer: { request, answering, identifyPayment } }: { answer: RequestAnswer }) {
  const { t } = useTranslation();
  const dates = useDates();
  const offline = useOffline();
  if (!request.possiblePayment) return null;

  const { transferId, payerName: name, receivedAt } = request.possiblePayment;
  const facts = { name, amount: formatXof(request.amount), when: dates.when(receivedAt) };
  return (
    <>
      <Text variant="strong">{t('requests.maybePaid.question', facts)}</Text>
      <Notice text={t('requests.maybePaid.meanwhile')} />
      <ButtonRow>
        {(['no', 'yes'] as const).map((word) => (
          <Button
            key={word}
            grow
            small
            kind={word === 'yes' ? 'primary' : 'secondary'}
            label={t(`requests.maybePaid.${word}`)}
            busy={answering === word}
            disabled={offline}
            onPress={() => identifyPayment(transferId, word === 'yes')}
          />
        ))}
      </ButtonRow>
    </>
  );
}
