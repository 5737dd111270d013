import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { Sharing } from '../Device';

export const sharing: Sharing = {
  // expo-sharing takes only files on Android.
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
