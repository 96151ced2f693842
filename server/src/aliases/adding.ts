import { contactHashInput } from '@kinkeli/core';
import type { Challenge } from '@kinkeli/core/api';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { wantPhoneAlias } from '../accounts/directory-entries';
import { findOwnAccount } from '../accounts/holders';
import { isComplete } from '../accounts/record';
import type { Context } from '../context';
import type { Connection, Handlers } from '../http/handlers';
import { maskContact, redeemCode, sendCode } from '../identity/codes';
import { customerOf } from '../identity/customers';
import { authorised } from '../identity/proofs';
import { recoveryRestriction } from '../identity/recovery';
import { aliases, type AliasRow } from '../store/tables/aliases';
import { transact } from '../store/transact';
import { sha256 } from '../support/crypto';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { updateDirectorySoon } from './directory/sending';
import {
  ALIAS_READERS,
  currentAliases,
  isReserved,
  isTaken,
  MOST_ALIASES,
  notifyAliasOwner,
  presentAlias,
} from './rules';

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
    async (work, tx) => {
      const restricted = recoveryRestriction(work.users.get(userId), work.now);
      if (restricted) return restricted;
      if (work.accounts.get(accountId).status === 'closed') return refuse('ACCOUNT_CLOSED');
      if (await isTaken(tx, { userId, value }, work.now)) return refuse('ALIAS_TAKEN');
      // An alias that is added again keeps its id, and so the code that was already sent for it.
      const [earlier] = await tx
        .delete(aliases)
        .where(and(eq(aliases.userId, userId), eq(aliases.value, value), isNull(aliases.verifiedAt)))
        .returning();
      if ((await currentAliases(tx, work.now, userId)).length >= MOST_ALIASES) return refuse('ALIAS_LIMIT');

      const row: AliasRow = {
        id: earlier?.id ?? randomUUID(),
        userId,
        accountId,
        type,
        value,
        contactHash: type === 'phone' ? sha256(contactHashInput(value)) : null,
        status: 'pending',
        verifiedAt: null,
        removedAt: null,
        createdAt: work.now,
      };
      await tx.insert(aliases).values(row);
      return row;
    },
    { accounts: [accountId] },
  );
  if (isRefused(alias)) return alias;

  const challenge = await sendAliasCode(context, alias, connection);
  return isRefused(challenge) ? challenge : { alias: presentAlias(alias), challenge };
};

export const resendAliasCode: Handlers['resendAliasCode'] = async (context, { caller, id }, connection) => {
  const [alias] = await currentAliases(context.db, context.clock.now(), caller.userId, id);
  return alias && !alias.verifiedAt ? sendAliasCode(context, alias, connection) : refuse('NOT_FOUND');
};

const claim = (context: Context, { id, userId, value }: AliasRow) =>
  transact(context, { users: [userId] }, async (work, tx) => {
    // Two customers may verify the same alias at once, and neither holds the other's lock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${value}, 0))`);
    const [alias] = await currentAliases(tx, work.now, userId, id);
    if (!alias) return refuse('NOT_FOUND');
    if (alias.verifiedAt) return null;
    const restricted = recoveryRestriction(work.users.get(userId), work.now);
    if (restricted) return restricted;

    const change = (values: Partial<AliasRow>) => tx.update(aliases).set(values).where(eq(aliases.id, id));
    if (await isTaken(tx, alias, work.now)) await change({ status: 'removed' });
    else if (alias.type === 'phone') {
      await change({ verifiedAt: work.now });
      await wantPhoneAlias(tx, alias, work.now);
    } else {
      await change({ verifiedAt: work.now, status: 'active' });
      notifyAliasOwner(work, alias, 'alias_added');
    }
    return null;
  });

export const verifyAlias: Handlers['verifyAlias'] = async (context, { caller: { userId }, id, input }, { events }) => {
  const read = async () => (await currentAliases(context.db, context.clock.now(), userId, id))[0];
  const pending = await read();
  if (!pending) return refuse('NOT_FOUND');

  if (!pending.verifiedAt) {
    const redeemed = await redeemCode(context, { purpose: 'alias', subject: id }, input.code);
    const refused = isRefused(redeemed) ? redeemed : await claim(context, pending);
    if (refused) return refused;
    updateDirectorySoon(context);
  }

  const timeout = context.settings.lookupTimeout;
  const alias = await context.signals.watch({
    topic: userId,
    timeout,
    caller: events,
    read,
    until: (row) => row?.status !== 'pending',
  });
  if (alias) return presentAlias(alias);
  const recordAtFault =
    pending.type === 'phone' &&
    !isComplete(await customerOf(context.db, userId)) &&
    !(await isTaken(context.db, pending, context.clock.now()));
  return refuse(recordAtFault ? 'RECORD_INCOMPLETE' : 'ALIAS_TAKEN');
};
