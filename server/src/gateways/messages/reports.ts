export type ReportOut =
  /** For the clearing period that starts at `since`. */
  { type: 'askForReport'; from: string; kind: 'report' | 'balance'; since: Date } | { type: 'fetchReport'; id: string };

export interface ReportIn {
  type: 'reportReady';
  id: string;
}

/** In milliseconds. `to` is the first instant after it. */
export interface ClearingPeriod {
  from: number;
  to: number;
}

/** A transfer or a return that settled. It does not say which of the two, nor which way the money went. */
export interface ReportLine {
  endToEndId: string;
  amount: number;
}

/** A field that the page lacks, or that cannot be read, is undefined. So is such a line. */
export interface ReportPage {
  memberCode?: string;
  number?: number;
  last?: boolean;
  period?: ClearingPeriod;
  /** These two are of the whole report. A net position is positive when the network owes the bank. */
  lineCount?: number;
  net?: number;
  lines: (ReportLine | undefined)[];
}

export interface NetworkBalance {
  memberCode: string;
  period: ClearingPeriod;
  net: number;
}
