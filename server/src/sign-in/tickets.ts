import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { signIns, type SignInRow } from '../store/tables/identity';
import { sha256 } from '../support/crypto';
import { refuse, type Outcome } from '../support/refusal';

/** The sign-in that a ticket carries, if it is live and at one of these stages. */
export async function signInAt(
  db: Database,
  ticket: string,
  stages: SignInRow['stage'][],
  now: Date,
): Promise<Outcome<SignInRow>> {
  const [signIn] = await db
    .select()
    .from(signIns)
    .where(and(eq(signIns.ticketHash, sha256(ticket)), inArray(signIns.stage, stages), gt(signIns.expiresAt, now)));
  return signIn ?? refuse('SIGN_IN_EXPIRED');
}

export const advanceSignIn = (db: Database, { ticketHash }: SignInRow, to: Pick<SignInRow, 'stage' | 'userId'>) =>
  db.update(signIns).set(to).where(eq(signIns.ticketHash, ticketHash));

export const endSignIn = (db: Database, { ticketHash }: SignInRow) =>
  db.delete(signIns).where(eq(signIns.ticketHash, ticketHash));
