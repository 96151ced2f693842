import type { QrChannel } from '@kinkeli/core';
import type { ForeignParty, OwnParty } from './parties';

/** 633 is an alias or an IBAN, and 631 a request. */
export type Channel = QrChannel | '631' | '633';

export type OrderOut = {
  type: 'transfer';
  endToEndId: string;
  amount: number;
  payer: OwnParty;
  payee: ForeignParty;
  channel: Channel;
  reference: string | null;
  reason: string | null;
  scheduled: boolean;
  acceptedAt: Date;
};
