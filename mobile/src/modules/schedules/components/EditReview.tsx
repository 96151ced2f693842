import { formatXof } from '@kinkeli/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import type { ReviewedEdit } from '../../../domain/schedules/useSchedules';
import { Notice } from '../../../shared/components/Notice';
import { Choices, Question } from '../../../shared/components/Sheet';
import { Summary } from '../../../shared/components/Summary';
import { Text } from '../../../shared/components/Text';
import { formatFee } from '../../../shared/money';

interface Props {
  edit: ReviewedEdit;
  onSave: (thisTimeOnly: boolean) => void;
  onClose: () => void;
}

/** Says whether and when an edited schedule will run. For a series' new date, it asks whether later ones follow. */
export function EditReview({ edit: { amount, fee, date, moved, outlook }, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const [thisTimeOnly, setThisTimeOnly] = useState(true);
  const { willRun, thenThisTime, thenForGood } = outlook ?? {};
  const then = (day: string) => t('schedule.move.then', { date: dates.long(day) });
  const choices = moved &&
    thenThisTime &&
    thenForGood && [
      { value: true, title: t('schedule.move.thisTime'), subtitle: then(thenThisTime) },
      { value: false, title: t('schedule.move.forGood'), subtitle: then(thenForGood) },
    ];

  return (
    <Question
      title={t('schedule.review')}
      confirm={t('common.confirm')}
      onConfirm={() => onSave(!!choices && thisTimeOnly)}
      onClose={onClose}
    >
      <Summary
        facts={[
          [t('facts.amount'), formatXof(amount)],
          [t('facts.fee'), formatFee(t, fee)],
          [t('schedule.date'), !willRun && dates.long(date)],
        ]}
      />
      {willRun && <Notice icon="calendar-outline" text={t('schedule.willRun', { date: dates.long(date) })} />}
      {willRun === false && <Notice tone="warning" icon="pause" text={t('schedule.willNotRun')} />}
      {!!choices && (
        <>
          <Text variant="strong">{t('schedule.move.title')}</Text>
          <Choices title={t('schedule.move.title')} choices={choices} value={thisTimeOnly} onChoose={setThisTimeOnly} />
        </>
      )}
    </Question>
  );
}
