import type { Device } from '../../device/Device';
import type { PickedFile } from '../../device/files';
import { calendarDateOf } from '../../domain/calendar';
import { dateAtTrack } from '../../domain/importing/trackDate';
import { cutLaps } from '../../domain/laps/cutLaps';
import { timedLapsOf } from '../../domain/laps/lap';
import { fitOf, givesLaps, type LayoutGeometry } from '../../domain/laps/layoutFit';
import type { LineSetting } from '../../domain/laps/linePlan';
import { suggestLineInSteps } from '../../domain/laps/suggestLine';
import { lineColumns, lineOf, type TimingLine } from '../../domain/laps/timingLine';
import { createCheckpoint, type Checkpoint, type JobOptions } from '../../domain/longJob';
import type { EventSummary } from '../../domain/summaries';
import { surveyOf } from '../../domain/traces/survey';
import type { Recording } from '../../telemetry/recording';
import type { Reader } from '../database/schema';
import { listCars, type GarageCar } from '../logbook/cars';
import { listEventsToOffer } from '../logbook/events';
import { listPlaces, type Place } from '../logbook/places';
import { findSameRun, type SameRun } from './findSameRun';
import type { TimedFile } from './lookalikes';
import { readPicked, releasePicked } from './pickedFiles';
import { placesNear, suggestEventId, unlessElsewhere, type ImportTarget } from './target';

interface ImportRequest {
  picked: readonly PickedFile[];
  /** The event that the driver came from, if any. */
  eventId?: string;
}

/** A file that has been read, and what is suggested for it. Nothing is saved yet. */
export interface ImportDraft {
  picked: readonly PickedFile[];
  recording: Recording;
  file: TimedFile;
  suggestedLine: TimingLine | null;
  sameRun: SameRun;
  target: ImportTarget;
  /** The event to suggest if the driver says that the rivals are other runs. */
  eventIdIfNewRun: string | null;
  events: EventSummary[];
  places: Place[];
  cars: GarageCar[];
}

/** How a draft sits on a layout, or on one that has yet to be added. */
export function lineSettingOf(
  { file, suggestedLine }: ImportDraft,
  known: LayoutGeometry | null,
): LineSetting {
  const layout = known ?? { ...lineColumns(null), lengthM: null };
  const { trace } = file;
  return { trace, isImported: true, layout, fit: fitOf(trace, layout), suggestedLine };
}

function timeFile({ trace, startedAtMs }: Recording, line: TimingLine | null): TimedFile {
  const laps = line ? cutLaps(trace, line, { lengthM: null, isImported: true }) : [];
  const date = startedAtMs === null ? null : dateAtTrack(startedAtMs, trace);
  return { trace, laps: timedLapsOf(laps), startedAtMs, date };
}

async function draftOf(
  reader: Reader,
  recording: Recording,
  request: ImportRequest & { today: string },
  checkpoint: Checkpoint,
): Promise<ImportDraft> {
  const places = await listPlaces(reader);
  const suggestedLine = await suggestLineInSteps(recording.trace, recording, checkpoint);
  const cars = await listCars(reader);
  // It is remembered. Left to the first cut of a very long trace, it would double that stall.
  surveyOf(recording.trace);
  const nearby = await placesNear(recording.trace, places, checkpoint);
  const [best] = nearby;
  await checkpoint(1);
  const file = timeFile(
    recording,
    best && givesLaps(best.fit) ? lineOf(best.place) : suggestedLine,
  );
  const sameRun = await findSameRun(reader, file, checkpoint);

  const date = file.date ?? request.today;
  const openedEventId = await unlessElsewhere(reader, file.trace, request.eventId);
  const rivalsEventId = await unlessElsewhere(reader, file.trace, sameRun.rivals[0]?.eventId);
  const eventIdIfNewRun =
    openedEventId ?? (await suggestEventId(reader, { date, isGuess: file.date === null }, nearby));
  const eventId = openedEventId ?? rivalsEventId ?? eventIdIfNewRun;
  const events = await listEventsToOffer(reader, [eventId, eventIdIfNewRun]);
  const target = {
    eventId,
    date,
    carId: cars.find((car) => car.isDefault)?.id ?? null,
    layoutId: best?.place.id ?? null,
    trackName: best?.place.trackName ?? '',
    layoutName: '',
  };
  await checkpoint(1);
  const { picked } = request;
  return {
    picked,
    recording,
    file,
    suggestedLine,
    sameRun,
    target,
    eventIdIfNewRun,
    events,
    places,
    cars,
  };
}

/** Reads the picked files. If that fails or is cancelled, the app's copies of them are deleted. */
export async function prepareImport(
  reader: Reader,
  { files, clock }: Pick<Device, 'files' | 'clock'>,
  request: ImportRequest,
  options?: JobOptions,
): Promise<ImportDraft> {
  try {
    const recording = await readPicked(files, request.picked, options);
    const today = calendarDateOf(clock.now());
    return await draftOf(reader, recording, { ...request, today }, createCheckpoint(options));
  } catch (error) {
    await releasePicked(files, request.picked);
    throw error;
  }
}
