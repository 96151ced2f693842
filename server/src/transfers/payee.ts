import { parseAlias } from '@kinkeli/core';
import { holderOf, type Holder } from '../accounts/holders';
import { findByNumber } from '../accounts/numbers';
import { formerOwners } from '../aliases/reading';
import type { Database } from '../database/connect';
import type { Inbound } from '../gateways/network';
import { findInBank } from '../recipients/directory';

/** E-mail and custom aliases work only inside the bank. */
async function findByAlias(db: Database, written = ''): Promise<Holder | undefined> {
  const alias = parseAlias(written);
  if (!alias.ok || !['phone', 'address'].includes(alias.value.type)) return undefined;
  const found = await findInBank(db, alias.value);
  return found && holderOf(db, found.account.id);
}

type Naming = Pick<Inbound<'transferReceived'>, 'payeeIban' | 'payeeNumber' | 'payeeAlias'>;

/** Beside an IBAN, the alias finds nobody, even if the IBAN is unknown. */
async function findNamed(
  db: Database,
  { payeeIban, payeeNumber = '', payeeAlias }: Naming,
): Promise<Holder | undefined> {
  if (payeeIban) return findByNumber(db, payeeIban);
  return (await findByNumber(db, payeeNumber)) ?? (await findByAlias(db, payeeAlias ?? payeeNumber));
}

/**
 * Whom an incoming transfer or request is for. The directory may still give a number's former owner, so the account
 * that it gave is not believed then.
 */
export async function findPayee(db: Database, naming: Naming): Promise<Holder | undefined> {
  const { payeeAlias = '' } = naming;
  const [holder, former] = await Promise.all([
    findNamed(db, naming),
    payeeAlias.startsWith('+') ? formerOwners(db, payeeAlias) : undefined,
  ]);
  return holder && former?.includes(holder.user.id) ? undefined : holder;
}
