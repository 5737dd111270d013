import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { valueAt } from '../../domain/analysis/cursor';
import { lookOf } from '../charts/lapLooks';
import type { LapViewProps } from '../laps/LapMap';
import { TrackMap } from '../map/TrackMap';

const SHARE_OF_SCREEN = 0.24;

/** Every compared lap's line in its own colour, with one lap's costliest corners marked. */
export function OverlayMap({
  analysis,
  lapIndex,
  cursor,
  units,
  isOnline,
}: LapViewProps & { lapIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { laps, lengthM } = analysis;
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  const paths = useMemo(
    () => laps.map((lap, index) => ({ ...lap, color: colors[lookOf(index).color] })),
    [laps, colors],
  );
  const { lat, lon, losses } = laps[lapIndex]!;
  const marks = losses.map(({ corner: { number, apexM } }) => ({
    label: `${number}`,
    point: { lat: valueAt(lat, apexM / lengthM), lon: valueAt(lon, apexM / lengthM) },
  }));

  return (
    <TrackMap
      paths={paths}
      marks={marks}
      height={height}
      cursor={cursor.share}
      units={units}
      isGridOnly={!isOnline}
    />
  );
}
