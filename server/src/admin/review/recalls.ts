import { and, desc, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { users } from '../../store/tables/identity';
import { recalls } from '../../store/tables/recalls';
import { transfers } from '../../store/tables/transfers';
import { xof } from '../terminal';
import type { List, Window } from './list';

/** A line for each customer involved: the payer may be a victim, and the payee may be collecting for a swindler. */
export async function fraudRecalls(db: Database, { from }: Window): Promise<List> {
  const rows = await db
    .select({ askedAt: recalls.createdAt, payment: transfers, customerNo: users.customerNo })
    .from(recalls)
    .innerJoin(transfers, and(eq(transfers.endToEndId, recalls.endToEndId), eq(transfers.kind, 'payment')))
    .innerJoin(users, eq(users.id, transfers.userId))
    .where(and(sql`${recalls.reason} = 'fraud'`, gte(recalls.createdAt, from)))
    .orderBy(desc(recalls.createdAt), transfers.direction);
  return {
    title: 'Recalls for fraud',
    needs: 'acknowledgement',
    lines: rows.map(({ askedAt, payment, customerNo }) => ({
      'Asked (UTC)': askedAt,
      Reference: payment.endToEndId,
      Customer: customerNo,
      Role: payment.direction === 'out' ? 'payer' : 'payee',
      Amount: xof(payment.amount),
      'Other party': `${payment.counterpartyName}, ${payment.institution}`,
    })),
  };
}
