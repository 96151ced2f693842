import { formatXof } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { useDates } from '../../../domain/accounts/useDates';
import { Avatar } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';

export function PaymentCard({ payment }: { payment: Transfer }) {
  const { counterpartyName: name, institution, amount, createdAt } = payment;
  return (
    <Card>
      <Row leading={<Avatar name={name} />} title={name} subtitle={`${useDates().moment(createdAt)} · ${institution}`}>
        <Text variant="figure">{formatXof(amount)}</Text>
      </Row>
    </Card>
  );
}
