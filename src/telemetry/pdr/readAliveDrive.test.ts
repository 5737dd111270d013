import { describe, expect, it } from 'vitest';
import { driveLaps, fixesOf, traceOf } from '../../../test/laps/driving';
import { aliveDriveVideo } from '../../../test/video/aliveDrive';
import { int32, patched } from '../../../test/video/bytes';
import { STEADY } from '../../../test/video/car';
import { importVideo } from '../../../test/video/reading';

const stint = driveLaps([61.37], { rateHz: 10 });

describe('an AliveDrive video', () => {
  it.each(['older', 'newer'] as const)(
    'pairs each fix with its RPM on %s firmware',
    async (firmware) => {
      const rpm = Float32Array.from(stint.tMs, (_, at) => 3000 + at);

      const { trace } = await importVideo(aliveDriveVideo({ ...stint, rpm }, { firmware }));

      expect(trace.rpm!.map(Math.round)).toEqual(rpm);
    },
  );

  it('gives the fixes of a short last block', async () => {
    const { trace } = await importVideo(aliveDriveVideo(traceOf(fixesOf(stint).slice(0, 34))));

    expect(trace.tMs).toHaveLength(34);
  });

  it('times fixes from their block, which need not start on the second', async () => {
    const uneven = traceOf(
      fixesOf(stint).map((fix) => ({
        ...fix,
        tMs: fix.tMs + (Math.floor(fix.tMs / 1000) % 2) * 47,
      })),
    );

    expect((await importVideo(aliveDriveVideo(uneven))).trace.tMs).toEqual(uneven.tMs);
  });

  it('shows a left turn as positive G when the car counts right as positive', async () => {
    const { trace } = await importVideo(aliveDriveVideo(stint, { isRightPositive: true }));

    expect(trace.gLat![100]).toBeCloseTo(STEADY.gLat);
  });

  it('loses nothing when its index understates the samples', async () => {
    const { trace } = await importVideo(aliveDriveVideo(stint, { understatedSize: 2100 }));

    expect(trace.tMs).toEqual(stint.tMs);
  });

  it('takes no fixes from the picture when a block overstates its length', async () => {
    const video = aliveDriveVideo(traceOf(fixesOf(stint).slice(0, 30)), { pictureBytes: 9000 });
    const blockHeader = '\x01\x00\x00\x00\x0c\xa1';
    const longer = patched(video, {
      marker: blockHeader,
      at: 3233,
      bytes: new Uint8Array(9000).fill(3),
    });
    const overstated = patched(longer, { marker: blockHeader, at: -4, bytes: int32(8000) });

    expect((await importVideo(overstated)).trace).toEqual((await importVideo(video)).trace);
  });
});
