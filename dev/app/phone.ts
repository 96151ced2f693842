import { device } from '@kinkeli/mobile/src/device';
import type { Outside } from '@kinkeli/mobile/src/services/outside';
import { createLocalPush } from './localPush';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');

export const outside: Outside = { apiUrl, device, push: createLocalPush(apiUrl, device.crypto.uuid) };
