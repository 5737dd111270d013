import type { GpsFix } from '../../device/recording';
import { createLiveDelta, type LiveDelta } from '../../domain/analysis/liveDelta';
import { cutLaps } from '../../domain/laps/cutLaps';
import { endMsOf, fastestOf, type CutLap } from '../../domain/laps/lap';
import { passesNearLine } from '../../domain/laps/passes';
import { suggestLine } from '../../domain/laps/suggestLine';
import type { TimingLine } from '../../domain/laps/timingLine';
import { STOPPED_MPS } from '../../domain/traces/survey';
import { durationMsOf } from '../../domain/traces/trace';
import { FixLog } from './FixLog';
import { DRIVING_MPS, type TrustedFix } from './trustFix';

/** A search for a line reads the whole trace, so the longer that is, the rarer they get. */
const LINE_SEARCH_WAIT = { leastMs: 5000, shareOfTrace: 0.02 };

/**
 * Times laps as fixes come, with the detector that imports use. Only a pass near the line cuts the
 * trace again, so any other fix costs the same however long the session is. Times are GPS times.
 */
export class LapTimer {
  readonly log = new FixLog();
  /** Without a line from the layout, the timer finds one once the path closes. */
  line: TimingLine | null = null;
  laps: CutLap[] = [];
  bestLap: CutLap | null = null;
  /** Time lost to the best lap so far in this one. */
  deltaMs: number | null = null;
  lapStartMs: number | null = null;
  /** Where the car is. A lone fix doesn't count, since its time may be stale or garbled. */
  latest: TrustedFix | null = null;
  /** When the car was last driven, or else first seen. */
  stillSinceMs: number | null = null;

  private lengthM: number | null = null;
  private liveDelta: LiveDelta | null = null;
  private nextLineSearchMs = 0;

  timeOn(line: TimingLine | null, lengthM: number | null): void {
    this.line = line;
    this.lengthM = lengthM;
    this.cut();
  }

  add(fixes: readonly GpsFix[]): void {
    const { trusted } = this.log;
    let mayHaveEndedLap = false;
    for (let i = this.log.add(fixes); i < trusted.length; i += 1) {
      const fix = trusted[i]!;
      if (!fix.followsOn) continue;
      mayHaveEndedLap ||= this.isDrivenNearLine(trusted[i - 1]!, fix);
      this.lapStartMs ??= trusted[i - 1]!.timeMs;
      if (fix.timeMs > (this.latest?.timeMs ?? -Infinity)) this.moveTo(fix);
    }
    if (mayHaveEndedLap) this.cut();
    if (!this.line) this.searchForLine();
  }

  private isDrivenNearLine(from: TrustedFix, to: TrustedFix): boolean {
    const isMoving = from.paceMps >= STOPPED_MPS || to.paceMps >= STOPPED_MPS;
    return isMoving && this.line !== null && passesNearLine(from, to, this.line);
  }

  private moveTo(fix: TrustedFix): void {
    this.latest = fix;
    if (this.stillSinceMs === null || fix.paceMps >= DRIVING_MPS) this.stillSinceMs = fix.timeMs;
    this.measureDelta(fix);
  }

  private measureDelta(fix: TrustedFix): void {
    this.deltaMs = this.liveDelta?.(fix, fix.timeMs - this.lapStartMs!) ?? null;
  }

  private cut(): void {
    const built = this.log.buildTrace();
    if (!built) return;
    const { trace, firstFixMs } = built;
    const rules = { lengthM: this.lengthM, isImported: false };
    this.laps = this.line ? cutLaps(trace, this.line, rules) : [];
    this.bestLap = fastestOf(this.laps.filter((lap) => lap.invalidReason === null));
    this.liveDelta = this.bestLap && createLiveDelta({ trace, ...this.bestLap });

    const lastLap = this.laps.at(-1);
    const lapStartMs = firstFixMs + (lastLap ? endMsOf(lastLap) : 0);
    this.lapStartMs = lapStartMs;
    const { trusted } = this.log;
    const firstOfLap = trusted.findLastIndex((fix) => fix.timeMs < lapStartMs) + 1;
    for (const fix of trusted.slice(firstOfLap)) this.measureDelta(fix);
  }

  private searchForLine(): void {
    const { latest } = this;
    if (!latest || latest.paceMps < DRIVING_MPS || latest.timeMs < this.nextLineSearchMs) return;
    const trace = this.log.buildTrace()?.trace;
    if (!trace) return;
    const { leastMs, shareOfTrace } = LINE_SEARCH_WAIT;
    this.nextLineSearchMs = latest.timeMs + Math.max(leastMs, durationMsOf(trace) * shareOfTrace);
    const line = suggestLine(trace);
    if (line) this.timeOn(line, this.lengthM);
  }
}
