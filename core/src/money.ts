import { invalid, valid, type Parsed } from './result';
import { tidyIdentifier } from './text';

export const CURRENCY_PATTERN = '(?:xof|(?:francs?|f\\.?)(?: ?cfa)?|cfa)';
const CURRENCY_BESIDE = new RegExp(`^${CURRENCY_PATTERN} ?| ?${CURRENCY_PATTERN}$`, 'i');
/** Whole francs, plain or in groups of three with one kind of separator, then at most two decimals. */
const NUMBER = /^(\d+|[1-9]\d{0,2}([ .,'’\u060c\u066c])\d{3}(?:\2\d{3})*)(?:([.,\u066b])(\d{1,2}))?$/;

export function parseAmount(text: string): Parsed<number> {
  const typed = tidyIdentifier(text);
  if (typed === '') return invalid('AMOUNT_REQUIRED');

  const [, whole, groupMark, decimalMark, decimals] = NUMBER.exec(typed.replace(CURRENCY_BESIDE, '')) ?? [];
  if (whole === undefined || (decimalMark && decimalMark === groupMark)) return invalid('AMOUNT_INVALID');
  if (decimals && Number(decimals) !== 0) return invalid('AMOUNT_NOT_WHOLE');

  const francs = Number(whole.replace(/\D/g, ''));
  return Number.isSafeInteger(francs) ? valid(francs) : invalid('AMOUNT_INVALID');
}

/** `1 250 000`, with no-break spaces. */
export const groupDigits = (francs: number): string => String(francs).replace(/\B(?=(\d{3})+$)/g, '\u00a0');

export const formatXof = (francs: number): string => `${groupDigits(francs)}\u00a0XOF`;
