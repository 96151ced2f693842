import type { Language } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { languageOf } from '../../shared/i18n/createI18n';
import { chooseLanguage } from '../session/language';
import { signOut } from '../session/lifecycle';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { statusOf } from '../store/listing';
import { reads } from '../store/reads';

export function useLanguage() {
  const dispatch = useAppDispatch();
  const { i18n } = useTranslation();
  return { language: languageOf(i18n), choose: (language: Language) => void dispatch(chooseLanguage(language)) };
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  return () => void dispatch(signOut());
}

/** The bank's support contact, which is needed when signed out too. */
export function useBank() {
  const cached = useAppSelector((state) => state.accounts.bank);
  const read = reads.useBankQuery(undefined, { skip: cached !== null });
  return { ...statusOf(read), bank: cached ?? read.currentData };
}
