import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AgainstBestButton } from '../../components/compare/AgainstBestButton';
import { LapToPick, SessionToPick } from '../../components/compare/SessionToPick';
import { Button, CardList, Column, Divider, EmptyState, Loaded, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { bestFirst, COMPARED_LAPS, withReference } from '../../domain/analysis/loggedLap';
import type { ChooseLaps } from '../../hooks/compare/useChosenLaps';
import { useLapPicker, type LapPicking } from '../../hooks/compare/useLapPicker';
import type { ChosenLaps } from '../../services/analysis/chosenLaps';
import type { TracedSession } from '../../services/analysis/tracedLaps';
import { space } from '../../theme';

function SessionLaps({
  session,
  picker,
}: {
  session: TracedSession;
  picker: LapPicking;
}): ReactElement {
  const isFull = picker.picked.length === COMPARED_LAPS.max;
  return (
    <SessionToPick
      session={session}
      pickedCount={picker.picked.filter((lap) => lap.sessionId === session.id).length}
      isOpen={session.id === picker.openSessionId}
      onToggle={() => picker.toggleSession(session.id)}
    >
      {picker.openLaps.map((lap) => (
        <LapToPick
          key={lap.id}
          lap={lap}
          isBest={lap.valid && lap.timeMs === session.bestLapMs}
          isPicked={picker.isPicked(lap)}
          isDisabled={isFull && !picker.isPicked(lap)}
          onToggle={() => picker.toggleLap(lap)}
        />
      ))}
    </SessionToPick>
  );
}

export function LapPicker({
  chosen,
  onChoose,
}: {
  chosen: ChosenLaps;
  onChoose: ChooseLaps;
}): ReactElement {
  const { compare } = useStrings();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const picker = useLapPicker(chosen);
  const { picked } = picker;
  const { fastestLap } = chosen;
  const stillNeeded = COMPARED_LAPS.min - picked.length;

  if (picker.sessions.data?.length === 0) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title={compare.nothingTitle}
        message={compare.nothingMessage}
      >
        <Button label={compare.importSession} onPress={() => router.push('/import')} />
      </EmptyState>
    );
  }
  return (
    <>
      <Loaded query={picker.sessions}>
        {(sessions) => (
          <CardList
            data={sessions}
            onEndReached={picker.loadMore}
            ListHeaderComponent={
              <Text color="inkSoft" numberOfLines={3}>
                {compare.chooseHint(chosen.placeName)}
              </Text>
            }
            ListHeaderComponentStyle={{ paddingBottom: space.base }}
            renderItem={({ item }) => <SessionLaps session={item} picker={picker} />}
          />
        )}
      </Loaded>
      <Divider />
      <Column style={{ padding: space.base, paddingBottom: insets.bottom + space.base }}>
        {picked.length > 0 && fastestLap && !picker.isPicked(fastestLap) && (
          <AgainstBestButton
            isPersonalBest={fastestLap.isPersonalBest}
            onPress={() => onChoose(withReference(fastestLap, picked))}
          />
        )}
        <Button
          label={
            stillNeeded > 0 ? compare.chooseMore(stillNeeded) : compare.compareCount(picked.length)
          }
          isDisabled={stillNeeded > 0}
          onPress={() => onChoose(bestFirst(picked))}
        />
      </Column>
    </>
  );
}
