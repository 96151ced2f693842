import { formatXof, groupDigits } from '@kinkeli/core';
import type { TFunction } from 'i18next';

/** A hyphen is easy to miss, and screen readers may skip it. */
const withMinusSign = (figure: string) => figure.replace('-', '−');

export const balanceDigits = (francs: number): string => withMinusSign(groupDigits(francs));

export const formatBalance = (francs: number): string => withMinusSign(formatXof(francs));

export const formatFee = (t: TFunction, fee: number): string => (fee > 0 ? formatXof(fee) : t('facts.free'));
