import { speak } from 'expo-speech';
import type { Speech } from '../Device';

export const speech: Speech = {
  say(text, languageCode) {
    // With an audio session of its own, iOS turns other sound down instead of stopping it.
    speak(text, { language: languageCode, useApplicationAudioSession: false });
  },
};
