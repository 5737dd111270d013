import type { Conditions } from '../rows';

export const SHEET_LIMITS = { megabytes: 16, rows: 100_000 } as const;

export const REQUIRED_FIELDS = ['date', 'track', 'lapTime'] as const;
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date cell, read both ways as `YYYY-MM-DD`. The two differ only if it is ambiguous. */
export interface SheetDate extends Record<DateOrder, string> {
  text: string;
  /** The order that a date such as 13/05/2024 shows its sheet to use. */
  proves: DateOrder | null;
}

/** A row that could be read. Text that the sheet leaves out is empty. */
export interface SheetLap {
  line: number;
  date: SheetDate;
  minuteOfDay: number | null;
  track: string;
  layout: string;
  car: string;
  organiser: string;
  session: string;
  conditions: Conditions | null;
  notes: string;
  timeMs: number;
}

export interface UnreadableRow {
  line: number;
  reason:
    | 'noDate'
    | 'noTrack'
    | 'noLapTime'
    | 'badDate'
    | 'badLapTime'
    | 'badCounted'
    | 'nameTooLong'
    | 'notesTooLong'
    | 'extraCells'
    | 'badQuotes';
  /** The cell at fault, or else the row. */
  text: string;
}

export interface Sheet {
  laps: SheetLap[];
  unreadable: UnreadableRow[];
  /** How many rows the sheet itself marks as not counted. */
  uncountedLaps: number;
  ignoredHeadings: string[];
  /** Null when the driver has to say. */
  dateOrder: DateOrder | null;
}

export class SheetRefusal extends Error {
  constructor(
    readonly reason: 'tooLarge' | 'workbook' | 'notUtf8' | 'noRows' | 'missingColumns',
    readonly missing: readonly RequiredField[] = [],
  ) {
    super(`The sheet was refused: ${[reason, ...missing].join(' ')}.`);
  }
}
