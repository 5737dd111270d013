import { cutLaps } from '../../src/domain/laps/cutLaps';
import { createCheckpoint } from '../../src/domain/longJob';
import { readVideo } from '../../src/telemetry/readVideo';
import type { Recording } from '../../src/telemetry/recording';
import { startFinish } from '../laps/driving';
import { strictFile, type SparseFile } from './bytes';

export function importVideo(...files: (Uint8Array | SparseFile)[]) {
  return readVideo(files.map(strictFile), createCheckpoint());
}

/** The valid laps of a recording made on the test loop, to a hundredth of a second. */
export function lapSecondsOf({ trace }: Recording) {
  return cutLaps(trace, startFinish, { lengthM: null, isImported: true })
    .filter((lap) => lap.invalidReason === null)
    .map((lap) => Math.round(lap.timeMs / 10) / 100);
}
