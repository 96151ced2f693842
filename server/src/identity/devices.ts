import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { Caller, Handlers } from '../http/handlers';
import { devices, type DeviceRow, type Revocation } from '../store/tables/identity';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { refuse } from '../support/refusal';
import { authorised } from './proofs';
import { newSession } from './sessions';

const signedIn = (db: Database, userId: string) =>
  db
    .select()
    .from(devices)
    .where(and(eq(devices.userId, userId), isNull(devices.revoked)))
    .orderBy(desc(devices.lastSeenAt));

export async function changeDevice(
  db: Database,
  { deviceId }: Caller,
  values: Partial<DeviceRow>,
): Promise<Record<string, never>> {
  await db.update(devices).set(values).where(eq(devices.id, deviceId));
  return {};
}

export async function revokeDevices(
  work: UnitOfWork,
  tx: Database,
  userId: string,
  why: Revocation,
  except?: string,
): Promise<void> {
  for (const { id } of await signedIn(tx, userId)) if (id !== except) work.revoke(userId, id, why);
}

export const unlock: Handlers['unlock'] = (context, call) =>
  authorised(context, call, { type: 'unlock' }, async (work, tx) => {
    const { sessionToken, sessionHash } = newSession(call.caller.bearer);
    await changeDevice(tx, call.caller, { sessionHash, lastSeenAt: work.now });
    return { sessionToken };
  });

export const signOut: Handlers['signOut'] = (context, { caller: { userId, deviceId } }) =>
  transact(context, { users: [userId], devices: [deviceId] }, (work) => {
    work.revoke(userId, deviceId, 'SESSION_REVOKED');
    return {};
  });

export const listDevices: Handlers['listDevices'] = async ({ db }, { caller }) => ({
  items: (await signedIn(db, caller.userId)).map(({ id, userId, platform, model, lastSeenAt, revoked }) => ({
    id,
    userId,
    platform,
    model,
    lastSeenAt: lastSeenAt.toISOString(),
    revoked: revoked !== null,
    current: id === caller.deviceId,
  })),
});

export const revokeDevice: Handlers['revokeDevice'] = (context, call) =>
  authorised(context, call, { type: 'revokeDevice', id: call.id }, async (work, tx) => {
    const { userId } = call.caller;
    const device = (await signedIn(tx, userId)).find(({ id }) => id === call.id);
    if (!device) return refuse('NOT_FOUND');
    work.revoke(userId, device.id, 'SESSION_REVOKED');
    work.notify(userId, { type: 'security', event: 'device_revoked', payloadId: device.id, name: device.model });
    return {};
  });
