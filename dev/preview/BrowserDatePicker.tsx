import { useId, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from '../../src/device/views';

const UNSEEN: CSSProperties = {
  position: 'absolute',
  bottom: 0,
  opacity: 0,
  pointerEvents: 'none',
};

export function BrowserDatePicker({
  value,
  label,
  onChange,
  renderField,
}: DatePickerProps): ReactElement {
  const id = useId();
  return (
    <View>
      {renderField(() => (document.getElementById(id) as HTMLInputElement).showPicker())}
      <input
        id={id}
        type="date"
        aria-label={label}
        value={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={UNSEEN}
      />
    </View>
  );
}
