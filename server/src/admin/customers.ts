import { compact, parseContact } from '@kinkeli/core';
import { eq, or } from 'drizzle-orm';
import type { Store } from '../context';
import { openDatabase } from '../database/connect';
import { OperatorError, quoted } from '../production/operator-error';
import { users, type UserRow } from '../store/tables/identity';

export const CUSTOMER_HELP = 'customer number, e-mail address, or phone number with its calling code';

export const nameOf = ({ name, customerNo }: UserRow): string => `${name} (${customerNo})`;

/** Someone whose phone was just stolen may know its number and not their customer number. */
export async function findCustomer({ pool }: Store, text: string): Promise<UserRow> {
  const contact = parseContact(text);
  const [user, other] = await openDatabase(pool)
    .select()
    .from(users)
    .where(
      or(
        eq(users.customerNo, compact(text)),
        contact.ok ? eq(users[contact.value.type], contact.value.value) : undefined,
      ),
    );
  if (!user)
    throw new OperatorError(
      `No customer has ${quoted(text)}. Give a customer number, an e-mail address, or a phone number with its calling code.`,
    );
  if (other)
    throw new OperatorError(
      `${quoted(text)} could mean ${nameOf(user)} or ${nameOf(other)}. Give a phone number with a plus sign.`,
    );
  return user;
}
