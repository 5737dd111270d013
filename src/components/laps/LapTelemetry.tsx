import type { ReactElement } from 'react';
import type { Footage } from '../../domain/analysis/footage';
import { useChannels } from '../charts/channels';
import { GraphStack } from '../charts/GraphStack';
import { Column } from '../ui';
import { LapVideo } from '../video/LapVideo';
import { LapMap, type LapViewProps } from './LapMap';

/** How the height is shared out. RPM and each G have one part. */
const PARTS = { video: 4, mapUnderVideo: 2.6, mapAlone: 4, speed: 1.7 };
/** What the rulers, the map's legend and the gaps take, and each graph's title. */
const TRIMMINGS = { shared: 125, eachGraph: 24 };
const LEAST_PART_HEIGHT = 36;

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
  const room = height - TRIMMINGS.shared - TRIMMINGS.eachGraph * (1 + smallGraphs.length);
  const part = Math.max(LEAST_PART_HEIGHT, Math.floor(room / allParts));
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
      <LapMap {...view} lap={lap} height={mapParts * part} isCompact={hasVideo} />
      <GraphStack analysis={analysis} graphs={graphs} cursor={cursor} units={units} />
    </Column>
  );
}
