import { distanceM, METRES_PER_DEGREE_LAT, type GeoPoint } from '../geo';
import { ImportRefusal } from '../importRefusal';
import { LIMITS } from '../limits';
import type { Trace } from './trace';

const FIRST_CAPACITY = 1024;
/** No car does more, so a larger value is a garbled one. */
const MOST = { speedMps: 150, rpm: 30_000, g: 10 };
const GPS_WANDER_M = 20;
/** A first or last fix this long apart from the rest has a garbled time. */
const STRAY_MS = 60_000;

/** A fix as a file has it. A channel that is left out or NaN is missing. */
export interface RawFix extends GeoPoint {
  /** On any clock, as long as it is the same for every fix. */
  timeMs: number;
  speedMps?: number;
  rpm?: number;
  gLat?: number;
  gLon?: number;
}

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
  private columns = emptyColumns(FIRST_CAPACITY);
  private count = 0;
  private damagedFixes = 0;
  private firstFixMs = 0;
  private readonly has = { speed: false, rpm: false, gLat: false, gLon: false };
  private kept: RawFix | null = null;
  /** The newest fix waits here, since only the one after it can show that it was garbled. */
  private waiting: RawFix | null = null;

  /** Holds on to `fix`, so pass a new object each time. */
  add(fix: RawFix): void {
    const { kept, waiting } = this;
    const { timeMs, lat, lon } = fix;
    if (lat === 0 && lon === 0) return;
    const isOnEarth = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
    if (isOnEarth) this.positionsOffered += 1;
    if (timeMs === waiting?.timeMs) return;
    if (!isOnEarth || !Number.isFinite(timeMs) || (kept && timeMs <= kept.timeMs)) {
      this.damagedFixes += 1;
      return;
    }
    this.waiting = fix;
    if (!waiting) return;
    if (fitsBetween(kept, waiting, fix)) this.keep(waiting);
    else this.damagedFixes += 1;
  }

  /** Call once, after the last fix. Null when no fix was usable. */
  build(): BuiltTrace | null {
    if (!this.waiting) return null;
    if (!this.kept || followsClosely(this.kept, this.waiting)) this.keep(this.waiting);
    else this.damagedFixes += 1;

    const { columns, count, has } = this;
    if (!has.speed) this.replaceZeroSpeeds();
    if (Number.isNaN(columns.speedMps[count - 1])) this.deriveSpeed(count - 1);
    const trace = {
      tMs: columns.tMs.slice(0, count),
      lat: columns.lat.slice(0, count),
      lon: columns.lon.slice(0, count),
      speedMps: columns.speedMps.slice(0, count),
      rpm: has.rpm ? columns.rpm.slice(0, count) : null,
      gLat: has.gLat ? columns.gLat.slice(0, count) : null,
      gLon: has.gLon ? columns.gLon.slice(0, count) : null,
    };
    return { trace, firstFixMs: this.firstFixMs, damagedFixes: this.damagedFixes };
  }

  private keep(fix: RawFix): void {
    const at = this.count;
    if (at === this.columns.tMs.length) this.grow();
    if (at === 0) this.firstFixMs = fix.timeMs;
    const { columns, has } = this;
    const { speedMps = NaN } = fix;
    const hasSpeed = speedMps >= 0 && speedMps <= MOST.speedMps;
    columns.tMs[at] = fix.timeMs - this.firstFixMs;
    columns.lat[at] = fix.lat;
    columns.lon[at] = fix.lon;
    columns.speedMps[at] = hasSpeed ? speedMps : NaN;
    if (hasSpeed && speedMps > 0) has.speed = true;
    if (setOrHold(columns.rpm, at, fix.rpm, MOST.rpm) !== 0) has.rpm = true;
    if (setOrHold(columns.gLat, at, fix.gLat, MOST.g) !== 0) has.gLat = true;
    if (setOrHold(columns.gLon, at, fix.gLon, MOST.g) !== 0) has.gLon = true;
    this.count = at + 1;
    this.kept = fix;
    if (at > 0 && Number.isNaN(columns.speedMps[at - 1])) this.deriveSpeed(at - 1);
  }

  private grow(): void {
    if (this.count >= LIMITS.fixes) throw new ImportRefusal('tooManyFixes');
    const larger = emptyColumns(Math.min(this.count * 2, LIMITS.fixes));
    for (const name of Object.keys(larger) as (keyof Trace)[]) larger[name].set(this.columns[name]);
    this.columns = larger;
  }

  private replaceZeroSpeeds(): void {
    for (let at = 0; at < this.count; at += 1) {
      if (this.columns.speedMps[at] === 0) this.deriveSpeed(at);
    }
  }

  /** From the fixes on either side, leaving out one that lies across a pause. */
  private deriveSpeed(at: number): void {
    const { tMs, lat, lon, speedMps } = this.columns;
    const from = at > 0 && tMs[at]! - tMs[at - 1]! < STRAY_MS ? at - 1 : at;
    const to = at + 1 < this.count && tMs[at + 1]! - tMs[at]! < STRAY_MS ? at + 1 : at;
    const metres = distanceM(
      { lat: lat[from]!, lon: lon[from]! },
      { lat: lat[to]!, lon: lon[to]! },
    );
    const derivedMps = from === to ? 0 : (metres * 1000) / (tMs[to]! - tMs[from]!);
    setOrHold(speedMps, at, derivedMps, MOST.speedMps);
  }
}

function emptyColumns(capacity: number): { [Name in keyof Trace]: NonNullable<Trace[Name]> } {
  return {
    tMs: new Float64Array(capacity),
    lat: new Float64Array(capacity),
    lon: new Float64Array(capacity),
    speedMps: new Float32Array(capacity),
    rpm: new Float32Array(capacity),
    gLat: new Float32Array(capacity),
    gLon: new Float32Array(capacity),
  };
}

/** Stores and returns `value`, or the one before it when it is missing or impossible. */
function setOrHold(
  column: Float32Array,
  at: number,
  value: number | undefined,
  most: number,
): number {
  const isPossible = value !== undefined && value >= -most && value <= most;
  column[at] = isPossible ? value : (column[at - 1] ?? 0);
  return column[at];
}

function isWithinReach(from: RawFix, to: RawFix): boolean {
  const reachM = GPS_WANDER_M + (MOST.speedMps * (to.timeMs - from.timeMs)) / 1000;
  // This runs for every fix, and the rough upper bound nearly always settles it.
  const atMostM =
    (Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon)) * METRES_PER_DEGREE_LAT;
  return atMostM <= reachM || distanceM(from, to) <= reachM;
}

function followsClosely(from: RawFix, to: RawFix): boolean {
  const stepMs = to.timeMs - from.timeMs;
  return stepMs > 0 && stepMs < STRAY_MS && isWithinReach(from, to);
}

/** False for a fix that leaps, in time or in place, where the next one doesn't follow. */
function fitsBetween(before: RawFix | null, fix: RawFix, after: RawFix): boolean {
  if (!before) return followsClosely(fix, after);
  return fix.timeMs < after.timeMs && (isWithinReach(before, fix) || isWithinReach(fix, after));
}
