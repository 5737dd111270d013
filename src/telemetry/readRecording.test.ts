import { gzipSync, strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { fileOf } from '../../test/telemetry/byteSources';
import { CSV_FILES } from '../../test/telemetry/csvFiles';
import { gpxFile, nmeaFile, vboFile } from '../../test/telemetry/loggerFiles';
import { LIMITS } from '../domain/limits';
import { CancelledError } from '../domain/longJob';
import { readRecording } from './readRecording';

it.each(Object.entries({ vbo: vboFile(), csv: CSV_FILES.aim, gpx: gpxFile(), nmea: nmeaFile() }))(
  'recognises %s by its content',
  async (format, text) => {
    expect(await readRecording([fileOf(text, 'session.xrk')])).toMatchObject({
      format,
      source: 'gpsLogger',
    });
  },
);

describe('refusals', () => {
  it.each([
    ['an empty file', 'emptyFile', fileOf('')],
    ['a letter', 'unknownFormat', fileOf('Dear driver,\nthe pit lane opens late.')],
    ['a log without positions', 'noPositions', fileOf('Time,Speed,RPM\n0,10,4000\n1,12,4200')],
    ["RaceChrono's own file", 'needsExport', fileOf(zipSync({ 'session.json': strToU8('{}') }))],
    ["Harry's own file", 'needsExport', fileOf(gzipSync(strToU8('<LapTimerDB/>')))],
    ["AiM's own file", 'needsExport', fileOf(Uint8Array.of(60, 104, 0, 200), 'A_0001.XRK')],
  ])('refuses %s as %s', async (_, reason, file) => {
    await expect(readRecording([file])).rejects.toMatchObject({ reason });
  });

  it('refuses two logs picked together', async () => {
    const files = [fileOf(vboFile()), fileOf(gpxFile())];

    await expect(readRecording(files)).rejects.toMatchObject({ reason: 'notOneRecording' });
  });

  it('refuses a log past the size limit after one look at it', async () => {
    const read = vi.fn(fileOf(vboFile()).read);

    const reading = readRecording([{ name: 'huge.vbo', size: LIMITS.logBytes + 1, read }]);

    await expect(reading).rejects.toMatchObject({ reason: 'logTooLarge' });
    expect(read).toHaveBeenCalledOnce();
  });
});

describe('a slow read', () => {
  function slowFile() {
    const file = fileOf(nmeaFile());
    const read = vi.fn(async (offset: number, length: number) => {
      await new Promise((resolve) => setTimeout(resolve, 25));
      return file.read(offset, length);
    });
    return { ...file, read };
  }

  it('reports progress that rises to the end', async () => {
    const fractions: number[] = [];

    await readRecording([slowFile()], { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  it('reads no further once it is cancelled', async () => {
    const file = slowFile();
    const cancel = new AbortController();

    const reading = readRecording([file], {
      signal: cancel.signal,
      onProgress: () => cancel.abort(),
    });

    await expect(reading).rejects.toBeInstanceOf(CancelledError);
    expect(file.read).toHaveBeenCalledOnce();
  });
});
