import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './gateways/clock';
import type { MailSender, PushSender, SmsSender } from './gateways/messaging';
import type { PaymentNetwork } from './gateways/network';
import type { Settings } from './settings';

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
}
