import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { AnalysedLap } from '../../domain/analysis/analyseLaps';
import { formatLapTime } from '../../domain/laps/lapTime';
import { joinFacts } from '../../domain/names';
import { space } from '../../theme';
import { verdictOf } from '../laps/lapVerdict';
import { TimeGap } from '../laps/TimeGap';
import { Column, Row, RowGroup, Text } from '../ui';
import { LapKey } from './LapKey';
import { whenDriven } from './sessionWords';

/** The legend of a comparison. */
export function ComparedLaps({ laps }: { laps: readonly AnalysedLap[] }): ReactElement {
  const strings = useStrings();
  const { common, compare } = strings;

  return (
    <RowGroup>
      {laps.map((lap, index) => {
        const gapMs = lap.timeMs - laps[0]!.timeMs;
        const conditions = lap.conditions && common.conditions[lap.conditions];
        const name = joinFacts(common.lapName(lap.number), conditions, verdictOf(lap, strings));
        return (
          <Row key={lap.id} accessible gap="base" style={styles.row}>
            <LapKey lapIndex={index} />
            <Column gap="none" grows>
              <Text variant="label">{name}</Text>
              <Text variant="caption" color="inkSoft">
                {whenDriven(lap, strings)}
              </Text>
            </Column>
            <Column gap="none" align="flex-end">
              <Text variant="figure">{formatLapTime(lap.timeMs)}</Text>
              {index === 0 ? (
                <Text variant="caption" color="inkSoft">
                  {compare.reference}
                </Text>
              ) : (
                <TimeGap gapMs={gapMs} />
              )}
            </Column>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.base, paddingVertical: space.hair },
});
