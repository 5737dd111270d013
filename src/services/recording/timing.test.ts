import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { simulateStint } from '../../../dev/simulation/stint';
import { driveLaps, driveLoops, loopPlane, pointOnLoop } from '../../../test/laps/driving';
import { givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import {
  deliver,
  lapTimings,
  liveOn,
  phoneFixes,
  recordingPhone,
  stopAndListLaps,
} from '../../../test/logbook/recording';
import { offlinePhone } from '../../../test/phone/testPhone';
import type { GpsFix } from '../../device/recording';

const threeLaps = phoneFixes(driveLaps([92, 90, 91]));

async function lapsFrom(fixes: GpsFix[]) {
  const phone = await recordingPhone();
  await deliver(phone, fixes);
  return stopAndListLaps(phone);
}

function withFixAt(second: number, changes: Partial<GpsFix>) {
  return threeLaps.map((fix, i) => (i === second ? { ...fix, ...changes } : fix));
}

describe('laps at Stop', () => {
  it('times 90.37 s laps at 1 Hz to within 0.02 s', async () => {
    const [, ...timed] = await lapsFrom(phoneFixes(driveLoops({ loops: 6, lapSeconds: 90.37 })));

    expect(timed).toHaveLength(5);
    for (const lap of timed) expect(Math.abs(lap.timeMs - 90_370)).toBeLessThanOrEqual(20);
  });

  it.each(CIRCUITS)('equal those from importing the same trace of $name', async (circuit) => {
    const { trace } = simulateStint({ circuit, laps: 5, rateHz: 1, noiseM: 3 });
    const phone = await offlinePhone();
    const layoutId = await givenLayout(phone.database, { line: circuit.line });
    const eventId = await givenEvent(phone.database, { layoutId });

    await phone.services.recorder.start({ kind: 'event', eventId });
    await deliver(phone, phoneFixes(trace));
    const recorded = await stopAndListLaps(phone);

    const importedId = await givenSession(phone.database, eventId, trace);
    expect(recorded).toHaveLength(6);
    expect(recorded).toEqual(await lapTimings(phone, importedId));
  });

  it.each([
    ['a wild fix beyond the line', withFixAt(170, loopPlane.toGeo(30, 0))],
    ['a fix that leaps three seconds ahead, over the line', withFixAt(178, pointOnLoop(0.003))],
    ['a vague fix just over the line', withFixAt(179, { ...pointOnLoop(0.001), accuracyM: 80 })],
    ['a fix dated next week', withFixAt(50, { timestampMs: Date.UTC(2027, 4, 22) })],
    ['speeds that Android doesn’t know', threeLaps.map((fix) => ({ ...fix, speedMps: 0 }))],
    [
      'speeds and accuracies that iOS doesn’t know',
      threeLaps.map((fix) => ({ ...fix, speedMps: -1, accuracyM: -1 })),
    ],
  ])('are unchanged by %s', async (_, fixes) => {
    expect(await lapsFrom(fixes)).toEqual(await lapsFrom(threeLaps));
  });
});

describe('a disordered stream', () => {
  const each = <Value>(value: fc.Arbitrary<Value>) =>
    fc.array(value, { minLength: threeLaps.length, maxLength: threeLaps.length });
  const staleFix = fc
    .record({ ageMs: fc.integer({ min: 6000, max: 2 * millisecondsInHour }), percent: fc.nat(100) })
    .map(({ ageMs, percent }) => ({
      ...threeLaps[0]!,
      ...pointOnLoop(percent / 100),
      timestampMs: threeLaps[0]!.timestampMs - ageMs,
    }));
  /** Each fix arrives once or twice, up to 20 s late. */
  const lateAndRepeated = each(fc.array(fc.nat(20_000), { minLength: 1, maxLength: 2 })).map(
    (delaysMs) =>
      threeLaps
        .flatMap((fix, i) =>
          delaysMs[i]!.map((delayMs) => ({ fix, atMs: fix.timestampMs + delayMs })),
        )
        .sort((a, b) => a.atMs - b.atMs)
        .map(({ fix }) => fix),
  );
  const stream = fc
    .tuple(fc.array(staleFix, { maxLength: 3 }), lateAndRepeated)
    .map((parts) => parts.flat());

  it('gives the laps of a clean one, both live and at Stop', async () => {
    const cleanLaps = await lapsFrom(threeLaps);

    const sameLaps = fc.asyncProperty(
      stream,
      fc.integer({ min: 1, max: 8 }),
      async (fixes, batchSize) => {
        const phone = await recordingPhone();
        const overlapping = [];
        for (let i = 0; i < fixes.length; i += batchSize) {
          overlapping.push(phone.services.recorder.receive(fixes.slice(i, i + batchSize)));
        }
        await Promise.all(overlapping);

        expect(liveOn(phone)).toMatchObject({ lastLap: cleanLaps[3], bestLap: cleanLaps[2] });
        expect(await stopAndListLaps(phone)).toEqual(cleanLaps);
      },
    );
    await fc.assert(sameLaps, { seed: 3, numRuns: 25 });
  });
});

describe('while driving', () => {
  it('predicts the time lost to the best lap', async () => {
    const phone = await recordingPhone();
    const halfWayRoundLapTwo = 87 + 90 + 47;

    await deliver(phone, phoneFixes(driveLaps([90, 94])).slice(0, halfWayRoundLapTwo + 1));

    expect(liveOn(phone)?.deltaMs).toBeCloseTo(2000, -2);
  });

  it('runs the lap clock from the crossing, though the phone’s clock is a day out', async () => {
    const phone = await recordingPhone();
    const { clock } = phone.device;
    clock.set(clock.now() + 24 * millisecondsInHour);

    // The out-lap ends 86.85 s after the first fix.
    await deliver(phone, phoneFixes(driveLoops({ loops: 2 })).slice(0, 101));

    expect(clock.steadyMs() - liveOn(phone)!.lapStartSteadyMs!).toBeCloseTo(13_150, -1);
  });

  it('doesn’t turn the lap clock back when a fix comes late', async () => {
    const phone = await recordingPhone();
    await deliver(phone, threeLaps.slice(0, 100));
    const { lapStartSteadyMs } = liveOn(phone)!;

    phone.device.clock.advance(3000);
    await deliver(phone, threeLaps.slice(100, 101));

    expect(liveOn(phone)).toMatchObject({ lapStartSteadyMs });
  });
});
