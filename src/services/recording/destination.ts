import { min } from 'simple-statistics';
import { distanceM, type GeoPoint } from '../../domain/geo';
import { AT_TRACK_M, centreOf, lineOf } from '../../domain/laps/timingLine';
import type { TrackEvent } from '../../domain/rows';
import type { Reader } from '../database/schema';
import { listCars, type GarageCar } from '../logbook/cars';
import { listPlaces, type Place } from '../logbook/places';

const SHARED_LINE_M = 50;

/** Where a new recording goes: into an event, or into today's at a known or a new track. */
export type Destination =
  | { kind: 'event'; eventId: string }
  | { kind: 'layout'; layoutId: string; carId: string | null }
  | { kind: 'typedTrack'; trackName: string; carId: string | null }
  | { kind: 'newTrack'; trackName: string; carId: string | null; isGuess: boolean };

type VisitedPlace = Place & { lastDate: string };

/** What the logbook offers to fill a recording's destination in from. */
export interface Paddock {
  today: string;
  places: VisitedPlace[];
  cars: GarageCar[];
  /** The latest to be added or edited comes first. */
  todaysEvents: TrackEvent[];
  /** The event that the driver came from, if any. */
  chosenEvent: TrackEvent | null;
}

export async function listVisitedPlaces(reader: Reader): Promise<VisitedPlace[]> {
  const visits = await reader.query
    .selectFrom('eventTotals')
    .select(({ fn }) => ['layoutId', fn.max('date').as('lastDate')])
    .groupBy('layoutId')
    .execute();
  const lastDates = new Map(visits.map((visit) => [visit.layoutId, visit.lastDate]));
  const places = await listPlaces(reader);
  return places.map((place) => ({ ...place, lastDate: lastDates.get(place.id) ?? '' }));
}

export async function loadPaddock(reader: Reader, today: string, eventId = ''): Promise<Paddock> {
  const events = await reader.query
    .selectFrom('shownEvents')
    .selectAll()
    .where((where) => where.or({ date: today, id: eventId }))
    .orderBy('updatedAt', 'desc')
    .execute();
  return {
    today,
    places: await listVisitedPlaces(reader),
    cars: await listCars(reader),
    todaysEvents: events.filter((event) => event.date === today),
    chosenEvent: events.find((event) => event.id === eventId) ?? null,
  };
}

function distanceToLineM(place: Place, position: GeoPoint): number | null {
  const line = lineOf(place);
  return line && distanceM(position, centreOf(line));
}

/** Of layouts that share the nearest line, the one last driven. Null away from every track. */
export function nearestLayoutId(
  places: readonly VisitedPlace[],
  position: GeoPoint,
): string | null {
  const nearby = places
    .map((place) => ({ ...place, awayM: distanceToLineM(place, position) ?? Infinity }))
    .filter((place) => place.awayM <= AT_TRACK_M);
  if (nearby.length === 0) return null;
  const nearestM = min(nearby.map((place) => place.awayM));
  return nearby
    .filter((place) => place.awayM <= nearestM + SHARED_LINE_M)
    .reduce((latest, place) => (place.lastDate > latest.lastDate ? place : latest)).id;
}

/** The layout of today's event, unless the car is plainly elsewhere; else the nearest. */
export function suggestLayoutId(
  { places, todaysEvents }: Paddock,
  position: GeoPoint | null,
): string | null {
  if (!position) return todaysEvents[0]?.layoutId ?? null;
  const mayBeHere = places.filter((place) => (distanceToLineM(place, position) ?? 0) <= AT_TRACK_M);
  const event = todaysEvents.find(({ layoutId }) => mayBeHere.some(({ id }) => id === layoutId));
  return event?.layoutId ?? nearestLayoutId(places, position);
}

/** The car of today's event at that layout, else the default car. */
export function suggestCarId(
  { cars, todaysEvents }: Paddock,
  layoutId: string | null,
): string | null {
  const event = todaysEvents.find((candidate) => candidate.layoutId === layoutId);
  return event ? event.carId : (cars.find((car) => car.isDefault)?.id ?? null);
}
