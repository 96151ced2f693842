import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import type { Period } from '../../../domain/history/months';
import { PickerField } from '../../../shared/components/Field';
import { ChoiceSheet } from '../../../shared/components/Sheet';
import { DateField } from '../../common/components/DateField';

interface Props {
  period: Period;
  setPeriod: (period: Period) => void;
  months: Period[];
}

/** A month, or any two days of these months. */
export function PeriodFields({ period: { from, to }, setPeriod, months }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const [choosing, setChoosing] = useState(false);
  const [byDays, setByDays] = useState(false);
  const otherDates = { value: undefined, title: t('statement.otherDates') };
  const bounds = { minimum: months.at(-1)?.from, maximum: dates.today };

  function choose(start: string | undefined) {
    const month = months.find((one) => one.from === start);
    setByDays(!month);
    if (month) setPeriod(month);
  }

  return (
    <>
      <PickerField
        icon="calendar-outline"
        label={t('statement.choosePeriod')}
        value={byDays ? otherDates.title : dates.month(from)}
        onPress={() => setChoosing(true)}
      />
      {byDays && (
        <>
          <DateField
            {...bounds}
            label={t('history.from')}
            value={from}
            onChange={(day) => setPeriod({ from: day, to: day > to ? day : to })}
          />
          <DateField
            {...bounds}
            label={t('history.to')}
            value={to}
            onChange={(day) => setPeriod({ from: day < from ? day : from, to: day })}
          />
        </>
      )}
      {choosing && (
        <ChoiceSheet
          title={t('statement.choosePeriod')}
          choices={[otherDates, ...months.map((month) => ({ value: month.from, title: dates.month(month.from) }))]}
          value={byDays ? undefined : from}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
