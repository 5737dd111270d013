import { useMemo } from 'react';
import { extent } from 'simple-statistics';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapLine } from '../../device/map';
import { evenSteps, readAll, readAt, type Column } from '../../domain/traces/columns';
import { speedRamps } from '../../theme/speedRamps';

const MOST_POINTS = 3000;
const WIDTH = { bySpeed: 4, plain: 2.5 };

/** Where a car went. A trace is one, and so is a compared lap. */
export interface MapPath {
  lat: Column;
  lon: Column;
  speedMps: Column;
  /** Left out, the path is coloured by speed. */
  color?: string;
}

export interface SpeedRange {
  slowestMps: number;
  fastestMps: number;
}

export interface DrawnPath extends MapLine {
  /** What the ends of the ramp stand for. Null for a path of one colour. */
  speeds: SpeedRange | null;
}

function drawPath({ lat, lon, speedMps, color }: MapPath, ramp: readonly string[]): DrawnPath {
  // Even steps, so that a share of these points is the same place as that share of the columns.
  const places = evenSteps(0, lat.length - 1, Math.ceil(lat.length / MOST_POINTS));
  const points = Array.from(places, (at) => ({ lat: readAt(lat, at), lon: readAt(lon, at) }));
  if (color) return { points, colors: points.map(() => color), width: WIDTH.plain, speeds: null };

  const speedsMps = Array.from(readAll(speedMps, places));
  const [slowestMps, fastestMps] = extent(speedsMps);
  const bandMps = Math.max(1, fastestMps - slowestMps) / ramp.length;
  const colors = speedsMps.map((mps) => {
    return ramp[Math.min(ramp.length - 1, Math.floor((mps - slowestMps) / bandMps))]!;
  });
  return { points, colors, width: WIDTH.bySpeed, speeds: { slowestMps, fastestMps } };
}

export function useDrawnPaths(paths: readonly MapPath[]): DrawnPath[] {
  const ramp = speedRamps[useTheme().scheme];
  return useMemo(() => paths.map((path) => drawPath(path, ramp)), [paths, ramp]);
}
