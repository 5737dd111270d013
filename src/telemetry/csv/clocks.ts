import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { median } from 'simple-statistics';
import { createUnwrapper, parseIsoMs, unpackTimeMs } from '../logs/timeOfDay';
import type { Column } from './columns';
import type { CsvTable } from './csvTable';

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)?$/;
const UNTIDY_ISO_INSTANT = /^\s*\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|[+-]\d\d:\d\d)?\s*$/;
const HHMMSS = /^\s*([01]\d|2[0-3])[0-5]\d[0-5]\d([.,]\d+)?\s*$/;
/** A spreadsheet drops the zero from `085830.2`. */
const HMMSS = /^\s*\d[0-5]\d[0-5]\d([.,]\d+)?\s*$/;
const HOURS_MINUTES_SECONDS = /(\d\d?):(\d\d):(\d\d(?:[.,]\d+|:\d{3})?)\s*([ap]m)?/i;
const MINUTES_SECONDS = /^\s*(\d+):(\d\d[.,]\d+)\s*$/;
/** Unix time has had ten digits of seconds since 2001. */
const UNIX_SECONDS_FROM = 1e9;
/** No logger leaves five seconds between rows, so steps this large are milliseconds. */
const MILLISECOND_STEPS_FROM = 5;

/** One way of writing the time. */
export interface Clock {
  countsFrom: 'epoch' | 'midnight' | 'start';
  /** NaN for an unreadable cell. Call it on rows in their order. */
  readMs(cell: string): number;
}

/** Works out from the first rows how a column writes the time. */
export function clockOf(column: Column, table: CsvTable): Clock {
  const cells = table.sample.map((row) => row[column.index] ?? '').filter((cell) => cell.trim());
  if (mostMatch(cells, ISO_INSTANT)) return { countsFrom: 'epoch', readMs: parseIsoMs };
  if (mostMatch(cells, UNTIDY_ISO_INSTANT)) return { countsFrom: 'epoch', readMs: readUntidyMs };
  if (mostMatch(cells, HOURS_MINUTES_SECONDS))
    return wrapping('midnight', millisecondsInDay, readTimeOfDayMs);
  // A spreadsheet shows a time with a fraction as `57:02.7`, and saves it without its hour.
  if (mostMatch(cells, MINUTES_SECONDS))
    return wrapping('start', millisecondsInHour, readMinutesMs);
  return numericClock(column, table, cells);
}

export function mostMatch(cells: readonly string[], pattern: RegExp): boolean {
  return cells.filter((cell) => pattern.test(cell)).length > cells.length / 2;
}

function numericClock(column: Column, { readNumber, writer }: CsvTable, cells: string[]): Clock {
  const values = cells.map(readNumber).filter(Number.isFinite);
  const typical = values.length > 0 ? median(values) : 0;
  const scaled = (countsFrom: Clock['countsFrom'], msPerUnit: number): Clock => ({
    countsFrom,
    readMs: (cell) => Math.round(readNumber(cell) * msPerUnit),
  });

  if (typical >= UNIX_SECONDS_FROM) {
    // Milli-, micro- and nanoseconds each add three digits.
    const thousands = Math.floor(Math.log10(typical / UNIX_SECONDS_FROM) / 3);
    return scaled('epoch', 1000 / 1000 ** thousands);
  }
  const steps = risingSteps(values);
  const isInSeconds = column.unit.startsWith('s');
  const hasLargeSteps = steps.length > 0 && median(steps) >= MILLISECOND_STEPS_FROM;
  if (column.unit === 'ms' || (hasLargeSteps && !isInSeconds)) return scaled('start', 1);

  if (
    (!isInSeconds && looksPacked(column, cells)) ||
    (writer.packsTime && column.name === 'time')
  ) {
    return wrapping('midnight', millisecondsInDay, (cell) => unpackTimeMs(readNumber(cell)));
  }
  return scaled('start', 1000);
}

function looksPacked({ name }: Column, cells: readonly string[]): boolean {
  // GPS time counts the seconds of the week, which can look like HHMMSS.
  if (name === 'gpstime') return false;
  return mostMatch(cells, HHMMSS) || (name.includes('utc') && mostMatch(cells, HMMSS));
}

export function risingSteps(values: readonly number[]): number[] {
  return values
    .slice(1)
    .map((value, at) => value - values[at]!)
    .filter((step) => step > 0);
}

function wrapping(countsFrom: Clock['countsFrom'], periodMs: number, read: Clock['readMs']): Clock {
  const unwrap = createUnwrapper(periodMs);
  return { countsFrom, readMs: (cell) => unwrap(read(cell)) };
}

function readUntidyMs(cell: string): number {
  return parseIsoMs(cell.trim().replace(' ', 'T'));
}

function readTimeOfDayMs(cell: string): number {
  const [, hours, minutes, seconds, half] = HOURS_MINUTES_SECONDS.exec(cell) ?? [];
  const hoursOf24 = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return hoursOf24 * millisecondsInHour + toMs(minutes, seconds);
}

function readMinutesMs(cell: string): number {
  const [, minutes, seconds] = MINUTES_SECONDS.exec(cell) ?? [];
  return toMs(minutes, seconds);
}

function toMs(minutes: string | undefined, seconds: string | undefined): number {
  return Math.round((Number(minutes) * 60 + Number(seconds?.replace(/[,:]/, '.'))) * 1000);
}
