import { max, median, sum } from 'simple-statistics';
import { planeAround } from '../geo';
import { positionAt } from '../traces/measures';
import { surveyOf } from '../traces/survey';
import { durationMsOf, type Trace } from '../traces/trace';
import type { Pass } from './passes';

/** How far along the path, to each side of a pass, its shape is looked at. */
const LOOK_OUTS_M = [100, 200, 300, 400, 500];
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

function shapeFrom(trace: Trace, tMs: number, direction: 1 | -1): Shape | null {
  const { odometerM, timeAtMs } = surveyOf(trace);
  const passM = odometerM(tMs);
  const roomM = direction > 0 ? odometerM(durationMsOf(trace)) - passM : passM;
  if (roomM < max(LOOK_OUTS_M)) return null;
  const plane = planeAround(positionAt(trace, tMs));
  return LOOK_OUTS_M.map((metres) => {
    const { lat, lon } = positionAt(trace, timeAtMs(passM + direction * metres));
    return { eastM: plane.x(lon), northM: plane.y(lat) };
  });
}

function sizeOf(shape: Shape): number {
  return sum(shape.map(({ eastM, northM }) => Math.hypot(eastM, northM)));
}

function isSameShape(a: Shape | null, b: Shape | null): boolean {
  if (!a || !b) return false;
  const difference = a.map(({ eastM, northM }, i) => ({
    eastM: eastM - b[i]!.eastM,
    northM: northM - b[i]!.northM,
  }));
  return sizeOf(difference) <= (SAME_SHAPE_TOLERANCE * (sizeOf(a) + sizeOf(b))) / 2;
}

/** One side is enough, since the other may lead to the paddock. */
function isSameRoad(a: Passage, b: Passage): boolean {
  return isSameShape(a.wayIn, b.wayIn) || isSameShape(a.wayOut, b.wayOut);
}

/** Each road is known by its fastest pass, which is the least likely to be through the pits. */
function groupByRoad(passes: readonly Pass[], trace: Trace): Pass[][] {
  const passages = passes.map((pass) => ({
    pass,
    wayIn: shapeFrom(trace, pass.tMs, -1),
    wayOut: shapeFrom(trace, pass.tMs, 1),
  }));
  const fastestFirst = passages
    .filter(({ wayIn, wayOut }) => wayIn && wayOut)
    .sort((a, b) => b.pass.speedMps - a.pass.speedMps);
  const models: Passage[] = [];
  for (const passage of fastestFirst) {
    if (!models.some((model) => isSameRoad(passage, model))) models.push(passage);
  }
  const roads = models.map((model) =>
    passages.filter((passage) => isSameRoad(passage, model)).map(({ pass }) => pass),
  );
  // A file of one lap has no way in to its first pass and no way out of its last to match them by.
  const unplaced = passes.filter((pass) => !roads.some((road) => road.includes(pass)));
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
