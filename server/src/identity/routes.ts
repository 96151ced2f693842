import { eq } from 'drizzle-orm';
import type { Routes } from '../http/handlers';
import { changePin, disableBiometrics, enableBiometrics } from './credentials';
import { changeDevice, listDevices, revokeDevice, signOut, unlock } from './devices';
import { registerDevice } from './registration';
import { matchCustomer, sendSignInCode, startRecovery, verifyCode, verifyRecovery } from './sign-in';
import { users } from './tables';

export const identityRoutes = {
  sendCode: sendSignInCode,
  verifyCode,
  matchCustomer,
  startRecovery,
  verifyRecovery,
  registerDevice,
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
