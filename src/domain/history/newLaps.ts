import { bestLapOf } from '../analysis/loggedLap';
import { groupBy } from '../groupBy';
import type { NewLaps, PlannedEvent, StoredLap, StoredSession } from './plan';
import type { SheetLap } from './sheet';

/** Makes a function that claims an unclaimed lap of a row's time, and says whether there was one. */
function createClaimer(laps: StoredLap[], claimed: Set<StoredLap>): (row: SheetLap) => boolean {
  const unclaimed = laps.filter((lap) => !claimed.has(lap));
  const byTime = groupBy(unclaimed.reverse(), (lap) => lap.timeMs);
  return ({ timeMs }) => {
    const lap = byTime.get(timeMs)?.pop();
    if (lap) claimed.add(lap);
    return lap !== undefined;
  };
}

/** Two runs can share a time by chance, but hardly a best lap, or most of their laps. */
function isInSheet({ laps }: StoredSession, sheetTimesMs: ReadonlySet<number>): boolean {
  const bestMs = bestLapOf(laps)?.timeMs ?? Infinity;
  const sharedCount = laps.filter((lap) => sheetTimesMs.has(lap.timeMs)).length;
  return sheetTimesMs.has(bestMs) || sharedCount > Math.min(laps.length, sheetTimesMs.size) / 2;
}

function takesMoreLaps(session: StoredSession): boolean {
  return session.source === 'manual' && session.supersededBy === null;
}

/**
 * Which of an event's rows its stored sessions lack. Each stored lap accounts for one row, and is
 * then `claimed`, so equal times are all kept. A session is known again by its first lap.
 */
export function findNewLaps(
  { event, rows }: { event: PlannedEvent; rows: readonly SheetLap[] },
  stored: readonly StoredSession[],
  claimed: Set<StoredLap>,
): NewLaps[] {
  const sheetTimesMs = new Set(rows.map((row) => row.timeMs));
  const known = stored.filter((session) => isInSheet(session, sheetTimesMs));
  const ofEvent = known.filter((session) => session.eventId === event.id);
  const knownByFirstLap = groupBy(ofEvent, (session) => session.laps[0]?.timeMs);

  const sessions = [...groupBy(rows, (row) => row.session.toLowerCase()).values()];
  const beyondTwins = sessions.map((laps) => {
    const twin = knownByFirstLap.get(laps[0].timeMs)?.shift();
    if (!twin) return { laps, after: null };
    const claimInTwin = createClaimer(twin.laps, claimed);
    return {
      laps: laps.filter((lap) => !claimInTwin(lap)),
      after: takesMoreLaps(twin) ? twin : null,
    };
  });

  const knownLaps = known.flatMap((session) => session.laps);
  const claimAnywhere = createClaimer(knownLaps, claimed);
  return beyondTwins
    .map(({ laps, after }) => ({ laps: laps.filter((lap) => !claimAnywhere(lap)), after }))
    .filter(({ laps }) => laps.length > 0);
}
