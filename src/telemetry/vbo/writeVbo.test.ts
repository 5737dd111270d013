import { expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { simulateStint } from '../../../dev/simulation/stint';
import { driveLaps, loopPlane, startFinish } from '../../../test/laps/driving';
import { importText, lapTimesMs } from '../../../test/telemetry/loggerFiles';
import { centreOf, type TimingLine } from '../../domain/laps/timingLine';
import { writeVbo, type VboSession } from './writeVbo';

const [circuit] = CIRCUITS;
const { trace } = simulateStint({ circuit, laps: 3, rateHz: 18, noiseM: 1 });
const startedAtMs = Date.parse('2026-05-16T23:57:12.345Z');

function vboOf(session: Partial<VboSession>) {
  return [...writeVbo({ trace, startedAtMs, line: circuit.line, ...session })].join('');
}

it.each<TimingLine>([circuit.line, { kind: 'centre', centre: centreOf(circuit.line) }])(
  'gives the same lap times when read back, with a line set by its $kind',
  async (line) => {
    const recording = await importText(vboOf({ line }));

    const [first, second, third] = lapTimesMs({ trace }, line).map((ms) => expect.closeTo(ms, -1));
    expect(lapTimesMs(recording, recording.gate)).toEqual([first, second, third]);
  },
);

it('keeps the start to the millisecond', async () => {
  expect((await importText(vboOf({}))).startedAtMs).toBe(startedAtMs);
});

it('keeps speed, RPM and G', async () => {
  const gLat = trace.speedMps.map(() => -1.25);
  const gLon = trace.speedMps.map(() => 0.5);

  const { trace: read } = await importText(vboOf({ trace: { ...trace, gLat, gLon } }));

  expect(read.speedMps[900]).toBeCloseTo(trace.speedMps[900]!);
  expect(read.rpm?.[900]).toBe(Math.round(trace.rpm![900]!));
  expect(read).toMatchObject({ gLat, gLon });
});

it('writes no gate for a layout without a line', () => {
  expect(vboOf({ line: null })).not.toContain('[laptiming]');
});

it.each([
  [0, 1],
  [1, 0],
])("puts the gate's second point behind the line, drawn from end %i to end %i", (from, to) => {
  const line: TimingLine = { kind: 'ends', ends: [startFinish.ends[from], startFinish.ends[to]] };

  const [, secondLon] = /Start +\S+ \S+ (\S+)/.exec(vboOf({ trace: driveLaps([90]), line }))!;

  expect(loopPlane.x(Number(secondLon) / -60)).toBeCloseTo(-50);
});
