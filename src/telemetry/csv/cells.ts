import Papa from 'papaparse';
import type { Separator } from '../../domain/text/chooseSeparator';

/** NaN for a cell that is empty, absent or no number. */
export type NumberReader = (cell: string | undefined) => number;

const GROUPED_THOUSANDS = /^\s*-?\d{1,3}([,' ]\d{3})+(\.\d*)?\s*$/;

/**
 * A row's cells, of which only the first `count` are sure to be there. Loggers quote either no
 * cell or every cell, and those rows are split without parsing the columns that nobody needs.
 */
export function splitCells(row: string, separator: Separator, count?: number): string[] {
  if (!row.includes('"')) return row.split(separator, count);
  const trimmed = row.trimEnd();
  if (trimmed.startsWith('"') && trimmed.endsWith('"')) {
    const cells = trimmed.slice(1, -1).split(`"${separator}"`, count);
    if (!cells.join('').includes('"')) return cells;
  }
  return Papa.parse<string[]>(`${row}\n`, { delimiter: separator, newline: '\n' }).data[0] ?? [];
}

/** A latitude has a fraction and no thousands, so it shows what a comma means in the file. */
export function numberReaderFor(latitudes: readonly string[]): NumberReader {
  const countWith = (mark: string): number =>
    latitudes.filter((cell) => cell.includes(mark)).length;
  return countWith(',') > countWith('.') ? readWithDecimalComma : readWithDecimalPoint;
}

function readWithDecimalPoint(cell: string | undefined): number {
  if (!cell) return NaN;
  const value = +cell;
  if (value) return value;
  if (cell.trim() === '') return NaN;
  if (value === 0) return 0;
  const signed = cell.replace('−', '-');
  return Number(GROUPED_THOUSANDS.test(signed) ? signed.replace(/[,' ]/g, '') : signed);
}

function readWithDecimalComma(cell: string | undefined): number {
  return readWithDecimalPoint(cell?.replace(/[.\s]/g, '').replace(',', '.'));
}
