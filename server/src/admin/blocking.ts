import { compact, parseContact } from '@kinkeli/core';
import { and, eq, or } from 'drizzle-orm';
import type { Store } from '../context';
import { openDatabase } from '../database/connect';
import { revokeDevices } from '../identity/devices';
import { signIns, users, type UserRow } from '../identity/tables';
import { transact } from '../ledger/ledger';
import { Complaint, quoted } from '../production/complaint';
import { schedules } from '../schedules/tables';
import { say } from './terminal';

const nameOf = ({ name, customerNo }: UserRow): string => `${name} (${customerNo})`;

/** Someone whose phone was just stolen may know its number and not their customer number. */
async function findCustomer({ pool }: Store, text: string): Promise<UserRow> {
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
    throw new Complaint(
      `No customer has ${quoted(text)}. Give a customer number, an e-mail address, or a phone number with its calling code.`,
    );
  if (other)
    throw new Complaint(
      `${quoted(text)} could mean ${nameOf(user)} or ${nameOf(other)}. Give a phone number with a plus sign.`,
    );
  return user;
}

export async function block(store: Store, customer: string, note: string): Promise<void> {
  const user = await findCustomer(store, customer);
  await transact(store, { users: [user.id] }, async (books, tx) => {
    const standing = books.users.get(user.id);
    books.users.change(standing, { blockedAt: standing.blockedAt ?? books.now });
    books.audit({ userId: user.id, action: 'block', note });
    await revokeDevices(books, tx, user.id, 'CUSTOMER_BLOCKED');
    // Whoever had the phone may have made some, so the customer resumes those that are theirs.
    await tx
      .update(schedules)
      .set({ status: 'paused', dueAt: null })
      .where(and(eq(schedules.userId, user.id), eq(schedules.status, 'active')));
  });
  say(
    `${nameOf(user)} is blocked and signed out of every device. No payment can leave, and their schedules are paused.`,
  );
}

export async function unblock(store: Store, customer: string, note: string): Promise<void> {
  const user = await findCustomer(store, customer);
  await transact(store, { users: [user.id] }, async (books, tx) => {
    const standing = books.users.get(user.id);
    if (!standing.blockedAt) throw new Complaint(`${nameOf(user)} is not blocked.`);
    books.users.change(standing, { blockedAt: null });
    books.audit({ userId: user.id, action: 'unblock', note });
    // Whoever had the phone may have begun a sign-in with it.
    await tx.delete(signIns).where(eq(signIns.userId, user.id));
  });
  say(`${nameOf(user)} is unblocked, and can sign in again.`);
}
