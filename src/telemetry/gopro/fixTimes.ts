import { median } from 'simple-statistics';
import { distanceM } from '../../domain/geo';
import type { Checkpoint } from '../../domain/longJob';
import { TraceBuilder, type BuiltTrace, type RawFix } from '../../domain/traces/TraceBuilder';
import type { TimedBatch } from './clip';
import { lockedFixesOf } from './payload';

/** A batch whose step is this much longer than usual is followed by a gap. */
const LONGEST_STEP_RATIO = 1.25;
/** No car goes this far between two readings. */
const LEAP_M = 50;

/** A garbled stamp would otherwise hide every fix that follows it. */
function isInOrder({ atMs }: TimedBatch, index: number, all: readonly TimedBatch[]): boolean {
  const beforeMs = all[index - 1]?.atMs ?? -Infinity;
  const afterMs = all[index + 1]?.atMs ?? Infinity;
  return beforeMs >= afterMs || (beforeMs < atMs && atMs < afterMs);
}

/** Each batch's time from one reading to the next. Before a gap or the end, it is the usual one. */
function stepsMsOf(batches: readonly TimedBatch[]): number[] {
  const measured = batches
    .slice(0, -1)
    .map(({ atMs, gps }, index) => (batches[index + 1]!.atMs - atMs) / gps.readings);
  const usualMs = measured.length > 0 ? median(measured) : 0;
  return [...measured.map((ms) => (ms > usualMs * LONGEST_STEP_RATIO ? usualMs : ms)), usualMs];
}

/** The batch in which lock is gained can be marked locked throughout, stale readings and all. */
function sinceLastLeap(fixes: RawFix[]): RawFix[] {
  let from = fixes.length - 1;
  while (from > 0 && distanceM(fixes[from - 1]!, fixes[from]!) < LEAP_M) from -= 1;
  return fixes.slice(from);
}

/** Spreads each batch's fixes up to the next batch. Null when no fix had a lock. */
export async function traceOfBatches(
  allBatches: readonly TimedBatch[],
  checkpoint: Checkpoint,
): Promise<BuiltTrace | null> {
  await checkpoint(0);
  const batches = allBatches.filter(isInOrder);
  await checkpoint(0);
  const stepsMs = stepsMsOf(batches);
  const builder = new TraceBuilder();
  let wasLocked = true;
  for (let at = 0; at < batches.length; at += 1) {
    await checkpoint(at / batches.length);
    const { gps, atMs } = batches[at]!;
    const fixes = lockedFixesOf(gps, atMs, stepsMs[at]!);
    for (const fix of wasLocked ? fixes : sinceLastLeap(fixes)) builder.add(fix);
    wasLocked = gps.locked !== null;
  }
  return builder.build();
}
