import { sum } from 'simple-statistics';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import { stageOf, type Checkpoint } from '../../domain/longJob';
import type { Video } from '../mp4/movie';
import { READING_SHARE } from '../mp4/readSamples';
import type { Chapter, Recording } from '../recording';
import { placeChapters, utcOriginMsOf, type PlacedClip } from './chapters';
import { readClip, type Clip } from './clip';
import { traceOfBatches } from './fixTimes';

async function readClips(videos: readonly Video[], checkpoint: Checkpoint): Promise<Clip[]> {
  const clips: Clip[] = [];
  for (const [index, video] of videos.entries()) {
    const stage = stageOf(checkpoint, index / videos.length, (index + 1) / videos.length);
    clips.push(await readClip(video, index, stage));
  }
  return clips;
}

/** A chapter too short to hold a reading is left out. All chapters carry the same date. */
function clipsWithGps(clips: readonly Clip[]): Clip[] {
  const withGps = clips.filter((clip) => clip.batches.length > 0);
  if (withGps.length === 0) throw new ImportRefusal('cameraWithoutGps');
  const dates = new Set(withGps.map((clip) => clip.movie?.createdAt));
  if (clips.some(({ movie }) => movie && !dates.has(movie.createdAt))) {
    throw new ImportRefusal('notOneRecording');
  }
  return withGps;
}

/** Only a video that plays in real time can follow the trace. */
function playableChapters(clips: readonly PlacedClip[], firstFixMs: number): Chapter[] {
  return clips.flatMap(({ fileIndex, startMs, movie, playsInRealTime }) =>
    movie && playsInRealTime
      ? [{ fileIndex, startMs: startMs - firstFixMs, durationMs: movie.durationMs }]
      : [],
  );
}

/** Reads the chapters of one GoPro recording, given in any order. */
export async function readGoPro(
  videos: readonly Video[],
  checkpoint: Checkpoint,
): Promise<Recording> {
  const allClips = await readClips(videos, stageOf(checkpoint, 0, READING_SHARE));
  await checkpoint(READING_SHARE);
  const clips = placeChapters(clipsWithGps(allClips));
  const utcOriginMs = clips.map(utcOriginMsOf).find((originMs) => originMs !== null);
  await checkpoint(READING_SHARE);

  const batches = clips.flatMap((clip) =>
    clip.batches.map(({ gps, atMs }) => ({ gps, atMs: clip.startMs + atMs })),
  );
  const built = await traceOfBatches(batches, stageOf(checkpoint, READING_SHARE, 1));
  if (!built) throw new ImportRefusal('neverLocked');

  return {
    format: 'gopro',
    source: 'actionCam',
    trace: built.trace,
    startedAtMs: utcOriginMs === undefined ? null : Math.round(utcOriginMs + built.firstFixMs),
    statedRateHz: null,
    gate: null,
    lapMarksMs: [],
    chapters: playableChapters(clips, built.firstFixMs),
    skippedRows: built.damagedFixes + sum(clips.map((clip) => clip.skippedRows)),
    isCutOff: clips.some((clip) => clip.isCutOff),
  };
}
