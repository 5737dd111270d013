import type { GeoPoint } from '../geo';
import type { Layout } from '../rows';

/** No paddock is further than this from its start/finish line. */
export const AT_TRACK_M = 3000;

/** A start/finish line: its two ends, or only a centre, to be squared to the car's path. */
export type TimingLine =
  { kind: 'ends'; ends: [GeoPoint, GeoPoint] } | { kind: 'centre'; centre: GeoPoint };

export type LineColumns = Pick<Layout, 'sfLat1' | 'sfLon1' | 'sfLat2' | 'sfLon2'>;

export function centreOf(line: TimingLine): GeoPoint {
  if (line.kind === 'centre') return line.centre;
  const [first, second] = line.ends;
  return { lat: (first.lat + second.lat) / 2, lon: (first.lon + second.lon) / 2 };
}

export function lineOf({ sfLat1, sfLon1, sfLat2, sfLon2 }: LineColumns): TimingLine | null {
  if (sfLat1 === null || sfLon1 === null) return null;
  const first = { lat: sfLat1, lon: sfLon1 };
  if (sfLat2 === null || sfLon2 === null) return { kind: 'centre', centre: first };
  return { kind: 'ends', ends: [first, { lat: sfLat2, lon: sfLon2 }] };
}

export function lineColumns(line: TimingLine | null): LineColumns {
  const [first, second] = line?.kind === 'ends' ? line.ends : [line?.centre];
  return {
    sfLat1: first?.lat ?? null,
    sfLon1: first?.lon ?? null,
    sfLat2: second?.lat ?? null,
    sfLon2: second?.lon ?? null,
  };
}
