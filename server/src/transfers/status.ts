import { isFinal } from '@kinkeli/core';
import type { TransferState } from '@kinkeli/core/api';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { columnsOf } from '../database/columns';
import { keyedReader } from '../database/loaders';
import { isAnyOf } from '../database/statements';
import type { Handlers } from '../http/handlers';
import { awaitChange } from '../identity/sessions';
import { accounts } from '../store/tables/accounts';
import { users } from '../store/tables/identity';
import { transfers } from '../store/tables/transfers';
import { refuse, type Outcome } from '../support/refusal';
import { SPENDING } from './allowance';
import { presentState, shownColumns } from './present';

const stateReader = keyedReader(
  (db) =>
    db
      .select({ transfer: shownColumns, account: accounts, user: columnsOf(users, SPENDING) })
      .from(transfers)
      .innerJoin(accounts, eq(accounts.id, transfers.accountId))
      .innerJoin(users, eq(users.id, transfers.userId))
      .where(isAnyOf(transfers.id, 'keys')),
  ({ transfer }) => transfer.id,
);

export async function readState(
  { db, settings, clock }: Context,
  userId: string,
  id: string,
): Promise<Outcome<TransferState>> {
  const state = await stateReader(db, id);
  return state?.account.userId === userId ? presentState(settings, clock.now(), state) : refuse('NOT_FOUND');
}

export const getTransfer: Handlers['getTransfer'] = (context, { caller, id, input }, { events }) =>
  awaitChange(context, caller, {
    seconds: input.wait,
    events,
    read: () => readState(context, caller.userId, id),
    until: ({ transfer }) => isFinal(transfer),
  });
