import type { OwnParty } from './parties';

export interface Participant {
  /** Its member code. */
  code: string;
  name: string;
  /** The country and three digits that its IBANs carry. */
  bankCode: string;
  /** False while it is joining, suspended or gone. */
  enabled: boolean;
}

/** A member code without its letter. */
export const bankCodeOf = (memberCode: string): string => memberCode.slice(0, 2) + memberCode.slice(3);

export const bankCodeOfIban = (iban: string): string => iban.slice(4, 9);

/** The member code of the institution that made an end-to-end id. */
export const originOf = (endToEndId: string): string => endToEndId.slice(1, 7);

export type MembershipOut =
  | { type: 'testAvailability'; endToEndId: string; holder: OwnParty; sentAt: Date }
  | { type: 'listParticipants'; from: string };

export type MembershipIn =
  /** `to` is the member code that the test is addressed to. */
  | { type: 'availabilityTested'; messageId: string; endToEndId: string; to: string | null }
  | { type: 'participantsListed'; participants: Participant[] };
