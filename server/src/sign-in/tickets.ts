import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { signIns, type SignInRow } from '../store/tables/identity';
import { sha256 } from '../support/crypto';
import { refuse, type Outcome } from '../support/refusal';

/** The sign-in that a ticket carries, until it expires. It may have registered its device. */
export async function findSignIn(db: Database, ticket: string, now: Date): Promise<SignInRow | undefined> {
  const [signIn] = await db
    .select()
    .from(signIns)
    .where(and(eq(signIns.ticketHash, sha256(ticket)), gt(signIns.expiresAt, now)));
  return signIn;
}

/** The sign-in that a ticket carries, if it is unfinished and at one of these stages. */
export async function signInAt(
  db: Database,
  ticket: string,
  stages: SignInRow['stage'][],
  now: Date,
): Promise<Outcome<SignInRow>> {
  const signIn = await findSignIn(db, ticket, now);
  return signIn && !signIn.deviceId && stages.includes(signIn.stage) ? signIn : refuse('SIGN_IN_EXPIRED');
}

export const advanceSignIn = (
  db: Database,
  { ticketHash }: SignInRow,
  to: Partial<Pick<SignInRow, 'stage' | 'userId' | 'deviceId'>>,
) => db.update(signIns).set(to).where(eq(signIns.ticketHash, ticketHash));

export const endSignIn = (db: Database, { ticketHash }: SignInRow) =>
  db.delete(signIns).where(eq(signIns.ticketHash, ticketHash));
