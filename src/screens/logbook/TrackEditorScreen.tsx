import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { EditorScreen } from '../../components/forms';
import { PlaceNameFields } from '../../components/logbook/PlaceNameFields';
import { Button, ListRow, Loaded, RowGroup, Section } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import {
  useTrackEditor,
  useTrackEditorData,
  type TrackEditorData,
  type TrackEditorTarget,
} from '../../hooks/logbook/useTrackEditor';
import { LineField } from './LineField';

function TrackForm(data: TrackEditorData): ReactElement {
  const { place, trackName, tracedSessionId } = data;
  const router = useRouter();
  const { tracks, line } = useStrings().logbook;
  const editor = useTrackEditor(data);
  const { control } = editor.form;
  const newTitle = trackName ? tracks.addLayout : tracks.add;

  return (
    <EditorScreen title={place ? tracks.editTitle : newTitle} editor={editor}>
      <PlaceNameFields control={control} />
      <Section title={line.title}>
        {tracedSessionId ? (
          <RowGroup>
            <ListRow
              icon="flag-outline"
              title={line.onTrace}
              detail={line.onTraceDetail}
              onPress={() => router.push(`/edit/line?sessionId=${tracedSessionId}`)}
            />
          </RowGroup>
        ) : (
          <Controller
            control={control}
            name="line"
            render={({ field }) => <LineField line={field.value} onChange={field.onChange} />}
          />
        )}
      </Section>
      {place && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={editor.isOnlyLayout ? tracks.deleteTrack : tracks.deleteLayout}
          onPress={() => editor.remove(place)}
        />
      )}
    </EditorScreen>
  );
}

export function TrackEditorScreen(): ReactElement {
  const target = useLocalSearchParams<TrackEditorTarget>();
  return <Loaded query={useTrackEditorData(target)}>{(data) => <TrackForm {...data} />}</Loaded>;
}
