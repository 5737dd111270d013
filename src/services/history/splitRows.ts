import Papa from 'papaparse';
import type { SheetRow } from '../../domain/history/sheetRows';

/** How far to look for the quote that closes a cell with line breaks in it. */
const MOST_LINES_PER_ROW = 1000;

function splitQuoted(text: string, separator: string): string[] | 'unclosed' | 'broken' {
  const { data, errors } = Papa.parse<string[]>(`${text}\n`, {
    delimiter: separator,
    newline: '\n',
  });
  if (errors.length === 0) return data[0]!;
  return errors.every(({ code }) => code === 'MissingQuotes') ? 'unclosed' : 'broken';
}

/**
 * The row that starts at `lines[at]`, and where the next starts. A stray quote spoils only its own
 * line, where parsing the file whole would let it swallow the rows below.
 */
export function rowAt(
  lines: readonly string[],
  at: number,
  separator: string,
): SheetRow & { next: number } {
  const text = lines[at]!;
  let cells = text.includes('"') ? splitQuoted(text, separator) : text.split(separator);
  let next = at + 1;
  while (cells === 'unclosed' && next < Math.min(lines.length, at + MOST_LINES_PER_ROW)) {
    const mayClose = lines[next]!.includes('"');
    next += 1;
    if (mayClose) cells = splitQuoted(lines.slice(at, next).join('\n'), separator);
  }
  if (typeof cells === 'string') return { line: at + 1, text, cells: null, next: at + 1 };
  return { line: at + 1, text, cells: cells.map((cell) => cell.trim()), next };
}
