import { distanceM, planeAround, type GeoPoint } from '../../domain/geo';
import { beamAlong, lineAlong, type Beam } from '../../domain/laps/beam';
import type { TimingLine } from '../../domain/laps/timingLine';
import { nearestFixMs, positionAt } from '../../domain/traces/measures';
import { STOPPED_MPS } from '../../domain/traces/survey';
import type { Trace } from '../../domain/traces/trace';
import { splitOnSpaces } from './vboHeader';

const HEADING_REACH_MS = 300;
const NEAR_M = 60;
/** The cosine of 30°. A car that meets a pair of points more squarely drives between them. */
const SQUARELY = 0.87;

/** What one degree north and one degree east are written as. */
export interface PerDegree {
  north: number;
  east: number;
}

// VBOX counts in minutes, and longitude positive to the west.
export const VBOX_MINUTES: PerDegree = { north: 60, east: -60 };

/** The start/finish line among the rows of `[laptiming]`. */
export function readGate(rows: readonly string[], per: PerDegree, trace: Trace): TimingLine | null {
  const row =
    rows.find((each) => each.startsWith('start')) ?? rows.find((each) => each.startsWith('finish'));
  const [, a = NaN, b = NaN, c = NaN, d = NaN] = splitOnSpaces(row ?? '').map(parseFloat);
  if (![a, b, c, d].every(Number.isFinite)) return null;
  const point = (lat: number, lon: number): GeoPoint => ({
    lat: lat / per.north,
    lon: lon / per.east,
  });
  const firstFix = { lat: trace.lat[0]!, lon: trace.lon[0]! };
  const isLatFirst = distanceM(point(a, b), firstFix) < distanceM(point(b, a), firstFix);
  // RaceBox writes the line's two ends, latitude first.
  if (isLatFirst) return { kind: 'ends', ends: [point(a, b), point(c, d)] };
  return racelogicGate(point(b, a), point(d, c), trace);
}

/** Racelogic's pair is the line's centre, then a point back down the track. Some copy it wrongly. */
function racelogicGate(centre: GeoPoint, behind: GeoPoint, trace: Trace): TimingLine {
  const asWritten: TimingLine = { kind: 'ends', ends: [centre, behind] };
  const beam = beamAlong(asWritten);
  if (!beam) return { kind: 'centre', centre };
  if (Math.abs(squareness({ ...beam, centre }, trace)) > SQUARELY) return asWritten;
  const through = { east: beam.through.north, north: -beam.through.east };
  return lineAlong({ ...beam, centre, through });
}

/** A beam as Racelogic writes it: its centre, then a point as far back as the line is wide. */
export function gatePoints(beam: Beam, trace: Trace): [GeoPoint, GeoPoint] {
  const { centre, through, halfWidthM } = beam;
  const backM = (squareness(beam, trace) > 0 ? -2 : 2) * halfWidthM;
  return [centre, planeAround(centre).toGeo(through.east * backM, through.north * backM)];
}

/** 1 when the car passes the way the beam points, -1 against it, 0 along the line or not at all. */
function squareness({ centre, through }: Beam, trace: Trace): number {
  const nearestMs = nearestFixMs(trace, centre, STOPPED_MPS);
  if (nearestMs === null || distanceM(positionAt(trace, nearestMs), centre) > NEAR_M) return 0;
  const plane = planeAround(positionAt(trace, nearestMs - HEADING_REACH_MS));
  const ahead = positionAt(trace, nearestMs + HEADING_REACH_MS);
  const heading = Math.atan2(plane.y(ahead.lat), plane.x(ahead.lon));
  return Math.cos(heading - Math.atan2(through.north, through.east));
}
