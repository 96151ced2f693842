import { parseAlias } from '@kinkeli/core';
import { values } from '@kinkeli/core/api';
import { and, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Inbound } from '../../gateways/network';
import { directoryEntries as entries, type DirectoryEntry } from '../../store/tables/accounts';
import { changeMade, changeRefused, sameChange } from './outcomes';
import { updateDirectorySoon } from './sending';

const NO_CAUSE = 'No reason was given';

function readAlias(text: string | undefined): string | null {
  const alias = parseAlias(text ?? '');
  return alias.ok ? alias.value.value : null;
}

const findEntry = async ({ db }: Context, condition: SQL | undefined): Promise<DirectoryEntry | undefined> =>
  (await db.select().from(entries).where(condition))[0];

const awaiting = (alias: string, ...changes: ('modify' | 'remove')[]) =>
  and(eq(entries.value, readAlias(alias) ?? alias), inArray(entries.change, changes));

async function applyRefusal(context: Context, entry: DirectoryEntry, refusal = NO_CAUSE, quoted: string | null = null) {
  const value = entry.value ?? quoted;
  // Such a refusal may only mean that the change had been made already, which one search settles.
  const mayBeMade = entry.change === 'remove' || (entry.change === 'create' && (entry.repeated || quoted !== null));
  // Only a search tells that a number was refused because someone else has it.
  const mayBeHeld = entry.change === 'create' && entry.kind === 'phone';
  if (!(mayBeMade || mayBeHeld) || !value) return changeRefused(context, entry, refusal);
  await context.db
    .update(entries)
    .set({ value, refusal, dueAt: context.clock.now() })
    .where(and(sameChange(entry), isNull(entries.refusal), isNotNull(entries.dueAt)));
  updateDirectorySoon(context);
}

export async function aliasCreated(context: Context, answer: Inbound<'aliasCreated'>): Promise<void> {
  const entry = values.id.safeParse(answer.id).success && (await findEntry(context, eq(entries.changeId, answer.id)));
  if (!entry || entry.change !== 'create') return;
  if (answer.alias === null) return applyRefusal(context, entry, answer.cause, readAlias(answer.quotedAddress));

  const value = entry.kind === 'phone' ? entry.value : readAlias(answer.alias);
  if (value) await changeMade(context, entry, { value, holds: entry.sent });
  else await changeRefused(context, entry, 'The answer holds no payment address');
}

export async function aliasChanged(context: Context, answer: Inbound<'aliasModified' | 'aliasRemoved'>): Promise<void> {
  const entry = await findEntry(context, awaiting(answer.alias, answer.type === 'aliasRemoved' ? 'remove' : 'modify'));
  if (!entry) return;
  await changeMade(context, entry, { value: entry.value, holds: entry.sent });
  // Nobody at another bank can pay the customer until the entry is back, or the number's next one is made.
  if (entry.renew || !entry.wanted) updateDirectorySoon(context);
}

export async function aliasChangeRefused(context: Context, answer: Inbound<'aliasChangeRefused'>): Promise<void> {
  const entry = await findEntry(context, awaiting(answer.alias, 'modify', 'remove'));
  if (entry) await applyRefusal(context, entry, answer.cause);
}
