import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Biometrics } from '../../services/device';
import type { BiometricsSetting } from '../../services/vault';
import type { Problem } from '../../shared/problem';

export type Sensor = Awaited<ReturnType<Biometrics['kind']>>;

interface Session {
  /** `recovering`: still signed in and locked, but going through Forgot PIN. */
  status: 'starting' | 'signedOut' | 'recovering' | 'locked' | 'unlocked';
  /** The app has been unlocked since it started, so there is a place to return to. */
  opened: boolean;
  /** Grows each time a session ends, to start the sign-in screens afresh. */
  endings: number;
  /** Why the user is at sign-in or at Unlock. */
  problem: Problem | null;
  biometrics: BiometricsSetting;
  sensor: Sensor;
  offeringBiometrics: boolean;
}

declare module '../store/state' {
  interface State {
    session: Session;
  }
}

const initialState: Session = {
  status: 'starting',
  opened: false,
  endings: 0,
  problem: null,
  biometrics: 'off',
  sensor: null,
  offeringBiometrics: false,
};

export const wiped = createAction('session/wiped');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    ended: ({ endings, sensor }, { payload: problem }: PayloadAction<Problem | null>): Session => ({
      ...initialState,
      status: 'signedOut',
      endings: endings + 1,
      problem,
      sensor,
    }),
    locked(session, { payload: problem }: PayloadAction<Problem | null>) {
      session.status = 'locked';
      session.problem = problem;
      session.offeringBiometrics = false;
    },
    unlocked(session, { payload }: PayloadAction<{ offerBiometrics: boolean }>) {
      session.status = 'unlocked';
      session.opened = true;
      session.problem = null;
      session.offeringBiometrics = payload.offerBiometrics;
    },
    recoveryStarted(session) {
      session.status = 'recovering';
    },
    recoveryCancelled(session) {
      session.status = 'locked';
    },
    sensorFound(session, { payload }: PayloadAction<Sensor>) {
      session.sensor = payload;
    },
    biometricsChanged(session, { payload }: PayloadAction<BiometricsSetting>) {
      session.biometrics = payload;
      session.offeringBiometrics = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(wiped, (session) => {
      session.opened = false;
    }),
  selectors: {
    /** The sensor that can stand for the PIN right now, if any. */
    selectActiveSensor: ({ biometrics, sensor }) => (biometrics === 'on' ? sensor : null),
  },
});

export const { ended, locked, unlocked, recoveryStarted, recoveryCancelled, sensorFound, biometricsChanged } =
  sessionSlice.actions;
export const { selectActiveSensor } = sessionSlice.selectors;
