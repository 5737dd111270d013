import {
  AndroidImportance,
  dismissNotificationAsync,
  requestPermissionsAsync,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../recording';

const IMPORTANCE = { ongoing: AndroidImportance.LOW, prompt: AndroidImportance.HIGH };

const MANNER = {
  ongoing: { sticky: true, autoDismiss: false, sound: false, interruptionLevel: 'passive' },
  prompt: { sound: true, interruptionLevel: 'active' },
} as const;

export function createNotifications(): Notifications {
  // In front, the screen already says it all, and a banner would cover the lap time.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async ask() {
      const current = await getPermissionsAsync();
      if (current.granted || !current.canAskAgain) return current.granted;
      const answer = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return answer.granted;
    },

    async show({ id, kind, title, body, channelName }) {
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(kind, {
          name: channelName,
          importance: IMPORTANCE[kind],
        });
      }
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, ...MANNER[kind] },
        trigger: { channelId: kind },
      });
    },

    dismiss: dismissNotificationAsync,
  };
}
