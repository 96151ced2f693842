import type { Clock } from '@kinkeli/server/gateways/clock';
import type { Courier } from './courier';
import type { PayeeKey } from './directory';
import type { Holder } from './holders';
import type { Fields } from './messages';
import type { Store } from './store';

export const MODES = ['settle', 'slow', 'silent', 'reject'] as const;
export type Mode = (typeof MODES)[number];

/** A bill, a shop's till, two kinds of online shop, and a person. */
export const REQUEST_CHANNELS = ['401', '500', '520', '521', '631'] as const;

/** What the network does with a return once the bank has accepted it. A silent one never gets a final status. */
export const RETURN_FATES = ['settled', 'rejected', 'silent'] as const;

/** Wrong payee, wrong amount, paid twice, not delivered, and fraud. */
export const RECALL_CODES = ['AC03', 'AM09', 'DUPL', 'SVNR', 'FRAD'] as const;

/** Joining, enabled, disabled and deleted. */
export const MEMBER_STATUSES = ['JOIN', 'ENBL', 'DSBL', 'DLTD'] as const;

interface Entry {
  endToEndId: string;
  /** The id of the message that carried it. */
  msgId?: string;
  /** `out` if the bank sent it. */
  direction: 'out' | 'in';
  /** The account of the bank's customer. */
  iban: string;
  amount: number;
  reason?: string;
  channel?: string;
  /** Why it was rejected or refused. */
  reasonCode?: string;
  /** By the clock, in milliseconds. */
  at: number;
}

export interface BookedTransfer extends Entry {
  /** The other party. Absent if the message named nobody. */
  outsider?: PayeeKey;
  reference?: string;
  scheduled?: boolean;
  status: 'pending' | 'settled' | 'rejected';
  /** How many times the bank sent it. */
  arrivals: number;
  /** All of it has gone back. */
  returned?: boolean;
}

export interface BookedRequest extends Entry {
  outsider: PayeeKey;
  reference: string;
  status: 'pending' | 'paid' | 'refused';
  /** As it went to the bank, for the transfer that pays it to repeat. */
  message?: Fields;
}

export interface BookedReturn {
  msgId: string;
  /** That of the transfer which goes back. */
  endToEndId: string;
  direction: Entry['direction'];
  amount: number;
  /** One that the bank sends has none: it ends by the mode, like a transfer. */
  fate?: (typeof RETURN_FATES)[number];
  status: BookedTransfer['status'];
  at: number;
}

export interface BookedClaim {
  id: string;
  alias: string;
  /** `out` if the bank made it. */
  direction: 'out' | 'in';
  outsider: PayeeKey;
  /** The two member codes. */
  holder: string;
  claimant: string;
  status: 'INITIEE' | 'ACCEPTEE' | 'REJETEE';
  /** How the bank hears of what the other side does: on the claims' own path, or among the notices. */
  toldBy: 'answer' | 'notice';
  at: number;
  endedAt?: number;
}

export interface BookedRecall extends Pick<Entry, 'endToEndId' | 'direction' | 'at'> {
  msgId: string;
  reasonCode: (typeof RECALL_CODES)[number];
  status: 'pending' | 'refused' | 'returned';
  refusalCode?: string;
}

/** A member code's clearing period, by the clock. It ends before `to`. */
export interface ReportPeriod {
  code: string;
  from: number;
  to: number;
}

/** A line of a report that is no transfer or return: an availability test, or a planted difference. */
export interface OtherLine {
  endToEndId: string;
  /** An IBAN or a member code of the bank. */
  holder: string;
  amount: number;
  gain: number;
  at: number;
}

/** A message of the bank's that the network did not take. */
export interface Refusal {
  path: string;
  endToEndId?: string;
  faults: string[];
  at: number;
}

export interface Member {
  code: string;
  name: string;
  status: (typeof MEMBER_STATUSES)[number];
}

export interface AnsweredLookup {
  outsider: PayeeKey;
  /** What was searched for. A check of an account has none. */
  alias?: string;
}

/** All that the network knows. Transfers and lookups are keyed by endToEndId, and requests by reference. */
export const openBooks = (store: Store) => ({
  transfers: store.table<BookedTransfer>('transfers'),
  requests: store.table<BookedRequest>('requests'),
  /** The reference of each request, by its endToEndId. */
  references: store.table<string>('references'),
  /** By msgId. */
  returns: store.table<BookedReturn>('returns'),
  recalls: store.table<BookedRecall>('recalls'),
  /** Those that no transfer or request has used yet. */
  lookups: store.table<AnsweredLookup>('answeredLookups'),
  /** The aliases that the bank has registered. */
  aliases: store.table<Holder>('aliases'),
  /** By IBAN: how many payment addresses of the account have been removed. */
  formerAddresses: store.table<number>('formerAddresses'),
  /** By member code: the institutions that have joined, or whose status has changed. */
  members: store.table<Member>('members'),
  refusals: store.table<Refusal>('refusals'),
  /** Phone numbers of the directory that have passed to someone else, or to nobody. */
  newHolders: store.table<PayeeKey | false>('newHolders'),
  claims: store.table<BookedClaim>('claims'),
  /** By phone number: the id of the claim that is under way. */
  claimed: store.table<string>('claimed'),
  /** By id: the reports that are ready to be fetched. */
  reports: store.table<ReportPeriod>('reports'),
  otherLines: store.table<OtherLine>('otherLines'),
  /** By endToEndId: the amount that reports give in place of the true one. Zero leaves the transfer out. */
  misreported: store.table<number>('misreported'),
  modes: store.table<Mode>('modes'),
});

export type Books = ReturnType<typeof openBooks>;

export const requestUnder = (books: Books, endToEndId: string): BookedRequest | undefined =>
  books.requests.get(books.references.get(endToEndId) ?? '');

/** What the parts of the stand-in share. */
export interface Platform {
  books: Books;
  clock: Clock;
  post: Courier['post'];
}
