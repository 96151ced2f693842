import type { ScheduledPayment } from '@kinkeli/core/api';

/** The API has no status for a delayed run, since older apps could not read one. */
export const stateOf = ({ status, delayed }: ScheduledPayment) => (delayed ? 'delayed' : status);
