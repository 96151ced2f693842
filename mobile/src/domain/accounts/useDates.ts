import type { Country, Language } from '@kinkeli/core';
import { lruMemoize } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';
import { languageOf } from '../../shared/i18n/createI18n';
import { createDates } from '../../shared/i18n/dates';
import { useAppSelector, useServices } from '../store/hooks';
import { selectCountry, selectToday } from './selectors';

/** Every row of a list asks for the same one. */
const datesFor = lruMemoize((i18n: I18n, language: Language, country: Country, today: string) =>
  createDates(i18n.getFixedT(language), language, country, today),
);

/** Writes dates in the user's language and in the time of the customer's country. */
export function useDates() {
  const language = languageOf(useTranslation().i18n);
  return datesFor(useServices().i18n, language, useAppSelector(selectCountry), useAppSelector(selectToday));
}
