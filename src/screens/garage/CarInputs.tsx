import type { ReactElement } from 'react';
import { FormText } from '../../components/forms';
import { Pair } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { CarEditor } from '../../hooks/garage/useCarEditor';

export function CarInputs({ form: { control } }: Pick<CarEditor, 'form'>): ReactElement {
  const { car } = useStrings().garage;
  const name = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <FormText {...name} name="make" label={car.make} />
      <FormText {...name} name="model" label={car.model} />
      <Pair>
        <FormText
          control={control}
          name="year"
          label={car.year}
          placeholder={car.optional}
          keyboardType="number-pad"
        />
        <FormText {...name} name="nickname" label={car.nickname} placeholder={car.optional} />
      </Pair>
    </>
  );
}
