import type { ExpoConfig } from 'expo/config';

import de from '../contract/locales/de/screens/common.json';
import en from '../contract/locales/en/screens/common.json';
import fr from '../contract/locales/fr/screens/common.json';
import it from '../contract/locales/it/screens/common.json';
import nl from '../contract/locales/nl/screens/common.json';
import { version } from '../package.json';
import brand from './assets/brand/colors.json';
import firebaseFiles from './firebase-files';

const appId = process.env.APP_ID ?? 'org.example.combatsports';
const buildNumber = process.env.BUILD_NUMBER || '1';
// Google Play's limit.
if (!/^[1-9]\d*$/.test(buildNumber) || Number(buildNumber) > 2_100_000_000) {
  throw new Error(`BUILD_NUMBER must be a whole number from 1 to 2100000000, not "${buildNumber}".`);
}
const server = process.env.EXPO_PUBLIC_SERVER_URL ? new URL(process.env.EXPO_PUBLIC_SERVER_URL) : undefined;
// Phones open a link in the app only for an https address.
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;
// Any other address, such as a mail's unsubscribe call, stays with the browser.
const linkedAreas =
  'events orders verify reset forgot-password invite door settings inbox fighter gym promoter boards operator';

const locales = Object.fromEntries(
  Object.entries({ en, nl, de, fr, it }).map(([language, { permissions }]) => [
    language,
    {
      ios: {
        NSCameraUsageDescription: permissions.camera,
        NSPhotoLibraryUsageDescription: permissions.photos,
      },
    },
  ]),
);

const camera = { cameraPermission: en.permissions.camera, microphonePermission: false };
const emblem = './assets/brand/emblem.png';

const crashReportPlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Combat Sports',
  slug: 'combat-sports',
  scheme: 'combatsports',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales,
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : undefined,
    googleServicesFile: firebaseFiles?.ios,
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // A backup would copy cached orders and tickets off the phone.
    allowBackup: false,
    // Without it, Android may hold a reminder back to save power.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: { foregroundImage: emblem, monochromeImage: emblem, backgroundColor: brand.ground },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: linkedAreas
              .split(' ')
              .map((area) => ({ scheme: 'https', host: linkHost, pathPrefix: `/${area}` })),
          },
        ]
      : undefined,
    googleServicesFile: firebaseFiles?.android,
  },
  web: { output: 'single', favicon: './assets/brand/icon.png' },
  plugins: [
    // First, because Expo applies the first plugin's changes last.
    './without-push-vendors',
    ['expo-splash-screen', { image: emblem, imageWidth: 200, backgroundColor: brand.ground }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { ...camera, recordAudioAndroid: false }],
    ['expo-image-picker', { ...camera, photosPermission: en.permissions.photos }],
    ['expo-notifications', { icon: './assets/brand/notification.png', color: brand.mark }],
    'expo-background-task',
    ...(firebaseFiles ? crashReportPlugins : []),
  ],
  experiments: { reactCompiler: true },
  extra: { crashReports: firebaseFiles !== undefined },
};

export default config;
