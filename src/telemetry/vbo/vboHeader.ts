import { ImportRefusal } from '../../domain/importing/importRefusal';
import { splitLines } from '../logs/readText';
import { MPS_PER, statedMpsPerUnit } from '../logs/speedUnits';

export interface VboWriter {
  /** What the time in the opening line is. */
  stamp: 'localStart' | 'utcStart' | 'localExport';
  /** False when its G columns depend on how the device was mounted, or vary in unit. */
  hasCarG: boolean;
}

const RACELOGIC: VboWriter = { stamp: 'localStart', hasCarG: true };

/** Each is known by what it writes under `[comments]`. */
const OTHER_WRITERS: readonly (VboWriter & { mark: RegExp })[] = [
  { mark: /racechrono|dragy|stintbook/, stamp: 'utcStart', hasCarG: true },
  { mark: /racebox/, stamp: 'utcStart', hasCarG: false },
  { mark: /by laptimer/, stamp: 'localExport', hasCarG: false },
  { mark: /porsche/, stamp: 'localExport', hasCarG: false },
];

/** The names that each channel goes by, the better one first. */
const CHANNEL_NAMES = {
  time: [/^(utc )?time$/],
  lat: [/^lat(itude)?$/],
  lon: [/^(longitude|long?|lng)$/],
  speed: [/^(velocity|speed)( \S+)?$/],
  rpm: [/^(rpm|engine[ _]?(speed|rpm)|engine$)/],
  // Where RaceChrono writes the -calc pair, it fills the standard pair with zeros.
  gLat: [/^latacc-calc/, /^(lat accel|latacc)( g)?$/],
  gLon: [/^longacc-calc/, /^(long accel|longacc)( g)?$/],
  rate: [/^device_update_rate$/],
};

/** Where each channel is in a row, or -1. */
export type VboColumns = Record<keyof typeof CHANNEL_NAMES, number>;

export interface VboHeader {
  lineCount: number;
  writer: VboWriter;
  openingLine: string;
  lapTiming: string[];
  columnCount: number;
  columns: VboColumns;
  mpsPerUnit: number;
  receiverRateHz: number;
}

export function splitOnSpaces(row: string): string[] {
  return row.match(/\S+/g) ?? [];
}

/** Reads the sections before `[data]` from the start of a file. */
export function parseVboHeader(head: string): VboHeader {
  const lines = splitLines(head);
  const lineCount = lines.findIndex((line) => /^\s*\[data\]/i.test(line)) + 1;
  const sections = sectionsOf(lines.slice(0, lineCount));
  const names = channelNames(sections);
  const columns = columnsAmong(names);
  if (columns.lat < 0 || columns.lon < 0) throw new ImportRefusal('noPositions');
  if (columns.time < 0) throw new ImportRefusal('noTimes');

  const comments = sections.get('comments')?.join('\n') ?? '';
  const firstRow = splitOnSpaces(lines.slice(lineCount).find((line) => line.trim()) ?? '');
  return {
    lineCount,
    writer: OTHER_WRITERS.find(({ mark }) => mark.test(comments)) ?? RACELOGIC,
    openingLine: sections.get('')?.join(' ') ?? '',
    lapTiming: sections.get('laptiming') ?? [],
    columnCount: names.length,
    columns,
    mpsPerUnit: statedMpsPerUnit(names[columns.speed] ?? '') ?? MPS_PER.kmh,
    receiverRateHz: Number(firstRow[columns.rate]),
  };
}

/** The lower-case lines of each section. Those before the first heading are under ''. */
function sectionsOf(lines: readonly string[]): Map<string, string[]> {
  let section: string[] = [];
  const sections = new Map([['', section]]);
  for (const line of lines.map((each) => each.trim().toLowerCase()).filter(Boolean)) {
    if (line.startsWith('[') && line.endsWith(']')) {
      section = [];
      sections.set(line.slice(1, -1), section);
    } else section.push(line);
  }
  return sections;
}

/** `[column names]` is the second choice, since a name there can hold a space. */
function channelNames(sections: Map<string, string[]>): string[] {
  const header = sections.get('header') ?? [];
  if (header.length > 0) return header;
  const shortNames = sections.get('column names') ?? [];
  return shortNames.length === 1 ? splitOnSpaces(shortNames[0]!) : shortNames;
}

function columnsAmong(names: readonly string[]): VboColumns {
  const entries = Object.entries(CHANNEL_NAMES).map(([channel, patterns]) => {
    const places = patterns.map((pattern) => names.findIndex((name) => pattern.test(name)));
    return [channel, places.find((place) => place >= 0) ?? -1];
  });
  return Object.fromEntries(entries) as VboColumns;
}
