import { formatPhone, parseCustomAlias, parseEmail, parsePhone, type Country } from '@kinkeli/core';
import type { Alias, Output } from '@kinkeli/core/api';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { problemIn, valueOf } from '../../shared/problem';
import { useAccounts, useCountry } from '../accounts/useAccounts';
import { useAuthoriser } from '../session/useAuthoriser';
import { useAppDispatch, useServices } from '../store/hooks';
import { listingOf } from '../store/listing';
import { readAgain, reads } from '../store/reads';
import { useClearOnEdit } from '../store/useClearOnEdit';
import { useRemoval } from './useRemoval';

export function useAliases() {
  const { t } = useTranslation();
  const { api } = useServices();
  const removal = useRemoval('aliases');

  const remove = ({ id, value }: Alias) =>
    removal.remove(t('aliases.removeNamed', { alias: formatPhone(value) }), (signer) => api.aliases.remove(id, signer));

  return { ...removal, listing: listingOf<Alias>(reads.useAliasesQuery()), remove };
}

type NewAlias = Pick<Alias, 'type' | 'value' | 'accountId'>;

export function useAddAlias(onAdded: (added: Output<'addAlias'>) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { authorise, busy, problem, prompt, clear } = useAuthoriser();

  const add = ({ accountId, type, value }: NewAlias) =>
    authorise(
      { text: t('aliases.addNamed', { alias: formatPhone(value) }) },
      (signer) => api.aliases.add({ accountId, type, value }, signer).finally(() => dispatch(readAgain('aliases'))),
      onAdded,
    );

  return { add, busy, problem, prompt, clear };
}

const READERS = { phone: parsePhone, email: parseEmail, custom: parseCustomAlias };

interface AliasForm extends NewAlias {
  country: Country;
}

export function useAliasForm(onAdded: (added: Output<'addAlias'>) => void) {
  const { add, busy, problem, prompt, clear } = useAddAlias(onAdded);

  const form = useForm<AliasForm>({
    defaultValues: { type: 'phone', value: '', country: useCountry(), accountId: useAccounts().receiving[0]?.id ?? '' },
  });
  const [type, country] = useWatch({ control: form.control, name: ['type', 'country'] });
  useClearOnEdit(form, clear);
  const read = (text: string) => READERS[type](text, country);

  return {
    form,
    type,
    edited: form.formState.dirtyFields.value === true,
    checkValue: (text: string) => problemIn(read(text)),
    busy,
    problem,
    prompt,
    submit: () => void form.handleSubmit((typed) => add({ ...typed, value: valueOf(read(typed.value)) }))(),
  };
}
