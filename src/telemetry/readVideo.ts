import type { ByteSource } from '../domain/byteSource';
import { ImportRefusal } from '../domain/importing/importRefusal';
import type { Checkpoint } from '../domain/longJob';
import { readGoPro } from './gopro/readGoPro';
import { codeAt, viewOf } from './mp4/fields';
import { openVideo, type Video } from './mp4/movie';
import { readAliveDrive } from './pdr/readAliveDrive';
import { readMarlin } from './pdr/readMarlin';
import type { Recording } from './recording';

/** Phone photos use the same container as videos. */
const PHOTO_BRANDS = ['heic', 'heix', 'mif1', 'avif'];

/** Whether a file's first bytes are those of an MP4 or QuickTime video. */
export function isMp4(head: Uint8Array): boolean {
  if (head.length < 12) return false;
  const view = viewOf(head);
  return codeAt(view, 4) === 'ftyp' && !PHOTO_BRANDS.includes(codeAt(view, 8));
}

/** Only GoPro's payloads can be found without an index. */
function mayBeGoPro({ movie }: Video): boolean {
  return !movie || movie.format === 'gopro';
}

function isSameVideo(a: Video, b: Video): boolean {
  return a.file.size === b.file.size && a.movie?.createdAt === b.movie?.createdAt;
}

/** Reads one recording: a car recorder's video, or a GoPro's chapters in any order. */
export async function readVideo(
  files: readonly ByteSource[],
  checkpoint: Checkpoint,
): Promise<Recording> {
  const videos: Video[] = [];
  for (const file of files) {
    await checkpoint(0);
    videos.push(await openVideo(file));
  }

  const fromCar = videos.find((video) => !mayBeGoPro(video));
  if (!fromCar?.movie) return readGoPro(videos, checkpoint);

  // A car writes each recording to one file.
  if (!videos.every((video) => isSameVideo(video, fromCar))) {
    throw new ImportRefusal('notOneRecording');
  }
  const read = fromCar.movie.format === 'marlin' ? readMarlin : readAliveDrive;
  return read(fromCar.file, fromCar.movie, checkpoint);
}
