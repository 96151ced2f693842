import { addDays, checkRunDate, SCHEDULE_HORIZON_DAYS } from '@kinkeli/core';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import { useServices } from '../../../domain/store/hooks';
import { PickerField } from '../../../shared/components/Field';
import type { Bound } from '../../../shared/components/FormField';
import { useCovered } from '../../../shared/components/Layers';
import type { Problem } from '../../../shared/problem';

interface Props {
  label: string;
  value: string | undefined;
  minimum?: string;
  maximum: string;
  onChange: (day: string) => void;
  problem?: Problem | null;
  hint?: string;
}

export function DateField({ value, minimum, maximum, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const dates = useDates();
  const covered = useCovered();
  const [open, setOpen] = useState(false);

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        value={value ? dates.long(value) : t('fields.anyDate')}
        onPress={() => setOpen(true)}
      />
      {open && !covered && (
        <DatePicker
          value={value ?? maximum}
          minimum={minimum}
          maximum={maximum}
          locale={dates.tag}
          labels={{ title: field.label, confirm: t('common.ok'), cancel: t('common.cancel') }}
          onPick={(day) => {
            setOpen(false);
            onChange(day);
          }}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** `kept` is the date that a schedule already has, which stays good on the day itself. */
export function RunDateField<Values extends FieldValues>({ kept, ...bound }: Bound<Values> & { kept?: string | null }) {
  const { t } = useTranslation();
  const { today } = useDates();
  const check = (day: string) => (day === kept ? null : checkRunDate(day, today));
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController({ ...bound, rules: { validate: (day: string) => check(day) === null } });
  const errorCode = invalid ? check(value) : null;

  return (
    <DateField
      label={t('schedule.date')}
      value={value}
      minimum={addDays(today, 1)}
      maximum={addDays(today, SCHEDULE_HORIZON_DAYS)}
      onChange={onChange}
      problem={errorCode && { errorCode }}
      hint={t('schedule.runsAt')}
    />
  );
}
