import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { EditorScreen } from '../../components/forms';
import { ModInputs } from '../../components/garage/ModInputs';
import { Button, Card, Loaded, Section } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { blankMod } from '../../hooks/garage/carSchema';
import { useCarEditor } from '../../hooks/garage/useCarEditor';
import { useToday } from '../../hooks/useToday';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { loadCarWithMods, type CarWithMods } from '../../services/garage/cars';
import { CarInputs } from './CarInputs';

function CarForm({ car }: { car: CarWithMods | null }): ReactElement {
  const { garage } = useStrings();
  const router = useRouter();
  const today = useToday();
  const editor = useCarEditor(car, (carId) =>
    car ? router.back() : router.replace(`/car/${carId}`),
  );
  const { control } = editor.form;
  const mods = useFieldArray({ control, name: 'mods' });

  return (
    <EditorScreen title={car ? garage.editCar : garage.addCar} editor={editor}>
      <CarInputs form={editor.form} />
      <Section title={garage.tabs.mods}>
        {mods.fields.map(({ id }, index) => (
          <Card key={id}>
            <ModInputs control={control} pathOf={(field) => `mods.${index}.${field}` as const} />
            <Button
              variant="danger"
              size="small"
              icon="trash-outline"
              label={garage.mod.delete}
              onPress={() => mods.remove(index)}
            />
          </Card>
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={garage.mod.add}
          onPress={() => mods.append(blankMod(today))}
        />
      </Section>
      {car && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={garage.car.remove}
          onPress={() => editor.remove(car)}
        />
      )}
    </EditorScreen>
  );
}

function StoredCarForm({ carId }: { carId: string }): ReactElement {
  const query = useLogbookQuery(['carWithMods', carId], (reader) => loadCarWithMods(reader, carId));
  return <Loaded query={query}>{(car) => <CarForm car={car} />}</Loaded>;
}

export function CarEditorScreen(): ReactElement {
  const { carId } = useLocalSearchParams<{ carId?: string }>();
  return carId ? <StoredCarForm carId={carId} /> : <CarForm car={null} />;
}
