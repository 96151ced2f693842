import { eq } from 'drizzle-orm';
import type { Routes } from '../http/handlers';
import { users } from '../store/tables/identity';
import { changePin, disableBiometrics, enableBiometrics } from './credentials';
import { changeDevice, listDevices, revokeDevice, signOut, unlock } from './devices';

export const identityRoutes = {
  unlock,
  signOut,
  changePin,
  enableBiometrics,
  disableBiometrics,
  listDevices,
  revokeDevice,
  setPushToken: ({ db }, { caller, input }) => changeDevice(db, caller, { pushToken: input.pushToken }),
  async setLanguage({ db }, { caller, input }) {
    await db.update(users).set({ language: input.language }).where(eq(users.id, caller.userId));
    return {};
  },
} satisfies Routes;
