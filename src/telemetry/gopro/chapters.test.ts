import { describe, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import {
  FILMED_AT_MS,
  goProChapters,
  PAYLOAD_MS,
  type GoProOptions,
} from '../../../test/video/goPro';
import { importVideo, lapSecondsOf } from '../../../test/video/reading';

const LAPS = [61.37, 60.52, 62.08, 60.91, 61.66];
const CHAPTER_MS = 130 * PAYLOAD_MS;
const stint = driveLaps(LAPS, { rateHz: 1000 / 55 });

const about = (laps: number[]) => laps.map((seconds) => expect.closeTo(seconds, 1));

describe.each(['hero5', 'hero9', 'hero13'] as const)('the chapters of a %s', (camera) => {
  const film = (options: GoProOptions = {}) =>
    goProChapters(stint, { camera, chapterSeconds: 130, ...options }) as [
      Uint8Array,
      Uint8Array,
      Uint8Array,
    ];
  const [first, second, third] = film();
  const notOneRecording = { reason: 'notOneRecording' };

  it('give the lap that spans each cut, in whatever order they are picked', async () => {
    expect(lapSecondsOf(await importVideo(third, first, second))).toEqual(about(LAPS));
  });

  it('say which file plays when', async () => {
    const { chapters } = await importVideo(third, first, second);

    expect(chapters).toMatchObject([
      { fileIndex: 1, startMs: expect.closeTo(0), durationMs: CHAPTER_MS },
      { fileIndex: 2, startMs: expect.closeTo(CHAPTER_MS), durationMs: CHAPTER_MS },
      { fileIndex: 0, startMs: expect.closeTo(2 * CHAPTER_MS) },
    ]);
  });

  it('play from the start when only a later one is picked', async () => {
    const { chapters } = await importVideo(second);

    expect(Math.abs(chapters[0]!.startMs)).toBeLessThan(100);
  });

  it('count once when one is picked twice', async () => {
    expect(await importVideo(first, second, first)).toEqual(await importVideo(first, second));
  });

  it('prefer a whole copy to an unfinished one', async () => {
    const recording = await importVideo(first.subarray(0, 20_000), first);

    expect(recording).toMatchObject({ isCutOff: false, chapters: [{ fileIndex: 1 }] });
  });

  it('time no lap across a missing one', async () => {
    expect(lapSecondsOf(await importVideo(first, third))).toEqual(about([61.37, 61.66]));
  });

  it('keep their places around a missing one', async () => {
    const { chapters } = await importVideo(first, third);

    expect(chapters[1]!.startMs).toBeCloseTo(2 * CHAPTER_MS, -3);
  });

  it('include a last one that the camera never finished', async () => {
    const unfinished = third.subarray(0, third.length - 100);

    expect(lapSecondsOf(await importVideo(unfinished, first, second))).toEqual(about(LAPS));
  });

  it('include a first one that was filmed before GPS locked', async () => {
    const lateLock = film({ isLockedAt: (tMs) => tMs > 150_000 });

    expect((await importVideo(...lateLock)).chapters).toHaveLength(3);
  });

  it.each([0, 1])('are refused with chapter %d of a later recording', async (index) => {
    const later = film({ startedAtMs: FILMED_AT_MS + 3_600_000, createdAt: 1 })[index]!;

    await expect(importVideo(first, later)).rejects.toMatchObject(notOneRecording);
  });

  it('are refused with a chapter of a recording that never locked', async () => {
    const [, other] = film({ isLockedAt: () => false, createdAt: 1 });

    await expect(importVideo(first, other)).rejects.toMatchObject(notOneRecording);
  });

  it('are refused with a file from a second camera in the same car', async () => {
    const [rearView] = film({ startedAtMs: FILMED_AT_MS + 2000, createdAt: 1 });

    await expect(importVideo(first, rearView)).rejects.toMatchObject(notOneRecording);
  });

  it('are refused with a file from a camera without GPS', async () => {
    const [other] = film({ camera: 'hero12', createdAt: 1 });

    await expect(importVideo(first, other)).rejects.toMatchObject(notOneRecording);
  });
});
