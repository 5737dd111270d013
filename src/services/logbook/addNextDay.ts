import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { calendarDateOf } from '../../domain/calendar';
import type { Transaction } from '../database/database';
import { findUndeleted, getRow, saveRows } from '../database/rows';
import { saveSheet } from '../setups/sheets';
import { findEventOfDay } from './eventOfDay';

/**
 * Gives the id of the event on the day after, with the same track, car, organiser and setup.
 * If that day is already in the logbook, it keeps whatever it has.
 */
export async function addNextDay(tx: Transaction, eventId: string): Promise<string> {
  const { layoutId, carId, organiser, date } = await getRow(tx, 'events', eventId);
  const day = { layoutId, carId, date: calendarDateOf(addDays(parseISO(date), 1)) };
  const existing = await findEventOfDay(tx, day);
  const id = existing?.id ?? tx.newId();
  if (!existing) await saveRows(tx, 'events', [{ ...day, id, organiser }]);

  const sheet = await findUndeleted(tx, 'setups', eventId);
  if (sheet && !(await findUndeleted(tx, 'setups', id))) await saveSheet(tx, id, sheet);
  return id;
}
