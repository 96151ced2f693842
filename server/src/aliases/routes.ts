import { eq } from 'drizzle-orm';
import { withdrawPhoneAlias } from '../accounts/directory-entries';
import type { Routes } from '../http/handlers';
import { authorised } from '../identity/proofs';
import { recoveryRestriction } from '../identity/recovery';
import { aliases } from '../store/tables/aliases';
import { refuse } from '../support/refusal';
import { addAlias, resendAliasCode, verifyAlias } from './adding';
import { currentAliases, notifyAliasOwner, presentAlias } from './rules';

export const aliasRoutes = {
  addAlias,
  resendAliasCode,
  verifyAlias,

  listAliases: async ({ db, clock }, { caller }) => ({
    items: (await currentAliases(db, clock.now(), caller.userId)).map(presentAlias),
  }),

  removeAlias: (context, call) =>
    authorised(context, call, { type: 'removeAlias', id: call.id }, async (work, tx) => {
      const [alias] = await currentAliases(tx, work.now, call.caller.userId, call.id);
      if (!alias) return refuse('NOT_FOUND');
      const restricted = recoveryRestriction(work.users.get(alias.userId), work.now);
      if (restricted) return restricted;

      await tx.update(aliases).set({ status: 'removed', removedAt: work.now }).where(eq(aliases.id, alias.id));
      if (alias.type === 'phone') await withdrawPhoneAlias(tx, alias.id, work.now);
      if (alias.status === 'active') notifyAliasOwner(work, alias, 'alias_removed');
      return {};
    }),
} satisfies Routes;
