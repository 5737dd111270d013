import type { TraceBuilder } from '../../domain/traces/TraceBuilder';
import type { RowReader } from '../logs/readText';
import { splitCells } from './cells';
import { isComment, type CsvTable } from './csvTable';
import type { CsvTime } from './csvTime';
import { createLapFollower } from './lapFollower';
import type { ChannelNames } from './writers';

const MOVING_MPS = 1;
/** The slowest receivers give a fix a second. A position that outlasts this is a standstill. */
const LONGEST_HOLD_MS = 1500;

interface CsvRows extends RowReader {
  /** When the lap column changed, on the table's clock. */
  lapStartsMs: number[];
}

/** Hands the fixes among a table's rows to `builder`, and its comments to `onComment`. */
export function createCsvRows(
  table: CsvTable,
  { time, mpsPerUnit }: { time: CsvTime; mpsPerUnit: number },
  builder: TraceBuilder,
  onComment: (row: string) => void,
): CsvRows {
  const { separator, readNumber, writer } = table;
  const { readMs } = time;
  const indexOf = (channel: keyof ChannelNames): number =>
    table.columnsFor(channel)[0]?.index ?? -1;
  const timeAt = time.column?.index ?? 0;
  const [latAt, lonAt, speedAt] = [indexOf('lat'), indexOf('lon'), indexOf('speed')];
  const [rpmAt, gLatAt, gLonAt] = [indexOf('rpm'), indexOf('gLat'), indexOf('gLon')];
  const [lapAt, isNewFixAt] = [indexOf('lap'), indexOf('isNewFix')];
  const lastAt = Math.max(timeAt, latAt, lonAt, speedAt, rpmAt, gLatAt, gLonAt, lapAt, isNewFixAt);
  const leftSign = writer.isRightPositive ? -1 : 1;
  const { lapStartsMs, sessionMs } = createLapFollower(table);
  // An empty cell means that its sensor has no news, so these keep their last value.
  let [speedMps, rpm] = [NaN, NaN];
  let [lastLat, lastLon, lastMovedMs] = [NaN, NaN, NaN];

  function read(row: string): void {
    const cells = splitCells(row, separator, lastAt + 1);
    const lat = readNumber(cells[latAt]);
    const lon = readNumber(cells[lonAt]);
    if (!lat && isComment(row)) return onComment(row);
    if (!lat && isFiller(row)) return;

    const clockMs = readMs(cells[timeAt] ?? '');
    const timeMs = lapAt < 0 ? clockMs : sessionMs(clockMs, cells[lapAt]);
    const speed = speedAt < 0 ? NaN : readNumber(cells[speedAt]);
    if (speed >= 0) speedMps = speed * mpsPerUnit;
    const revs = rpmAt < 0 ? NaN : readNumber(cells[rpmAt]);
    if (revs >= 0) rpm = revs;
    // Loggers also write a row when only another sensor has news.
    if (!lat && cells[latAt]?.trim() === '') return;
    if (isNewFixAt >= 0 && readNumber(cells[isNewFixAt]) === 0) return;

    if (lat !== lastLat || lon !== lastLon) lastMovedMs = timeMs;
    else if (isHeldPosition(speedMps, timeMs - lastMovedMs)) return;
    lastLat = lat;
    lastLon = lon;
    builder.add({
      timeMs,
      lat,
      lon,
      speedMps,
      rpm,
      gLat: gLatAt < 0 ? undefined : readNumber(cells[gLatAt]) * leftSign,
      gLon: gLonAt < 0 ? undefined : readNumber(cells[gLonAt]),
    });
  }

  const isWhole = (row: string): boolean =>
    isComment(row) || isFiller(row) || splitCells(row, separator).length >= table.columnCount;
  return { headerLines: table.headerLines, read, isWhole, lapStartsMs };
}

/** A blank row, or a repeated header. */
function isFiller(row: string): boolean {
  return !/\d/.test(row);
}

/** Whether a repeated position is an old fix written again, as against a car that stands still. */
function isHeldPosition(speedMps: number, unchangedMs: number): boolean {
  return Number.isNaN(speedMps) ? unchangedMs < LONGEST_HOLD_MS : speedMps > MOVING_MPS;
}
