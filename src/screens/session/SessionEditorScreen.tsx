import type { ReactElement } from 'react';
import { EditorScreen, FormChoices, FormNotes } from '../../components/forms';
import { Loaded, optionsOf } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { Session } from '../../domain/rows';
import { useSessionDetail } from '../../hooks/session/useSessionDetail';
import { useSessionEditor } from '../../hooks/session/useSessionEditor';

function SessionEditor({ edited }: { edited: Session }): ReactElement {
  const { common, session } = useStrings();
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
