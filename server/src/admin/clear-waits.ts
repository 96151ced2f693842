import { eq, inArray } from 'drizzle-orm';
import type { Store } from '../context';
import { waitKeysOf } from '../identity/code-limits';
import { contactsOf } from '../identity/messages';
import { aliases } from '../store/tables/aliases';
import { quotaUse } from '../store/tables/identity';
import { transact } from '../store/transact';
import type { Author } from '../store/unit-of-work';
import { REASON_OPTION, type DeclareCommand } from './command';
import { CUSTOMER_HELP, findCustomer, nameOf } from './customers';
import { say } from './terminal';

/** The delay after wrong PINs stays, since it is what stops guessing. Resetting the PIN ends it. */
export async function clearWaits(store: Store, customer: string, author: Author): Promise<void> {
  const user = await findCustomer(store, customer);
  const { rowCount } = await transact(store, { users: [user.id] }, async (work, tx) => {
    const theirAliases = await tx.select().from(aliases).where(eq(aliases.userId, user.id));
    const contacts = [...contactsOf(user), ...theirAliases.map(({ value }) => value)];
    work.audit({ userId: user.id, action: 'clearWaits', ...author });
    return tx.delete(quotaUse).where(inArray(quotaUse.key, waitKeysOf(work.settings, user.id, contacts)));
  });
  say(
    rowCount
      ? `${nameOf(user)} can ask for codes, and confirm their identity, again.`
      : `${nameOf(user)} had no code or try counted against them.`,
  );
}

export const clearWaitsCommand: DeclareCommand = (program, { withStore, author }) =>
  program
    .command('clear-waits')
    .description("end a customer's waits after too many codes or wrong birth dates; needs MASTER_KEY and PIN_PEPPER")
    .argument('<customer...>', CUSTOMER_HELP)
    .option(...REASON_OPTION)
    .action((words: string[], { reason }: { reason?: string }) =>
      withStore((store) => clearWaits(store, words.join(' '), author(reason))),
    );
