import { createColumnFinder, missingFields, type Columns } from '../../domain/history/columns';
import { REQUIRED_FIELDS, SheetRefusal, type RequiredField } from '../../domain/history/sheet';
import type { Checkpoint } from '../../domain/longJob';
import { chooseSeparator } from '../../domain/text/chooseSeparator';
import { rowAt } from './splitRows';

const MOST_TITLE_LINES = 100;
const MOST_COLUMNS = 200;
const LONGEST_HEADING = 100;

interface Headings {
  cells: string[];
  columns: Columns;
  separator: string;
  /** Where the row under them starts. */
  next: number;
}

/** The first row that names a date, a track and a lap time. Titles may come before it. */
export async function findHeadings(
  lines: readonly string[],
  checkpoint: Checkpoint,
): Promise<Headings> {
  const statedSeparator = /^"?sep=(.)/i.exec(lines[0] ?? '')?.[1];
  const findColumns = createColumnFinder();
  let fewestMissing: readonly RequiredField[] = REQUIRED_FIELDS;

  for (const [at, line] of lines.slice(0, MOST_TITLE_LINES + 1).entries()) {
    const separator = statedSeparator ?? chooseSeparator(line);
    const row = rowAt(lines, at, separator);
    const cells = (row.cells ?? []).map((cell) => cell.slice(0, LONGEST_HEADING));
    const columns = findColumns(cells.slice(0, MOST_COLUMNS));
    const missing = missingFields(columns);
    if (missing.length === 0) return { cells, columns, separator, next: row.next };
    if (missing.length < fewestMissing.length) fewestMissing = missing;
    await checkpoint(0);
  }
  throw new SheetRefusal('missingColumns', fewestMissing);
}
