import { Platform } from 'react-native';
import type { NativeViews } from '../views';
import { build } from './build';
import { AndroidDatePicker, IosDatePicker } from './datePickers';
import { GoogleMap } from './GoogleMap';

export const views: NativeViews = {
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  Map: build.hasMapsKey ? GoogleMap : null,
};
