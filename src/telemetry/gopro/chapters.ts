import { median } from 'simple-statistics';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import type { Clip } from './clip';
import type { GpsBatch } from './payload';

/** A receiver's UTC can step by a few seconds when it learns of leap seconds. */
const UTC_TOLERANCE_MS = 5000;

export interface PlacedClip extends Clip {
  /** The time of the file's first frame, on a clock that all the chapters share. */
  startMs: number;
}

function firstGpsOf(clip: Clip): GpsBatch {
  return clip.batches[0]!.gps;
}

/** UTC at the shared clock's zero. A median, as a file's first UTC can be seconds out. */
export function utcOriginMsOf({ batches, startMs }: PlacedClip): number | null {
  const origins = batches
    .filter(({ gps }) => gps.locked && gps.utcMs !== null)
    .map(({ gps, atMs }) => gps.utcMs! - startMs - atMs);
  return origins.length > 0 ? median(origins) : null;
}

/** Of two copies of a chapter, the one with more in it comes first. */
function byPlayingOrder(a: Clip, b: Clip): number {
  return (
    (a.firstFrameStampMs ?? 0) - (b.firstFrameStampMs ?? 0) ||
    firstGpsOf(a).readingsBefore - firstGpsOf(b).readingsBefore ||
    b.batches.length - a.batches.length ||
    Number(a.isCutOff) - Number(b.isCutOff)
  );
}

function isCopyOf(original: Clip, clip: Clip): boolean {
  const [a, b] = [firstGpsOf(original), firstGpsOf(clip)];
  return a.stampMs === b.stampMs && a.readingsBefore === b.readingsBefore && a.utcMs === b.utcMs;
}

/** Without a camera clock, the count of readings shows how much lies between two chapters. */
function startAfter(previous: PlacedClip, clip: Clip): number {
  const first = previous.batches[0]!;
  const last = previous.batches.at(-1)!;
  const next = clip.batches[0]!;
  const spanMs = last.atMs - first.atMs;
  const msPerBatch = spanMs / (previous.batches.length - 1);
  const msPerReading = spanMs / (last.gps.readingsBefore - first.gps.readingsBefore);
  const missingReadings = next.gps.readingsBefore - last.gps.readingsBefore - last.gps.readings;
  return previous.startMs + last.atMs + msPerBatch + missingReadings * msPerReading - next.atMs;
}

function continues(previous: PlacedClip, clip: PlacedClip): boolean {
  const startsLater =
    clip.startMs + clip.batches[0]!.atMs > previous.startMs + previous.batches.at(-1)!.atMs;
  if (!startsLater) return false;
  const [previousOriginMs, originMs] = [utcOriginMsOf(previous), utcOriginMsOf(clip)];
  if (previousOriginMs !== null && originMs !== null) {
    return Math.abs(originMs - previousOriginMs) <= UTC_TOLERANCE_MS;
  }
  return !previous.movie || !clip.movie || previous.movie.createdAt === clip.movie.createdAt;
}

/**
 * Puts chapters in order by what they hold, since drivers rename files. A missing chapter stays a
 * gap in time, so no lap is timed across it. Every clip must have a batch.
 */
export function placeChapters(clips: readonly Clip[]): PlacedClip[] {
  const placed: PlacedClip[] = [];
  for (const clip of [...clips].sort(byPlayingOrder)) {
    const previous = placed.at(-1);
    if (previous && isCopyOf(previous, clip)) continue;
    const startMs = clip.firstFrameStampMs ?? (previous ? startAfter(previous, clip) : 0);
    const chapter = { ...clip, startMs };
    if (previous && !continues(previous, chapter)) throw new ImportRefusal('notOneRecording');
    placed.push(chapter);
  }
  return placed;
}
