import { addDays, groupDigits, leftToday, parseAmount, parseReason, type Repeat } from '@kinkeli/core';
import { useForm, useWatch } from 'react-hook-form';
import { valueOf } from '../../shared/problem';
import { selectToday } from '../accounts/selectors';
import { useAccounts, useLimits } from '../accounts/useAccounts';
import { useAppSelector, useServices } from '../store/hooks';
import { useClearOnEdit } from '../store/useClearOnEdit';
import { useTask } from '../store/useTask';
import { overBalance, withinBounds, withinLimits } from './amountRules';
import { quoteOrder, type QuotedOrder, type Recipient, type SendStart } from './order';

interface AmountForm {
  accountId: string;
  amount: string;
  reason: string;
  scheduled: boolean;
  date: string;
  repeat: Repeat;
}

export function useAmountForm(
  { recipient, draft, ...start }: SendStart & { recipient: Recipient },
  onQuoted: (quoted: QuotedOrder) => void,
) {
  const { api } = useServices();
  const { selected, paying, find, namedBy } = useAccounts();
  const limits = useLimits();
  const { run, busy, problem, abandon } = useTask();
  const { payee, lockedAmount, schedulable } = recipient.lookup;
  const firstAmount = lockedAmount ?? draft?.amount;
  const destination = namedBy(payee.aliasOrIban);
  const sources = paying.filter((account) => account !== destination);
  const source = sources.find(({ id }) => id === draft?.fromAccountId) ?? sources[0] ?? selected;

  const form = useForm<AmountForm>({
    defaultValues: {
      accountId: source?.id ?? '',
      amount: firstAmount ? groupDigits(firstAmount) : '',
      reason: draft?.reason ?? '',
      scheduled: schedulable && start.scheduled === true,
      date: addDays(useAppSelector(selectToday), 1),
      repeat: 'none',
    },
  });
  const [accountId, scheduled] = useWatch({ control: form.control, name: ['accountId', 'scheduled'] });
  const typedAmount = useWatch({ control: form.control, name: 'amount' });
  useClearOnEdit(form, abandon);
  const shortfall = problem?.errorCode === 'INSUFFICIENT_FUNDS' ? problem : null;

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
    checkAmount: scheduled ? withinBounds(limits) : withinLimits(limits),
    fundsProblem: shortfall ?? (scheduled ? null : overBalance(typedAmount, find(accountId))),
    sendable: shortfall?.sendable,
    setAmount: (francs: number) => form.setValue('amount', groupDigits(francs), { shouldDirty: true }),
    /** One's own account that is being paid, unless there is no other to pay from. */
    destinationId: source === destination ? undefined : destination?.id,
    busy,
    problem: shortfall ? null : problem,
    submit: () => void form.handleSubmit((typed) => run(() => quote(typed), onQuoted))(),
  };
}
