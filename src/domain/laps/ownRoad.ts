import { max, median } from 'simple-statistics';
import { METRES_PER_DEGREE_LAT, metresPerDegreeLon } from '../geo';
import { readAt } from '../traces/columns';
import { surveyOf } from '../traces/survey';
import type { Trace } from '../traces/trace';
import type { Pass } from './passes';

/** How far along the path, to each side of a pass, its shape is looked at. */
const LOOK_OUTS_M = [100, 300, 500];
const FURTHEST_M = max(LOOK_OUTS_M);
/** As a share of their size, how far a pit lane or weak GPS can put two shapes of one road apart. */
const SAME_SHAPE_TOLERANCE = 0.65;

/** Places along the path, measured from the pass, so that a steady GPS offset changes nothing. */
type Shape = { eastM: number; northM: number }[];

/** A pass with the path around it. A side is null where the trace doesn't reach that far. */
interface Passage {
  pass: Pass;
  wayIn: Shape | null;
  wayOut: Shape | null;
}

function passageOf(pass: Pass, trace: Trace): Passage {
  const { odometerM, placeAt, totalM } = surveyOf(trace);
  const passM = odometerM(pass.tMs);
  const passPlace = placeAt(passM);
  const lat = readAt(trace.lat, passPlace);
  const lon = readAt(trace.lon, passPlace);
  const lonScale = metresPerDegreeLon(lat);
  const shapeTowards = (direction: 1 | -1): Shape =>
    LOOK_OUTS_M.map((metres) => {
      const place = placeAt(passM + direction * metres);
      return {
        eastM: (readAt(trace.lon, place) - lon) * lonScale,
        northM: (readAt(trace.lat, place) - lat) * METRES_PER_DEGREE_LAT,
      };
    });
  return {
    pass,
    wayIn: passM >= FURTHEST_M ? shapeTowards(-1) : null,
    wayOut: totalM - passM >= FURTHEST_M ? shapeTowards(1) : null,
  };
}

function isSameShape(a: Shape | null, b: Shape | null): boolean {
  if (!a || !b) return false;
  let apartM = 0;
  let sizeM = 0;
  a.forEach(({ eastM, northM }, i) => {
    const other = b[i]!;
    apartM += Math.hypot(eastM - other.eastM, northM - other.northM);
    sizeM += (Math.hypot(eastM, northM) + Math.hypot(other.eastM, other.northM)) / 2;
  });
  return apartM <= SAME_SHAPE_TOLERANCE * sizeM;
}

/** One side is enough, since the other may lead to the paddock. */
function isSameRoad(a: Passage, b: Passage): boolean {
  return isSameShape(a.wayIn, b.wayIn) || isSameShape(a.wayOut, b.wayOut);
}

/** Each road is known by its fastest pass, which is the least likely to be through the pits. */
function groupByRoad(passes: readonly Pass[], trace: Trace): Pass[][] {
  const passages = passes.map((pass) => passageOf(pass, trace));
  const fastestFirst = passages
    .filter(({ wayIn, wayOut }) => wayIn && wayOut)
    .sort((a, b) => b.pass.speedMps - a.pass.speedMps);
  const roads: Pass[][] = [];
  const isUnplaced = (pass: Pass): boolean => !roads.some((road) => road.includes(pass));
  for (const model of fastestFirst) {
    if (!isUnplaced(model.pass)) continue;
    roads.push(passages.filter((passage) => isSameRoad(passage, model)).map(({ pass }) => pass));
  }
  // A file of one lap has no way in to its first pass and no way out of its last to match them by.
  const unplaced = passes.filter(isUnplaced);
  return unplaced.length > 1 ? [...roads, unplaced] : roads;
}

/**
 * Leaves out the passes on another part of the circuit that the line reaches too. Of the roads with
 * at least half as many passes as the busiest, the line's own is the one nearest its centre.
 */
export function onOwnRoad(passes: readonly Pass[], trace: Trace): Pass[] {
  const roads = groupByRoad(passes, trace);
  if (roads.length < 2) return [...passes];
  const mostPasses = max(roads.map((road) => road.length));
  const offCentreM = (road: Pass[]): number => median(road.map((pass) => pass.offCentreM));
  const [ownRoad = []] = roads
    .filter((road) => road.length >= mostPasses / 2)
    .sort((a, b) => offCentreM(a) - offCentreM(b));
  const strays = new Set(roads.flat().filter((pass) => !ownRoad.includes(pass)));
  return passes.filter((pass) => !strays.has(pass));
}
