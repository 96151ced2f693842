import { sameName } from '@kinkeli/core';
import type { Payee } from '@kinkeli/core/api';
import type { KnownPayee } from '../store/tables/recipients';
import { fingerprint } from '../support/crypto';

export const presentPayee = ({ payee, shownAs }: KnownPayee): Payee => ({ ...payee, aliasOrIban: shownAs });

export const holderKeyOfCustomer = (userId: string): string => fingerprint(userId);

export const isOwnAccount = ({ holderKey }: KnownPayee, userId: string): boolean =>
  holderKey === holderKeyOfCustomer(userId);

/** Who was behind a handle when it was paid. */
export type FormerPayee = Pick<KnownPayee, 'shownAs' | 'accountKey'> & {
  holderKey?: string;
  payee: Pick<Payee, 'name'>;
};

/** A holder may move to another account, or renew their identity document, and still be the same person. */
export const isSameHolder = (one: FormerPayee, other: KnownPayee): boolean =>
  one.holderKey === other.holderKey ||
  (one.accountKey === other.accountKey && sameName(one.payee.name, other.payee.name));
