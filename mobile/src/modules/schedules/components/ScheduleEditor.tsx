import { formatXof } from '@kinkeli/core';
import type { ScheduledPayment } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { useOffline } from '../../../domain/connection/useOffline';
import { useScheduleForm } from '../../../domain/schedules/useSchedules';
import { Button, ButtonRow, type ButtonProps } from '../../../shared/components/Button';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Question } from '../../../shared/components/Sheet';
import { Summary } from '../../../shared/components/Summary';
import { showToast } from '../../../shared/components/Toasts';
import { formatFee } from '../../../shared/money';
import { RunDateField } from '../../common/components/DateField';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { AmountField } from '../../common/components/MoneyFields';
import { SubmitButton } from '../../common/components/Offline';
import { PayeeRow } from '../../common/components/PayeeRow';
import { PinPrompt } from '../../common/components/PinPrompt';
import { Screen } from '../../common/components/Screen';
import { useAppNavigation } from '../../routes';
import { stateOf } from '../scheduleState';
import { EditReview } from './EditReview';

export function ScheduleEditor({ schedule }: { schedule: ScheduledPayment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const { labelOf } = useAccounts();
  const [deleting, setDeleting] = useState(false);
  const { control, edited, busy, problem, prompt, reviewed, ...editor } = useScheduleForm(
    schedule,
    (event, finished) => {
      showToast({ title: t(`schedule.done.${event}`) });
      if (finished) navigation.popTo('Schedules');
    },
  );
  const disabled = useOffline() || busy;

  const { status, errorCode, resumesOn, nextRunAt, lastTransferId, delayed, pausedForSafety } = schedule;
  const completed = status === 'completed';
  const stopped = status === 'paused' || status === 'failed';
  const failure = [
    t('schedule.failed', { date: dates.long(nextRunAt) }),
    errorCode && t(`errors.${errorCode}`),
    t('schedule.stopped'),
  ];

  const action: ButtonProps =
    stopped && resumesOn !== null && !edited
      ? { icon: 'play', label: t('schedule.resumeOn', { date: dates.short(resumesOn) }), onPress: editor.resume }
      : { label: t('common.save'), disabled: !edited, onPress: editor.review };
  const footer = completed ? (
    problem && <ProblemNotice problem={problem} />
  ) : (
    <SubmitButton {...action} {...{ busy, problem }} />
  );

  return (
    <Screen title={t('schedule.title')} footer={footer} cover={prompt && <PinPrompt {...prompt} />}>
      {status === 'failed' && <Notice tone="error" text={failure.filter(Boolean).join(' ')} />}
      {delayed && <Notice tone="warning" icon="time-outline" text={t('schedule.delayed')} />}
      {pausedForSafety && <Notice tone="warning" icon="shield-outline" text={t('schedule.safety.text')} />}
      {stopped && resumesOn === null && <Notice text={t('schedule.needsDate')} />}
      <Summary
        facts={[
          [t('facts.status'), t(`schedule.status.${stateOf(schedule)}`)],
          [t('facts.amount'), completed && formatXof(schedule.amount)],
          [t('schedule.date'), completed && dates.long(nextRunAt)],
          [t('schedule.repeat'), t(`schedule.repeats.${schedule.repeat}`)],
          [t('facts.fee'), formatFee(t, schedule.fee)],
          [t('facts.from'), labelOf(schedule.fromAccountId)],
          [t('facts.reason'), schedule.reason],
        ]}
      >
        <PayeeRow {...schedule.payee} />
      </Summary>
      {!completed && (
        <>
          <AmountField
            control={control}
            name="amount"
            check={editor.checkAmount}
            readOnly={schedule.amountLocked}
            hint={schedule.amountLocked ? t('amount.locked') : undefined}
          />
          <RunDateField control={control} name="date" kept={editor.comingDate} />
        </>
      )}
      <ButtonRow>
        {(status === 'active' || pausedForSafety) && (
          <Button
            grow
            small
            kind="secondary"
            icon="pause"
            label={t(pausedForSafety ? 'schedule.safety.keep' : 'schedule.pause')}
            disabled={disabled}
            onPress={editor.pause}
          />
        )}
        <Button
          grow
          small
          kind="danger"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={disabled}
          onPress={() => setDeleting(true)}
        />
      </ButtonRow>
      {!!lastTransferId && (
        <Button
          kind="link"
          label={t('schedule.lastTransfer')}
          onPress={() => navigation.navigate('Transaction', { id: lastTransferId })}
        />
      )}

      {reviewed && (
        <EditReview
          edit={reviewed}
          onSave={(thisTimeOnly) => editor.save(reviewed, thisTimeOnly)}
          onClose={editor.closeReview}
        />
      )}
      {deleting && (
        <Question
          danger
          title={t('schedule.deleteTitle')}
          text={t('schedule.deleteText')}
          confirm={t('common.delete')}
          onConfirm={editor.remove}
          onClose={() => setDeleting(false)}
        />
      )}
      <LeaveGuard edited={edited} />
    </Screen>
  );
}
