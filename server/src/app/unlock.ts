import { isAtLeast } from '@kinkeli/core';
import type { Handlers } from '../http/handlers';
import { startSession } from '../identity/devices';
import { isRefused } from '../support/refusal';
import { getOverview } from './overview';

export const unlock: Handlers['unlock'] = async (context, call, connection) => {
  const session = await startSession(context, call, connection);
  const { minAppVersion } = context.settings;
  // An app that must update learns so when it asks for the overview by itself.
  const outdated = minAppVersion && !isAtLeast(connection.version, minAppVersion);
  if (isRefused(session) || !call.input.withOverview || outdated) return session;
  const overview = await getOverview(context, call, connection);
  return isRefused(overview) ? session : { ...session, overview };
};
