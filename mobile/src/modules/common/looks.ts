import type { IconName } from '../../shared/components/Icon';
import type { Tone } from '../../shared/theme';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const UNKNOWN_LOOK: Look = { icon: 'help-outline', tone: 'muted' };

/** A newer server may send a status that the table lacks. */
export const lookOf = <Status extends string>(looks: Record<Status, Look>, status: Status): Look =>
  looks[status] ?? UNKNOWN_LOOK;
