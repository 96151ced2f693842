import { MAX_STATEMENT_LINES } from '@kinkeli/core';
import { findOwnAccount } from '../accounts/holders';
import type { Routes } from '../http/handlers';
import { refuse } from '../support/refusal';
import { readStatement } from './read';

export const statementRoutes = {
  async getStatement({ db, clock }, { caller, id, input }) {
    const holder = await findOwnAccount(db, caller.userId, id);
    if (!holder) return refuse('NOT_FOUND');
    if (input.to < input.from) return refuse('INVALID_REQUEST', { field: 'to' });
    const issuedAt = clock.now().toISOString();
    const statement = await readStatement(db, id, { ...input, country: holder.user.country }, MAX_STATEMENT_LINES);
    return statement ? { ...statement, issuedAt } : refuse('STATEMENT_TOO_LONG');
  },
} satisfies Routes;
