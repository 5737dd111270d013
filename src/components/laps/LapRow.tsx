import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatSectorTime, type SectorTimesMs } from '../../domain/analysis/sectors';
import { isTimed } from '../../domain/laps/lap';
import { formatGap, formatLapTime } from '../../domain/laps/lapTime';
import type { Lap } from '../../domain/rows';
import { corner, space } from '../../theme';
import { Column, Icon, Row, Tappable, Text } from '../ui';
import { verdictOf } from './lapVerdict';
import { SectorTimes } from './SectorTimes';

const TOGGLE_WIDTH = 52;

interface LapRowProps {
  lap: Lap;
  bestLap: Lap | null;
  sectorsMs?: SectorTimesMs | null;
  bestSectorsMs?: SectorTimesMs;
  isChosen: boolean;
  /** Left out for a lap that has no trace to show. */
  onChoose?(lapId: string): void;
  onSetValid(lapId: string, valid: boolean): void;
}

export function LapRow(props: LapRowProps): ReactElement {
  const { lap, bestLap, sectorsMs, isChosen, onChoose, onSetValid } = props;
  const strings = useStrings();
  const { common, session } = strings;
  const { colors } = useTheme();
  const name = common.lapName(lap.number);
  const time = formatLapTime(lap.timeMs);
  const verdict = verdictOf(lap, strings);
  const isBest = lap.id === bestLap?.id;
  const gap =
    lap.valid && bestLap && (isBest ? session.best : formatGap(lap.timeMs - bestLap.timeMs));
  const sectors = (sectorsMs ?? []).map(
    (ms, i) => `${session.sector(i + 1)} ${formatSectorTime(ms)}`,
  );
  const Figures = onChoose ? Tappable : Row;
  const timeColor = lap.valid ? 'ink' : 'inkSoft';
  const borderColor = isChosen ? colors.brandInk : colors.hairline;

  return (
    <Row
      gap="none"
      align="stretch"
      style={[styles.row, { backgroundColor: colors.panel, borderColor }]}
    >
      <Figures
        accessible
        aria-label={[name, time, gap, verdict, ...sectors].filter(Boolean).join(', ')}
        aria-selected={isChosen}
        onPress={onChoose && (() => onChoose(lap.id))}
        style={styles.lap}
      >
        <Text variant="label" color="inkSoft" style={styles.name}>
          {name}
        </Text>
        <Column gap="none" grows>
          <Row wraps style={styles.times}>
            <Text
              variant="figure"
              color={isBest ? 'brandInk' : timeColor}
              style={!lap.valid && styles.struck}
            >
              {time}
            </Text>
            <Text variant={isBest ? 'label' : 'figureSmall'} color={isBest ? 'brandInk' : 'ink'}>
              {gap}
            </Text>
          </Row>
          {lap.valid && sectorsMs && (
            <SectorTimes sectorsMs={sectorsMs} bestSectorsMs={props.bestSectorsMs} />
          )}
          {verdict && (
            <Text variant="caption" color="inkSoft">
              {verdict}
            </Text>
          )}
        </Column>
      </Figures>
      <Tappable
        role="switch"
        aria-label={session.lapIsValid(name)}
        aria-checked={lap.valid}
        onPress={() => onSetValid(lap.id, !lap.valid)}
        style={styles.toggle}
      >
        <Icon
          name={lap.valid ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={lap.valid ? 'brandInk' : 'inkSoft'}
        />
      </Tappable>
    </Row>
  );
}

/** Heads the rows: how many laps were timed, and what the toggles mean. */
export function LapListHeading({ laps }: { laps: readonly Lap[] }): ReactElement {
  const { common, session } = useStrings();
  return (
    <Row align="baseline">
      <Text role="heading" variant="lead" style={styles.heading}>
        {common.lapCount(laps.filter(isTimed).length)}
      </Text>
      <Text aria-hidden variant="caption" color="inkSoft" isCentred style={styles.toggle}>
        {session.valid}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.hair, borderRadius: corner.card, borderWidth: 1 },
  lap: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingLeft: space.base,
    paddingVertical: space.hair,
  },
  name: { minWidth: 52 },
  times: { justifyContent: 'space-between', rowGap: 0 },
  struck: { textDecorationLine: 'line-through' },
  toggle: { minWidth: TOGGLE_WIDTH, alignItems: 'center' },
  heading: { flex: 1 },
});
