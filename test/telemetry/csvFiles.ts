import Papa from 'papaparse';
import type { DrivenFix } from '../laps/driving';
import { DRIVE, isoTime, LAP_TIMES_MS, packedTime, RPM, STARTED_AT_MS } from './loggerFiles';

export type CsvColumn = [label: string, cell: (fix: DrivenFix, at: number) => string | number];

const OUT_LAP_MS = 59_222;
export const CROSSINGS_MS = [0, LAP_TIMES_MS[0]!, LAP_TIMES_MS[0]! + LAP_TIMES_MS[1]!].map(
  (ms) => OUT_LAP_MS + ms,
);

const lapOf = ({ tMs }: DrivenFix) => CROSSINGS_MS.filter((ms) => ms <= tMs).length;
const intoLapMs = (fix: DrivenFix) => fix.tMs - (CROSSINGS_MS[lapOf(fix) - 1] ?? 0);
const seconds = ({ tMs }: DrivenFix) => (tMs / 1000).toFixed(3);
const unixSeconds = ({ tMs }: DrivenFix) => ((STARTED_AT_MS + tMs) / 1000).toFixed(3);
const lat = (fix: DrivenFix) => fix.lat.toFixed(9);
const lon = (fix: DrivenFix) => fix.lon.toFixed(9);
const mps = (fix: DrivenFix) => fix.speedMps.toFixed(3);
const kmh = (fix: DrivenFix) => (fix.speedMps * 3.6).toFixed(2);
const mph = (fix: DrivenFix) => (fix.speedMps / 0.44704).toFixed(2);
const rpm = () => RPM;

export const TIME: CsvColumn = ['Time', seconds];
export const POSITION: CsvColumn[] = [
  ['Latitude', lat],
  ['Longitude', lon],
];

/** Each fix, and a tenth of a second later a row that only repeats its position. */
export const DRIVE_WITH_HELD_ROWS = DRIVE.flatMap((fix) => [fix, { ...fix, tMs: fix.tMs + 100 }]);

export function csvFile(
  columns: CsvColumn[],
  { above = [] as string[], below = [] as string[], fixes = DRIVE, separator = ',' } = {},
) {
  const header = columns.map(([label]) => label).join(separator);
  const rows = fixes.map((fix, at) => columns.map(([, cell]) => cell(fix, at)).join(separator));
  return [...above, header, ...below, ...rows, ''].join('\n');
}

/** The file as a spreadsheet saves it again, after `edit` has changed its rows. */
export function resaved(
  csv: string,
  options: Papa.UnparseConfig,
  edit = (rows: string[][]) => rows,
) {
  return Papa.unparse(edit(Papa.parse<string[]>(csv.trim(), { delimiter: ',' }).data), options);
}

export const CSV_FILES = {
  raceChronoV2: csvFile(
    [
      ['Time (s)', unixSeconds],
      ['Lap #', (fix) => lapOf(fix) || ''],
      ['Trap name', (fix) => (intoLapMs(fix) < 200 ? '"Start, finish"' : '')],
      ['Speed (m/s)', mps],
      ['Latitude (deg)', lat],
      ['Longitude (deg)', lon],
      ['RPM (rpm) *obd', rpm],
    ],
    { above: ['This file is created using RaceChrono Pro', 'Format,2', 'Note,"Late', 'apex"', ''] },
  ),
  raceChronoV3: csvFile(
    [
      ['timestamp', unixSeconds],
      ['elapsed_time', seconds],
      ['speed', () => 1],
      ['speed', mps],
      ['device_update_rate', () => '1.0'],
      ...POSITION,
      ['lateral_acc', () => 0.5],
    ],
    {
      above: ['This file is created using RaceChrono Pro', 'Format,3', ''],
      below: [
        'unix time,s,m/s,m/s,Hz,deg,deg,G',
        ',,200: obd,100: gps,100: gps,100: gps,100: gps,calc',
      ],
    },
  ),
  trackAddict: csvFile(
    [
      ['"Time"', seconds],
      ['"UTC Time"', unixSeconds],
      ['"Lap"', lapOf],
      ['"GPS_Update"', (_, at) => 1 - (at % 2)],
      ['"Latitude"', lat],
      ['"Longitude"', lon],
      ['"Speed (MPH)"', mph],
      ['"Engine Speed (RPM) *OBD"', rpm],
    ],
    {
      above: ['# RaceRender Data: TrackAddict', '# OBD Mode: BLE; ID: "OBDII"'],
      fixes: DRIVE_WITH_HELD_ROWS,
    },
  ).replace('\n10.000,', '\n# End Point: 47.200000, 14.700000  @ -1.00 deg\n10.000,'),
  raceBox: csvFile([
    ['Record', (_, at) => at + 1],
    ['Time', (fix) => isoTime(fix)],
    ...POSITION,
    ['Speed', mph],
    ['GForceX', () => 0.9],
    ['Lap', lapOf],
  ]),
  aim: resaved(
    csvFile(
      [
        TIME,
        ['GPS Speed', kmh],
        ['GPS LatAcc', () => -0.5],
        ['GPS Latitude', lat],
        ['GPS Longitude', lon],
        ['RPM', rpm],
      ],
      {
        above: [
          'Format,AiM CSV File',
          'Date,"Saturday, May 16, 2026"',
          'Time,1:34 PM',
          `Beacon Markers,${CROSSINGS_MS.map((ms) => ms / 1000)},185`,
          '',
        ],
        below: ['s,km/h,g,deg,deg,rpm', ''],
      },
    ),
    { quotes: true },
  ),
  motec: csvFile(
    [
      ['Ground Speed', kmh],
      ['GPS Latitude', lat],
      ['GPS Longitude', lon],
      ['Engine RPM', rpm],
    ],
    {
      above: [
        'Format,MoTeC CSV File',
        'Log Date,06/05/2026,,,Origin Time,0.000,s',
        'Log Time,13:34:10',
        'Sample Rate,5.000,Hz',
        `Beacon Markers,${CROSSINGS_MS.map((ms) => ms / 1000).join(' ')}`,
      ],
      below: ['km/h,deg,deg,rpm', ''],
    },
  ),
  harrys: csvFile(
    [
      ['LAPINDEX', (fix) => 381 + lapOf(fix)],
      ['DATE', () => '16-MAY-26'],
      ['TIME', (fix) => isoTime(fix).slice(11, -2)],
      ['TIME_LAP', (fix) => intoLapMs(fix) / 1000],
      ...POSITION,
      ['SPEED_KPH', kmh],
      ['SPEED_MPH', mph],
      ['RPM', () => 0],
    ],
    { above: ["Harry's GPS LapTimer"] },
  ),
  raceCapture: csvFile(
    [
      ['"Interval"|"ms"|0|0|1', (fix) => 73_000 + fix.tMs],
      ['"Utc"|"ms"|0|0|1', (fix, at) => STARTED_AT_MS + fix.tMs - (at % 10 === 4 ? 300 : 0)],
      ['"Latitude"|"Degrees"|-180.0|180.0|10', (fix, at) => (at % 2 ? '' : lat(fix))],
      ['"Longitude"|"Degrees"|-180.0|180.0|10', (fix, at) => (at % 2 ? '' : lon(fix))],
      ['"Speed"|"MPH"|0.0|150.0|10', (fix, at) => (at % 2 ? '' : mph(fix))],
      ['"RPM"|""|0|10000|10', (_, at) => (at % 2 ? RPM : '')],
    ],
    { fixes: DRIVE_WITH_HELD_ROWS },
  ),
  olderRaceCapture: csvFile([
    ['#"Time"|"Time"|5', (fix) => Number(packedTime(fix))],
    ['"Latitude"|"Deg"|5', lat],
    ['"Longitude"|"Deg"|5', lon],
    ['"Speed"|"MPH"|5', mph],
  ]),
  tesla: csvFile(
    [
      ['Lap', lapOf],
      ['Elapsed Time (ms)', intoLapMs],
      ['Speed (MPH)', mph],
      ['Latitude (decimal)', lat],
      ['Longitude (decimal)', lon],
    ],
    { fixes: DRIVE_WITH_HELD_ROWS },
  ),
  lapLegend: csvFile(
    [
      TIME,
      ['GPS Latitude (deg)', lat],
      ['GPS Longitude (deg)', lon],
      ['GPS Speed (km/h)', kmh],
      ['Engine RPM (RPM)', rpm],
    ],
    { above: ['# Lap Legend'] },
  ),
  alfano: csvFile(
    [
      ['Lap', (fix) => (intoLapMs(fix) < 100 ? lapOf(fix) + 1 : '')],
      ['Absolute Time', seconds],
      ['Time', (fix) => intoLapMs(fix) / 1000],
      ['RPM', () => RPM.toLocaleString('en')],
      ['Speed GPS', kmh],
      ['Lat.', lat],
      ['Lon.', lon],
    ],
    { separator: ';', below: [';;;;;;'], fixes: DRIVE_WITH_HELD_ROWS },
  ),
};
