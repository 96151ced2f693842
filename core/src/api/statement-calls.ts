import { z } from 'zod';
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

export const statement = z
  .object({ from: day, to: day, openingBalance: francs, lines: z.array(line), closingBalance: francs })
  .meta({ id: 'Statement' });

export type StatementLine = z.infer<typeof line>;
export type Statement = z.infer<typeof statement>;
