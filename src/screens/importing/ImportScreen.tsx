import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportFailure } from '../../components/importing/ImportFailure';
import { ImportSources } from '../../components/importing/ImportSources';
import { Button, EmptyState, JobProgress, Screen } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useImportDraft } from '../../hooks/importing/useImportDraft';
import { ImportPreview } from './ImportPreview';

function ImportSteps({ eventId }: { eventId?: string }): ReactElement {
  const router = useRouter();
  const { importing } = useStrings();
  const { draft, failure, isPicking, progress, pick, cancel } = useImportDraft(eventId);

  if (draft) return <ImportPreview draft={draft} onPickAgain={pick} />;
  if (progress !== null) {
    return (
      <Screen>
        <JobProgress label={importing.reading} fraction={progress} onCancel={cancel} />
      </Screen>
    );
  }
  return (
    <Screen>
      {failure ? (
        <ImportFailure error={failure.error} />
      ) : (
        <EmptyState icon="analytics-outline" {...importing.welcome} />
      )}
      <Button
        size="large"
        icon="folder-open-outline"
        label={failure ? importing.chooseAnother : importing.choose}
        isBusy={isPicking}
        onPress={pick}
      />
      <ImportSources />
      <Button
        variant="quiet"
        label={importing.fromSpreadsheet}
        onPress={() => router.push('/import-history')}
      />
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  const { importing } = useStrings();
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: importing.title }} />
      <ImportSteps eventId={eventId} />
    </>
  );
}
