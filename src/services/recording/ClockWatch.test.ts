import { expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import {
  deliver,
  phoneFixes,
  recordingPhone,
  stopAndListLaps,
} from '../../../test/logbook/recording';

const threeLaps = phoneFixes(driveLaps([92, 90, 91]));
const IN_LAP_TWO = 220;

/** Each timed lap's seconds, or the reason that it is invalid. */
async function lapsWithClockSet({ bySeconds, movesStamps = true }) {
  const phone = await recordingPhone();
  const { clock } = phone.device;
  const stampsByMs = movesStamps ? bySeconds * 1000 : 0;

  await deliver(phone, threeLaps.slice(0, IN_LAP_TWO));
  clock.set(clock.now() + bySeconds * 1000);
  await deliver(
    phone,
    threeLaps
      .slice(IN_LAP_TWO)
      .map((fix) => ({ ...fix, timestampMs: fix.timestampMs + stampsByMs })),
  );

  const [, ...timed] = await stopAndListLaps(phone);
  return timed.map((lap) => lap.invalidReason ?? Math.round(lap.timeMs / 100) / 10);
}

it.each([0.4, 1, 30, 3600])(
  'times every lap though the clock is set back %d s',
  async (seconds) => {
    expect(await lapsWithClockSet({ bySeconds: -seconds })).toEqual([92, 90, 91]);
  },
);

it.each([1, 3, 3600])('marks the lap in which the clock is set ahead %d s', async (bySeconds) => {
  expect(await lapsWithClockSet({ bySeconds })).toEqual([92, 'gpsGap', 91]);
});

it.each([-3, 3])('leaves fixes in GPS time alone when the clock moves %d s', async (bySeconds) => {
  expect(await lapsWithClockSet({ bySeconds, movesStamps: false })).toEqual([92, 90, 91]);
});
