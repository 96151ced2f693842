import type { EndpointName, ErrorCode } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './gateways/clock';
import type { MailSender, PushSender, SmsSender } from './gateways/messaging';
import type { PaymentNetwork } from './gateways/network';
import type { Settings } from './settings';

export const GATEWAYS = ['network', 'sms', 'mail'] as const;
export type Gateway = (typeof GATEWAYS)[number];

interface EndedTransfer extends Pick<Transfer, 'kind' | 'direction' | 'status'> {
  overNetwork: boolean;
  createdAt: Date;
  settledAt: Date | null;
}

/** Told what the process does, for its metrics. */
export interface Meter {
  /** The history rows that one commit made final. */
  transfersEnded(transfers: EndedTransfer[]): void;
  callAnswered(call: EndpointName, outcome: 'ok' | ErrorCode, milliseconds: number): void;
  gatewayFailed(gateway: Gateway): void;
  gatewayChanged(gateway: Gateway, down: boolean): void;
}

/** What an entry point hands to `startServer`. */
export interface Outside {
  settings: Settings;
  /** The server keeps one of its connections for LISTEN. Whoever opened the pool ends it. */
  pool: Pool;
  clock: Clock;
  log: Logger;
  network: PaymentNetwork;
  mail: MailSender;
  sms: SmsSender;
  push?: PushSender;
  meter?: Meter;
}
