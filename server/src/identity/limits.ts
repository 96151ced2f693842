import type { Settings } from '../settings';
import type { UserRow } from '../store/tables/identity';

/** The bank's limits, except where the operator has set this customer's own. */
export function limitsFor(settings: Settings, { ownLimits }: Pick<UserRow, 'ownLimits'>): Settings['limits'] {
  if (!ownLimits) return settings.limits;
  const limits = { ...settings.limits, ...ownLimits };
  return { ...limits, perTransfer: Math.min(limits.perTransfer, limits.daily) };
}
