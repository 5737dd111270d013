import { useEffect, type ReactElement } from 'react';
import { Banner, Button, Field, ListRow, RowGroup, Sheet, Text } from '../../components/ui';
import { useLanguage, useStrings } from '../../contexts/LanguageContext';
import { useSyncNow, useSyncState } from '../../hooks/sync/useSync';

function Verdict(): ReactElement | null {
  const { sync, common } = useStrings();
  const { queue, problem, syncedAtMs } = useSyncState();

  if (problem) {
    return <Banner tone={problem === 'offline' ? 'info' : 'caution'} {...sync.problems[problem]} />;
  }
  if (queue.refusal !== null) return null;
  if (queue.total > 0 || syncedAtMs === null) return <Banner tone="info" title={sync.underWay} />;
  const time = common.time(new Date(syncedAtMs).toISOString());
  return <Banner tone="success" title={sync.allSent} message={sync.checkedAt(time)} />;
}

/** Says what is waiting or why syncing failed. Opening it tries again. */
export function SyncSheet({ onClose }: { onClose(): void }): ReactElement {
  const { sync } = useStrings();
  const language = useLanguage();
  const { queue } = useSyncState();
  const { isSyncing, syncNow } = useSyncNow();

  useEffect(() => syncNow(), [syncNow]);

  return (
    <Sheet title={sync.title} onClose={onClose}>
      <Verdict />
      {queue.refusal !== null && (
        <Banner tone="error" title={sync.someRefused} message={sync.refusal(queue.refusal)} />
      )}
      <Button
        variant="secondary"
        icon="sync-outline"
        label={sync.syncNow}
        isBusy={isSyncing}
        onPress={syncNow}
      />
      {queue.total > 0 && (
        <Field label={sync.waiting}>
          <RowGroup>
            {queue.waiting.map(({ table, count }) => (
              <ListRow key={table} title={sync.tables[table]}>
                <Text variant="figure">{count.toLocaleString(language)}</Text>
              </ListRow>
            ))}
          </RowGroup>
        </Field>
      )}
      <Text variant="detail" color="inkSoft">
        {sync.neverSent}
      </Text>
    </Sheet>
  );
}
