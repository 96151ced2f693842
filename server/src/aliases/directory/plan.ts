import { fold, nameKey } from '@kinkeli/core';
import { isDeepStrictEqual } from 'node:util';
import type { Holder } from '../../accounts/holders';
import { identityOf } from '../../accounts/record';
import { shortName } from '../../gateways/short-names';
import type { DirectoryEntry } from '../../store/tables/accounts';
import { IDENTITY, type ListedIdentity, type Identity } from '../../store/tables/identity';

/** What a modification can make of a listed identity. */
const amended = (holds: ListedIdentity, { phone, city, idKind, idNumber }: Identity): ListedIdentity => ({
  ...holds,
  phone,
  city,
  ...(holds.idKind === 'passport' && idKind === 'passport' && { idNumber }),
});

/** The facts that only a new registration can put right. Case, accents and the order of names are not worth one. */
export function outdatedFacts(holds: ListedIdentity, record: Identity): (keyof Identity)[] {
  const listed = amended(holds, record);
  return IDENTITY.filter((fact) => {
    const [there, here] = [listed[fact] ?? '', record[fact] ?? ''];
    return fact === 'name'
      ? ![here, shortName(here)].map(nameKey).includes(nameKey(there))
      : fold(there) !== fold(here);
  });
}

export interface Plan {
  change: NonNullable<DirectoryEntry['change']>;
  /** What the directory holds once the change is made. */
  sent: ListedIdentity | null;
}

/** The next change that brings an entry into line with the bank's records, if it needs one. */
export function planFor({ wanted, renew, holds }: DirectoryEntry, { user, account }: Holder): Plan | null {
  // All the entries of an account describe its holder alike, since a message can match only one description.
  if (!holds) return wanted ? { change: 'create', sent: identityOf(user, account.listedAs) } : null;
  if (!wanted || renew) return { change: 'remove', sent: null };
  if (holds.name === null) return { change: 'read', sent: holds };
  const sent = amended(holds, user);
  return isDeepStrictEqual(sent, holds) ? null : { change: 'modify', sent };
}
