import { distanceM, type GeoPoint } from '../geo';
import { ImportRefusal } from '../importing/importRefusal';
import { LIMITS } from '../limits';
import { indexAtOrBefore } from './columns';
import type { Trace } from './trace';

// No car does more than these, so a larger value is a garbled one.
export const FASTEST_MPS = 150;
const MOST_RPM = 30_000;
const MOST_G = 10;
/** Fixes this far apart are not from one stretch of driving. */
export const PAUSE_MS = 60_000;
const FIRST_CAPACITY = 1024;

/** A fix as a file has it. A channel that is left out or NaN is missing. */
export interface RawFix extends GeoPoint {
  /** On any clock, as long as it is the same for every fix. */
  timeMs: number;
  speedMps?: number;
  rpm?: number;
  gLat?: number;
  gLon?: number;
}

/** A trace's columns while they are filled. A missing speed is derived; RPM and G are held. */
export class GrowingTrace {
  firstFixMs = 0;
  private count = 0;
  private capacity = FIRST_CAPACITY;
  private hasSpeed = false;
  private isLastSpeedMissing = false;
  private columns: Trace = {
    tMs: new Float64Array(FIRST_CAPACITY),
    lat: new Float64Array(FIRST_CAPACITY),
    lon: new Float64Array(FIRST_CAPACITY),
    speedMps: new Float32Array(FIRST_CAPACITY),
    rpm: null,
    gLat: null,
    gLon: null,
  };

  push({ timeMs, lat, lon, speedMps, rpm, gLat, gLon }: RawFix): void {
    const at = this.count;
    if (at === this.capacity) this.grow();
    if (at === 0) this.firstFixMs = timeMs;
    this.count = at + 1;
    const { columns } = this;
    columns.tMs[at] = timeMs - this.firstFixMs;
    columns.lat[at] = lat;
    columns.lon[at] = lon;

    if (this.isLastSpeedMissing) this.deriveSpeed(at - 1);
    const isSpeedKnown = speedMps !== undefined && speedMps >= 0 && speedMps <= FASTEST_MPS;
    this.isLastSpeedMissing = !isSpeedKnown;
    if (isSpeedKnown) {
      columns.speedMps[at] = speedMps;
      this.hasSpeed ||= speedMps > 0;
    }

    // A column begins with its first value other than zero, so an all-zero channel stays absent.
    if (rpm || columns.rpm) columns.rpm = this.setOrHold(columns.rpm, at, rpm, MOST_RPM);
    if (gLat || columns.gLat) columns.gLat = this.setOrHold(columns.gLat, at, gLat, MOST_G);
    if (gLon || columns.gLon) columns.gLon = this.setOrHold(columns.gLon, at, gLon, MOST_G);
  }

  /** How many fixes have this time or a later one. */
  countSince(timeMs: number): number {
    const tMs = this.columns.tMs.subarray(0, this.count);
    const sinceMs = timeMs - this.firstFixMs;
    const at = indexAtOrBefore(tMs, sinceMs);
    return this.count - (tMs[at]! < sinceMs ? at + 1 : at);
  }

  /** Returns the fix that is then the last, if any is left. */
  dropLast(fixes: number): RawFix | null {
    this.count -= fixes;
    this.isLastSpeedMissing = false;
    return this.count > 0 ? this.fixAt(this.count - 1) : null;
  }

  /** The columns are views of longer ones, since copying a large trace would stall the screen. */
  finish(): Trace {
    const { columns, count } = this;
    if (!this.hasSpeed) this.replaceZeroSpeeds();
    if (this.isLastSpeedMissing) this.deriveSpeed(count - 1);
    return {
      tMs: columns.tMs.subarray(0, count),
      lat: columns.lat.subarray(0, count),
      lon: columns.lon.subarray(0, count),
      speedMps: columns.speedMps.subarray(0, count),
      rpm: columns.rpm && columns.rpm.subarray(0, count),
      gLat: columns.gLat && columns.gLat.subarray(0, count),
      gLon: columns.gLon && columns.gLon.subarray(0, count),
    };
  }

  private fixAt(at: number): RawFix {
    const { tMs, lat, lon } = this.columns;
    return { timeMs: this.firstFixMs + tMs[at]!, lat: lat[at]!, lon: lon[at]! };
  }

  private grow(): void {
    if (this.count >= LIMITS.fixes) throw new ImportRefusal('tooManyFixes');
    const capacity = Math.min(this.count * 2, LIMITS.fixes);
    const { tMs, lat, lon, speedMps, rpm, gLat, gLon } = this.columns;
    this.capacity = capacity;
    this.columns = {
      tMs: copyInto(new Float64Array(capacity), tMs),
      lat: copyInto(new Float64Array(capacity), lat),
      lon: copyInto(new Float64Array(capacity), lon),
      speedMps: copyInto(new Float32Array(capacity), speedMps),
      rpm: rpm && copyInto(new Float32Array(capacity), rpm),
      gLat: gLat && copyInto(new Float32Array(capacity), gLat),
      gLon: gLon && copyInto(new Float32Array(capacity), gLon),
    };
  }

  /** Stores `value`, or the one before it when it is missing or impossible. */
  private setOrHold(
    column: Float32Array | null,
    at: number,
    value: number | undefined,
    most: number,
  ): Float32Array | null {
    const isPossible = value !== undefined && value >= -most && value <= most;
    if (!column && !isPossible) return null;
    const filled = column ?? new Float32Array(this.capacity);
    filled[at] = isPossible ? value : (filled[at - 1] ?? 0);
    return filled;
  }

  private replaceZeroSpeeds(): void {
    for (let at = 0; at < this.count; at += 1) {
      if (this.columns.speedMps[at] === 0) this.deriveSpeed(at);
    }
  }

  /** From the fixes on either side, leaving out one that lies across a pause. */
  private deriveSpeed(at: number): void {
    const { tMs, speedMps } = this.columns;
    const from = at > 0 && tMs[at]! - tMs[at - 1]! < PAUSE_MS ? at - 1 : at;
    const to = at + 1 < this.count && tMs[at + 1]! - tMs[at]! < PAUSE_MS ? at + 1 : at;
    const metres = distanceM(this.fixAt(from), this.fixAt(to));
    this.setOrHold(speedMps, at, (metres * 1000) / (tMs[to]! - tMs[from]!), FASTEST_MPS);
  }
}

function copyInto<Column extends Float32Array | Float64Array>(
  larger: Column,
  column: Column,
): Column {
  larger.set(column);
  return larger;
}
