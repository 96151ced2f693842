import { parseAlias, SECOND } from '@kinkeli/core';
import { values } from '@kinkeli/core/api';
import { and, eq, sql } from 'drizzle-orm';
import { storeAddress } from '../accounts/addresses';
import { asParty, holderOf } from '../accounts/holders';
import type { Context } from '../context';
import { someDue, workThrough } from '../database/claims';
import { SEND_TIMEOUT, type Inbound } from '../gateways/network';
import type { Books } from '../ledger/books';
import { transact } from '../ledger/ledger';
import { after } from '../support/time';
import { aliases, type AliasRow } from './tables';

const RETRY_AFTER = 30 * SECOND;

export function announceAlias(
  books: Books,
  { id, userId, value }: AliasRow,
  event: 'alias_added' | 'alias_refused' | 'alias_removed',
): void {
  books.notify(userId, { type: 'security', event, payloadId: id, name: value });
}

/** A number that was removed and added again waits for the removal, which would otherwise undo it. */
const hasItsTurn = sql`(${aliases.status} = 'removed' or not exists (
  select from ${aliases} earlier
  where earlier.value = ${aliases.value} and earlier.status = 'removed' and earlier.network_step is not null))`;

/** Sends each registration and removal of a phone alias, and again until the network confirms it. */
export const tellNetworkOfAliases = ({ db, clock, settings, network, stopping }: Context): Promise<void> =>
  workThrough(
    stopping,
    () =>
      db
        .update(aliases)
        .set({ dueAt: after(clock.now(), RETRY_AFTER) })
        .where(someDue(aliases.id, aliases.dueAt, clock.now(), hasItsTurn))
        .returning(),
    async ({ id, accountId, value, networkStep }) =>
      network.send(
        networkStep === 'remove'
          ? { type: 'removeAlias', alias: value }
          : { type: 'createAlias', id, holder: asParty(settings, await holderOf(db, accountId)), phone: value },
        SEND_TIMEOUT,
      ),
  );

/** The answer for a phone alias, or for an account's payment address: `id` is that of the one or the other. */
export async function aliasCreated(context: Context, { id, alias: created }: Inbound<'aliasCreated'>): Promise<void> {
  if (!values.id.safeParse(id).success) return;
  const [found] = await context.db.select().from(aliases).where(eq(aliases.id, id));
  if (!found) {
    const address = parseAlias(created ?? '');
    if (address.ok) await storeAddress(context.db, id, address.value.value);
    return;
  }

  await transact(context, { users: [found.userId] }, async (books, tx) => {
    const awaited = and(eq(aliases.id, id), eq(aliases.networkStep, 'create'));
    const [alias] = await tx.select().from(aliases).where(awaited);
    if (!alias) return;

    const unwanted = alias.status === 'removed';
    const undo = unwanted && created !== null;
    await tx
      .update(aliases)
      .set({
        status: created && !unwanted ? 'active' : 'removed',
        networkStep: undo ? 'remove' : null,
        dueAt: undo ? books.now : null,
      })
      .where(awaited);
    if (!unwanted) announceAlias(books, alias, created ? 'alias_added' : 'alias_refused');
  });
}

export const aliasRemoved = ({ db }: Context, { alias }: Inbound<'aliasRemoved'>) =>
  db
    .update(aliases)
    .set({ networkStep: null, dueAt: null })
    .where(and(eq(aliases.value, alias), eq(aliases.networkStep, 'remove')));
