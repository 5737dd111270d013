import { useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TrackCard } from '../../components/logbook/TrackCard';
import { Button, CardList, EmptyState, IconButton, Loaded } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useTrackList } from '../../hooks/logbook/useTrackList';

export function TracksScreen(): ReactElement {
  const router = useRouter();
  const { tracks: words } = useStrings().logbook;
  const addTrack = (): void => router.push('/edit/track');
  const headerRight = (): ReactElement => (
    <IconButton icon="add" label={words.add} onPress={addTrack} />
  );

  return (
    <>
      <Tabs.Screen options={{ headerRight }} />
      <Loaded query={useTrackList()}>
        {(tracks) =>
          tracks.length === 0 ? (
            <EmptyState icon="map-outline" title={words.emptyTitle} message={words.emptyMessage}>
              <Button icon="add" label={words.add} onPress={addTrack} />
            </EmptyState>
          ) : (
            <CardList
              data={tracks}
              renderItem={({ item: track }) => (
                <TrackCard
                  track={track}
                  onOpenLayout={(layoutId) =>
                    router.push(`/track/${track.id}?layoutId=${layoutId}`)
                  }
                  onAddLayout={() => router.push(`/edit/track?trackId=${track.id}`)}
                />
              )}
            />
          )
        }
      </Loaded>
    </>
  );
}
