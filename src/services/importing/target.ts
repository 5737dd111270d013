import { fitOf, isElsewhere, type LayoutFit } from '../../domain/laps/layoutFit';
import { lineOf } from '../../domain/laps/timingLine';
import type { Checkpoint } from '../../domain/longJob';
import type { Trace } from '../../domain/traces/trace';
import type { Transaction } from '../database/database';
import { getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { ensureEventOfDay } from '../logbook/eventOfDay';
import { ensurePlace, type Place } from '../logbook/places';

/** The event that an import goes into. */
export interface ImportTarget {
  /** Null for a new event, which the other fields then describe. */
  eventId: string | null;
  date: string;
  carId: string | null;
  /** Null for a new track or layout, which the names then describe. */
  layoutId: string | null;
  trackName: string;
  layoutName: string;
}

const BEST_FIT_FIRST: readonly LayoutFit['kind'][] = ['fits', 'otherLength', 'missesLine'];

interface NearbyPlace {
  place: Place;
  fit: LayoutFit;
}

/** The layouts at the track where a trace was driven, the best fit first. */
export async function placesNear(
  trace: Trace,
  places: readonly Place[],
  checkpoint: Checkpoint,
): Promise<NearbyPlace[]> {
  const tried: NearbyPlace[] = [];
  for (const place of places) {
    await checkpoint(1);
    tried.push({ place, fit: fitOf(trace, place) });
  }
  return BEST_FIT_FIRST.flatMap((kind) => tried.filter(({ fit }) => fit.kind === kind));
}

/** The event's id, unless a trace was driven at another track, whose laps would spoil its bests. */
export async function unlessElsewhere(
  reader: Reader,
  trace: Trace,
  eventId: string | undefined,
): Promise<string | null> {
  if (!eventId) return null;
  const { layoutId } = await getRow(reader, 'events', eventId);
  return isElsewhere(trace, await getRow(reader, 'layouts', layoutId)) ? null : eventId;
}

/** That day's event at a nearby layout, or else at one that has no line to say where it is. */
export async function suggestEventId(
  { query }: Reader,
  { date, isGuess }: { date: string; isGuess: boolean },
  nearby: readonly NearbyPlace[],
): Promise<string | null> {
  const events = await query
    .selectFrom('shownEvents as events')
    .innerJoin('layouts', 'layouts.id', 'events.layoutId')
    .select(['events.id', 'layoutId', 'sfLat1', 'sfLon1', 'sfLat2', 'sfLon2'])
    .where('date', '=', date)
    .execute();
  const [atTrack] = nearby.flatMap(({ place }) =>
    events.filter((event) => event.layoutId === place.id),
  );
  if (atTrack) return atTrack.id;
  // A guessed date says less of where the car was than a known track's line does.
  if (isGuess && nearby.length > 0) return null;
  return events.find((event) => lineOf(event) === null)?.id ?? null;
}

/** The target's event id. The event, and its track too, is added if need be. */
export async function ensureTarget(tx: Transaction, target: ImportTarget): Promise<string> {
  if (target.eventId) return target.eventId;
  const { trackName, layoutName, date, carId } = target;
  const layoutId =
    target.layoutId ?? (await ensurePlace(tx, { trackName, layoutName, line: null }));
  return ensureEventOfDay(tx, { layoutId, date, carId });
}
