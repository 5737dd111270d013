import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EditorScreen, FormChoices, FormNotes, FormText } from '../../components/forms';
import { LapSheetPreview } from '../../components/logbook/LapSheetPreview';
import { Loaded, optionsOf } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import {
  useTypedLapsEditor,
  useTypedSession,
  type TypedLapsTarget,
} from '../../hooks/logbook/useTypedLapsEditor';
import type { TypedSession } from '../../services/logbook/typedSessions';
import { fontFamily } from '../../theme';

function TypedLapsForm({
  target,
  session,
}: {
  target: TypedLapsTarget;
  session: TypedSession;
}): ReactElement {
  const { common, typedLaps } = useStrings();
  const editor = useTypedLapsEditor(target, session);
  const { control } = editor.form;

  return (
    <EditorScreen
      title={target.sessionId ? typedLaps.editTitle : typedLaps.addTitle}
      editor={editor}
    >
      <FormText
        control={control}
        name="lapTimesMs"
        label={typedLaps.times}
        hint={typedLaps.timesHint}
        placeholder="1:58.432"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        multiline
        style={styles.times}
      />
      <LapSheetPreview lines={editor.lines} />
      <FormChoices
        control={control}
        name="conditions"
        label={common.conditionsLabel}
        options={optionsOf(common.conditions)}
      />
      <FormNotes control={control} name="notes" />
    </EditorScreen>
  );
}

export function TypedLapsScreen(): ReactElement {
  const target = useLocalSearchParams<TypedLapsTarget>();
  return (
    <Loaded query={useTypedSession(target)}>
      {(session) => <TypedLapsForm target={target} session={session} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  times: { fontFamily: fontFamily.figures, height: 168 },
});
