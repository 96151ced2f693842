import type { Logger } from 'pino';
import type { Store } from '../context';
import { checkSecrets } from '../identity/secrets';
import { databaseError } from './database';
import { wrongSettings } from './environment';

/** Under another pepper every PIN would count as wrong, and under another master key no phone could confirm anything. */
export async function demandSameSecrets(store: Store, log: Logger): Promise<void> {
  const { wrong, unconfirmed } = await checkSecrets(store).catch((error: unknown) => {
    throw databaseError(error);
  });
  if (wrong.length > 0)
    throw wrongSettings(wrong.map((name) => `${name}: is not the one that this database was written with`));
  for (const setting of unconfirmed) log.warn({ setting }, 'secret not confirmed');
}
