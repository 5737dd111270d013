import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { EditorScreen, FormDate, FormNotes, FormSelect, FormText } from '../../components/forms';
import { carOptions, placeOptions } from '../../components/logbook/options';
import { Button, Column, Loaded, type Option } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import {
  useEventEditor,
  useEventEditorData,
  type EventEditorData,
  type EventEditorTarget,
} from '../../hooks/logbook/useEventEditor';
import { AddCarSheet } from '../garage/AddCarSheet';
import { WearWarnings } from '../garage/WearWarnings';
import { AddPlaceSheet } from './AddPlaceSheet';

/** The garage's cars, and the event's own if that has since been removed. */
function carsToChoose({ event, cars }: EventEditorData): Option<string>[] {
  const options = carOptions(cars);
  if (!event?.carId || cars.some(({ id }) => id === event.carId)) return options;
  return [...options, { value: event.carId, label: event.carName ?? '' }];
}

function EventForm(data: EventEditorData): ReactElement {
  const { event, places } = data;
  const { common, garage, logbook } = useStrings();
  const words = logbook.event;
  const editor = useEventEditor(data);
  const { control, setValue } = editor.form;
  const carId = useWatch({ control, name: 'carId' });
  const [adding, setAdding] = useState<'layoutId' | 'carId' | null>(null);
  const AddSheet = adding === 'carId' ? AddCarSheet : AddPlaceSheet;

  return (
    <EditorScreen title={event ? words.editTitle : words.newTitle} editor={editor}>
      <FormDate control={control} name="date" label={words.date} />
      <Column gap="none">
        <FormSelect
          control={control}
          name="layoutId"
          label={words.place}
          options={placeOptions(places)}
        />
        <Button
          variant="quiet"
          size="small"
          icon="add"
          label={logbook.tracks.add}
          onPress={() => setAdding('layoutId')}
          style={styles.add}
        />
        <FormSelect
          control={control}
          name="carId"
          label={words.car}
          options={[...carsToChoose(data), { value: null, label: common.noCar }]}
        />
        <Button
          variant="quiet"
          size="small"
          icon="add"
          label={garage.addCar}
          onPress={() => setAdding('carId')}
          style={styles.add}
        />
        <Column gap="base">
          {carId && <WearWarnings carId={carId} />}
          <FormText
            control={control}
            name="organiser"
            label={words.organiser}
            autoCapitalize="words"
          />
        </Column>
      </Column>
      <FormNotes control={control} name="notes" />
      {event && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={words.delete}
          onPress={() => editor.remove(event.id)}
        />
      )}
      {adding && (
        <AddSheet
          onClose={() => setAdding(null)}
          onAdded={(id) => {
            setValue(adding, id, { shouldDirty: true, shouldValidate: true });
            setAdding(null);
          }}
        />
      )}
    </EditorScreen>
  );
}

export function EventEditorScreen(): ReactElement {
  const target = useLocalSearchParams<EventEditorTarget>();
  return <Loaded query={useEventEditorData(target)}>{(data) => <EventForm {...data} />}</Loaded>;
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-end' },
});
