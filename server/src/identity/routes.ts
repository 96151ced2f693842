import { eq } from 'drizzle-orm';
import type { Routes } from '../http/handlers';
import { users } from '../store/tables/identity';
import { transact } from '../store/transact';
import { changePin, disableBiometrics, enableBiometrics } from './credentials';
import { changeDevice, listDevices, reportSignOut, revokeDevice, signOut } from './devices';
import { findProofOutcome } from './proofs';

export const identityRoutes = {
  signOut,
  reportSignOut,
  findProofOutcome,
  changePin,
  enableBiometrics,
  disableBiometrics,
  listDevices,
  revokeDevice,
  setPushToken: ({ db }, { caller, input }, { version }) =>
    changeDevice(db, caller, { pushToken: input.pushToken, appVersion: version }),
  setLanguage: (context, { caller: { userId }, input: { language } }) =>
    transact(context, { users: [userId] }, async (_, tx) => {
      await tx.update(users).set({ language }).where(eq(users.id, userId));
      return {};
    }),
} satisfies Routes;
