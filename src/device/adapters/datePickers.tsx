import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components/ui';
import { useLanguage, useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { calendarDateOf, middayOf } from '../../domain/calendar';
import type { DatePickerProps } from '../views';

/** The pickers deal in instants. No change of the clocks moves local noon into another day. */
function noonOn(calendarDate: string): Date {
  return new Date(middayOf(calendarDate));
}

/** The dialog takes its theme from `Appearance`, and its month names from the phone. */
export function AndroidDatePicker({ value, onChange, renderField }: DatePickerProps): ReactElement {
  const { common } = useStrings();

  return renderField(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOn(value),
      negativeButton: { label: common.cancel },
      onValueChange: (_event, picked) => onChange(calendarDateOf(picked)),
    }),
  );
}

export function IosDatePicker({
  value,
  label,
  onChange,
  renderField,
}: DatePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const { common } = useStrings();
  // The calendar also reports each turn of its month and year wheels, so Save makes the choice.
  const [draft, setDraft] = useState<Date | null>(null);

  function save(picked: Date): void {
    onChange(calendarDateOf(picked));
    setDraft(null);
  }

  return (
    <>
      {renderField(() => setDraft(noonOn(value)))}
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={draft}
            locale={language}
            themeVariant={scheme}
            accentColor={colors.brandInk}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={styles.calendar}
          />
          <Button label={common.save} onPress={() => save(draft)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
