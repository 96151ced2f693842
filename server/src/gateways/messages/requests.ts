import type { DeclineReason } from '@kinkeli/core';
import type { PaidRequest, RequestChannel } from './orders';
import type { ForeignParty, OwnParty } from './parties';

/** A customer's reason, or one that the bank gives by itself. */
export type RefusalReason = DeclineReason | 'over_limit' | 'account_closed' | 'account_blocked';

export type RequestOut =
  /** A person's request carries no dates, so its expiry is this bank's to enforce. */
  | {
      type: 'requestPayment';
      endToEndId: string;
      reference: string;
      amount: number;
      reason: string | null;
      requester: OwnParty;
      payer: ForeignParty;
    }
  | {
      type: 'refuseRequest';
      from: string;
      inReplyTo: string;
      endToEndId: string;
      request: PaidRequest;
      reason: RefusalReason;
    };

export type RequestIn =
  | {
      type: 'paymentRequested';
      messageId: string;
      endToEndId: string;
      channel: RequestChannel;
      amount: number;
      /** Tidied for display. `request` has it as it came. */
      reason: string | null;
      request: PaidRequest;
      /** An ISO 8601 instant. */
      expiresAt: string | null;
      requester: ForeignParty;
      /** The payer is named in one or more of these ways. `participant` is one of this bank's member codes. */
      payer: { iban?: string; other?: string; alias?: string; participant?: string };
    }
  | { type: 'requestRefused'; endToEndId: string; cause: 'declined' | 'undeliverable'; reason?: DeclineReason };
