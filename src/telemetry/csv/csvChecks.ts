import { ImportRefusal } from '../../domain/importing/importRefusal';
import type { Trace } from '../../domain/traces/trace';
import type { TraceBuilder } from '../../domain/traces/TraceBuilder';
import { pathPerSpeed } from '../logs/speedUnits';
import { mostMatch } from './clocks';
import type { Column } from './columns';
import type { CsvTable } from './csvTable';
import type { CsvTime } from './csvTime';

// A CSV's clock is worked out from its look, and the file may have been through a spreadsheet.
// These refuse the files that would be read, but into wrong lap times.

/** A spreadsheet that groups thousands with points saves 47.2012345 as 472.012.345. */
const REGROUPED = /^-?\d{1,3}(\.\d{3}){2,}$/;
const TENTHS_AT_BEST = /:\d\d([.,]\d)?$/;
/** Four decimals put a position on an 11 m grid. */
const COARSE_STEPS_PER_DEGREE = 10_000;
const MOST_MISTIMED_SHARE = 0.1;
/** Weak GPS puts the path a fifth out from the speeds. A misread clock puts it many times out. */
const MOST_PACE_FACTOR = 2;

export function refuseAlteredCells(table: CsvTable, time: CsvTime): void {
  const cellsOf = ({ index }: Column): string[] => table.sample.map((row) => row[index] ?? '');
  const isRegrouped = mostMatch(cellsOf(table.columnsFor('lat')[0]!), REGROUPED);
  const lostHundredths =
    table.writer.startsOnLine && time.column && mostMatch(cellsOf(time.column), TENTHS_AT_BEST);
  if (isRegrouped || lostHundredths) throw new ImportRefusal('digitsLost');
}

export function refuseRoundedPositions({ lat, lon }: Trace): void {
  const isCoarse = (degrees: number): boolean =>
    degrees === Math.round(degrees * COARSE_STEPS_PER_DEGREE) / COARSE_STEPS_PER_DEGREE;
  if (lat.every(isCoarse) || lon.every(isCoarse)) throw new ImportRefusal('digitsLost');
}

export function refuseMisreadClock(trace: Trace, builder: TraceBuilder): void {
  const isDisordered = builder.mistimedFixes > builder.positionsOffered * MOST_MISTIMED_SHARE;
  const pace = pathPerSpeed(trace);
  const isOffPace = pace > MOST_PACE_FACTOR || pace < 1 / MOST_PACE_FACTOR;
  if (isDisordered || isOffPace) throw new ImportRefusal('unclearTimes');
}
