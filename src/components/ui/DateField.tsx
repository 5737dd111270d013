import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import { Field, PickerBox, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD` */
  value: string;
  onChange(value: string): void;
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { DatePicker } = useNativeViews();
  const { common } = useStrings();
  return (
    <Field {...field}>
      <DatePicker
        label={field.label}
        value={value}
        onChange={onChange}
        renderField={(open) => (
          <PickerBox {...field} text={common.date(value)} icon="calendar-outline" onPress={open} />
        )}
      />
    </Field>
  );
}
