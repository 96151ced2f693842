import type { TransferError } from '@kinkeli/core';
import type { ForeignParty } from './parties';

export type SettlementOut =
  | { type: 'askStatus'; from: string; endToEndId: string }
  | {
      type: 'answerTransfer';
      from: string;
      inReplyTo: string;
      endToEndId: string;
      refusal: 'no_account' | 'request_closed' | null;
    };

export type SettlementIn =
  /** The network's final word on a transfer in either direction. `errorCode` is null when it settled. */
  | { type: 'transferEnded'; endToEndId: string; errorCode: TransferError | null }
  | {
      type: 'transferOffered';
      messageId: string;
      endToEndId: string;
      amount: number;
      payer: ForeignParty;
      payeeIban: string | null;
      method: 'alias' | 'iban' | 'qr' | 'request';
      reference: string | null;
      reason: string | null;
    }
  | { type: 'moneyReturned'; endToEndId: string; amount: number };
