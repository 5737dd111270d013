import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useStrings } from '../../contexts/LanguageContext';
import {
  Choices,
  DateField,
  Field,
  SelectField,
  TextField,
  type FieldProps,
  type Option,
  type TextFieldProps,
} from '../ui';

// The kit's inputs, each bound to one field of an editor's form.

interface Bound<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
  name: FieldPath<Typed>;
}

export function FormText<Typed extends FieldValues, Values>({
  control,
  name,
  ...props
}: Bound<Typed, Values> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { onChange, onBlur, value, ref } = field;
  const error = fieldState.error?.message;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormNotes<Typed extends FieldValues, Values>(
  field: Bound<Typed, Values>,
): ReactElement {
  const { common } = useStrings();
  return <FormText {...field} label={common.notes} hint={common.notesHint} multiline />;
}

export function FormDate<Typed extends FieldValues, Values>({
  control,
  name,
  ...props
}: Bound<Typed, Values> & FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <DateField value={field.value} onChange={field.onChange} error={error} {...props} />;
}

type OptionsProps = FieldProps & { options: readonly Option<unknown>[] };

export function FormSelect<Typed extends FieldValues, Values>({
  control,
  name,
  ...props
}: Bound<Typed, Values> & OptionsProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <SelectField value={field.value} onChange={field.onChange} error={error} {...props} />;
}

export function FormChoices<Typed extends FieldValues, Values>({
  control,
  name,
  options,
  ...props
}: Bound<Typed, Values> & OptionsProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <Choices
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
