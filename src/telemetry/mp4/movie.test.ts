import { describe, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { int32, join, patched, strictFile, text } from '../../../test/video/bytes';
import { goProVideo, sparseGoProChapters } from '../../../test/video/goPro';
import { box } from '../../../test/video/mp4';
import { importVideo, lapSecondsOf } from '../../../test/video/reading';
import { LIMITS } from '../../domain/limits';
import { createCheckpoint } from '../../domain/longJob';
import { readVideo } from '../readVideo';

const LAPS = [61.37];
const stint = driveLaps(LAPS, { rateHz: 10 });
const video = goProVideo(stint);
const ftyp = box('ftyp', text('mp41'));

function videoOfGigabytes(gigabytes: number) {
  return sparseGoProChapters(stint, { pictureBytes: Math.round((gigabytes * 1e9) / 123) })[0]!;
}

describe('an MP4', () => {
  it.each([3.9, 12])('of %d GB is read to its end', async (gigabytes) => {
    expect(lapSecondsOf(await importVideo(videoOfGigabytes(gigabytes)))).toEqual(LAPS);
  });

  it('has none of its picture read', async () => {
    const file = strictFile(videoOfGigabytes(4));

    await readVideo([file], createCheckpoint());

    expect(file.bytesRead).toBeLessThan(video.length);
  });

  it.each([
    ['its index first', { isIndexFirst: true }],
    ['several samples in a chunk', { samplesPerChunk: 7 }],
    ['64-bit times', { hasWideTimes: true }],
  ])('with %s gives the same recording', async (_, options) => {
    expect(await importVideo(goProVideo(stint, options))).toEqual(await importVideo(video));
  });

  it('may have bytes after its index that are no box', async () => {
    expect(lapSecondsOf(await importVideo(join([video, text('trailer')])))).toEqual(LAPS);
  });

  it('may give its last box a size of 0', async () => {
    const openEnded = patched(video, { marker: 'moov', at: -8, bytes: int32(0) });

    expect(lapSecondsOf(await importVideo(openEnded))).toEqual(LAPS);
  });

  it.each([false, true])('may delay its telemetry (64-bit times: %s)', async (hasWideTimes) => {
    const delayed = goProVideo(stint, { camera: 'hero5', delayMs: 500, hasWideTimes });

    expect((await importVideo(delayed)).chapters[0]!.startMs).toBe(-500);
  });
});

describe('an MP4 is refused', () => {
  it.each([
    ['more samples than its table holds', { marker: 'stsz', at: 8, bytes: int32(-1) }],
    ['more samples than it has bytes', { marker: 'stsz', at: 4, bytes: int32([1, -1]) }],
    ['samples that overlap', { marker: 'stsz', at: 4, bytes: int32(10_000) }],
    ['more chunks than its table holds', { marker: 'stco', at: 4, bytes: int32(-1) }],
    ['chunks without samples', { marker: 'stsc', at: 12, bytes: int32(0) }],
    ['a timescale of 0', { marker: 'mdhd', at: 12, bytes: int32(0) }],
    ['a box smaller than its header', { marker: 'stbl', at: -8, bytes: int32(4) }],
    ['a box larger than its parent', { marker: 'stbl', at: -8, bytes: int32(1e6) }],
  ])('as damaged when it claims %s', async (_, patch) => {
    const damaged = patched(video, { ...patch, nth: -1 });

    await expect(importVideo(damaged)).rejects.toMatchObject({ reason: 'damagedVideo' });
  });

  it('without a search to its end when it has no index and no GoPro data', async () => {
    const file = strictFile({ size: 12e9, pieces: [{ offset: 0, bytes: ftyp }] });

    const reading = readVideo([file], createCheckpoint());

    await expect(reading).rejects.toMatchObject({ reason: 'damagedVideo' });
    expect(file.bytesRead).toBeLessThan(file.size / 100);
  });

  it('past the size limit', async () => {
    const huge = { size: LIMITS.videoBytes + 1, pieces: [{ offset: 0, bytes: video }] };

    await expect(importVideo(huge)).rejects.toMatchObject({ reason: 'videoTooLarge' });
  });

  it('when its index is past the limit', async () => {
    const bytes = join([ftyp, int32(LIMITS.moovBytes + 9), text('moov')]);
    const huge = { size: 2 * LIMITS.moovBytes, pieces: [{ offset: 0, bytes }] };

    await expect(importVideo(huge)).rejects.toMatchObject({ reason: 'indexTooLarge' });
  });
});
