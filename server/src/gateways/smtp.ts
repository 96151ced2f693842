import { SECOND } from '@kinkeli/core';
import { createTransport } from 'nodemailer';
import type { MailSender } from './messaging';

/** A customer waits while a code is sent, and nodemailer's own timeouts run to minutes. */
const TIMEOUT = 10 * SECOND;

/** `url` is `smtps://user:password@host`, or `smtp://…` for a server that offers STARTTLS. */
export function createSmtpMail({ url, from }: { url: string; from: string }): MailSender {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send({ to, subject, text }) {
      // As a string, `to` would be parsed as a list of addresses.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
