import { ImportRefusal } from '../../domain/importing/importRefusal';
import { clockOf, risingSteps, type Clock } from './clocks';
import type { Column } from './columns';
import { preambleValues, type CsvTable } from './csvTable';

/** Where a table's rows get their time. Without a column, they are counted at a stated rate. */
export interface CsvTime extends Clock {
  column: Column | null;
}

/**
 * Takes the likeliest time column, unless another ticks far more often: a spreadsheet rounds Unix
 * time to whole seconds, and leaves the elapsed time beside it as it was.
 */
export function chooseTime(table: CsvTable): CsvTime {
  const candidates = table.columnsFor('time');
  const ticks = candidates.map((column) => ticksInSample(column, table));
  const mostTicks = ticks.reduce((most, count) => Math.max(most, count), 0);
  const rateHz = table.readNumber(preambleValues(table, 'samplerate')[0]);
  if (mostTicks === 0 && rateHz > 0) return rowCounter(table, rateHz);

  const column = candidates.find((_, at) => ticks[at]! >= mostTicks / 2);
  if (!column) throw new ImportRefusal('noTimes');
  return { ...clockOf(column, table), column };
}

export function ticksInSample(column: Column, table: CsvTable): number {
  const { readMs } = clockOf(column, table);
  return risingSteps(table.sample.map((row) => readMs(row[column.index] ?? ''))).length;
}

function rowCounter(table: CsvTable, rateHz: number): CsvTime {
  const startSeconds = table.readNumber(preambleValues(table, 'starttime')[0]) || 0;
  let row = -1;
  const readMs = (): number => {
    row += 1;
    return (startSeconds + row / rateHz) * 1000;
  };
  return { countsFrom: 'start', readMs, column: null };
}
