import { useMemo, type ReactElement } from 'react';
import { extent } from 'simple-statistics';
import type { AnalysedLap, LapAnalysis } from '../../domain/analysis/analyseLaps';
import { valueAt } from '../../domain/analysis/cursor';
import type { UnitSystem } from '../../domain/units';
import type { Cursor } from '../charts/cursor';
import { SpeedLegend } from '../map/SpeedLegend';
import { TrackMap } from '../map/TrackMap';
import type { MapPath } from '../map/useDrawnPaths';
import { Column } from '../ui';

/** What every view of analysed laps is given. */
export interface LapViewProps {
  analysis: LapAnalysis;
  cursor: Cursor;
  units: UnitSystem;
  isOnline: boolean;
}

interface LapMapProps extends LapViewProps {
  paths: readonly MapPath[];
  height: number;
}

/** Lines with the corners numbered. */
export function LapMap({ analysis, cursor, isOnline, ...map }: LapMapProps): ReactElement {
  const marks = useMemo(() => {
    const { lat, lon } = analysis.laps[0]!;
    return analysis.corners.map(({ number, apexM }) => {
      const share = apexM / analysis.lengthM;
      return { label: `${number}`, point: { lat: valueAt(lat, share), lon: valueAt(lon, share) } };
    });
  }, [analysis]);

  return <TrackMap {...map} marks={marks} cursor={cursor.share} isGridOnly={!isOnline} />;
}

interface SmallLapMapProps extends LapViewProps {
  lap: AnalysedLap;
  height: number;
}

/** One lap's line by speed, where there is no room for corner numbers. */
export function SmallLapMap({
  lap,
  height,
  cursor,
  units,
  isOnline,
}: SmallLapMapProps): ReactElement {
  const paths = useMemo(() => [lap], [lap]);
  const [slowestMps, fastestMps] = useMemo(() => extent(Array.from(lap.speedMps)), [lap]);
  return (
    <Column gap="hair">
      <TrackMap
        isCompact
        paths={paths}
        height={height}
        cursor={cursor.share}
        units={units}
        isGridOnly={!isOnline}
      />
      <SpeedLegend speeds={{ slowestMps, fastestMps }} units={units} />
    </Column>
  );
}
