import type { RecallReason } from '@kinkeli/core';

/** The payee's own choice, or an answer that their bank gives by itself. */
export type RecallRefusal = 'kept' | 'already_returned' | 'account_closed';

export const RETURN_CODES = { recalled: 'CUST', unasked: 'MD06', fraud: 'FR01' };

/** `endToEndId` is the payment's. The bank stores its message's id before sending, since the answer names it. */
interface Ids {
  messageId: string;
  endToEndId: string;
}

/** `participant` is the other institution's member code. */
export type RecallOut =
  | (Ids & { type: 'recall'; participant: string; reason: RecallReason })
  | (Ids & { type: 'refuseRecall'; participant: string; inReplyTo: string; refusal: RecallRefusal })
  | (Ids & { type: 'returnMoney'; amount: number; reasonCode: string });

export type RecallIn =
  | (Ids & { type: 'recallReceived'; participant?: string; reason: RecallReason | null })
  | { type: 'recallRefused'; endToEndId: string; messageId?: string; inReplyTo?: string; refusal: RecallRefusal }
  /** The network refused or lost a recall of the bank's, or a refusal. */
  | (Ids & { type: 'recallMessageFailed' });
