import type { ReactElement } from 'react';
import { LapKey } from '../../components/compare/LapKey';
import { LapMap, type LapViewProps } from '../../components/laps/LapMap';
import { Column, Row, Text } from '../../components/ui';
import { LapVideo } from '../../components/video/LapVideo';
import { useStrings } from '../../contexts/LanguageContext';
import type { Footage } from '../../domain/analysis/footage';
import { useFootage } from '../../hooks/analysis/useFootage';

const PANE_HEIGHT = 112;

interface PaneProps extends LapViewProps {
  lapIndex: number;
  chapters: readonly Footage[];
  isLeading: boolean;
}

function Pane({ lapIndex, chapters, isLeading, ...view }: PaneProps): ReactElement {
  const { common } = useStrings();
  const lap = view.analysis.laps[lapIndex]!;

  return (
    <Column gap="hair" grows>
      <Row accessible>
        <LapKey lapIndex={lapIndex} />
        <Text variant="label">{common.lapName(lap.number)}</Text>
      </Row>
      {chapters.length > 0 ? (
        <LapVideo
          lap={lap}
          chapters={chapters}
          cursor={view.cursor}
          isLeading={isLeading}
          height={PANE_HEIGHT}
        />
      ) : (
        <LapMap {...view} isCompact lap={lap} height={PANE_HEIGHT} />
      )}
    </Column>
  );
}

/** The reference beside one other lap: each lap's video if it has one, or else its line. */
export function SideBySideStage({
  lapIndex,
  ...view
}: LapViewProps & { lapIndex: number }): ReactElement {
  const { laps } = view.analysis;
  const left = useFootage(laps[0]!.sessionId).playable;
  const right = useFootage(laps[lapIndex]!.sessionId).playable;

  return (
    <Row gap="base" align="flex-start">
      <Pane {...view} lapIndex={0} chapters={left} isLeading />
      <Pane {...view} lapIndex={lapIndex} chapters={right} isLeading={left.length === 0} />
    </Row>
  );
}
