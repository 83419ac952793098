// JavaScript, because Expo compiles app.config.ts but not the files that it imports.
const { version } = require('../package.json');
const { ios: permissionTexts } = require('./locales/en.json');

const APP_ID = 'app.fondmap';
const PRIMARY_COLOR = '#0E7490';
const BRAND_COLOR = '#58BEDB';
const DARK_BRAND_COLOR = '#134B5E';

/** Universal links and App Links, which open the server's share pages in the app. */
function createLinkConfig(apiUrl) {
  const { protocol, hostname } = new URL(apiUrl);
  if (protocol !== 'https:') return {};
  return {
    ios: { associatedDomains: [`applinks:${hostname}`] },
    android: {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [
            { scheme: 'https', host: hostname, pathPrefix: '/m/' },
            { scheme: 'https', host: hostname, pathPattern: '/maps/.*/page' },
          ],
        },
      ],
    },
  };
}

function createAppConfig({
  apiUrl,
  contactEmail,
  iosMapsApiKey,
  androidMapsApiKey,
  rootDirectory = '.',
}) {
  const linkConfig = createLinkConfig(apiUrl);
  const assetDirectory = `${rootDirectory}/assets`;
  return {
    name: 'Fondmap',
    slug: 'fondmap',
    scheme: 'fondmap',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    primaryColor: PRIMARY_COLOR,
    locales: {
      en: `${rootDirectory}/config/locales/en.json`,
      he: `${rootDirectory}/config/locales/he.json`,
    },
    extra: { apiUrl, contactEmail },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: apiUrl.startsWith('http:'),
        },
      },
      ...linkConfig.ios,
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      ...linkConfig.android,
    },
    plugins: [
      `${rootDirectory}/config/withAsyncStorageSize`,
      'expo-font',
      'expo-image',
      'expo-video',
      ['expo-secure-store', { faceIDPermission: false }],
      // No `supportsRTL`: on iOS it overwrites the direction that src/services/layoutDirection.ts sets.
      ['expo-localization', { supportedLocales: ['en', 'he'] }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash.png`,
          imageWidth: 180,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BRAND_COLOR },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never requested, but expo-location links CoreMotion, so the App Store requires the text.
          motionUsagePermission: permissionTexts.NSMotionUsageDescription,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        },
      ],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
          },
          android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        },
      ],
      [
        'react-native-maps',
        { iosGoogleMapsApiKey: iosMapsApiKey, androidGoogleMapsApiKey: androidMapsApiKey },
      ],
    ],
  };
}

module.exports = { createAppConfig };
