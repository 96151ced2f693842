import { contactHashInput } from '@kinkeli/core';
import type { Challenge } from '@kinkeli/core/api';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { findOwnAccount } from '../accounts/holders';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Connection, Handlers } from '../http/handlers';
import { maskContact, sendCode } from '../identity/codes';
import { customerOf } from '../identity/customers';
import { authorised } from '../identity/proofs';
import { aliases, type AliasRow } from '../store/tables/aliases';
import type { UnitOfWork } from '../store/unit-of-work';
import { sha256 } from '../support/crypto';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { whyNoAliasFor } from './moving';
import { awaitsCode, currentAliases, presentAlias } from './reading';
import { ALIAS_READERS, isReserved, isTaken, MOST_ALIASES } from './rules';

/** A phone or e-mail alias proves itself. A custom one is confirmed from the phone on record. */
async function sendAliasCode(context: Context, alias: AliasRow, connection: Connection): Promise<Outcome<Challenge>> {
  const { phone, language } = await customerOf(context.db, alias.userId);
  const to = alias.type === 'custom' ? phone : alias.value;
  const sent = await sendCode(context, {
    purpose: 'alias',
    subject: alias.id,
    to,
    userId: alias.userId,
    language,
    clientAddress: connection.address(),
  });
  return isRefused(sent) || alias.type !== 'custom' ? sent : { ...sent, sentTo: maskContact(to) };
}

/** Adds an alias that has yet to be proved, under the locks of its customer and account. */
export async function addPending(
  work: UnitOfWork,
  tx: Database,
  wanted: Pick<AliasRow, 'userId' | 'accountId' | 'type' | 'value'> & { id?: string },
): Promise<Outcome<AliasRow>> {
  const { userId, accountId, type, value } = wanted;
  const refused = whyNoAliasFor(work, userId, accountId);
  if (refused) return refused;
  if (await isTaken(tx, wanted, work.now)) return refuse('ALIAS_TAKEN');
  const values = new Set((await currentAliases(tx, work.now, userId)).map((alias) => alias.value));
  if (values.add(value).size > MOST_ALIASES) return refuse('ALIAS_LIMIT');

  // An alias that is added again keeps its id, and so the code that was already sent for it.
  const [earlier] = await tx
    .delete(aliases)
    .where(and(eq(aliases.userId, userId), eq(aliases.value, value), isNull(aliases.verifiedAt)))
    .returning();
  const row: AliasRow = {
    id: earlier?.id ?? randomUUID(),
    ...wanted,
    contactHash: type === 'phone' ? sha256(contactHashInput(value)) : null,
    status: 'pending',
    claiming: false,
    suspended: false,
    refusal: null,
    verifiedAt: null,
    removedAt: null,
    createdAt: work.now,
  };
  await tx.insert(aliases).values(row);
  return row;
}

export const addAlias: Handlers['addAlias'] = async (context, call, connection) => {
  const { userId } = call.caller;
  const { accountId, type } = call.input;
  const holder = await findOwnAccount(context.db, userId, accountId);
  if (!holder) return refuse('NOT_FOUND');
  const parsed = ALIAS_READERS[type](call.input.value, holder.user.country);
  if (!parsed.ok) return refuse(parsed.error);
  const { value } = parsed;
  if (type === 'custom' && isReserved(value, context.settings.bank.name)) return refuse('ALIAS_RESERVED');

  const alias = await authorised(
    context,
    call,
    { type: 'addAlias', accountId, value: call.input.value },
    (work, tx) => addPending(work, tx, { userId, accountId, type, value }),
    { accounts: [accountId] },
  );
  if (isRefused(alias)) return alias;

  const challenge = await sendAliasCode(context, alias, connection);
  return isRefused(challenge) ? challenge : { alias: presentAlias({ ...alias, claim: null }), challenge };
};

export const resendAliasCode: Handlers['resendAliasCode'] = async (context, { caller, id }, connection) => {
  const [alias] = await currentAliases(context.db, context.clock.now(), caller.userId, id);
  return alias && awaitsCode(alias) ? sendAliasCode(context, alias, connection) : refuse('NOT_FOUND');
};
