import type { Device } from './device';
import type { PushChannel } from './push';

/** What an entry point hands to `createApp`. */
export interface Outside {
  apiUrl: string;
  device: Device;
  push?: PushChannel;
}
