import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Choices, IconButton, Loaded, Screen } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { placeName } from '../../domain/names';
import { useTrackProgress } from '../../hooks/progress/useTrackProgress';
import { LayoutProgress } from './LayoutProgress';

export function TrackProgressScreen(): ReactElement {
  const router = useRouter();
  const { logbook, progress } = useStrings();
  const params = useLocalSearchParams<{ trackId: string; layoutId?: string }>();
  const query = useTrackProgress(params.trackId, params.layoutId);

  return (
    <Loaded query={query}>
      {({ track, layout, events }) => (
        <Screen>
          <Stack.Screen
            options={{
              title: track.layouts.length > 1 ? track.name : placeName(track.name, layout.name),
              headerRight: () => (
                <IconButton
                  icon="create-outline"
                  label={logbook.tracks.editTitle}
                  onPress={() => router.push(`/edit/track?layoutId=${layout.id}`)}
                />
              ),
            }}
          />
          {track.layouts.length > 1 && (
            <Choices
              label={progress.layout}
              options={track.layouts.map(({ id, name }) => ({
                value: id,
                label: name || logbook.tracks.unnamedLayout,
              }))}
              value={layout.id}
              onChange={(layoutId) => router.setParams({ layoutId })}
            />
          )}
          <LayoutProgress key={layout.id} layoutId={layout.id} events={events} />
        </Screen>
      )}
    </Loaded>
  );
}
