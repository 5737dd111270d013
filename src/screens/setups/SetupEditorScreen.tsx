import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen, FormText } from '../../components/forms';
import { Banner, Button, Loaded, Section } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { joinFacts } from '../../domain/names';
import { useSheetEditor } from '../../hooks/setups/useSheetEditor';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { openSheet, type OpenedSheet } from '../../services/setups/sheets';
import { AlignmentInputs, AxleInputs, ExtraInputs, PressureInputs } from './SheetInputs';

function SheetForm({ eventId, loaded }: { eventId: string; loaded: OpenedSheet }): ReactElement {
  const { setups, common } = useStrings();
  const editor = useSheetEditor(eventId, loaded);
  const { control } = editor.form;
  const { copiedFrom, isSaved, pressureUnit } = editor.opened;

  return (
    <EditorScreen title={isSaved ? setups.edit : setups.add} editor={editor}>
      {copiedFrom && (
        <Banner
          tone="info"
          title={setups.startedFrom}
          message={joinFacts(common.date(copiedFrom.date), copiedFrom.place)}
        />
      )}
      <Section title={setups.pressures(pressureUnit)}>
        <PressureInputs control={control} />
      </Section>
      <Section title={setups.alignment}>
        <AlignmentInputs control={control} />
      </Section>
      <Section title={setups.dampers}>
        <AxleInputs control={control} setting="bump" />
        <AxleInputs control={control} setting="rebound" />
      </Section>
      <Section title={setups.other}>
        <FormText
          control={control}
          name="wing"
          label={setups.wing}
          placeholder={setups.wingExample}
        />
        <ExtraInputs control={control} />
      </Section>
      {isSaved && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={setups.delete}
          onPress={editor.remove}
        />
      )}
    </EditorScreen>
  );
}

export function SetupEditorScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useLogbookQuery(['openedSheet', eventId], (reader) => openSheet(reader, eventId));
  return (
    <Loaded query={query}>{(loaded) => <SheetForm eventId={eventId} loaded={loaded} />}</Loaded>
  );
}
