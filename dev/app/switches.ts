// The browser stand-ins keep their state in localStorage under these names. Browser tests import them.

/** The values of each switch. The first is its default. */
export const SWITCHES = {
  biometrics: ['fingerprint', 'face', 'none'],
  contacts: ['ask', 'granted', 'denied'],
  gallery: ['ask', 'granted', 'denied'],
  push: ['granted', 'denied'],
} as const;

export type SwitchName = keyof typeof SWITCHES;
export type Switches = { [Name in SwitchName]: (typeof SWITCHES)[Name][number] };

export const switchKey = (name: SwitchName) => `standIn.${name}`;

/** Starts the name of each item of the secure store. These are what outlives a reinstall. */
export const SECRET_PREFIX = 'standIn.secret.';

/** Holds the key that biometrics release. Removing it acts out a new enrolment. */
export const BIOMETRIC_KEY = 'standIn.biometricKey';

/** Present on `<html>` for as long as the screen guard is on. */
export const GUARD_ATTRIBUTES = {
  capture: 'data-capture-blocked',
  switcher: 'data-switcher-hidden',
  capturable: 'data-capture-allowed',
  awake: 'data-kept-awake',
} as const;

/** Posted to the app's frame, this opens the sheet where a person sets the switches. */
export const OPEN_SETTINGS_MESSAGE = 'standIn.openSettings';

export function readSwitch<Name extends SwitchName>(name: Name): Switches[Name] {
  const table: { [Each in SwitchName]: readonly [Switches[Each], ...Switches[Each][]] } = SWITCHES;
  const stored = localStorage.getItem(switchKey(name));
  return table[name].find((value) => value === stored) ?? table[name][0];
}

export function writeSwitch<Name extends SwitchName>(name: Name, value: Switches[Name]): void {
  localStorage.setItem(switchKey(name), value);
}
