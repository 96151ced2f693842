import { SECOND } from '@kinkeli/core';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { NO_CHANGE } from '../../accounts/directory-entries';
import { asParty, holderOf, memberCodeOf, type Holder } from '../../accounts/holders';
import { isOwnCode, newEndToEndId } from '../../accounts/member-codes';
import type { Context } from '../../context';
import { someDue, workThrough } from '../../database/claims';
import { SEND_TIMEOUT, type ForeignParty, type OutboundMessage } from '../../gateways/network';
import { askNetwork } from '../../recipients/directory';
import { directoryEntries as entries, type DirectoryEntry } from '../../store/tables/accounts';
import { aliasClaims } from '../../store/tables/aliases';
import type { ListedIdentity } from '../../store/tables/identity';
import { isRefused } from '../../support/refusal';
import { after } from '../../support/time';
import { pursueClaims } from '../claims/sending';
import { changeMade, changeRefused, sameChange } from './outcomes';
import { planFor } from './plan';

const RETRY_AFTER = 30 * SECOND;

function messageFor({ settings }: Context, entry: DirectoryEntry, { user, account }: Holder): OutboundMessage {
  const { kind, value, change, changeId, sent } = entry;
  const holder = asParty(settings, { user, account: { ...account, listedAs: sent } });
  if (change === 'create' && changeId)
    return { type: 'createAlias', id: changeId, holder, phone: kind === 'phone' ? value : null };
  if (!value) throw new Error('A listed entry has no alias');
  if (change === 'modify') return { type: 'modifyAlias', alias: value, holder };
  return { type: 'removeAlias', alias: value, accountClosed: account.status === 'closed' };
}

async function send(context: Context, entry: DirectoryEntry, holder: Holder): Promise<void> {
  const delivery = await context.network.send(messageFor(context, entry, holder), SEND_TIMEOUT);
  if (delivery === 'unsendable') await changeRefused(context, entry, "The network's format cannot carry this IBAN");
  // Nothing has left, so there will be nothing to search for.
  if (delivery === 'unreachable' && !entry.repeated)
    await context.db.update(entries).set(NO_CHANGE).where(sameChange(entry));
}

/** What the directory has under an entry's alias, if that leads to the entry's account. */
async function search(
  context: Context,
  { kind, value }: DirectoryEntry,
  holder: Holder,
): Promise<ForeignParty | 'absent' | 'other_account' | 'other_institution' | 'unanswered'> {
  // A lost address cannot be searched for. Asked for again, it is either made or quoted in the refusal.
  if (!value) return 'absent';
  const endToEndId = newEndToEndId(memberCodeOf(context.settings, holder), context.clock.now());
  const found = await askNetwork(context, { type: kind, value }, { type: 'findAlias', endToEndId, alias: value });
  if (isRefused(found)) return found.body.errorCode === 'ALIAS_NOT_FOUND' ? 'absent' : 'unanswered';
  if (found.account === holder.account.iban) return found;
  return isOwnCode(context.settings, found.participant) ? 'other_account' : 'other_institution';
}

/** A search gives the name and the ID number. The phone and the city are left unknown, so that they are sent. */
const asFound = (assumed: ListedIdentity, { name, idNumber }: ForeignParty): ListedIdentity => ({
  ...assumed,
  name,
  idNumber: idNumber ?? assumed.idNumber,
  phone: null,
  city: null,
});

async function repeat(context: Context, entry: DirectoryEntry, holder: Holder): Promise<void> {
  const [awaited] = await context.db
    .update(entries)
    .set({ repeated: true })
    .where(and(sameChange(entry), isNull(entries.refusal)))
    .returning();
  if (awaited) await send(context, awaited, holder);
}

/** Creating an alias twice fails, and so does removing it twice: a search tells whether the first one worked. */
async function searchThenAct(context: Context, entry: DirectoryEntry, holder: Holder): Promise<void> {
  const { change, value, sent, refusal } = entry;
  const found = await search(context, entry, holder);
  if (found === 'unanswered') return;
  const listed = typeof found === 'object';

  if (listed && sent) {
    const ownWork = change === 'create' && (refusal === null || entry.repeated);
    return changeMade(context, entry, { value, holds: ownWork ? sent : asFound(sent, found) });
  }
  if (!listed && (change === 'remove' || !entry.wanted)) {
    await changeMade(context, entry, { value, holds: null });
    return updateDirectorySoon(context);
  }
  if (found === 'other_institution') {
    await changeRefused(context, entry, refusal ?? 'It leads to another institution', true);
    return settleAliasesSoon(context);
  }
  if (refusal !== null) return changeRefused(context, entry, refusal);
  if (found === 'other_account') return changeRefused(context, entry, 'It leads to another account');
  if (change === 'read') return changeRefused(context, entry, 'It is not in the directory');
  return repeat(context, entry, holder);
}

async function advance(context: Context, claimed: DirectoryEntry): Promise<void> {
  const holder = await holderOf(context.db, claimed.accountId);
  // A modification does no harm twice.
  if (claimed.change) return (claimed.change === 'modify' ? repeat : searchThenAct)(context, claimed, holder);

  const plan = planFor(claimed, holder);
  // An entry that was woken since its claim is due again, and is planned afresh then.
  const unchanged = and(eq(entries.id, claimed.id), isNull(entries.change), sql`${entries.dueAt} = ${claimed.dueAt}`);
  if (!plan) {
    await (claimed.holds
      ? context.db.update(entries).set({ dueAt: null }).where(unchanged)
      : context.db.delete(entries).where(unchanged));
    return;
  }
  const [entry] = await context.db
    .update(entries)
    .set({ ...plan, changeId: randomUUID() })
    .where(unchanged)
    .returning();
  if (entry) await (entry.change === 'read' ? searchThenAct : send)(context, entry, holder);
}

/**
 * A creation waits for the removal of the same number, which would undo it, and for a customer who is being registered
 * again to be gone from the directory, so that it never holds them under two identities.
 */
const hasItsTurn = sql`(${entries.holds} is not null or not ${entries.wanted} or not exists (
  select from ${entries} other
  where other.due_at is not null and (other.renew or not other.wanted)
    and (other.value = ${entries.value} or (other.renew and other.user_id = ${entries.userId}))))`;

/**
 * The directory takes no change to a number until another institution's claim on it has ended. If that number is to be
 * registered again, its holder's other entries wait with it, since none could come back before it has gone.
 */
export const awaitsClaim = sql`exists (select from ${aliasClaims} claim
  where claim.direction = 'incoming' and claim.due_at is not null and (claim.value = ${entries.value}
    or (${entries.renew} and claim.value in (
      select other.value from ${entries} other where other.user_id = ${entries.userId} and other.renew))))`;

/** Sends each change that the directory needs, until the network confirms or refuses it. */
export const updateDirectory = (context: Context): Promise<void> =>
  workThrough(
    context.stopping,
    () =>
      context.db
        .update(entries)
        .set({ dueAt: after(context.clock.now(), RETRY_AFTER) })
        .where(someDue(entries.id, entries.dueAt, context.clock.now(), and(hasItsTurn, not(awaitsClaim))))
        .returning(),
    (entry) => advance(context, entry),
  );

export const updateDirectorySoon = (context: Context): void =>
  context.tasks.run('updateDirectory', updateDirectory(context));

/** Claims go first, since the end of one may free a number for its next entry. */
export const settleAliasesSoon = (context: Context): void =>
  context.tasks.run(
    'pursueClaims',
    pursueClaims(context).finally(() => updateDirectorySoon(context)),
  );
