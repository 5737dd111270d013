import { describe, expect, it } from 'vitest';
import { fixesOf, traceOf, withStop } from '../../../test/laps/driving';
import {
  CROSSINGS_MS,
  CSV_FILES,
  csvFile,
  DRIVE_WITH_HELD_ROWS,
  POSITION,
  resaved,
  TIME,
} from '../../../test/telemetry/csvFiles';
import {
  DRIVE,
  importText,
  LAP_TIMES_MS,
  lapTimesMs,
  RPM,
} from '../../../test/telemetry/loggerFiles';

describe.each(Object.entries(CSV_FILES))('a CSV from %s', (_, csv) => {
  it('gives the laps that were driven', async () => {
    expect(lapTimesMs(await importText(csv))).toEqual(LAP_TIMES_MS);
  });

  it('gives each fix once, and finds no damage', async () => {
    const { trace, skippedRows, isCutOff } = await importText(csv);

    expect([trace.tMs.length, skippedRows, isCutOff]).toEqual([DRIVE.length, 0, false]);
  });

  it('gives speed in metres a second', async () => {
    expect((await importText(csv)).trace.speedMps[9]).toBeCloseTo(DRIVE[9]!.speedMps, 1);
  });
});

describe('channels', () => {
  it.each(['raceChronoV2', 'trackAddict', 'aim', 'motec', 'raceCapture', 'alfano'] as const)(
    'reads RPM from %s',
    async (writer) => {
      expect((await importText(CSV_FILES[writer])).trace.rpm?.[9]).toBe(RPM);
    },
  );

  it.each(['raceChronoV3', 'aim'] as const)('makes left-turn G positive for %s', async (writer) => {
    expect((await importText(CSV_FILES[writer])).trace.gLat?.[9]).toBe(0.5);
  });

  it('leaves out G that depends on how the logger was mounted', async () => {
    expect((await importText(CSV_FILES.raceBox)).trace).toMatchObject({ gLat: null, gLon: null });
  });

  it.each([
    ['m/s', 1],
    ['knots', 1.944],
    ['mph', 2.237],
    ['km/h', 3.6],
  ])('works out that an unlabelled speed is in %s', async (_, perMps) => {
    const csv = csvFile([TIME, ...POSITION, ['Speed', (fix) => fix.speedMps * perMps]]);

    expect((await importText(csv)).trace.speedMps[9]).toBeCloseTo(DRIVE[9]!.speedMps, 1);
  });

  it("states the receiver's rate when the app filled in rows between its fixes", async () => {
    expect((await importText(CSV_FILES.raceChronoV3)).statedRateHz).toBe(1);
  });
});

describe('a repeated position', () => {
  it('is left out even when no speed shows that the car was moving', async () => {
    const csv = csvFile([TIME, ...POSITION], { fixes: DRIVE_WITH_HELD_ROWS });

    expect(lapTimesMs(await importText(csv))).toEqual(LAP_TIMES_MS);
  });

  it('is kept while the car stands still', async () => {
    const fixes = fixesOf(withStop(traceOf(DRIVE), { atMs: 10_000, seconds: 30 }));
    const csv = csvFile([TIME, ...POSITION, ['Speed (m/s)', (fix) => fix.speedMps]], { fixes });

    expect((await importText(csv)).trace.tMs).toHaveLength(fixes.length);
  });
});

describe("the device's own timing", () => {
  it.each(['aim', 'motec'] as const)('takes lap marks from the beacons of %s', async (writer) => {
    expect((await importText(CSV_FILES[writer])).lapMarksMs).toEqual(CROSSINGS_MS);
  });

  it.each(['raceChronoV2', 'raceBox', 'alfano'] as const)(
    'marks the rows where the lap column of %s changes',
    async (writer) => {
      const { lapMarksMs } = await importText(CSV_FILES[writer]);

      expect(lapMarksMs).toEqual(CROSSINGS_MS.map((ms) => expect.closeTo(ms, -3)));
    },
  );

  it("takes the line from TrackAddict's comment in mid-file", async () => {
    const { gate } = await importText(CSV_FILES.trackAddict);

    expect(gate).toEqual({ kind: 'centre', centre: { lat: 47.2, lon: 14.7 } });
  });
});

describe.each(['raceChronoV3', 'trackAddict', 'raceBox', 'aim', 'harrys'] as const)(
  'a CSV from %s that a spreadsheet saved again',
  (writer) => {
    const csv = CSV_FILES[writer];
    const eachCell = (change: (cell: string) => string) => (rows: string[][]) =>
      rows.map((row) => row.map(change));
    const decimalCommas = eachCell((cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2'));

    it.each(
      Object.entries({
        semicolons: resaved(csv, { delimiter: ';' }),
        tabs: resaved(csv, { delimiter: '\t' }),
        'semicolons and decimal commas': resaved(csv, { delimiter: ';' }, decimalCommas),
        'quoted decimal commas': resaved(csv, {}, decimalCommas),
        'every cell quoted': resaved(csv, { quotes: true }),
        'old Mac line breaks': resaved(csv, { newline: '\r' }),
        'a byte order mark': `\uFEFF${csv}`,
        capitals: csv.toUpperCase(),
        'a title row': `Saturday, flat out\n${csv}`,
        'blank rows': resaved(csv, {}, (rows) => rows.flatMap((row) => [row, ['', '', '']])),
        'padding commas': resaved(csv, {}, (rows) => rows.map((row) => [...row, '', ''])),
      }),
    )('reads the same with %s', async (_, variant) => {
      expect(await importText(variant)).toEqual(await importText(csv));
    });
  },
);

describe('a damaged CSV', () => {
  it('skips and counts a garbled row', async () => {
    const recording = await importText(CSV_FILES.lapLegend.replace('\n30.000,47', '\n30.000,4#'));

    expect([recording.skippedRows, lapTimesMs(recording)]).toEqual([1, LAP_TIMES_MS]);
  });

  it('gives the whole rows of a file that was cut off', async () => {
    const { trace, isCutOff } = await importText(CSV_FILES.lapLegend.slice(0, -18));

    expect([trace.tMs.length, isCutOff]).toEqual([DRIVE.length - 1, true]);
  });
});
