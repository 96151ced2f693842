import { parseAlias } from '@kinkeli/core';
import type { Holder } from '../accounts/holders';
import { findByNumber } from '../accounts/numbers';
import type { Database } from '../database/connect';
import type { Inbound } from '../gateways/network';
import { findInBank } from '../recipients/directory';

/** E-mail and custom aliases work only inside the bank. */
async function findByAlias(db: Database, written = ''): Promise<Holder | undefined> {
  const alias = parseAlias(written);
  return alias.ok && ['phone', 'address'].includes(alias.value.type) ? findInBank(db, alias.value) : undefined;
}

/** Whom an incoming transfer or request is for. If it gives an IBAN, the alias is ignored, even if the IBAN is unknown. */
export async function findPayee(
  db: Database,
  {
    payeeIban,
    payeeNumber = '',
    payeeAlias,
  }: Pick<Inbound<'transferReceived'>, 'payeeIban' | 'payeeNumber' | 'payeeAlias'>,
): Promise<Holder | undefined> {
  if (payeeIban) return findByNumber(db, payeeIban);
  return (await findByNumber(db, payeeNumber)) ?? (await findByAlias(db, payeeAlias ?? payeeNumber));
}
