import { seasonOf } from '../../src/domain/progress/progress';
import type { Conditions } from '../../src/domain/rows';
import type { Mistake } from '../simulation/car';
import { GR86, MX5 } from './ids';

// Places in CIRCUITS.
const HERON_VALE = 0;
const COPPER_MESA = 1;
const KASUMI_RIDGE = 2;

export interface DiaryEntry {
  /** `MM-DD` */
  on: string;
  at: 0 | 1 | 2;
  carId: string;
  /** In the dry. 1 is on the limit. */
  pace: number;
  /** For each session. A day without it is dry. */
  weather?: Conditions[];
  /** Of the logger in the afternoon session. The phone times every other session. */
  loggerHz?: number;
  /** Made in the afternoon session. */
  mistake?: Mistake;
  notes?: string;
}

const FIRST_SEASON: DiaryEntry[] = [
  {
    on: '03-23',
    at: HERON_VALE,
    carId: MX5,
    pace: 0.875,
    notes: 'First track day. Look further ahead, and finish braking before turning in.',
  },
  { on: '04-27', at: KASUMI_RIDGE, carId: MX5, pace: 0.88 },
  { on: '05-25', at: HERON_VALE, carId: MX5, pace: 0.895 },
  {
    on: '06-22',
    at: COPPER_MESA,
    carId: MX5,
    pace: 0.885,
    notes: 'The pedal went long into the hairpin. It needs better fluid and pads.',
  },
  { on: '07-27', at: HERON_VALE, carId: MX5, pace: 0.91, weather: ['wet', 'damp', 'damp'] },
  { on: '08-31', at: KASUMI_RIDGE, carId: MX5, pace: 0.905 },
  { on: '09-21', at: COPPER_MESA, carId: MX5, pace: 0.91 },
  { on: '10-19', at: HERON_VALE, carId: MX5, pace: 0.92 },
];

const SECOND_SEASON: DiaryEntry[] = [
  { on: '03-22', at: HERON_VALE, carId: MX5, pace: 0.895, notes: 'Rusty after the winter.' },
  { on: '04-19', at: KASUMI_RIDGE, carId: MX5, pace: 0.91 },
  {
    on: '05-24',
    at: HERON_VALE,
    carId: MX5,
    pace: 0.925,
    loggerHz: 10,
    notes: 'First day with the logger. I coast into corner 3 for a whole second.',
  },
  { on: '06-21', at: COPPER_MESA, carId: MX5, pace: 0.92 },
  {
    on: '07-26',
    at: HERON_VALE,
    carId: GR86,
    pace: 0.915,
    notes: 'Shakedown in the GR86. The rear moves much more on entry.',
  },
  {
    on: '08-30',
    at: KASUMI_RIDGE,
    carId: GR86,
    pace: 0.935,
    weather: ['wet', 'wet', 'wet'],
    notes: 'Rain all day. There is more grip off the dry line.',
  },
  { on: '09-20', at: COPPER_MESA, carId: GR86, pace: 0.94, loggerHz: 10 },
  { on: '10-18', at: HERON_VALE, carId: GR86, pace: 0.945, loggerHz: 10 },
];

const THIRD_SEASON: DiaryEntry[] = [
  { on: '03-21', at: HERON_VALE, carId: GR86, pace: 0.93, weather: ['damp', 'damp', 'dry'] },
  { on: '04-18', at: KASUMI_RIDGE, carId: GR86, pace: 0.945, loggerHz: 10 },
  {
    on: '05-23',
    at: HERON_VALE,
    carId: GR86,
    pace: 0.96,
    loggerHz: 10,
    notes: 'More front camber cured the push in corner 4.',
  },
  {
    on: '06-20',
    at: COPPER_MESA,
    carId: GR86,
    pace: 0.945,
    loggerHz: 10,
    notes: 'Day one of the weekend. The fronts overheat after five laps.',
  },
  {
    on: '06-21',
    at: COPPER_MESA,
    carId: GR86,
    pace: 0.96,
    loggerHz: 10,
    notes: 'Day two. Started the tires lower, and they lasted the whole session.',
  },
  { on: '07-18', at: KASUMI_RIDGE, carId: MX5, pace: 0.93, notes: 'A day out in the old car.' },
  {
    on: '08-08',
    at: HERON_VALE,
    carId: GR86,
    pace: 0.948,
    notes: '34 °C and a full grid. Hardly a clear lap.',
  },
  { on: '09-19', at: KASUMI_RIDGE, carId: GR86, pace: 0.968, loggerHz: 25 },
  {
    on: '10-24',
    at: HERON_VALE,
    carId: GR86,
    pace: 0.98,
    loggerHz: 25,
    mistake: { lap: 4, corner: 3, lossMs: 900 },
    notes: 'Cool air and a clear track. New front pads before the next one.',
  },
];

/** Oldest first. */
export const SEASONS = [FIRST_SEASON, SECOND_SEASON, THIRD_SEASON];

/** The year of the first season, such that the third is the latest one that is over by `today`. */
export function firstYearOf(today: string): number {
  const isThisSeasonOver = today.slice(5) > THIRD_SEASON.at(-1)!.on;
  return seasonOf(today) - SEASONS.length + (isThisSeasonOver ? 1 : 0);
}
