import type { ReactElement } from 'react';
import type { Footage } from '../../domain/analysis/footage';
import { useChannels } from '../charts/channels';
import { GraphStack } from '../charts/GraphStack';
import { Column } from '../ui';
import { LapVideo } from '../video/LapVideo';
import { LapMap, SmallLapMap, type LapViewProps } from './LapMap';

/** How the height is shared out. RPM and each G have one part. */
const PARTS = { video: 4, mapUnderVideo: 2.2, mapAlone: 4, speed: 1.7 };
/** What titles, rulers, the map's legend and the gaps between them take. */
const TRIMMINGS_HEIGHT = 230;
const LEAST_PART_HEIGHT = 44;

interface LapTelemetryProps extends LapViewProps {
  footage: readonly Footage[];
  height: number;
}

/** One lap's video, line and graphs, sized to be on screen together. */
export function LapTelemetry({ footage, height, ...view }: LapTelemetryProps): ReactElement {
  const { analysis, cursor, units } = view;
  const { speed, rpm, gLat, gLon } = useChannels(units);
  const lap = analysis.laps[0]!;
  const hasVideo = footage.length > 0;
  const smallGraphs = lap.rpm ? [rpm, gLat, gLon] : [gLat, gLon];
  const mapParts = hasVideo ? PARTS.mapUnderVideo : PARTS.mapAlone;
  const allParts = (hasVideo ? PARTS.video : 0) + mapParts + PARTS.speed + smallGraphs.length;
  const part = Math.max(LEAST_PART_HEIGHT, Math.floor((height - TRIMMINGS_HEIGHT) / allParts));
  const graphs = [
    { channel: speed, height: Math.round(PARTS.speed * part) },
    ...smallGraphs.map((channel) => ({ channel, height: part })),
  ];

  return (
    <Column>
      {hasVideo && (
        <LapVideo
          lap={lap}
          chapters={footage}
          cursor={cursor}
          isLeading
          height={PARTS.video * part}
        />
      )}
      {hasVideo ? (
        <SmallLapMap {...view} lap={lap} height={mapParts * part} />
      ) : (
        <LapMap {...view} paths={analysis.laps} height={mapParts * part} />
      )}
      <GraphStack analysis={analysis} graphs={graphs} cursor={cursor} units={units} />
    </Column>
  );
}
