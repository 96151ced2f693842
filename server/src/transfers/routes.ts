import type { Routes } from '../http/handlers';
import { listTransfers } from './history';
import { createQuote } from './quotes';
import { quoteReturn } from './return-quotes';
import { getTransfer } from './status';
import { findOutcome, submitTransfer } from './submit';

export const transferRoutes = {
  createQuote,
  quoteReturn,
  submitTransfer,
  findOutcome,
  getTransfer,
  listTransfers,
} satisfies Routes;
