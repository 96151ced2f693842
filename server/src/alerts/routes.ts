import { eq } from 'drizzle-orm';
import type { Routes } from '../http/handlers';
import { alertOptOuts } from '../store/tables/alerts';

export const alertRoutes = {
  async setSmsAlerts({ db }, { caller: { userId }, input: { smsAlerts } }) {
    if (smsAlerts) await db.delete(alertOptOuts).where(eq(alertOptOuts.userId, userId));
    else await db.insert(alertOptOuts).values({ userId }).onConflictDoNothing();
    return {};
  },
} satisfies Routes;
