import { formatIban, formatPhone, parseIban, type Country } from '@kinkeli/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCountry } from '../accounts/useAccounts';
import type { Draft } from '../payments/order';
import { useClearOnEdit } from '../store/useClearOnEdit';
import type { RecipientSearch } from './useRecipient';

export const TABS = ['alias', 'iban', 'scan'] as const;
type Tab = (typeof TABS)[number];

/** A draft's payee is looked up at once, and stands in the fields if it was typed there. */
export function useRecipientForms(search: RecipientSearch, draft: Draft | undefined) {
  const query = draft?.query;
  const [tab, setTab] = useState<Tab>(query?.by === 'iban' ? 'iban' : 'alias');
  const aliasForm = useForm<{ alias: string; country: Country }>({
    defaultValues: { alias: query?.by === 'alias' ? formatPhone(query.alias) : '', country: useCountry() },
  });
  const ibanForm = useForm({
    defaultValues:
      draft && query?.by === 'iban' ? { iban: formatIban(query.iban), name: draft.payee.name } : { iban: '', name: '' },
  });
  useClearOnEdit(aliasForm, search.clear);
  useClearOnEdit(ibanForm, search.clear);
  const ibanReady = useWatch({ control: ibanForm.control, compute: ({ iban }) => parseIban(iban).ok });

  const findDraft = useEffectEvent(() => draft && search.fromDraft(draft));
  useEffect(() => findDraft(), []);

  return {
    tab,
    openTab(name: Tab) {
      search.abandon();
      setTab(name);
    },
    aliasForm,
    ibanForm,
    /** A draft that no field holds. */
    untypedDraft: query?.by !== 'alias' && query?.by !== 'iban' && draft,
    ready: tab !== 'iban' || ibanReady,
    submit: () =>
      void (tab === 'alias'
        ? aliasForm.handleSubmit(({ alias, country }) => search.byAlias(alias, country))()
        : ibanForm.handleSubmit(({ iban, name }) => search.byIban(iban, name))()),
  };
}

export type RecipientForms = ReturnType<typeof useRecipientForms>;
