import {
  isAtLeast,
  isVersion,
  nearestKnown,
  OPEN_TO_ANY_VERSION,
  VERSION,
  VERSION_HEADER,
  type EndpointName,
} from '@kinkeli/core';
import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { Context } from '../context';
import { usedKeys } from '../store/tables/ledger';

export function statedVersion(request: Request): string | undefined {
  const stated = request.get(VERSION_HEADER) ?? '';
  return isVersion(stated) ? stated : undefined;
}

/** A call whose key was used before is answered as it was then, since a refusal would say that nothing happened. */
export async function mustUpdate(
  { db, settings: { minAppVersion } }: Context,
  name: EndpointName,
  request: Request,
  { caller, key }: { caller?: { userId: string }; key?: string },
): Promise<boolean> {
  if (!minAppVersion || OPEN_TO_ANY_VERSION.includes(name)) return false;
  const version = statedVersion(request);
  if (version && isAtLeast(version, minAppVersion)) return false;
  if (!caller || !key) return true;
  return (await db.$count(usedKeys, and(eq(usedKeys.key, key), eq(usedKeys.userId, caller.userId)))) === 0;
}

/** A reply with each transfer kind, event and error code as one that the version has words for. */
export function fitTo(version: string, reply: unknown): unknown {
  if (isAtLeast(version, VERSION)) return reply;
  return JSON.parse(JSON.stringify(reply), function (this: object, field, value: unknown) {
    const replaceable = field === 'errorCode' || field === 'event' || (field === 'kind' && 'direction' in this);
    return replaceable && typeof value === 'string' ? nearestKnown(version, field, value) : value;
  });
}
