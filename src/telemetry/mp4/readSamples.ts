import type { ByteSource } from '../../domain/byteSource';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import { LIMITS } from '../../domain/limits';
import type { Checkpoint } from '../../domain/longJob';
import { viewOf } from './fields';
import type { SamplePlace, SampleTable } from './sampleTable';

/** Real samples are kilobytes long, so a larger size is a garbled one. */
const LARGEST_SAMPLE_BYTES = 2 * 1024 * 1024;

/** How much of the progress bar goes to reading samples. Building the trace takes the rest. */
export const READING_SHARE = 0.9;

export interface Sample {
  place: SamplePlace;
  /** Shorter than the stated size where the file ends inside the sample. */
  content: DataView;
  /** Where the next sample lies. Null for the last. */
  nextOffset: number | null;
  followsLostSample: boolean;
}

export interface Losses {
  skippedRows: number;
  isCutOff: boolean;
}

type SampleOutcome = 'read' | 'damaged';

/** Hands each telemetry sample to `visit` in playing order, and reads nothing else of the file. */
export async function readSamples(
  file: ByteSource,
  samples: SampleTable,
  checkpoint: Checkpoint,
  visit: (sample: Sample) => SampleOutcome | Promise<SampleOutcome>,
): Promise<Losses> {
  if (samples.count > file.size) throw new ImportRefusal('damagedVideo');
  if (samples.count > LIMITS.fixes) throw new ImportRefusal('tooManyFixes');

  const losses = { skippedRows: 0, isCutOff: false };
  const places = samples.places();
  let next = places.next().value;
  let followsLostSample = false;
  let bytesRead = 0;
  let index = 0;
  for (; next; index += 1) {
    const place = next;
    next = places.next().value;
    await checkpoint(index / samples.count);
    if (place.size === 0) continue;

    const length = Math.min(place.size, file.size - place.offset);
    const isAtFileEnd = length < place.size && (!next || next.offset >= file.size);
    if (isAtFileEnd) losses.isCutOff = true;
    if (length <= 0 || place.size > LARGEST_SAMPLE_BYTES) {
      if (!isAtFileEnd) losses.skippedRows += 1;
      followsLostSample = true;
      continue;
    }

    // Only samples that overlap can add up to more than their file.
    bytesRead += length;
    if (bytesRead > file.size) throw new ImportRefusal('damagedVideo');
    const content = viewOf(await file.read(place.offset, length));
    const nextOffset = next?.offset ?? null;
    const outcome: SampleOutcome = await visit({ place, content, nextOffset, followsLostSample });
    followsLostSample = outcome === 'damaged';
    if (followsLostSample && !isAtFileEnd) losses.skippedRows += 1;
  }
  if (index < samples.count) losses.isCutOff = true;
  return losses;
}
