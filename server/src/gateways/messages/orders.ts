import type { QrChannel } from '@kinkeli/core';
import type { Position } from '@kinkeli/core/api';
import type { ForeignParty, OwnParty } from './parties';

/** A bill, three kinds of shop's request, and a person's. */
export const REQUEST_CHANNELS = ['401', '500', '520', '521', '631'] as const;
export type RequestChannel = (typeof REQUEST_CHANNELS)[number];

/** An order of the bank's own. It pays any kind of holder, and takes no position. */
export const PLAIN_ORDER = '999';

/** 633 is an alias or an IBAN. */
export type Channel = QrChannel | RequestChannel | '633' | typeof PLAIN_ORDER;

/** What a transfer repeats of the network's request that it pays. The texts are exactly as they came. */
export interface PaidRequest {
  /** The id that the requester gave it. */
  id: string;
  reason?: string;
  documentType?: string;
  documentNumber?: string;
  /** The parts of a shop's amount. */
  breakdown?: { purchase?: number; cashBack?: number; cashBackFee?: number };
  /** The requester's batch that it was part of. */
  batch?: string;
}

/** How a transfer goes over the network. */
export interface ChannelDetails {
  channel: Channel;
  /** Where the payer was. A plain order has none. */
  position?: Position;
  /** The reference in the code that was scanned. */
  reference?: string;
  /** Unless the transfer is a plain order, it goes under this request's own end-to-end id. */
  request?: PaidRequest;
}

export type OrderOut = ChannelDetails & {
  type: 'transfer';
  endToEndId: string;
  amount: number;
  payer: OwnParty;
  payee: ForeignParty;
  reason: string | null;
  scheduled: boolean;
  acceptedAt: Date;
};
