export type ClaimOut =
  | { type: 'claimAlias'; alias: string }
  | { type: 'readClaim'; id: string }
  /** `conceded` is the holder's own choice, and `lapsed` the bank's when their time has run out. */
  | { type: 'answerClaim'; id: string; answer: 'kept' | 'conceded' | 'lapsed'; at: Date };

export type ClaimIn =
  /** Where a claim stands, whichever side the bank is on. */
  | {
      type: 'claimReported';
      id: string;
      alias: string;
      status: 'open' | 'kept' | 'conceded';
      /** The member code of the institution that holds the number. A notice does not give it. */
      heldBy?: string;
      /** In milliseconds. */
      openedAt?: number;
    }
  /** The number is in nobody's name, or is being claimed already. */
  | { type: 'claimRefused'; alias: string }
  /** The network shows the bank no claim with this id. */
  | { type: 'claimUnknown'; id: string };
