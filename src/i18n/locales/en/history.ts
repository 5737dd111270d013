import { SHEET_LIMITS } from '../../../domain/history/sheet';
import { LIMITS } from '../../../domain/limits';
import { common } from './common';

const rowCount = (count: number): string =>
  `${count.toLocaleString('en')} ${count === 1 ? 'row' : 'rows'}`;
const limit = `${SHEET_LIMITS.megabytes} MB and ${rowCount(SHEET_LIMITS.rows)}`;

export const history = {
  title: 'Import past seasons',
  headline: 'Turn a spreadsheet into laps',
  intro: 'Save your spreadsheet as CSV (UTF-8), with a row for each lap or each day’s best.',
  fields: { date: 'Date', track: 'Track', lapTime: 'Lap time' },
  exampleLabel: 'Example sheet',
  exampleRows: [
    ['2024-05-03', 'Oulton Park', '2:01.870'],
    ['2024-05-03', 'Oulton Park', '1:58.432'],
    ['2025-04-19', 'Snetterton', '2:19.6'],
  ],
  optionalColumns: 'Layout, Car, Session, Organiser and Notes are optional. Any order works.',
  previewFirst: 'You see a preview first. Laps already in your logbook aren’t added twice.',
  limit: `Up to ${limit}.`,
  choose: 'Choose a CSV file',
  chooseAnother: 'Choose another file',

  reading: 'Reading the sheet',
  saving: 'Adding laps',
  failed: 'Nothing was imported',
  refusals: {
    tooLarge: `A sheet can have up to ${limit}. Split it, and import each part.`,
    workbook: 'This is a workbook or a ZIP file. Save the sheet as “CSV UTF-8”, and choose that.',
    notUtf8: 'This file isn’t UTF-8 text. Save the sheet as “CSV UTF-8”, and choose that.',
    noRows: 'The sheet has no rows under its headings.',
  },
  missingColumns: (headings: string[]): string =>
    `No column is headed ${headings.map((heading) => `“${heading}”`).join(' or ')}. Add or rename the headings, and try again.`,

  dateQuestion: (text: string, line: number): string => `Which day is ${text}, on line ${line}?`,
  dateHint: 'Other dates like it are read the same way.',

  newLaps: 'New laps',
  newEvents: 'New events',
  knownLaps: 'Laps already in',
  uncounted: (count: number): string =>
    `Left out: ${common.lapCount(count)} marked as not counted.`,
  ignoredColumns: (headings: string[]): string => `Columns not used: ${headings.join(', ')}.`,
  confirm: (count: number): string => `Import ${common.lapCount(count)}`,
  nothingNew: 'Nothing new to import',
  tracks: 'Tracks',
  cars: 'Cars',
  events: 'Events',
  isNew: 'New',
  isMatched: 'Matched',
  lapsAdded: (count: number): string => (count > 0 ? `+${common.lapCount(count)}` : 'No new laps'),
  showMore: (count: number): string => `Show more (${count.toLocaleString('en')})`,

  unreadable: (count: number): string => `${rowCount(count)} can’t be read`,
  unreadableHint:
    'They are left out. Fix them and import the sheet again: only what is missing gets added.',
  line: (line: number, reason: string): string => `Line ${line}: ${reason}`,
  reasons: {
    noDate: 'no date',
    noTrack: 'no track',
    noLapTime: 'no lap time',
    badDate: 'not a date with a year',
    badLapTime: 'not a lap time',
    badCounted: 'neither yes nor no',
    nameTooLong: `name over ${LIMITS.nameLength} characters`,
    notesTooLong: `notes over ${LIMITS.notesLength.toLocaleString('en')} characters`,
    extraCells: 'more cells than headings',
    badQuotes: 'stray quotation mark',
  },

  done: (count: number): string => `${common.lapCount(count)} imported`,
  doneMessage: 'Open a track to see your progress from season to season.',
  seeTracks: 'See your tracks',
};
