import { describe, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { aliveDriveVideo } from '../../../test/video/aliveDrive';
import { patched, text } from '../../../test/video/bytes';
import { CAR_CLOCK, STEADY, type CarVideoOptions } from '../../../test/video/car';
import { marlinVideo } from '../../../test/video/marlin';
import { importVideo, lapSecondsOf } from '../../../test/video/reading';

const LAPS = [61.37, 60.52];
const stint = driveLaps(LAPS, { rateHz: 10 });

const RECORDERS: Record<string, (options?: CarVideoOptions) => Uint8Array> = {
  'Marlin with full records': (options) => marlinVideo(stint, options),
  'Marlin with differences': (options) => marlinVideo(stint, { ...options, hasDifferences: true }),
  'older AliveDrive': (options) => aliveDriveVideo(stint, options),
  'newer AliveDrive': (options) => aliveDriveVideo(stint, { ...options, firmware: 'newer' }),
};

describe.each(Object.entries(RECORDERS))('a video from %s', (_, record) => {
  it('gives true laps', async () => {
    expect(lapSecondsOf(await importVideo(record()))).toEqual(LAPS);
  });

  it('gives speed, RPM and G', async () => {
    const { trace } = await importVideo(record());

    expect(trace.speedMps[703]).toBeCloseTo(stint.speedMps[703]!, 2);
    expect(trace.rpm![703]).toBeCloseTo(STEADY.rpm, 0);
    expect(trace.gLat![703]).toBeCloseTo(STEADY.gLat, 3);
    expect(trace.gLon![703]).toBeCloseTo(STEADY.gLon, 3);
  });

  it('reports no damage when it has none', async () => {
    expect(await importVideo(record())).toMatchObject({ skippedRows: 0, isCutOff: false });
  });

  it("is dated by the car's clock, as local time", async () => {
    expect((await importVideo(record())).startedAtMs).toBe(new Date(CAR_CLOCK).getTime());
  });

  it('starts playing before the trace when GPS locked late', async () => {
    const { chapters } = await importVideo(record({ isLockedAt: (tMs) => tMs >= 20_000 }));

    expect(chapters).toMatchObject([{ fileIndex: 0, startMs: -20_000 }]);
  });

  it("gives the car's own lap marks in trace time", async () => {
    const video = record({ lapMarksMs: [59_222, 120_592], isLockedAt: (tMs) => tMs >= 20_000 });

    expect((await importVideo(video)).lapMarksMs).toEqual([39_222, 100_592]);
  });

  it('gives the laps that an unfinished copy holds', async () => {
    const video = record({ isIndexFirst: true });

    const recording = await importVideo(video.subarray(0, Math.floor(video.length * 0.85)));

    expect(lapSecondsOf(recording)).toEqual([LAPS[0]]);
    expect(recording).toMatchObject({ isCutOff: true, skippedRows: 0 });
  });

  it('is refused as damaged when it was cut off before its index', async () => {
    const cut = record().subarray(0, 30_000);

    await expect(importVideo(cut)).rejects.toMatchObject({ reason: 'damagedVideo' });
  });

  it('is refused when GPS never locked', async () => {
    const video = record({ isLockedAt: () => false });

    await expect(importVideo(video)).rejects.toMatchObject({ reason: 'neverLocked' });
  });

  it('is refused when it has no latitude channel', async () => {
    const video = patched(record(), { marker: 'atitude', at: 0, bytes: text('2') });

    await expect(importVideo(video)).rejects.toMatchObject({ reason: 'noPositions' });
  });
});
