import { compact, COUNTRIES, formatPhone, parseContact } from '@kinkeli/core';
import { eq, inArray, or } from 'drizzle-orm';
import type { Store } from '../context';
import { openDatabase } from '../database/connect';
import { OperatorError, quoted } from '../production/operator-error';
import { users, type UserRow } from '../store/tables/identity';
import { ask, isTerminal } from './questions';
import { printTable, say, type Line } from './terminal';

export const CUSTOMER_HELP = 'customer number, phone number or e-mail address';

export const nameOf = ({ name, customerNo }: UserRow): string => `${name} (${customerNo})`;

/** Enough to be sure of whom one is dealing with. */
export const describeCustomer = (user: UserRow): Line => ({
  Name: user.name,
  'Customer number': user.customerNo,
  'Birth date': user.birthDate,
  Phone: formatPhone(user.phone),
  'E-mail': user.email,
  City: `${user.city}, ${user.country}`,
});

/** A number as it is dialled locally may be one in several of the eight countries. */
function contactsFor(text: string): string[] {
  const readings = COUNTRIES.map((country) => parseContact(text, country));
  return readings.flatMap((contact) => (contact.ok ? contact.value.value : (contact.suggestion ?? [])));
}

/** Someone whose phone was just stolen may know its number and not their customer number. */
export function customersWith({ pool }: Store, text: string): Promise<UserRow[]> {
  const contacts = contactsFor(text);
  return openDatabase(pool)
    .select()
    .from(users)
    .where(or(eq(users.customerNo, compact(text)), inArray(users.phone, contacts), inArray(users.email, contacts)))
    .orderBy(users.phone);
}

async function askWhich(text: string, found: UserRow[]): Promise<UserRow> {
  const choices = found.map((user) => `${nameOf(user)}, ${formatPhone(user.phone)}, ${user.city}, ${user.country}`);
  if (!isTerminal())
    throw new OperatorError(
      `${quoted(text)} could mean any of these. Give the phone number with its plus sign.`,
      choices,
    );
  say(`${quoted(text)} could mean:`);
  printTable(choices.map((choice, index) => [index + 1, choice]));
  const chosen = found[Number(await ask('Which one?')) - 1];
  if (!chosen) throw new OperatorError('Nothing was done: no customer was chosen.');
  return chosen;
}

export async function findCustomer(store: Store, text: string): Promise<UserRow> {
  const found = await customersWith(store, text);
  const [user, other] = found;
  if (!user) throw new OperatorError(`No customer has ${quoted(text)}. Give a ${CUSTOMER_HELP}.`);
  if (!other) return user;
  // A script has no other way to give a customer number that is also someone's local phone number.
  const byNumber = !isTerminal() && !parseContact(text).ok && found.find(({ customerNo }) => customerNo === text);
  return byNumber || askWhich(text, found);
}
