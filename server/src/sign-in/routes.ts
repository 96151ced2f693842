import type { Routes } from '../http/handlers';
import { registerDevice } from './registration';
import { matchCustomer, sendSignInCode, startRecovery, verifyCode, verifyRecovery } from './steps';

export const signInRoutes = {
  sendCode: sendSignInCode,
  verifyCode,
  matchCustomer,
  startRecovery,
  verifyRecovery,
  registerDevice,
} satisfies Routes;
