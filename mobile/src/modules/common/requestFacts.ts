import { formatXof } from '@kinkeli/core';
import type { RequestDetails } from '@kinkeli/core/api';
import type { TFunction } from 'i18next';

const FACTS = ['documentNumber', 'purchase', 'cashBack', 'cashBackFee'] as const;

/** What a bill or a shop's request says of itself, as labels and values. */
export const requestFacts = (t: TFunction, details: RequestDetails | undefined) =>
  FACTS.flatMap((name): [label: string, value: string][] => {
    const value = details?.[name];
    return value ? [[t(`requests.details.${name}`), typeof value === 'number' ? formatXof(value) : value]] : [];
  });
