import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen, FormChoices, FormDate, FormText } from '../../components/forms';
import { drivenHours } from '../../components/garage/wearWords';
import { Banner, Button, Choices, Field, Loaded, optionsOf, Pair } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { usePartEditor, type PartEditor, type PartTask } from '../../hooks/garage/usePartEditor';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { loadPartToEdit } from '../../services/garage/parts';

function WearInputs({ form: { control }, tracking }: PartEditor): ReactElement {
  const words = useStrings().garage.part;
  const number = { control, keyboardType: 'decimal-pad' } as const;
  if (tracking === 'serviceLife')
    return <FormText {...number} name="serviceLifeHours" label={words.serviceLife} />;
  return (
    <>
      <Pair>
        <FormText {...number} name="startValue" label={words.start} />
        <FormText
          {...number}
          name="currentValue"
          label={words.current}
          placeholder={words.notMeasured}
        />
      </Pair>
      <Pair>
        <FormText {...number} name="minValue" label={words.minimum} />
        <FormText
          control={control}
          name="unit"
          label={words.unit}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Pair>
      <FormDate
        control={control}
        name="measuredOn"
        label={words.measuredOn}
        hint={words.measuredOnHint}
      />
    </>
  );
}

function PartForm(task: PartTask): ReactElement {
  const strings = useStrings();
  const { part: words, replace } = strings.garage;
  const { edited, replaced } = task;
  const editor = usePartEditor(task);
  const { control } = editor.form;
  const addTitle = replaced ? replace.title : words.add;

  return (
    <EditorScreen title={edited ? words.edit : addTitle} editor={editor}>
      {replaced && <Banner tone="info" title={replace.retires} message={replace.retiresMessage} />}
      <Field label={words.type}>
        <Choices
          label={words.type}
          options={optionsOf(words.types)}
          value={editor.type}
          onChange={editor.chooseType}
        />
      </Field>
      <FormChoices
        control={control}
        name="axle"
        label={words.axle}
        options={[...optionsOf(words.axles), { value: null, label: words.wholeCar }]}
      />
      <FormText control={control} name="label" label={words.label} autoCorrect={false} />
      <FormDate control={control} name="installedOn" label={words.installedOn} />
      <FormChoices
        control={control}
        name="tracking"
        label={words.trackedBy}
        options={optionsOf(words.tracking)}
      />
      <WearInputs {...editor} />
      <FormText
        control={control}
        name="hoursAtInstall"
        label={words.hoursAtInstall}
        placeholder={words.followsDate}
        hint={words.hoursAtInstallHint(drivenHours(strings, task.carHours))}
        keyboardType="decimal-pad"
      />
      {edited && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={words.delete}
          onPress={() => editor.remove(edited)}
        />
      )}
    </EditorScreen>
  );
}

export function ConsumableEditorScreen(): ReactElement {
  const { carId, consumableId, replaces } = useLocalSearchParams<{
    carId?: string;
    consumableId?: string;
    replaces?: string;
  }>();
  const ids = { carId, partId: consumableId ?? replaces };
  const query = useLogbookQuery(['partToEdit', ids], (reader) => loadPartToEdit(reader, ids));
  return (
    <Loaded query={query}>
      {({ part, ...car }) => (
        <PartForm {...car} edited={replaces ? null : part} replaced={replaces ? part : null} />
      )}
    </Loaded>
  );
}
