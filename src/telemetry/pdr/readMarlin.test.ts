import { describe, expect, it } from 'vitest';
import { driveLaps, fixesOf, loopPlane, traceOf, withStop } from '../../../test/laps/driving';
import { int32, patched } from '../../../test/video/bytes';
import { marlinVideo, type MarlinOptions, type MarlinRecord } from '../../../test/video/marlin';
import { importVideo, lapSecondsOf } from '../../../test/video/reading';

const LAPS = [61.37, 60.52];
const stint = driveLaps(LAPS, { rateHz: 10 });

const isPosition = ({ name }: MarlinRecord) => name === 'Latitude' || name === 'Longitude';

async function traceWith(options: MarlinOptions) {
  return (await importVideo(marlinVideo(stint, options))).trace;
}

describe('a Marlin video', () => {
  it('gives the same trace from differences as from full records', async () => {
    expect(await traceWith({ hasDifferences: true })).toEqual(await traceWith({}));
  });

  it('is read whatever numbers the car gives its channels', async () => {
    expect(await traceWith({ firstChannelNumber: 49 })).toEqual(await traceWith({}));
  });

  it('is read when records are grouped by channel, not in time order', async () => {
    const editSample = (records: MarlinRecord[]) =>
      [...records].sort((a, b) => b.name.localeCompare(a.name));

    expect(await traceWith({ editSample })).toEqual(await traceWith({}));
  });

  it('pairs a longitude with the latitude written a moment before it', async () => {
    const editSample = (records: MarlinRecord[]) =>
      records.map((each) => (each.name === 'Longitude' ? { ...each, tMs: each.tMs + 12 } : each));
    const { lat, lon } = await traceWith({});

    expect(await traceWith({ editSample })).toMatchObject({ lat, lon });
  });

  it('makes no fix of a position that is repeated on the move', async () => {
    const editSample = (records: MarlinRecord[]) =>
      records.flatMap((each) =>
        isPosition(each) ? [each, { ...each, tMs: each.tMs + 70 }] : each,
      );

    expect(await traceWith({ editSample })).toEqual(await traceWith({}));
  });

  it('plots nothing for a record that has no time yet', async () => {
    const untimed: MarlinRecord = { name: 'Latitude', raw: 100_000_000, tMs: 0, hasNoTime: true };
    const editSample = (records: MarlinRecord[]) => [untimed, ...records];

    expect(await traceWith({ editSample, hasDifferences: true })).toEqual(await traceWith({}));
  });

  it('holds the latitude while the car drives due east', async () => {
    const straight = traceOf(
      fixesOf(stint).map((fix, at) => ({ ...fix, ...loopPlane.toGeo(at * 4, 0) })),
    );

    const { trace } = await importVideo(marlinVideo(straight));

    expect(trace.tMs).toEqual(straight.tMs);
  });

  it('has fixes, not a GPS gap, while the car stands', async () => {
    const pitStop = withStop(stint, { atMs: 30_000, seconds: 20 });

    const { trace } = await importVideo(marlinVideo(pitStop));

    expect(trace.tMs).toContain(40_000);
  });

  it('times laps past 429 seconds, where a short clock wraps', async () => {
    const laps = [121.37, 120.52, 122.08, 120.91, 121.66, 120.05, 121.12];
    const video = marlinVideo(driveLaps(laps, { rateHz: 10 }), { hasWrappingTimes: true });

    expect(lapSecondsOf(await importVideo(video))).toEqual(laps);
  });

  it.each([5, 7_200_000])('keeps its laps when one time is garbled to %d ms', async (tMs) => {
    const editSample = (records: MarlinRecord[], index: number) =>
      index === 20 ? [{ ...records[0]!, tMs }, ...records.slice(1)] : records;

    expect(lapSecondsOf(await importVideo(marlinVideo(stint, { editSample })))).toEqual(LAPS);
  });
});

describe('a lost Marlin sample', () => {
  const withSample70Lost = (video: Uint8Array) =>
    patched(video, { marker: 'stco', nth: 1, at: 8 + 70 * 4, bytes: int32(-1) });

  it('costs full records only its own fixes', async () => {
    const recording = await importVideo(withSample70Lost(marlinVideo(stint)));

    expect(lapSecondsOf(recording)).toEqual(LAPS);
    expect(recording.skippedRows).toBe(1);
  });

  it('ends a run of differences, which would time the next lap short', async () => {
    const video = withSample70Lost(marlinVideo(stint, { hasDifferences: true }));

    expect(lapSecondsOf(await importVideo(video))).toEqual([LAPS[0]]);
  });
});
