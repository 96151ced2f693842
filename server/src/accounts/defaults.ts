import { and, eq, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect';
import { isAnyOf } from '../database/statements';
import { accounts } from '../store/tables/accounts';

const closed = alias(accounts, 'closed');

/** Where a customer's default account is closed, their oldest open one takes over, or else a frozen one. Needs their lock. */
export async function replaceClosedDefaults(tx: Database, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const moves = await tx
    .selectDistinctOn([accounts.userId], { from: closed.id, to: accounts.id })
    .from(closed)
    .innerJoin(accounts, and(eq(accounts.userId, closed.userId), ne(accounts.status, 'closed')))
    .where(and(isAnyOf(closed.userId, 'userIds'), closed.isDefault, eq(closed.status, 'closed')))
    .orderBy(accounts.userId, ne(accounts.status, 'open'), accounts.openedOn, accounts.iban)
    .execute({ userIds });

  // PostgreSQL checks row by row that a customer has one default, so the old one goes first.
  for (const side of moves.length > 0 ? (['from', 'to'] as const) : []) {
    await tx
      .update(accounts)
      .set({ isDefault: side === 'to', version: sql`${accounts.version} + 1` })
      .where(isAnyOf(accounts.id, 'ids'))
      .execute({ ids: moves.map((move) => move[side]) });
  }
}
