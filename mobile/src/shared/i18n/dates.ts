import { addDays, HOUR, localDay, utcOffset, type Country, type Language } from '@kinkeli/core';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { pt } from 'date-fns/locale/pt';
import type { TFunction } from 'i18next';

const CONVENTIONS = {
  fr: { locale: fr, tag: 'fr-FR' },
  en: { locale: enGB, tag: 'en-GB' },
  pt: { locale: pt, tag: 'pt-PT' },
};

/** A `day` is `YYYY-MM-DD` and an `instant` is ISO. The phone's own time zone plays no part. */
export function createDates(t: TFunction, language: Language, country: Country, today: string) {
  const { locale, tag } = CONVENTIONS[language];
  const offset = utcOffset(country);
  const write = (day: string, pattern: string) => format(new Date(`${day}T12:00:00`), pattern, { locale });
  const dayOf = (instant: string) => localDay(instant, country);
  const time = (instant: string) => new Date(Date.parse(instant) + offset).toISOString().slice(11, 16);
  // French writes the first of the month, and no other day, as an ordinal.
  const isOrdinal = (day: string) => language === 'fr' && day.endsWith('-01');
  const short = (day: string) =>
    write(day, `${isOrdinal(day) ? 'do' : 'd'} MMM${day.slice(0, 4) === today.slice(0, 4) ? '' : ' y'}`);
  const long = (day: string) => write(day, isOrdinal(day) ? 'do MMMM y' : 'PPP');
  const month = (day: string) =>
    write(day, language === 'pt' ? "MMMM 'de' y" : 'MMMM y').replace(/^./, (letter) => letter.toUpperCase());

  const nearDays: Partial<Record<string, string>> = {
    [addDays(today, -1)]: t('dates.yesterday'),
    [today]: t('dates.today'),
    [addDays(today, 1)]: t('dates.tomorrow'),
  };
  const relative = (day: string) => nearDays[day] ?? short(day);
  const inSentence = (day: string) => nearDays[day]?.toLowerCase() ?? t('dates.on', { day: short(day) });
  const withTime = (writeDay: (day: string) => string) => (instant: string) =>
    t('dates.at', { day: writeDay(dayOf(instant)), time: time(instant) });

  return {
    tag,
    today,
    dayOf,
    time,
    short,
    long,
    month,
    relative,
    moment: withTime(relative),
    when: withTime(inSentence),
    exact: (instant: string) => `${withTime(long)(instant)} (UTC${offset ? `+${offset / HOUR}` : ''})`,
  };
}

export type Dates = ReturnType<typeof createDates>;
