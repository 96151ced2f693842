import { sameName } from '@kinkeli/core';
import type { KnownPayee } from '../store/tables/recipients';

/** A holder may move to another account, or renew their identity document, and still be the same person. */
export const isSameHolder = (one: KnownPayee, other: KnownPayee): boolean =>
  one.holderKey === other.holderKey ||
  (one.accountKey === other.accountKey && sameName(one.payee.name, other.payee.name));
