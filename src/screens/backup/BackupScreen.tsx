import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportCard } from '../../components/backup/ExportCard';
import { RestoreCard } from '../../components/backup/RestoreCard';
import { RestoredBanner } from '../../components/backup/RestoredBanner';
import { Banner, JobProgress, Loaded, Screen } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useBackup } from '../../hooks/backup/useBackup';

export function BackupScreen(): ReactElement {
  const { backup } = useStrings();
  const { running, failure, contents, restored, exportAll, restore } = useBackup();

  return (
    <Screen>
      <Stack.Screen options={{ title: backup.title }} />
      {running ? (
        <JobProgress {...running} />
      ) : (
        <>
          {failure && <Banner tone="error" {...failure} />}
          {restored && <RestoredBanner restored={restored} />}
          <Loaded query={contents}>
            {(data) => <ExportCard contents={data} onExport={exportAll} />}
          </Loaded>
          <RestoreCard onChoose={restore} />
        </>
      )}
    </Screen>
  );
}
