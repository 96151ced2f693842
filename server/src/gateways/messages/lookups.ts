import type { ForeignParty, OwnParty } from './parties';

export type LookupOut =
  | { type: 'findAlias'; endToEndId: string; alias: string }
  | { type: 'checkIban'; from: string; endToEndId: string; iban: string; participant: string }
  | { type: 'checkAccountNumber'; from: string; endToEndId: string; number: string; participant: string }
  | {
      type: 'answerIbanCheck';
      from: string;
      inReplyTo: string;
      endToEndId: string;
      asker: string;
      holder: OwnParty | null;
    };

export type LookupIn =
  /** Answers `findAlias`, `checkIban` and `checkAccountNumber`. */
  | { type: 'lookupAnswered'; endToEndId: string; answer: ForeignParty | 'not_found' | 'unavailable' }
  | { type: 'ibanChecked'; messageId: string; endToEndId: string; iban: string | null; asker: string };
