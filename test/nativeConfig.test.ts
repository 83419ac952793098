import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import hebrewTexts from '../config/locales/he.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const HOST = 'api.example.com';

let config, infoPlist, entitlements, manifest, application;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type=introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: `https://${HOST}`,
        CONTACT_EMAIL: 'support@example.com',
        GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
        GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      },
    },
  );
  config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  manifest = android.manifest.manifest;
  [application] = manifest.application;
});

function readServerSource(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, 'server/src', filePath), 'utf8');
}

/** The `data` attributes of the main activity's intent filters for `action`. */
function getIntentData(action) {
  return application.activity[0]['intent-filter']
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data.map((data) => ({ ...filter.$, ...data.$ })));
}

describe('Info.plist', () => {
  const getPurposeKeys = () =>
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  test('has only the needed purpose texts', () => {
    expect(getPurposeKeys()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has a Hebrew translation of each purpose text', () => {
    expect(Object.keys(hebrewTexts.ios).sort()).toEqual(getPurposeKeys());
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('has the iOS map key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
  });

  test('leaves the layout direction to the app', () => {
    expect(infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });
});

describe('AndroidManifest.xml', () => {
  test('has only the needed permissions, and so no background location', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows no cleartext traffic', () => {
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
    expect(application.$).not.toHaveProperty('android:networkSecurityConfig');
  });

  test('has the Android map key', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  test('supports right-to-left layout', () => {
    expect(application.$['android:supportsRtl']).toBe('true');
  });

  test('receives shared text', () => {
    expect(getIntentData('SEND')).toMatchObject([{ 'android:mimeType': 'text/plain' }]);
  });
});

describe("the server's association files", () => {
  test('name the app of both platforms', () => {
    const [, appId] = /APP_ID: &str = "(.+)"/.exec(readServerSource('pages/config.rs'));
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([appId, appId]);
  });

  test('are on the associated domain', () => {
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([`applinks:${HOST}`]);
  });

  test('list the paths of the verified intent filters', () => {
    const components = readServerSource('routes/app_links.rs').matchAll(/\{ "\/": "(.+?)" \}/g);
    const expectedUrls = [...components].map(([, pattern]) => `https://${HOST}${pattern}`);

    const verifiedUrls = getIntentData('VIEW')
      .filter((data) => data['android:autoVerify'] === 'true')
      .map((data) => {
        const pattern = data['android:pathPattern'] ?? `${data['android:pathPrefix']}.*`;
        return `${data['android:scheme']}://${data['android:host']}${pattern.replace('.*', '*')}`;
      });

    expect(verifiedUrls).toEqual(expectedUrls);
    expect(verifiedUrls).not.toEqual([]);
  });
});
