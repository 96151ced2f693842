import { onConnectivity } from '@kinkeli/mobile/src/device/connectivity';
import { crypto } from '@kinkeli/mobile/src/device/crypto';
import { location } from '@kinkeli/mobile/src/device/location';
import { storage } from '@kinkeli/mobile/src/device/storage';
import { system } from '@kinkeli/mobile/src/device/system';
import type { Outside } from '@kinkeli/mobile/src/services/outside';
import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { createLocalPush } from '../localPush';
import { OPEN_SETTINGS_MESSAGE, readSwitch } from '../switches';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { pickContact } from './contacts';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { screen } from './screen';
import { secrets } from './secrets';
import { openSettings } from './settings';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin;

// expo-camera would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: (file: string) => `${apiUrl}/dev/${file}` } });

// The dev console frames the app from another origin, so it cannot set the switches itself.
window.addEventListener('message', ({ source, data }) => {
  if (source === window.parent && data === OPEN_SETTINGS_MESSAGE) openSettings();
});

export const outside: Outside = {
  apiUrl,
  push: createLocalPush(apiUrl, () => (readSwitch('push') === 'granted' ? crypto.uuid() : null)),
  device: {
    ...system,
    storage,
    crypto,
    camera,
    location,
    onConnectivity,

    platform: 'android',
    model: 'Browser',
    // A browser gets the newest app by loading the page again.
    storeUrl: window.location.href,
    secrets,
    biometrics,
    screen,
    documents,
    DatePicker,
    pickContact,
    openSettings,
  },
};
