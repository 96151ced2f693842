import { SECOND } from '@kinkeli/core';
import type { PushMessage } from '@kinkeli/core/api';
import type { PushChannel } from '@kinkeli/mobile/src/services/push';

const RETRY_DELAY = 2 * SECOND;

/** Stands in for a push provider by waiting on the dev server. `issueToken` refuses a registration by giving null. */
export function createLocalPush(apiUrl: string, issueToken: () => string | null): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let registration: { token: string; waiting: AbortController } | undefined;

  async function nextMessages(token: string, signal: AbortSignal): Promise<PushMessage[]> {
    try {
      const response = await fetch(`${apiUrl}/dev/push/${token}`, { signal });
      if (response.ok) return ((await response.json()) as { messages: PushMessage[] }).messages;
    } catch {
      // Offline, or the dev server is restarting.
    }
    if (!signal.aborted) await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY));
    return [];
  }

  async function deliver(token: string, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      for (const message of await nextMessages(token, signal)) handlers.forEach((handler) => handler(message));
    }
  }

  return {
    async register() {
      if (registration) return registration.token;
      const token = issueToken();
      if (token === null) return null;
      registration = { token, waiting: new AbortController() };
      void deliver(token, registration.waiting.signal);
      return token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async unregister() {
      registration?.waiting.abort();
      registration = undefined;
    },
  };
}
