import { eq } from 'drizzle-orm';
import { withdrawPhoneAlias } from '../accounts/directory-entries';
import type { Routes } from '../http/handlers';
import { authorised } from '../identity/proofs';
import { recoveryRestriction } from '../identity/recovery';
import { aliases } from '../store/tables/aliases';
import { refuse } from '../support/refusal';
import { addAlias, resendAliasCode, verifyAlias } from './adding';
import { announceAlias, currentAliases, presentAlias } from './rules';

export const aliasRoutes = {
  addAlias,
  resendAliasCode,
  verifyAlias,

  listAliases: async ({ db, clock }, { caller }) => ({
    items: (await currentAliases(db, clock.now(), caller.userId)).map(presentAlias),
  }),

  removeAlias: (context, call) =>
    authorised(context, call, { type: 'removeAlias', id: call.id }, async (books, tx) => {
      const [alias] = await currentAliases(tx, books.now, call.caller.userId, call.id);
      if (!alias) return refuse('NOT_FOUND');
      const restricted = recoveryRestriction(books.users.get(alias.userId), books.now);
      if (restricted) return restricted;

      await tx.update(aliases).set({ status: 'removed', removedAt: books.now }).where(eq(aliases.id, alias.id));
      if (alias.type === 'phone') await withdrawPhoneAlias(tx, alias.id, books.now);
      if (alias.status === 'active') announceAlias(books, alias, 'alias_removed');
      return {};
    }),
} satisfies Routes;
