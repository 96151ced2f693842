import { and, eq, gt, inArray, lt, or } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { subjectOf } from '../../gateways/pi-spi/identifiers';
import { accounts } from '../../store/tables/accounts';
import { postings } from '../../store/tables/bank';
import { users } from '../../store/tables/identity';
import { notices } from '../../store/tables/notices';
import { recalls } from '../../store/tables/recalls';
import { contradictions, earlyCallbacks, incomingTransfers, returns, transfers } from '../../store/tables/transfers';

/** All that is stored under a reference. The id of a return, or of a message about a recall, stands for that of its transfer. */
export async function readRecords(db: Database, given: string) {
  const [named] = await db.select().from(returns).where(eq(returns.id, given));
  const subject = subjectOf(given);
  const reference = named?.endToEndId ?? (subject?.kind.startsWith('recall') ? subject.endToEndId : given);
  const { endToEndId } = transfers;
  // An attempt to pay a request that never left has the request's id, a dash and a number.
  const earlierAttempt = and(transfers.overNetwork, gt(endToEndId, `${reference}-`), lt(endToEndId, `${reference}.`));
  const rows = await db
    .select({ row: transfers, account: accounts, user: users })
    .from(transfers)
    .innerJoin(accounts, eq(accounts.id, transfers.accountId))
    .innerJoin(users, eq(users.id, transfers.userId))
    .where(or(eq(endToEndId, reference), earlierAttempt))
    .orderBy(transfers.createdAt, transfers.id);
  const received = await db
    .select({ incoming: incomingTransfers, account: accounts, user: users })
    .from(incomingTransfers)
    .leftJoin(accounts, eq(accounts.id, incomingTransfers.accountId))
    .leftJoin(users, eq(users.id, incomingTransfers.userId))
    .where(eq(incomingTransfers.id, reference));
  const returned = await db.select().from(returns).where(eq(returns.endToEndId, reference));
  const recalled = await db.select().from(recalls).where(eq(recalls.endToEndId, reference)).orderBy(recalls.number);
  const references = [
    reference,
    ...returned.map(({ id }) => id),
    ...recalled.flatMap(({ exchange }) => exchange?.failedIds ?? []),
  ];
  return {
    ...{ rows, received, recalled, returned },
    posted: await db.select().from(postings).where(eq(postings.id, reference)),
    contradicted: await db.select().from(contradictions).where(inArray(contradictions.endToEndId, references)),
    unmatched: await db.select().from(earlyCallbacks).where(eq(earlyCallbacks.endToEndId, reference)),
    noticed: await db
      .selectDistinctOn([notices.summary], { at: notices.receivedAt, kind: notices.kind, summary: notices.summary })
      .from(notices)
      .where(inArray(notices.reference, references))
      .orderBy(notices.summary, notices.receivedAt),
  };
}

export type Records = Awaited<ReturnType<typeof readRecords>>;
