import { expect, it } from 'vitest';
import { readThrough } from './readThrough';

const GIB = 2 ** 30;

function videoOf(size: number | null) {
  const nativeReads: { offset: number; length: number }[] = [];
  const handle = {
    size,
    offset: 0,
    async readBytes(length: number) {
      nativeReads.push({ offset: handle.offset, length });
      return new Uint8Array(length);
    },
    close: () => undefined,
  };
  return { video: readThrough(handle, 'GX010042.MP4'), nativeReads };
}

it('reads beyond 4 GiB', async () => {
  const { video, nativeReads } = videoOf(12 * GIB);

  await video.read(11 * GIB, 16);

  expect(nativeReads).toEqual([{ offset: 11 * GIB, length: 16 }]);
});

it('asks the phone for no more than the file has left', async () => {
  const { video, nativeReads } = videoOf(100);

  await video.read(90, 3 * GIB);

  expect(nativeReads).toEqual([{ offset: 90, length: 10 }]);
});

it('gives no bytes past the end', async () => {
  const { video } = videoOf(100);

  expect(await video.read(2 ** 64, 8)).toHaveLength(0);
});

it.each([-1, 0.5, NaN, Infinity])('refuses the offset %d', async (offset) => {
  const { video } = videoOf(100);

  await expect(video.read(offset, 8)).rejects.toThrow(RangeError);
});

it('refuses a file whose size the phone does not know', () => {
  expect(() => videoOf(null)).toThrow('GX010042.MP4 is a stream');
});
