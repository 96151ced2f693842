import { CODE_LIFETIME } from '@kinkeli/core';
import type { Input } from '@kinkeli/core/api';
import { ignore } from '../shared/problem';
import type { Device } from './device';

export interface AwaitedCode {
  sentTo: string;
  /** Set for the second code of a PIN reset. */
  identity?: Input<'matchCustomer'>;
}

const AWAITED_CODE = 'kinkeli.awaited-code';

/**
 * Remembers the sign-in code that was last asked for, since a phone short of memory ends the app while its user reads
 * the message. Signing in works without it, so nothing here rejects.
 */
export function createAwaitedCode({ secrets }: Device) {
  const forget = () => secrets.removeItem(AWAITED_CODE).catch(ignore);

  return {
    forget,
    remember: (code: AwaitedCode) =>
      secrets.setItem(AWAITED_CODE, JSON.stringify({ code, askedAt: Date.now() })).catch(ignore),
    async read(): Promise<AwaitedCode | undefined> {
      const text = await secrets.getItem(AWAITED_CODE).catch(ignore);
      if (!text) return undefined;
      const { code, askedAt } = JSON.parse(text) as { code: AwaitedCode; askedAt: number };
      if (Date.now() - askedAt < CODE_LIFETIME) return code;
      await forget();
      return undefined;
    },
  };
}
