import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmBar } from '../../components/timing/ConfirmBar';
import { FitWarning } from '../../components/timing/FitWarning';
import { LapFigures, LapPreview } from '../../components/timing/LapPreview';
import { LineEditor } from '../../components/timing/LineEditor';
import { Card, EmptyState, Loaded, Screen } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { placeName } from '../../domain/names';
import { useLineEdit, useLineEditor } from '../../hooks/timing/useLineEditor';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnits } from '../../hooks/useUnits';
import type { LineEdit } from '../../services/timing/lineEdit';

function LineForm({ edit }: { edit: LineEdit }): ReactElement {
  const { importing } = useStrings();
  const { units } = useUnits();
  const isOnline = useIsOnline();
  const editor = useLineEditor(edit);
  const { layout, fit, otherSessionCount } = edit;

  return (
    <>
      <Screen>
        <Card>
          <LapFigures laps={editor.laps} />
        </Card>
        <FitWarning fit={fit} placeName={placeName(layout.trackName, layout.name)} units={units} />
        <LineEditor
          setting={edit}
          choice={editor.choice}
          plan={editor.plan}
          otherSessionCount={otherSessionCount}
          asksScope={!editor.plan.isLayoutsLine || otherSessionCount > 0}
          units={units}
          isGridOnly={!isOnline}
          onChange={editor.choose}
        />
        <LapPreview laps={editor.laps} />
      </Screen>
      <ConfirmBar
        label={importing.line.confirm}
        isDisabled={!editor.canSave}
        isSaving={editor.isSaving}
        saving={editor.saving}
        onConfirm={editor.submit}
      />
    </>
  );
}

export function LineEditorScreen(): ReactElement {
  const { importing, logbook } = useStrings();
  const { sessionId = '' } = useLocalSearchParams<{ sessionId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: logbook.line.title }} />
      <Loaded query={useLineEdit(sessionId)}>
        {(edit) =>
          edit === 'noTrace' ? (
            <EmptyState icon="map-outline" {...importing.line.noTrace} />
          ) : (
            <LineForm edit={edit} />
          )
        }
      </Loaded>
    </>
  );
}
