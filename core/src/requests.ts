/** Why a customer declines a request, in the order offered. The network takes no refusal without a reason. */
export const DECLINE_REASONS = ['unknown_sender', 'wrong_amount', 'already_paid', 'fraud'] as const;

export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const DEFAULT_DECLINE_REASON: DeclineReason = 'unknown_sender';

/** From one requester to one payer. */
export const MAX_OPEN_REQUESTS = 3;
