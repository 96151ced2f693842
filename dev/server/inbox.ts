import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SECOND } from '@kinkeli/core';
import type { MailSender, SmsSender } from '@kinkeli/server/gateways/messaging';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../network/listen';

export interface InboxMessage {
  id: string;
  channel: 'sms' | 'mail';
  to: string;
  subject?: string;
  text: string;
  /** The one-time code in it, if any. */
  code?: string;
  at: string;
}

const KEPT = 200;
const PATIENCE = 10 * SECOND;

/** Every SMS and e-mail that the server sends, whoever it is for. */
export function createInbox() {
  const arrivals = new EventEmitter().setMaxListeners(0);
  const taken = new WeakSet<InboxMessage>();
  let messages: InboxMessage[] = [];

  function receive(message: Omit<InboxMessage, 'id' | 'code' | 'at'>) {
    // A code opens its message. Digits further on may be an amount or a phone number.
    const code = /^\d{6}\b/.exec(message.text)?.[0];
    messages = [{ ...message, id: randomUUID(), code, at: new Date().toISOString() }, ...messages].slice(0, KEPT);
    arrivals.emit('message');
  }

  return {
    receive,
    sms: { send: async (sms) => receive({ channel: 'sms', ...sms }) } satisfies SmsSender,
    /** Takes mail with no SMTP on the way. */
    mail: { send: async (mail) => receive({ channel: 'mail', ...mail }) } satisfies MailSender,
    /** Newest first. */
    messages: () => messages,
    /** The latest code for a phone number in E.164 or an e-mail address. Waits for one that it has not given before. */
    async codeFor(contact: string): Promise<string> {
      const signal = AbortSignal.timeout(PATIENCE);
      for (;;) {
        const latest = messages.find(({ to, code }) => to === contact && code);
        if (latest?.code && !taken.has(latest)) {
          taken.add(latest);
          return latest.code;
        }
        await once(arrivals, 'message', { signal }).catch(() => {
          throw new Error(`No new code was sent to ${contact}.`);
        });
      }
    },
    clear() {
      messages = [];
    },
  };
}

export type Inbox = ReturnType<typeof createInbox>;

/** An SMTP server on a free loopback port that puts all mail in the inbox. */
export async function startMailServer(inbox: Inbox) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          inbox.receive({ channel: 'mail', to: address, subject, text: text.trim() });
        }
        done();
      }, done);
    },
  });
  const socket = smtp.listen(0, LOOPBACK);
  await once(socket, 'listening');
  return {
    url: `smtp://${LOOPBACK}:${(socket.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
