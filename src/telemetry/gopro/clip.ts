import { ImportRefusal } from '../../domain/importing/importRefusal';
import { LIMITS } from '../../domain/limits';
import type { Checkpoint } from '../../domain/longJob';
import { nullIfDamaged } from '../mp4/fields';
import type { Movie, Video } from '../mp4/movie';
import { readSamples, type Losses } from '../mp4/readSamples';
import { parsePayload, type GpsBatch, type Payload } from './payload';
import { salvagePayloads } from './salvage';

/** A clock can hiccup this often without the video being sped up. */
const MOST_HICCUPS = 3;
const MOST_HICCUP_SHARE = 0.02;

export interface TimedBatch {
  gps: GpsBatch;
  /** Real time from the file's first frame to the batch's first reading. */
  atMs: number;
}

/** The GPS of one file. */
export interface Clip extends Losses {
  fileIndex: number;
  movie: Movie | null;
  /** False for a time-lapse, and for a file that can't be played at all. */
  playsInRealTime: boolean;
  /** The camera's clock, which runs on from chapter to chapter, at the file's first frame. */
  firstFrameStampMs: number | null;
  batches: TimedBatch[];
}

interface FilmedBatch {
  gps: GpsBatch;
  frameStampMs: number | null;
  videoMs: number;
}

function realTimeMsOf(gps: GpsBatch): number | null {
  return gps.stampMs ?? (gps.locked ? gps.utcMs : null);
}

function keepsRealTime(filmed: readonly FilmedBatch[]): boolean {
  const hiccups = filmed.slice(1).filter((batch, index) => {
    const previous = filmed[index]!;
    const realStepMs = (realTimeMsOf(batch.gps) ?? NaN) - (realTimeMsOf(previous.gps) ?? NaN);
    return realStepMs > 1.5 * (batch.videoMs - previous.videoMs);
  });
  return hiccups.length <= Math.max(MOST_HICCUPS, filmed.length * MOST_HICCUP_SHARE);
}

function firstFrameStampOf({ gps, frameStampMs, videoMs }: FilmedBatch): number | null {
  return gps.stampMs === null ? null : (frameStampMs ?? gps.stampMs) - videoMs;
}

/** By the camera's clock if it has one, else by the video's if that is real time, else by UTC. */
function timeBatches(filmed: readonly FilmedBatch[], playsInRealTime: boolean): TimedBatch[] {
  const firstFrameStampMs = filmed[0] ? firstFrameStampOf(filmed[0]) : null;
  const firstUtcMs = filmed.find(({ gps }) => realTimeMsOf(gps) !== null)?.gps.utcMs;
  const timeOf = ({ gps, videoMs }: FilmedBatch): number => {
    if (firstFrameStampMs !== null) return (gps.stampMs ?? NaN) - firstFrameStampMs;
    if (playsInRealTime) return videoMs;
    return (realTimeMsOf(gps) ?? NaN) - (firstUtcMs ?? NaN);
  };
  return filmed
    .map((batch) => ({ gps: batch.gps, atMs: timeOf(batch) - batch.gps.lateMs }))
    .filter(({ atMs }) => Number.isFinite(atMs));
}

async function readPayloads(
  { file, movie }: Video,
  checkpoint: Checkpoint,
  visit: (payload: Payload, videoMs: number) => void,
): Promise<Losses> {
  if (!movie) {
    await salvagePayloads(file, checkpoint, (payload) => visit(payload, 0));
    return { skippedRows: 0, isCutOff: true };
  }
  return readSamples(file, movie.samples, checkpoint, ({ content, place }) => {
    const payload = nullIfDamaged(() => parsePayload(content));
    if (!payload) return 'damaged';
    visit(payload, place.startMs);
    return 'read';
  });
}

export async function readClip(
  video: Video,
  fileIndex: number,
  checkpoint: Checkpoint,
): Promise<Clip> {
  const filmed: FilmedBatch[] = [];
  let payloads = 0;
  let fixes = 0;
  const losses = await readPayloads(video, checkpoint, ({ gps, frameStampMs }, videoMs) => {
    payloads += 1;
    if (!gps) return;
    if (gps.locked) fixes += gps.readings;
    if (fixes > LIMITS.fixes) throw new ImportRefusal('tooManyFixes');
    filmed.push({ gps, frameStampMs, videoMs });
  });
  if (payloads === 0) throw new ImportRefusal('damagedVideo');

  const playsInRealTime = video.movie !== null && keepsRealTime(filmed);
  await checkpoint(1);
  return {
    ...losses,
    fileIndex,
    movie: video.movie,
    playsInRealTime,
    firstFrameStampMs: filmed[0] ? firstFrameStampOf(filmed[0]) : null,
    batches: timeBatches(filmed, playsInRealTime),
  };
}
