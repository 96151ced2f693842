import type { Notification, Transfer } from './api';
import type { EndpointName } from './endpoints';
import type { ErrorCode, TransferError } from './errors';

export const VERSION = '1.1.0';
/** Its app states no version, so a client that states none is answered as that app. */
export const FIRST_VERSION = '1.0.0';
/** The client's version in a call, and the server's in a reply. */
export const VERSION_HEADER = 'Kinkeli-Version';

/** An app below the minimum version can still ask about a payment, reach the bank and sign out. */
export const OPEN_TO_ANY_VERSION: readonly EndpointName[] = [
  'unlock',
  'findOutcome',
  'getTransfer',
  'getBank',
  'signOut',
];

export const isVersion = (text: string): boolean => /^\d{1,6}\.\d{1,6}\.\d{1,6}$/.test(text);

export function isAtLeast(version: string, minimum: string): boolean {
  const wanted = minimum.split('.');
  const differences = version.split('.').map((part, index) => Number(part) - Number(wanted[index]));
  return (differences.find(Boolean) ?? 0) >= 0;
}

type Release = typeof FIRST_VERSION | '1.1.0';
type Event = NonNullable<Notification['event']>;
/** For a value whose row cannot be left out: an earlier app is given `before` in its place. */
type Replaceable<Value> = typeof FIRST_VERSION | { since: Release; before: Value };

/** The first version of the app that can read each value. A notification that an app cannot read is not sent to it. */
const KNOWN_SINCE: {
  type: Record<Notification['type'], Release>;
  event: Record<Event, Release | Replaceable<Event | null>>;
  kind: Record<Transfer['kind'], Replaceable<Transfer['kind']>>;
  /** Those that a transfer, a schedule or a key's outcome may hold. Every app copes with any code in a refusal. */
  errorCode: Record<TransferError, Replaceable<ErrorCode>> & Partial<Record<ErrorCode, Replaceable<ErrorCode>>>;
} = {
  type: {
    transfer_in: '1.0.0',
    transfer_out: '1.0.0',
    request_received: '1.0.0',
    request_accepted: '1.0.0',
    request_declined: '1.0.0',
    scheduled_run: '1.0.0',
    security: '1.0.0',
    request_cancelled: '1.1.0',
    recall_sent: '1.1.0',
    recall_received: '1.1.0',
    recall_refused: '1.1.0',
    recall_unanswered: '1.1.0',
    request_maybe_paid: '1.1.0',
  },
  event: {
    settled: '1.0.0',
    rejected: '1.0.0',
    failed: '1.0.0',
    returned: '1.0.0',
    corrected: '1.0.0',
    new_device: '1.0.0',
    device_revoked: '1.0.0',
    pin_changed: '1.0.0',
    pin_reset: '1.0.0',
    alias_added: '1.0.0',
    alias_refused: '1.0.0',
    alias_removed: '1.0.0',
    unusual_sign_in: '1.0.0',
    unusual_transfer: '1.0.0',
    record_incomplete: '1.1.0',
    address_changed: '1.1.0',
    alias_moved: { since: '1.1.0', before: 'alias_added' },
    alias_off_record: { since: '1.1.0', before: 'alias_removed' },
    alias_claimed: '1.1.0',
    alias_suspended: '1.1.0',
    alias_kept: '1.1.0',
    alias_lost: { since: '1.1.0', before: 'alias_removed' },
    claim_refused: { since: '1.1.0', before: 'alias_refused' },
    // With no event, it is money received, and not a payment that My QR announces.
    posted: { since: '1.1.0', before: null },
    delayed: '1.1.0',
    // With no event, each is a general security alert.
    schedule_created: { since: '1.1.0', before: null },
    schedule_changed: { since: '1.1.0', before: null },
    schedules_paused: { since: '1.1.0', before: null },
  },
  kind: {
    payment: '1.0.0',
    return: '1.0.0',
    correction: { since: '1.1.0', before: 'return' },
    posting: { since: '1.1.0', before: 'payment' },
  },
  errorCode: {
    PAYEE_NOT_FOUND: '1.0.0',
    PAYEE_BLOCKED: '1.0.0',
    PAYEE_LIMIT: '1.0.0',
    INSTITUTION_UNAVAILABLE: '1.0.0',
    NETWORK_UNAVAILABLE: '1.0.0',
    TRANSFER_DECLINED: '1.0.0',
    RECORD_INCOMPLETE: { since: '1.1.0', before: 'TRANSFER_DECLINED' },
    REQUEST_NOT_PAYABLE: { since: '1.1.0', before: 'TRANSFER_DECLINED' },
    LOCATION_REQUIRED: { since: '1.1.0', before: 'TRANSFER_DECLINED' },
    ACCOUNT_FROZEN: { since: '1.1.0', before: 'TRANSFER_DECLINED' },
    ACCOUNT_CLOSED: { since: '1.1.0', before: 'TRANSFER_DECLINED' },
  },
};

const isSentTo = (version: string, known: Release | Replaceable<unknown>): boolean =>
  typeof known === 'object' || isAtLeast(version, known);

export const canRead = (version: string, { type, event }: Pick<Notification, 'type' | 'event'>): boolean =>
  isSentTo(version, KNOWN_SINCE.type[type]) && (!event || isSentTo(version, KNOWN_SINCE.event[event]));

/** The notification types or events that a version cannot read. */
export const unknownTo = (version: string, field: 'type' | 'event'): string[] =>
  Object.entries(KNOWN_SINCE[field]).flatMap(([value, known]) => (isSentTo(version, known) ? [] : value));

/** The value itself, or the nearest one that a version can read. */
export function nearestKnown(version: string, field: 'kind' | 'errorCode' | 'event', value: string): string | null {
  const values: Partial<Record<string, Release | Replaceable<string | null>>> = KNOWN_SINCE[field];
  const known = values[value];
  if (typeof known !== 'object' || isAtLeast(version, known.since)) return value;
  return known.before && nearestKnown(version, field, known.before);
}
