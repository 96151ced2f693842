import { sameName, type ParsedAlias } from '@kinkeli/core';
import type { Payee, Transfer } from '@kinkeli/core/api';
import type { Channel, ForeignParty, PaidRequest } from '../gateways/network';

/** What a payee is looked up by. */
export type Handle = ParsedAlias | { type: 'iban'; value: string };

/** What is kept of a payee beyond one payment. The bank may keep no copy of the network's directory. */
export interface KnownPayee {
  handle: Handle;
  /** The handle as the customer may see it: masked, unless they gave it themselves. */
  shownAs: string;
  payee: Payee;
  /** Fingerprints of the account and of the person who holds it. */
  accountKey: string;
  holderKey: string;
}

/** The answer to one lookup, good for one transfer. */
export interface Recipient {
  endToEndId: string;
  known: KnownPayee;
  route: { via: 'bank'; userId: string; accountId: string } | { via: 'network'; party: ForeignParty };
}

/** What the way of choosing a payee adds to the payment. */
export interface Terms {
  method: Transfer['method'];
  /** The natural one. At submit the transfer may become a plain order. */
  channel: Channel;
  lockedAmount?: number;
  reference?: string;
  requestId?: string;
  /** Set for a request that came from the network. */
  request?: PaidRequest;
  /** How many transfers that request had had when this one was quoted. */
  earlierAttempts?: number;
  /** The same for each attempt of one customer to pay one single-use code. */
  saleKey?: string;
}

/** A holder may move to another account, or renew their identity document, and still be the same person. */
export const isSameHolder = (one: KnownPayee, other: KnownPayee): boolean =>
  one.holderKey === other.holderKey ||
  (one.accountKey === other.accountKey && sameName(one.payee.name, other.payee.name));
