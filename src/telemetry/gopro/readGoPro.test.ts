import { describe, expect, it } from 'vitest';
import { driveLaps, withDrift, withoutFixes } from '../../../test/laps/driving';
import { int16, int64, patched, text } from '../../../test/video/bytes';
import { FILMED_AT_MS, goProVideo, PAYLOAD_MS } from '../../../test/video/goPro';
import { importVideo, lapSecondsOf } from '../../../test/video/reading';

const LAPS = [61.37, 60.52];
const stint = driveLaps(LAPS, { rateHz: 1000 / 55 });

describe('a GoPro video', () => {
  it.each(['hero9', 'hero11', 'hero13'] as const)('gives true laps from a %s', async (camera) => {
    const recording = await importVideo(goProVideo(stint, { camera }));

    expect(lapSecondsOf(recording)).toEqual(LAPS);
  });

  it('is timed by the video when the camera has no clock of its own', async () => {
    const recording = await importVideo(goProVideo(stint, { camera: 'hero5' }));

    expect(lapSecondsOf(recording)).toEqual(LAPS.map((seconds) => expect.closeTo(seconds, 1)));
  });

  it.each(['hero9', 'hero13'] as const)('gives place and speed from a %s', async (camera) => {
    const { trace } = await importVideo(goProVideo(stint, { camera }));

    expect(trace.lat[500]).toBeCloseTo(stint.lat[500]!, 6);
    expect(trace.lon[500]).toBeCloseTo(stint.lon[500]!, 6);
    expect(trace.speedMps[500]).toBeCloseTo(stint.speedMps[500]!, 2);
  });

  it('counts a fix once when the camera writes it to two streams', async () => {
    const { trace } = await importVideo(goProVideo(stint, { camera: 'hero11' }));

    expect(trace.tMs).toHaveLength(stint.tMs.length);
  });

  it('is read past every other sensor', async () => {
    const recording = await importVideo(goProVideo(stint, { isFullSize: true }));

    expect(lapSecondsOf(recording)).toEqual(LAPS);
  });

  it.each(['hero5', 'hero13'] as const)('is dated by the GPS time of a %s', async (camera) => {
    const { startedAtMs } = await importVideo(goProVideo(stint, { camera }));

    expect(startedAtMs).toBeCloseTo(FILMED_AT_MS, -2);
  });

  it('is dated rightly when its first GPS time is years out', async () => {
    const video = patched(goProVideo(stint), { marker: 'GPSU', at: 4, bytes: text('15') });

    expect((await importVideo(video)).startedAtMs).toBe(FILMED_AT_MS);
  });

  it('moves its fixes earlier when the camera says that they are late', async () => {
    const { chapters } = await importVideo(goProVideo(stint, { lateMs: 250 }));

    expect(chapters[0]!.startMs).toBeCloseTo(250);
  });
});

describe('GPS lock', () => {
  it('starts the trace at the first locked fix, and the video before it', async () => {
    const video = goProVideo(stint, { camera: 'hero13', isLockedAt: (tMs) => tMs > 10_990 });

    expect((await importVideo(video)).chapters[0]!.startMs).toBeCloseTo(-11_000);
  });

  it.each(['hero9', 'hero13'] as const)('leaves a gap where a %s lost it', async (camera) => {
    const isLockedAt = (tMs: number) => tMs < 80_000 || tMs > 90_000;

    const recording = await importVideo(goProVideo(stint, { camera, isLockedAt }));

    expect(lapSecondsOf(recording)).toEqual([LAPS[1]]);
  });

  it('drops the stale fixes of the payload in which it was gained', async () => {
    const lockedAtMs = 10.5 * PAYLOAD_MS;
    const staleAtFirst = withDrift(stint, { northM: 40_000, toMs: lockedAtMs });
    const video = goProVideo(staleAtFirst, { isLockedAt: (tMs) => tMs > lockedAtMs });

    expect((await importVideo(video)).trace.lat[0]).toBeCloseTo(stint.lat[0]!, 1);
  });

  it('does not stretch a payload over a pause in the readings', async () => {
    const paused = withoutFixes(stint, 20_300, 23_000);

    const { trace } = await importVideo(goProVideo(paused));

    expect(trace.tMs.map(Math.round)).toEqual(paused.tMs.map(Math.round));
  });

  it('is needed, however real the positions look', async () => {
    const video = goProVideo(stint, { isLockedAt: () => false });

    await expect(importVideo(video)).rejects.toMatchObject({ reason: 'neverLocked' });
  });

  it('is not blamed when the camera has no receiver', async () => {
    const video = goProVideo(stint, { camera: 'hero12' });

    await expect(importVideo(video)).rejects.toMatchObject({ reason: 'cameraWithoutGps' });
  });
});

describe.each(['hero5', 'hero13'] as const)('a time-lapse from a %s', (camera) => {
  const timeLapse = goProVideo(driveLaps(LAPS, { rateHz: 1000 / PAYLOAD_MS }), {
    camera,
    speedUp: 30,
  });

  it('gives laps in real time', async () => {
    expect(lapSecondsOf(await importVideo(timeLapse))).toEqual(LAPS);
  });

  it('has no video to follow the trace', async () => {
    expect((await importVideo(timeLapse)).chapters).toEqual([]);
  });
});

describe('a damaged GoPro video', () => {
  it('skips and counts a payload whose readings overrun it', async () => {
    const video = patched(goProVideo(stint), { marker: 'GPS5', nth: 30, at: 2, bytes: int16(-1) });

    const recording = await importVideo(video);

    expect(recording.skippedRows).toBe(1);
    expect(lapSecondsOf(recording)).toEqual(LAPS);
  });

  it.each([0, 1e12])('keeps its laps when one stamp is garbled to %d', async (stamp) => {
    const video = patched(goProVideo(stint), {
      marker: 'STMP',
      nth: 61,
      at: 4,
      bytes: int64(stamp),
    });

    expect(lapSecondsOf(await importVideo(video))).toEqual(LAPS);
  });

  it.each(['hero5', 'hero9'] as const)('gives the laps before a %s lost power', async (camera) => {
    const video = goProVideo(stint, { camera, pictureBytes: 20_000 });

    const recording = await importVideo(video.subarray(0, Math.floor(video.length * 0.8)));

    expect(lapSecondsOf(recording)).toEqual([LAPS[0]]);
    expect(recording).toMatchObject({ isCutOff: true, chapters: [] });
  });
});
