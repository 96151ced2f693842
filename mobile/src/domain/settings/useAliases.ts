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

export function useAliases() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { authorise, busy, problem, prompt } = useAuthoriser();

  const remove = ({ id, value }: Alias) =>
    authorise({ text: t('aliases.removeNamed', { alias: formatPhone(value) }) }, (signer) =>
      api.aliases.remove(id, signer).then(() => dispatch(readAgain('aliases'))),
    );

  return { listing: listingOf<Alias>(reads.useAliasesQuery()), busy, problem, prompt, remove };
}

const READERS = { phone: parsePhone, email: parseEmail, custom: parseCustomAlias };

interface AliasForm extends Pick<Alias, 'type' | 'value' | 'accountId'> {
  country: Country;
}

export function useAliasForm(onAdded: (added: Output<'addAlias'>) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { authorise, busy, problem, prompt, clear } = useAuthoriser();

  const form = useForm<AliasForm>({
    defaultValues: { type: 'phone', value: '', country: useCountry(), accountId: useAccounts().selected?.id ?? '' },
  });
  const [type, country] = useWatch({ control: form.control, name: ['type', 'country'] });
  useClearOnEdit(form, clear);
  const read = (text: string) => READERS[type](text, country);

  function add({ accountId, value: typed }: AliasForm) {
    const value = valueOf(read(typed));
    authorise(
      { text: t('aliases.addNamed', { alias: formatPhone(value) }) },
      (signer) => api.aliases.add({ accountId, type, value }, signer).finally(() => dispatch(readAgain('aliases'))),
      onAdded,
    );
  }

  return {
    form,
    type,
    edited: form.formState.dirtyFields.value === true,
    checkValue: (text: string) => problemIn(read(text)),
    busy,
    problem,
    prompt,
    submit: () => void form.handleSubmit(add)(),
  };
}
