import { DAY } from '@kinkeli/core';
import type { ClaimRow } from '../../store/tables/aliases';
import { after } from '../../support/time';

const STOPS_AFTER = 7 * DAY;
export const PASSES_AFTER = 14 * DAY;
/** A day more, to hear the end of a claim that the network took without the bank learning of it. */
const REQUESTED_FOR = PASSES_AFTER + DAY;

/** When the number stops receiving for a holder who has not answered. */
export const stopTime = ({ openedAt }: ClaimRow): Date => after(openedAt, STOPS_AFTER);

/** When the number passes or, if the network has yet to take the claim, when the bank stops asking. */
export const endTime = ({ openedAt, status }: ClaimRow): Date =>
  after(openedAt, status === 'requested' ? REQUESTED_FOR : PASSES_AFTER);
