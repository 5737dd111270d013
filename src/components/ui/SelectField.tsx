import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { Option } from './Choices';
import { Field, PickerBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { PagedRows } from './PagedRows';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

const OPTIONS_PER_PAGE = 40;

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One choice among many, picked from a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { form } = useStrings().common;
  const [isOpen, setIsOpen] = useState(false);
  const [count, setCount] = useState(OPTIONS_PER_PAGE);
  const chosen = options.find((option) => option.value === value);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(option: Option<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <Field {...field}>
      <PickerBox
        {...field}
        text={chosen?.label ?? form.choose}
        isPlaceholder={!chosen}
        icon="chevron-down"
        onPress={open}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <PagedRows
            hasMore={options.length > count}
            onShowMore={() => setCount(count + OPTIONS_PER_PAGE)}
          >
            {options.slice(0, count).map((option) => (
              <Tappable
                key={String(option.value)}
                role="radio"
                aria-checked={option === chosen}
                onPress={() => choose(option)}
              >
                <ListRow title={option.label} detail={option.detail}>
                  {option === chosen && <Icon name="checkmark" color="brandInk" />}
                </ListRow>
              </Tappable>
            ))}
          </PagedRows>
        </Sheet>
      )}
    </Field>
  );
}
