import { z } from 'zod';
import type { Calls } from './call';
import { transfer } from './entities';
import { day, francs, instant } from './values';

const line = z
  .object({
    bookedAt: instant,
    kind: z.enum(['opening', ...transfer.shape.kind.options]),
    reference: z.string(),
    label: z.string().nullable().describe("The counterparty, or a posting's label. An opening balance has none."),
    reason: z.string().nullable(),
    amount: francs.describe('A credit is positive. The fee is not part of it.'),
    fee: francs.describe('Taken on top of the amount. Negative when a correction gives it back.'),
    balanceAfter: francs,
  })
  .meta({ id: 'StatementLine' });

const statement = z.object({
  from: day,
  to: day,
  openingBalance: francs,
  lines: z.array(line),
  closingBalance: francs,
});

export type StatementLine = z.infer<typeof line>;
export type Statement = z.infer<typeof statement>;

export const statementCalls = {
  getStatement: {
    summary:
      'What an account has booked, oldest first, up to 2,000 lines. `from` and `to` are local days, both included.',
    input: z.object({ from: day, to: day }),
    output: statement.extend({ issuedAt: instant }),
  },
} satisfies Calls;
