import { parse } from 'date-fns/parse';
import { median } from 'simple-statistics';
import { clockOf } from './clocks';
import type { Column } from './columns';
import { preambleValues, type CsvTable } from './csvTable';
import { ticksInSample, type CsvTime } from './csvTime';

const DAY_FIRST = ['d/M/yyyy', 'd/M/yy'];
const MONTH_FIRST = ['M/d/yyyy', 'M/d/yy'];
const UNMISTAKABLE = [
  'EEEE, MMMM d, yyyy',
  'EEEE, d MMMM yyyy',
  'MMMM d, yyyy',
  'd MMMM yyyy',
  'd-MMM-yy',
  'd-MMM-yyyy',
  'yyyy-M-d',
  'yyyy/M/d',
  'd.M.yyyy',
  'd.M.yy',
];
const TIMES = ['h:mm a', 'h:mm:ss a', 'H:mm', 'H:mm:ss'];
const TIME_IN_TESLA_NAME = /\d{4}-\d\d-\d\d-\d\d_\d\d_\d\d/;
/** `yyyy` also takes `16` for the year 16. */
const EARLIEST_YEAR = 1980;

/** The epoch time at which the table's clock read zero. NaN when the file doesn't say. */
export function clockZeroMs(table: CsvTable, time: CsvTime, fileName: string): number {
  if (time.countsFrom === 'epoch') return 0;
  if (time.column && time.countsFrom === 'midnight') return midnightMs(table, time.column);
  return (
    (time.column && zeroByEpochColumn(table, time.column)) ||
    zeroByPreamble(table) ||
    zeroByName(fileName)
  );
}

function midnightMs(table: CsvTable, column: Column): number {
  const [firstRow = []] = table.sample;
  const [dateColumn = column] = table.columnsFor('date');
  const date = firstRow[dateColumn.index]?.replace(/[\sT,]*\d\d?:\d\d.*/, '').trim();
  const day = parseDay(date || preambleValues(table, 'date')[0], table);
  if (
    table.writer.isUtc ||
    /utc|gps|z\s*$/i.test(`${column.name} ${column.unit} ${firstRow[column.index]}`)
  ) {
    return Date.UTC(day.getFullYear(), day.getMonth(), day.getDate());
  }
  return day.getTime();
}

function zeroByEpochColumn(table: CsvTable, elapsedColumn: Column): number {
  const elapsed = clockOf(elapsedColumn, table);
  for (const column of table.columnsFor('time')) {
    const clock = clockOf(column, table);
    // Rounded to 1.77E+09, Unix time stands still, and is weeks out.
    if (clock.countsFrom !== 'epoch' || ticksInSample(column, table) === 0) continue;
    const zerosMs = table.sample
      .map(
        (row) =>
          clock.readMs(row[column.index] ?? '') - elapsed.readMs(row[elapsedColumn.index] ?? ''),
      )
      .filter(Number.isFinite);
    if (zerosMs.length > 0) return median(zerosMs);
  }
  return NaN;
}

function zeroByPreamble(table: CsvTable): number {
  const [instant = ''] = preambleValues(table, 'dateutc');
  if (/^\d{4}-\d\d-\d\dT/.test(instant)) return Date.parse(instant);
  const day = parseDay(preambleValues(table, 'date', 'logdate')[0], table);
  const [time = '12:00'] = preambleValues(table, 'time', 'logtime');
  return TIMES.map((format) => parse(time, format, day).getTime()).find(Number.isFinite) ?? NaN;
}

function zeroByName(fileName: string): number {
  const stamp = TIME_IN_TESLA_NAME.exec(fileName)?.[0] ?? '';
  return parse(stamp, 'yyyy-MM-dd-HH_mm_ss', new Date()).getTime();
}

/** Local midnight. Invalid for a date that could be either of two days: the driver then picks. */
function parseDay(text: string | undefined, { writer }: CsvTable): Date {
  if (!text) return new Date(NaN);
  const formats = [...UNMISTAKABLE, ...DAY_FIRST, ...(writer.isDayFirst ? [] : MONTH_FIRST)];
  const readingsMs = formats
    .map((format) => parse(text, format, new Date()))
    .filter((day) => day.getFullYear() >= EARLIEST_YEAR)
    .map((day) => day.getTime());
  return new Date(new Set(readingsMs).size === 1 ? readingsMs[0]! : NaN);
}
