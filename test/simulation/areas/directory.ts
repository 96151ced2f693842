import { NEW_BANK } from '@kinkeli/dev/network/directory';
import { renewEntries } from '@kinkeli/server/accounts/directory-entries';
import { registerCustomers } from '@kinkeli/server/accounts/register';
import { directoryEntries } from '@kinkeli/server/store/tables/accounts';
import { transact } from '@kinkeli/server/store/transact';
import { SPARE_ALIASES, type Turn } from '../turn';
import type { Area } from './area';

async function addOrRemoveAlias({ call, customer, dice, inbox }: Turn) {
  const { items } = await call('listAliases', {});
  const id = items.find((alias) => SPARE_ALIASES.includes(alias.value))?.id;
  if (id) return call('removeAlias', { id, input: { authorisation: customer.authorise({ type: 'removeAlias', id }) } });

  const value = dice.pick(SPARE_ALIASES);
  // A payer sees only a name, so each customer keeps to one account for each alias, and the model knows which.
  const wanted = { accountId: customer.accounts[SPARE_ALIASES.indexOf(value) % customer.accounts.length].id, value };
  const type = value.startsWith('+') ? 'phone' : 'custom';
  const authorisation = customer.authorise({ type: 'addAlias', ...wanted });
  const { alias } = await call('addAlias', { input: { ...wanted, type, authorisation } });
  // When two customers want one number at once, one of them reads the other's code and is refused.
  const { code } = inbox.messages().find((sms) => sms.code && sms.to === (type === 'phone' ? value : customer.phone));
  return call('verifyAlias', { id: alias.id, input: { code } });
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
