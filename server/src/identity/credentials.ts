import { checkNewPin } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import type { Handlers } from '../http/handlers';
import { users } from '../store/tables/identity';
import { transact } from '../store/transact';
import { sealKey } from '../support/crypto';
import { isRefused, refuse } from '../support/refusal';
import { customerOf } from './customers';
import { changeDevice, revokeDevices } from './devices';
import { hashPin } from './pin-hashes';
import { authorised } from './proofs';
import { notSetOn, pauseSuspectSchedules } from './suspect-schedules';

export const changePin: Handlers['changePin'] = async (context, call) => {
  const { pin, pinKey, authorisation } = call.input;
  const { userId, deviceId } = call.caller;
  if (authorisation.method !== 'pin') return refuse('PIN_REQUIRED');
  const [{ birthDate }, pinHash] = await Promise.all([customerOf(context.db, userId), hashPin(context, pin)]);
  if (isRefused(pinHash)) return pinHash;

  return authorised(context, call, { type: 'changePin', pin, pinKey }, async (work, tx) => {
    const weakness = checkNewPin(pin, birthDate);
    if (weakness) return refuse(weakness);
    await tx.update(users).set({ pinHash }).where(eq(users.id, userId));
    await revokeDevices(work, tx, userId, 'SESSION_REVOKED', deviceId);
    work.notify(userId, { type: 'security', event: 'pin_changed', payloadId: deviceId });
    await pauseSuspectSchedules(work, tx, userId, notSetOn(deviceId));
    return changeDevice(tx, call.caller, { pinKey: sealKey(work.settings.secrets, deviceId, pinKey) });
  });
};

export const enableBiometrics: Handlers['enableBiometrics'] = async (context, call) => {
  const { biometricKey, authorisation } = call.input;
  if (authorisation.method !== 'pin') return refuse('PIN_REQUIRED');

  return authorised(context, call, { type: 'enableBiometrics', biometricKey }, (work, tx) =>
    changeDevice(tx, call.caller, {
      biometricKey: sealKey(work.settings.secrets, call.caller.deviceId, biometricKey),
    }),
  );
};

export const disableBiometrics: Handlers['disableBiometrics'] = (context, { caller }) =>
  transact(context, { users: [caller.userId] }, (work, tx) => {
    if (caller.biometricKey)
      work.audit({ userId: caller.userId, deviceId: caller.deviceId, action: 'disableBiometrics' });
    return changeDevice(tx, caller, { biometricKey: null });
  });
