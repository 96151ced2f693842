import { formatXof } from '@kinkeli/core';
import { and, desc, eq, gte, isNotNull, isNull, lte, ne, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { HIGH_FRAUD_SCORE } from '../../identity/fraud';
import { accounts } from '../../store/tables/accounts';
import { users } from '../../store/tables/identity';
import { auditEvents } from '../../store/tables/ledger';
import { contradictions, incomingTransfers, returns, transfers, type ReturnRow } from '../../store/tables/transfers';
import { findOldDebts } from '../../transfers/old-debts';
import { xof, type Line } from '../terminal';
import type { List, Window } from './list';

async function pendingOut(db: Database, until: Date): Promise<Line[]> {
  const rows = await db
    .select({ transfer: transfers, customerNo: users.customerNo })
    .from(transfers)
    .innerJoin(users, eq(users.id, transfers.userId))
    .where(and(isNotNull(transfers.dueAt), eq(transfers.kind, 'payment'), lte(transfers.createdAt, until)))
    .orderBy(transfers.createdAt);
  return rows.map(({ transfer, customerNo }) => ({
    'Since (UTC)': transfer.createdAt,
    Reference: transfer.endToEndId,
    Customer: customerNo,
    Amount: xof(transfer.amount),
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
    'Since (UTC)': createdAt,
    Reference: message.endToEndId,
    Customer: customerNo,
    Amount: xof(message.amount),
    From: `${message.payer.name}, ${message.payer.participant}`,
  }));
}

function answerTo({ direction, refusal, idKnown }: ReturnRow, accountStatus: string | null): string {
  if (direction === 'out') return 'sent by the bank: the money is held';
  if (refusal) return refusal === 'too_much' ? 'refused: too much' : 'refused: no such transfer';
  if (accountStatus === 'closed') return 'accepted: reopen the account first';
  return idKnown ? 'accepted' : 'none';
}

async function pendingReturns(db: Database, until: Date): Promise<Line[]> {
  const rows = await db
    .selectDistinct({ returned: returns, customerNo: users.customerNo, accountStatus: accounts.status })
    .from(returns)
    .leftJoin(
      transfers,
      and(
        eq(transfers.endToEndId, returns.endToEndId),
        eq(transfers.kind, 'payment'),
        ne(transfers.direction, returns.direction),
        transfers.overNetwork,
      ),
    )
    .leftJoin(accounts, eq(accounts.id, transfers.accountId))
    .leftJoin(users, eq(users.id, transfers.userId))
    .where(and(sql`${returns.status} = 'pending'`, lte(returns.createdAt, until)))
    .orderBy(returns.createdAt);
  return rows.map(({ returned, customerNo, accountStatus }) => ({
    'Since (UTC)': returned.createdAt,
    Reference: returned.id,
    Customer: customerNo ?? '',
    Amount: xof(returned.amount),
    Transfer: returned.endToEndId,
    Answer: answerTo(returned, accountStatus),
  }));
}

async function contradicted(db: Database): Promise<Line[]> {
  const rows = await db
    .select()
    .from(contradictions)
    .where(isNull(contradictions.resolvedAt))
    .orderBy(contradictions.createdAt);
  return rows.map(({ createdAt, endToEndId, recorded, claimed }) => ({
    'Received (UTC)': createdAt,
    Reference: endToEndId,
    'The books say': recorded,
    'The network says': claimed,
  }));
}

async function oldDebts(db: Database): Promise<Line[]> {
  return (await findOldDebts(db)).map(({ transfer, customerNo, owed }) => ({
    'Since (UTC)': transfer.createdAt,
    Reference: transfer.endToEndId,
    Customer: customerNo,
    Owed: xof(owed),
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
    'Time (UTC)': event.createdAt,
    Customer: customerNo,
    Score: event.fraudScore,
    Signs: event.note ?? '',
    Action: transfer
      ? `${transfer.endToEndId}: ${formatXof(transfer.amount)} to ${transfer.counterpartyName}`
      : event.action,
  }));
}

export const transferLists = async (db: Database, { until }: Window): Promise<List[]> => [
  { title: 'Outgoing transfers still pending', lines: await pendingOut(db, until), needs: 'action' },
  { title: 'Incoming transfers still pending', lines: await pendingIn(db, until), needs: 'action' },
  { title: 'Returns with no final status', lines: await pendingReturns(db, until), needs: 'action' },
  { title: 'Contradictions', lines: await contradicted(db), needs: 'acknowledgement' },
  { title: 'Old debts to apply or dismiss', lines: await oldDebts(db), needs: 'action' },
];

export const fraudList = async (db: Database, { from }: Window): Promise<List> => ({
  title: 'High fraud scores',
  lines: await highScores(db, from),
  needs: 'acknowledgement',
});
