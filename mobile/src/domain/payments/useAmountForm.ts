import { addDays, groupDigits, leftToday, parseAmount, parseReason, type Repeat } from '@kinkeli/core';
import { useForm, useWatch } from 'react-hook-form';
import { valueOf } from '../../shared/problem';
import { selectToday } from '../accounts/selectors';
import { useAccounts, useLimits } from '../accounts/useAccounts';
import { useAppSelector, useServices } from '../store/hooks';
import { useClearOnEdit } from '../store/useClearOnEdit';
import { useTask } from '../store/useTask';
import { payableNow, withinBounds } from './amountRules';
import { quoteOrder, type QuotedOrder, type Recipient } from './order';

interface AmountForm {
  accountId: string;
  amount: string;
  reason: string;
  scheduled: boolean;
  date: string;
  repeat: Repeat;
}

export function useAmountForm(
  { recipient, ...start }: { recipient: Recipient; scheduled?: boolean },
  onQuoted: (quoted: QuotedOrder) => void,
) {
  const { api } = useServices();
  const { selected, paying, find } = useAccounts();
  const limits = useLimits();
  const { run, busy, problem, clear } = useTask();
  const { lockedAmount, schedulable } = recipient.lookup;

  const form = useForm<AmountForm>({
    defaultValues: {
      accountId: (paying[0] ?? selected)?.id ?? '',
      amount: lockedAmount === null ? '' : groupDigits(lockedAmount),
      reason: '',
      scheduled: schedulable && start.scheduled === true,
      date: addDays(useAppSelector(selectToday), 1),
      repeat: 'none',
    },
  });
  const [accountId, scheduled] = useWatch({ control: form.control, name: ['accountId', 'scheduled'] });
  useClearOnEdit(form, clear);

  const quote = ({ amount, reason, date, repeat }: AmountForm) =>
    quoteOrder(api, {
      recipient,
      fromAccountId: accountId,
      amount: valueOf(parseAmount(amount)),
      reason: valueOf(parseReason(reason)) ?? undefined,
      schedule: scheduled ? { date, repeat } : undefined,
    });

  return {
    control: form.control,
    edited: form.formState.isDirty,
    scheduled,
    leftToday: limits && leftToday(limits),
    checkAmount: scheduled ? withinBounds(limits) : payableNow(limits, find(accountId)),
    busy,
    problem,
    submit: () => void form.handleSubmit((typed) => run(() => quote(typed), onQuoted))(),
  };
}
