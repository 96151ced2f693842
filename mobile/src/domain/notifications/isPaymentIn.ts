import type { Notification } from '@kinkeli/core/api';

/** A payment that settles a request is reported as that request's acceptance. */
export const isPaymentIn = ({ type, event }: Notification): boolean =>
  (type === 'transfer_in' && event === 'settled') || (type === 'request_accepted' && event === null);
