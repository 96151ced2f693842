import { eq, or } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { batchedReadById } from '../database/loaders';
import { users, type UserRow } from '../store/tables/identity';

const readUser = batchedReadById(users);

/** For an id that a session or a foreign key vouches for. */
export async function customerOf(db: Database, userId: string): Promise<UserRow> {
  const user = await readUser(db, userId);
  if (!user) throw new Error('A customer that a row refers to is missing');
  return user;
}

export async function customerWith(db: Database, contact: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(or(eq(users.phone, contact), eq(users.email, contact)));
  return user;
}
