import type { Transfer } from './api';
import { SECOND } from './calendar';

/** How long the app waits for a transfer's outcome before it says that the transfer is pending. */
export const SLOW_AFTER = 30 * SECOND;

/** Its outcome is known. Its status never changes after that, though a correction may overturn it. */
export const isFinal = ({ status }: Pick<Transfer, 'status'>): boolean =>
  status !== 'initiated' && status !== 'pending';

/** Whether its money has moved, once any correction is counted. */
export const hasSettled = ({ status, correctionId }: Pick<Transfer, 'status' | 'correctionId'>): boolean =>
  (status === 'settled') !== Boolean(correctionId);

export const settledPromptly = ({
  createdAt,
  settledAt,
}: {
  createdAt: Date | string;
  settledAt: Date | string | null;
}): boolean => settledAt !== null && new Date(settledAt).getTime() - new Date(createdAt).getTime() < SLOW_AFTER;
