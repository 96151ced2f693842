import { DAY, formatXof, MINUTE } from '@kinkeli/core';
import { and, count, desc, eq, gte, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import type { Store } from '../context';
import { inSnapshot, WHOLE_TABLE_PLANS, type Database } from '../database/connect';
import type { NoticeKind } from '../gateways/messages/notices';
import { HIGH_FRAUD_SCORE } from '../identity/fraud';
import { whole } from '../production/values';
import { users } from '../store/tables/identity';
import { auditEvents } from '../store/tables/ledger';
import { notices } from '../store/tables/notices';
import { contradictions, earlyCallbacks, incomingTransfers, returns, transfers } from '../store/tables/transfers';
import { before } from '../support/time';
import { reportedOutcome } from '../transfers/final-status';
import { findOldDebts } from '../transfers/old-debts';
import { sentOverNetwork } from '../transfers/sent';
import { as, type DeclareCommand } from './command';
import { reviewDirectory } from './directory-review';
import { printTable, say } from './terminal';

/** Cells by heading. */
type Line = Record<string, string>;

const utc = (time: Date): string => time.toISOString().slice(0, 16).replace('T', ' ');

async function pendingOut(db: Database, until: Date): Promise<Line[]> {
  const rows = await db
    .select({ transfer: transfers, customerNo: users.customerNo })
    .from(transfers)
    .innerJoin(users, eq(users.id, transfers.userId))
    .where(and(isNotNull(transfers.dueAt), lte(transfers.createdAt, until)))
    .orderBy(transfers.createdAt);
  return rows.map(({ transfer, customerNo }) => ({
    'Since (UTC)': utc(transfer.createdAt),
    Reference: transfer.endToEndId,
    Customer: customerNo,
    Amount: formatXof(transfer.amount),
    Sent: transfer.status === 'initiated' ? 'not yet' : 'yes',
    To: `${transfer.counterpartyName}, ${transfer.institution}`,
  }));
}

async function pendingIn(db: Database, until: Date): Promise<Line[]> {
  const rows = await db
    .select({
      message: incomingTransfers.message,
      createdAt: incomingTransfers.createdAt,
      customerNo: users.customerNo,
    })
    .from(incomingTransfers)
    .innerJoin(users, eq(users.id, incomingTransfers.userId))
    .where(and(isNotNull(incomingTransfers.dueAt), lte(incomingTransfers.createdAt, until)))
    .orderBy(incomingTransfers.createdAt);
  return rows.map(({ message, createdAt, customerNo }) => ({
    'Since (UTC)': utc(createdAt),
    Reference: message.endToEndId,
    Customer: customerNo,
    Amount: formatXof(message.amount),
    From: `${message.payer.name}, ${message.payer.participant}`,
  }));
}

const RETURN_ANSWERS = {
  no_account: 'refused: no such transfer',
  account_closed: 'refused: account closed',
  too_much: 'refused: too much',
};

async function pendingReturns(db: Database, until: Date): Promise<Line[]> {
  const rows = await db
    .selectDistinct({ returned: returns, customerNo: users.customerNo })
    .from(returns)
    .leftJoin(transfers, and(eq(transfers.endToEndId, returns.endToEndId), sentOverNetwork))
    .leftJoin(users, eq(users.id, transfers.userId))
    .where(and(sql`${returns.status} = 'pending'`, lte(returns.createdAt, until)))
    .orderBy(returns.createdAt);
  return rows.map(({ returned, customerNo }) => ({
    'Since (UTC)': utc(returned.createdAt),
    Reference: returned.id,
    Customer: customerNo ?? '',
    Amount: formatXof(returned.amount),
    Transfer: returned.endToEndId,
    Answer: returned.refusal ? RETURN_ANSWERS[returned.refusal] : returned.idKnown ? 'accepted' : 'none',
  }));
}

async function contradicted(db: Database): Promise<Line[]> {
  const rows = await db
    .select()
    .from(contradictions)
    .where(isNull(contradictions.resolvedAt))
    .orderBy(contradictions.createdAt);
  return rows.map(({ createdAt, endToEndId, recorded, claimed }) => ({
    'Received (UTC)': utc(createdAt),
    Reference: endToEndId,
    'The books say': recorded,
    'The network says': claimed,
  }));
}

async function oldDebts(db: Database): Promise<Line[]> {
  return (await findOldDebts(db)).map(({ transfer, customerNo, owed }) => ({
    'Since (UTC)': utc(transfer.createdAt),
    Reference: transfer.endToEndId,
    Customer: customerNo,
    Owed: formatXof(owed),
  }));
}

async function unmatchedCallbacks(db: Database, from: Date, until: Date): Promise<Line[]> {
  const rows = await db
    .select()
    .from(earlyCallbacks)
    .where(and(gte(earlyCallbacks.createdAt, from), lte(earlyCallbacks.createdAt, until)))
    .orderBy(earlyCallbacks.createdAt);
  return rows.map(({ createdAt, endToEndId, message }) => ({
    'Received (UTC)': utc(createdAt),
    Reference: endToEndId,
    'The network says': reportedOutcome(message),
  }));
}

/** Those that say the same of the same thing, such as each refusal of a status question, make one line. */
async function kept(db: Database, from: Date, kinds: NoticeKind[]): Promise<Line[]> {
  const { kind, path, reference, summary, receivedAt } = notices;
  const last = sql`max(${receivedAt})`.mapWith(receivedAt);
  const rows = await db
    .select({ kind, path, reference, summary, last, times: count() })
    .from(notices)
    .where(and(gte(receivedAt, from), inArray(kind, kinds)))
    .groupBy(kind, path, reference, summary)
    .orderBy(last);
  return rows.map((row) => ({
    'Received (UTC)': utc(row.last),
    Times: String(row.times),
    Path: row.path,
    Reference: row.reference ?? '',
    Says: row.summary,
  }));
}

async function highScores(db: Database, from: Date): Promise<Line[]> {
  const rows = await db
    .select({ event: auditEvents, customerNo: users.customerNo, transfer: transfers })
    .from(auditEvents)
    .innerJoin(users, eq(users.id, auditEvents.userId))
    .leftJoin(transfers, eq(transfers.id, auditEvents.subjectId))
    .where(and(gte(auditEvents.createdAt, from), gte(auditEvents.fraudScore, HIGH_FRAUD_SCORE)))
    .orderBy(desc(auditEvents.createdAt));
  return rows.map(({ event, customerNo, transfer }) => ({
    'Time (UTC)': utc(event.createdAt),
    Customer: customerNo,
    Score: String(event.fraudScore),
    Signs: event.note ?? '',
    Action: transfer
      ? `${transfer.endToEndId}: ${formatXof(transfer.amount)} to ${transfer.counterpartyName}`
      : event.action,
  }));
}

export async function review(
  { pool, clock }: Store,
  { minutes, days, all }: { minutes: number; days: number; all?: boolean },
): Promise<void> {
  const from = before(clock.now(), days * DAY);
  const until = before(clock.now(), minutes * MINUTE);
  const sections = await inSnapshot(pool, async (tx) => ({
    'Outgoing transfers still pending': await pendingOut(tx, until),
    'Incoming transfers still pending': await pendingIn(tx, until),
    'Returns with no final status': await pendingReturns(tx, until),
    Contradictions: await contradicted(tx),
    'Old debts to apply or dismiss': await oldDebts(tx),
    'Callbacks that match no finished transfer': await unmatchedCallbacks(tx, from, until),
    'Callbacks that could not be read or applied': await kept(tx, from, ['unreadable', 'unapplied']),
    'Messages that the network refused or lost': await kept(tx, from, ['failure']),
    'Recalls and claims': await kept(tx, from, ['recall', 'claim']),
    'Warnings and the guarantee': await kept(tx, from, ['warning', 'guarantee']),
    'Notices, balances, reports and invoices': await kept(tx, from, ['information', 'balance', 'report', 'invoice']),
    'High fraud scores': await highScores(tx, from),
  }));
  for (const [title, lines] of Object.entries(sections)) {
    say(`${title}: ${lines.length || 'none'}`);
    if (lines[0]) printTable([Object.keys(lines[0]), ...lines.map((line) => Object.values(line))]);
  }
  await inSnapshot(pool, (tx) => reviewDirectory(tx, until, all), WHOLE_TABLE_PLANS);
}

export const reviewCommand: DeclareCommand = (program, { withStore }) =>
  program
    .command('review')
    .description(
      'list what needs a person: pending transfers and returns, contradictions, kept callbacks, fraud scores',
    )
    .option('--minutes <n>', 'how long a transfer or callback has waited', as(whole(0, 1_000_000)), 5)
    .option('--days <n>', 'how far back to list callbacks and scores', as(whole(1, 10_000)), 7)
    .option('--all', 'name every customer on the lists of records and directory entries, not only the first')
    .action((window: { minutes: number; days: number; all?: boolean }) => withStore((store) => review(store, window)));
