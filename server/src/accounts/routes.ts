import type { Routes } from '../http/handlers';
import { listAccounts } from './list';

export const accountRoutes = {
  getBank: async ({ settings }) => settings.bank,
  listAccounts: async ({ db }, { caller }) => ({ items: await listAccounts(db, caller.userId) }),
} satisfies Routes;
