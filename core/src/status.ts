import type { Transfer } from './api';

/** Its outcome is known. Its status never changes after that, though a correction may overturn it. */
export const isFinal = ({ status }: Pick<Transfer, 'status'>): boolean =>
  status !== 'initiated' && status !== 'pending';

/** Whether its money has moved, once any correction is counted. */
export const hasSettled = ({ status, correctionId }: Pick<Transfer, 'status' | 'correctionId'>): boolean =>
  (status === 'settled') !== Boolean(correctionId);
