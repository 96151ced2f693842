import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Caller, Handlers } from '../http/handlers';
import { devices, type DeviceRow, type Revocation } from '../store/tables/identity';
import { usedKeys } from '../store/tables/ledger';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { refuse } from '../support/refusal';
import { authorised } from './proofs';
import { newSession } from './sessions';
import { pauseSuspectSchedules, setOn } from './suspect-schedules';

const ERASED_AT_ONCE = 100;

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

/** With its keys gone, no proof of a revoked device can be checked, so its nonces need not be remembered either. */
export async function eraseRevokedKeys(db: Database): Promise<void> {
  const revoked = db
    .select({ id: devices.id })
    .from(devices)
    .where(and(isNotNull(devices.revoked), isNotNull(devices.pinKey)))
    .limit(ERASED_AT_ONCE)
    .for('no key update', { skipLocked: true });
  const erased = db.$with('erased').as(
    db
      .update(devices)
      .set({ pinKey: null, biometricKey: null, pushToken: null })
      .where(sql`${devices.id} = any(array(${revoked}))`)
      .returning({ id: devices.id }),
  );
  await db
    .with(erased)
    .delete(usedKeys)
    .where(sql`${usedKeys.deviceId} = any(array(select id from ${erased}))`);
}

export const startSession: Handlers['unlock'] = (context, call) =>
  authorised(context, call, { type: 'unlock' }, async (work, tx) => {
    const { sessionToken, sessionHash } = newSession(call.caller.bearer);
    await changeDevice(tx, call.caller, { sessionHash, lastSeenAt: work.now });
    return { sessionToken };
  });

const endDevice = (context: Context, userId: string, deviceId: string) =>
  transact(context, { users: [userId], devices: [deviceId] }, (work) => {
    work.revoke(userId, deviceId, 'SESSION_REVOKED');
    return {};
  });

export const signOut: Handlers['signOut'] = (context, { caller }) => endDevice(context, caller.userId, caller.deviceId);

export const reportSignOut: Handlers['reportSignOut'] = async (context, { input }) => {
  const [device] = await context.db.select().from(devices).where(eq(devices.tokenHash, input.tokenHash));
  return device && !device.revoked ? endDevice(context, device.userId, device.id) : {};
};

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
    await pauseSuspectSchedules(work, tx, userId, setOn(device.id));
    return {};
  });
