import { compact, ibanOf, isCountry } from '@kinkeli/core';
import type { Database } from '../database/connect';
import { findHolderOfIban, type Holder } from './holders';

/** An IBAN without its first four characters, as a statement prints it. */
const RIB = /^[A-Z]{2}[A-Z\d]{22}$/;

/** For an account as another institution writes it: an IBAN or a RIB. */
export function findByNumber(db: Database, written: string): Promise<Holder | undefined> {
  const number = compact(written);
  const country = number.slice(0, 2);
  return findHolderOfIban(db, RIB.test(number) && isCountry(country) ? ibanOf(country, number) : number);
}
