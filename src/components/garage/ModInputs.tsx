import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useStrings } from '../../contexts/LanguageContext';
import { FormDate, FormNotes, FormText } from '../forms';

interface ModInputsProps<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
  /** Where in the form this mod's field is. */
  pathOf(field: 'name' | 'installedOn' | 'notes'): FieldPath<Typed>;
}

export function ModInputs<Typed extends FieldValues, Values>({
  control,
  pathOf,
}: ModInputsProps<Typed, Values>): ReactElement {
  const { garage } = useStrings();
  return (
    <>
      <FormText
        control={control}
        name={pathOf('name')}
        label={garage.mod.name}
        placeholder={garage.mod.nameExample}
      />
      <FormDate control={control} name={pathOf('installedOn')} label={garage.mod.installedOn} />
      <FormNotes control={control} name={pathOf('notes')} />
    </>
  );
}
