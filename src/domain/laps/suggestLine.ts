import { median } from 'simple-statistics';
import { distanceM, type GeoPoint } from '../geo';
import type { Checkpoint } from '../longJob';
import { indexAtOrBefore, readAt } from '../traces/columns';
import { surveyOf } from '../traces/survey';
import { thinTrace } from '../traces/thin';
import { durationMsOf, type Trace } from '../traces/trace';
import { beamAcrossPath, LEAST_HALF_WIDTH_M, lineAlong, type LineWithEnds } from './beam';
import { cutLaps } from './cutLaps';
import { isUsualDistance } from './judgeLaps';
import { type CutLap, endMsOf, timedLapsOf } from './lap';
import { findPasses } from './passes';
import { squareLine } from './squareLine';
import type { TimingLine } from './timingLine';

/** Every trial cuts the whole trace, so it is thinned first, and more so when it is long. */
const SEARCH_STEP_MS = { usual: 1000, long: 2000 };
const LONG_TRACE_MS = 30 * 60_000;
const MOST_TRIALS = 24;
/** Faster than anyone drives round a paddock. */
const ON_TRACK_MPS = 8;
/** How far the car must follow its earlier path to show a circuit, and not just a crossroads. */
const RETRACE_M = 100;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** What a file says about its own start/finish line. */
interface LineHints {
  gate?: TimingLine | null;
  lapMarksMs?: readonly number[];
}

/** A place to put the line, and the timed laps that it would give. */
interface Trial {
  line: LineWithEnds;
  speedMps: number;
  laps: CutLap[];
}

/** Work that pauses between trials, so that its caller may let the UI draw. */
type Search<Result> = Generator<void, Result>;

/** Even steps could keep time with the laps and land on one spot; golden-ratio steps can't. */
function spreadOut(timesMs: readonly number[]): readonly number[] {
  if (timesMs.length <= MOST_TRIALS) return timesMs;
  return Array.from({ length: MOST_TRIALS }, (_, i) => {
    return timesMs[Math.floor((((i + 1) * GOLDEN_RATIO) % 1) * timesMs.length)]!;
  });
}

function* tryLinesAt(
  trace: Trace,
  timesMs: readonly number[],
  isImported: boolean,
): Search<Trial[]> {
  const trials: Trial[] = [];
  for (const tMs of spreadOut(timesMs)) {
    yield;
    const beam = beamAcrossPath(trace, tMs);
    if (!beam) continue;
    const line = lineAlong(beam);
    const laps = timedLapsOf(cutLaps(trace, line, { lengthM: null, isImported }));
    const speedMps = trace.speedMps[indexAtOrBefore(trace.tMs, tMs)]!;
    if (laps.length > 0) trials.push({ line, speedMps, laps });
  }
  return trials;
}

/** Only whole laps count, or a line that the car crosses twice a lap would win. */
function fastestOfMostPassed(trials: Trial[], wholeLaps: CutLap[]): LineWithEnds | null {
  if (wholeLaps.length === 0) return null;
  const lengthM = median(wholeLaps.map((lap) => lap.distanceM));
  const ranked = trials
    .map((trial) => ({
      ...trial,
      count: trial.laps.filter((lap) => isUsualDistance(lap.distanceM, lengthM)).length,
    }))
    .sort((a, b) => b.count - a.count || b.speedMps - a.speedMps);
  return ranked[0]!.line;
}

function lineFromGate(trace: Trace, gate: TimingLine): LineWithEnds | null {
  const beam = squareLine(trace, gate);
  return beam && findPasses(trace, beam, true).length > 0 ? lineAlong(beam) : null;
}

function* lineFromMarks(trace: Trace, lapMarksMs: readonly number[]): Search<LineWithEnds | null> {
  const trials = yield* tryLinesAt(trace, lapMarksMs, true);
  return fastestOfMostPassed(
    trials,
    trials.flatMap((trial) => trial.laps),
  );
}

function closesCircuit(trace: Trace, lap: CutLap): boolean {
  const { odometerM, placeAt } = surveyOf(trace);
  const furtherOn = (tMs: number): GeoPoint => {
    const place = placeAt(odometerM(tMs) + RETRACE_M);
    return { lat: readAt(trace.lat, place), lon: readAt(trace.lon, place) };
  };
  return distanceM(furtherOn(lap.startMs), furtherOn(endMsOf(lap))) <= LEAST_HALF_WIDTH_M;
}

function* lineFromPath(trace: Trace): Search<LineWithEnds | null> {
  const onTrackMs = Array.from(trace.tMs).filter((_, i) => trace.speedMps[i]! >= ON_TRACK_MPS);
  const trials = yield* tryLinesAt(trace, onTrackMs, false);
  const wholeLaps: CutLap[][] = [];
  for (const { laps } of trials) {
    yield;
    wholeLaps.push(laps.filter((lap) => closesCircuit(trace, lap)));
  }
  return fastestOfMostPassed(trials, wholeLaps.flat());
}

function* searchForLine(trace: Trace, hints: LineHints): Search<LineWithEnds | null> {
  const fromGate = hints.gate && lineFromGate(trace, hints.gate);
  if (fromGate) return fromGate;
  const isLong = durationMsOf(trace) > LONG_TRACE_MS;
  const thinned = thinTrace(trace, isLong ? SEARCH_STEP_MS.long : SEARCH_STEP_MS.usual);
  return (yield* lineFromMarks(thinned, hints.lapMarksMs ?? [])) ?? (yield* lineFromPath(thinned));
}

/**
 * A start/finish line for the driver to confirm: from the file's gate if the car crossed it, else
 * from its lap marks, else from the path. Null while the path hasn't closed.
 */
export function suggestLine(trace: Trace, hints: LineHints = {}): LineWithEnds | null {
  const search = searchForLine(trace, hints);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}

/** `suggestLine` as a long job, for a trace that may be hours long. */
export async function suggestLineInSteps(
  trace: Trace,
  hints: LineHints,
  checkpoint: Checkpoint,
): Promise<LineWithEnds | null> {
  const search = searchForLine(trace, hints);
  let step = search.next();
  while (!step.done) {
    await checkpoint(1);
    step = search.next();
  }
  return step.value;
}
