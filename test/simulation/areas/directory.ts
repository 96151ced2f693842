import { MINUTE } from '@kinkeli/core';
import { NEW_BANK } from '@kinkeli/dev/network/directory';
import { renewEntries } from '@kinkeli/server/accounts/directory-entries';
import { registerCustomers } from '@kinkeli/server/accounts/register';
import { directoryEntries } from '@kinkeli/server/store/tables/accounts';
import { transact } from '@kinkeli/server/store/transact';
import { SPARE_ALIASES, type Turn } from '../turn';
import type { Area } from './area';

export const removeAlias = ({ call, customer }: Turn, id: string) =>
  call('removeAlias', { id, input: { authorisation: customer.authorise({ type: 'removeAlias', id }) } });

/** When two customers want one number at once, one of them reads the other's code and is refused. */
export function verifyAlias({ call, customer, inbox }: Turn, { id, type, value }) {
  const sms = inbox.messages().find(({ code, to }) => code && to === (type === 'phone' ? value : customer.phone));
  return call('verifyAlias', { id, input: { code: sms?.code ?? '000000' } });
}

export async function addAlias(turn: Turn, value: string, accountId: string) {
  const type = value.startsWith('+') ? 'phone' : 'custom';
  const authorisation = turn.customer.authorise({ type: 'addAlias', accountId, value });
  const { alias } = await turn.call('addAlias', { input: { accountId, type, value, authorisation } });
  // A jump of the clock may outlast the code, and the app then offers to add the alias again.
  return verifyAlias(turn, alias).catch((error) => {
    const lapsed = turn.clock.now().getTime() - Date.parse(alias.createdAt) > 5 * MINUTE;
    if (!lapsed || !['NOT_FOUND', 'CODE_EXPIRED'].includes(error.refusal?.errorCode)) throw error;
    return addAlias(turn, value, accountId);
  });
}

async function addOrRemoveAlias(turn: Turn) {
  const { call, customer, dice } = turn;
  const { items } = await call('listAliases', {});
  const id = items.find((alias) => SPARE_ALIASES.includes(alias.value))?.id;
  if (id) return removeAlias(turn, id);

  const value = dice.pick(SPARE_ALIASES);
  // A payer sees only a name, so each customer keeps to one account for each alias, and the model knows which.
  return addAlias(turn, value, customer.accounts[SPARE_ALIASES.indexOf(value) % customer.accounts.length].id);
}

/** As an import does. The directory can be told of a new city or passport, but not of a new name. */
function changeRecord({ store, customer, dice, relisted }: Turn) {
  const version = dice.between(1, 999);
  const change = dice.pick([
    { city: `City ${version}` },
    { idNumber: `${customer.idNumber}N${version}` },
    { name: `${customer.name} Renamed ${version}` },
  ]);
  if (change.idNumber && customer.idKind === 'passport') relisted.add(customer.userId);
  customer.record = { ...customer.record, ...change };
  return registerCustomers(store, [customer.record]);
}

/** As the operator does for a customer whose name has changed. */
function registerAgain({ store, customer: { userId }, relisted }: Turn) {
  relisted.add(userId);
  return transact(store, { users: [userId] }, async ({ now }, tx) => {
    const entries = (await tx.select().from(directoryEntries)).filter((it) => it.userId === userId && it.holds);
    await renewEntries(
      tx,
      userId,
      entries.map(({ id }) => id),
      now,
    );
  });
}

async function enableOrDisableBank({ dice, network }: Turn) {
  network.setMember({ code: NEW_BANK.code, status: dice.pick(['ENBL', 'ENBL', 'DSBL']) });
  if (dice.chance(0.5)) await network.announceMembers();
}

export const directory = (): Area => ({
  operations: {
    'add or remove an alias': [4, addOrRemoveAlias],
    'change a record': [1, changeRecord, 6],
    'register a customer again': [1, registerAgain, 2],
    'network: enable or disable a bank': [1, enableOrDisableBank],
  },
});
