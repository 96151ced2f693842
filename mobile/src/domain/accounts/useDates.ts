import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { languageOf } from '../../shared/i18n/createI18n';
import { createDates } from '../../shared/i18n/dates';
import { useAppSelector } from '../store/hooks';
import { selectCountry, selectToday } from './selectors';

/** Writes dates in the user's language and in the time of the customer's country. */
export function useDates() {
  const { t, i18n } = useTranslation();
  const language = languageOf(i18n);
  const country = useAppSelector(selectCountry);
  const today = useAppSelector(selectToday);
  return useMemo(() => createDates(t, language, country, today), [t, language, country, today]);
}
