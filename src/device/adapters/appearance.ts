import { Appearance as NativeAppearance } from 'react-native';
import type { Appearance } from '../Device';

export const appearance: Appearance = {
  follow: (theme) => NativeAppearance.setColorScheme(theme === 'system' ? 'auto' : theme),
};
