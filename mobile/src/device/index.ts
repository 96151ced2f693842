import { modelName } from 'expo-device';
import { Linking, Platform } from 'react-native';
import listing from '../../listing.json';
import type { Device } from '../services/device';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { onConnectivity } from './connectivity';
import { pickContact } from './contacts';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { location } from './location';
import { screen } from './screen';
import { secrets } from './secrets';
import { storage } from './storage';
import { system } from './system';

const isIos = Platform.OS === 'ios';

const APP_STORE_URL = listing.appleId ? `https://apps.apple.com/app/id${listing.appleId}` : null;
const PLAY_STORE_URL = `https://play.google.com/store/apps/details?id=${listing.identifier}`;

/** The phone itself. Several of these modules throw when a browser loads them. */
export const device: Device = {
  ...system,
  platform: isIos ? 'ios' : 'android',
  model: modelName || (isIos ? 'iPhone' : 'Android'),
  storeUrl: isIos ? APP_STORE_URL : PLAY_STORE_URL,
  secrets,
  storage,
  crypto,
  biometrics,
  screen,
  documents,
  camera,
  location,
  DatePicker,
  pickContact,
  onConnectivity,
  openSettings: () => void Linking.openSettings(),
};
