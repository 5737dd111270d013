import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { driveLaps, fixesOf, traceOf } from '../../test/laps/driving';
import { isSound } from '../../test/telemetry/soundRecording';
import { aliveDriveVideo } from '../../test/video/aliveDrive';
import { int32, int8, strictFile, text } from '../../test/video/bytes';
import { goProVideo } from '../../test/video/goPro';
import { marlinVideo } from '../../test/video/marlin';
import { box, videoWithoutTelemetry } from '../../test/video/mp4';
import { importVideo } from '../../test/video/reading';
import { ImportRefusal } from '../domain/importing/importRefusal';
import { CancelledError, createCheckpoint } from '../domain/longJob';
import { isMp4, readVideo } from './readVideo';

const pitExit = traceOf(fixesOf(driveLaps([60], { rateHz: 10 })).slice(0, 40));

const VIDEOS = {
  HERO5: goProVideo(pitExit, { camera: 'hero5' }),
  HERO11: goProVideo(pitExit, { camera: 'hero11', delayMs: 20 }),
  'full-record Marlin': marlinVideo(pitExit, { isIndexFirst: true }),
  'difference-record Marlin': marlinVideo(pitExit, { hasDifferences: true }),
  AliveDrive: aliveDriveVideo(pitExit, { isIndexFirst: true, lapMarksMs: [1500] }),
};

describe('isMp4', () => {
  it('knows a video by its first bytes', () => {
    expect(isMp4(VIDEOS.HERO5.subarray(0, 12))).toBe(true);
  });

  it.each([
    ['a photo', box('ftyp', text('heic'))],
    ['a data log', text('time,latitude,longitude')],
    ['an empty file', text('')],
  ])('does not take %s for a video', (_, head) => {
    expect(isMp4(head)).toBe(false);
  });
});

describe('readVideo', () => {
  it.each([
    ['trimmedClip', 'GoPro AVC'],
    ['videoWithoutTelemetry', 'Core Media'],
  ])('gives the reason %s for a bare video made by %s', async (reason, handlerName) => {
    await expect(importVideo(videoWithoutTelemetry(handlerName))).rejects.toMatchObject({ reason });
  });

  it.each(['HERO5', 'full-record Marlin'] as const)(
    "refuses a car's video together with a %s video",
    async (other) => {
      const reading = importVideo(VIDEOS[other], VIDEOS.AliveDrive);

      await expect(reading).rejects.toMatchObject({ reason: 'notOneRecording' });
    },
  );

  it("reads a car's video once when it is picked twice", async () => {
    const { AliveDrive: video } = VIDEOS;

    expect(await importVideo(video, video)).toEqual(await importVideo(video));
  });
});

function damagedCopiesOf(video: Uint8Array) {
  const garbage = fc.oneof(
    fc.nat(255).map(int8),
    fc.constantFrom(0, 1, -1, 2 ** 31 - 1, 2 ** 31).map(int32),
  );
  const patches = fc.array(fc.tuple(garbage, fc.noBias(fc.nat(video.length - 4))), {
    maxLength: 30,
    size: 'max',
  });
  const length = fc.oneof(fc.constant(video.length), fc.nat(video.length));
  return fc.tuple(patches, length).map(([changes, keptBytes]) => {
    const copy = video.slice();
    for (const [bytes, at] of changes) copy.set(bytes, at);
    return copy.subarray(0, keptBytes);
  });
}

describe.each(Object.entries(VIDEOS))('reading a %s video', (_, video) => {
  it('ends in a sound recording or a refusal, however it is cut or corrupted', async () => {
    const property = fc.asyncProperty(damagedCopiesOf(video), async (damaged) => {
      await importVideo(damaged).then(
        (recording) => expect(isSound(recording)).toBe(true),
        (error) => expect(error).toBeInstanceOf(ImportRefusal),
      );
    });

    await fc.assert(property, { seed: 2027, numRuns: 500, endOnFailure: true });
  });

  it('reports progress that only rises', async () => {
    const fractions: number[] = [];

    await readVideo([strictFile(video)], async (fraction) => void fractions.push(fraction));

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBeGreaterThan(0.5);
  });

  it('stops when it is cancelled', async () => {
    const controller = new AbortController();

    const reading = readVideo([strictFile(video)], createCheckpoint(controller));
    controller.abort();

    await expect(reading).rejects.toBeInstanceOf(CancelledError);
  });
});
