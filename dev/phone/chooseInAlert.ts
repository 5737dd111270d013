import { Alert } from 'react-native';
import type { Chooser } from '../testLogin';

/** Android's alert has room for two labels beside Cancel. */
export const chooseInAlert: Chooser = (title, message, labels) =>
  new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
      ...labels.map((label) => ({ text: label, onPress: () => resolve(label) })),
    ]);
  });
