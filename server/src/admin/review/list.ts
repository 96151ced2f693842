import type { Line } from '../terminal';

export interface List {
  title: string;
  lines: Line[];
  /**
   * What takes a line off it. `action`: only the command that puts the matter right, since money is waiting.
   * `acknowledgement`: that, or `acknowledge`. `nothing`: it is for information, and `review --check` ignores it.
   */
  needs: 'action' | 'acknowledgement' | 'nothing';
  /** Only the first lines are shown, unless all are asked for. */
  long?: boolean;
}

/** From how far back callbacks and scores are listed, and up to when something has waited long enough. */
export interface Window {
  from: Date;
  until: Date;
}
