import { expect, it } from 'vitest';
import {
  DRIVE,
  gga,
  importText,
  LAP_TIMES_MS,
  lapTimesMs,
  nmeaFile,
  rmc,
  STARTED_AT_MS,
} from '../../../test/telemetry/loggerFiles';

it('gives the laps that were driven', async () => {
  expect(lapTimesMs(await importText(nmeaFile()))).toEqual(LAP_TIMES_MS);
});

it('takes the date from RMC', async () => {
  expect((await importText(nmeaFile())).startedAtMs).toBe(STARTED_AT_MS);
});

it("makes one fix of a GGA and an RMC, with the RMC's speed", async () => {
  const { trace } = await importText(nmeaFile((fix) => gga(fix) + rmc({ ...fix, speedMps: 40 })));

  expect([trace.tMs.length, trace.speedMps[9]]).toEqual([DRIVE.length, expect.closeTo(40)]);
});

it('gives laps but no date from GGA alone', async () => {
  const recording = await importText(nmeaFile(gga));

  expect([recording.startedAtMs, lapTimesMs(recording)]).toEqual([null, LAP_TIMES_MS]);
});

it('times a lap that spans UTC midnight', async () => {
  const startedAtMs = Date.parse('2026-05-16T23:58:30Z');

  const recording = await importText(nmeaFile((fix) => rmc(fix, { startedAtMs })));

  expect(lapTimesMs(recording)).toEqual(LAP_TIMES_MS);
});

it('keeps the sentence that was run onto a cut one', async () => {
  const nmea = nmeaFile((fix, at) => (at === 100 ? rmc(fix).slice(0, 25) : rmc(fix)));

  const { trace, skippedRows } = await importText(nmea);

  expect([trace.tMs.length, skippedRows]).toEqual([DRIVE.length - 1, 1]);
});

it('refuses a log whose every fix is void', async () => {
  const nmea = nmeaFile((fix) => rmc(fix, { status: 'V' }));

  await expect(importText(nmea)).rejects.toThrow('No GPS data found');
});
