import { millisecondsInDay } from 'date-fns/constants';
import { writeVbo } from '../src/telemetry/vbo/writeVbo';
import { CIRCUITS } from './simulation/circuits';
import { simulateStint } from './simulation/stint';

const [circuit] = CIRCUITS;

/** A logger's file of five timed laps, driven by the simulated car yesterday morning. */
export function sampleRecording(nowMs: number): { name: string; text: string } {
  // With the live car's seed it would have the same lap times, and be taken for the same run.
  const { trace } = simulateStint({ circuit, seed: 2, laps: 5, rateHz: 10, noiseM: 0.5 });
  const startedAtMs = new Date(nowMs - millisecondsInDay).setUTCHours(10, 30, 0, 0);
  const text = [...writeVbo({ trace, startedAtMs, line: circuit.line })].join('');
  return { name: `${circuit.name}.vbo`, text };
}
