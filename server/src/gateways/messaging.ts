import type { PushMessage } from '@kinkeli/core/api';

/** Each `send` rejects if the message was not taken. */
export interface MailSender {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  send(sms: { to: string; text: string }): Promise<void>;
}

export interface PushSender {
  send(pushToken: string, message: PushMessage): Promise<void>;
}
