import type { OutboundMessage } from './network';

/** A confirmed payment or return, or the answer on which one depends. It is always tried, and waits behind no other message. */
export const movesMoney = ({ type }: OutboundMessage): boolean =>
  type === 'transfer' || type === 'returnMoney' || type === 'answerTransfer';
