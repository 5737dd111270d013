import type { Checkpoint } from '../../src/domain/longJob';
import type { Trace } from '../../src/domain/traces/trace';
import { TraceBuilder } from '../../src/domain/traces/TraceBuilder';
import { createCar } from '../simulation/car';
import type { DemoRun } from './days';

const PAST_THE_LINE_MS = 3000;
const FIXES_PER_STEP = 250;

/** The run's trace. Unlike `simulateStint`, it lets the screen draw on the way. */
export async function drive({ session, stint }: DemoRun, checkpoint: Checkpoint): Promise<Trace> {
  const car = createCar(stint);
  const fixCount = ((car.crossingMs(stint.laps) + PAST_THE_LINE_MS) * stint.rateHz) / 1000;
  const hasRpm = session.source === 'gpsLogger';
  const builder = new TraceBuilder();
  for (let fix = 0; fix < fixCount; fix += 1) {
    if (fix % FIXES_PER_STEP === 0) await checkpoint(fix / fixCount);
    const { tMs, lat, lon, speedMps, rpm } = car.fixAt((fix * 1000) / stint.rateHz, stint.noiseM);
    builder.add({ timeMs: tMs, lat, lon, speedMps, rpm: hasRpm ? rpm : undefined });
  }
  return builder.build()!.trace;
}
