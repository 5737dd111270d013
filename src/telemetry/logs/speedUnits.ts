import { median } from 'simple-statistics';
import { distanceM } from '../../domain/geo';
import type { Checkpoint } from '../../domain/longJob';
import type { Trace } from '../../domain/traces/trace';
import { SPEED_UNITS } from '../../domain/units';

/** Metres a second in one of each unit. */
export const MPS_PER = {
  kmh: 1 / SPEED_UNITS.metric.perStored,
  mph: 1 / SPEED_UNITS.imperial.perStored,
  knot: 1852 / 3600,
  mps: 1,
} as const;

const SPELLINGS = [
  [/km\/?h|kph/, MPS_PER.kmh],
  [/mph|mi\/h/, MPS_PER.mph],
  [/knots?|\bkts?\b|\bkn\b/, MPS_PER.knot],
  [/\bm[/p]?s\b/, MPS_PER.mps],
] as const;

const STRETCHES_COMPARED = 500;
const STRETCH_MS = 400;
const MOVING_MPS = 1.5;
const FIXES_PER_STEP = 50_000;

/** Metres a second in the unit that a lower-case label names, or null when it names none. */
export function statedMpsPerUnit(label: string): number | null {
  return SPELLINGS.find(([spelling]) => spelling.test(label))?.[1] ?? null;
}

/** How fast a trace's positions move for each unit of its speed: 1 when the two agree. */
export function pathPerSpeed({ tMs, lat, lon, speedMps }: Trace): number {
  const ratios: number[] = [];
  const stride = Math.ceil(tMs.length / STRETCHES_COMPARED);
  for (let from = 0; from < tMs.length - 1; from += stride) {
    let to = from + 1;
    while (to < tMs.length - 1 && tMs[to]! - tMs[from]! < STRETCH_MS) to += 1;
    const statedMps = (speedMps[from]! + speedMps[to]!) / 2;
    const metres = distanceM(
      { lat: lat[from]!, lon: lon[from]! },
      { lat: lat[to]!, lon: lon[to]! },
    );
    const pathMps = (metres * 1000) / (tMs[to]! - tMs[from]!);
    if (statedMps > MOVING_MPS && metres > 0) ratios.push(pathMps / statedMps);
  }
  return ratios.length > 0 ? median(ratios) : 1;
}

/** Rescales unlabelled speeds that were read as km/h to the unit that the positions bear out. */
export async function correctSpeedUnit(trace: Trace, checkpoint: Checkpoint): Promise<void> {
  const measured = pathPerSpeed(trace) * MPS_PER.kmh;
  const error = (unit: number): number => Math.abs(Math.log(unit / measured));
  const unit = Object.values(MPS_PER).reduce((best, next) =>
    error(next) < error(best) ? next : best,
  );
  if (unit === MPS_PER.kmh) return;
  const scale = unit / MPS_PER.kmh;
  for (let from = 0; from < trace.speedMps.length; from += FIXES_PER_STEP) {
    await checkpoint(1);
    const speeds = trace.speedMps.subarray(from, from + FIXES_PER_STEP);
    speeds.set(speeds.map((speed) => speed * scale));
  }
}
