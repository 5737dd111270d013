import type { ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { distanceM, planeAround, type GeoPoint } from '../../domain/geo';
import { centreOf, type TimingLine } from '../../domain/laps/timingLine';
import { Column, Text } from '../ui';
import { MapFrame, type MapProps } from './MapFrame';

const NO_PATHS = [] as const;
/** A tap further off starts a new line. One so long would cut across other parts of the circuit. */
const REACH_M = 100;
/** Metres east and north, for each of a screen reader's actions. */
const NUDGES_M = { north: [0, 10], south: [0, -10], east: [10, 0], west: [-10, 0] } as const;

/** The first point is a centre, the second makes two ends, and later ones move the nearer end. */
function withPoint(line: TimingLine | null, point: GeoPoint): TimingLine {
  if (!line) return { kind: 'centre', centre: point };
  if (line.kind === 'centre') return { kind: 'ends', ends: [line.centre, point] };
  const [first, second] = line.ends;
  const isFirstNearer = distanceM(first, point) < distanceM(second, point);
  return { kind: 'ends', ends: isFirstNearer ? [point, second] : [first, point] };
}

function shifted(line: TimingLine, [eastM, northM]: readonly [number, number]): TimingLine {
  const shift = (point: GeoPoint): GeoPoint => planeAround(point).toGeo(eastM, northM);
  if (line.kind === 'centre') return { kind: 'centre', centre: shift(line.centre) };
  return { kind: 'ends', ends: [shift(line.ends[0]), shift(line.ends[1])] };
}

export interface LineOnMapProps extends MapProps {
  centre: GeoPoint;
  onChange(line: TimingLine): void;
}

/** Sets a line by its two ends, where no lap has been driven yet. */
export function LineOnMap({ onChange, ...frame }: LineOnMapProps): ReactElement {
  const { map } = useStrings();
  const { line = null, centre } = frame;

  function place(point: GeoPoint): void {
    const isNearLine = line !== null && distanceM(centreOf(line), point) <= REACH_M;
    onChange(withPoint(isNearLine ? line : null, point));
  }

  function nudge({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName as keyof typeof NUDGES_M;
    onChange(shifted(line ?? { kind: 'centre', centre }, NUDGES_M[direction]));
  }

  return (
    <Column>
      <Text variant="detail" color="inkSoft" aria-live="polite">
        {map.tapEnds[line?.kind ?? 'none']}
      </Text>
      <MapFrame
        {...frame}
        paths={NO_PATHS}
        focus={() => line && centreOf(line)}
        onTap={place}
        accessibility={{
          'aria-label': map.lineOnMap,
          accessibilityActions: Object.entries(map.nudges).map(([name, label]) => ({
            name,
            label,
          })),
          onAccessibilityAction: nudge,
        }}
      />
    </Column>
  );
}
