import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { bestLapOf } from '../../domain/analysis/loggedLap';
import type { ChosenLap } from '../../domain/laps/carryChoices';
import { timedLapsOf } from '../../domain/laps/lap';
import { formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts } from '../../domain/names';
import { space } from '../../theme';
import { verdictOf } from '../laps/lapVerdict';
import { Card, Column, Row, Stat, Text } from '../ui';

/** More would make the line lag as it is dragged. The session itself lists them all. */
const MOST_LAPS_SHOWN = 30;

interface LapsProps {
  laps: readonly ChosenLap[];
}

export function LapFigures({ laps }: LapsProps): ReactElement {
  const { common, importing } = useStrings();
  const best = bestLapOf(laps);
  return (
    <Row gap="base" align="flex-end">
      <Stat
        size="hero"
        color="brandInk"
        value={best ? formatLapTime(best.timeMs) : common.none}
        label={common.bestLap}
      />
      <Stat size="large" value={String(timedLapsOf(laps).length)} label={importing.laps.timed} />
      <Stat
        size="large"
        value={String(laps.filter((lap) => lap.valid).length)}
        label={importing.laps.valid}
      />
    </Row>
  );
}

function LapCell({ lap, isBest }: { lap: ChosenLap; isBest: boolean }): ReactElement {
  const strings = useStrings();
  const note = isBest ? strings.session.best : verdictOf(lap, strings);
  const color = lap.valid ? 'ink' : 'inkSoft';
  return (
    <Column accessible gap="none" style={styles.cell}>
      <Text
        variant="figureSmall"
        color={isBest ? 'brandInk' : color}
        style={!lap.valid && styles.struck}
      >
        {formatLapTime(lap.timeMs)}
      </Text>
      <Text variant="caption" color={isBest ? 'brandInk' : 'inkSoft'}>
        {joinFacts(strings.common.lapName(lap.number), note)}
      </Text>
    </Column>
  );
}

/** The laps that a line gives, before they are saved. */
export function LapPreview({ laps }: LapsProps): ReactElement | null {
  const { importing } = useStrings();
  const timed = timedLapsOf(laps);
  const best = bestLapOf(laps);
  if (timed.length === 0) return null;
  return (
    <Card>
      <Row wraps gap="none" align="flex-start" style={styles.cells}>
        {timed.slice(0, MOST_LAPS_SHOWN).map((lap) => (
          <LapCell key={lap.number} lap={lap} isBest={lap === best} />
        ))}
      </Row>
      {timed.length > MOST_LAPS_SHOWN && (
        <Text variant="detail" color="inkSoft">
          {importing.laps.more(timed.length - MOST_LAPS_SHOWN)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: { marginVertical: -space.hair },
  cell: { width: '33.3%', paddingRight: space.hair, paddingVertical: space.hair },
  struck: { textDecorationLine: 'line-through' },
});
