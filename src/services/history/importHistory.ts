import { carNamed } from '../../domain/history/carNames';
import type { HistoryPlan } from '../../domain/history/plan';
import { createCheckpoint, createProgress, type JobOptions } from '../../domain/longJob';
import { longWrite } from '../backup/longWrite';
import { inBatches } from '../database/batches';
import type { Database, Transaction } from '../database/database';
import { amendRow, saveRows, type Draft } from '../database/rows';
import { listCars } from '../logbook/cars';
import { countRunsOnce } from '../runs/countOnce';
import { addRowsOfDay, type HistoryRows } from './historyRows';
import { planHistory, type DatedSheet } from './planHistory';

async function savePlaces(tx: Transaction, plan: HistoryPlan): Promise<void> {
  const createdAt = new Date(tx.nowMs).toISOString();
  const newLayouts = plan.layouts.filter((layout) => layout.isNew);
  const newTracks = new Set(newLayouts.map(({ track }) => track).filter((track) => track.isNew));
  const tracks = [...newTracks].map(({ id, name }) => ({ id, name, createdAt }));
  const layouts = newLayouts.map(({ id, name, track }) => ({ id, name, trackId: track.id }));
  await saveRows(tx, 'tracks', tracks);
  await saveRows(tx, 'layouts', layouts);
}

/** In an empty garage, the car that was driven last becomes the default. */
async function saveCars(tx: Transaction, plan: HistoryPlan): Promise<void> {
  const cars = plan.cars
    .filter((car) => car.isNew)
    .map(({ id, name }) => ({ id, ...carNamed(name) }));
  const wasGarageEmpty = (await listCars(tx)).length === 0;
  await saveRows(tx, 'cars', cars);
  if (wasGarageEmpty && cars[0])
    await amendRow(tx, 'users', tx.userId, { defaultCarId: cars[0].id });
}

async function saveDays(tx: Transaction, plan: HistoryPlan, options: JobOptions): Promise<void> {
  const checkpoint = createCheckpoint(options);
  const rows: HistoryRows = { events: [], sessions: [], laps: [] };
  for (const day of plan.days) {
    addRowsOfDay(rows, day, tx.newId);
    await checkpoint(0);
  }

  const advance = createProgress(
    rows.events.length + rows.sessions.length + rows.laps.length,
    options,
  );
  for (const table of ['events', 'sessions', 'laps'] as const) {
    for (const batch of inBatches<Draft<typeof table>>(rows[table])) {
      await saveRows(tx, table, batch);
      await advance(batch.length);
    }
  }
  await countRunsOnce(tx, new Set(rows.sessions.map(({ id }) => id)));
}

/** Adds the sheet's new laps, all or none. It plans afresh, as a sync may follow the preview. */
export function importHistory(
  database: Database,
  sheet: DatedSheet,
  options: JobOptions = {},
): Promise<HistoryPlan> {
  return longWrite(database, async (tx) => {
    const plan = await planHistory(tx, sheet, { signal: options.signal });
    await savePlaces(tx, plan);
    await saveCars(tx, plan);
    await saveDays(tx, plan, options);
    return plan;
  });
}
