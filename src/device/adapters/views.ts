import { Platform } from 'react-native';
import type { NativeViews } from '../views';
import { AndroidDatePicker, IosDatePicker } from './datePickers';

export const views: NativeViews = {
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  Map: null,
};
