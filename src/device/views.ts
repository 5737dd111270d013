import type { ComponentType, ReactElement } from 'react';
import type { NativeMapProps } from './map';

export interface DatePickerProps {
  /** `YYYY-MM-DD` */
  value: string;
  label: string;
  onChange(value: string): void;
  /** Draws the closed field, given the function that opens the picker. */
  renderField(open: () => void): ReactElement;
}

/** The two native views. An entry point hands them to the app beside the services. */
export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  /** Null in a build without a Google Maps key, where mounting a map would crash. */
  Map: ComponentType<NativeMapProps> | null;
}
