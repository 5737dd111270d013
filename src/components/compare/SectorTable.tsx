import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { AnalysedLap } from '../../domain/analysis/analyseLaps';
import { formatSectorTime } from '../../domain/analysis/sectors';
import { TimeGap } from '../laps/TimeGap';
import { Card, Column, Row, Section, Text } from '../ui';
import { LapKey } from './LapKey';

export function SectorTable({ laps }: { laps: readonly AnalysedLap[] }): ReactElement | null {
  const { common, compare, session } = useStrings();
  const referenceMs = laps[0]!.sectorsMs;
  if (!referenceMs) return null;

  return (
    <Section title={compare.sectors}>
      <Card>
        {laps.map((lap, index) => (
          <Row key={lap.id} accessible>
            <LapKey lapIndex={index} />
            {!lap.sectorsMs && <Text color="inkSoft">{common.none}</Text>}
            {lap.sectorsMs?.map((timeMs, sector) => {
              const gapMs = timeMs - referenceMs[sector]!;
              return (
                <Column key={sector} gap="none" align="flex-end" grows>
                  {index === 0 && (
                    <Text variant="caption" color="inkSoft">
                      {session.sector(sector + 1)}
                    </Text>
                  )}
                  <Text variant="figureSmall">{formatSectorTime(timeMs)}</Text>
                  {index > 0 && <TimeGap gapMs={gapMs} />}
                </Column>
              );
            })}
          </Row>
        ))}
      </Card>
    </Section>
  );
}
