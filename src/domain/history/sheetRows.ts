import { LIMITS } from '../limits';
import {
  readConditions,
  readLapTimeMs,
  readMilliseconds,
  readSessionLabel,
  readYesOrNo,
} from './cellValues';
import type { Columns } from './columns';
import { unescapeFormulas } from './formulas';
import { HEADINGS, UNDRIVEN, type Field } from './headings';
import type { SheetDate, SheetLap, UnreadableRow } from './sheet';
import { readMinuteOfDay, readSheetDate } from './sheetDate';

const JAPANESE = /[\u3040-\u30ff\u4e00-\u9fff]/;
const FIELDS_OF_DAY = ['date', 'track', 'layout', 'car', 'make', 'model', 'session'] as const;

type Fields = Record<Field, string>;
const NO_FIELDS = Object.fromEntries(Object.keys(HEADINGS).map((field) => [field, ''])) as Fields;

export interface SheetRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  text: string;
  /** Trimmed. Null if the row's quotes don't pair up. */
  cells: string[] | null;
}

type RowReading = SheetLap | UnreadableRow | 'uncounted' | 'filler';

function lapOf(
  { line, text }: SheetRow,
  fields: Fields,
  date: SheetDate | null,
): Exclude<RowReading, 'filler'> {
  const { track, layout, organiser, notes, counted, lapTime, lapTimeMs } = fields;
  const isCounted = counted === '' || readYesOrNo(counted);
  if (isCounted === null) return { line, reason: 'badCounted', text: counted };
  if (!isCounted) return 'uncounted';

  if (!fields.date) return { line, reason: 'noDate', text };
  if (!date) return { line, reason: 'badDate', text: fields.date };
  if (!track) return { line, reason: 'noTrack', text };
  if (!lapTime && !lapTimeMs) return { line, reason: 'noLapTime', text };
  const timeMs = lapTimeMs ? readMilliseconds(lapTimeMs) : readLapTimeMs(lapTime);
  if (timeMs === null) return { line, reason: 'badLapTime', text: lapTimeMs || lapTime };

  const car = fields.car || `${fields.make} ${fields.model}`.trim();
  const longName = [track, layout, car, organiser].find((name) => name.length > LIMITS.nameLength);
  if (longName) return { line, reason: 'nameTooLong', text: longName };
  if (notes.length > LIMITS.notesLength) return { line, reason: 'notesTooLong', text: notes };

  const minuteOfDay = readMinuteOfDay(fields.start || fields.date);
  const conditions = readConditions(fields.conditions);
  return {
    line,
    date,
    minuteOfDay,
    track,
    layout,
    car,
    organiser,
    session: readSessionLabel(fields.session),
    conditions,
    notes,
    timeMs,
  };
}

/** Makes a function that reads the rows under these headings. Give it every row, in order. */
export function createRowReader(
  headings: readonly string[],
  columns: Columns,
): (row: SheetRow) => RowReading {
  const placesOfFields = Object.entries(columns) as [Field, number][];
  const isYearFirst = JAPANESE.test(headings.join());
  const dates = new Map<string, SheetDate | null>();
  let above = NO_FIELDS;

  function dateOf(text: string): SheetDate | null {
    if (!dates.has(text)) dates.set(text, readSheetDate(text, isYearFirst));
    return dates.get(text) ?? null;
  }

  function isSummary(cells: string[]): boolean {
    return cells.some((cell, at) => at !== columns.notes && UNDRIVEN.test(cell));
  }

  function fieldsOf(cells: string[]): Fields {
    const fields = { ...NO_FIELDS };
    for (const [field, at] of placesOfFields) fields[field] = unescapeFormulas(cells[at] ?? '');
    // Merged cells, and many drivers, give the date and track only on a day's first row.
    if (!fields.date && !fields.track && !isSummary(cells)) {
      for (const field of FIELDS_OF_DAY) fields[field] ||= above[field];
    }
    return fields;
  }

  /** An unquoted `1:58,432` in a file of commas must not pass for 1:58.000. */
  function hasExtraCells(cells: string[]): boolean {
    if (cells.length <= headings.length) return false;
    const afterLapTime = cells[(columns.lapTime ?? columns.lapTimeMs!) + 1]!;
    return /^\d+$/.test(afterLapTime) || cells.slice(headings.length).some(Boolean);
  }

  function isFiller(cells: string[]): boolean {
    return cells.every((cell, at) => cell === '' || cell === headings[at]);
  }

  return (row) => {
    const { line, text, cells } = row;
    if (cells && !isFiller(cells) && !hasExtraCells(cells)) {
      const fields = fieldsOf(cells);
      above = fields;
      return lapOf(row, fields, dateOf(fields.date));
    }
    above = NO_FIELDS;
    if (!cells) return { line, reason: 'badQuotes', text };
    return isFiller(cells) ? 'filler' : { line, reason: 'extraCells', text };
  };
}
