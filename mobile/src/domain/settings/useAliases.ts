import { formatPhone, parseCustomAlias, parseEmail, parsePhone, type Country } from '@kinkeli/core';
import type { Alias, Challenge, Output } from '@kinkeli/core/api';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { problemIn, valueOf } from '../../shared/problem';
import { useAccounts, useCountry, useSavedAliases } from '../accounts/useAccounts';
import { useAuthoriser } from '../session/useAuthoriser';
import { useAppDispatch, useServices } from '../store/hooks';
import { listingOf } from '../store/listing';
import { readAgain, reads } from '../store/reads';
import { useClearOnEdit } from '../store/useClearOnEdit';
import { useRemoval } from './useRemoval';

/** Someone else has claimed this number from the user. */
export const isClaimed = (alias: Alias): alias is Alias & { claim: { stage: 'received' | 'suspended' } } =>
  alias.claim?.stage === 'received' || alias.claim?.stage === 'suspended';

function useMove({ authorise }: Pick<ReturnType<typeof useAuthoriser>, 'authorise'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { labelOf } = useAccounts();
  return ({ id, value }: Alias, accountId: string, onMoved?: () => void) =>
    authorise(
      { text: t('aliases.moveNamed', { alias: formatPhone(value), account: labelOf(accountId) }) },
      (signer) => api.aliases.move(id, accountId, signer).finally(() => dispatch(readAgain('aliases'))),
      onMoved,
    );
}

export function useAliases() {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { remove, ...authoriser } = useRemoval('aliases');
  const saved = useSavedAliases();
  const listing = listingOf<Alias>(reads.useAliasesQuery(), saved.length > 0 ? saved : undefined);
  const claimedFirst = listing.items?.slice().sort((one, other) => Number(isClaimed(other)) - Number(isClaimed(one)));
  return {
    ...authoriser,
    listing: { ...listing, items: claimedFirst },
    move: useMove(authoriser),
    remove: ({ id }: Alias, purpose: string) => remove(purpose, (signer) => api.aliases.remove(id, signer)),
    askForCode: ({ id }: Alias, onSent: (challenge: Challenge) => void) =>
      authoriser.run(() => api.aliases.resendCode(id).finally(() => dispatch(readAgain('aliases'))), onSent),
  };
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

  return { add, authorise, busy, problem, prompt, clear };
}

const READERS = { phone: parsePhone, email: parseEmail, custom: parseCustomAlias };

interface AliasForm extends NewAlias {
  country: Country;
}

export function useAliasForm(onAdded: (added: Output<'addAlias'>) => void, onMoved: () => void) {
  const { add, authorise, busy, problem, prompt, clear } = useAddAlias(onAdded);
  const move = useMove({ authorise });
  const aliases = useSavedAliases();

  const form = useForm<AliasForm>({
    defaultValues: { type: 'phone', value: '', country: useCountry(), accountId: useAccounts().receiving[0]?.id ?? '' },
  });
  const [type, country] = useWatch({ control: form.control, name: ['type', 'country'] });
  useClearOnEdit(form, clear);
  const read = (text: string) => READERS[type](text, country);

  function addOrMove(typed: AliasForm) {
    const value = valueOf(read(typed.value));
    const own = aliases.find((alias) => alias.value === value && alias.status === 'active' && !alias.claim);
    if (own) move(own, typed.accountId, onMoved);
    else add({ ...typed, value });
  }

  return {
    form,
    type,
    edited: form.formState.dirtyFields.value === true,
    checkValue: (text: string) => problemIn(read(text)),
    busy,
    problem,
    prompt,
    submit: () => void form.handleSubmit(addOrMove)(),
  };
}
