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
  const short = (day: string) => write(day, day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM y');
  const long = (day: string) => write(day, 'PPP');

  function relative(day: string): string {
    if (day === today) return t('dates.today');
    if (day === addDays(today, -1)) return t('dates.yesterday');
    return day === addDays(today, 1) ? t('dates.tomorrow') : short(day);
  }

  return {
    tag,
    today,
    dayOf,
    time,
    short,
    long,
    relative,
    moment: (instant: string) => t('dates.at', { day: relative(dayOf(instant)), time: time(instant) }),
    exact: (instant: string) =>
      `${t('dates.at', { day: long(dayOf(instant)), time: time(instant) })} (UTC${offset ? `+${offset / HOUR}` : ''})`,
  };
}

export type Dates = ReturnType<typeof createDates>;
