import type { ForeignParty, OwnParty } from './parties';

export type RequestOut =
  | {
      type: 'requestPayment';
      endToEndId: string;
      reference: string;
      amount: number;
      reason: string | null;
      expiresAt: Date;
      requester: OwnParty;
      payer: ForeignParty;
    }
  | {
      type: 'refuseRequest';
      from: string;
      inReplyTo: string;
      endToEndId: string;
      reference: string;
      cause: 'declined' | 'undeliverable';
    };

export type RequestIn =
  | {
      type: 'paymentRequested';
      messageId: string;
      endToEndId: string;
      reference: string;
      amount: number;
      reason: string | null;
      expiresAt: Date | null;
      requester: ForeignParty & { alias: string };
      payerIban: string | null;
      payerAlias: string;
    }
  | { type: 'requestRefused'; endToEndId: string; cause: 'declined' | 'undeliverable' };
