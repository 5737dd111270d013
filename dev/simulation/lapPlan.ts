import type { Road } from './road';

const GRIP_MPS2 = 11.5;
const BRAKING_MPS2 = 10;
const TRACTION_MPS2 = 5;
const POWER_W_PER_KG = 135;
const DRAG_PER_M = 0.0004;
/** Even at the limit of grip, a driver is on one pedal or the other. */
const LEAST_PEDAL = 0.1;

/** How a lap is driven: a speed and a time for each point of the road. */
export interface LapPlan {
  speedMps: Float64Array;
  elapsedMs: Float64Array;
  timeMs: number;
}

interface LapStart {
  point: number;
  speedMps: number;
}

/** The share of braking or traction that cornering leaves. */
function spareGrip(speedMps: number, limitMps: number): number {
  return Math.sqrt(Math.max(LEAST_PEDAL ** 2, 1 - (speedMps / limitMps) ** 4));
}

/** `commitments` holds, for each corner, the share of the car's grip and brakes that is used. */
export function planLap(road: Road, start: LapStart, commitments: readonly number[]): LapPlan {
  const last = road.x.length - 1;
  const commitmentAt = (point: number): number => commitments[road.corner[point]! - 1]!;
  const limitMps = road.radiusM.map((radius, i) => Math.sqrt(GRIP_MPS2 * commitmentAt(i) * radius));

  const speedMps = new Float64Array(last + 1);
  speedMps[start.point] = start.speedMps;
  for (let i = start.point; i < last; i += 1) {
    const speed = speedMps[i]!;
    const push = Math.min(TRACTION_MPS2 * spareGrip(speed, limitMps[i]!), POWER_W_PER_KG / speed);
    const gain = 2 * (push - DRAG_PER_M * speed ** 2) * road.stepM;
    speedMps[i + 1] = Math.min(limitMps[i + 1]!, Math.sqrt(speed ** 2 + gain));
  }
  for (let i = last; i > start.point; i -= 1) {
    const speed = speedMps[i]!;
    const braking = BRAKING_MPS2 * commitmentAt(i) * spareGrip(speed, limitMps[i]!);
    speedMps[i - 1] = Math.min(speedMps[i - 1]!, Math.sqrt(speed ** 2 + 2 * braking * road.stepM));
  }

  const elapsedMs = new Float64Array(last + 1);
  for (let i = start.point; i < last; i += 1) {
    elapsedMs[i + 1] = elapsedMs[i]! + (2000 * road.stepM) / (speedMps[i]! + speedMps[i + 1]!);
  }
  return { speedMps, elapsedMs, timeMs: elapsedMs[last]! };
}

/** The commitments with one corner taken just timidly enough to cost `lossMs`. */
export function easeOff(
  road: Road,
  start: LapStart,
  commitments: readonly number[],
  { corner, lossMs }: { corner: number; lossMs: number },
): number[] {
  const targetMs = planLap(road, start, commitments).timeMs + lossMs;
  const eased = [...commitments];
  let [timid, bold] = [0, commitments[corner - 1]!];
  while (bold - timid > 1e-5) {
    const middle = (timid + bold) / 2;
    eased[corner - 1] = middle;
    if (planLap(road, start, eased).timeMs > targetMs) timid = middle;
    else bold = middle;
  }
  return eased;
}
