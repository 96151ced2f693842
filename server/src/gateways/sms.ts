import { SECOND } from '@kinkeli/core';
import { request } from 'undici';
import type { SmsSender } from './messaging';

/** A customer waits while a code is sent. */
const TIMEOUT = 10 * SECOND;

/** Posts `{ to, text }` to the bank's own gateway, which answers with any 2xx once it has taken the message. */
export const createHttpSms = ({ url, token }: { url: string; token: string }): SmsSender => ({
  async send({ to, text }) {
    const { statusCode, body } = await request(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify({ to, text }),
      signal: AbortSignal.timeout(TIMEOUT),
    });
    await body.dump();
    if (statusCode >= 300) throw Object.assign(new Error('The SMS was refused'), { code: `HTTP_${statusCode}` });
  },
});
