import { describe, expect, it } from 'vitest';
import {
  CSV_FILES,
  csvFile,
  POSITION,
  TIME,
  type CsvColumn,
} from '../../../test/telemetry/csvFiles';
import {
  importText,
  isoTime,
  LAP_TIMES_MS,
  lapTimesMs,
  packedTime,
  STARTED_AT_MS,
} from '../../../test/telemetry/loggerFiles';

const BEFORE_MIDNIGHT_MS = Date.parse('2026-05-16T23:58:30Z');

describe("an unknown logger's time column", () => {
  it.each<[string, ...CsvColumn]>([
    ['Unix milliseconds', 'timestamp', ({ tMs }) => STARTED_AT_MS + tMs],
    ['Unix microseconds', 'timestamp', ({ tMs }) => (STARTED_AT_MS + tMs) * 1000],
    ['labelled milliseconds', 'time_ms', ({ tMs }) => tMs],
    ['unlabelled milliseconds', 'time', ({ tMs }) => tMs],
    ['hours, minutes and seconds in one number', 'time', (fix) => packedTime(fix)],
    ['the same without its leading zero', 'UTC', (fix) => Number(packedTime(fix))],
    [
      'a colon before the milliseconds',
      'Time',
      (fix) => isoTime(fix).slice(11, -1).replace('.', ':'),
    ],
    ['a date and time', 'Date/Time', (fix) => isoTime(fix).replace('T', ' ')],
    [
      'a time of day across midnight',
      'Time',
      (fix) => isoTime(fix, BEFORE_MIDNIGHT_MS).slice(11, -1),
    ],
    ['a time whose hour a spreadsheet dropped', 'Time', (fix) => isoTime(fix).slice(14, -3)],
  ])('may hold %s', async (_, label, cell) => {
    const csv = csvFile([[label, cell], ...POSITION]);

    expect(lapTimesMs(await importText(csv))).toEqual(LAP_TIMES_MS);
  });

  it('may start again with each lap, in minutes and seconds', async () => {
    const lap: CsvColumn = ['Lap', ({ tMs }) => Math.floor(tMs / 60_000)];
    const time: CsvColumn = [
      'Time',
      ({ tMs }) => new Date(tMs % 60_000).toISOString().slice(14, -1),
    ];

    expect(lapTimesMs(await importText(csvFile([lap, time, ...POSITION])))).toEqual(LAP_TIMES_MS);
  });

  it('gives way to elapsed time when a spreadsheet has rounded Unix time', async () => {
    const rounded: CsvColumn = ['UTC Time', ({ tMs }) => Math.round((STARTED_AT_MS + tMs) / 1000)];

    const recording = await importText(csvFile([rounded, TIME, ...POSITION]));

    expect([recording.trace.tMs[1], recording.startedAtMs]).toEqual([200, STARTED_AT_MS]);
  });

  it('is understood when the first pages of rows have no position yet', async () => {
    const waitingForGps = Array(4000).fill('2026-05-16T09:50:00.000Z,0,0');
    const csv = csvFile([['Time', (fix) => isoTime(fix)], ...POSITION], { below: waitingForGps });

    expect(lapTimesMs(await importText(csv))).toEqual(LAP_TIMES_MS);
  });

  it('is refused when it never runs', async () => {
    const csv = csvFile([['Elapsed Time (ms)', () => 0], ...POSITION]);

    await expect(importText(csv)).rejects.toMatchObject({ reason: 'noTimes' });
  });

  it('is refused when it is missing', async () => {
    await expect(importText(csvFile(POSITION))).rejects.toMatchObject({ reason: 'noTimes' });
  });
});

describe("a CSV's start", () => {
  it.each(['raceChronoV3', 'trackAddict', 'raceBox', 'harrys', 'raceCapture'] as const)(
    'is the UTC time in the rows of %s',
    async (writer) => {
      expect((await importText(CSV_FILES[writer])).startedAtMs).toBe(STARTED_AT_MS);
    },
  );

  it("is AiM's date in words, in the phone's time zone", async () => {
    expect((await importText(CSV_FILES.aim)).startedAtMs).toBe(Date.parse('2026-05-16T13:34'));
  });

  it("is MoTeC's date, read day first", async () => {
    expect((await importText(CSV_FILES.motec)).startedAtMs).toBe(Date.parse('2026-05-06T13:34:10'));
  });

  it("is in the name of Tesla's file", async () => {
    const recording = await importText(CSV_FILES.tesla, 'telemetry-v1-2026-05-16-13_34_10.csv');

    expect(recording.startedAtMs).toBe(Date.parse('2026-05-16T13:34:10'));
  });

  it('is unknown when the date could be either of two days', async () => {
    const csv = csvFile([TIME, ...POSITION], { above: ['Date,06/05/2026'] });

    expect((await importText(csv)).startedAtMs).toBeNull();
  });

  it('is unknown when a spreadsheet has shortened Unix time to 1.78E+09', async () => {
    const csv = csvFile([['UTC Time', () => '1.78E+09'], TIME, ...POSITION]);

    expect((await importText(csv)).startedAtMs).toBeNull();
  });

  it('is unknown when the file has no date', async () => {
    expect((await importText(CSV_FILES.lapLegend)).startedAtMs).toBeNull();
  });
});
