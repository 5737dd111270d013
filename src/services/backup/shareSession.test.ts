import { expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { simulateStint } from '../../../dev/simulation/stint';
import { emptyLogbook, givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { createTestFiles } from '../../../test/phone/testFiles';
import { fileOf } from '../../../test/telemetry/byteSources';
import { cutLaps } from '../../domain/laps/cutLaps';
import { CancelledError } from '../../domain/longJob';
import { readRecording } from '../../telemetry/readRecording';
import { listLaps } from '../logbook/laps';
import { shareSession } from './shareSession';

async function drivenSession(rateHz = 1) {
  const [circuit] = CIRCUITS;
  const database = await emptyLogbook();
  const layoutId = await givenLayout(database, { trackName: 'Spa', line: circuit.line });
  const eventId = await givenEvent(database, { layoutId, date: '2027-05-15' });
  const { trace } = simulateStint({ circuit, laps: 4, rateHz, noiseM: 1 });
  const sessionId = await givenSession(database, eventId, trace);
  return { database, sessionId, files: createTestFiles().files };
}

it.each([1, 10, 25])('imports to the same lap times within 10 ms at %i Hz', async (rateHz) => {
  const { database, files, sessionId } = await drivenSession(rateHz);

  await shareSession(database, files, sessionId);

  const { trace, gate } = await readRecording([fileOf(files.shared[0]!.bytes)]);
  const imported = cutLaps(trace, gate!, { lengthM: null, isImported: true });
  const laps = await listLaps(database, sessionId);
  expect(imported).toHaveLength(5);
  for (const { number, timeMs } of imported) {
    expect(Math.abs(timeMs - laps[number]!.timeMs)).toBeLessThanOrEqual(10);
  }
});

it('names the file by its day, time and track', async () => {
  const { database, files, sessionId } = await drivenSession();

  await shareSession(database, files, sessionId);

  expect(files.shared[0]!.name).toBe('2027-05-15 0900 Spa.vbo');
});

it('shares nothing once cancelled', async () => {
  const { database, files, sessionId } = await drivenSession();

  const sharing = shareSession(database, files, sessionId, { signal: AbortSignal.abort() });

  await expect(sharing).rejects.toThrow(CancelledError);
  expect(files.shared).toEqual([]);
});
