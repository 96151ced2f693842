import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { APP_ROOT, expoIn, runExpo } from './expo';

const resolvedConfig = (root) => JSON.parse(expoIn(root)('cli', 'config', '--type', 'introspect', '--json'));
const config = resolvedConfig(APP_ROOT);
const { ios, android } = config._internal.modResults;

/** What Gradle will merge in from the manifests of the linked libraries. */
function libraryPermissions() {
  const linked = (command) => JSON.parse(runExpo('autolinking', command, '--platform', 'android', '--json'));
  const projects = [
    ...linked('resolve').modules.flatMap((module) => module.projects),
    ...Object.values(linked('react-native-config').dependencies).map((library) => library.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

describe('Android', () => {
  const { manifest } = android.manifest;

  test('has exactly these permissions', () => {
    const permissions = new Set(libraryPermissions());
    for (const { $: entry } of manifest['uses-permission']) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
      else permissions.add(entry['android:name']);
    }
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'READ_CONTACTS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows no backup and no clear text', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
  });
});

describe('iOS', () => {
  const permissions = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  test('has exactly these permissions', () => {
    expect(permissions.map((key) => key.replace(/^NS|UsageDescription$/g, ''))).toEqual([
      'Camera',
      'Contacts',
      'FaceID',
      'LocationWhenInUse',
      'Motion',
      'PhotoLibraryAdd',
      'PhotoLibrary',
    ]);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.entitlements).toEqual({});
  });

  test.each(permissions)('%s is in three languages, and in French for any other', (key) => {
    const texts = ['fr', 'en', 'pt'].map((language) => config.locales[language].ios[key]);
    // Expo writes them between quotes, unescaped.
    texts.forEach((text) => expect(text).toMatch(/^[^"\\]*Kinkeli[^"\\]*$/));
    expect(new Set(texts).size).toBe(3);
    expect(ios.infoPlist[key]).toBe(texts[0]);
  });

  test.each([
    ['the release', () => config],
    ['the dev app', () => resolvedConfig(join(APP_ROOT, '../dev'))],
  ])('%s has the scene that iOS 27 demands, and the motion text that the App Store does', (_, read) => {
    const { infoPlist } = read()._internal.modResults.ios;
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    expect(infoPlist.NSMotionUsageDescription).toMatch(/\w/);
  });

  test('allows no clear text', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });
});
