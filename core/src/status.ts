import type { Transfer } from './api';

/** Its outcome is known. Only an operator's correction changes it after that. */
export const isFinal = ({ status }: Pick<Transfer, 'status'>): boolean =>
  status !== 'initiated' && status !== 'pending';
