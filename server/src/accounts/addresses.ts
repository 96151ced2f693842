import { SECOND } from '@kinkeli/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { someDue, workThrough } from '../database/claims';
import type { Database } from '../database/connect';
import { SEND_TIMEOUT } from '../gateways/network';
import { after } from '../support/time';
import { asParty, holderOf } from './holders';
import { accounts } from './tables';

const RETRY_AFTER = 30 * SECOND;

export const wantAddresses = (db: Database, userId: string, now: Date) =>
  db
    .update(accounts)
    .set({ addressDueAt: now })
    .where(and(eq(accounts.userId, userId), isNull(accounts.paymentAddress)));

/** Asks the network for each payment address that is wanted, and again until it answers. */
export const requestAddresses = ({ db, clock, network, settings, stopping }: Context): Promise<void> =>
  workThrough(
    stopping,
    () =>
      db
        .update(accounts)
        .set({ addressDueAt: after(clock.now(), RETRY_AFTER) })
        .where(someDue(accounts.id, accounts.addressDueAt, clock.now()))
        .returning({ id: accounts.id }),
    async ({ id }) =>
      network.send(
        { type: 'createAlias', id, holder: asParty(settings, await holderOf(db, id)), phone: null },
        SEND_TIMEOUT,
      ),
  );

/** An address, once shown in a QR code, never changes. */
export const storeAddress = (db: Database, accountId: string, paymentAddress: string) =>
  db
    .update(accounts)
    .set({ paymentAddress, addressDueAt: null })
    .where(and(eq(accounts.id, accountId), isNull(accounts.paymentAddress)));
