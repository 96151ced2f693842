import type { PushMessage } from '@kinkeli/core/api';

/** The bank's push provider. With none, or when registration is refused, the app learns everything by polling. */
export interface PushChannel {
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}
