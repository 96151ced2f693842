import type { ErrorCode } from './errors';

/** What a reader of typed or scanned input returns. `suggestion` is a spelling to offer, never to assume. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; error: ErrorCode; suggestion?: string };

export const valid = <T>(value: T): Parsed<T> => ({ ok: true, value });

export const invalid = (error: ErrorCode): Parsed<never> => ({ ok: false, error });
