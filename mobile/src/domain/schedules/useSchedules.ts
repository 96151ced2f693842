import { groupDigits, parseAmount } from '@kinkeli/core';
import type { Output, ScheduledPayment } from '@kinkeli/core/api';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ignore, valueOf } from '../../shared/problem';
import { refreshOverview } from '../accounts/refresh';
import { failureSeen } from '../accounts/slice';
import { useLimits } from '../accounts/useAccounts';
import { withinBounds } from '../payments/amountRules';
import { purposeOf } from '../payments/order';
import { useAuthoriser } from '../session/useAuthoriser';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { listingOf } from '../store/listing';
import { readAgain, reads } from '../store/reads';
import { unlessGone, untilAnswered } from '../store/retry';
import type { Thunk } from '../store/state';
import { useClearOnEdit } from '../store/useClearOnEdit';

export function useSchedules() {
  const saved = useAppSelector((state) => state.savedLists.schedules);
  const read = reads.useSchedulesQuery();
  return { ...listingOf(read, saved), upToDate: read.isSuccess && !read.isFetching };
}

export const usePausedForSafety = () => useAppSelector((state) => state.accounts.pausedSchedules ?? 0);

/** The schedules that a failed run has stopped, until the user opens or dismisses each. */
export function useUnseenFailures() {
  const dispatch = useAppDispatch();
  const failed = useAppSelector(
    ({ accounts: { failedSchedules = [], failuresSeen } }) =>
      failedSchedules.filter(({ id, nextRunAt }) => failuresSeen?.[id] !== nextRunAt),
    shallowEqual,
  );
  return { failed, dismiss: (schedule: ScheduledPayment) => dispatch(failureSeen(schedule)) };
}

const catchUp = (): Thunk<void> => (dispatch, getState) => {
  dispatch(readAgain('schedules'));
  if (getState().accounts.pausedSchedules) dispatch(refreshOverview()).catch(ignore);
};

/** An edit with its fee and its coming runs, which the user sees before authorising it. */
export type ReviewedEdit = Output<'getScheduleFee'> & {
  amount: number;
  date: string;
  moved: boolean;
  seenNextRunAt: string;
};

type ScheduleEvent = 'saved' | 'paused' | 'resumed' | 'deleted';

const comingDateOf = ({ status, nextRunAt, resumesOn }: ScheduledPayment) =>
  status === 'active' ? nextRunAt : resumesOn;

/** `finished` is false when a pause leaves an edit to be saved. */
export function useScheduleForm(schedule: ScheduledPayment, onDone: (event: ScheduleEvent, finished: boolean) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { authorise, run, busy, problem, prompt, clear } = useAuthoriser();
  const [reviewed, setReviewed] = useState<ReviewedEdit | null>(null);
  const { id, payee } = schedule;

  const comingDate = comingDateOf(schedule);
  const form = useForm({
    values: { amount: groupDigits(schedule.amount), date: comingDate ?? schedule.nextRunAt },
    resetOptions: { keepDirtyValues: true },
  });
  const edited = Object.keys(form.formState.dirtyFields).length > 0;
  // That refusal is followed by the schedule's new date, which is no edit of the user's.
  useClearOnEdit(form, problem?.errorCode === 'SCHEDULE_CHANGED' ? ignore : clear);

  useEffect(() => {
    if (schedule.status === 'failed') dispatch(failureSeen(schedule));
  }, [dispatch, schedule]);

  const purpose = (amount: number) => purposeOf(t, 'schedule', { amount, payee });
  const thenRead = <Result>(call: Promise<Result>) => call.finally(() => dispatch(catchUp()));
  const finish = (event: ScheduleEvent) => () => onDone(event, true);

  const review = (current: ScheduledPayment) =>
    form.handleSubmit(async (typed) => {
      const amount = valueOf(parseAmount(typed.amount));
      // Pausing a delayed run moves the coming date.
      const date = (typed.date === comingDate && comingDateOf(current)) || typed.date;
      const preview = await api.schedules.preview(id, amount, date);
      setReviewed({
        ...preview,
        amount,
        date,
        moved: date !== comingDateOf(current),
        seenNextRunAt: current.nextRunAt,
      });
    })();

  /** Stopping the money waits for no PIN. An edit is then offered for saving, and stays in the form. */
  async function pause() {
    const paused = await thenRead(untilAnswered(() => api.schedules.pause(id)));
    if (!edited) return;
    onDone('paused', false);
    await review(paused);
  }

  return {
    control: form.control,
    comingDate,
    edited,
    checkAmount: withinBounds(useLimits()),
    busy,
    problem,
    prompt,
    reviewed,
    review: () => run(() => review(schedule)),
    closeReview: () => setReviewed(null),
    save({ amount, fee, date, seenNextRunAt, outlook }: ReviewedEdit, thisTimeOnly: boolean) {
      const change = { amount, fee, date, thisTimeOnly, seenNextRunAt, seenWillRun: outlook?.willRun };
      authorise(purpose(amount), (signer) => thenRead(api.schedules.edit(id, change, signer)), finish('saved'));
    },
    resume: () =>
      authorise(purpose(schedule.amount), (signer) => thenRead(api.schedules.resume(id, signer)), finish('resumed')),
    pause: () => run(pause, edited ? undefined : finish('paused')),
    remove: () =>
      run(() => thenRead(untilAnswered(() => api.schedules.remove(id)).catch(unlessGone)), finish('deleted')),
  };
}
