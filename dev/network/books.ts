import type { Clock } from '@kinkeli/server/gateways/clock';
import type { Courier } from './courier';
import type { PayeeKey } from './directory';
import type { Holder } from './holders';
import type { Store } from './store';

export const MODES = ['settle', 'slow', 'silent', 'reject'] as const;
export type Mode = (typeof MODES)[number];

/** A bill, a shop's till, two kinds of online shop, and a person. */
export const REQUEST_CHANNELS = ['401', '500', '520', '521', '631'] as const;

interface Entry {
  endToEndId: string;
  /** `out` if the bank sent it. */
  direction: 'out' | 'in';
  /** The account of the bank's customer. */
  iban: string;
  amount: number;
  reason?: string;
  /** By the clock, in milliseconds. */
  at: number;
}

export interface BookedTransfer extends Entry {
  /** The other party. Absent if the message named nobody. */
  outsider?: PayeeKey;
  channel?: string;
  reference?: string;
  scheduled?: boolean;
  status: 'pending' | 'settled' | 'rejected';
  reasonCode?: string;
  /** How many times the bank sent it. */
  arrivals: number;
  returned?: boolean;
}

export interface BookedRequest extends Entry {
  outsider: PayeeKey;
  reference: string;
  status: 'pending' | 'paid' | 'refused';
}

/** All that the network knows. Transfers and lookups are keyed by endToEndId, and requests by reference. */
export const openBooks = (store: Store) => ({
  transfers: store.table<BookedTransfer>('transfers'),
  requests: store.table<BookedRequest>('requests'),
  /** Those that no transfer or request has used yet. */
  lookups: store.table<PayeeKey>('lookups'),
  /** The aliases that the bank has registered. */
  aliases: store.table<Holder>('aliases'),
  /** The alias that each creation gave, or false. */
  creations: store.table<string | false>('creations'),
  /** Phone numbers of the directory that have passed to someone else. */
  newHolders: store.table<PayeeKey>('newHolders'),
  modes: store.table<Mode>('modes'),
});

export type Books = ReturnType<typeof openBooks>;

/** What the parts of the stand-in share. */
export interface Platform {
  books: Books;
  clock: Clock;
  post: Courier['post'];
}
