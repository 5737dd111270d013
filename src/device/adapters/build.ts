import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface PlatformSettings {
  googleClientId: string;
  /** Mounting a map without a key crashes the app. */
  hasMapsKey: boolean;
}

/** What app.config.ts writes into a build. */
export interface BuildSettings {
  applicationId: string;
  serverUrl: string;
  android: PlatformSettings;
  ios: PlatformSettings;
}

const { applicationId, serverUrl, android, ios } = Constants.expoConfig?.extra as BuildSettings;

/** This build's settings, on this platform. */
export const build = { applicationId, serverUrl, ...(Platform.OS === 'ios' ? ios : android) };
