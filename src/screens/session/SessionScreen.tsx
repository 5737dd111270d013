import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Stack } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LapRow } from '../../components/laps/LapRow';
import { Column, IconButton, Loaded } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { hasClock } from '../../domain/importing/madeUpStart';
import type { Lap } from '../../domain/rows';
import { useSessionActions } from '../../hooks/session/useSessionActions';
import { useSessionDetail } from '../../hooks/session/useSessionDetail';
import { useSessionLaps } from '../../hooks/session/useSessionLaps';
import { useSessionVideo } from '../../hooks/session/useSessionVideo';
import type { SessionDetail } from '../../services/analysis/sessionDetail';
import { space } from '../../theme';
import { ChosenLap } from './ChosenLap';
import { SessionOptions } from './SessionOptions';
import { SessionSummary } from './SessionSummary';

async function scrollPastRow(list: FlashListRef<Lap>, index: number): Promise<void> {
  // A row's place is only an estimate until it has been on screen.
  if (list.computeVisibleIndices().endIndex < index) await list.scrollToIndex({ index });
  const row = list.getLayout(index);
  if (!row) return;
  list.scrollToOffset({ offset: list.getFirstItemOffset() + row.y + row.height, animated: true });
}

function SessionPage({ detail }: { detail: SessionDetail }): ReactElement {
  const { common, session: text } = useStrings();
  const { session } = detail;
  const insets = useSafeAreaInsets();
  const laps = useSessionLaps(detail);
  const video = useSessionVideo(session.id);
  const { editNotes } = useSessionActions(session);
  const list = useRef<FlashListRef<Lap>>(null);

  function showLap(lapId: string): void {
    laps.choose(lapId);
    if (list.current) void scrollPastRow(list.current, detail.laps.length - 1);
  }

  return (
    <>
      <Stack.Screen
        options={{
          title: hasClock(session) ? text.title(common.time(session.startedAt)) : text.plainTitle,
          headerRight: () => (
            <IconButton icon="create-outline" label={text.editTitle} onPress={editNotes} />
          ),
        }}
      />
      <FlashList
        ref={list}
        data={detail.laps}
        keyExtractor={(lap) => lap.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: space.base, paddingBottom: insets.bottom + space.wide }}
        ListHeaderComponent={<SessionSummary detail={detail} laps={laps} />}
        ListHeaderComponentStyle={styles.summary}
        renderItem={({ item: lap }) => (
          <LapRow
            lap={lap}
            bestLap={laps.bestLap}
            sectorsMs={laps.sectors?.get(lap.id)}
            bestSectorsMs={laps.optimalLap?.sectorsMs}
            isChosen={lap.id === laps.chosenLap?.id}
            onChoose={detail.hasTrace ? showLap : undefined}
            onSetValid={laps.setValid}
          />
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <Column gap="base">
            <ChosenLap tracedLaps={detail.traced.laps} laps={laps} video={video} />
            <SessionOptions detail={detail} video={video} />
          </Column>
        }
      />
    </>
  );
}

export function SessionScreen(): ReactElement {
  return <Loaded query={useSessionDetail()}>{(detail) => <SessionPage detail={detail} />}</Loaded>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.tight },
  summary: { paddingBottom: space.tight },
});
