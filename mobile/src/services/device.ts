import type { Position } from '@kinkeli/core/api';
import type { ComponentType } from 'react';

export interface KeyValueStore {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

export interface Cryptography {
  uuid(): string;
  randomBytes(count: number): Uint8Array;
  /** In lower-case hexadecimal. */
  sha256(text: string): Promise<string>;
  /** AES-256-GCM under a key in hexadecimal, with a fresh nonce. */
  seal(key: string, text: string): Promise<string>;
  /** Rejects when the key is another or the text was altered. */
  open(key: string, sealed: string): Promise<string>;
}

export type KeyRelease =
  | { outcome: 'released'; key: string }
  /** `invalidated`: a new face or finger was enrolled, and the key is gone. */
  | { outcome: 'cancelled' | 'failed' | 'invalidated' };

export interface Biometrics {
  /** Null when the device has no strong biometrics enrolled. */
  kind(): Promise<'fingerprint' | 'face' | null>;
  storeKey(key: string, prompt: string): Promise<'stored' | 'cancelled' | 'failed'>;
  releaseKey(prompt: string): Promise<KeyRelease>;
  removeKey(): Promise<void>;
}

export type ContactPick = { outcome: 'picked'; name: string; numbers: string[] } | { outcome: 'cancelled' | 'denied' };

/** Each setting holds until the returned function is called. Holds may overlap. */
export interface ScreenGuard {
  /** Blocks screenshots and recording. */
  blockCapture(): () => void;
  /** Keeps content out of the app switcher. On Android this blocks capture too. */
  hideFromSwitcher(): () => void;
  /** Suspends `hideFromSwitcher` where that blocks capture. It never lifts `blockCapture`. */
  allowCapture(): () => void;
  keepAwake(): () => void;
}

/** Each call writes a temporary file named `name`, extension included, and removes it again. */
export interface Documents {
  sharePng(name: string, base64: string, title: string): Promise<void>;
  savePng(name: string, base64: string): Promise<'saved' | 'denied'>;
  sharePdf(name: string, html: string, title: string): Promise<void>;
  /** Removes whatever a picker, a share or an interrupted call left behind. Call it at launch and at sign-out. */
  clear(): Promise<void>;
}

export interface ViewfinderProps {
  torch: boolean;
  /** Called again and again while a code is in view. */
  onCode: (raw: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface Picture {
  uri: string;
  width: number;
  height: number;
  mayBeTransparent: boolean;
}

export interface Camera {
  /** With `ask`, shows the system's question if it has not been answered. */
  permission(ask: boolean): Promise<'granted' | 'denied'>;
  /** Fills its parent. The camera runs for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Null if the user chooses none. */
  pickPicture(): Promise<Picture | null>;
  /** Every QR code in a file or a data URI. A file that is no picture has none. Some phones cannot read any. */
  readPicture(uri: string): Promise<string[] | 'unavailable'>;
}

/** Dates are `YYYY-MM-DD`. The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  value: string;
  minimum?: string;
  maximum?: string;
  /** A language tag such as `pt-PT`. */
  locale: string;
  labels: { title: string; confirm: string; cancel: string };
  onPick: (date: string) => void;
  onCancel: () => void;
}

export interface Locator {
  /** Shows the system's question if it has not been answered. Never rejects. */
  askPermission(): Promise<void>;
  /**
   * For a user who has chosen to allow location: asks again, or opens the system's settings where it no longer can.
   * True once the phone has a position. Never rejects.
   */
  allow(): Promise<boolean>;
  /** The last known position, rounded. Null if it is denied or takes over a second. Never asks and never rejects. */
  coarsePosition(): Promise<Position | null>;
}

/** Everything that the app asks of the phone. */
export interface Device {
  platform: 'ios' | 'android';
  model: string;
  /** The app's page in the phone's store, if the build knows it. */
  storeUrl: string | null;
  /** The user's language codes, such as `pt`, the preferred one first. */
  languages(): string[];
  /** The keychain or keystore. It may outlive a reinstall. Names are letters, digits, dots and dashes. */
  secrets: KeyValueStore;
  /** Plain storage, emptied by a reinstall. */
  storage: KeyValueStore;
  crypto: Cryptography;
  biometrics: Biometrics;
  screen: ScreenGuard;
  documents: Documents;
  camera: Camera;
  location: Locator;
  DatePicker: ComponentType<DatePickerProps>;
  /** Asks for the permission, if need be, and opens the system's picker. */
  pickContact(): Promise<ContactPick>;
  /** Reports whether the phone has a connection, at once and at each change. Returns the function that stops it. */
  onConnectivity(listener: (connected: boolean) => void): () => void;
  copyText(text: string): Promise<void>;
  vibrate(kind: 'success' | 'error'): void;
  openSettings(): void;
}
