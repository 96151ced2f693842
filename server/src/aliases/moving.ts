import { notifyAliasOwner } from '../accounts/alias-removal';
import { movePhoneAlias } from '../accounts/directory-entries';
import { findOwnAccount } from '../accounts/holders';
import { isComplete } from '../accounts/record';
import type { Database } from '../database/connect';
import type { Handlers } from '../http/handlers';
import { authorised } from '../identity/proofs';
import { recoveryRestriction } from '../identity/recovery';
import type { AliasRow } from '../store/tables/aliases';
import type { UnitOfWork } from '../store/unit-of-work';
import { refuse, type Refused } from '../support/refusal';
import { changeAlias } from './claims/endings';
import { updateDirectorySoon } from './directory/sending';
import { currentAliases, presentAlias } from './reading';

/** Why a customer cannot point an alias at one of their accounts, which must be locked. */
export const whyNoAliasFor = (work: UnitOfWork, userId: string, accountId: string): Refused | null =>
  recoveryRestriction(work.users.get(userId), work.now) ??
  (work.accounts.get(accountId).status === 'closed' ? refuse('ACCOUNT_CLOSED') : null);

export async function move(work: UnitOfWork, tx: Database, alias: AliasRow, accountId: string) {
  if (alias.accountId === accountId) return null;
  if (alias.type === 'phone') {
    // The directory would drop the number, and then refuse to take it back.
    if (!isComplete(work.users.get(alias.userId))) return refuse('RECORD_INCOMPLETE');
    await movePhoneAlias(tx, { ...alias, accountId }, work.now);
  }
  await changeAlias(tx, alias, { accountId });
  if (alias.status === 'active') notifyAliasOwner(work, alias, 'alias_moved');
  return null;
}

export const moveAlias: Handlers['moveAlias'] = async (context, call) => {
  const { id, caller, input } = call;
  const { accountId } = input;
  if (!(await findOwnAccount(context.db, caller.userId, accountId))) return refuse('NOT_FOUND');

  const moved = await authorised(
    context,
    call,
    { type: 'moveAlias', id, accountId },
    async (work, tx) => {
      const [alias] = await currentAliases(tx, work.now, caller.userId, id);
      if (!alias) return refuse('NOT_FOUND');
      const refused = whyNoAliasFor(work, caller.userId, accountId) ?? (await move(work, tx, alias, accountId));
      return refused ?? presentAlias({ ...alias, accountId });
    },
    { accounts: [accountId] },
  );
  updateDirectorySoon(context);
  return moved;
};
