import { z } from 'zod';
import type { TableName } from '../rows';
import { id, instant } from '../rows/fields';

/** Raise it whenever an older release would misread an archive, or drop part of one. */
export const ARCHIVE_VERSION = 1;

/** What a ZIP file holds without its 64-bit extension, less a margin. */
export const ARCHIVE_LIMITS = { gigabytes: 4, traces: 65_000 } as const;
export const LARGEST_ARCHIVE_BYTES = ARCHIVE_LIMITS.gigabytes * 1e9;

export const ARCHIVE_PATHS = {
  manifest: 'stintbook.json',
  lapsCsv: 'laps.csv',
  rows: (table: TableName): string => `rows/${table}.jsonl`,
  trace: (sessionId: string): string => `traces/${sessionId}.bin`,
};

/** The part of a manifest that every version keeps. */
export const anyManifest = z.object({ version: z.int().positive() });

/** Where a video file lay in its session's trace: enough to know the file again. */
const videoChapter = z.object({
  sessionId: id,
  position: z.int().nonnegative(),
  name: z.string(),
  startMs: z.number(),
  durationMs: z.number(),
});

export const manifestSchema = anyManifest.extend({
  exportedAt: instant,
  /** The sessions that have a trace in the archive. */
  traces: z.array(id).max(ARCHIVE_LIMITS.traces),
  videos: z.array(videoChapter).default([]),
});

export type Manifest = z.infer<typeof manifestSchema>;

export class ArchiveRefusal extends Error {
  constructor(readonly reason: 'foreign' | 'cutOff' | 'damaged' | 'newerVersion' | 'tooLarge') {
    super(`The archive was refused: ${reason}.`);
  }
}

export interface LogbookContents {
  events: number;
  sessions: number;
  traces: number;
}

/** What an export would hold now. */
export interface ExportContents extends LogbookContents {
  isRecording: boolean;
}

/** What a restore added or brought up to date. */
export interface Restored extends LogbookContents {
  /** Of every table, deleted ones included. */
  rows: number;
}
