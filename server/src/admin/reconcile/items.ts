import { countryOf, hasSettled } from '@kinkeli/core';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connect';
import type { ClearingPeriod } from '../../gateways/messages/reports';
import { accounts } from '../../store/tables/accounts';
import { entries } from '../../store/tables/ledger';
import { incomingTransfers, returns, transfers, type TransferRow } from '../../store/tables/transfers';
import { recordedStatus } from '../../transfers/sent';

/** A transfer or a return over the network, as the books have it now, once any correction is counted. */
export interface Item {
  endToEndId: string;
  /** What `resolve` takes: for a return, its message id. */
  reference: string;
  kind: 'payment' | 'return';
  direction: 'in' | 'out';
  amount: number;
  status: TransferRow['status'];
  /** If it settled, the network settled it between these two. `bookedAt` is infinite for one that has not. */
  startedAt: number;
  bookedAt: number;
}

const IDS_PER_READ = 10_000;

async function readSome(db: Database, memberCode: string, ids: string[]): Promise<Item[]> {
  const named = (column: PgColumn) => sql`${column} = any(${sql.param(ids)})`;
  const [history, received, returned] = await Promise.all([
    db
      .select({ row: transfers, iban: accounts.iban })
      .from(transfers)
      .innerJoin(accounts, eq(accounts.id, transfers.accountId))
      .where(and(named(transfers.endToEndId), transfers.overNetwork)),
    db.select().from(incomingTransfers).where(named(incomingTransfers.id)),
    db.select().from(returns).where(named(returns.endToEndId)),
  ]);
  const rows = new Map(history.map(({ row }) => [row.id, row]));
  const payments = [...rows.values()].filter(({ kind }) => kind === 'payment');
  const bookedAt = (row: TransferRow | undefined): number =>
    (row && hasSettled(row) && (rows.get(row.correctionId ?? '') ?? row).settledAt?.getTime()) || Infinity;
  const credits = new Map(payments.map((row) => [row.direction + row.endToEndId, row]));

  const items: Item[] = [
    ...payments
      .filter(({ direction }) => direction === 'out')
      .map((row): Item => ({
        ...{ endToEndId: row.endToEndId, reference: row.endToEndId, kind: 'payment', direction: 'out' },
        amount: row.amount,
        status: recordedStatus(row),
        startedAt: (row.sentAt ?? row.createdAt).getTime(),
        bookedAt: bookedAt(row),
      })),
    ...received.map(({ id, message, status, createdAt }): Item => ({
      ...{ endToEndId: id, reference: id, kind: 'payment', direction: 'in', amount: message.amount, status },
      startedAt: createdAt.getTime(),
      bookedAt: bookedAt(credits.get(`in${id}`)),
    })),
    ...returned.map(({ id, endToEndId, direction, amount, status, createdAt, transferId }): Item => ({
      ...{ endToEndId, reference: id, kind: 'return', direction, amount, status },
      startedAt: createdAt.getTime(),
      bookedAt: bookedAt(rows.get(transferId ?? '')),
    })),
  ];
  const otherCodes = new Set(
    history.filter(({ iban }) => countryOf(iban) !== countryOf(memberCode)).map(({ row }) => row.endToEndId),
  );
  return items.filter(({ endToEndId }) => !otherCodes.has(endToEndId));
}

/** All that a member code's books have under these end-to-end ids. */
export async function readItems(db: Database, memberCode: string, endToEndIds: Iterable<string>): Promise<Item[]> {
  const ids = [...new Set(endToEndIds)];
  const parts: Item[][] = [];
  for (let at = 0; at < ids.length; at += IDS_PER_READ)
    parts.push(await readSome(db, memberCode, ids.slice(at, at + IDS_PER_READ)));
  return parts.flat();
}

/** The end-to-end ids under which a member code's settlement book moved in a period. */
export async function readBookedIds(db: Database, memberCode: string, { from, to }: ClearingPeriod): Promise<string[]> {
  if (from >= to) return [];
  const rows = await db
    .select({ id: entries.reference })
    .from(entries)
    .where(
      and(
        gte(entries.createdAt, new Date(from)),
        lt(entries.createdAt, new Date(to)),
        eq(entries.book, 'settlement'),
        eq(entries.country, countryOf(memberCode)),
      ),
    );
  return rows.map(({ id }) => id);
}

export const isBookedIn = ({ from, to }: ClearingPeriod, { bookedAt }: Item): boolean =>
  from <= bookedAt && bookedAt < to;

export const readBookedItems = async (db: Database, memberCode: string, period: ClearingPeriod): Promise<Item[]> =>
  (await readItems(db, memberCode, await readBookedIds(db, memberCode, period))).filter((item) =>
    isBookedIn(period, item),
  );

/** Positive when the network owes the bank. */
export const netOf = (items: Item[]): number =>
  items.reduce((net, { direction, amount }) => net + (direction === 'in' ? amount : -amount), 0);
