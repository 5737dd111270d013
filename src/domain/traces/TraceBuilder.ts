import { distanceM, METRES_PER_DEGREE_LAT } from '../geo';
import { FASTEST_MPS, GrowingTrace, PAUSE_MS, type RawFix } from './GrowingTrace';
import type { Trace } from './trace';

export type { RawFix };

const MOST_STRAYS = 50;
const GPS_WANDER_M = 20;
const GPS_WANDER_DEGREES_SQUARED = (GPS_WANDER_M / METRES_PER_DEGREE_LAT) ** 2;

export interface BuiltTrace {
  trace: Trace;
  /** The time of the trace's first fix, on the clock that the fixes came with. */
  firstFixMs: number;
  /** Fixes left out as unreadable or impossible. Repeats and 0,0 are ordinary, and not counted. */
  damagedFixes: number;
}

/** Collects fixes into a `Trace`, so that one bad fix costs only itself. */
export class TraceBuilder {
  /** How many fixes had a usable position, whatever their time. */
  positionsOffered = 0;
  /** How many of those had a time that was unreadable, or that stepped back. */
  mistimedFixes = 0;
  private readonly growing = new GrowingTrace();
  private damagedFixes = 0;
  private kept: RawFix | null = null;
  /** The newest fix waits here, since only the one after it can show that it was garbled. */
  private waiting: RawFix | null = null;
  private steppedBack: RawFix | null = null;

  /** Holds on to `fix`, so pass a new object each time. */
  add(fix: RawFix): void {
    const { kept, waiting } = this;
    const { timeMs, lat, lon } = fix;
    if (lat === 0 && lon === 0) return;
    const isOnEarth = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
    if (isOnEarth) this.positionsOffered += 1;
    if (timeMs === waiting?.timeMs) return;
    if (!isOnEarth || !(timeMs > -Infinity && timeMs < Infinity)) {
      if (isOnEarth) this.mistimedFixes += 1;
      this.damagedFixes += 1;
      return;
    }
    if (waiting && timeMs < waiting.timeMs) this.mistimedFixes += 1;
    if (kept && timeMs <= kept.timeMs) return this.addEarlier(fix);
    this.waiting = fix;
    if (!waiting) return;
    if (kept ? fitsBetween(kept, waiting, fix) : followsClosely(waiting, fix)) {
      this.growing.push(waiting);
      this.kept = waiting;
    } else this.damagedFixes += 1;
  }

  /** Call once, after the last fix. Null when no fix was usable. */
  build(): BuiltTrace | null {
    const { growing, kept, waiting } = this;
    if (!waiting) return null;
    if (!kept || followsClosely(kept, waiting)) growing.push(waiting);
    else this.damagedFixes += 1;
    return {
      trace: growing.finish(),
      firstFixMs: growing.firstFixMs,
      damagedFixes: this.damagedFixes,
    };
  }

  /** One fix that steps back is garbled. Two that agree show that the last few had leapt ahead. */
  private addEarlier(fix: RawFix): void {
    const { growing, steppedBack } = this;
    this.steppedBack = fix;
    this.damagedFixes += 1;
    if (!steppedBack || !followsClosely(steppedBack, fix)) return;
    const strays = growing.countSince(steppedBack.timeMs);
    if (strays > MOST_STRAYS) return;

    this.kept = growing.dropLast(strays);
    this.waiting = steppedBack;
    this.steppedBack = null;
    // The strays and the fix that was waiting are lost, and the two that stepped back are not.
    this.damagedFixes += strays + 1 - 2;
    this.add(fix);
  }
}

function isWithinReach(from: RawFix, to: RawFix): boolean {
  return distanceM(from, to) <= GPS_WANDER_M + (FASTEST_MPS * (to.timeMs - from.timeMs)) / 1000;
}

/** The first and last fixes have one neighbour each to vouch for them. */
function followsClosely(from: RawFix, to: RawFix): boolean {
  const stepMs = to.timeMs - from.timeMs;
  return stepMs > 0 && stepMs < PAUSE_MS && isWithinReach(from, to);
}

/** False for a fix that leaps, in time or in place, where the next one doesn't follow. */
function fitsBetween(before: RawFix, fix: RawFix, after: RawFix): boolean {
  if (fix.timeMs >= after.timeMs) return false;
  const north = fix.lat - before.lat;
  const east = fix.lon - before.lon;
  // This runs for every fix, and nearly every step is too short to need measuring.
  if (north * north + east * east <= GPS_WANDER_DEGREES_SQUARED) return true;
  return isWithinReach(before, fix) || isWithinReach(fix, after);
}
