import type { Routes } from '../http/handlers';
import { getOverview, listAccounts } from './overview';

export const accountRoutes = {
  getBank: async ({ settings }) => settings.bank,
  getOverview: (context, { caller }) => getOverview(context, caller),
  listAccounts: async ({ db }, { caller }) => ({ items: await listAccounts(db, caller.userId) }),
} satisfies Routes;
