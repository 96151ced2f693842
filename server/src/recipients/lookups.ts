import { isSingleUse, MINUTE } from '@kinkeli/core';
import { v7 as timeOrderedId } from 'uuid';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { batchedReadById } from '../database/loaders';
import { transientInsert } from '../database/statements';
import type { Handlers } from '../http/handlers';
import { spendQuota } from '../identity/quotas';
import { lookups, type LookupRow, type Recipient, type Terms } from '../store/tables/recipients';
import { isRefused } from '../support/refusal';
import { after } from '../support/time';
import { findRecipient } from './directory';
import { isSameHolder, presentPayee } from './recipient';
import { readTarget } from './targets';

const LOOKUP_LIFETIME = 15 * MINUTE;

const insertLookup = transientInsert(lookups);
const readLookup = batchedReadById(lookups);

export const isSchedulable = ({ channel, requestId }: Terms): boolean => !isSingleUse(channel) && !requestId;

export async function storeLookup(
  { pool, clock }: Context,
  userId: string,
  recipient: Recipient,
  terms: Terms,
): Promise<LookupRow> {
  const lookup = { id: timeOrderedId(), userId, recipient, terms, expiresAt: after(clock.now(), LOOKUP_LIFETIME) };
  await insertLookup(pool, lookup);
  return lookup;
}

export async function findLookup(db: Database, userId: string, id: string): Promise<LookupRow | undefined> {
  const lookup = await readLookup(db, id);
  return lookup?.userId === userId ? lookup : undefined;
}

export const lookUp: Handlers['lookUp'] = async (context, { caller: { userId, country }, input }) => {
  const spent = await spendQuota(context, 'lookupsPerUser', userId);
  const target = spent ?? (await readTarget(context, { id: userId, country }, input));
  if (isRefused(target)) return target;

  const { handle, otherSpellings = [], terms, saved, shownAs = saved?.shownAs } = target;
  let recipient = await findRecipient(context, country, handle, shownAs);
  for (const spelling of otherSpellings) {
    if (!isRefused(recipient) || recipient.body.errorCode !== 'PAYEE_NOT_FOUND') break;
    recipient = await findRecipient(context, country, spelling, shownAs);
  }
  if (isRefused(recipient)) return recipient;

  const { id } = await storeLookup(context, userId, recipient, terms);
  return {
    id,
    payee: presentPayee(recipient.known),
    method: terms.method,
    lockedAmount: terms.lockedAmount ?? null,
    schedulable: isSchedulable(terms),
    formerHolder: saved && !isSameHolder(saved, recipient.known) ? saved.payee.name : null,
  };
};
