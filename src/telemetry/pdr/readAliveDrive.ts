import type { ByteSource } from '../../domain/byteSource';
import { distanceM } from '../../domain/geo';
import type { Checkpoint } from '../../domain/longJob';
import type { Trace } from '../../domain/traces/trace';
import { TraceBuilder, type RawFix } from '../../domain/traces/TraceBuilder';
import { refuseIfDamaged, viewOf } from '../mp4/fields';
import type { Movie } from '../mp4/movie';
import { readSamples, type Sample } from '../mp4/readSamples';
import type { Recording } from '../recording';
import { parseBlocks, type SampleContents } from './aliveDriveBlocks';
import { parseAliveDriveHeader, type AliveDriveHeader } from './aliveDriveHeader';
import { pdrRecording } from './pdrRecording';

/** A block holds one second, which is about 4 kB. */
const MOST_MISSING_BYTES = 64 * 1024;
const FURTHEST_IN_A_BLOCK_M = 500;
const TURNS_TO_SAMPLE = 5000;

function staysTogether(fixes: readonly RawFix[]): boolean {
  return fixes.every((fix) => distanceM(fixes[0]!, fix) < FURTHEST_IN_A_BLOCK_M);
}

/** Some files understate their samples' sizes. The bytes beyond count if they carry on the path. */
async function readWholeBlocks(
  file: ByteSource,
  { place, content, nextOffset }: Sample,
  header: AliveDriveHeader,
): Promise<SampleContents> {
  const stated = parseBlocks(content, header);
  if (stated.missingBytes === 0 || stated.missingBytes > MOST_MISSING_BYTES) return stated;
  const length = content.byteLength + stated.missingBytes;
  if (place.offset + length > Math.min(nextOffset ?? Infinity, file.size)) return stated;
  const whole = parseBlocks(viewOf(await file.read(place.offset, length)), header);
  return staysTogether(whole.fixes) ? whole : stated;
}

/** Which side the recorder counts as positive isn't known, so the car's own path settles it. */
function makeLeftPositive({ lat, lon, gLat }: Trace): void {
  if (!gLat) return;
  const stride = Math.ceil(gLat.length / TURNS_TO_SAMPLE);
  const reach = 5;
  let agreement = 0;
  for (let at = reach; at + reach < gLat.length; at += stride) {
    const leftTurn =
      (lon[at]! - lon[at - reach]!) * (lat[at + reach]! - lat[at]!) -
      (lat[at]! - lat[at - reach]!) * (lon[at + reach]! - lon[at]!);
    agreement += Math.sign(leftTurn) * gLat[at]!;
  }
  if (agreement >= 0) return;
  for (let at = 0; at < gLat.length; at += 1) gLat[at] = -gLat[at]!;
}

/** Reads a video from version 2.5 of GM's Performance Data Recorder. */
export async function readAliveDrive(
  file: ByteSource,
  movie: Movie,
  checkpoint: Checkpoint,
): Promise<Recording> {
  const header = refuseIfDamaged(() => parseAliveDriveHeader(movie.description));
  const builder = new TraceBuilder();
  const lapMarksMs: number[] = [];
  const losses = await readSamples(file, movie.samples, checkpoint, async (sample) => {
    const contents = await readWholeBlocks(file, sample, header);
    for (const fix of contents.fixes) builder.add(fix);
    for (const markMs of contents.lapMarksMs) lapMarksMs.push(markMs);
    return contents.isReadable ? 'read' : 'damaged';
  });
  const log = { ...losses, builder, lapMarksMs, filmedAtMs: header.filmedAtMs };
  const recording = pdrRecording(movie, log);
  makeLeftPositive(recording.trace);
  return recording;
}
