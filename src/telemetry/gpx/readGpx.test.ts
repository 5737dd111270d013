import { expect, it } from 'vitest';
import {
  DRIVE,
  gpxFile,
  importText,
  isoTime,
  LAP_TIMES_MS,
  lapTimesMs,
  STARTED_AT_MS,
} from '../../../test/telemetry/loggerFiles';

it('gives the laps that were driven', async () => {
  expect(lapTimesMs(await importText(gpxFile()))).toEqual(LAP_TIMES_MS);
});

it('starts at the first point, not at the time under metadata', async () => {
  expect((await importText(gpxFile())).startedAtMs).toBe(STARTED_AT_MS);
});

it('reads a file that is all on one line', async () => {
  expect(await importText(gpxFile().replaceAll('\n', ''))).toEqual(await importText(gpxFile()));
});

it('derives speed where there is none', async () => {
  expect((await importText(gpxFile())).trace.speedMps[9]).toBeCloseTo(DRIVE[9]!.speedMps, 1);
});

it('reads a speed under extensions, whatever its prefix', async () => {
  const gpx = gpxFile({
    inPoint: (fix) => `<time>${isoTime(fix)}</time><extensions><x:speed>40</x:speed></extensions>`,
  });

  expect((await importText(gpx)).trace.speedMps[9]).toBe(40);
});

it('takes the line from the waypoint named Start', async () => {
  const waypoints = `<wpt lat="47.2" lon="14.7"><name>Start</name></wpt>
    <wpt lat="47.3" lon="14.8"><name>Split 1</name></wpt>`;

  const { gate } = await importText(gpxFile({ waypoints }));

  expect(gate).toEqual({ kind: 'centre', centre: { lat: 47.2, lon: 14.7 } });
});

it('carries on past broken markup', async () => {
  const recording = await importText(gpxFile().replace('09:59:00.000Z</time>', '09:5</tim#>'));

  expect([recording.skippedRows, lapTimesMs(recording)]).toEqual([1, LAP_TIMES_MS]);
});

it('carries on past an ampersand that the writer did not escape', async () => {
  const gpx = gpxFile({ waypoints: '<name>Cars & coffee</name>' });

  expect(lapTimesMs(await importText(gpx))).toEqual(LAP_TIMES_MS);
});

it('gives the whole points of a file that was cut off', async () => {
  const { trace, isCutOff } = await importText(gpxFile().slice(0, -50));

  expect([trace.tMs.length, isCutOff]).toEqual([DRIVE.length - 1, true]);
});

it('refuses a route without times', async () => {
  const route = gpxFile({ inPoint: () => '' });

  await expect(importText(route)).rejects.toMatchObject({ reason: 'noTimes' });
});
