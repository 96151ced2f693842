import type { ClaimIn, ClaimOut } from './messages/claims';
import type { DirectoryIn, DirectoryOut } from './messages/directory';
import type { LookupIn, LookupOut } from './messages/lookups';
import type { MembershipIn, MembershipOut } from './messages/membership';
import type { NoticeIn } from './messages/notices';
import type { OrderOut } from './messages/orders';
import type { RecallIn, RecallOut } from './messages/recalls';
import type { ReportIn, ReportOut } from './messages/reports';
import type { RequestIn, RequestOut } from './messages/requests';
import type { SettlementIn, SettlementOut } from './messages/settlement';

export { PLAIN_ORDER, REQUEST_CHANNELS } from './messages/orders';
export type { Channel, ChannelDetails, PaidRequest } from './messages/orders';
export type { ForeignParty, OwnParty } from './messages/parties';

/** `from` is this bank's member code, and `inReplyTo` the `messageId` of the network's message. */
export type OutboundMessage =
  LookupOut | OrderOut | SettlementOut | DirectoryOut | ClaimOut | RequestOut | RecallOut | MembershipOut | ReportOut;

export type InboundMessage =
  | LookupIn
  | SettlementIn
  | DirectoryIn
  | ClaimIn
  | RequestIn
  | RecallIn
  | MembershipIn
  | ReportIn
  | NoticeIn<InboundMessage>
  /** Well formed, but it changes nothing and needs nobody: a status of "in progress", or a ping. */
  | { type: 'noEffect' };

export type Outbound<Type extends OutboundMessage['type']> = Extract<OutboundMessage, { type: Type }>;
export type Inbound<Type extends InboundMessage['type']> = Extract<InboundMessage, { type: Type }>;

/**
 * - `taken`: the network acknowledged it.
 * - `unsendable`: the network's format cannot carry it, so it was not sent.
 * - `unreachable`: it certainly did not arrive.
 * - `unknown`: it may have.
 */
export type Delivery = 'taken' | 'unsendable' | 'unreachable' | 'unknown';

export interface PaymentNetwork {
  /** Tries once, gives up after `timeout` milliseconds, and never rejects. */
  send(message: OutboundMessage, timeout: number): Promise<Delivery>;
  /** What a callback says, or null if its path or body is not one of the network's. */
  read(path: string, body: unknown): InboundMessage | null;
}

/** In milliseconds. */
export const SEND_TIMEOUT = 10_000;
