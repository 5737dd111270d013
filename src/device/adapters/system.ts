import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import type { System } from '../Device';

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  forceQuitStopsGps: Platform.OS === 'ios',
  languageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  newId: randomUUID,
  openSettings: () => Linking.openSettings(),
  buzz() {
    // A phone without a vibrator refuses, and the action that the buzz confirms still stands.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  },
};
