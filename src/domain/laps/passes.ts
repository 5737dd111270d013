import { median } from 'simple-statistics';
import { type GeoPoint, METRES_PER_DEGREE_LAT, metresPerDegreeLon, planeAround } from '../geo';
import { indexAtOrBefore, readAt } from '../traces/columns';
import { LONGEST_STEP_MS, STOPPED_MPS, surveyOf } from '../traces/survey';
import type { Trace } from '../traces/trace';
import { type Beam, beamAlong } from './beam';
import { closestOnStep } from './squareLine';
import { centreOf, type TimingLine } from './timingLine';

/** Phone GPS can drift so far that a pass this far from the centre was really on the track. */
const DRIFT_REACH_M = 60;
const CUT_AT_LINE = { withinM: 1, leastSpeedMps: 5 };
const ROUNDING_M = 0.001;

/** A moment when the car went through the line, or past its end. */
export interface Pass {
  tMs: number;
  speedMps: number;
  offCentreM: number;
  isAlongBeam: boolean;
}

/** How far a point is past the line, and how far to the side of its centre. */
function locate({ centre, through }: Beam, point: GeoPoint): { pastM: number; asideM: number } {
  const plane = planeAround(centre);
  const eastM = plane.x(point.lon);
  const northM = plane.y(point.lat);
  return {
    pastM: eastM * through.east + northM * through.north,
    asideM: Math.abs(eastM * through.north - northM * through.east),
  };
}

function reachOf(beam: Beam | null): number {
  return Math.max(DRIFT_REACH_M, beam?.halfWidthM ?? 0);
}

function passesBetweenFixes({ tMs, lat, lon, speedMps }: Trace, beam: Beam): Pass[] {
  // `locate` is spelt out as one sum, since this loop visits every fix while the line is dragged.
  const perLon = beam.through.east * metresPerDegreeLon(beam.centre.lat);
  const perLat = beam.through.north * METRES_PER_DEGREE_LAT;
  const lineM = beam.centre.lon * perLon + beam.centre.lat * perLat;
  const pastM = (i: number): number => lon[i]! * perLon + lat[i]! * perLat - lineM;

  const passes: Pass[] = [];
  let wasPast = pastM(0) > 0;
  for (let i = 1, count = tMs.length; i < count; i += 1) {
    const isPast = lon[i]! * perLon + lat[i]! * perLat > lineM;
    if (isPast === wasPast) continue;
    wasPast = isPast;
    if (tMs[i]! - tMs[i - 1]! > LONGEST_STEP_MS) continue;
    if (speedMps[i - 1]! < STOPPED_MPS && speedMps[i]! < STOPPED_MPS) continue;
    const place = i - pastM(i) / (pastM(i) - pastM(i - 1));
    const { asideM } = locate(beam, { lat: readAt(lat, place), lon: readAt(lon, place) });
    passes.push({
      tMs: readAt(tMs, place),
      speedMps: speedMps[i]!,
      offCentreM: asideM,
      isAlongBeam: isPast,
    });
  }
  return passes;
}

/** Some apps export whole laps only, so each outing starts and ends on the line. */
function passesAtEdges(trace: Trace, beam: Beam): Pass[] {
  const { tMs, lat, lon, speedMps } = trace;
  const passAt = (edge: number, inward: 1 | -1): Pass[] => {
    const { pastM, asideM } = locate(beam, { lat: lat[edge]!, lon: lon[edge]! });
    const inner = locate(beam, { lat: lat[edge + inward]!, lon: lon[edge + inward]! });
    const isOnLine = Math.abs(pastM) <= CUT_AT_LINE.withinM;
    if (!isOnLine || speedMps[edge]! < CUT_AT_LINE.leastSpeedMps) return [];
    const isAlongBeam = (inner.pastM - pastM) * inward > 0;
    return [{ tMs: tMs[edge]!, speedMps: speedMps[edge]!, offCentreM: asideM, isAlongBeam }];
  };
  const besideGaps = surveyOf(trace).gaps.flatMap((gap) => {
    const before = indexAtOrBefore(tMs, gap.fromMs);
    return [...passAt(before, -1), ...passAt(before + 1, 1)];
  });
  return [...passAt(0, 1), ...besideGaps, ...passAt(tMs.length - 1, -1)];
}

/** Of the directions with at least half as many passes as the other, the one nearer the centre. */
function racesAlongBeam(hits: Pass[]): boolean {
  const along = hits.filter((hit) => hit.isAlongBeam).map((hit) => hit.offCentreM);
  const against = hits.filter((hit) => !hit.isAlongBeam).map((hit) => hit.offCentreM);
  if (against.length < along.length / 2) return true;
  if (along.length < against.length / 2) return false;
  return median(along) <= median(against);
}

/** Every pass through or near the line in the racing direction, in order. */
export function findPasses(trace: Trace, beam: Beam, isImported: boolean): Pass[] {
  if (trace.tMs.length < 2) return [];
  const passes = [
    ...passesBetweenFixes(trace, beam),
    ...(isImported ? passesAtEdges(trace, beam) : []),
  ];
  const hits = passes.filter((pass) => pass.offCentreM <= beam.halfWidthM);
  if (hits.length === 0) return [];
  const isAlongBeam = racesAlongBeam(hits);
  return passes
    .filter((pass) => pass.isAlongBeam === isAlongBeam && pass.offCentreM <= reachOf(beam))
    .sort((a, b) => a.tMs - b.tMs);
}

/** False when the step between two fixes can't end a lap, so that a recorder needn't cut again. */
export function passesNearLine(from: GeoPoint, to: GeoPoint, line: TimingLine): boolean {
  const beam = beamAlong(line);
  if (closestOnStep(planeAround(centreOf(line)), from, to).distanceM > reachOf(beam)) return false;
  if (!beam) return true;
  const [fromM, toM] = [locate(beam, from).pastM, locate(beam, to).pastM];
  return Math.min(fromM, toM) <= ROUNDING_M && Math.max(fromM, toM) >= -ROUNDING_M;
}
