import type { Beneficiary } from '@kinkeli/core/api';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import type { Database } from '../database/connect';
import { prepared } from '../database/statements';
import type { Handlers } from '../http/handlers';
import { beneficiaries, type BeneficiaryRow, type KnownPayee } from '../store/tables/recipients';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { refuse } from '../support/refusal';
import { isOwnAccount } from './recipient';

const MOST_LISTED = 50;

const listed = prepared((db) =>
  db
    .select()
    .from(beneficiaries)
    .where(and(eq(beneficiaries.userId, sql.placeholder('userId')), isNotNull(beneficiaries.lastUsedAt)))
    .orderBy(desc(beneficiaries.lastUsedAt))
    .limit(MOST_LISTED)
    .prepare('list_beneficiaries'),
);

/** The most recent first. An account that was paid under several handles is listed once, under the latest. */
export async function listBeneficiaries(db: Database, userId: string): Promise<Beneficiary[]> {
  const byAccount = new Map<string, Beneficiary>();
  for (const { id, known, lastUsedAt } of await listed(db).execute({ userId })) {
    // Database format 1 listed the customer's own accounts too.
    if (!lastUsedAt || byAccount.has(known.accountKey) || isOwnAccount(known, userId)) continue;
    const { name, institution } = known.payee;
    byAccount.set(known.accountKey, {
      id,
      userId,
      name,
      institution,
      aliasOrIban: known.shownAs,
      lastUsedAt: lastUsedAt.toISOString(),
    });
  }
  return [...byAccount.values()];
}

export async function findBeneficiary(db: Database, userId: string, id: string): Promise<BeneficiaryRow | undefined> {
  const [row] = await db
    .select()
    .from(beneficiaries)
    .where(and(eq(beneficiaries.id, id), eq(beneficiaries.userId, userId)));
  return row;
}

/** A customer's rows for one account, under any handle. */
export const isSavedFor = (userId: string, accountKey: string) =>
  and(eq(beneficiaries.userId, userId), sql`${beneficiaries.known} ->> 'accountKey' = ${accountKey}`);

const rowFor = (userId: string, known: KnownPayee) => ({
  id: timeOrderedId(),
  userId,
  aliasOrIban: known.handle.value,
  known,
});

export function rememberPayee(work: UnitOfWork, userId: string, known: KnownPayee): void {
  if (isOwnAccount(known, userId)) return;
  // One statement cannot upsert the same row twice.
  const paidInThisBatch = work.beneficiaries.find(userId + known.handle.value);
  if (paidInThisBatch) work.beneficiaries.change(paidInThisBatch, { known });
  else work.beneficiaries.add({ ...rowFor(userId, known), lastUsedAt: work.now });
}

/** The id of the payee's beneficiary. One made here is not listed until a transfer to it settles. */
export async function beneficiaryIdFor(tx: Database, userId: string, known: KnownPayee): Promise<string> {
  const row = rowFor(userId, known);
  const [stored = row] = await tx
    .insert(beneficiaries)
    .values(row)
    .onConflictDoUpdate({ target: [beneficiaries.userId, beneficiaries.aliasOrIban], set: { userId } })
    .returning();
  return stored.id;
}

export const removeBeneficiary: Handlers['removeBeneficiary'] = (context, { caller: { userId }, id }) =>
  transact(context, { users: [userId] }, async (_work, tx) => {
    const beneficiary = await findBeneficiary(tx, userId, id);
    if (!beneficiary) return refuse('NOT_FOUND');
    await tx.update(beneficiaries).set({ lastUsedAt: null }).where(isSavedFor(userId, beneficiary.known.accountKey));
    return {};
  });
