import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fileOf } from '../../test/telemetry/byteSources';
import { CSV_FILES } from '../../test/telemetry/csvFiles';
import { gpxFile, nmeaFile, vboFile } from '../../test/telemetry/loggerFiles';
import { isSound } from '../../test/telemetry/soundRecording';
import { ImportRefusal } from '../domain/importing/importRefusal';
import { readRecording } from './readRecording';

const LENGTH = 4000;
const HEADER_LENGTH = 500;
const RUNS = { seed: 20260516, numRuns: 60 };
const LOGS = {
  vbo: vboFile({ gate: 'Start -882.0 2832.0 -881.99 2832.0' }),
  gpx: gpxFile(),
  nmea: nmeaFile(),
  ...CSV_FILES,
};

const meaningfulByte = fc.constantFrom(...new TextEncoder().encode('0123456789.,;-e" \n<>&$*[#'));
const anyByte = fc.oneof(meaningfulByte, fc.nat(255));

async function expectTraceOrRefusal(bytes: Uint8Array) {
  const outcome = await readRecording([fileOf(bytes)]).catch((error: Error) => error);

  if (outcome instanceof Error) expect(outcome).toBeInstanceOf(ImportRefusal);
  else expect(isSound(outcome)).toBe(true);
}

describe.each(Object.entries(LOGS))('%s', (_, text) => {
  const bytes = new TextEncoder().encode(text).slice(0, LENGTH);

  it('gives a sound trace or a refusal wherever it is cut', async () => {
    const length = fc.oneof(fc.nat(HEADER_LENGTH), fc.nat(LENGTH));

    await fc.assert(
      fc.asyncProperty(length, (kept) => expectTraceOrRefusal(bytes.slice(0, kept))),
      RUNS,
    );
  });

  it('gives a sound trace or a refusal whichever bytes are overwritten', async () => {
    const damage = fc.array(fc.tuple(fc.nat(LENGTH - 1), anyByte), { maxLength: 80, size: 'max' });

    await fc.assert(
      fc.asyncProperty(damage, (changes) => {
        const damaged = bytes.slice();
        for (const [at, byte] of changes) damaged[at] = byte;
        return expectTraceOrRefusal(damaged);
      }),
      RUNS,
    );
  });

  it('loses only a few fixes to one bad byte among its rows', async () => {
    const fixCount = async (content: Uint8Array) =>
      (await readRecording([fileOf(content)])).trace.tMs.length;
    const whole = await fixCount(bytes);
    const place = fc.integer({ min: HEADER_LENGTH, max: LENGTH - 1 });

    await fc.assert(
      fc.asyncProperty(place, anyByte, async (at, byte) => {
        expect(await fixCount(bytes.with(at, byte))).toBeGreaterThanOrEqual(whole - 3);
      }),
      RUNS,
    );
  });
});
