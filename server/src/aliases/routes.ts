import { eq } from 'drizzle-orm';
import { notifyAliasOwner, removeAliases } from '../accounts/alias-removal';
import type { Routes } from '../http/handlers';
import { authorised } from '../identity/proofs';
import { recoveryRestriction } from '../identity/recovery';
import { aliases } from '../store/tables/aliases';
import { refuse } from '../support/refusal';
import { addAlias, resendAliasCode } from './adding';
import { settleAliasesSoon } from './directory/sending';
import { moveAlias } from './moving';
import { acceptAliasOffer } from './offers';
import { currentAliases, listAliases } from './reading';
import { verifyAlias } from './verifying';

export const aliasRoutes = {
  addAlias,
  resendAliasCode,
  verifyAlias,
  moveAlias,
  acceptAliasOffer,

  listAliases: async ({ db, clock }, { caller }) => ({ items: await listAliases(db, clock.now(), caller.userId) }),

  async removeAlias(context, call) {
    let claimed = false;
    const outcome = await authorised(context, call, { type: 'removeAlias', id: call.id }, async (work, tx) => {
      const [alias] = await currentAliases(tx, work.now, call.caller.userId, call.id);
      if (!alias) return refuse('NOT_FOUND');
      const restricted = recoveryRestriction(work.users.get(alias.userId), work.now);
      if (restricted) return restricted;

      claimed = alias.claim !== null;
      await removeAliases(tx, eq(aliases.id, alias.id), work.now);
      if (alias.status === 'active' || alias.suspended) notifyAliasOwner(work, alias, 'alias_removed');
      return {};
    });
    if (claimed) settleAliasesSoon(context);
    return outcome;
  },
} satisfies Routes;
