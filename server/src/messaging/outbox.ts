import { HOUR } from '@kinkeli/core';
import { v7 as timeOrderedId } from 'uuid';
import type { Database } from '../database/connect';
import { bulkInsert } from '../database/statements';
import { outbox, type OutboxRow, type Rank } from '../store/tables/outbox';
import { after } from '../support/time';
import { toGsm } from './gsm';

export const MESSAGE_LIFETIME = HOUR;

export interface OutgoingMessage {
  /** A phone number or an e-mail address. */
  to: string;
  /** Only mail shows it. */
  subject?: string;
  text: string;
  rank: Rank;
  /** The time of what it reports, from which its lifetime counts. */
  at: Date;
}

function toRow({ to, subject = '', text, rank, at }: OutgoingMessage): OutboxRow {
  const channel = to.includes('@') ? 'mail' : 'sms';
  return {
    id: timeOrderedId(),
    channel,
    rank,
    to,
    subject,
    text: channel === 'sms' ? toGsm(text) : text,
    dueAt: at,
    expiresAt: after(at, MESSAGE_LIFETIME),
  };
}

const insert = bulkInsert(outbox);

/** Has the worker send these, if and only if the transaction commits. */
export const queueMessages = (tx: Database, messages: OutgoingMessage[]): Promise<unknown> =>
  insert(tx, messages.map(toRow));
