import { parseAlias, parseAmount, parseReason, REQUEST_EXPIRY_DAYS, type Country } from '@kinkeli/core';
import type { Input, PaymentRequest } from '@kinkeli/core/api';
import { useForm } from 'react-hook-form';
import { valueOf } from '../../shared/problem';
import { useAccounts, useCountry, useLimits } from '../accounts/useAccounts';
import { withinBounds } from '../payments/amountRules';
import type { PickedContact } from '../recipients/useContactPicker';
import { useAppDispatch, useServices } from '../store/hooks';
import { readAgain } from '../store/reads';
import { useClearOnEdit } from '../store/useClearOnEdit';
import { useKeyedCall } from '../store/useKeyedCall';
import { useTask } from '../store/useTask';

interface RequestForm {
  alias: string;
  country: Country;
  contact: PickedContact | null;
  accountId: string;
  amount: string;
  reason: string;
  days: number;
}

export function useRequestForm(onSent: (request: PaymentRequest) => void) {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { run, busy, problem, clear } = useTask();
  const callOnce = useKeyedCall();

  const form = useForm<RequestForm>({
    defaultValues: {
      alias: '',
      country: useCountry(),
      contact: null,
      accountId: useAccounts().receiving[0]?.id ?? '',
      amount: '',
      reason: '',
      days: REQUEST_EXPIRY_DAYS.usual,
    },
  });
  useClearOnEdit(form, clear);

  function send({ alias, country, contact, accountId, amount, reason, days }: RequestForm) {
    const input: Input<'createRequest'> = {
      payer: contact
        ? { by: 'contact', hash: contact.hash }
        : { by: 'alias', alias: valueOf(parseAlias(alias, country)).value },
      toAccountId: accountId,
      amount: valueOf(parseAmount(amount)),
      reason: valueOf(parseReason(reason)) ?? undefined,
      expiresInDays: days,
    };
    return callOnce(JSON.stringify(input), (key) => api.requests.create(key, input)).finally(() =>
      dispatch(readAgain('requests')),
    );
  }

  return {
    form,
    edited: form.formState.isDirty,
    checkAmount: withinBounds(useLimits()),
    busy,
    problem,
    submit: () => void form.handleSubmit((typed) => run(() => send(typed), onSent))(),
  };
}
