import type { Routes } from '../http/handlers';
import { recallTransfer } from './asking';
import { refuseRecall } from './refusing';

export const recallRoutes = { recallTransfer, refuseRecall } satisfies Routes;
