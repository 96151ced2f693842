import type { TransferError } from '@kinkeli/core';
import type { ForeignParty } from './parties';

export type SettlementOut =
  | { type: 'askStatus'; from: string; endToEndId: string }
  /** It answers a return too. */
  | {
      type: 'answerTransfer';
      from: string;
      inReplyTo: string;
      endToEndId: string;
      refusal: 'no_account' | 'account_closed' | 'request_closed' | 'too_much' | 'duplicate' | null;
    };

/** A field that the message lacks is empty. */
export type Payer = Pick<ForeignParty, 'name' | 'participant' | 'account' | 'alias'>;

export type SettlementIn =
  /** The network's final status of a transfer in either direction, or of a return. `errorCode` is null when it settled. */
  | {
      type: 'transferEnded';
      endToEndId: string;
      errorCode: TransferError | null;
      /** The network's own code for a rejection. */
      reasonCode?: string;
      /** The id of the message that it ends, if that is one that the bank received, or a return that it sent. */
      about?: string;
      /** Set if it names a return of the bank's, an answer of the bank's, or no message at all. */
      names?: 'return' | 'answer' | 'nothing';
    }
  | {
      type: 'transferReceived';
      messageId: string;
      endToEndId: string;
      amount: number;
      payer: Payer;
      payeeIban: string | null;
      /** The account in any other form. */
      payeeNumber?: string;
      payeeAlias?: string;
      method: 'alias' | 'iban' | 'qr' | 'request';
      reference: string | null;
      reason: string | null;
    }
  /** `endToEndId` is that of the transfer whose money comes back. */
  | { type: 'moneyReturned'; messageId: string; endToEndId: string; amount: number; reasonCode: string | null };
