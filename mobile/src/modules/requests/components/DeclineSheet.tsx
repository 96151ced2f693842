import { DECLINE_REASONS, DEFAULT_DECLINE_REASON, type DeclineReason } from '@kinkeli/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices, Question } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';

interface Props {
  name: string;
  amount: string;
  onDecline: (reason: DeclineReason) => void;
  onClose: () => void;
}

export function DeclineSheet({ name, amount, onDecline, onClose }: Props) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(DEFAULT_DECLINE_REASON);
  return (
    <Question
      danger
      title={t('requests.decline.title')}
      text={t('requests.decline.text', { name, amount })}
      confirm={t('requests.decline.confirm')}
      cancel={t('requests.keep')}
      onConfirm={() => onDecline(reason)}
      onClose={onClose}
    >
      <Text variant="strong">{t('requests.decline.why')}</Text>
      <Choices
        title={t('requests.decline.why')}
        choices={DECLINE_REASONS.map((value) => ({ value, title: t(`requests.decline.reasons.${value}`) }))}
        value={reason}
        onChoose={setReason}
      />
    </Question>
  );
}
