import type { ReactElement } from 'react';
import { EditorScreen, FormChoices, FormNotes, FormSelect } from '../../components/forms';
import { eventOptions } from '../../components/logbook/options';
import { Loaded, optionsOf } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { Session } from '../../domain/rows';
import { useSessionDetail } from '../../hooks/session/useSessionDetail';
import { useSessionEditor } from '../../hooks/session/useSessionEditor';

function SessionEditor({ edited }: { edited: Session }): ReactElement {
  const strings = useStrings();
  const { common, session } = strings;
  const editor = useSessionEditor(edited);
  const { control } = editor.form;
  const conditions = [
    ...optionsOf(common.conditions),
    { value: null, label: session.conditionsUnset },
  ];

  return (
    <EditorScreen title={session.editTitle} editor={editor}>
      <FormChoices
        control={control}
        name="conditions"
        label={common.conditionsLabel}
        options={conditions}
      />
      <FormNotes control={control} name="notes" />
      {editor.events.length > 1 && (
        <FormSelect
          control={control}
          name="eventId"
          label={session.event}
          options={eventOptions(editor.events, strings)}
        />
      )}
    </EditorScreen>
  );
}

export function SessionEditorScreen(): ReactElement {
  return (
    <Loaded query={useSessionDetail()}>
      {({ session }) => <SessionEditor edited={session} />}
    </Loaded>
  );
}
