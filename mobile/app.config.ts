import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { identifier } from './listing.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import pt from './locales/pt.json';
import { version } from './package.json';

const BLUE = '#1E5FA8';
const locales = { fr, en, pt };

/** Expo's template and modules declare these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
];

/** Android 7 and 8 allow clear text unless the manifest forbids it. Debug builds override this, to reach Metro. */
const withoutClearText: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:usesCleartextTraffic'] = 'false';
    return manifest;
  });

const config: ExpoConfig = {
  name: 'Kinkeli',
  slug: 'kinkeli',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BLUE,
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: identifier,
    infoPlist: {
      ...fr.ios,
      CFBundleDevelopmentRegion: 'fr',
      NSLocationDefaultAccuracyReduced: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
  },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BLUE },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle stops at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: BLUE }],
    ['expo-localization', { supportedLocales: { ios: Object.keys(locales) }, supportsRTL: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-media-library', { granularPermissions: [] }],
    // The motion text stays: this module links CoreMotion, and the App Store refuses an upload without it.
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    'expo-contacts',
    'expo-local-authentication',
    'expo-secure-store',
  ],
};

export default withoutClearText(config);
