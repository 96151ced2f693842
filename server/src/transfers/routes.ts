import type { Routes } from '../http/handlers';
import { listTransfers } from './history';
import { createQuote } from './quotes';
import { getTransfer } from './status';
import { findOutcome, submitTransfer } from './submit';

export const transferRoutes = { createQuote, submitTransfer, findOutcome, getTransfer, listTransfers } satisfies Routes;
