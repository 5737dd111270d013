import { useMemo, type ReactElement } from 'react';
import { extent } from 'simple-statistics';
import type { AnalysedLap, LapAnalysis } from '../../domain/analysis/analyseLaps';
import type { UnitSystem } from '../../domain/units';
import type { Cursor } from '../charts/cursor';
import { SpeedLegend } from '../map/SpeedLegend';
import { TrackMap } from '../map/TrackMap';
import { Column } from '../ui';

/** What every view of analysed laps is given. */
export interface LapViewProps {
  analysis: LapAnalysis;
  cursor: Cursor;
  units: UnitSystem;
  isOnline: boolean;
}

interface LapMapProps extends LapViewProps {
  lap: AnalysedLap;
  height: number;
  /** A slim legend in place of the map's own footer. */
  isCompact: boolean;
}

/** One lap's line, coloured by speed. */
export function LapMap({
  lap,
  height,
  isCompact,
  cursor,
  units,
  isOnline,
}: LapMapProps): ReactElement {
  const paths = useMemo(() => [lap], [lap]);
  const [slowestMps, fastestMps] = useMemo(() => extent(Array.from(lap.speedMps)), [lap]);
  return (
    <Column gap="hair">
      <TrackMap
        isCompact={isCompact}
        paths={paths}
        height={height}
        cursor={cursor.share}
        units={units}
        isGridOnly={!isOnline}
      />
      {isCompact && <SpeedLegend speeds={{ slowestMps, fastestMps }} units={units} />}
    </Column>
  );
}
