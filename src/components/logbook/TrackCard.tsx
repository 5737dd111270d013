import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { formatLapTime } from '../../domain/laps/lapTime';
import { lineOf } from '../../domain/laps/timingLine';
import { joinFacts } from '../../domain/names';
import type { TrackSummary } from '../../domain/summaries';
import { space } from '../../theme';
import { IconButton, ListRow, Row, RowGroup, Text } from '../ui';

interface TrackCardProps {
  track: TrackSummary;
  onOpenLayout(layoutId: string): void;
  onAddLayout(): void;
}

export function TrackCard({ track, onOpenLayout, onAddLayout }: TrackCardProps): ReactElement {
  const { tracks } = useStrings().logbook;
  return (
    <RowGroup>
      <Row style={styles.header}>
        <Text role="heading" variant="lead" numberOfLines={2} style={styles.name}>
          {track.name}
        </Text>
        <IconButton
          icon="add"
          color="inkSoft"
          label={tracks.addLayoutTo(track.name)}
          onPress={onAddLayout}
        />
      </Row>
      {track.layouts.map((layout) => (
        <ListRow
          key={layout.id}
          title={layout.name || tracks.unnamedLayout}
          detail={joinFacts(tracks.eventCount(layout.eventCount), !lineOf(layout) && tracks.noLine)}
          onPress={() => onOpenLayout(layout.id)}
        >
          {layout.bestLapMs !== null && (
            <Text variant="figure" color="brandInk">
              {formatLapTime(layout.bestLapMs)}
            </Text>
          )}
        </ListRow>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.base, paddingVertical: space.hair },
  name: { flex: 1 },
});
