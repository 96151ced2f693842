import type { Country } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Flag } from '../../../shared/components/Flag';
import { Row } from '../../../shared/components/Row';

export function PayeeRow({ name, institution, country }: { name: string; institution: string; country?: Country }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={country ? `${institution} · ${t(`countries.${country}`)}` : institution}
      trailing={country && <Flag country={country} />}
    />
  );
}
