import type { ByteSource } from '../../domain/byteSource';
import { ImportRefusal } from '../../domain/importing/importRefusal';
import { LIMITS } from '../../domain/limits';
import { stageOf, type Checkpoint } from '../../domain/longJob';
import { TraceBuilder } from '../../domain/traces/TraceBuilder';
import { refuseIfDamaged } from '../mp4/fields';
import type { Movie } from '../mp4/movie';
import { READING_SHARE, readSamples } from '../mp4/readSamples';
import type { Recording } from '../recording';
import { MarlinDecoder } from './MarlinDecoder';
import { parseMarlinHeader } from './marlinHeader';
import {
  DEGREES_PER_RADIAN,
  G_PER_MPS2,
  pdrRecording,
  RPM_PER_RADIAN_A_SECOND,
} from './pdrRecording';
import { Series } from './Series';

/** Records this close together belong to one fix. Fixes come about 100 ms apart. */
const PAIRING_MS = 45;
/** A value that doesn't change is written again this often. */
const REPEAT_MS = 2000;
const WALKING_PACE_MPS = 1;
const FIXES_PER_STEP = 500;

type Channels = Record<'lat' | 'lon' | 'speed' | 'rpm' | 'gLat' | 'gLon' | 'beacon', Series>;

/** Channel numbers differ from car to car, but names don't. */
function collectChannels(decoder: MarlinDecoder): Channels {
  const lat = decoder.collect('Latitude');
  const lon = decoder.collect('Longitude');
  if (!lat || !lon) throw new ImportRefusal('noPositions');
  const collectIfThere = (name: string): Series => decoder.collect(name) ?? new Series();
  return {
    lat,
    lon,
    speed: collectIfThere('Speed'),
    rpm: collectIfThere('RPM'),
    gLat: collectIfThere('Lateral Acceleration'),
    gLon: collectIfThere('Longitudinal Acceleration'),
    beacon: collectIfThere('Beacon'),
  };
}

/**
 * Latitude and longitude are separate records, each written when it changes and repeated now and
 * then. A repeat is a fix only while the car stands: on the move it is a stale position.
 */
function* fixTimesMs({ lat, lon, speed }: Channels): Generator<number> {
  let latAt = 0;
  let lonAt = 0;
  let lastFixMs = -Infinity;
  while (latAt < lat.timesMs.length || lonAt < lon.timesMs.length) {
    const isLatNext = (lat.timesMs[latAt] ?? Infinity) <= (lon.timesMs[lonAt] ?? Infinity);
    const { timesMs, values } = isLatNext ? lat : lon;
    const at = isLatNext ? latAt++ : lonAt++;
    const timeMs = timesMs[at]!;
    if (timeMs - lastFixMs <= PAIRING_MS) continue;
    if (values[at] !== values[at - 1] || speed.valueAt(timeMs) < WALKING_PACE_MPS) {
      lastFixMs = timeMs;
      yield timeMs;
    }
  }
}

async function joinChannels(channels: Channels, checkpoint: Checkpoint): Promise<TraceBuilder> {
  const { lat, lon, speed, rpm, gLat, gLon } = channels;
  const endMs = Math.max(lat.timesMs.at(-1) ?? 0, lon.timesMs.at(-1) ?? 0);
  const builder = new TraceBuilder();
  let count = 0;
  for (const timeMs of fixTimesMs(channels)) {
    builder.add({
      timeMs,
      lat: lat.valueAt(timeMs + PAIRING_MS) * DEGREES_PER_RADIAN,
      lon: lon.valueAt(timeMs + PAIRING_MS) * DEGREES_PER_RADIAN,
      speedMps: speed.valueAt(timeMs),
      rpm: rpm.valueAt(timeMs) * RPM_PER_RADIAN_A_SECOND,
      gLat: gLat.valueAt(timeMs) * G_PER_MPS2,
      gLon: gLon.valueAt(timeMs) * G_PER_MPS2,
    });
    count += 1;
    if (count % FIXES_PER_STEP === 0) await checkpoint(timeMs / endMs);
  }
  return builder;
}

/** The lap counter steps up at the line set in the car, and may be silent until it first does. */
function lapMarksOf({ timesMs, values }: Series): number[] {
  return timesMs.filter((timeMs, at) =>
    at === 0 ? timeMs > REPEAT_MS : values[at]! > values[at - 1]!,
  );
}

/** Reads a video from the first or second generation of GM's Performance Data Recorder. */
export async function readMarlin(
  file: ByteSource,
  movie: Movie,
  checkpoint: Checkpoint,
): Promise<Recording> {
  const header = refuseIfDamaged(() => parseMarlinHeader(movie.description));
  const decoder = new MarlinDecoder(header.channels);
  const channels = collectChannels(decoder);
  const reading = stageOf(checkpoint, 0, READING_SHARE);
  const losses = await readSamples(file, movie.samples, reading, (sample) => {
    if (sample.followsLostSample) decoder.forget();
    decoder.decode(sample.content, sample.place.startMs);
    if (channels.lat.values.length > LIMITS.fixes) throw new ImportRefusal('tooManyFixes');
    return 'read';
  });
  return pdrRecording(movie, {
    ...losses,
    builder: await joinChannels(channels, stageOf(checkpoint, READING_SHARE, 1)),
    lapMarksMs: lapMarksOf(channels.beacon),
    filmedAtMs: header.filmedAtMs,
  });
}
