import { formatXof } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { useCramped } from '../../../shared/theme';
import { useAppNavigation } from '../../routes';

/** Who asks, for which payment, and why. With `toAnswer`, it leads to the choice. */
export function RecallCard({ payment, toAnswer }: { payment: Transfer; toAnswer?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const { id, counterpartyName: name, amount, institution, recall, createdAt } = payment;
  const received = t('returns.give.received', { when: dates.when(createdAt) });
  return (
    <Card>
      <Row
        icon={useCramped().narrow ? undefined : 'arrow-undo-outline'}
        tone="warning"
        title={t('returns.give.asks', { name, amount: formatXof(amount) })}
        subtitle={toAnswer ? received : [received, institution, payment.reason].filter(Boolean).join(' · ')}
        onPress={toAnswer ? () => navigation.navigate('Return', { id }) : undefined}
      >
        <Text variant="small" tone="warning">
          {t(`returns.reasons.${recall?.reason ?? 'unknown'}`)}
        </Text>
      </Row>
    </Card>
  );
}
