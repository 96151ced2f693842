// A phone under the real device adapters. Import it before them. Its answers and error messages
// follow the Kotlin and Swift sources of Expo's modules.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, PixelRatio, Platform } from 'react-native';

type Permission = 'camera' | 'contacts' | 'gallery' | 'location';

const newPhone = () => ({
  /** What the user will say to each permission question. */
  answers: { camera: 'granted', contacts: 'granted', gallery: 'granted', location: 'granted' },
  asked: [] as Permission[],
  keychain: new Map(),
  keychainBroken: false,
  enrolled: 'strong',
  sensors: ['fingerprint'],
  /** What happens at the next biometric prompts. */
  finger: 'recognised',
  prompts: [],
  /** While this is pending, the user has not answered the system's prompt, picker or share sheet. */
  deciding: undefined,
  hasWindow: true,
  keptAwake: false,
  captureBlocked: false,
  blurredInSwitcher: false,
  /** Undefined cancels the picker. */
  contact: undefined,
  /** The codes in the picture that is picked. Undefined cancels the picker, and an error is an unreadable file. */
  picture: undefined,
  pictureIsTransparent: false,
  hasPlayServices: true,
  /** The last known position, and what a fresh fix would give. */
  coords: null,
  fix: null,
  /** Whether the system still shows its question about location. */
  canAskAgain: true,
  connected: true,
  shared: [],
  gallery: [],
});

const mockPhone = newPhone();
export { mockPhone as phone };

export const isIos = Platform.OS === 'ios';

export function enrolAnotherFinger() {
  for (const [name, { guarded }] of mockPhone.keychain) if (guarded) mockPhone.keychain.delete(name);
}

const networkState = () => ({ type: 'cellular', isConnected: mockPhone.connected, details: null });

export function setConnected(connected) {
  mockPhone.connected = connected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState());
}

export const cachedFiles = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? cachedFiles(entry) : entry.name));

beforeEach(async () => {
  Object.assign(mockPhone, newPhone());
  Paths.cache.list().forEach((entry) => entry.delete());
  await AsyncStorage.clear();
});

const PROMPT_ERRORS = Platform.select({
  ios: {
    cancelled: 'Calling the function has failed\n→ Caused by: User canceled the operation.',
    unknown: 'Calling the function has failed\n→ Caused by: Authentication failed.',
    interrupted: 'Calling the function has failed\n→ Caused by: User canceled the operation.',
  },
  android: {
    cancelled: 'Could not Authenticate the user: User canceled the authentication. Annuler',
    unknown: 'Could not Authenticate the user: Lockout. Trop de tentatives.',
    interrupted: 'Could not Authenticate the user: Unknown error (code: 5). Opération annulée.',
  },
});

async function mockPrompt({ authenticationPrompt }) {
  mockPhone.prompts.push(authenticationPrompt);
  await mockPhone.deciding;
  if (mockPhone.finger !== 'recognised') throw new Error(PROMPT_ERRORS[mockPhone.finger]);
}

function mockItemName(name, options) {
  if (mockPhone.keychainBroken) throw new Error('No keychain is available.');
  return `${options.keychainService ?? 'app'}:${name}`;
}

async function mockStoreItem(value, name, options) {
  if (options.requireAuthentication && !isIos) await mockPrompt(options);
  mockPhone.keychain.set(mockItemName(name, options), { value, guarded: options.requireAuthentication });
}

function mockPermission(name: Permission) {
  const status = mockPhone.asked.includes(name) ? mockPhone.answers[name] : 'undetermined';
  return { status, granted: status === 'granted' };
}

async function mockAsk(name: Permission) {
  await mockPhone.deciding;
  mockPhone.asked.push(name);
  return mockPermission(name);
}

function mockCacheFile(folder, name, content) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return { uri: file.uri };
}

function mockOpen(uri) {
  const file = new File(uri);
  return { name: file.name, content: file.textSync() };
}

/** iOS takes the size in points, and Android in pixels. */
function mockPng({ width, height }) {
  const scale = isIos ? PixelRatio.get() : 1;
  return btoa(`${width * scale}x${height * scale} pixels`);
}

NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async () => networkState());

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Expo's own mocks give zeros and empty digests. Its web modules do real cryptography on Node.
jest.mock('expo-crypto/build/ExpoCrypto', () => jest.requireActual('expo-crypto/build/ExpoCrypto.web'));
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'));

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  async getValueWithKeyAsync(name, options) {
    const item = mockPhone.keychain.get(mockItemName(name, options));
    if (item?.guarded) await mockPrompt(options);
    return item?.value ?? null;
  },
  setValueWithKeyAsync: async (value, name, options) => mockStoreItem(value, name, options),
  deleteValueWithKeyAsync: async (name, options) => mockPhone.keychain.delete(mockItemName(name, options)),
}));

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  getEnrolledLevelAsync: async () => ['nothing', 'passcode', 'weak', 'strong'].indexOf(mockPhone.enrolled),
  supportedAuthenticationTypesAsync: async () => mockPhone.sensors.map((sensor) => (sensor === 'fingerprint' ? 1 : 2)),
}));

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  async preventScreenCapture() {
    if (!mockPhone.hasWindow) throw new Error('The app has no window yet.');
    mockPhone.captureBlocked = true;
  },
  allowScreenCapture: async () => (mockPhone.captureBlocked = false),
  ...(process.env.EXPO_OS === 'ios' && {
    enableAppSwitcherProtection: async () => (mockPhone.blurredInSwitcher = true),
    disableAppSwitcherProtection: async () => (mockPhone.blurredInSwitcher = false),
  }),
}));

jest.mock('expo-contacts/legacy', () => ({
  requestPermissionsAsync: async () => mockAsk('contacts'),
  async presentContactPickerAsync() {
    await mockPhone.deciding;
    if (process.env.EXPO_OS === 'android' && !mockPermission('contacts').granted) throw new Error('Permission Denial');
    if (process.env.EXPO_OS === 'ios' && mockPhone.contact) mockCacheFile('Contacts', 'thumbnail.png', 'a face');
    return mockPhone.contact;
  },
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: async () => mockPermission('camera'),
    requestCameraPermissionsAsync: async () => mockAsk('camera'),
  },
  async scanFromURLAsync(uri) {
    if (process.env.EXPO_OS === 'android' && !mockPhone.hasPlayServices)
      throw new Error('MLKit is not available on this device. Barcode scanning requires Google Play Services.');
    if (mockPhone.pictureIsTransparent && uri.startsWith('file:')) return [];
    if (mockPhone.picture instanceof Error) throw mockPhone.picture;
    return mockPhone.picture;
  },
}));

jest.mock('expo-image-picker', () => ({
  async launchImageLibraryAsync() {
    await mockPhone.deciding;
    if (!mockPhone.picture) return { canceled: true, assets: null };
    const mimeType = mockPhone.pictureIsTransparent ? 'image/png' : 'image/jpeg';
    return {
      canceled: false,
      assets: [{ ...mockCacheFile('ImagePicker', 'copy', 'a picture'), mimeType, width: 800, height: 600 }],
    };
  },
}));

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  default: { toDataURL: (_, size, done) => done(mockPng(size)) },
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockPhone.keptAwake = true),
  deactivateKeepAwake: async () => (mockPhone.keptAwake = false),
}));

jest.mock('expo-location', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getForegroundPermissionsAsync: async () => ({ ...mockPermission('location'), canAskAgain: mockPhone.canAskAgain }),
  requestForegroundPermissionsAsync: async () => mockAsk('location'),
  async getLastKnownPositionAsync() {
    if (!mockPermission('location').granted) throw new Error('Not authorized to use location services');
    const coords = await mockPhone.coords;
    return coords && { coords };
  },
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(async () => {
    if (!mockPermission('location').granted) throw new Error('Not authorized to use location services');
    const coords = (await mockPhone.fix) ?? mockPhone.coords;
    if (!coords) throw new Error('Current location is unavailable. Make sure that location services are enabled');
    mockPhone.coords = coords;
    return { coords };
  }),
}));

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: async () => mockAsk('gallery'),
  Asset: { create: jest.fn(async (uri) => mockPhone.gallery.push(mockOpen(uri))) },
}));

jest.mock('expo-print', () => ({ printToFileAsync: async ({ html }) => mockCacheFile('Print', 'print.pdf', html) }));

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async (uri, options) => {
    await mockPhone.deciding;
    mockPhone.shared.push({ ...mockOpen(uri), ...options });
  }),
}));
