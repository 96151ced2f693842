import type { ClearingPeriod } from './reports';

export type NoticeKind =
  /** The path is unknown, or the body is not what the path carries. */
  | 'unreadable'
  /** It was read, and the server failed while applying it. */
  | 'unapplied'
  /** The network refused one of the bank's messages, or could not carry it through. */
  | 'failure'
  | 'recall'
  | 'claim'
  | 'warning'
  | 'guarantee'
  | 'information'
  | 'balance'
  | 'report'
  | 'invoice';

/** A callback to keep for the operator. */
export interface NoticeIn<Outcome> {
  type: 'notice';
  kind: NoticeKind;
  /** One line. */
  summary: string;
  /** The id of what it is about: a transfer, a claim, a report. */
  reference?: string;
  /** Whose report it is, and the time that a report or the balances cover. */
  memberCode?: string;
  period?: ClearingPeriod;
  /** It needs nobody, though others of its kind do. */
  routine?: boolean;
  /** The body may describe a holder from the directory, of which a participant may keep no copy. */
  confidential?: boolean;
  /** What it also means for a transfer, lookup, request, alias or report. */
  outcomes?: Outcome[];
}
