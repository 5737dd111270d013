import { distanceM } from '../geo';
import type { Lap, Session } from '../rows';
import { evenSteps } from '../traces/columns';
import { positionAt } from '../traces/measures';
import type { Interval } from '../traces/survey';
import { durationMsOf, type Trace } from '../traces/trace';

// Three signs that two timings are of one run: their clocks, their lap times and their paths.

/** Two clocks can be seconds apart, and less than this can't hold a lap. */
const LEAST_OVERLAP_MS = 20_000;
/** How far a phone and a logger can differ on one lap. */
const SAME_LAP_MS = 250;
const SAME_CROSSING_MS = 1000;
const SAME_PLACE_M = 30;
const MOMENTS_COMPARED = 40;
/** The rest allows for a spell of weak GPS. */
export const AGREEING_SHARE = 0.8;
const LEAST_TELLING_LAPS = 3;
/** How often two different runs may be expected to agree as well. */
const MOST_CHANCE = 0.005;

/** Which timing counts when the logbook seems to hold a file's run already. */
export type Counted = 'file' | 'logbook' | 'both';

type PlacedLap = Pick<Lap, 'startMs' | 'timeMs'>;

function shared(first: Interval, second: Interval): Interval {
  return { fromMs: Math.max(first.fromMs, second.fromMs), toMs: Math.min(first.toMs, second.toMs) };
}

/** In epoch time. Typed times have no length, and a running recording has no end. */
export function intervalOf(session: Pick<Session, 'startedAt' | 'durationMs' | 'state'>): Interval {
  const fromMs = Date.parse(session.startedAt);
  if (session.state === 'recording') return { fromMs, toMs: Infinity };
  return { fromMs, toMs: fromMs + (session.durationMs ?? 0) };
}

export function overlaps(first: Interval, second: Interval): boolean {
  const { fromMs, toMs } = shared(first, second);
  return toMs - fromMs >= LEAST_OVERLAP_MS;
}

function isSameLapTime(firstMs: number, secondMs: number): boolean {
  return Math.abs(firstMs - secondMs) <= SAME_LAP_MS;
}

function shorterLengthOf(firstMs: readonly number[], secondMs: readonly number[]): number {
  return Math.max(1, Math.min(firstMs.length, secondMs.length));
}

export interface LapAgreement {
  /** How many laps agree. */
  count: number;
  /** That count as a share of the shorter list. */
  share: number;
  /** Where the first of them is in each list. */
  firstIndex: number;
  secondIndex: number;
}

/**
 * Slides one list of lap times along the other, to where most of them agree. It gives up on a
 * place as soon as `leastShare` is out of reach there.
 */
export function agreementOf(
  firstMs: readonly number[],
  secondMs: readonly number[],
  leastShare: number,
): LapAgreement {
  const shorterLength = shorterLengthOf(firstMs, secondMs);
  const leastCount = Math.floor(leastShare * shorterLength);
  let best = { count: 0, firstIndex: 0, secondIndex: 0 };
  for (let shift = leastCount - firstMs.length; shift <= secondMs.length - leastCount; shift += 1) {
    const end = Math.min(firstMs.length, secondMs.length - shift);
    let count = 0;
    let firstIndex = 0;
    for (let i = Math.max(0, -shift); i < end && count + end - i >= leastCount; i += 1) {
      if (!isSameLapTime(firstMs[i]!, secondMs[i + shift]!)) continue;
      if (count === 0) firstIndex = i;
      count += 1;
    }
    if (count > best.count) best = { count, firstIndex, secondIndex: firstIndex + shift };
  }
  return { ...best, share: best.count / shorterLength };
}

/**
 * Makes a function that quickly gives a share that `agreementOf` can't exceed. It counts the laps
 * that are about as long as any of the first list's, in whatever order.
 */
export function createShareCeiling(
  firstMs: readonly number[],
): (secondMs: readonly number[]) => number {
  const slotOf = (timeMs: number): number => Math.floor(timeMs / SAME_LAP_MS);
  const nearSlots = new Set(firstMs.map(slotOf).flatMap((slot) => [slot - 1, slot, slot + 1]));
  return (secondMs) => {
    const nearMs = secondMs.filter((timeMs) => nearSlots.has(slotOf(timeMs)));
    return nearMs.length / shorterLengthOf(firstMs, secondMs);
  };
}

/** How many laps two traces time alike, if the first starts `offsetMs` into the second. */
export function countSameLaps(
  first: readonly PlacedLap[],
  second: readonly PlacedLap[],
  offsetMs: number,
): number {
  const isSameLap = (lap: PlacedLap, other: PlacedLap): boolean =>
    Math.abs(lap.startMs! + offsetMs - other.startMs!) <= SAME_CROSSING_MS &&
    isSameLapTime(lap.timeMs, other.timeMs);
  return first.filter((lap) => second.some((other) => isSameLap(lap, other))).length;
}

/**
 * Whether `count` agreeing laps are more than luck. A consistent driver's laps agree in any order,
 * so the odds of one lap agreeing come from all the other pairs. Each lap that differs cancels one
 * that agrees.
 */
export function isBeyondChance(
  firstMs: readonly number[],
  secondMs: readonly number[],
  count: number,
): boolean {
  if (count < LEAST_TELLING_LAPS) return false;
  const alikePairs = firstMs.flatMap((ms) => secondMs.filter((other) => isSameLapTime(ms, other)));
  // One more is supposed, since a few laps can't show that the odds are nil.
  const lapOdds = (alikePairs.length - count + 1) / (firstMs.length * secondMs.length - count + 1);
  const differingCount = Math.min(firstMs.length, secondMs.length) - count;
  const placesTried = Math.abs(firstMs.length - secondMs.length) + 1;
  return placesTried * lapOdds ** (count - differingCount) <= MOST_CHANCE;
}

/** Whether lap times alone show one run, for a timing that has no path to compare. */
export function showsOneRun(firstMs: readonly number[], secondMs: readonly number[]): boolean {
  const { count, share } = agreementOf(firstMs, secondMs, AGREEING_SHARE);
  return share >= AGREEING_SHARE && isBeyondChance(firstMs, secondMs, count);
}

/** Whether two traces put the car in the same places, if the first starts `offsetMs` into the second. */
export function haveSamePath(first: Trace, second: Trace, offsetMs: number): boolean {
  const { fromMs, toMs } = shared(
    { fromMs: offsetMs, toMs: offsetMs + durationMsOf(first) },
    { fromMs: 0, toMs: durationMsOf(second) },
  );
  if (toMs <= fromMs) return false;
  const momentsMs = evenSteps(fromMs, toMs, (toMs - fromMs) / MOMENTS_COMPARED);
  const together = momentsMs.filter(
    (tMs) => distanceM(positionAt(first, tMs - offsetMs), positionAt(second, tMs)) <= SAME_PLACE_M,
  );
  return together.length >= AGREEING_SHARE * momentsMs.length;
}
