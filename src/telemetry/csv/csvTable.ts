import { ImportRefusal } from '../../domain/importing/importRefusal';
import { chooseSeparator, type Separator } from '../../domain/text/chooseSeparator';
import { splitLines } from '../logs/readText';
import { numberReaderFor, splitCells, type NumberReader } from './cells';
import { columnsNamed, describeColumns, plainName, type Column } from './columns';
import { COMMON_NAMES, CSV_WRITERS, type ChannelNames, type CsvWriter } from './writers';

const MOST_LINES_SEARCHED = 1000;
const MOST_COLUMNS = 2000;
const SAMPLE_ROWS = 200;
const FIGURE = /^\s*[+−-]?\d[\d.,]+\s*$/;

type Channel = keyof ChannelNames;

/** What the start of a CSV file says about how to read the rest. */
export interface CsvTable {
  writer: Partial<CsvWriter>;
  separator: Separator;
  readNumber: NumberReader;
  /** The lines above the header row. */
  preamble: string[];
  /** How many lines come before the first row of data. */
  headerLines: number;
  columnCount: number;
  /** The columns that could hold a channel, the likeliest first. */
  columnsFor(channel: Channel): Column[];
  /** The first rows that have a position, or just the first rows if GPS was slow to lock. */
  sample: string[][];
}

export function parseCsvTable(head: string): CsvTable {
  const lines = splitLines(head);
  const headerAt = findHeader(lines);
  const top = lines.slice(0, headerAt + 1).join('\n');
  const writer = Object.values(CSV_WRITERS).find(({ mark }) => mark.test(top));
  const names = { ...COMMON_NAMES, ...writer?.names };
  const separator = chooseSeparator(lines[headerAt]!);
  const labels = labelsOf(lines[headerAt]!);
  const latAt = columnsNamed(describeColumns(labels), names.lat)[0]!.index;
  const { labelRows, labelLines, sample } = firstRows(lines.slice(headerAt + 1), separator, latAt);
  const columns = describeColumns(labels, labelRows[0], labelRows[1]);
  return {
    writer: writer ?? {},
    separator,
    readNumber: numberReaderFor(sample.map((cells) => cells[latAt] ?? '')),
    preamble: lines.slice(0, headerAt),
    headerLines: headerAt + 1 + labelLines,
    columnCount: labels.findLastIndex((label) => label.trim() !== '') + 1,
    columnsFor: (channel) => columnsNamed(columns, names[channel]),
    sample,
  };
}

export function isComment(row: string): boolean {
  return row[0] === '#' || (row[0] === '"' && row[1] === '#');
}

/** The filled cells after the key in the first preamble row that starts with one of `keys`. */
export function preambleValues({ preamble, separator }: CsvTable, ...keys: string[]): string[] {
  const row = preamble.find((line) => keys.includes(plainName(line.split(separator, 1)[0]!)));
  const [, ...values] = splitCells(row ?? '', separator);
  return values.map((value) => value.trim()).filter(Boolean);
}

/** Sorts the lines under the header row into rows of further labels and a sample of the data. */
function firstRows(
  lines: readonly string[],
  separator: Separator,
  latAt: number,
): { labelRows: string[][]; labelLines: number; sample: string[][] } {
  const labelRows: string[][] = [];
  const located: string[][] = [];
  const unlocated: string[][] = [];
  let labelLines = 0;
  for (const [at, line] of lines.slice(0, MOST_LINES_SEARCHED).entries()) {
    if (located.length === SAMPLE_ROWS) break;
    if (isComment(line) || !/\w/.test(line)) continue;
    const cells = splitCells(line, separator);
    if (/[1-9]/.test(cells[latAt] ?? '') && FIGURE.test(cells[latAt]!)) located.push(cells);
    else if (/\d/.test(cells[0]!) || cells.some((cell) => FIGURE.test(cell))) unlocated.push(cells);
    else if (located.length + unlocated.length === 0) {
      labelRows.push(cells);
      labelLines = at + 1;
    }
  }
  const sample = located.length > 1 ? located : unlocated.slice(0, SAMPLE_ROWS);
  return { labelRows, labelLines, sample };
}

function findHeader(lines: readonly string[]): number {
  const top = lines.slice(0, MOST_LINES_SEARCHED);
  // The patterns spare most lines the slow look at their cells.
  const headerAt = top.findIndex(
    (line) => /lat/i.test(line) && /lon|lng/i.test(line) && namesAll(line, ['lat', 'lon']),
  );
  if (headerAt >= 0) return headerAt;
  const isLog = top.some(
    (line) => /time/i.test(line) && /speed|rpm/i.test(line) && namesAll(line, ['time']),
  );
  throw new ImportRefusal(isLog ? 'noPositions' : 'unknownFormat');
}

function namesAll(line: string, channels: readonly Channel[]): boolean {
  const columns = describeColumns(labelsOf(line));
  return channels.every((channel) => columnsNamed(columns, COMMON_NAMES[channel]).length > 0);
}

function labelsOf(line: string): string[] {
  // RaceCapture's `"Name"|"unit"|rate` is not valid CSV quoting.
  const row = line.includes('"|') ? line.replaceAll('"', '') : line;
  return splitCells(row, chooseSeparator(line)).slice(0, MOST_COLUMNS);
}
