import { MINUTE } from './calendar';
import type { ErrorCode } from './errors';

export const PIN_LENGTH = 6;
export const PIN_TRIES = 5;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 5 * MINUTE;
export const IDLE_LIMIT = 15 * MINUTE;
export const BACKGROUND_LIMIT = 5 * MINUTE;

function spellingsOf(birthDate: string): string[] {
  const [year = '', month = '', day = ''] = birthDate.split('-');
  const short = year.slice(2);
  return [
    day + month + short,
    month + day + short,
    short + month + day,
    month + year,
    year + month,
    `${Number(day)}${Number(month)}${year}`,
  ];
}

/** Why a new PIN is too easy to guess, if it is. */
export function checkNewPin(pin: string, birthDate?: string): ErrorCode | null {
  if (!/^\d{6}$/.test(pin)) return 'PIN_FORMAT';
  if (/^(\d)\1+$/.test(pin)) return 'PIN_REPEATED';
  if ('01234567890'.includes(pin) || '09876543210'.includes(pin)) return 'PIN_RUN';
  return birthDate && spellingsOf(birthDate).includes(pin) ? 'PIN_BIRTH_DATE' : null;
}
