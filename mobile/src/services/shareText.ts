import { Share } from 'react-native';
import type { Device } from './device';

/** Where there is no share sheet, the message is copied. */
export const shareText = (device: Device, message: string, onCopied: () => void): Promise<unknown> =>
  Share.share({ message }).catch(() => device.copyText(message).then(onCopied));
