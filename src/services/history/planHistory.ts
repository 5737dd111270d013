import { min } from 'simple-statistics';
import { createEventMatcher, type EventMatch } from '../../domain/history/matchEvents';
import { findNewLaps } from '../../domain/history/newLaps';
import type { HistoryPlan, PlannedDay, PlannedEvent, StoredLap } from '../../domain/history/plan';
import type { DateOrder, SheetLap } from '../../domain/history/sheet';
import { createCheckpoint, stageOf, type Checkpoint, type JobOptions } from '../../domain/longJob';
import { inBatches } from '../database/batches';
import type { Transaction } from '../database/database';
import type { Reader } from '../database/schema';
import { loadStoredNames, loadStoredSessions } from './storedHistory';

/** A sheet whose order of day and month is settled. */
export interface DatedSheet {
  laps: readonly SheetLap[];
  dateOrder: DateOrder;
}

type Planner = Reader & Pick<Transaction, 'newId'>;

interface EventRows {
  event: PlannedEvent;
  storedIds: Set<string>;
  rows: SheetLap[];
}

async function groupByEvent(
  planner: Planner,
  { laps, dateOrder }: DatedSheet,
  checkpoint: Checkpoint,
): Promise<EventRows[]> {
  const dates = new Set(laps.map((lap) => lap.date[dateOrder]));
  const matchEvent = createEventMatcher(await loadStoredNames(planner, [...dates]), planner.newId);
  const matches = new Map<string, EventMatch>();
  const groups = new Map<string, EventRows>();

  function add(lap: SheetLap): void {
    const date = lap.date[dateOrder];
    const spelling = [date, lap.track, lap.layout, lap.car].join('\0');
    if (!matches.has(spelling)) matches.set(spelling, matchEvent(date, lap));
    const { event, storedIds } = matches.get(spelling)!;
    const group = groups.get(event.id) ?? {
      event,
      storedIds: new Set(event.isNew ? [] : [event.id]),
      rows: [],
    };
    groups.set(event.id, group);
    group.rows.push(lap);
    for (const id of storedIds) group.storedIds.add(id);
  }

  let done = 0;
  for (const batch of inBatches(laps)) {
    batch.forEach(add);
    done += batch.length;
    await checkpoint(done / laps.length);
  }
  // Rows that fit only one event claim its laps before rows that fit several.
  return [...groups.values()].sort((a, b) => a.storedIds.size - b.storedIds.size);
}

function distinct<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** What importing these rows would add to the logbook as it is now, and what they match. */
export async function planHistory(
  planner: Planner,
  sheet: DatedSheet,
  options?: JobOptions,
): Promise<HistoryPlan> {
  const checkpoint = createCheckpoint(options);
  const groups = await groupByEvent(planner, sheet, stageOf(checkpoint, 0, 0.5));
  const allStoredIds = new Set(groups.flatMap(({ storedIds }) => [...storedIds]));
  const sessionsByEvent = await loadStoredSessions(planner, [...allStoredIds]);

  const comparing = stageOf(checkpoint, 0.5, 1);
  const claimed = new Set<StoredLap>();
  const days: PlannedDay[] = [];
  for (const { event, storedIds, rows } of groups) {
    const stored = [...storedIds].flatMap((id) => sessionsByEvent.get(id) ?? []);
    const additions = findNewLaps({ event, rows }, stored, claimed);
    const newLapCount = additions.reduce((sum, { laps }) => sum + laps.length, 0);
    days.push({ event, additions, newLapCount, bestLapMs: min(rows.map((row) => row.timeMs)) });
    await comparing(days.length / groups.length);
  }
  days.sort((a, b) => Number(a.event.date < b.event.date) - Number(a.event.date > b.event.date));

  const newLapCount = days.reduce((sum, day) => sum + day.newLapCount, 0);
  return {
    days,
    layouts: distinct(days.map(({ event }) => event.layout)),
    cars: distinct(days.flatMap(({ event }) => event.car ?? [])),
    newLapCount,
    knownLapCount: sheet.laps.length - newLapCount,
  };
}
