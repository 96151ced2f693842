import type { Country, QrChannel, TransferError } from '@kinkeli/core';
import type { Account } from '@kinkeli/core/api';

/** 633 is an alias or an IBAN, and 631 a request. */
export type Channel = QrChannel | '631' | '633';

/** An account holder at another institution, as the network describes them. */
export interface ForeignParty {
  name: string;
  /** The institution's member code. */
  participant: string;
  country: Country;
  /** An IBAN, or a wallet's number. */
  account: string;
  /** The alias by which the network knows them, if it gave one. */
  alias?: string;
  /** The number of their identity document, if the network gave one. */
  idNumber?: string;
  /** Whatever else a later message has to repeat. Only the adapter reads it. */
  details: Record<string, string>;
}

/** A customer of this bank, with one of their accounts. */
export interface OwnParty {
  name: string;
  participant: string;
  country: Country;
  city: string;
  birthDate: string;
  phone: string;
  idKind: 'national_id' | 'passport';
  idNumber: string;
  iban: string;
  accountType: Account['type'];
  openedOn: string;
  paymentAddress: string | null;
}

/** `from` is this bank's member code, and `inReplyTo` the `messageId` of the network's message. */
export type OutboundMessage =
  | { type: 'findAlias'; endToEndId: string; alias: string }
  | { type: 'checkIban'; from: string; endToEndId: string; iban: string; participant: string }
  | {
      type: 'answerIbanCheck';
      from: string;
      inReplyTo: string;
      endToEndId: string;
      asker: string;
      holder: OwnParty | null;
    }
  | {
      type: 'transfer';
      endToEndId: string;
      amount: number;
      payer: OwnParty;
      payee: ForeignParty;
      channel: Channel;
      reference: string | null;
      reason: string | null;
      scheduled: boolean;
      acceptedAt: Date;
    }
  | { type: 'askStatus'; from: string; endToEndId: string }
  | {
      type: 'answerTransfer';
      from: string;
      inReplyTo: string;
      endToEndId: string;
      refusal: 'no_account' | 'request_closed' | null;
    }
  /** With no `phone`, it asks for a payment address. Sending the same `id` again gives the same answer. */
  | { type: 'createAlias'; id: string; holder: OwnParty; phone: string | null }
  | { type: 'removeAlias'; alias: string }
  | {
      type: 'requestPayment';
      endToEndId: string;
      reference: string;
      amount: number;
      reason: string | null;
      expiresAt: Date;
      requester: OwnParty;
      payer: ForeignParty;
    }
  | {
      type: 'refuseRequest';
      from: string;
      inReplyTo: string;
      endToEndId: string;
      reference: string;
      cause: 'declined' | 'undeliverable';
    };

export type InboundMessage =
  /** Answers `findAlias` and `checkIban`. */
  | { type: 'lookupAnswered'; endToEndId: string; answer: ForeignParty | 'not_found' | 'unavailable' }
  | { type: 'ibanChecked'; messageId: string; endToEndId: string; iban: string | null; asker: string }
  /** The network's final word on a transfer in either direction. `errorCode` is null when it settled. */
  | { type: 'transferEnded'; endToEndId: string; errorCode: TransferError | null }
  | {
      type: 'transferOffered';
      messageId: string;
      endToEndId: string;
      amount: number;
      payer: ForeignParty;
      payeeIban: string | null;
      method: 'alias' | 'iban' | 'qr' | 'request';
      reference: string | null;
      reason: string | null;
    }
  | { type: 'moneyReturned'; endToEndId: string; amount: number }
  /** `alias` is the phone number or the new payment address, and null when the network refused. */
  | { type: 'aliasCreated'; id: string; alias: string | null }
  | { type: 'aliasRemoved'; alias: string }
  | {
      type: 'paymentRequested';
      messageId: string;
      endToEndId: string;
      reference: string;
      amount: number;
      reason: string | null;
      expiresAt: Date | null;
      requester: ForeignParty & { alias: string };
      payerIban: string | null;
      payerAlias: string;
    }
  | { type: 'requestRefused'; endToEndId: string; cause: 'declined' | 'undeliverable' }
  /** Well formed, but it changes nothing: a status of "in progress", or the refusal of a status question. */
  | { type: 'noNews' };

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
