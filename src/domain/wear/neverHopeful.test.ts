import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { sum } from 'simple-statistics';
import { expect, it } from 'vitest';
import { drivingOf, fluid, pads } from '../../../test/logbook/garage';
import { calendarDateOf } from '../calendar';
import { momentAt, type Run } from './driving';
import { wearOf } from './wear';

// Each test makes up what really happened over a weekend, and holds the estimate against it.

const MINUTE_MS = 60_000;
const SATURDAY_MS = new Date(2027, 4, 15, 8).getTime();
const MM_PER_HOUR = 0.5;
const LIFE_HOURS = (12 - 3) / MM_PER_HOUR;
const FLOAT_ERROR = 1e-6;
const SEEDED = { seed: 7, numRuns: 400 };

const minutes = (min: number, max: number) =>
  fc.integer({ min, max }).map((count) => count * MINUTE_MS);

interface Stint {
  restMs: number;
  drivenMs: number;
  loggedAfterMs: number;
  isTyped: boolean;
}

function oneAfterAnother(stints: Stint[]) {
  let endMs = SATURDAY_MS;
  return stints.map((stint) => {
    const startMs = endMs + stint.restMs;
    endMs = startMs + stint.drivenMs;
    return { ...stint, startMs, endMs };
  });
}

function asLogged({ startMs, endMs, ...stint }: ReturnType<typeof oneAfterAnother>[number]): Run {
  const date = calendarDateOf(startMs);
  const isTyped = stint.isTyped && calendarDateOf(endMs) === date;
  return {
    date,
    drivenMs: stint.drivenMs,
    clock: isTyped ? undefined : { startMs, endMs },
    savedMs: endMs + stint.loggedAfterMs,
  };
}

function weekendOf([stints, fittedAfterMs, measuredAfterMs]: [Stint[], number, number]) {
  const driven = oneAfterAnother(stints);
  const fittedMs = SATURDAY_MS + fittedAfterMs;
  const measuredMs = fittedMs + measuredAfterMs;
  const hoursOnPart = (runs: typeof driven, untilMs: number) =>
    sum(
      runs.map((run) =>
        Math.max(Math.min(run.endMs, untilMs) - Math.max(run.startMs, fittedMs), 0),
      ),
    ) / millisecondsInHour;
  const fitted = { installedOn: momentAt(fittedMs).date, installedAt: momentAt(fittedMs).at };
  const measured = { measuredOn: momentAt(measuredMs).date, measuredAt: momentAt(measuredMs).at };
  const timed = driven.filter((run) => !run.isTyped);

  return {
    driving: drivingOf(driven.map(asLogged)),
    fluid: fluid({ ...fitted, serviceLifeHours: LIFE_HOURS }),
    pads: pads({
      ...fitted,
      ...measured,
      currentValue: 12 - MM_PER_HOUR * hoursOnPart(driven, measuredMs),
    }),
    trueHoursLeft: LIFE_HOURS - hoursOnPart(driven, Infinity),
    timedHoursBeforeMeasuring: hoursOnPart(timed, measuredMs),
  };
}

function weekends(isTyped: fc.Arbitrary<boolean>) {
  const stint = fc.record({
    restMs: minutes(1, 600),
    drivenMs: minutes(5, 90),
    loggedAfterMs: minutes(0, 3000),
    isTyped,
  });
  return fc
    .tuple(fc.array(stint, { minLength: 3, maxLength: 10 }), minutes(0, 1500), minutes(1, 2500))
    .map(weekendOf);
}

it('gives the true hours left from GPS-timed laps, whenever they are imported', () => {
  fc.assert(
    fc.property(weekends(fc.constant(false)), (weekend) => {
      fc.pre(weekend.timedHoursBeforeMeasuring >= 0.5);

      const { hoursLeft } = wearOf(weekend.pads, weekend.driving);

      expect(hoursLeft).toBeCloseTo(weekend.trueHoursLeft, 6);
    }),
    SEEDED,
  );
});

it('gives no estimate from under half an hour of GPS-timed laps, whatever follows', () => {
  fc.assert(
    fc.property(weekends(fc.constant(false)), (weekend) => {
      fc.pre(weekend.timedHoursBeforeMeasuring < 0.5);

      expect(wearOf(weekend.pads, weekend.driving).hoursLeft).toBeNull();
    }),
    SEEDED,
  );
});

it('never gives pads more hours than they have when some laps are typed', () => {
  fc.assert(
    fc.property(weekends(fc.boolean()), (weekend) => {
      fc.pre(weekend.timedHoursBeforeMeasuring >= 0.5);

      const { hoursLeft } = wearOf(weekend.pads, weekend.driving);

      expect(hoursLeft).toBeLessThan(weekend.trueHoursLeft + FLOAT_ERROR);
    }),
    SEEDED,
  );
});

it('never gives a fluid more hours than it has', () => {
  fc.assert(
    fc.property(weekends(fc.boolean()), (weekend) => {
      const { hoursLeft } = wearOf(weekend.fluid, weekend.driving);

      expect(hoursLeft).toBeLessThan(weekend.trueHoursLeft + FLOAT_ERROR);
    }),
    SEEDED,
  );
});
