import { groupDigits, parseAmount } from '@kinkeli/core';
import type { ScheduledPayment } from '@kinkeli/core/api';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScheduleChange } from '../../services/api/schedules';
import { valueOf } from '../../shared/problem';
import { useLimits } from '../accounts/useAccounts';
import { withinBounds } from '../payments/amountRules';
import { purposeOf } from '../payments/order';
import { useAuthoriser } from '../session/useAuthoriser';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { listingOf } from '../store/listing';
import { readAgain, reads } from '../store/reads';
import { useClearOnEdit } from '../store/useClearOnEdit';

export function useSchedules() {
  const saved = useAppSelector((state) => state.savedLists.schedules);
  const read = reads.useSchedulesQuery();
  return { ...listingOf(read, saved), upToDate: read.isSuccess && !read.isFetching };
}

type ScheduleEvent = 'saved' | 'paused' | 'resumed' | 'deleted';

export function useScheduleForm(schedule: ScheduledPayment, onDone: (event: ScheduleEvent) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { authorise, run, busy, problem, prompt, clear } = useAuthoriser();
  /** An edit with its fee, which the user sees before authorising it. */
  const [change, setChange] = useState<ScheduleChange | null>(null);
  const { id, payee } = schedule;

  const comingDate = schedule.status === 'active' ? schedule.nextRunAt : schedule.resumesOn;
  const form = useForm({ values: { amount: groupDigits(schedule.amount), date: comingDate ?? schedule.nextRunAt } });
  useClearOnEdit(form, clear);

  const purpose = (amount: number) => purposeOf(t, 'schedule', { amount, payee });
  const ending = (event: ScheduleEvent, call: Promise<unknown>) =>
    call.then(() => event).finally(() => dispatch(readAgain('schedules')));

  async function price(typed: { amount: string; date: string }): Promise<ScheduleChange> {
    const amount = valueOf(parseAmount(typed.amount));
    return { amount, date: typed.date, seenNextRunAt: schedule.nextRunAt, ...(await api.schedules.fee(id, amount)) };
  }

  return {
    control: form.control,
    comingDate,
    edited: form.formState.isDirty,
    checkAmount: withinBounds(useLimits()),
    busy,
    problem,
    prompt,
    change,
    review: () => void form.handleSubmit((typed) => run(() => price(typed), setChange))(),
    closeReview: () => setChange(null),
    save: (priced: ScheduleChange) =>
      authorise(purpose(priced.amount), (signer) => ending('saved', api.schedules.edit(id, priced, signer)), onDone),
    resume: () =>
      authorise(purpose(schedule.amount), (signer) => ending('resumed', api.schedules.resume(id, signer)), onDone),
    pause: () => run(() => ending('paused', api.schedules.pause(id)), onDone),
    remove: () => run(() => ending('deleted', api.schedules.remove(id)), onDone),
  };
}
