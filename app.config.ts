// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { LOCATION_REASONS, UNUSED_ANDROID_PERMISSIONS } from './config/permissions';
import { readSettings } from './config/settings';
import { version } from './package.json';
import type { BuildSettings } from './src/device/adapters/build';
import { palettes } from './src/theme/colors';

const APPLICATION_ID = 'com.stintbook.app';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

const { light, dark } = palettes;
const settings = readSettings(process.env);

const extra: BuildSettings = {
  applicationId: APPLICATION_ID,
  serverUrl: settings.SERVER_URL.replace(/\/+$/, ''),
  android: {
    googleClientId: settings.GOOGLE_ANDROID_CLIENT_ID,
    hasMapsKey: settings.GOOGLE_MAPS_ANDROID_KEY !== '',
  },
  ios: {
    googleClientId: settings.GOOGLE_IOS_CLIENT_ID,
    hasMapsKey: settings.GOOGLE_MAPS_IOS_KEY !== '',
  },
};

const config: ExpoConfig = {
  name: 'Stintbook',
  slug: 'stintbook',
  version,
  platforms: ['android', 'ios'],
  // Google's sign-in page hands back through the application id.
  scheme: ['stintbook', APPLICATION_ID],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: light.brand,
  experiments: { typedRoutes: true },
  extra,
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: light.brand,
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  locales: {
    en: { ios: LOCATION_REASONS.en },
    ja: { ios: LOCATION_REASONS.ja },
  },
  plugins: [
    './config/plugins/withAndroidAccent',
    './config/plugins/withoutBackgroundFetch',
    './config/plugins/withoutICloudBackup',
    'expo-router',
    ['expo-font', { fonts: ['./assets/fonts'] }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          LOCATION_REASONS.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: light.brand, enableRemoteNotifications: false },
    ],
    // Its rules keep our files out of a phone-to-phone transfer too, which ignores allowBackup.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: light.canvas,
        dark: { image: './assets/images/splash.png', backgroundColor: dark.canvas },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};

export default config;
